import { MAX_ITEMS_PER_ACTION_GROUP, type ActionItems } from '../domain/actionItems';
import type { Item } from '../domain/item';
import { getSeverityRank, type CountStatus } from '../domain/variance';
import type { SqlReader } from './database';
import { ITEM_SELECT_LIST } from './itemColumns';

/** Each group reads the start of one index range, so the cost does not depend on the number of items. */
export async function getActionItems(reader: SqlReader, sessionId: string): Promise<ActionItems> {
  function listFirstItems(status: CountStatus, indexName: string, orderColumns: string): Promise<Item[]> {
    // The rank is a literal, because SQLite matches a partial index when it prepares the statement.
    return reader.getAll(
      `SELECT ${ITEM_SELECT_LIST} FROM items INDEXED BY ${indexName}
       WHERE sessionId = ? AND severityRank = ${getSeverityRank(status)} ORDER BY ${orderColumns} LIMIT ?`,
      [sessionId, MAX_ITEMS_PER_ACTION_GROUP],
    );
  }

  return {
    critical: await listFirstItems('red', 'itemsBySeverity', 'percentKey, differenceKey, skuKey, position'),
    pending: await listFirstItems('pending', 'pendingItemsByPosition', 'position'),
    oversized: await listFirstItems('orange', 'orangeItemsByDifference', 'differenceKey, position'),
  };
}
