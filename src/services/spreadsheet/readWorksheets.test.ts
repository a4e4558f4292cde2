import { zipSync } from 'fflate';
import { CFB, utils } from 'xlsx';

import { buildWorkbook, readFixture } from '../../../test/support/importFiles';
import { getErrorCode } from '../../domain/errors';
import { readWorksheets } from './readWorksheets';

function readCells(content: string | Uint8Array) {
  return readWorksheets(new Uint8Array(Buffer.from(content)))[0]?.rows.map(({ cells }) => cells);
}

function getReadErrorCode(content: string | Uint8Array) {
  try {
    readCells(content);
    return null;
  } catch (error) {
    return getErrorCode(error);
  }
}

function buildEncryptedWorkbook() {
  const compoundFiles = CFB as {
    utils: { cfb_new: () => object; cfb_add: (container: object, path: string, content: number[]) => void };
    write: (container: object) => Uint8Array;
  };
  const container = compoundFiles.utils.cfb_new();
  compoundFiles.utils.cfb_add(container, '/EncryptedPackage', [1, 2, 3]);
  return compoundFiles.write(container);
}

function buildZipWithDeclaredSize(byteCount: number) {
  const uncompressedSizeOffset = 24;
  const bytes = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': new Uint8Array(8) }, { level: 0 }));
  bytes.writeUInt32LE(byteCount, bytes.indexOf('PK\x01\x02') + uncompressedSizeOffset);
  return bytes;
}

describe('readWorksheets', () => {
  const expectedCells = [
    ['ID', 'name'],
    ['007', 'Crème, épaisse'],
  ];

  it.each([
    ['commas', 'ID,name\n007,"Crème, épaisse"\n'],
    ['semicolons', 'ID;name\n007;Crème, épaisse\n'],
    ['tabs', 'ID\tname\n007\tCrème, épaisse'],
    ['a sep= line', 'sep=;\r\nID;name\r\n007;Crème, épaisse\r\n'],
    ['CR line endings', 'ID;name\r007;Crème, épaisse\r'],
    ['blank rows', '\n\nID;name\n;\n  \n007;Crème, épaisse\n\n'],
    ['a space before a quoted cell', 'ID,name\n007, "Crème, épaisse"\n'],
    ['a UTF-8 byte order mark', '\uFEFFID;name\n007;Crème, épaisse'],
    ['UTF-16', Buffer.from('\uFEFFID\tname\r\n007\tCrème, épaisse', 'utf16le')],
    ['the .xlsx format', buildWorkbook({ Stock: expectedCells })],
    ['the .xls format', buildWorkbook({ Stock: expectedCells }, 'xls')],
    ['an HTML table', '<table><tr><td>ID</td><td>name</td></tr><tr><td>007</td><td>Crème, épaisse</td></tr></table>'],
  ])('reads a file with %s', (_description, content) => {
    expect(readCells(content)).toEqual(expectedCells);
  });

  it('decodes Windows-1252', () => {
    expect(readCells(readFixture('windows-1252.csv'))?.[1]).toEqual(['K-1', 'Käse, würzig, 45 %', '1.234,5', '9,80 €']);
  });

  it('decodes UTF-8 that has a single accent', () => {
    expect(readCells('REFERENCE,Désignation,Quantite\n1,1,1')?.[0]).toContain('Désignation');
  });

  it('decodes Windows-1252 that has a single accent', () => {
    expect(readCells(Buffer.from('sku,name,qty\nA,Jalapeño,1', 'latin1'))?.[1]).toContain('Jalapeño');
  });

  it.each([
    ['commas in title rows and decimals', 'Stock, North\nJan 9, 2027\nsku;qty\nA;2,5\nB;1,5', ['B', '1,5']],
    ['semicolons in a multi-line cell', 'sku,style\nA,"a;\nb;\nc;\nd;"\nB,none', ['B', 'none']],
    ['semicolons in every data row', 'sku,tags\nA,a;b;c\nB,d;e;f', ['B', 'd;e;f']],
  ])('finds the delimiter despite %s', (_description, content, expectedLastRow) => {
    expect(readCells(content)?.at(-1)).toEqual(expectedLastRow);
  });

  it('reads .xls text that continues across records', () => {
    const rows = Array.from({ length: 600 }, (_value, index) => [`Product with a long name ${index}`]);

    expect(readCells(buildWorkbook({ Stock: rows }, 'xls'))).toEqual(rows);
  });

  it.each([
    ['a 13-digit number', { t: 'n', v: 4006381333931 }, 4006381333931],
    ['a zero-padded number', { t: 'n', v: 123, z: '00000' }, '00123'],
    ['a number whose format rounds it', { t: 'n', v: 2.5, z: '0' }, 2.5],
    ['a date', { t: 'n', v: 46024, z: 'd-mmm' }, '2-Jan'],
    ['a formula error', { t: 'e', v: 0x2a }, '#N/A'],
  ])('reads the cell of %s', (_description, cell, expected) => {
    expect(readCells(buildWorkbook({ Stock: [[cell]] }))).toEqual([[expected]]);
  });

  it('repeats merged text in each of its rows', () => {
    const sheet = utils.aoa_to_sheet([
      ['Aisle 3', 'A'],
      [null, 'B'],
    ]);
    sheet['!merges'] = [utils.decode_range('A1:A2')];

    expect(readCells(buildWorkbook({ Stock: sheet }))?.[1]).toEqual(['Aisle 3', 'B']);
  });

  it.each([
    ['an encrypted workbook', buildEncryptedWorkbook(), 'file_password_protected'],
    ['a truncated workbook', buildWorkbook({ Stock: expectedCells }).subarray(0, 900), 'file_unreadable'],
    ['a PDF', '%PDF-1.7\n1 0 obj', 'file_unreadable'],
    ['a workbook that expands to 3 GB', buildZipWithDeclaredSize(3e9), 'workbook_too_large'],
    ['a quote that is never closed', 'sku,name,qty\nA,"12 inch,1\nB,Bowl,2\n', 'file_unclosed_quote'],
    ['a value below the last parsed row', `sku,qty${'\n'.repeat(200_000)}A,1`, 'file_too_many_rows'],
  ])('refuses %s', (_description, content, expectedCode) => {
    expect(getReadErrorCode(content)).toBe(expectedCode);
  });
});
