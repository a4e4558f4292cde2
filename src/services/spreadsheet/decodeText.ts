import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';

const SAMPLE_BYTE_COUNT = 4096;
const SAMPLE_LEAD_BYTE_COUNT = 1024;
const MAX_ASCII_BYTE = 0x7f;

/** chardet takes about 10 ms per KB on Hermes, so it receives only the bytes around the first non-ASCII one. */
export function decodeText(bytes: Uint8Array): string {
  const startIndex = Math.max(bytes.findIndex((byte) => byte > MAX_ASCII_BYTE) - SAMPLE_LEAD_BYTE_COUNT, 0);
  const sample = bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
  return legacyHookDecode(bytes, detect(sample) ?? undefined);
}
