import { splitIntoBatches } from '../../database/bulkWrites';
import { updateItems } from '../../database/items';
import { getWritableSession, updateSession } from '../../database/sessions';
import { groupBy } from '../../domain/groupBy';
import type { Item } from '../../domain/item';
import { createBatchProgress, type ProgressOptions } from '../../domain/progress';
import type { ServiceContext } from '../context';
import { appendItems } from '../items/appendItems';
import { listSessionItems } from '../items/listSessionItems';
import { toImportItem, type ImportItem } from './importItem';
import { matchItems, SKU_LOCATION_KEY_FUNCTIONS, type GetMatchKey } from './matchItems';

export interface MergePlan {
  newItems: ImportItem[];
  /** The stored items whose `expectedQty` or `name` changes, with their new values. */
  changedItems: Item[];
}

export function planMerge(storedItems: readonly Item[], incomingItems: readonly ImportItem[]): MergePlan {
  const matches = matchItems(storedItems, incomingItems, [
    ...SKU_LOCATION_KEY_FUNCTIONS,
    ...listSkuKeyFunctions(storedItems, incomingItems),
  ]);

  const changedItems: Item[] = [];
  for (const [{ sku, name, expectedQty }, storedItem] of matches) {
    // A row without a name has its SKU as the name, which must not replace a real one.
    const newName = name === sku ? storedItem.name : name;
    if (newName !== storedItem.name || expectedQty !== storedItem.expectedQty) {
      changedItems.push({ ...storedItem, name: newName, expectedQty });
    }
  }
  return { newItems: incomingItems.filter((item) => !matches.has(item)).map(toImportItem), changedItems };
}

/** Updates `expectedQty` and `name`, and adds the new items. It never changes a count. */
export function mergeItems(
  context: ServiceContext,
  sessionId: string,
  incomingItems: readonly ImportItem[],
  progressOptions: ProgressOptions = {},
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const session = await getWritableSession(transaction, sessionId);
    const { newItems, changedItems } = planMerge(await listSessionItems(transaction, sessionId), incomingItems);
    const completeBatch = createBatchProgress(changedItems.length + newItems.length, progressOptions);
    for (const batch of splitIntoBatches(changedItems)) {
      await updateItems(transaction, batch, ['name', 'expectedQty']);
      completeBatch(batch.length);
    }
    for (const batch of splitIntoBatches(newItems)) {
      await appendItems(transaction, context, sessionId, batch);
      completeBatch(batch.length);
    }
    await updateSession(transaction, { ...session, updatedAt: context.clock.getTime() });
  });
}

/** When only one of the two lists has locations, a SKU that occurs once in each identifies its item. */
function listSkuKeyFunctions(storedItems: readonly Item[], incomingItems: readonly ImportItem[]): GetMatchKey[] {
  if (hasLocations(storedItems) === hasLocations(incomingItems)) return [];
  const groups = [groupBy(storedItems, ({ sku }) => sku), groupBy(incomingItems, ({ sku }) => sku)];
  return [({ sku }) => (groups.every((itemsBySku) => itemsBySku.get(sku)?.length === 1) ? sku : null)];
}

function hasLocations(items: readonly ImportItem[]): boolean {
  return items.some(({ locationName }) => locationName !== null);
}
