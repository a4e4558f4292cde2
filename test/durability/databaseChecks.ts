import type { SqlReader } from '../../src/database/database';

const COUNTS_WITHOUT_EVENT = `
  SELECT sku FROM items
  WHERE countedQty IS NOT (SELECT newQty FROM countEvents WHERE itemId = items.id ORDER BY sequence DESC LIMIT 1)`;

const STORED_TOTALS = 'SELECT sessionId, severityRank, itemCount FROM sessionTotals WHERE itemCount <> 0 ORDER BY 1, 2';

const RECOMPUTED_TOTALS =
  'SELECT sessionId, severityRank, count(*) AS itemCount FROM items GROUP BY 1, 2 ORDER BY 1, 2';

/** Runs SQLite's own checks, and compares the counts with their history and the totals with the items. */
export async function expectConsistentDatabase(reader: SqlReader) {
  expect(await reader.getAll('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await reader.getAll('PRAGMA foreign_key_check')).toEqual([]);
  expect(await reader.getAll(COUNTS_WITHOUT_EVENT)).toEqual([]);
  expect(await reader.getAll(STORED_TOTALS)).toEqual(await reader.getAll(RECOMPUTED_TOTALS));
}

/** Returns the first column of the first row. */
export async function selectNumber(reader: SqlReader, sql: string) {
  return Number(Object.values((await reader.getFirst<object>(sql)) ?? {})[0]);
}

export function listSchemaObjects(reader: SqlReader) {
  return reader.getAll('SELECT type, name, sql FROM sqlite_schema ORDER BY name');
}
