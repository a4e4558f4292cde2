/** A Global Trade Item Number with a valid check digit, padded to 14 digits. */
export type Gtin = string;

const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^\d{8,14}$/;
const UPC_E_PATTERN = /^[01]\d{7}$/;

/** Returns `null` unless `text` has 8 to 14 digits and ends with their check digit. */
export function parseGtin(text: string): Gtin | null {
  if (!GTIN_PATTERN.test(text)) return null;
  const gtin = text.padStart(GTIN_LENGTH, '0');
  const weightedSum = [...gtin].reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return weightedSum % 10 === 0 ? gtin : null;
}

/** Returns the GTINs that `text` can mean. Eight digits can be valid both as EAN-8 and as UPC-E. */
export function listGtinReadings(text: string): Gtin[] {
  const readings = UPC_E_PATTERN.test(text) ? [text, expandUpcE(text)] : [text];
  return readings.map(parseGtin).filter((gtin) => gtin !== null);
}

/** Returns every text under which a product list can hold `gtin`: in full or as UPC-E, with any leading zeros removed. */
export function listGtinForms(gtin: Gtin): string[] {
  return [gtin, ...listUpcEForms(gtin)].flatMap(listUnpaddedForms);
}

function listUnpaddedForms(digits: string): string[] {
  return /^0\d/.test(digits) ? [digits, ...listUnpaddedForms(digits.slice(1))] : [digits];
}

/** Returns the UPC-A form. The seventh digit of `upcE` specifies the index of the omitted zeros. */
function expandUpcE(upcE: string): string {
  const modeDigit = upcE.charAt(6);
  const checkDigit = upcE.charAt(7);
  if (modeDigit <= '2') return `${upcE.slice(0, 3)}${modeDigit}0000${upcE.slice(3, 6)}${checkDigit}`;
  if (modeDigit === '3') return `${upcE.slice(0, 4)}00000${upcE.slice(4, 6)}${checkDigit}`;
  if (modeDigit === '4') return `${upcE.slice(0, 5)}00000${upcE.slice(5, 6)}${checkDigit}`;
  return `${upcE.slice(0, 6)}0000${modeDigit}${checkDigit}`;
}

/** Compresses `gtin` in each of the four UPC-E modes, and keeps the results that expand to it again. */
function listUpcEForms(gtin: Gtin): string[] {
  const upcA = gtin.slice(2);
  return [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.charAt(3)}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA.charAt(10)}4`,
    `${upcA.slice(0, 6)}${upcA.charAt(10)}`,
  ]
    .map((digits) => digits + upcA.charAt(11))
    .filter((upcE) => UPC_E_PATTERN.test(upcE) && parseGtin(expandUpcE(upcE)) === gtin);
}
