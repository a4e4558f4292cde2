import { AppError } from './errors';
import { isFinished, isReadOnly, type CountSession } from './session';

export type SessionAction = 'enableBlindMode' | 'finish' | 'resume' | 'countAgain' | 'rename' | 'archive' | 'delete';

/** What Finish does with the items that have no count. */
export type PendingItemPolicy = 'leaveUncounted' | 'countAsZero';

/**
 * Decides both which controls are shown and which writes are accepted.
 * No action disables blind mode before Finish, because a counter could read `expectedQty` and enable it again.
 */
export function isActionAvailable(session: CountSession, action: SessionAction): boolean {
  switch (action) {
    case 'enableBlindMode':
      return session.status === 'draft' && session.countMode === 'standard';
    case 'finish':
      return !isFinished(session);
    case 'resume':
      return session.status === 'review';
    case 'countAgain':
      return isFinished(session) && session.source === 'spreadsheet';
    case 'rename':
    case 'archive':
      return !isReadOnly(session);
    case 'delete':
      return true;
  }
}

export function assertActionAvailable(session: CountSession, action: SessionAction): void {
  if (isActionAvailable(session, action)) return;
  throw new AppError(
    isReadOnly(session) ? 'session_archived' : 'session_action_unavailable',
    `Cannot run action=${action}: sessionId=${session.id} has status=${session.status}, ` +
      `countMode=${session.countMode}, source=${session.source}`,
  );
}
