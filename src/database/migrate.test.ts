import { registerCleanup } from '../../test/support/cleanup';
import { openNodeConnection } from '../../test/support/nodeDatabaseOpener';
import { createDatabase } from './database';
import { getSchemaVersion, migrateDatabase } from './migrate';

const FIRST_MIGRATION = "CREATE TABLE products (sku TEXT); INSERT INTO products VALUES ('BX-100');";

async function createVersionOneDatabase() {
  const database = createDatabase(openNodeConnection(':memory:'));
  registerCleanup(database.close);
  await migrateDatabase(database, [FIRST_MIGRATION]);
  return database;
}

describe('migrateDatabase', () => {
  it('applies only the migrations after the stored version', async () => {
    const database = await createVersionOneDatabase();

    await migrateDatabase(database, [FIRST_MIGRATION, "ALTER TABLE products ADD unit TEXT DEFAULT 'kg'"]);

    expect(await database.getAll('SELECT * FROM products')).toEqual([{ sku: 'BX-100', unit: 'kg' }]);
    expect(await getSchemaVersion(database)).toBe(2);
  });

  it('rolls back a migration that fails', async () => {
    const database = await createVersionOneDatabase();

    const migration = migrateDatabase(database, [FIRST_MIGRATION, 'DELETE FROM products; DROP TABLE missing;']);

    await expect(migration).rejects.toMatchObject({ message: expect.stringContaining('no such table') });
    expect(await database.getAll('SELECT * FROM products')).toEqual([{ sku: 'BX-100' }]);
    expect(await getSchemaVersion(database)).toBe(1);
  });
});
