import type { SqlReader } from '../../database/database';
import { forEachItemBatch } from '../../database/itemPages';
import type { Item } from '../../domain/item';

/** Loads every item of a session, in file order. */
export async function listSessionItems(reader: SqlReader, sessionId: string): Promise<Item[]> {
  const batches: Item[][] = [];
  await forEachItemBatch(reader, { sessionId, filter: 'all', order: 'file' }, (items) => void batches.push(items));
  return batches.flat();
}
