import type { OdooClient } from '../../../api/odooClient';
import { fetchAdjustedStockKeys } from '../../../api/stockReads';
import type { ErpItem } from '../../../domain/erpItem';
import { getStockKey, type QuantLookup } from '../../../domain/erpStock';
import { groupBy } from '../../../domain/groupBy';
import { getSentDraft } from '../../../domain/syncState';
import { getOwnDraft } from '../../../domain/uploadPlan';
import { listProductIds } from './readStock';

/**
 * A draft that has left the ERP was applied if an adjustment of its item follows it, and discarded otherwise.
 * The quantity alone proves neither, because a delivery or a receipt can follow both.
 */
export async function fetchAppliedDraftItemIds(
  client: OdooClient,
  items: readonly ErpItem[],
  getQuants: QuantLookup,
): Promise<Set<string>> {
  const reviewedItems = items.filter(
    (item) => getSentDraft(item) !== null && getQuants(item).every((quant) => getOwnDraft(item, quant) === null),
  );
  const itemIds = new Set<string>();
  for (const [afterMoveId, groupItems] of groupBy(reviewedItems, (item) => item.lastMoveId)) {
    if (afterMoveId === null) continue;
    const adjustedKeys = await fetchAdjustedStockKeys(client, listProductIds(groupItems), { afterMoveId });
    for (const item of groupItems) {
      if (adjustedKeys.has(getStockKey(item))) itemIds.add(item.id);
    }
  }
  return itemIds;
}
