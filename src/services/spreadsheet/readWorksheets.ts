import { read, type ParsingOptions, type WorkBook } from 'xlsx';

import { AppError } from '../../domain/errors';
import { decodeText } from './decodeText';
import { MAX_ROW_NUMBER } from './limits';
import { readDelimitedText } from './readDelimitedText';
import { toRows } from './toRows';
import { assertUncompressedSize, assertWithinColumnLimit, assertWithinRowLimit } from './workbookLimits';
import type { Worksheet } from './worksheet';

// Without `dense`, Hermes exceeds its limit of properties per object at about 200,000 cells.
// `raw` keeps CSV text such as "00123" and "1/2" from being converted.
const PARSING_OPTIONS: ParsingOptions = {
  dense: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellHTML: false,
  cellFormula: false,
};

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const TEXT_SAMPLE_LENGTH = 512;
const BINARY_CONTENT_PATTERN = /^%PDF|[\x01-\x08]/;
const MARKUP_PATTERN = /^\s*<(?:\?xml|!doctype|html|head|meta|style|body|div|table)/i;

/** Returns the visible worksheets that have content. This module loads SheetJS, so import it lazily. */
export function readWorksheets(bytes: Uint8Array, { hasRowLimit = true } = {}): Worksheet[] {
  const workbook = readWorkbook(bytes, { ...PARSING_OPTIONS, sheetRows: hasRowLimit ? MAX_ROW_NUMBER : 0 });
  const visibleNames = workbook.SheetNames.filter((_name, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden);

  const worksheets = visibleNames.map((name, index): Worksheet => {
    const sheet = workbook.Sheets[name];
    // SheetJS omits a worksheet that it fails to parse.
    if (!sheet) throw new AppError('file_unreadable', `The worksheet at index=${index} is listed but missing`);
    if (hasRowLimit) assertWithinRowLimit(sheet);
    assertWithinColumnLimit(sheet);
    return { name: isBinaryWorkbook(bytes) ? name : null, rows: toRows(sheet) };
  });
  return worksheets.filter(({ rows }) => rows.length > 0);
}

function readWorkbook(bytes: Uint8Array, options: ParsingOptions): WorkBook {
  try {
    if (hasSignature(bytes, ZIP_SIGNATURE)) assertUncompressedSize(bytes);
    return isBinaryWorkbook(bytes)
      ? read(bytes, { ...options, type: 'array' })
      : readTextWorkbook(decodeText(bytes), options);
  } catch (error) {
    if (error instanceof AppError) throw error;
    const code = /password|encrypt/i.test(String(error)) ? 'file_password_protected' : 'file_unreadable';
    throw new AppError(code, `Cannot parse a file of byteCount=${bytes.length}`, { cause: error });
  }
}

function readTextWorkbook(text: string, options: ParsingOptions): WorkBook {
  const sample = text.slice(0, TEXT_SAMPLE_LENGTH);
  if (BINARY_CONTENT_PATTERN.test(sample)) throw new AppError('file_unreadable', 'The file has an unknown signature');
  // Some systems export an HTML or XML table with the extension .xls.
  return MARKUP_PATTERN.test(sample) ? read(text, { ...options, type: 'string' }) : readDelimitedText(text, options);
}

function isBinaryWorkbook(bytes: Uint8Array): boolean {
  return hasSignature(bytes, ZIP_SIGNATURE) || hasSignature(bytes, COMPOUND_FILE_SIGNATURE);
}

function hasSignature(bytes: Uint8Array, signature: readonly number[]): boolean {
  return signature.every((byte, index) => bytes[index] === byte);
}
