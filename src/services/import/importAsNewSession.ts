import type { ProgressOptions } from '../../domain/progress';
import type { ServiceContext } from '../context';
import { appendItems } from '../items/appendItems';
import { addSession, type NewSession } from '../sessions/addSession';
import type { ImportItem } from './importItem';

/** Stores the session and all of its items, or nothing. */
export function importAsNewSession(
  context: ServiceContext,
  newSession: NewSession,
  items: readonly ImportItem[],
  progressOptions?: ProgressOptions,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const session = await addSession(transaction, context, newSession);
    await appendItems(transaction, context, session.id, items, progressOptions);
  });
}
