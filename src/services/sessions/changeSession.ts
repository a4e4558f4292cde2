import type { Transaction } from '../../database/database';
import { getSession, updateSession } from '../../database/sessions';
import { AppError } from '../../domain/errors';
import type { CountSession } from '../../domain/session';
import { assertActionAvailable, type SessionAction } from '../../domain/sessionActions';
import type { ServiceContext } from '../context';
import { isSyncRunning } from '../erp/syncLock';

/** Reads a session, and throws unless `action` is available for it. */
export async function getSessionForAction(
  transaction: Transaction,
  sessionId: string,
  action: SessionAction,
): Promise<CountSession> {
  const session = await getSession(transaction, sessionId);
  assertActionAvailable(session, action);
  return session;
}

export function renameSession(context: ServiceContext, sessionId: string, name: string): Promise<void> {
  return changeSession(context, sessionId, 'rename', () => ({ name }));
}

export function enableBlindMode(context: ServiceContext, sessionId: string): Promise<void> {
  return changeSession(context, sessionId, 'enableBlindMode', () => ({ countMode: 'blind' }));
}

/** The review has revealed `expectedQty`, so a blind session resumes as a standard one. */
export function resumeSession(context: ServiceContext, sessionId: string): Promise<void> {
  return changeSession(context, sessionId, 'resume', () => ({
    status: 'counting',
    countMode: 'standard',
    completedAt: null,
  }));
}

/** An archived session cannot store the results of a running upload, whose writes would still reach the ERP. */
export function archiveSession(context: ServiceContext, sessionId: string): Promise<void> {
  return changeSession(context, sessionId, 'archive', (session) => {
    if (session.source === 'erp' && isSyncRunning(context.database)) {
      throw new AppError('erp_sync_running', `Cannot archive sessionId=${sessionId}: the sync lock is held`);
    }
    return { status: 'archived', completedAt: session.completedAt ?? context.clock.getTime() };
  });
}

function changeSession(
  { database, clock }: ServiceContext,
  sessionId: string,
  action: SessionAction,
  getChanges: (session: CountSession) => Partial<CountSession>,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const session = await getSessionForAction(transaction, sessionId, action);
    await updateSession(transaction, { ...session, ...getChanges(session), updatedAt: clock.getTime() });
  });
}
