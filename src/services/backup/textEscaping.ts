const ESCAPE_PREFIX = "'";

const FORMULA_PATTERN = /^['\t\r\n]|^\s*[=+\-@＝＋－＠]/;

// A spreadsheet program converts such text to a number, date or Boolean: 00123, 1E5, 1-2, MAR-1, true.
const NUMBER_LIKE_PATTERN = /^(?=\D*\d)[\d\s.,:/%$€£()e+-]+$/i;
const MONTH_LIKE_PATTERN = /^(?=\D*\d)[\d\s/-]*(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec)[\d\s/-]*$/i;
const BOOLEAN_PATTERN = /^(?:true|false)$/i;

// An integer of up to 11 digits is converted too, but it is displayed and saved unchanged.
const SHORT_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/** Prefixes an apostrophe to text that a spreadsheet program would run as a formula or change. */
export function escapeText(text: string): string {
  return needsEscaping(text) ? ESCAPE_PREFIX + text : text;
}

export function unescapeText(text: string): string {
  return text.startsWith(ESCAPE_PREFIX) ? text.slice(ESCAPE_PREFIX.length) : text;
}

function needsEscaping(text: string): boolean {
  if (text === '') return false;
  if (FORMULA_PATTERN.test(text) || MONTH_LIKE_PATTERN.test(text) || BOOLEAN_PATTERN.test(text)) return true;
  return NUMBER_LIKE_PATTERN.test(text) && !SHORT_INTEGER_PATTERN.test(text);
}
