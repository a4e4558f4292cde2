import type { QueryKey } from '@tanstack/react-query';

import type { ItemListQuery } from '../domain/itemList';

/** Prefix of the paged item lists. Saving a count updates its row in them. */
export const ITEM_LISTS_KEY: QueryKey = ['itemList'];

/** Prefix of the small queries, such as totals, that are read again after every saved count. */
export const SUMMARIES_KEY: QueryKey = ['summary'];

export function getItemKey(itemId: string): QueryKey {
  return ['item', itemId];
}

export function getItemListKey(query: ItemListQuery): QueryKey {
  return [...ITEM_LISTS_KEY, query];
}

export function getSummaryKey(queryName: string, ...parameters: unknown[]): QueryKey {
  return [...SUMMARIES_KEY, queryName, ...parameters];
}
