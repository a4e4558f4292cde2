import { getItem, updateItems } from '../../database/items';
import { getWritableSession, updateSession } from '../../database/sessions';
import { ANNOTATION_FIELDS, getAnnotation, type ItemAnnotation } from '../../domain/annotation';
import type { Item } from '../../domain/item';
import type { ServiceContext } from '../context';

/** Stores a note and reason alone: it appends no event and leaves the count and its upload state unchanged. */
export function saveAnnotation(context: ServiceContext, itemId: string, annotation: ItemAnnotation): Promise<Item> {
  return context.database.runTransaction(async (transaction) => {
    const storedItem = await getItem(transaction, itemId);
    const session = await getWritableSession(transaction, storedItem.sessionId);
    const item = { ...storedItem, ...getAnnotation({ ...storedItem, ...annotation }) };
    await updateItems(transaction, [item], ANNOTATION_FIELDS);
    await updateSession(transaction, { ...session, updatedAt: context.clock.getTime() });
    return item;
  });
}
