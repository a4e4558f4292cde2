import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

import { getItemCursor } from '../../database/itemPages';
import type { Item } from '../../domain/item';
import { compareCursors, matchesListFilters, type ItemListQuery, type ItemPage } from '../../domain/itemList';
import { getItemKey, ITEM_LISTS_KEY, SUMMARIES_KEY } from '../queryKeys';

// A page is never mutated, so its ids are collected once and a save does not visit every loaded row.
const itemIdsByPage = new WeakMap<ItemPage, Set<string>>();

/**
 * Shows a saved count, note or recount mark on every screen without reading the loaded list pages again.
 * A change to the item's text or location needs `useReloadSessions` instead.
 */
export function updateCachedItem(queryClient: QueryClient, savedItem: Item): void {
  queryClient.setQueryData(getItemKey(savedItem.id), savedItem);
  for (const { queryKey } of queryClient.getQueryCache().findAll({ queryKey: ITEM_LISTS_KEY })) {
    updateCachedList(queryClient, queryKey, savedItem);
  }
  void queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY });
}

/** For a removed item. Its own query is not invalidated, because reading it again would fail while its screen closes. */
export function invalidateItemLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: ITEM_LISTS_KEY });
  void queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY });
}

function updateCachedList(queryClient: QueryClient, queryKey: QueryKey, savedItem: Item): void {
  // getItemListKey builds every key that has this prefix.
  const query = queryKey[ITEM_LISTS_KEY.length] as ItemListQuery;
  const state = queryClient.getQueryState<InfiniteData<ItemPage>>(queryKey);
  // setQueryData would mark an invalidated list as fresh, and a running fetch would overwrite its result.
  const data = state?.fetchStatus === 'idle' && !state.isInvalidated ? state.data : undefined;
  const pages = data && getUpdatedPages(data.pages, query, savedItem);

  if (pages) queryClient.setQueryData(queryKey, { ...data, pages });
  else void queryClient.invalidateQueries({ queryKey, exact: true });
}

/** Returns `null` when only the database can tell whether `savedItem` belongs in the loaded pages. */
function getUpdatedPages(pages: ItemPage[], query: ItemListQuery, savedItem: Item): ItemPage[] | null {
  const cursor = getItemCursor(savedItem, query);
  const sourcePage = pages.find((page) => getItemIds(page).has(savedItem.id));
  // An item that sorts after the loaded pages has no target page, and arrives with a later one.
  const targetPage = matchesListFilters(savedItem, query)
    ? pages.find(({ nextCursor }) => nextCursor === null || compareCursors(cursor, nextCursor) <= 0)
    : undefined;
  if (query.searchText && targetPage && !sourcePage) return null;

  return pages.map((page) => {
    if (page !== sourcePage && page !== targetPage) return page;
    const items = page.items.filter((item) => item.id !== savedItem.id);
    if (page === targetPage) {
      const successorIndex = items.findIndex((item) => compareCursors(getItemCursor(item, query), cursor) > 0);
      items.splice(successorIndex === -1 ? items.length : successorIndex, 0, savedItem);
    }
    return { ...page, items };
  });
}

function getItemIds(page: ItemPage): Set<string> {
  const itemIds = itemIdsByPage.get(page) ?? new Set(page.items.map((item) => item.id));
  itemIdsByPage.set(page, itemIds);
  return itemIds;
}
