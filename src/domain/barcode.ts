import { GTIN_IDENTIFIER, parseGs1, SERIAL_IDENTIFIER } from './gs1';
import { listGtinReadings, type Gtin } from './gtin';

const GROUP_SEPARATOR = '\u001d';
// A reader can prepend an ISO/IEC 15424 symbology identifier, such as "]d2", and FNC1 as a group separator.
const READER_PREFIX_PATTERN = new RegExp(`^(?:\\][A-Za-z]\\d)?${GROUP_SEPARATOR}*`);

export interface Barcode {
  /** The scanned text without the reader's prefix. */
  text: string;
  /** The part that all units of the product share: the GTIN of a GS1 code, otherwise `text`. */
  productCode: string;
  gtins: Gtin[];
  /** The GTIN and serial number as an element string, which is equal for every encoding of one pack. */
  serialKey: string | null;
}

export function parseScannedCode(code: string): Barcode {
  const text = code.trim().replace(READER_PREFIX_PATTERN, '');
  const gs1Data = parseGs1(text);
  if (!gs1Data) return { text, productCode: text, gtins: listGtinReadings(text), serialKey: null };

  const { gtin, serialNumber } = gs1Data;
  return {
    text,
    // Without its padding zero, the GTIN equals the EAN-13 that is printed on the pack.
    productCode: gtin.replace(/^0/, ''),
    gtins: [gtin],
    serialKey: serialNumber === null ? null : GTIN_IDENTIFIER + gtin + SERIAL_IDENTIFIER + serialNumber,
  };
}

/**
 * Returns the keys under which a counted pack is stored and looked up. A handheld scanner can omit the group
 * separators, which hides the bounds of the serial number, so the text without separators is a key too.
 */
export function listSerialKeys({ text, serialKey }: Barcode): string[] {
  const unseparatedText = text.replaceAll(GROUP_SEPARATOR, '');
  return serialKey === null || serialKey === unseparatedText ? [unseparatedText] : [serialKey, unseparatedText];
}
