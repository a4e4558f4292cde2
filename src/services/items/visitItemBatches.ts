import type { Transaction } from '../../database/database';
import { forEachItemBatch } from '../../database/itemPages';
import { getSessionTotals } from '../../database/totals';
import type { Item } from '../../domain/item';
import type { ItemListQuery } from '../../domain/itemList';
import { createBatchProgress, type ProgressOptions } from '../../domain/progress';
import { getItemCount } from '../../domain/summary';

/** Passes the items of `filter` to `visitBatch` in file order. After each batch it reports progress and checks `signal`. */
export async function visitItemBatches(
  transaction: Transaction,
  { sessionId, filter }: Pick<ItemListQuery, 'sessionId' | 'filter'>,
  progressOptions: ProgressOptions,
  visitBatch: (items: Item[]) => Promise<unknown>,
): Promise<void> {
  const itemCount = getItemCount(await getSessionTotals(transaction, sessionId), filter);
  const completeBatch = createBatchProgress(itemCount, progressOptions);
  await forEachItemBatch(transaction, { sessionId, filter, order: 'file' }, async (items) => {
    await visitBatch(items);
    completeBatch(items.length);
  });
}
