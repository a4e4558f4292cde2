import { data as currencyRecords } from 'currency-codes';

import { normalizeText } from './text';

interface Currency {
  code: string;
  name: string;
}

const CURRENCY_CODE_PATTERN = /^[A-Z]{3}$/;
// For a currency that is newer than the bundled ISO 4217 list.
const DEFAULT_MINOR_UNIT_DIGIT_COUNT = 2;
// Apart from these, the ISO 4217 codes that start with X are metals, units of account and test codes.
const REGIONAL_CURRENCY_CODES: readonly string[] = ['XAF', 'XCD', 'XCG', 'XOF', 'XPF'];

const MINOR_UNIT_DIGIT_COUNTS = new Map(currencyRecords.map(({ code, digits }) => [code, digits]));

/** Intl.NumberFormat throws for a code that fails this check. */
export function isCurrencyCode(text: string): boolean {
  return CURRENCY_CODE_PATTERN.test(text);
}

/** 2 for USD, 0 for JPY and 3 for KWD. */
export function getMinorUnitDigitCount(currencyCode: string): number {
  return MINOR_UNIT_DIGIT_COUNTS.get(currencyCode) ?? DEFAULT_MINOR_UNIT_DIGIT_COUNT;
}

/** Returns the currencies whose code or name contains `searchText`, in order of code. */
export function searchCurrencies(searchText: string): Currency[] {
  const normalizedText = normalizeText(searchText.trim());
  return currencyRecords
    .filter(({ code }) => !code.startsWith('X') || REGIONAL_CURRENCY_CODES.includes(code))
    .map(({ code, currency }) => ({ code, name: currency }))
    .filter(({ code, name }) => normalizeText(`${code} ${name}`).includes(normalizedText));
}
