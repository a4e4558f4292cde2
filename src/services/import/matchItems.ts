import { groupBy } from '../../domain/groupBy';
import type { Item } from '../../domain/item';

export type ItemIdentity = Pick<Item, 'sku' | 'name' | 'locationName'> &
  Partial<Pick<Item, 'erpProductId' | 'erpLocationId'>>;

/** Returns `null` when the key does not apply to `item`. */
export type GetMatchKey = (item: ItemIdentity) => string | null;

/** Identifies a SKU in a location, case-sensitively. The length prefix keeps two different pairs from colliding. */
export function getSkuLocationKey({ sku, locationName }: Pick<Item, 'sku' | 'locationName'>): string {
  return `${sku.length}:${sku}${locationName ?? ''}`;
}

/** The name is tried first, because ERP products in one location can share a SKU or have none. */
export const SKU_LOCATION_KEY_FUNCTIONS: readonly GetMatchKey[] = [
  (item) => `${item.name.length}:${item.name}${getSkuLocationKey(item)}`,
  (item) => (item.sku === '' ? null : getSkuLocationKey(item)),
];

/** Pairs each incoming item with at most one stored item. Each key function applies to the items still unpaired. */
export function matchItems<Incoming extends ItemIdentity>(
  storedItems: readonly Item[],
  incomingItems: readonly Incoming[],
  keyFunctions: readonly GetMatchKey[],
): Map<Incoming, Item> {
  const matches = new Map<Incoming, Item>();
  const unmatchedItems = new Set(storedItems);
  for (const getKey of keyFunctions) {
    // Reversed, so that pop() returns items with the same key in file order.
    const candidatesByKey = groupBy([...unmatchedItems].reverse(), getKey);
    candidatesByKey.delete(null);
    for (const incomingItem of incomingItems) {
      const storedItem = matches.has(incomingItem) ? undefined : candidatesByKey.get(getKey(incomingItem))?.pop();
      if (!storedItem) continue;
      matches.set(incomingItem, storedItem);
      unmatchedItems.delete(storedItem);
    }
  }
  return matches;
}
