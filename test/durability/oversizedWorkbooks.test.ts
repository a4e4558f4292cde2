import { constants, deflateRawSync } from 'node:zlib';

import { strFromU8, strToU8, unzipSync, Zip, zipSync, type ZipInputFile } from 'fflate';

import { MEGABYTE } from '../../src/services/spreadsheet/limits';
import { buildWorkbook } from '../support/importFiles';
import { readFileOrError } from './guardedImport';

const WORKSHEET_PATH = 'xl/worksheets/sheet1.xml';
const EXPANDED_MEGABYTE_COUNT = 3000;
const ROWS = [
  ['sku', 'quantity'],
  ['A', 1],
];

function buildEditedWorkbook(searchText: string, replacement: string) {
  const entries = unzipSync(buildWorkbook({ Stock: ROWS }));
  const xml = strFromU8(entries[WORKSHEET_PATH] ?? new Uint8Array());
  expect(xml).toContain(searchText);
  return zipSync({ ...entries, [WORKSHEET_PATH]: new Uint8Array(strToU8(xml.replace(searchText, replacement))) });
}

function buildLinkedWorkbook(range: string) {
  return buildEditedWorkbook(
    '</sheetData>',
    `</sheetData><hyperlinks><hyperlink ref="${range}" location="A1"/></hyperlinks>`,
  );
}

/** Writes `deflateStream` unchanged, under a header that declares `declaredByteCount` uncompressed bytes. */
function buildArchive(deflateStream: Buffer, declaredByteCount: number) {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const entry: ZipInputFile = { filename: WORKSHEET_PATH, size: declaredByteCount, crc: 0, compression: 8 };
  archive.add(entry);
  entry.ondata?.(null, new Uint8Array(deflateStream), true);
  archive.end();
  return Buffer.concat(chunks);
}

/** A flushed block is self-contained and does not end its stream, so it can be repeated. */
function buildMegabyteBlock() {
  return deflateRawSync(Buffer.alloc(MEGABYTE), { finishFlush: constants.Z_FULL_FLUSH });
}

describe('a small workbook', () => {
  it.each([
    ['declares a million rows', 'ref="A1:B2"', 'ref="A1:B1000000"', 'file_too_many_rows'],
    ['has a cell in column ZZZZZZ', 'r="B2"', 'r="ZZZZZZ2"', 'file_too_many_columns'],
  ])('is refused when it %s', async (_description, searchText, replacement, code) => {
    expect(await readFileOrError(buildEditedWorkbook(searchText, replacement))).toMatchObject({ code });
  });

  it('is refused when it has an undeclared row at a million', async () => {
    const row = '<row r="1000000"><c r="A1000000"><v>7</v></c></row>';

    const result = await readFileOrError(buildEditedWorkbook('</sheetData>', `${row}</sheetData>`));

    expect(result).toMatchObject({ code: 'file_too_many_rows' });
  });

  it('is refused when it has a hyperlink at row 999,999,999', async () => {
    expect(await readFileOrError(buildLinkedWorkbook('A999999999'))).toMatchObject({ code: 'file_too_many_rows' });
  });

  it('is read when a hyperlink covers the whole grid', async () => {
    const result = await readFileOrError(buildLinkedWorkbook('A1:XFD1048576'));

    expect(result).toMatchObject({ defaultTable: { rows: [{ cells: ['A', 1] }] } });
  });

  it('is refused when its compressed data never ends', async () => {
    expect(await readFileOrError(buildArchive(buildMegabyteBlock(), MEGABYTE))).toMatchObject({
      code: 'file_unreadable',
    });
  });
});

describe('an archive of 3 MB that expands to 3 GB', () => {
  const blocks = Array<Buffer>(EXPANDED_MEGABYTE_COUNT).fill(buildMegabyteBlock());
  const deflateStream = Buffer.concat([...blocks, deflateRawSync('')]);

  it('is refused by its declared size', async () => {
    const result = await readFileOrError(buildArchive(deflateStream, EXPANDED_MEGABYTE_COUNT * MEGABYTE));

    expect(result).toMatchObject({ code: 'workbook_too_large' });
  });

  it.each([0, 1000])('is inflated only up to a declared size of %i bytes', async (declaredByteCount) => {
    const result = await readFileOrError(buildArchive(deflateStream, declaredByteCount));

    expect(result).toMatchObject({ code: 'file_unreadable' });
    expect(result).toHaveProperty('cause.message', expect.stringContaining(`exceeds usz=${declaredByteCount} `));
  });
});
