import { listDecimalReadings } from '../../domain/decimalText';
import { SINGLE_COLUMN_FIELDS } from '../../domain/importMapping';
import { isBlankCell, type Cell, type Row, type Worksheet } from '../spreadsheet/worksheet';
import { readText } from './cellText';
import { getHeaderRank } from './headerSynonyms';
import { listQuantityCandidates } from './quantityColumns';

const HEADER_SEARCH_ROW_COUNT = 50;
const MAX_HEADER_LENGTH = 80;
// One known word also occurs in a title row such as "Warehouse, North".
const MIN_KNOWN_FIELD_COUNT = 2;

/** A worksheet from its header row down. */
export interface Table {
  sheetName: string | null;
  /** One unique, non-empty text per column. */
  headers: string[];
  headerRow: Row;
  rows: Row[];
}

/** Returns `null` when no row follows the header row. */
export function findTable({ name, rows }: Worksheet): Table | null {
  const headerIndex = findHeaderIndex(rows.slice(0, HEADER_SEARCH_ROW_COUNT));
  const headerRow = rows[headerIndex];
  if (!headerRow) return null;

  const dataRows = rows.slice(headerIndex + 1).filter((row) => !isRepeatedHeader(row, headerRow));
  if (dataRows.length === 0) return null;
  return { sheetName: name, headers: listUniqueHeaders(headerRow), headerRow, rows: dataRows };
}

/** Returns up to `maxCount` non-blank cells from the top of a column. */
export function listSampleCells({ headers, rows }: Table, header: string, maxCount: number): Cell[] {
  const columnIndex = headers.indexOf(header);
  const samples: Cell[] = [];
  for (const { cells } of rows) {
    const cell = cells[columnIndex];
    if (cell !== undefined && !isBlankCell(cell)) samples.push(cell);
    if (samples.length === maxCount) break;
  }
  return samples;
}

/** Selects the first row that names the most fields or, without one, the first row with the most text cells. */
function findHeaderIndex(rows: readonly Row[]): number {
  const textRows = rows.map(({ cells }) => cells.map(readText).filter(isHeaderText));
  const fieldCounts = textRows.map(countKnownFields);
  const hasKnownHeaders = Math.max(...fieldCounts) >= MIN_KNOWN_FIELD_COUNT;
  const scores = hasKnownHeaders ? fieldCounts : textRows.map((texts) => texts.length + countKnownFields(texts));
  return scores.indexOf(Math.max(...scores));
}

function isHeaderText(text: string): boolean {
  return text !== '' && text.length <= MAX_HEADER_LENGTH && listDecimalReadings(text).length === 0;
}

function countKnownFields(texts: readonly string[]): number {
  const fields = SINGLE_COLUMN_FIELDS.filter((field) => texts.some((text) => getHeaderRank(field, text) !== undefined));
  const fieldCount = fields.length + Math.min(listQuantityCandidates(texts).length, 1);
  // A header such as "Item" is a synonym of two fields.
  return Math.min(fieldCount, texts.length);
}

/** Paged reports repeat the header row on every page. */
function isRepeatedHeader({ cells }: Row, headerRow: Row): boolean {
  return headerRow.cells.every((headerCell, index) => (cells[index] ?? '') === headerCell);
}

/** An empty header becomes its column number, "#3", and a repeated one gets it as a suffix: "Quantity (#5)". */
function listUniqueHeaders({ cells }: Row): string[] {
  const headers = new Set<string>();
  for (const [index, cell] of cells.entries()) {
    let header = readText(cell) || `#${index + 1}`;
    while (headers.has(header)) header += ` (#${index + 1})`;
    headers.add(header);
  }
  return [...headers];
}
