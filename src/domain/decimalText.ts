export const DECIMAL_SEPARATORS = ['.', ','] as const;

export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

// The integer part is plain digits, or groups with one consistent separator: 1,234,567 or the Indian 12,34,567.
// The capture groups are the sign, the integer part, its group separator and the fraction digits.
const DECIMAL_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^([+\-−]?)(\d*|[1-9]\d{0,2}([,\s'’])(?:\d{2,3}\3)*\d{3})(?:\.(\d*))?$/,
  ',': /^([+\-−]?)(\d*|[1-9]\d{0,2}([.\s'’])(?:\d{2,3}\3)*\d{3})(?:,(\d*))?$/,
};

/** Returns `null` when `text` is not a number under `decimalSeparator`. "1,5" is none under ".", and 1.5 under ",". */
export function parseDecimal(text: string, decimalSeparator: DecimalSeparator): number | null {
  const match = DECIMAL_PATTERNS[decimalSeparator].exec(text.trim());
  if (!match) return null;
  const [, sign, integerPart = '', , fractionDigits = ''] = match;
  if (integerPart === '' && fractionDigits === '') return null;

  const magnitude = Number(`${integerPart.replace(/\D/g, '')}.${fractionDigits}`);
  const isNegative = (sign === '-' || sign === '−') && magnitude > 0;
  return isNegative ? -magnitude : magnitude;
}

/** Returns the distinct numbers that `text` can mean: none for "abc", one for "1,5", two for "1,250". */
export function listDecimalReadings(text: string): number[] {
  const readings = DECIMAL_SEPARATORS.map((separator) => parseDecimal(text, separator));
  return [...new Set(readings.filter((reading) => reading !== null))];
}
