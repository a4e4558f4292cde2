import { listDecimalReadings, parseDecimal, type DecimalSeparator } from '../../domain/decimalText';
import type { Cell } from '../spreadsheet/worksheet';
import { readIdentifier } from './cellText';
import { isUnitName } from './unitNames';

// Most cells have this form, which has one reading under either separator: "12", "8.40" or "8,4".
const PLAIN_NUMBER_PATTERN = /^\d+(?:[.,]\d\d?)?$/;
const FULL_WIDTH_PATTERN = /[，-９]+/g;
const CURRENCY_PATTERN = /^(?:[A-Z]{0,2}[$€£¥₹]|USD|EUR|GBP|CHF)\s*|\s?(?:[$€£¥₹]|USD|EUR|GBP|CHF)$/g;
const WORD_SUFFIX_PATTERN = /^(.*\d) ?([a-zü]+)\.?$/i;
const ACCOUNTING_NEGATIVE_PATTERN = /^\((.+)\)$|^(.+)-$/;
const EXPONENT_PATTERN = /^[+-]?\d(?:[.,]\d+)?e[+-]\d+$/i;

interface NumberText {
  decimalText: string;
  /** Empty unless a unit follows the number. */
  unit: string;
}

/** Separates the number from its currency or unit, and rewrites the accounting forms "(3)" and "3-" as "-3". */
export function splitNumberText(cell: string): NumberText {
  if (PLAIN_NUMBER_PATTERN.test(cell)) return { decimalText: cell, unit: '' };
  const text = readIdentifier(cell)
    .replace(FULL_WIDTH_PATTERN, (characters) => characters.normalize('NFKC'))
    .replace(CURRENCY_PATTERN, '');
  const [, numberPart = '', suffix = ''] = WORD_SUFFIX_PATTERN.exec(text) ?? [];
  const hasUnit = suffix !== '' && isUnitName(suffix);
  return {
    decimalText: (hasUnit ? numberPart : text).replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2'),
    unit: hasUnit ? suffix : '',
  };
}

/** Returns `null` when `cell` is not a number. `decimalSeparator` decides only text that has two readings. */
export function readNumber(cell: Cell | undefined, decimalSeparator: DecimalSeparator): number | null {
  if (typeof cell !== 'string') return cell === undefined || Number.isNaN(cell) ? null : cell;
  if (PLAIN_NUMBER_PATTERN.test(cell)) return Number(cell.replace(',', '.'));
  const { decimalText } = splitNumberText(cell);
  if (EXPONENT_PATTERN.test(decimalText)) return Number(decimalText.replace(',', '.'));
  return parseDecimal(decimalText, decimalSeparator) ?? listDecimalReadings(decimalText)[0] ?? null;
}
