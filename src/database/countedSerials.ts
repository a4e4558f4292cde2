import type { CountEvent, Item } from '../domain/item';
import { insertRows } from './bulkWrites';
import type { SqlReader, Transaction } from './database';

/** The serial numbers of the packs that `event` counted. */
export interface EventSerials {
  event: CountEvent;
  serialKeys: readonly string[];
}

/** Searches the whole session of `item`. Its own packs are excluded while it waits for a recount. */
export async function isSerialCounted(reader: SqlReader, item: Item, serialKeys: readonly string[]): Promise<boolean> {
  const excludedItemId = item.recountRequestedAt === null ? null : item.id;
  const row = await reader.getFirst(
    `SELECT 1 FROM countedSerials
     WHERE sessionId = ? AND serialKey IN (SELECT value FROM json_each(?)) AND releaseEventId IS NULL AND itemId IS NOT ?`,
    [item.sessionId, JSON.stringify(serialKeys), excludedItemId],
  );
  return row !== null;
}

export async function hasEventSerial(reader: SqlReader, { id, itemId }: CountEvent): Promise<boolean> {
  const row = await reader.getFirst('SELECT 1 FROM countedSerials WHERE itemId = ? AND eventId = ?', [itemId, id]);
  return row !== null;
}

export function listCountedSerials(
  reader: SqlReader,
  itemIds: readonly string[],
): Promise<{ itemId: string; serialKey: string }[]> {
  return reader.getAll(
    `SELECT DISTINCT itemId, serialKey FROM countedSerials
     WHERE itemId IN (SELECT value FROM json_each(?)) AND releaseEventId IS NULL ORDER BY itemId, serialKey`,
    [JSON.stringify(itemIds)],
  );
}

export function insertEventSerials(
  transaction: Transaction,
  sessionId: string,
  eventSerials: readonly EventSerials[],
): Promise<void> {
  const rows = eventSerials.flatMap(({ event, serialKeys }) =>
    serialKeys.map((serialKey) => ({ sessionId, serialKey, itemId: event.itemId, eventId: event.id })),
  );
  return insertRows(transaction, 'countedSerials', ['sessionId', 'serialKey', 'itemId', 'eventId'], rows);
}

/** Lets the packs of the event's item be counted again. A trigger does the same for a reset or a count of 0. */
export async function releaseSerials(transaction: Transaction, { id, itemId }: CountEvent): Promise<void> {
  await transaction.run('UPDATE countedSerials SET releaseEventId = ? WHERE itemId = ? AND releaseEventId IS NULL', [
    id,
    itemId,
  ]);
}

/** Deletes the serial numbers that the event counted, and restores those that it released. */
export async function revertEventSerials(transaction: Transaction, { id, itemId }: CountEvent): Promise<void> {
  const parameters = [itemId, id];
  await transaction.run('DELETE FROM countedSerials WHERE itemId = ? AND eventId = ?', parameters);
  await transaction.run(
    'UPDATE countedSerials SET releaseEventId = NULL WHERE itemId = ? AND releaseEventId = ?',
    parameters,
  );
}
