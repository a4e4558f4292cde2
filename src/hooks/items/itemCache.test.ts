import { QueryClient, type InfiniteData } from '@tanstack/react-query';
import { array, assert, asyncProperty, integer, nat, option, record } from 'fast-check';

import {
  ITEM_ORDERS,
  itemSeedsArbitrary,
  listFiltersArbitrary,
  quantityArbitrary,
} from '../../../test/support/itemListArbitraries';
import { addTestSession, createTestContext, createTestSession } from '../../../test/support/testSession';
import { getItemPage } from '../../database/itemPages';
import type { Item } from '../../domain/item';
import type { ItemCursor, ItemListQuery, ItemPage } from '../../domain/itemList';
import { ONE_UNIT, type Quantity } from '../../domain/quantity';
import type { ServiceContext } from '../../services/context';
import { saveCountedQuantity, type CountOperation } from '../../services/counting/saveCountedQuantity';
import { getItemListKey } from '../queryKeys';
import { updateCachedItem } from './itemCache';

const PAGE_SIZE = 3;
const UNLIMITED_PAGE_SIZE = 1000;

async function createCachedList(context: ServiceContext, items: Item[], query: ItemListQuery, pageCount: number) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, structuralSharing: false } } });
  const queryKey = getItemListKey(query);
  await queryClient.prefetchInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }: { pageParam: ItemCursor | null }) =>
      getItemPage(context.database, query, pageParam, PAGE_SIZE),
    initialPageParam: null,
    getNextPageParam: (page: ItemPage) => page.nextCursor,
    pages: pageCount,
  });
  const getPages = () => queryClient.getQueryData<InfiniteData<ItemPage>>(queryKey)?.pages ?? [];

  return {
    getItems: () => getPages().flatMap((page) => page.items),
    getNextCursor: () => getPages().at(-1)?.nextCursor,
    invalidateList: () => queryClient.invalidateQueries({ queryKey }),
    isInvalidated: () => queryClient.getQueryState(queryKey)?.isInvalidated,
    async saveCount(itemIndex: number, quantity: Quantity | null) {
      const itemId = items[itemIndex % items.length]?.id ?? '';
      const operation: CountOperation = quantity === null ? { type: 'reset' } : { type: 'replace', quantity };
      updateCachedItem(queryClient, (await saveCountedQuantity(context, { itemId, operation, method: 'manual' })).item);
    },
  };
}

async function createPendingList(view: Partial<ItemListQuery> = {}) {
  const { context, items, sessionId } = await createTestSession([{}, {}, { countedQty: ONE_UNIT }]);
  return createCachedList(context, items, { sessionId, filter: 'pending', order: 'file', ...view }, 1);
}

describe('updateCachedItem', () => {
  it.each(ITEM_ORDERS)('keeps the loaded and the remaining pages equal to a new query in %s order', async (order) => {
    const context = await createTestContext();
    const scenarioArbitrary = record({
      seeds: itemSeedsArbitrary,
      filters: listFiltersArbitrary,
      pageCount: integer({ min: 1, max: 6 }),
      saves: array(record({ itemIndex: nat(29), quantity: option(quantityArbitrary) }), { minLength: 4 }),
    });

    await assert(
      asyncProperty(scenarioArbitrary, async ({ seeds, filters, pageCount, saves }) => {
        const { session, items } = await addTestSession(context, seeds);
        const query = { ...filters, searchText: undefined, order, sessionId: session.id };
        const listItemsAfter = async (cursor: ItemCursor | null) =>
          (await getItemPage(context.database, query, cursor, UNLIMITED_PAGE_SIZE)).items;
        const list = await createCachedList(context, items, query, pageCount);

        for (const { itemIndex, quantity } of saves) await list.saveCount(itemIndex, quantity);

        const nextCursor = list.getNextCursor();
        const remainingItems = nextCursor ? await listItemsAfter(nextCursor) : [];
        expect([...list.getItems(), ...remainingItems]).toEqual(await listItemsAfter(null));
      }),
      { numRuns: 25 },
    );
  });

  it('keeps the identity of the items that did not change', async () => {
    const list = await createPendingList();
    const [, secondItem] = list.getItems();

    await list.saveCount(0, ONE_UNIT);

    expect(list.getItems()[0]).toBe(secondItem);
  });

  it('leaves an invalidated list invalidated', async () => {
    const list = await createPendingList();
    await list.invalidateList();

    await list.saveCount(0, ONE_UNIT);

    expect(list.isInvalidated()).toBe(true);
  });

  it('removes a counted item from a search of the pending items', async () => {
    const list = await createPendingList({ searchText: 'product' });

    await list.saveCount(0, ONE_UNIT);

    expect(list.getItems()).toMatchObject([{ sku: 'SKU-2' }]);
  });

  it('invalidates a search that the saved item may have entered', async () => {
    const list = await createPendingList({ searchText: 'product' });

    await list.saveCount(2, null);

    expect(list.isInvalidated()).toBe(true);
  });
});
