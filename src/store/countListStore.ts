import { create } from 'zustand';

import type { ItemListQuery } from '../domain/itemList';

/** The filter, order, location and search text of the Count list. */
type CountListView = Omit<ItemListQuery, 'sessionId'>;

const DEFAULT_VIEW: CountListView = { filter: 'all', order: 'file' };

export const useCountListStore = create<CountListView>(() => DEFAULT_VIEW);

export function updateCountListView(changes: Partial<CountListView>): void {
  useCountListStore.setState(changes);
}

/** Sets the fields of `view` and returns all others to their defaults. */
export function resetCountListView(view: Partial<CountListView> = {}): void {
  useCountListStore.setState({ ...DEFAULT_VIEW, ...view }, true);
}
