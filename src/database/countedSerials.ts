import type { CountEvent } from '../domain/item';
import { insertRows } from './bulkWrites';
import type { SqlReader, Transaction } from './database';

export async function isSerialCounted(
  reader: SqlReader,
  sessionId: string,
  serialKeys: readonly string[],
): Promise<boolean> {
  const row = await reader.getFirst(
    'SELECT 1 FROM countedSerials WHERE sessionId = ? AND serialKey IN (SELECT value FROM json_each(?))',
    [sessionId, JSON.stringify(serialKeys)],
  );
  return row !== null;
}

export async function hasEventSerial(reader: SqlReader, { id, itemId }: CountEvent): Promise<boolean> {
  const row = await reader.getFirst('SELECT 1 FROM countedSerials WHERE itemId = ? AND eventId = ?', [itemId, id]);
  return row !== null;
}

export function insertEventSerial(
  transaction: Transaction,
  sessionId: string,
  event: CountEvent,
  serialKeys: readonly string[],
): Promise<void> {
  const rows = serialKeys.map((serialKey) => ({ sessionId, serialKey, itemId: event.itemId, eventId: event.id }));
  return insertRows(transaction, 'countedSerials', ['sessionId', 'serialKey', 'itemId', 'eventId'], rows);
}

export async function deleteEventSerial(transaction: Transaction, { id, itemId }: CountEvent): Promise<void> {
  await transaction.run('DELETE FROM countedSerials WHERE itemId = ? AND eventId = ?', [itemId, id]);
}
