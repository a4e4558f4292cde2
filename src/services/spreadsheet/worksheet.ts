/** Only a workbook's number cell is a number. Every cell of a CSV file is text. */
export type Cell = string | number;

/** Sparse: an empty cell can be missing. */
export type Cells = readonly (Cell | undefined)[];

export interface Row {
  /** The 1-based number that a spreadsheet program shows. */
  rowNumber: number;
  cells: Cells;
}

export interface Worksheet {
  /** `null` for a CSV file. */
  name: string | null;
  /** The rows that have at least one value. */
  rows: Row[];
}

export function isBlankCell(cell: Cell | undefined): boolean {
  return cell === undefined || (typeof cell === 'string' && cell.trim() === '');
}

const SCIENTIFIC_NOTATION_PATTERN = /^\d(?:[.,]\d+)?E\+[1-9]\d$/i;
// Spreadsheet programs store 15 significant digits and replace the others with zeros.
const MIN_TRUNCATED_NUMBER = 1e15;

/** Detects a SKU or barcode that lost digits when a spreadsheet program converted it to a number. */
export function isTruncatedIdentifier(cell: Cell | undefined): boolean {
  if (typeof cell === 'number') return cell >= MIN_TRUNCATED_NUMBER;
  return cell !== undefined && cell.includes('+') && SCIENTIFIC_NOTATION_PATTERN.test(cell.trim());
}
