import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const SAMPLE_BYTE_COUNT = 4096;
const SAMPLE_LEAD_BYTE_COUNT = 1024;
const MAX_ASCII_BYTE = 0x7f;
// chardet's confidence for valid UTF-8 that has at least one multi-byte character.
const VALID_UTF8_CONFIDENCE = 80;

/**
 * Decodes UTF-8 or Windows-1252, or UTF-16 by its byte order mark.
 * chardet's best match is not used, because for a list with few accents it is often another Latin encoding.
 */
export function decodeText(bytes: Uint8Array): string {
  const isUtf8 = analyse(getSample(bytes)).some(
    ({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE,
  );
  return legacyHookDecode(bytes, isUtf8 ? 'utf-8' : 'windows-1252');
}

/** chardet takes about 10 ms per KB on Hermes, so it receives only the bytes around the first non-ASCII one. */
function getSample(bytes: Uint8Array): Uint8Array {
  const startIndex = Math.max(bytes.findIndex((byte) => byte > MAX_ASCII_BYTE) - SAMPLE_LEAD_BYTE_COUNT, 0);
  return bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
}
