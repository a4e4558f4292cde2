import { updateSession } from '../../database/sessions';
import type { Item } from '../../domain/item';
import type { ProgressOptions } from '../../domain/progress';
import type { PendingItemPolicy } from '../../domain/sessionActions';
import type { ServiceContext } from '../context';
import { writeCounts, type CountChange } from '../counting/writeCounts';
import { visitItemBatches } from '../items/visitItemBatches';
import { getSessionForAction } from './changeSession';

/** Moves a session to review. The counts of 0 and the new status are stored in one transaction. */
export function finishSession(
  context: ServiceContext,
  sessionId: string,
  pendingItemPolicy: PendingItemPolicy,
  progressOptions: ProgressOptions = {},
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const session = await getSessionForAction(transaction, sessionId, 'finish');
    if (pendingItemPolicy === 'countAsZero') {
      await visitItemBatches(transaction, { sessionId, filter: 'pending' }, progressOptions, (items) =>
        writeCounts(transaction, context, items.map(toZeroCount)),
      );
    }

    const completedAt = context.clock.getTime();
    await updateSession(transaction, { ...session, status: 'review', completedAt, updatedAt: completedAt });
  });
}

function toZeroCount(item: Item): CountChange {
  return { item, newQty: 0, method: 'manual' };
}
