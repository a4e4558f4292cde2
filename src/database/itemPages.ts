import type { Item } from '../domain/item';
import type { ItemCursor, ItemListQuery, ItemOrder, ItemPage } from '../domain/itemList';
import { getSortKey } from '../domain/text';
import { BATCH_ROW_COUNT } from './bulkWrites';
import type { SqlReader } from './database';
import { ITEM_COLUMNS, toItemRow, type ItemRow } from './itemColumns';
import { getListConditions, getRankRange, joinConditions, type SqlCondition } from './listConditions';

export const PAGE_SIZE = 30;

// One JSON value for each row crosses the native boundary faster than one value for each column.
const ITEM_JSON = `json_object(${ITEM_COLUMNS.map((column) => `'${column}', ${column}`).join(', ')})`;

type SortColumn = keyof Pick<
  ItemRow,
  | 'position'
  | 'nameKey'
  | 'skuKey'
  | 'locationKey'
  | 'severityRank'
  | 'percentKey'
  | 'differenceKey'
  | 'valueKeyHigh'
  | 'valueKeyLow'
>;

interface OrderDefinition {
  indexName: string;
  columns: SortColumn[];
}

const ORDER_DEFINITIONS: Record<ItemOrder, OrderDefinition> = {
  file: { indexName: 'itemsByPosition', columns: ['position'] },
  name: { indexName: 'itemsByName', columns: ['nameKey', 'position'] },
  sku: { indexName: 'itemsBySku', columns: ['skuKey', 'position'] },
  location: { indexName: 'itemsByLocation', columns: ['locationKey', 'position'] },
  severity: {
    indexName: 'itemsBySeverity',
    columns: ['severityRank', 'percentKey', 'differenceKey', 'skuKey', 'position'],
  },
  value: { indexName: 'itemsByValue', columns: ['valueKeyHigh', 'valueKeyLow', 'severityRank', 'position'] },
};

// A search lists the items with exactly that SKU before all others. The first value of a cursor is its partition.
const EXACT_SKU_PARTITION = 0;
const MAIN_PARTITION = 1;

/** Returns the items after `cursor`. The cost of a page does not depend on its offset in the list. */
export async function getItemPage(
  reader: SqlReader,
  query: ItemListQuery,
  cursor: ItemCursor | null = null,
  pageSize: number = PAGE_SIZE,
): Promise<ItemPage> {
  const [partition, ...lowerBound] = cursor ?? [EXACT_SKU_PARTITION];
  const startsInMain = partition === MAIN_PARTITION;
  const exactItems = startsInMain ? [] : await listExactSkuItems(reader, query, lowerBound, pageSize);
  const mainBound = startsInMain ? lowerBound : getInitialBound(query);
  const mainItems = await listMainItems(reader, query, mainBound, pageSize - exactItems.length);

  const items = [...exactItems, ...mainItems];
  const lastItem = items[pageSize - 1];
  return { items, nextCursor: lastItem ? getItemCursor(lastItem, query) : null };
}

/** Passes every matching item to `visitBatch`, in order, and holds one batch in memory at a time. */
export async function forEachItemBatch(
  reader: SqlReader,
  query: ItemListQuery,
  visitBatch: (items: Item[]) => void | Promise<void>,
  batchSize: number = BATCH_ROW_COUNT,
): Promise<void> {
  let cursor: ItemCursor | null = null;
  do {
    const page: ItemPage = await getItemPage(reader, query, cursor, batchSize);
    if (page.items.length > 0) await visitBatch(page.items);
    cursor = page.nextCursor;
  } while (cursor);
}

export function getItemCursor(item: Item, query: ItemListQuery): ItemCursor {
  const row = toItemRow(item);
  const partition = row.skuKey === getSearchedSkuKey(query) ? EXACT_SKU_PARTITION : MAIN_PARTITION;
  return [partition, ...getOrderDefinition(query).columns.map((column) => row[column])];
}

function getSearchedSkuKey({ searchText = '' }: ItemListQuery): string | null {
  return getSortKey(searchText.trim()) || null;
}

function getOrderDefinition({ order, locationName }: ItemListQuery): OrderDefinition {
  // The items of one location are a contiguous range of itemsByLocation, in file order.
  const isLocationRange = locationName !== undefined && (order === 'file' || order === 'location');
  return isLocationRange ? { indexName: 'itemsByLocation', columns: ['position'] } : ORDER_DEFINITIONS[order];
}

async function listExactSkuItems(
  reader: SqlReader,
  query: ItemListQuery,
  lowerBound: ItemCursor,
  limit: number,
): Promise<Item[]> {
  const skuKey = getSearchedSkuKey(query);
  if (skuKey === null) return [];
  const conditions = [...getListConditions({ ...query, searchText: '' }), { sql: 'skuKey = ?', parameters: [skuKey] }];
  const { columns } = getOrderDefinition(query);
  return scanIndex(reader, { indexName: 'itemsBySku', columns, conditions, lowerBound, limit });
}

function listMainItems(
  reader: SqlReader,
  query: ItemListQuery,
  lowerBound: ItemCursor,
  limit: number,
): Promise<Item[]> {
  const skuKey = getSearchedSkuKey(query);
  const conditions = getListConditions(query);
  if (skuKey !== null) conditions.push({ sql: 'skuKey <> ?', parameters: [skuKey] });
  const { indexName, columns } = getOrderDefinition(query);
  return scanIndex(reader, { indexName: findPartialIndex(query) ?? indexName, columns, conditions, lowerBound, limit });
}

/** Returns an index that holds only the items of `query`, so that few matches among many items need no long scan. */
function findPartialIndex({ filter, order, locationName, searchText, isRecountOnly }: ItemListQuery): string | null {
  if (isRecountOnly) return 'itemsToRecount';
  return filter === 'pending' && order === 'file' && locationName === undefined && !searchText ? 'pendingItems' : null;
}

/** In severity order, the first page starts at the first rank of the filter. */
function getInitialBound({ filter, order }: ItemListQuery): ItemCursor {
  const [minRank] = getRankRange(filter);
  return order === 'severity' ? [minRank - 1] : [];
}

interface IndexScan extends OrderDefinition {
  conditions: SqlCondition[];
  /** Exclusive values of the first `columns`. Empty for a scan from the start. */
  lowerBound: ItemCursor;
  limit: number;
}

async function scanIndex(
  reader: SqlReader,
  { indexName, columns, conditions, lowerBound, limit }: IndexScan,
): Promise<Item[]> {
  const boundColumns = columns.slice(0, lowerBound.length);
  const boundCondition = {
    sql: `(${boundColumns.join(', ')}) > (${boundColumns.map(() => '?').join(', ')})`,
    parameters: lowerBound,
  };
  const where = joinConditions(lowerBound.length > 0 ? [boundCondition, ...conditions] : conditions, 'AND');
  // Without the unary plus, SQLite compiles the statement a second time after the limit is bound.
  const rows = await reader.getAll<{ itemJson: string }>(
    `SELECT ${ITEM_JSON} AS itemJson FROM items INDEXED BY ${indexName}
     WHERE ${where.sql} ORDER BY ${columns.join(', ')} LIMIT +?`,
    [...where.parameters, limit],
  );
  // ITEM_JSON has one key for each field of Item.
  return rows.map((row) => JSON.parse(row.itemJson) as Item);
}
