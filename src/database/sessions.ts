import { AppError } from '../domain/errors';
import { isReadOnly, type CountSession } from '../domain/session';
import { insertRows, updateRows } from './bulkWrites';
import type { SqlReader, Transaction } from './database';

export type SessionRow = Omit<CountSession, 'erpLocationIds'> & { erpLocationIds: string };

const MUTABLE_COLUMNS: readonly (keyof SessionRow)[] = [
  'name',
  'status',
  'erpLocationIds',
  'erpUrl',
  'erpDatabase',
  'erpLastSyncAt',
  'countMode',
  'currencyCode',
  'updatedAt',
  'completedAt',
];

export function toSession(row: SessionRow): CountSession {
  // Only toSessionRow writes this JSON.
  return { ...row, erpLocationIds: JSON.parse(row.erpLocationIds) as number[] };
}

function toSessionRow(session: CountSession): SessionRow {
  return { ...session, erpLocationIds: JSON.stringify(session.erpLocationIds) };
}

export async function getSession(reader: SqlReader, sessionId: string): Promise<CountSession> {
  const row = await reader.getFirst<SessionRow>('SELECT * FROM sessions WHERE id = ?', [sessionId]);
  if (!row) throw new AppError('session_not_found', `No session has sessionId=${sessionId}`);
  return toSession(row);
}

/** Every transaction that changes the content of a session calls this first. */
export async function getWritableSession(transaction: Transaction, sessionId: string): Promise<CountSession> {
  const session = await getSession(transaction, sessionId);
  if (isReadOnly(session))
    throw new AppError('session_archived', `Cannot write: sessionId=${sessionId} has status=archived`);
  return session;
}

export function insertSession(transaction: Transaction, session: CountSession): Promise<void> {
  return insertRows(
    transaction,
    'sessions',
    ['id', 'source', 'createdAt', ...MUTABLE_COLUMNS],
    [toSessionRow(session)],
  );
}

export function updateSession(transaction: Transaction, session: CountSession): Promise<void> {
  return updateRows(transaction, 'sessions', MUTABLE_COLUMNS, [toSessionRow(session)]);
}

/** The foreign keys cascade to the session's items and to everything that belongs to them. */
export async function deleteSession(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction.run('DELETE FROM sessions WHERE id = ?', [sessionId]);
}

/** Returns the session that was selected last. If it was deleted, returns the most recently changed open session. */
export async function findActiveSessionId(reader: SqlReader): Promise<string | null> {
  const row = await reader.getFirst<{ sessionId: string | null }>(
    `SELECT coalesce(
       (SELECT sessionId FROM activeSession),
       (SELECT id FROM sessions ORDER BY status = 'archived', updatedAt DESC LIMIT 1)
     ) AS sessionId`,
  );
  return row?.sessionId ?? null;
}

export async function setActiveSessionId(transaction: Transaction, sessionId: string): Promise<void> {
  await transaction.run('INSERT OR REPLACE INTO activeSession (id, sessionId) VALUES (1, ?)', [sessionId]);
}
