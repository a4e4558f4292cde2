const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;
const DIGIT_SEQUENCE_PATTERN = /\d+/g;

export function isPrintableAscii(text: string): boolean {
  return !NON_ASCII_PATTERN.test(text);
}

/** Removes case and accents, so that "Crème" equals "creme". */
export function normalizeText(text: string): string {
  // String.normalize is a native call on Hermes, and most product text does not need it.
  if (isPrintableAscii(text)) return text.toLowerCase();
  return text.normalize('NFKD').toLowerCase().replace(COMBINING_ACCENT_PATTERN, '');
}

/**
 * Prefixes each digit sequence with its length, so that "Aisle 9" sorts before "Aisle 10" in binary order.
 * Two texts have the same key when they differ only in case and accents.
 */
export function getSortKey(text: string): string {
  return normalizeText(text).replace(
    DIGIT_SEQUENCE_PATTERN,
    (digits) => String(digits.length).padStart(2, '0') + digits,
  );
}

export function splitWords(text: string): string[] {
  return text.match(/\S+/g) ?? [];
}
