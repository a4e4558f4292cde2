import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { PAGE_SIZE } from '../../database/itemPages';
import type { Item } from '../../domain/item';
import type { ItemListQuery } from '../../domain/itemList';
import { useAppContext } from '../useAppContext';
import { getItemListOptions } from './itemListOptions';

/** The data holds the items of all pages loaded so far. While a changed `query` loads, it holds the previous items. */
export function useItemList(query: ItemListQuery): UseInfiniteQueryResult<Item[]> {
  const { database } = useAppContext();
  const isFocused = useIsFocused();
  const itemsQuery = useInfiniteQuery({
    ...getItemListOptions(database, query),
    placeholderData: keepPreviousData,
    enabled: isFocused,
  });

  // Saves can move every loaded row out of the filter, which leaves nothing to scroll to the end of.
  const { data: items = [], hasNextPage, isFetching, isSuccess, fetchNextPage } = itemsQuery;
  const needsNextPage = isFocused && isSuccess && !isFetching && hasNextPage && items.length < PAGE_SIZE;
  useEffect(() => {
    if (needsNextPage) void fetchNextPage();
  }, [fetchNextPage, needsNextPage]);

  return itemsQuery;
}
