import { isPrintableAscii } from '../../domain/text';
import type { Cell } from '../spreadsheet/worksheet';

const ZERO_WIDTH_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const CONTROL_OR_SPECIAL_SPACE_PATTERN = /[\x00-\x1f\x7f\u00a0\u202f]+/g;
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;

/** Returns one trimmed line of text, with composed accents and no invisible characters. */
export function readText(cell: Cell | undefined): string {
  if (cell === undefined) return '';
  const text = String(cell);
  if (isPrintableAscii(text)) return text.trim();
  return text.normalize('NFC').replace(ZERO_WIDTH_PATTERN, '').replace(CONTROL_OR_SPECIAL_SPACE_PATTERN, ' ').trim();
}

/** Reads a SKU or barcode. Exports write `'00123` or `="00123"` to keep it text in a spreadsheet program. */
export function readIdentifier(cell: Cell | undefined): string {
  const text = readText(cell);
  if (text[0] === "'") return text.slice(1).trim();
  return text[0] === '=' ? text.replace(TEXT_FORMULA_PATTERN, '$1').trim() : text;
}
