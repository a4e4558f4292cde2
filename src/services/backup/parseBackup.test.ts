import Papa from 'papaparse';

import { createPickedFile } from '../../../test/support/fakes';
import { buildWorkbook, readFixture } from '../../../test/support/importFiles';
import { readBackup, readContent } from '../../../test/support/importServices';
import { createTestSession } from '../../../test/support/testSession';
import { toQuantity } from '../../domain/quantity';
import { readImportFile } from '../import/readImportFile';
import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from '../spreadsheet/limits';
import { buildCsv } from './buildCsv';

async function exportRows() {
  const { context, sessionId } = await createTestSession([
    { sku: '00123', barcode: '4006381333931', countedQty: toQuantity(1.125) },
    { sku: 'B' },
  ]);
  const [headers = [], ...rows] = Papa.parse<string[]>(await buildCsv(context, sessionId, 'all'), {
    skipEmptyLines: true,
  }).data;
  return { headers, rows, text: Papa.unparse([headers, ...rows]) };
}

describe('reading a backup', () => {
  const expectedItem = { sku: '00123', barcode: '4006381333931', countedQty: toQuantity(1.125) };

  it('accepts a file re-saved with semicolons and decimal commas', async () => {
    const { headers, rows } = await exportRows();
    const localizedRows = rows.map((cells) => cells.map((cell) => cell.replace(/^(-?\d+)\.(\d+)$/, '$1,$2')));

    const { items } = await readBackup(Papa.unparse([headers, ...localizedRows], { delimiter: ';' }));

    expect(items[0]).toMatchObject(expectedItem);
  });

  it('accepts a file re-saved as a workbook', async () => {
    const { headers, rows } = await exportRows();
    const typedRows = rows.map((cells) => cells.map((cell) => (/^-?[\d.]+$/.test(cell) ? Number(cell) : cell)));

    const { items } = await readBackup(buildWorkbook({ Count: [headers, ...typedRows] }));

    expect(items[0]).toMatchObject(expectedItem);
  });

  it('accepts reordered rows', async () => {
    const { headers, rows } = await exportRows();

    expect((await readBackup(Papa.unparse([headers, ...rows.reverse()]))).session.name).toBe('January stocktake');
  });

  it('applies neither the SKU rules nor the row limit', async () => {
    const { rows, text } = await exportRows();

    const { items } = await readBackup(text + `\r\n${rows[1]?.join(',')}`.repeat(MAX_ROW_COUNT));

    expect(items).toHaveLength(MAX_ROW_COUNT + 2);
  });

  it('does not apply the 20 MB limit', async () => {
    const file = { ...createPickedFile('backup.csv', (await exportRows()).text), byteCount: MAX_FILE_BYTE_COUNT + 1 };

    expect(await readImportFile(file)).toMatchObject({ type: 'backup' });
  });

  it.each([
    ["'4006381333931", '4.00638E+12', 'backup_value_truncated'],
    ['1.125', '01. Mai', 'backup_value_invalid'],
    ['Counted,', 'Result,', 'backup_column_missing'],
    [/\r\n'00123.*/, '', 'backup_session_missing'],
    ['0.5,1\r', '0.5,2\r', 'backup_too_new'],
  ])('rejects a file in which %p has become %p', async (originalText, changedText, code) => {
    const { text } = await exportRows();

    await expect(readContent(text.replace(originalText, changedText))).rejects.toMatchObject({ code });
  });

  it("does not mistake another system's Counted column for a backup", async () => {
    expect(await readContent(readFixture('product-labels.csv'))).toMatchObject({ type: 'productList' });
  });
});
