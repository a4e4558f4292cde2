import type { SqlValue } from '../platform/database/types';
import type { Transaction } from './database';

// A batch is bound as one JSON parameter, so it crosses the native boundary once instead of once per value.
export const BATCH_ROW_COUNT = 2000;

// `->>` parses text JSON again for each column, so each row is converted to JSONB once. This is five times faster.
const BATCH_TABLE = 'WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))';

export function splitIntoBatches<Element>(
  elements: readonly Element[],
  batchSize: number = BATCH_ROW_COUNT,
): Element[][] {
  const batches: Element[][] = [];
  for (let startIndex = 0; startIndex < elements.length; startIndex += batchSize) {
    batches.push(elements.slice(startIndex, startIndex + batchSize));
  }
  return batches;
}

/** `table` and `columns` are interpolated into the statement and must never contain user text. */
export async function insertRows<Column extends string>(
  transaction: Transaction,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<NoInfer<Column>, SqlValue>[],
): Promise<void> {
  const values = columns.map((_column, index) => `value ->> ${index}`);
  const sql = `INSERT INTO ${table} (${columns.join(', ')}) SELECT ${values.join(', ')} FROM batch`;
  await runInBatches(transaction, sql, columns, rows);
}

/** Sets `columns` of the rows with the given ids. `table` and `columns` must never contain user text. */
export async function updateRows<Column extends string>(
  transaction: Transaction,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<NoInfer<Column> | 'id', SqlValue>[],
): Promise<void> {
  const assignments = columns.map((column, index) => `${column} = batch.value ->> ${index + 1}`);
  const sql = `UPDATE ${table} SET ${assignments.join(', ')} FROM batch WHERE ${table}.id = batch.value ->> 0`;
  await runInBatches(transaction, sql, ['id', ...columns], rows);
}

async function runInBatches<Column extends string>(
  transaction: Transaction,
  sql: string,
  columns: readonly Column[],
  rows: readonly Record<Column, SqlValue>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) {
    const valueRows = batch.map((row) => columns.map((column) => row[column]));
    await transaction.run(`${BATCH_TABLE} ${sql}`, [JSON.stringify(valueRows)]);
  }
}
