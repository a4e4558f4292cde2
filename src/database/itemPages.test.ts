import fc from 'fast-check';

import type { ItemSeed } from '../../dev/seedSession';
import { ITEM_ORDERS, itemSeedsArbitrary, listFiltersArbitrary } from '../../test/support/itemListArbitraries';
import { addTestSession, createTestContext, createTestSession, getStoredItem } from '../../test/support/testSession';
import type { Item } from '../domain/item';
import { matchesListFilters, type ItemListQuery, type ItemOrder } from '../domain/itemList';
import { ONE_UNIT } from '../domain/quantity';
import { getCountStatus, getSeverityRank, getVariancePercent } from '../domain/variance';
import type { SqlReader } from './database';
import { forEachItemBatch, getItemCursor, getItemPage } from './itemPages';
import { insertLinkedBarcodes } from './linkedBarcodes';

type Comparator = (first: Item, second: Item) => number;

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
const getRank = (item: Item) => getSeverityRank(getCountStatus(item));
const getPercent = (item: Item) => getVariancePercent(item.expectedQty, item.countedQty ?? item.expectedQty);
const getDifference = (item: Item) => Math.abs((item.countedQty ?? item.expectedQty) - item.expectedQty);
const getValue = (item: Item) => getDifference(item) * (item.unitCost ?? 0);

const COMPARATORS: Record<ItemOrder, Comparator> = {
  file: () => 0,
  name: (first, second) => collator.compare(first.name, second.name),
  sku: (first, second) => collator.compare(first.sku, second.sku),
  location: (first, second) => collator.compare(first.locationName ?? '', second.locationName ?? ''),
  severity: (first, second) =>
    getRank(first) - getRank(second) ||
    getPercent(second) - getPercent(first) ||
    getDifference(second) - getDifference(first) ||
    collator.compare(first.sku, second.sku),
  value: (first, second) => getValue(second) - getValue(first) || getRank(first) - getRank(second),
};

function getExpectedItems(items: Item[], query: ItemListQuery) {
  const isExactSku = (item: Item) => Number(item.sku.toLowerCase() === query.searchText);
  return items
    .filter((item) => matchesListFilters(item, query))
    .filter((item) => `${item.name} ${item.sku}`.toLowerCase().includes(query.searchText ?? ''))
    .sort((first, second) => isExactSku(second) - isExactSku(first) || COMPARATORS[query.order](first, second));
}

describe.each(ITEM_ORDERS)('pages in %s order', (order) => {
  it('concatenate to the sorted, filtered items', async () => {
    const context = await createTestContext();
    const pageSizeArbitrary = fc.integer({ min: 1, max: 5 });

    await fc.assert(
      fc.asyncProperty(
        itemSeedsArbitrary,
        listFiltersArbitrary,
        pageSizeArbitrary,
        async (seeds, filters, pageSize) => {
          const { session, items } = await addTestSession(context, seeds);
          const query = { ...filters, order, sessionId: session.id };
          const listedItems: Item[] = [];

          await forEachItemBatch(context.database, query, (page) => void listedItems.push(...page), pageSize);

          expect(listedItems).toEqual(getExpectedItems(items, query));
        },
      ),
      { numRuns: 60 },
    );
  });

  it.each(['all', 'pending', 'variance'] as const)('seek to the whole cursor under the %s filter', async (filter) => {
    const testSession = await createTestSession([{}]);
    const { database, sessionId } = testSession;
    const query = { sessionId, filter, order };
    const planSteps: unknown[] = [];
    const planReader: SqlReader = {
      ...database,
      async getAll(sql, parameters) {
        planSteps.push(...(await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
        return [];
      },
    };

    await getItemPage(planReader, query, getItemCursor(await getStoredItem(testSession, 'SKU-1'), query));

    expect(planSteps).toMatchObject([{ detail: expect.stringMatching(/^SEARCH items USING INDEX .*position\)?>/) }]);
  });
});

describe('search', () => {
  const ITEMS: Partial<ItemSeed>[] = [
    { sku: 'BX-1000', name: 'Large box' },
    { sku: 'BX-200', name: 'Medium box' },
    { sku: 'BX-100', name: 'Small box' },
    { sku: 'CF-1', name: 'Crème fraîche 30%', barcode: '4006381333931' },
  ];

  async function listMatchingSkus(database: SqlReader, sessionId: string, searchText: string) {
    const { items } = await getItemPage(database, { sessionId, filter: 'all', order: 'file', searchText });
    return items.map((item) => item.sku);
  }

  it.each([
    ['lists an exact SKU first, and no similar SKU', 'bx-100', ['BX-100', 'BX-1000']],
    ['ignores case and accents', 'CREME', ['CF-1']],
    ['ignores word order', 'box  small ', ['BX-100']],
    ['matches part of a barcode', '333931', ['CF-1']],
    ['treats SQL wildcards as text', '%', ['CF-1']],
    ['treats quotes as text', "' OR 1=1 --", []],
    ['accepts a long pasted text', 'lorem ipsum '.repeat(2000), []],
  ])('%s', async (_description, searchText, expectedSkus) => {
    const { database, sessionId } = await createTestSession(ITEMS);

    expect(await listMatchingSkus(database, sessionId, searchText)).toEqual(expectedSkus);
  });

  it('matches a linked barcode', async () => {
    const testSession = await createTestSession(ITEMS);
    const { database, sessionId } = testSession;
    const { id: itemId } = await getStoredItem(testSession, 'BX-200');
    await database.runTransaction((transaction) =>
      insertLinkedBarcodes(transaction, sessionId, [{ itemId, barcode: 'CASE-778', packQty: ONE_UNIT }]),
    );

    expect(await listMatchingSkus(database, sessionId, 'case-77')).toEqual(['BX-200']);
  });
});
