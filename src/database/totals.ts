import type { LocationTotals, StatusTotals } from '../domain/summary';
import { getSortKey } from '../domain/text';
import { COUNT_STATUSES } from '../domain/variance';
import type { SqlReader } from './database';

const EMPTY_TOTALS: StatusTotals = { red: 0, orange: 0, yellow: 0, green: 0, pending: 0 };

/** Aggregates rows of sessionTotals or locationTotals into the fields of `StatusTotals`. */
export const TOTALS_SELECT_LIST: string = COUNT_STATUSES.map(
  (status, rank) => `ifnull(sum(itemCount) FILTER (WHERE severityRank = ${rank}), 0) AS ${status}`,
).join(', ');

export async function getSessionTotals(reader: SqlReader, sessionId: string): Promise<StatusTotals> {
  const totals = await reader.getFirst<StatusTotals>(
    `SELECT ${TOTALS_SELECT_LIST} FROM sessionTotals WHERE sessionId = ? GROUP BY sessionId`,
    [sessionId],
  );
  return totals ?? EMPTY_TOTALS;
}

export async function getLocationTotals(
  reader: SqlReader,
  sessionId: string,
  locationName: string | null,
): Promise<StatusTotals> {
  const totals = await reader.getFirst<StatusTotals>(
    `SELECT ${TOTALS_SELECT_LIST} FROM locationTotals WHERE sessionId = ? AND locationKey = ? AND locationName = ?`,
    [sessionId, getSortKey(locationName ?? ''), locationName ?? ''],
  );
  return totals ?? EMPTY_TOTALS;
}

/** Returns the locations that have items, in natural order. */
export function listLocationTotals(reader: SqlReader, sessionId: string): Promise<LocationTotals[]> {
  return reader.getAll(
    `SELECT nullif(locationName, '') AS locationName, ${TOTALS_SELECT_LIST} FROM locationTotals WHERE sessionId = ?
     GROUP BY locationKey, locationTotals.locationName HAVING sum(itemCount) > 0
     ORDER BY locationKey, locationTotals.locationName`,
    [sessionId],
  );
}
