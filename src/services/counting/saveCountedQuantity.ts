import { getItem } from '../../database/items';
import { AppError } from '../../domain/errors';
import type { CountEvent, CountMethod, Item } from '../../domain/item';
import type { Quantity } from '../../domain/quantity';
import type { ServiceContext } from '../context';
import { writeCount, type SavedCount } from './writeCounts';

export type CountOperation =
  | { type: 'replace'; quantity: Quantity }
  | { type: 'add'; quantity: Quantity }
  | { type: 'reset' }
  | { type: 'undo'; event: CountEvent };

export interface CountRequest {
  itemId: string;
  operation: CountOperation;
  method: CountMethod;
}

/** Reads the item inside the transaction, so an addition never starts from an outdated value on screen. */
export function saveCountedQuantity(
  context: ServiceContext,
  { itemId, operation, method }: CountRequest,
): Promise<SavedCount> {
  return context.database.runTransaction(async (transaction) => {
    const item = await getItem(transaction, itemId);
    return writeCount(transaction, context, { item, newQty: getNewQuantity(item, operation), method });
  });
}

export function getNewQuantity(item: Item, operation: CountOperation): Quantity | null {
  switch (operation.type) {
    case 'replace':
      return operation.quantity;
    case 'add':
      return (item.countedQty ?? 0) + operation.quantity;
    case 'reset':
      return null;
    case 'undo':
      if (item.countedQty !== operation.event.newQty) {
        throw new AppError('undo_outdated', `Cannot undo eventId=${operation.event.id}: countedQty changed after it`);
      }
      return operation.event.oldQty;
  }
}
