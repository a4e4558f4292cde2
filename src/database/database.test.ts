import { registerCleanup } from '../../test/support/cleanup';
import { openNodeConnection } from '../../test/support/nodeDatabaseOpener';
import { createDatabase, type Transaction } from './database';

async function createProductDatabase() {
  const connection = openNodeConnection(':memory:');
  await connection.executeScript('CREATE TABLE products (sku TEXT)');
  const database = createDatabase(connection);
  registerCleanup(database.close);
  return database;
}

async function insertAndFail(transaction: Transaction) {
  await transaction.run('INSERT INTO products VALUES (?)', ['ROLLED-BACK']);
  throw new Error('Simulated failure');
}

describe('createDatabase', () => {
  it('commits a transaction that overlaps a failing one', async () => {
    const database = await createProductDatabase();

    await Promise.allSettled([
      database.runTransaction(insertAndFail),
      database.runTransaction((transaction) => transaction.run('INSERT INTO products VALUES (?)', ['BX-100'])),
    ]);

    expect(await database.getAll('SELECT sku FROM products')).toEqual([{ sku: 'BX-100' }]);
  });

  it('does not show uncommitted rows to a concurrent read', async () => {
    const database = await createProductDatabase();
    let concurrentRead: Promise<unknown[]> | undefined;

    const failedTransaction = database.runTransaction(async (transaction) => {
      await transaction.run('INSERT INTO products VALUES (?)', ['BX-100']);
      concurrentRead = database.getAll('SELECT sku FROM products');
      await insertAndFail(transaction);
    });

    await expect(failedTransaction).rejects.toThrow('Simulated failure');
    expect(await concurrentRead).toEqual([]);
  });
});
