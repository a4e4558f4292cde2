import { fetchAdjustedStockKeys } from '../../../api/stockReads';
import { isCountedErpItem, type ErpItem } from '../../../domain/erpItem';
import { getStockKey } from '../../../domain/erpStock';
import { groupBy } from '../../../domain/groupBy';
import { getTargetQuantity } from '../../../domain/uploadPlan';
import type { GroupContext } from './groupContext';
import { getAppliedServerState, reloadQueuedItems, storeResults, type ItemResult } from './itemResults';
import { listProductIds } from './readStock';

/**
 * Looks up the stock moves of unconfirmed applies, and returns the items that still need sending.
 * The quantity alone proves nothing: a later movement can change it, or return it to the baseline.
 */
export async function recoverAppliedItems(context: GroupContext, items: readonly ErpItem[]): Promise<ErpItem[]> {
  const { client } = context;
  const results: ItemResult[] = [];
  for (const [idempotencyKey, keyItems] of groupBy(items, (item) => item.idempotencyKey)) {
    if (idempotencyKey === null) continue;
    const adjustedKeys = await fetchAdjustedStockKeys(client, listProductIds(keyItems), { idempotencyKey });
    for (const item of keyItems) {
      if (item.unconfirmedQty === null || !adjustedKeys.has(getStockKey(item))) continue;
      const isCurrentCount =
        isCountedErpItem(item) && getTargetQuantity(item, client.decimalCount) === item.unconfirmedQty;
      const serverState = getAppliedServerState(item.unconfirmedQty);
      results.push({ item, serverState, outcome: isCurrentCount ? { syncState: 'applied' } : undefined });
    }
  }
  await storeResults(context, results);
  return reloadQueuedItems(context, items);
}
