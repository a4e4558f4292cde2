import { FILTER_STATUSES, type ItemFilter } from '../domain/filters';
import type { ItemListQuery } from '../domain/itemList';
import { listSearchTerms } from '../domain/search';
import { getSortKey } from '../domain/text';
import { getSeverityRank } from '../domain/variance';
import type { SqlValue } from '../platform/database/types';

export interface SqlCondition {
  sql: string;
  parameters: SqlValue[];
}

export function joinConditions(conditions: readonly SqlCondition[], operator: 'AND' | 'OR'): SqlCondition {
  return {
    sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `)})`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

/** The statuses of every filter are adjacent in severity order. */
export function getRankRange(filter: ItemFilter): [minRank: number, maxRank: number] {
  const ranks = FILTER_STATUSES[filter].map(getSeverityRank);
  return [Math.min(...ranks), Math.max(...ranks)];
}

/** Returns the conditions on the items table that select the items of `query`. */
export function getListConditions(query: ItemListQuery): SqlCondition[] {
  const { sessionId, filter, locationName, isRecountOnly, searchText = '' } = query;
  const conditions: SqlCondition[] = [{ sql: 'sessionId = ?', parameters: [sessionId] }];
  if (filter !== 'all') {
    // The unary plus hides the lower limit from the planner, which would otherwise seek to it instead of the cursor.
    conditions.push({ sql: '+severityRank >= ? AND severityRank <= ?', parameters: getRankRange(filter) });
  }
  // SQLite uses a partial index only for a query that repeats the index's condition.
  if (filter === 'pending') conditions.push({ sql: 'countedQty IS NULL', parameters: [] });
  if (locationName !== undefined) {
    const locationKey = getSortKey(locationName ?? '');
    conditions.push({ sql: 'locationName IS ? AND locationKey = ?', parameters: [locationName, locationKey] });
  }
  if (isRecountOnly) conditions.push({ sql: 'recountRequestedAt IS NOT NULL', parameters: [] });

  const searchTerms = listSearchTerms(searchText);
  if (searchTerms.length > 0) conditions.push(getSearchCondition(sessionId, searchTerms));
  return conditions;
}

function getSearchCondition(sessionId: string, searchTerms: readonly string[]): SqlCondition {
  const termConditions = searchTerms.map((term) => ({ sql: 'instr(searchText, ?)', parameters: [term] }));
  // Every index contains rowid, whereas comparing id would read each scanned row from the table.
  const linkedBarcodeCondition = {
    sql: `items.rowid IN (
      SELECT linkedItem.rowid FROM linkedBarcodes AS link JOIN items AS linkedItem ON linkedItem.id = link.itemId
      WHERE link.sessionId = ? AND instr(lower(link.barcode), ?))`,
    parameters: [sessionId, searchTerms.join(' ')],
  };
  return joinConditions([joinConditions(termConditions, 'AND'), linkedBarcodeCondition], 'OR');
}
