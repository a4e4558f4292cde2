import { isBlankCell } from '../spreadsheet/worksheet';
import { readText } from './cellText';
import type { ProductRow } from './productRows';
import type { Table } from './table';

const TOTAL_WORD = '(?:(?:grand |sub[ -]?|sous-)?tota(?:ls?|le|al|ux)|(?:zwischen|gesamt)?summe|gesamt(?:ergebnis)?)';
const TOTAL_LABEL_PATTERN = new RegExp(`^${TOTAL_WORD}(?: g[eé]n[eé]rale?| geral)? ?:?$`, 'i');
const GROUP_TOTAL_PATTERN = new RegExp(`^${TOTAL_WORD}[ :]|(?:^| )${TOTAL_WORD} ?:?$`, 'i');
const MAX_TOTAL_LABEL_LENGTH = 60;

/** Detects "Total", "Total for Aisle 3" and "Dairy subtotal". A row with both a SKU and a name needs the bare word. */
export function isTotalRow({ sku, name, barcodeCell, cells }: ProductRow): boolean {
  if (sku !== '') return (name === '' ? GROUP_TOTAL_PATTERN : TOTAL_LABEL_PATTERN).test(sku);
  return isBlankCell(barcodeCell) && cells.some((cell) => isTotalLabel(readText(cell)));
}

function isTotalLabel(text: string): boolean {
  return text.length <= MAX_TOTAL_LABEL_LENGTH && GROUP_TOTAL_PATTERN.test(text);
}

/** In a CSV file, an unquoted delimiter adds a cell and shifts the following values into the wrong columns. */
export function hasExtraCells({ cells }: ProductRow, { sheetName, headers }: Table): boolean {
  return sheetName === null && cells.length > headers.length && !cells.slice(headers.length).every(isBlankCell);
}
