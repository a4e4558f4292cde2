import type { Transaction } from '../../../database/database';
import { updateItems } from '../../../database/items';
import { isErpItem } from '../../../domain/erpItem';
import { getStockKey } from '../../../domain/erpStock';
import { groupBy } from '../../../domain/groupBy';
import type { Item } from '../../../domain/item';
import { normalizeText } from '../../../domain/text';
import { listSessionItems } from '../../items/listSessionItems';
import type { NewErpItem } from './buildErpItems';

/**
 * Links each manual item to the one new ERP item with its SKU and location. Otherwise that item would be added as
 * pending, and Finish could count it as 0 and upload that instead of the count.
 */
export async function linkManualItems(
  transaction: Transaction,
  sessionId: string,
  importedItems: readonly NewErpItem[],
): Promise<void> {
  const storedItems = await listSessionItems(transaction, sessionId);
  const storedKeys = new Set(storedItems.filter(isErpItem).map(getStockKey));
  const newItems = importedItems.filter((item) => !storedKeys.has(getStockKey(item)));
  const newItemsByMatchKey = groupBy(newItems, getMatchKey);

  const linkedItems: Item[] = [];
  for (const item of storedItems.filter(({ origin }) => origin === 'manual')) {
    const [newItem, ...otherNewItems] = newItemsByMatchKey.get(getMatchKey(item)) ?? [];
    if (!newItem || otherNewItems.length > 0 || !isSameProductAndUnit(item, newItem)) continue;
    newItemsByMatchKey.delete(getMatchKey(item));
    // The earlier import found no stock here, so any stock that the ERP has now is a movement to review.
    const { erpProductId, erpLocationId } = newItem;
    linkedItems.push({ ...item, origin: 'import', erpProductId, erpLocationId, baselineQty: 0 });
  }
  await updateItems(transaction, linkedItems, ['origin', 'erpProductId', 'erpLocationId', 'baselineQty']);
}

/** An empty SKU identifies no product, and a count in another unit would upload a wrong quantity. */
function isSameProductAndUnit(item: Item, newItem: NewErpItem): boolean {
  const isSameUnit = item.unit === '' || normalizeText(item.unit) === normalizeText(newItem.unit);
  return isSameUnit && (item.sku !== '' || item.name === newItem.name);
}

function getMatchKey({ sku, locationName }: Pick<Item, 'sku' | 'locationName'>): string {
  return normalizeText(JSON.stringify([sku, locationName]));
}
