import { MAX_ITEMS_PER_ACTION_GROUP, type ActionItems } from '../domain/actionItems';
import type { Item } from '../domain/item';
import type { ItemListQuery } from '../domain/itemList';
import { getSeverityRank } from '../domain/variance';
import type { SqlReader } from './database';
import { ITEM_SELECT_LIST } from './itemColumns';
import { getItemPage } from './itemPages';

/** Each group reads the start of one index, so the cost does not depend on the number of items. */
export async function getActionItems(reader: SqlReader, sessionId: string): Promise<ActionItems> {
  return {
    critical: await listFirstItems(reader, { sessionId, filter: 'critical', order: 'severity' }),
    pending: await listFirstItems(reader, { sessionId, filter: 'pending', order: 'file' }),
    oversized: await listOversizedItems(reader, sessionId),
  };
}

async function listFirstItems(reader: SqlReader, query: ItemListQuery): Promise<Item[]> {
  const { items } = await getItemPage(reader, query, null, MAX_ITEMS_PER_ACTION_GROUP);
  return items;
}

/** The largest absolute difference is first. The rank is a literal, so that SQLite can match the partial index. */
function listOversizedItems(reader: SqlReader, sessionId: string): Promise<Item[]> {
  return reader.getAll(
    `SELECT ${ITEM_SELECT_LIST} FROM items INDEXED BY orangeItemsByDifference
     WHERE sessionId = ? AND severityRank = ${getSeverityRank('orange')}
     ORDER BY differenceKey, position LIMIT ?`,
    [sessionId, MAX_ITEMS_PER_ACTION_GROUP],
  );
}
