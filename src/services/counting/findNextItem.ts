import type { SqlReader } from '../../database/database';
import { getItemCursor, getItemPage } from '../../database/itemPages';
import type { Item } from '../../domain/item';
import type { ItemListQuery } from '../../domain/itemList';

/**
 * Returns the pending item that follows `currentItem` in the list, wrapping around to its start.
 * After an item that is marked for a recount it returns the next marked item, so pass `currentItem` as it was opened.
 */
export async function findNextItem(
  reader: SqlReader,
  listQuery: ItemListQuery,
  currentItem: Item,
): Promise<Item | null> {
  const isRecountOnly = listQuery.isRecountOnly === true || currentItem.recountRequestedAt !== null;
  const query: ItemListQuery = { ...listQuery, isRecountOnly, filter: isRecountOnly ? 'all' : 'pending' };

  for (const cursor of [getItemCursor(currentItem, query), null]) {
    const [item] = (await getItemPage(reader, query, cursor, 1)).items;
    if (item && item.id !== currentItem.id) return item;
  }
  return null;
}
