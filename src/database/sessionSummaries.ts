import type { SessionSummary } from '../domain/sessionSummary';
import type { StatusTotals } from '../domain/summary';
import type { SqlReader } from './database';
import { toSession, type SessionRow } from './sessions';
import { TOTALS_SELECT_LIST } from './totals';

/** Returns every session, newest first by its finish date or, before Finish, its creation date. It reads no items. */
export async function listSessionSummaries(reader: SqlReader): Promise<SessionSummary[]> {
  const rows = await reader.getAll<SessionRow & StatusTotals>(
    `SELECT sessions.*, ${TOTALS_SELECT_LIST} FROM sessions LEFT JOIN sessionTotals ON sessionId = sessions.id
     GROUP BY sessions.id ORDER BY ifnull(completedAt, createdAt) DESC, sessions.rowid DESC`,
  );
  return rows.map(({ red, orange, yellow, green, pending, ...sessionRow }) => ({
    session: toSession(sessionRow),
    totals: { red, orange, yellow, green, pending },
  }));
}
