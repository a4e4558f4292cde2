import type { Transaction } from '../../database/database';
import { forEachItemBatch } from '../../database/itemPages';
import { updateSession } from '../../database/sessions';
import type { PendingItemPolicy } from '../../domain/sessionActions';
import type { ServiceContext } from '../context';
import { writeCounts, type CountChange } from '../counting/writeCounts';
import { getSessionForAction } from './changeSession';

/** Moves a session to review. The counts of 0 and the new status are stored in one transaction. */
export function finishSession(
  context: ServiceContext,
  sessionId: string,
  pendingItemPolicy: PendingItemPolicy,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const session = await getSessionForAction(transaction, sessionId, 'finish');
    if (pendingItemPolicy === 'countAsZero') await countPendingItemsAsZero(transaction, context, sessionId);

    const completedAt = context.clock.getTime();
    await updateSession(transaction, { ...session, status: 'review', completedAt, updatedAt: completedAt });
  });
}

function countPendingItemsAsZero(transaction: Transaction, context: ServiceContext, sessionId: string): Promise<void> {
  return forEachItemBatch(transaction, { sessionId, filter: 'pending', order: 'file' }, async (items) => {
    const changes = items.map((item): CountChange => ({ item, newQty: 0, method: 'manual' }));
    await writeCounts(transaction, context, changes);
  });
}
