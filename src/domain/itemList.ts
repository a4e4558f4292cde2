import type { ItemFilter } from './filters';
import type { Item } from './item';

export type ItemOrder = 'file' | 'name' | 'sku' | 'location' | 'severity';

export interface ItemListQuery {
  sessionId: string;
  filter: ItemFilter;
  order: ItemOrder;
  /** `null` selects the items without a location. Omitted, it selects every location. */
  locationName?: string | null;
  searchText?: string;
}

/** The sort key values of the last item of a page. */
export type ItemCursor = (string | number | null)[];

export interface ItemPage {
  items: Item[];
  nextCursor: ItemCursor | null;
}
