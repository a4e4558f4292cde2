import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

import { AppError } from '../../src/domain/errors';
import { isQuantityInRange } from '../../src/domain/quantity';
import { createI18n } from '../../src/locales/i18n';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { importAsNewSession } from '../../src/services/import/importAsNewSession';
import { buildImportPreview, DEFAULT_CHOICES } from '../../src/services/import/importPreview';
import type { ImportFile } from '../../src/services/import/readImportFile';
import { buildWorkbook, readFixture } from '../support/importFiles';
import { createTestContext, type TestContext } from '../support/testSession';
import { expectConsistentDatabase } from './databaseChecks';
import { readFormatFixture } from './formatFixtures';
import { readFileOrError } from './guardedImport';
import { createMutationArbitrary, MUTATION_RUN_OPTIONS } from './mutations';

const { t } = createI18n('en-US');

const CSV_FIXTURE_NAMES = [
  'grocery.csv',
  'location-columns.csv',
  'paged-report.csv',
  'variants.csv',
  'windows-1252.csv',
];
const XML_ENTRY_NAMES = ['xl/worksheets/sheet1.xml', 'xl/sharedStrings.xml', 'xl/workbook.xml', 'xl/styles.xml'];

const groceryRows = Papa.parse<unknown[]>(readFixture('grocery.csv').toString(), { dynamicTyping: true }).data;
const workbookEntries = unzipSync(buildWorkbook({ Stock: groceryRows }));

/** Mutating the XML before it is compressed reaches the worksheet parser, whereas most damaged archives do not. */
function createEntryArbitrary(entryName: string) {
  return createMutationArbitrary(workbookEntries[entryName] ?? '').map((xml) =>
    zipSync({ ...workbookEntries, [entryName]: new Uint8Array(xml) }, { level: 0 }),
  );
}

async function storeFile(context: TestContext, file: ImportFile) {
  if (file.type === 'backup') return restoreBackup(context, file.backup);
  const { items } = buildImportPreview(file.defaultTable, DEFAULT_CHOICES, t);
  expect(items.filter(({ sku, expectedQty }) => sku === '' || !isQuantityInRange(expectedQty))).toEqual([]);
  return importAsNewSession(context, { name: file.name }, items);
}

beforeAll(() => {
  // SheetJS logs each record that it does not know.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'log').mockImplementation();
});

describe.each<[string, fc.Arbitrary<Uint8Array>]>([
  ['.csv file', fc.oneof(...CSV_FIXTURE_NAMES.map(readFixture).map(createMutationArbitrary))],
  ['.xlsx archive', createMutationArbitrary(zipSync(workbookEntries, { mtime: '2027-01-09' }))],
  ['.xlsx entry', fc.oneof(...XML_ENTRY_NAMES.map(createEntryArbitrary))],
  ['.xls file', createMutationArbitrary(buildWorkbook({ Stock: groceryRows }, 'xls'))],
  ['CSV backup', createMutationArbitrary(readFormatFixture('backup.csv'))],
])('a mutated %s', (_description, bytesArbitrary) => {
  it('is imported or refused with an error code', async () => {
    const context = await createTestContext();

    await fc.assert(
      fc.asyncProperty(bytesArbitrary, async (bytes) => {
        const result = await readFileOrError(bytes);
        if (!(result instanceof AppError)) await storeFile(context, result);
      }),
      MUTATION_RUN_OPTIONS,
    );

    await expectConsistentDatabase(context.database);
  });
});

describe('an .xls file whose formula is longer than its record', () => {
  it('is read to its end', async () => {
    const numberRecordHeader = Buffer.from([0x03, 0x02, 0x0e, 0x00]);
    const formulaRecordType = 0x0006;
    const bytes = buildWorkbook(
      {
        Stock: [
          ['sku', 'quantity'],
          ['A', 1],
        ],
      },
      'xls',
    );
    bytes.writeUInt16LE(formulaRecordType, bytes.indexOf(numberRecordHeader));

    expect(await readFileOrError(bytes)).toMatchObject({ type: 'productList' });
  });
});
