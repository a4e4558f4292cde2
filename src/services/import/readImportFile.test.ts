import fc from 'fast-check';

import { createPickedFile } from '../../../test/support/fakes';
import { buildWorkbook, readFixture } from '../../../test/support/importFiles';
import { previewContent, readContent } from '../../../test/support/importServices';
import { AppError } from '../../domain/errors';
import { MAX_FILE_BYTE_COUNT, MAX_ROW_COUNT } from '../spreadsheet/limits';
import { readImportFile } from './readImportFile';

function buildCsvText(rowCount: number) {
  return `sku,qty\n${Array.from({ length: rowCount }, (_value, index) => `S${index},1`).join('\n')}`;
}

describe('readImportFile', () => {
  it('refuses a file over 20 MB without reading it', async () => {
    const file = { ...createPickedFile('stock.csv', 'sku,qty'), byteCount: MAX_FILE_BYTE_COUNT + 1 };

    await expect(readImportFile(file)).rejects.toMatchObject({ code: 'file_too_large' });
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it('accepts exactly 50,000 rows', async () => {
    expect((await previewContent(buildCsvText(MAX_ROW_COUNT))).items).toHaveLength(MAX_ROW_COUNT);
  });

  it('refuses one more row', async () => {
    await expect(readContent(buildCsvText(MAX_ROW_COUNT + 1))).rejects.toMatchObject({ code: 'file_too_many_rows' });
  });

  it.each(['', '\n\n', 'sku,name,qty\n'])('refuses %p as empty', async (content) => {
    await expect(readContent(content)).rejects.toMatchObject({ code: 'file_empty' });
  });

  it.each(['sku,qty\nA,1', ''])('deletes the temporary copy of %p', async (content) => {
    const file = createPickedFile('stock.csv', content);

    await Promise.allSettled([readImportFile(file)]);

    expect(file.deleteCopy).toHaveBeenCalledTimes(1);
  });

  it('selects the first worksheet that has the columns', async () => {
    const rows = [
      ['SKU', 'Stock'],
      ['A', 1],
    ];

    const file = await readContent(buildWorkbook({ Notes: [['Read me'], ['Counted monthly']], Shop: rows, Van: rows }));

    expect(file).toMatchObject({ defaultTable: { sheetName: 'Shop' } });
  });

  it('gives a preview or a typed error for a mutated file', async () => {
    const original = readFixture('row-errors.csv');
    const mutations = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { maxLength: 12 });
    await fc.assert(
      fc.asyncProperty(mutations, (changes) => {
        const bytes = Uint8Array.from(original);
        for (const [index, byte] of changes) bytes[index] = byte;
        return previewContent(bytes).then(
          ({ items }) => items.every(({ sku, expectedQty }) => sku !== '' && expectedQty >= 0),
          (error) => error instanceof AppError,
        );
      }),
    );
  });
});
