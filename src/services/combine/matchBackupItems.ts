import type { Item } from '../../domain/item';
import type { BackupItem } from '../backup/backup';
import { matchItems, SKU_LOCATION_KEY_FUNCTIONS, type GetMatchKey } from '../import/matchItems';

const ERP_KEY_FUNCTIONS: readonly GetMatchKey[] = SKU_LOCATION_KEY_FUNCTIONS.map(preferErpIds);

/** The returned key function uses `getFallbackKey` only for an item without ERP ids. */
function preferErpIds(getFallbackKey: GetMatchKey): GetMatchKey {
  return (item) => (item.erpProductId ? `erp:${item.erpProductId}:${item.erpLocationId}` : getFallbackKey(item));
}

/** Two ERP items match only by their ids. An item that is manual on one phone can be an ERP item on the other. */
export function matchErpItems(storedItems: readonly Item[], fileItems: readonly BackupItem[]): Map<BackupItem, Item> {
  const matches = matchItems(storedItems, fileItems, ERP_KEY_FUNCTIONS);
  const unmatchedFileItems = fileItems.filter((item) => !matches.has(item));
  const skuMatches = matchItems(
    listUnmatchedItems(storedItems, matches),
    unmatchedFileItems,
    SKU_LOCATION_KEY_FUNCTIONS,
  );
  for (const [fileItem, item] of skuMatches) {
    if (fileItem.erpProductId === null || item.erpProductId === null) matches.set(fileItem, item);
  }
  return matches;
}

/**
 * The other phone can remove a manual item or change its SKU or location, after which its file has no such row.
 * Pairing the item with a pending copy withdraws that phone's contribution, as a reset does.
 */
export function matchRemovedItems(
  storedItems: readonly Item[],
  matches: ReadonlyMap<BackupItem, Item>,
): [BackupItem, Item][] {
  return listUnmatchedItems(storedItems, matches)
    .filter((item) => item.origin === 'manual')
    .map((item) => [
      { ...item, countedQty: null, countedAt: null, linkedBarcodes: [], contributions: [], countedSerials: [] },
      item,
    ]);
}

function listUnmatchedItems(storedItems: readonly Item[], matches: ReadonlyMap<BackupItem, Item>): Item[] {
  const matchedItems = new Set(matches.values());
  return storedItems.filter((item) => !matchedItems.has(item));
}
