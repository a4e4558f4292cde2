import { splitIntoBatches } from '../../database/bulkWrites';
import type { Transaction } from '../../database/database';
import { getNextPosition, insertItems } from '../../database/items';
import { getWritableSession } from '../../database/sessions';
import { getBatchRowId } from '../../domain/ids';
import { DEFAULT_ITEM_FIELDS, type Item, type NewItem } from '../../domain/item';
import { createBatchProgress, type ProgressOptions } from '../../domain/progress';
import type { ServiceContext } from '../context';

/** Stores `newItems` as pending items at the end of the session's file order, and returns them in the same order. */
export async function appendItems(
  transaction: Transaction,
  context: ServiceContext,
  sessionId: string,
  newItems: readonly NewItem[],
  progressOptions: ProgressOptions = {},
): Promise<Item[]> {
  await getWritableSession(transaction, sessionId);
  const firstPosition = await getNextPosition(transaction, sessionId);
  const batchId = context.random.generateId();
  const items = newItems.map((newItem, index): Item => ({
    ...DEFAULT_ITEM_FIELDS,
    ...newItem,
    id: getBatchRowId(batchId, index),
    sessionId,
    position: firstPosition + index,
  }));

  const completeBatch = createBatchProgress(items.length, progressOptions);
  for (const batch of splitIntoBatches(items)) {
    await insertItems(transaction, batch);
    completeBatch(batch.length);
  }
  return items;
}

export async function appendItem(
  transaction: Transaction,
  context: ServiceContext,
  sessionId: string,
  newItem: NewItem,
): Promise<Item> {
  const [item] = await appendItems(transaction, context, sessionId, [newItem]);
  if (!item) throw new Error(`appendItems returned no item for sessionId=${sessionId}`);
  return item;
}
