import { getItem, updateItems } from '../../database/items';
import { setCriticalRecountMarks } from '../../database/recounts';
import { getWritableSession } from '../../database/sessions';
import type { Item } from '../../domain/item';
import type { ServiceContext } from '../context';

/** The item keeps its count. Saving the next count removes the mark. */
export function setRecountMark(context: ServiceContext, itemId: string, isMarked: boolean): Promise<Item> {
  return context.database.runTransaction(async (transaction) => {
    const storedItem = await getItem(transaction, itemId);
    await getWritableSession(transaction, storedItem.sessionId);
    const item = { ...storedItem, recountRequestedAt: isMarked ? context.clock.getTime() : null };
    await updateItems(transaction, [item], ['recountRequestedAt']);
    return item;
  });
}

export function markCriticalItems(context: ServiceContext, sessionId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await getWritableSession(transaction, sessionId);
    await setCriticalRecountMarks(transaction, sessionId, context.clock.getTime());
  });
}
