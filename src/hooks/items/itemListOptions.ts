import type { InfiniteData, InfiniteQueryObserverOptions, QueryKey } from '@tanstack/react-query';

import type { SqlReader } from '../../database/database';
import { getItemPage } from '../../database/itemPages';
import type { Item } from '../../domain/item';
import type { ItemCursor, ItemListQuery, ItemPage } from '../../domain/itemList';
import { getItemListKey } from '../queryKeys';

type ItemListOptions = InfiniteQueryObserverOptions<ItemPage, Error, Item[], QueryKey, ItemCursor | null>;

const NO_ITEMS: readonly Item[] = [];

export function getItemListOptions(reader: SqlReader, query: ItemListQuery): ItemListOptions {
  return {
    queryKey: getItemListKey(query),
    queryFn: ({ pageParam }) => getItemPage(reader, query, pageParam),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    // Structural sharing compares by index, so it would copy, and re-render, every row after one that moved.
    structuralSharing: false,
  };
}

/** Runs after every saved count. On Hermes, `concat` is several times faster than `flatMap`. */
function flattenPages({ pages }: InfiniteData<ItemPage>): Item[] {
  return NO_ITEMS.concat(...pages.map((page) => page.items));
}
