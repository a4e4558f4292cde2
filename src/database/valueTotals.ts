import { AppError } from '../domain/errors';
import type { ValueTotals } from '../domain/money';
import type { SqlReader } from './database';
import { joinValueParts } from './valueColumns';

const SUM_COLUMNS = ['countedHigh', 'countedLow', 'shortageHigh', 'shortageLow', 'surplusHigh', 'surplusLow'] as const;

// The driver returns an integer as a double, so the 64-bit sums are read as text.
const SUM_SELECT_LIST = SUM_COLUMNS.map((column) => `CAST(${column} AS TEXT) AS ${column}`).join(', ');

type ValueTotalsRow = Record<(typeof SUM_COLUMNS)[number], string> &
  Pick<ValueTotals, 'costedItemCount' | 'uncostedItemCount'>;

export async function getValueTotals(reader: SqlReader, sessionId: string): Promise<ValueTotals> {
  const row = await reader.getFirst<ValueTotalsRow>(
    `SELECT costedItemCount, uncostedItemCount, ${SUM_SELECT_LIST} FROM valueTotals WHERE sessionId = ?`,
    [sessionId],
  );
  if (!row) throw new AppError('session_not_found', `No value totals have sessionId=${sessionId}`);
  return {
    shortageValue: joinValueParts(row.shortageHigh, row.shortageLow),
    surplusValue: joinValueParts(row.surplusHigh, row.surplusLow),
    countedValue: joinValueParts(row.countedHigh, row.countedLow),
    costedItemCount: row.costedItemCount,
    uncostedItemCount: row.uncostedItemCount,
  };
}
