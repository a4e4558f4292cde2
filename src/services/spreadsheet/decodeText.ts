import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const SAMPLE_BYTE_COUNT = 4096;
const SAMPLE_LEAD_BYTE_COUNT = 1024;
const MAX_ASCII_BYTE = 0x7f;
// chardet gives valid UTF-8 with up to three accents this confidence, and can rank a legacy encoding above it.
const VALID_UTF8_CONFIDENCE = 80;

/** chardet takes about 10 ms per KB on Hermes, so it receives only the bytes around the first non-ASCII one. */
export function decodeText(bytes: Uint8Array): string {
  const startIndex = Math.max(bytes.findIndex((byte) => byte > MAX_ASCII_BYTE) - SAMPLE_LEAD_BYTE_COUNT, 0);
  const sample = bytes.subarray(startIndex, startIndex + SAMPLE_BYTE_COUNT);
  const matches = analyse(sample);
  const utf8Match = matches.find(({ name, confidence }) => name === 'UTF-8' && confidence >= VALID_UTF8_CONFIDENCE);
  return legacyHookDecode(bytes, (utf8Match ?? matches[0])?.name);
}
