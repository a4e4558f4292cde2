import { parseBarcode, type ParsedElement } from 'gs1-barcode-parser-mod';

import { parseGtin, type Gtin } from './gtin';

export const GTIN_IDENTIFIER = '01';
export const SERIAL_IDENTIFIER = '21';

const LEADING_GTIN_PATTERN = /^(?:01|\(01\))(\d{14})/;
// The standard fixes the order of the path: GTIN, variant (22), batch (10), serial number (21).
const DIGITAL_LINK_PATTERN =
  /^https?:\/\/[^?#]+?\/01\/(\d{8,14})(?![^/?#])(?:\/22\/[^/?#]+)?(?:\/10\/[^/?#]+)?(?:\/21\/([^/?#]+))?/i;

interface Gs1Data {
  gtin: Gtin;
  serialNumber: string | null;
}

/** Reads a GS1 element string (GS1-128, DataMatrix) or Digital Link. Returns `null` if `text` has no valid GTIN. */
export function parseGs1(text: string): Gs1Data | null {
  return parseDigitalLink(text) ?? parseElementString(text);
}

function parseDigitalLink(text: string): Gs1Data | null {
  const [, digits = '', serialSegment] = DIGITAL_LINK_PATTERN.exec(text) ?? [];
  const gtin = parseGtin(digits);
  if (gtin === null) return null;
  return { gtin, serialNumber: serialSegment === undefined ? null : decodePathSegment(serialSegment) };
}

function decodePathSegment(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    // A serial number with an unescaped "%" still identifies its pack.
    return segment;
  }
}

function parseElementString(text: string): Gs1Data | null {
  const elements = listElements(text);
  const gtin = parseGtin(elements.find(({ ai }) => ai === GTIN_IDENTIFIER)?.raw ?? '');
  if (gtin === null) return null;
  return { gtin, serialNumber: elements.find(({ ai }) => ai === SERIAL_IDENTIFIER)?.raw || null };
}

function listElements(text: string): ParsedElement[] {
  try {
    return parseBarcode(text).parsedCodeItems;
  } catch {
    // An unknown or truncated element does not invalidate the GTIN before it.
    const digits = LEADING_GTIN_PATTERN.exec(text)?.[1];
    return digits === undefined ? [] : [{ ai: GTIN_IDENTIFIER, raw: digits }];
  }
}
