import { FILTER_STATUSES } from '../domain/filters';
import type { Item } from '../domain/item';
import type { ItemCursor, ItemListQuery, ItemOrder, ItemPage } from '../domain/itemList';
import { normalizeText } from '../domain/text';
import { getSeverityRank } from '../domain/variance';
import type { SqlValue } from '../platform/database/types';
import { BATCH_ROW_COUNT } from './bulkWrites';
import type { SqlReader } from './database';
import { ITEM_SELECT_LIST, toItemRow, type ItemRow } from './itemColumns';

export const PAGE_SIZE = 50;

const ORDER_DEFINITIONS: Record<ItemOrder, { indexName: string; columns: (keyof ItemRow)[] }> = {
  file: { indexName: 'itemsByPosition', columns: ['position'] },
  name: { indexName: 'itemsByName', columns: ['nameKey', 'position'] },
  sku: { indexName: 'itemsBySku', columns: ['skuKey', 'position'] },
  location: { indexName: 'itemsByLocation', columns: ['locationKey', 'position'] },
  severity: {
    indexName: 'itemsBySeverity',
    columns: ['severityRank', 'percentKey', 'differenceKey', 'skuKey', 'position'],
  },
};

interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

/** Returns the items after `cursor`. The cost of a page does not depend on its offset in the list. */
export async function getItemPage(
  reader: SqlReader,
  query: ItemListQuery,
  cursor: ItemCursor | null = null,
  pageSize: number = PAGE_SIZE,
): Promise<ItemPage> {
  const { indexName, columns } = ORDER_DEFINITIONS[query.order];
  const conditions = getListConditions(query);
  if (cursor) {
    conditions.unshift({ sql: `(${columns.join(', ')}) > (${columns.map(() => '?').join(', ')})`, parameters: cursor });
  }

  const items = await reader.getAll<Item>(
    `SELECT ${ITEM_SELECT_LIST} FROM items INDEXED BY ${indexName}
     WHERE ${conditions.map((condition) => condition.sql).join(' AND ')}
     ORDER BY ${columns.join(', ')} LIMIT ?`,
    [...conditions.flatMap((condition) => condition.parameters), pageSize],
  );
  const lastItem = items[pageSize - 1];
  return { items, nextCursor: lastItem ? getItemCursor(lastItem, query.order) : null };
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

export function getItemCursor(item: Item, order: ItemOrder): ItemCursor {
  const row = toItemRow(item);
  return ORDER_DEFINITIONS[order].columns.map((column) => row[column]);
}

function getListConditions({ sessionId, filter, locationName, searchText = '' }: ItemListQuery): SqlCondition[] {
  // The statuses of every filter are adjacent in severity order.
  const ranks = FILTER_STATUSES[filter].map(getSeverityRank);
  const conditions: SqlCondition[] = [
    { sql: 'sessionId = ?', parameters: [sessionId] },
    { sql: 'severityRank BETWEEN ? AND ?', parameters: [Math.min(...ranks), Math.max(...ranks)] },
  ];
  if (locationName !== undefined) conditions.push({ sql: 'locationName IS ?', parameters: [locationName] });
  for (const word of normalizeText(searchText).match(/\S+/g) ?? []) {
    conditions.push({ sql: 'instr(searchText, ?) > 0', parameters: [word] });
  }
  return conditions;
}
