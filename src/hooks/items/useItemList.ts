import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { getItemPage, PAGE_SIZE } from '../../database/itemPages';
import type { Item } from '../../domain/item';
import type { ItemCursor, ItemListQuery, ItemPage } from '../../domain/itemList';
import { getItemListKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';

function flattenPages(data: InfiniteData<ItemPage>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** The data holds the items of all pages loaded so far. While a changed `query` loads, it holds the previous items. */
export function useItemList(query: ItemListQuery): UseInfiniteQueryResult<Item[]> {
  const { database } = useAppContext();
  const isFocused = useIsFocused();
  const itemsQuery = useInfiniteQuery({
    queryKey: getItemListKey(query),
    queryFn: ({ pageParam }: { pageParam: ItemCursor | null }) => getItemPage(database, query, pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    placeholderData: keepPreviousData,
    // Structural sharing compares by index, so it would copy, and re-render, every row after one that moved.
    structuralSharing: false,
    enabled: isFocused,
  });

  // Saves can move every loaded row out of the filter, which leaves nothing to scroll to the end of.
  const { data: items = [], hasNextPage, isFetching, isSuccess, fetchNextPage } = itemsQuery;
  const needsRefill = isFocused && isSuccess && !isFetching && hasNextPage && items.length < PAGE_SIZE;
  useEffect(() => {
    if (needsRefill) void fetchNextPage();
  }, [fetchNextPage, needsRefill]);

  return itemsQuery;
}
