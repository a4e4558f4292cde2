import { getItem, updateItems } from '../../database/items';
import { getWritableSession, updateSession } from '../../database/sessions';
import { ANNOTATION_FIELDS, getAnnotation, type ItemAnnotation } from '../../domain/annotation';
import type { Item } from '../../domain/item';
import type { CountEditKind } from '../../domain/syncState';
import type { ServiceContext } from '../context';
import { saveCountedQuantity, type CountOperation } from './saveCountedQuantity';
import type { SavedCount } from './writeCounts';

/** Everything that one save on Item Detail stores. */
export interface ItemChange {
  item: Item;
  /** `null` stores `annotation` alone, which appends no event and leaves the count and its upload state unchanged. */
  operation: CountOperation | null;
  annotation: ItemAnnotation;
  editKind?: CountEditKind;
}

export type SavedChange = SavedCount | { item: Item; previousItem: Item; event: null };

export function saveItemChange(
  context: ServiceContext,
  { item, operation, annotation, editKind }: ItemChange,
): Promise<SavedChange> {
  if (operation === null) return saveAnnotation(context, item.id, annotation);
  return saveCountedQuantity(context, { itemId: item.id, operation, method: 'manual', annotation, editKind });
}

export function undoItemChange(context: ServiceContext, savedChange: SavedChange): Promise<SavedChange> {
  return saveItemChange(context, {
    item: savedChange.item,
    operation: savedChange.event === null ? null : { type: 'undo', savedCount: savedChange },
    annotation: getAnnotation(savedChange.previousItem),
  });
}

function saveAnnotation(context: ServiceContext, itemId: string, annotation: ItemAnnotation): Promise<SavedChange> {
  return context.database.runTransaction(async (transaction) => {
    const previousItem = await getItem(transaction, itemId);
    const session = await getWritableSession(transaction, previousItem.sessionId);
    const item = { ...previousItem, ...getAnnotation({ ...previousItem, ...annotation }) };
    await updateItems(transaction, [item], ANNOTATION_FIELDS);
    await updateSession(transaction, { ...session, updatedAt: context.clock.getTime() });
    return { item, previousItem, event: null };
  });
}
