import { revertEventSerials } from '../../database/countedSerials';
import type { Transaction } from '../../database/database';
import { getItem } from '../../database/items';
import { getAnnotation, isSameAnnotation, type ItemAnnotation } from '../../domain/annotation';
import { AppError } from '../../domain/errors';
import type { CountMethod, Item } from '../../domain/item';
import type { Quantity } from '../../domain/quantity';
import type { CountEditKind } from '../../domain/syncState';
import type { ServiceContext } from '../context';
import { writeCount, type CountOverrides, type SavedCount } from './writeCounts';

export type CountOperation =
  | { type: 'replace'; quantity: Quantity }
  | { type: 'add'; quantity: Quantity }
  | { type: 'reset' }
  | { type: 'undo'; savedCount: SavedCount };

interface CountRequest {
  itemId: string;
  operation: CountOperation;
  method: CountMethod;
  /** A note and reason to store in the same transaction. */
  annotation?: ItemAnnotation;
  /** Matters only for an item with a movement offset. The default is `correction`. */
  editKind?: CountEditKind;
}

export function saveCountedQuantity(context: ServiceContext, request: CountRequest): Promise<SavedCount> {
  return context.database.runTransaction((transaction) => applyCountRequest(transaction, context, request));
}

/** Reads the item inside the transaction, so an addition never starts from an outdated value on screen. */
export async function applyCountRequest(
  transaction: Transaction,
  context: ServiceContext,
  { itemId, operation, method, annotation, editKind }: CountRequest,
): Promise<SavedCount> {
  const item = await getItem(transaction, itemId);
  const newQty = getNewQuantity(item, operation);
  const newOffsetQty = editKind === 'recount' ? 0 : item.movementOffsetQty + getRestoredOffset(operation);
  const overrides =
    operation.type === 'undo'
      ? getRestoredFields(item, operation.savedCount)
      : getAnnotation({ ...item, ...annotation, countedQty: newQty });
  if (operation.type === 'undo') await revertEventSerials(transaction, operation.savedCount.event);
  return writeCount(transaction, context, { item, newQty, newOffsetQty, method, overrides });
}

function getNewQuantity(item: Item, operation: CountOperation): Quantity | null {
  switch (operation.type) {
    case 'replace':
      return operation.quantity;
    case 'add':
      return (item.countedQty ?? 0) + operation.quantity;
    case 'reset':
      return null;
    case 'undo': {
      const { event } = operation.savedCount;
      if (item.countedQty !== event.newQty) {
        throw new AppError('undo_outdated', `Cannot undo eventId=${event.id}: countedQty changed after it`);
      }
      return event.oldQty;
    }
  }
}

/** An undo adds back the movement offset that its count had cleared. */
function getRestoredOffset(operation: CountOperation): Quantity {
  if (operation.type !== 'undo') return 0;
  const { previousItem, item } = operation.savedCount;
  return previousItem.movementOffsetQty - item.movementOffsetQty;
}

/** A note or reason that was edited after `savedCount` is kept. */
function getRestoredFields(currentItem: Item, { item, previousItem }: SavedCount): CountOverrides {
  const { countedAt, recountRequestedAt } = previousItem;
  const { note, varianceReason } = isSameAnnotation(currentItem, item) ? previousItem : currentItem;
  return { countedAt, recountRequestedAt, ...getAnnotation({ ...previousItem, note, varianceReason }) };
}
