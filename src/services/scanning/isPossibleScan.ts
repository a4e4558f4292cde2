import type { SqlReader } from '../../database/database';
import { parseScannedCode } from '../../domain/barcode';
import { findScanMatches } from './findScanMatches';

// The shortest standard product code, the PLU, has four digits.
const CODE_DIGITS_PATTERN = /\d{4}/;

/** Whether `text` in a quantity input can be a code from a handheld scanner, whose keys equal those of a keyboard. */
export async function isPossibleScan(reader: SqlReader, sessionId: string, text: string): Promise<boolean> {
  if (text === '') return false;
  if (CODE_DIGITS_PATTERN.test(text)) return true;
  return (await findScanMatches(reader, sessionId, parseScannedCode(text))).length > 0;
}
