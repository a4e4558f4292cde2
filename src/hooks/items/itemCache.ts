import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { Item } from '../../domain/item';
import type { ItemPage } from '../../domain/itemList';
import { getItemKey, ITEM_LISTS_KEY, SUMMARIES_KEY } from '../queryKeys';

/** Shows a saved item on every screen without reading the loaded list pages again. */
export function updateCachedItem(queryClient: QueryClient, savedItem: Item): void {
  queryClient.setQueryData(getItemKey(savedItem.id), savedItem);
  queryClient.setQueriesData<InfiniteData<ItemPage>>(
    { queryKey: ITEM_LISTS_KEY },
    (data) => data && { ...data, pages: data.pages.map((page) => replaceItem(page, savedItem)) },
  );
  void queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY });
}

function replaceItem(page: ItemPage, savedItem: Item): ItemPage {
  if (!page.items.some((item) => item.id === savedItem.id)) return page;
  return { ...page, items: page.items.map((item) => (item.id === savedItem.id ? savedItem : item)) };
}
