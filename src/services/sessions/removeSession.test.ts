import { ONE_ITEM_PER_STATUS } from '../../../test/support/itemSeeds';
import { addTestSession, createTestContext, createTestSession } from '../../../test/support/testSession';
import type { SqlReader } from '../../database/database';
import { removeSession } from './removeSession';

async function countRowsByTable(reader: SqlReader) {
  const tables = await reader.getAll<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return reader.getFirst<Record<string, number>>(
    `SELECT ${tables.map(({ name }) => `(SELECT count(*) FROM ${name}) AS ${name}`).join(', ')}`,
  );
}

describe('removeSession', () => {
  it('deletes the rows of the session from every table, and no others', async () => {
    const { context, database } = await createTestSession(ONE_ITEM_PER_STATUS);
    const expectedRowCounts = await countRowsByTable(database);
    const { session } = await addTestSession(context, ONE_ITEM_PER_STATUS);

    await removeSession(context, session.id);

    expect(await countRowsByTable(database)).toEqual({ ...expectedRowCounts, activeSession: 0 });
  });

  it('deletes the report files of the session, and no others', async () => {
    const { context, sessionId } = await createTestSession([{}]);
    const { fileStorage } = context;
    await fileStorage.writeFile(`${sessionId}/report.csv`, 'sku');
    await fileStorage.writeFile('other-session/report.csv', 'sku');

    await removeSession(context, sessionId);

    expect([...fileStorage.filesByUri.keys()]).toEqual([fileStorage.getFileUri('other-session/report.csv')]);
  });

  // A cascade without an index scans the child table once per deleted row, which is quadratic.
  it.each(['sessions', 'items'])('cascades from %s without a table scan', async (table) => {
    const { database } = await createTestContext();

    const plan = await database.getAll<{ detail: string }>(`EXPLAIN QUERY PLAN DELETE FROM ${table} WHERE id = 'id'`);

    expect(plan.length).toBeGreaterThan(1);
    expect(plan.filter(({ detail }) => detail.startsWith('SCAN'))).toEqual([]);
  });
});
