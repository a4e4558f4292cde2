import { writeFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';

import { initializeDatabase } from '../../src/database/connection';
import { createDatabase } from '../../src/database/database';
import { getItemPage } from '../../src/database/itemPages';
import { findActiveSessionId } from '../../src/database/sessions';
import { ONE_UNIT, toQuantity } from '../../src/domain/quantity';
import type { Backup } from '../../src/services/backup/backup';
import { buildCsv } from '../../src/services/backup/buildCsv';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { saveCountedQuantity } from '../../src/services/counting/saveCountedQuantity';
import { suggestSpellings } from '../../src/services/search/suggestSpellings';
import { registerCleanup } from '../support/cleanup';
import { readBackup } from '../support/importServices';
import { createTemporaryDirectory } from '../support/testDependencies';
import { createTestContext, getStoredItem } from '../support/testSession';
import { expectConsistentDatabase, listSchemaObjects, selectNumber } from './databaseChecks';
import { readDatabaseContent, readFormatFixture } from './formatFixtures';
import { createServiceContext, openKeyedConnection } from './nodeContext';

function connectToFixtureCopy() {
  const databasePath = path.join(createTemporaryDirectory(), 'shelftally.db');
  writeFileSync(databasePath, readFormatFixture('database.db'));
  return openKeyedConnection(databasePath);
}

async function openFixtureDatabase() {
  const database = await initializeDatabase(await connectToFixtureCopy());
  registerCleanup(database.close);
  return { database, sessionId: (await findActiveSessionId(database)) ?? '' };
}

describe('the version 1 database', () => {
  it('has a value in every column of every table', async () => {
    const database = createDatabase(await connectToFixtureCopy());
    registerCleanup(database.close);
    const columns = await database.getAll<{ tableName: string; columnName: string }>(
      `SELECT tables.name AS tableName, columns.name AS columnName
       FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns WHERE tables.type = 'table'`,
    );

    const emptyColumns = [];
    for (const { tableName, columnName } of columns) {
      const sql = `SELECT count(*) FROM ${tableName} WHERE "${columnName}" NOT IN (0, '')`;
      if ((await selectNumber(database, sql)) === 0) emptyColumns.push(`${tableName}.${columnName}`);
    }

    expect(columns).toContainEqual({ tableName: 'items', columnName: 'countedQty' });
    expect(emptyColumns).toEqual([]);
  });

  it('migrates to the schema of a fresh install', async () => {
    const { database: freshDatabase } = await createTestContext();

    const { database } = await openFixtureDatabase();

    expect(await listSchemaObjects(database)).toEqual(await listSchemaObjects(freshDatabase));
  });

  it('opens with all of its content', async () => {
    const { database } = await openFixtureDatabase();

    expect(await readDatabaseContent(database)).toMatchObject(
      JSON.parse(readFormatFixture('database.json').toString()) as object,
    );
  });

  it('can be searched', async () => {
    const { database, sessionId } = await openFixtureDatabase();

    const { items } = await getItemPage(database, { sessionId, filter: 'all', order: 'name', searchText: 'creme' });

    expect(items).toMatchObject([{ sku: '00123' }]);
  });

  it('suggests spellings', async () => {
    const { database, sessionId } = await openFixtureDatabase();

    expect(await suggestSpellings(database, sessionId, 'paracetmol')).toContain('paracetamol');
  });

  it('accepts a further count', async () => {
    const { database } = await openFixtureDatabase();
    const { id: itemId } = await getStoredItem({ database }, '00123');
    const operation = { type: 'add', quantity: ONE_UNIT } as const;

    const { item } = await saveCountedQuantity(createServiceContext(database), { itemId, operation, method: 'manual' });

    expect(item.countedQty).toBe(toQuantity(10.125));
    await expectConsistentDatabase(database);
  });
});

describe.each(['backup.csv', 'backup-decimal-comma.csv'])('the version 1 %s', (fileName) => {
  const expectedBackup = JSON.parse(readFormatFixture('backup.json').toString()) as Backup;

  it('has a value in every column', () => {
    const { data, meta } = Papa.parse<Record<string, string>>(readFormatFixture(fileName).toString(), {
      header: true,
      skipEmptyLines: true,
    });

    expect(meta.fields).toContain('Counted');
    expect(meta.fields?.filter((header) => !data.some((row) => row[header]))).toEqual([]);
  });

  it('is read with all of its content', async () => {
    expect(await readBackup(readFormatFixture(fileName))).toMatchObject(expectedBackup);
  });

  it('is restored with all of its content', async () => {
    const context = await createTestContext();
    const { sourceSessionId, exportedAt, ...session } = expectedBackup.session;

    await restoreBackup(context, await readBackup(readFormatFixture(fileName)));

    const restoredCsv = await buildCsv(context, (await findActiveSessionId(context.database)) ?? '', 'all');
    expect(await readBackup(restoredCsv)).toMatchObject({ session, items: expectedBackup.items });
  });
});
