import { readFileSync } from 'node:fs';

import { registerCleanup } from '../../../test/support/cleanup';
import { openNodeConnection } from '../../../test/support/nodeDatabaseOpener';
import { createTestContext, createTestSession, getStoredItem } from '../../../test/support/testSession';
import { openDatabase } from './openDatabase';

describe('openDatabase', () => {
  it('stores a 256-bit key on first use', async () => {
    const { secureStorage } = await createTestContext();

    expect(await secureStorage.getSecret('databaseKey')).toMatch(/^[0-9a-f]{64}$/);
  });

  it('reopens the stored items with the stored key', async () => {
    const { context } = await createTestSession([{ sku: 'OL-1', name: 'Olive oil' }]);
    await context.database.close();

    const database = await openDatabase(context);
    registerCleanup(database.close);

    expect(await getStoredItem({ database }, 'OL-1')).toMatchObject({ name: 'Olive oil' });
  });

  it('writes no item name to the write-ahead log', async () => {
    const { context } = await createTestSession([{ name: 'Olive oil' }]);

    expect(readFileSync(`${context.databasePath}-wal`).includes('Olive oil')).toBe(false);
  });

  it('writes no item name to the database file', async () => {
    const { context } = await createTestSession([{ name: 'Olive oil' }]);
    await context.database.close();

    expect(readFileSync(context.databasePath).includes('Olive oil')).toBe(false);
  });

  it('creates a file that cannot be read without the key', async () => {
    const { databasePath, database } = await createTestContext();
    await database.close();
    const connection = openNodeConnection(databasePath);
    registerCleanup(connection.close);

    await expect(connection.getAll('SELECT name FROM items', [])).rejects.toMatchObject({
      message: expect.stringContaining('file is not a database'),
    });
  });

  it('rejects a wrong key', async () => {
    const context = await createTestContext();
    await context.database.close();
    await context.secureStorage.setSecret('databaseKey', 'ab'.repeat(32));

    await expect(openDatabase(context)).rejects.toMatchObject({ code: 'database_unreadable' });
  });

  it('creates no new key for an existing database', async () => {
    const context = await createTestContext();
    await context.secureStorage.deleteSecret('databaseKey');

    await expect(openDatabase(context)).rejects.toMatchObject({ code: 'database_key_missing' });
    expect(await context.secureStorage.getSecret('databaseKey')).toBeNull();
  });

  it('rejects a database with a newer schema', async () => {
    const context = await createTestContext();
    await context.database.runTransaction((transaction) => transaction.executeScript('PRAGMA user_version = 999'));

    await expect(openDatabase(context)).rejects.toMatchObject({ code: 'database_too_new' });
  });
});
