import { groupBy } from '../../domain/groupBy';
import type { ColumnMapping } from '../../domain/importMapping';
import type { Cell, Row } from '../spreadsheet/worksheet';
import { readIdentifier, readText } from './cellText';
import { listMatchingHeaders } from './detectColumns';
import { hasProductLabels, splitProductLabel } from './productLabel';
import type { Table } from './table';

// The option values that shop systems give a product without variants.
const DEFAULT_VARIANT_PATTERN = /^(?:default title|default|regular)$/i;
const WORD_SEPARATOR_PATTERN = /[\s,/()–-]+/g;

/** The mapped cells of a row, before validation. */
export interface ProductRow extends Row {
  sku: string;
  name: string;
  unit: string;
  locationName: string;
  skuCell: Cell | undefined;
  barcodeCell: Cell | undefined;
  costCell: Cell | undefined;
}

export function readProductRows(table: Table, mapping: ColumnMapping): ProductRow[] {
  const getColumnIndex = (header: string | null): number => (header === null ? -1 : table.headers.indexOf(header));
  const skuIndex = getColumnIndex(mapping.sku);
  const nameIndex = getColumnIndex(mapping.name);
  const unitIndex = getColumnIndex(mapping.unit);
  const locationIndex = getColumnIndex(mapping.location);
  const barcodeIndex = getColumnIndex(mapping.barcode);
  const costIndex = getColumnIndex(mapping.unitCost);
  // In a column of "[SKU] Name" labels, a cell without brackets is a name without a SKU.
  const isLabelColumn = mapping.sku !== null && mapping.sku === mapping.name && hasProductLabels(table, mapping.sku);

  const productRows = table.rows.map(({ rowNumber, cells }): ProductRow => {
    const skuText = readIdentifier(cells[skuIndex]);
    const skuLabel = splitProductLabel(skuText);
    const sku = skuLabel?.sku ?? (isLabelColumn ? '' : skuText);
    const nameText = readText(cells[nameIndex]);
    const nameLabel = nameText === '' ? skuLabel : splitProductLabel(nameText);
    return {
      rowNumber,
      cells,
      sku,
      name: nameLabel?.sku === sku ? nameLabel.name : nameText,
      unit: readText(cells[unitIndex]),
      locationName: readText(cells[locationIndex]),
      skuCell: cells[skuIndex],
      barcodeCell: cells[barcodeIndex],
      costCell: cells[costIndex],
    };
  });

  const [parentHeader] = listMatchingHeaders(table.headers, 'parent');
  if (parentHeader !== undefined) inheritParentNames(productRows, getColumnIndex(parentHeader));
  const variantIndexes = listMatchingHeaders(table.headers, 'variant').map(getColumnIndex);
  if (variantIndexes.length > 0) appendVariantValues(productRows, variantIndexes);
  return productRows;
}

/** Some exports name a product only in the first of its variant rows. */
function inheritParentNames(productRows: readonly ProductRow[], parentIndex: number): void {
  for (const [parentKey, variantRows] of groupBy(productRows, ({ cells }) => readText(cells[parentIndex]))) {
    if (parentKey === '') continue;
    const parentName = variantRows.find(({ name }) => name !== '')?.name ?? '';
    for (const row of variantRows) row.name ||= parentName;
  }
}

/** Where several SKUs share a name, "T-shirt" becomes "T-shirt – M / Blue". */
function appendVariantValues(productRows: readonly ProductRow[], variantIndexes: readonly number[]): void {
  for (const [name, variantRows] of groupBy(productRows, (row) => row.name)) {
    if (name === '' || variantRows.length === 1) continue;
    const suffixes = variantRows.map(({ cells }) =>
      variantIndexes
        .map((columnIndex) => readText(cells[columnIndex]))
        .filter((value) => value !== '' && !DEFAULT_VARIANT_PATTERN.test(value) && !containsWords(name, value))
        .join(' / '),
    );
    if (new Set(suffixes).size === 1) continue;
    variantRows.forEach((row, index) => {
      if (suffixes[index]) row.name = `${name} – ${suffixes[index]}`;
    });
  }
}

function containsWords(text: string, words: string): boolean {
  return ` ${text} `.replace(WORD_SEPARATOR_PATTERN, ' ').includes(` ${words} `.replace(WORD_SEPARATOR_PATTERN, ' '));
}
