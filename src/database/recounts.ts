import type { Timestamp } from '../domain/time';
import { getSeverityRank } from '../domain/variance';
import type { SqlReader, Transaction } from './database';
import { getSessionTotals } from './totals';

export interface RecountTotals {
  markedItemCount: number;
  unmarkedCriticalCount: number;
}

export async function getRecountTotals(reader: SqlReader, sessionId: string): Promise<RecountTotals> {
  const { red } = await getSessionTotals(reader, sessionId);
  const marked = await reader.getFirst<{ itemCount: number; criticalCount: number }>(
    `SELECT count(*) AS itemCount, count(*) FILTER (WHERE severityRank = ?) AS criticalCount
     FROM items INDEXED BY itemsToRecount WHERE sessionId = ? AND recountRequestedAt IS NOT NULL`,
    [getSeverityRank('red'), sessionId],
  );
  return { markedItemCount: marked?.itemCount ?? 0, unmarkedCriticalCount: red - (marked?.criticalCount ?? 0) };
}

export async function setCriticalRecountMarks(
  transaction: Transaction,
  sessionId: string,
  requestedAt: Timestamp,
): Promise<void> {
  await transaction.run(
    'UPDATE items SET recountRequestedAt = ? WHERE sessionId = ? AND severityRank = ? AND recountRequestedAt IS NULL',
    [requestedAt, sessionId, getSeverityRank('red')],
  );
}
