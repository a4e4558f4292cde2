import { DECIMAL_SEPARATORS, parseDecimal, type DecimalSeparator } from '../../domain/decimalText';
import { IMPORT_FIELDS, listFieldHeaders, type ColumnMapping } from '../../domain/importMapping';
import { splitNumberText } from './cellNumber';
import { listSampleCells, type Table } from './table';

const SEPARATOR_PATTERN = /[.,]/;
const COLUMN_SAMPLE_SIZE = 20;

/** A cell such as "1,250", which is 1250 or 1.25. */
export interface AmbiguousNumber {
  rowNumber: number;
  text: string;
}

interface SeparatorDetection {
  /** `null` when the file does not settle it. */
  decimalSeparator: DecimalSeparator | null;
  /** The first imported number whose value depends on the separator. */
  ambiguousNumber: AmbiguousNumber | null;
}

interface ColumnEvidence {
  /** The separators that at least one cell requires. */
  separators: Set<DecimalSeparator>;
  ambiguousNumber: AmbiguousNumber | null;
}

/** The quantity columns decide. If they show no separator, the cost column and the unmapped numeric columns do. */
export function detectDecimalSeparator(table: Table, mapping: ColumnMapping): SeparatorDetection {
  const quantityEvidence = collectEvidence(table, listFieldHeaders(mapping, 'expectedQty'));
  const costEvidence = collectEvidence(table, listFieldHeaders(mapping, 'unitCost'));
  const ambiguousNumber = quantityEvidence.ambiguousNumber ?? costEvidence.ambiguousNumber;
  if (!ambiguousNumber) return { decimalSeparator: null, ambiguousNumber };

  let { separators } = quantityEvidence;
  if (separators.size === 0) {
    const otherEvidence = collectEvidence(table, listUnmappedNumericHeaders(table, mapping));
    separators = new Set([...costEvidence.separators, ...otherEvidence.separators]);
  }
  const [firstSeparator = null] = separators;
  return { decimalSeparator: separators.size === 1 ? firstSeparator : null, ambiguousNumber };
}

function collectEvidence({ headers, rows }: Table, selectedHeaders: readonly string[]): ColumnEvidence {
  const evidence: ColumnEvidence = { separators: new Set(), ambiguousNumber: null };
  const visitedCells = new Set<string>();
  for (const columnIndex of selectedHeaders.map((header) => headers.indexOf(header))) {
    for (const { rowNumber, cells } of rows) {
      const cell = cells[columnIndex];
      if (typeof cell !== 'string' || visitedCells.has(cell) || !SEPARATOR_PATTERN.test(cell)) continue;
      visitedCells.add(cell);
      const { decimalText } = splitNumberText(cell);
      const [firstSeparator, secondSeparator] = listValidSeparators(decimalText);
      if (secondSeparator) evidence.ambiguousNumber ??= { rowNumber, text: decimalText };
      else if (firstSeparator) evidence.separators.add(firstSeparator);
    }
  }
  return evidence;
}

function listValidSeparators(decimalText: string): DecimalSeparator[] {
  return DECIMAL_SEPARATORS.filter((separator) => parseDecimal(decimalText, separator) !== null);
}

function listUnmappedNumericHeaders(table: Table, mapping: ColumnMapping): string[] {
  const mappedHeaders = IMPORT_FIELDS.flatMap((field) => listFieldHeaders(mapping, field));
  return table.headers.filter((header) => !mappedHeaders.includes(header) && isMostlyNumeric(table, header));
}

function isMostlyNumeric(table: Table, header: string): boolean {
  const samples = listSampleCells(table, header, COLUMN_SAMPLE_SIZE);
  const numbers = samples.filter((cell) => listValidSeparators(splitNumberText(String(cell)).decimalText).length > 0);
  return numbers.length * 2 > samples.length;
}
