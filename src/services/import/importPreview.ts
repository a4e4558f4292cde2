import type { TFunction } from 'i18next';

import type { DecimalSeparator } from '../../domain/decimalText';
import type { ColumnMapping } from '../../domain/importMapping';
import { toUnits } from '../../domain/quantity';
import { buildItems, type BuildResult } from './buildItems';
import { detectDecimalSeparator, type AmbiguousNumber } from './decimalSeparator';
import { detectColumns } from './detectColumns';
import { listQuantityCandidates } from './quantityColumns';
import type { FixCode } from './rowIssues';
import type { Table } from './table';

/** What the user has decided in the preview. */
export interface ImportChoices {
  /** `null` uses the detected columns. */
  mapping: ColumnMapping | null;
  /** The headers of the deselected location columns. */
  excludedHeaders: readonly string[];
  decimalSeparator: DecimalSeparator | null;
  fixCodes: readonly FixCode[];
}

export const DEFAULT_CHOICES: ImportChoices = {
  mapping: null,
  excludedHeaders: [],
  decimalSeparator: null,
  fixCodes: [],
};

export type MissingColumns = 'sku' | 'quantity' | 'both';

/** Something that the file leaves open. It must be answered before the import can be confirmed. */
export type ImportQuestion =
  | { type: 'missingColumns'; missingColumns: MissingColumns; headers: string[] }
  | { type: 'quantityColumn'; headers: string[] }
  | { type: 'decimalSeparator'; ambiguousNumber: AmbiguousNumber };

export interface ImportPreview extends BuildResult {
  mapping: ColumnMapping;
  question: ImportQuestion | null;
}

export function buildImportPreview(table: Table, choices: ImportChoices, t: TFunction): ImportPreview {
  const mapping = choices.mapping ?? detectColumns(table);
  const includedMapping: ColumnMapping = {
    ...mapping,
    expectedQty: mapping.expectedQty.filter(({ header }) => !choices.excludedHeaders.includes(header)),
  };
  const { decimalSeparator: detectedSeparator, ambiguousNumber } = detectDecimalSeparator(table, mapping);
  const decimalSeparator = choices.decimalSeparator ?? detectedSeparator;

  const question: ImportQuestion | null =
    findMissingColumnsQuestion(table, mapping, choices) ??
    findQuantityColumnQuestion(table, mapping, choices) ??
    (ambiguousNumber && !decimalSeparator ? { type: 'decimalSeparator', ambiguousNumber } : null);
  if (question) return { mapping, question, items: [], issues: [] };

  const result = buildItems(table, {
    mapping: includedMapping,
    // Without a separator, every number in the file has one reading.
    decimalSeparator: decimalSeparator ?? '.',
    fixCodes: choices.fixCodes,
    formatNegativeNote: (quantity) => t('importer.negativeNote', { quantity: toUnits(quantity) }),
  });
  return { mapping, question, ...result };
}

function findMissingColumnsQuestion(
  { headers }: Table,
  mapping: ColumnMapping,
  { fixCodes }: ImportChoices,
): ImportQuestion | null {
  const isSkuMissing = mapping.sku === null && !fixCodes.includes('missing_sku');
  const isQuantityMissing = mapping.expectedQty.length === 0 && !fixCodes.includes('blank_quantity');
  if (isSkuMissing) return { type: 'missingColumns', missingColumns: isQuantityMissing ? 'both' : 'sku', headers };
  return isQuantityMissing ? { type: 'missingColumns', missingColumns: 'quantity', headers } : null;
}

/** Asks when the best quantity headers rank equally, as "Stock (2025)" and "Stock (2026)" do. */
function findQuantityColumnQuestion(
  table: Table,
  mapping: ColumnMapping,
  choices: ImportChoices,
): ImportQuestion | null {
  if (choices.mapping !== null || mapping.expectedQty.length !== 1) return null;
  const candidates = listQuantityCandidates(table.headers);
  const headers = candidates.filter(({ rank }) => rank === candidates[0]?.rank).map(({ header }) => header);
  return headers.length > 1 ? { type: 'quantityColumn', headers } : null;
}
