import { matchesFilter, type ItemFilter } from './filters';
import type { Item } from './item';

/** The orders that the Count list offers. */
export const COUNT_LIST_ORDERS = ['file', 'name', 'sku', 'location'] as const;

export type ItemOrder = (typeof COUNT_LIST_ORDERS)[number] | 'severity' | 'value';

export interface ItemListQuery {
  sessionId: string;
  filter: ItemFilter;
  order: ItemOrder;
  /** `null` selects the items without a location. Omitted, it selects every location. */
  locationName?: string | null;
  searchText?: string;
  /** Selects only the items that are marked for a recount. */
  isRecountOnly?: boolean;
}

/** The sort key values of an item in one list. */
export type ItemCursor = (string | number)[];

export interface ItemPage {
  items: Item[];
  /** The upper bound of this page, or `null` for the last page of the list. */
  nextCursor: ItemCursor | null;
}

/** Tests every condition of `query` except `searchText`, which only the database can evaluate. */
export function matchesListFilters(item: Item, query: ItemListQuery): boolean {
  return (
    item.sessionId === query.sessionId &&
    matchesFilter(item, query.filter) &&
    (query.locationName === undefined || item.locationName === query.locationName) &&
    (!query.isRecountOnly || item.recountRequestedAt !== null)
  );
}

/** Compares two cursors of the same list, as SQLite compares row values. */
export function compareCursors(first: ItemCursor, second: ItemCursor): number {
  for (const [index, firstValue] of first.entries()) {
    const secondValue = second[index] ?? firstValue;
    if (firstValue !== secondValue) return firstValue < secondValue ? -1 : 1;
  }
  return 0;
}
