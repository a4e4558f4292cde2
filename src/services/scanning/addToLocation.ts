import type { Item, NewItem } from '../../domain/item';
import type { ServiceContext } from '../context';
import { appendItem } from '../items/appendItems';

/** Adds the product of an existing item to `locationName`, where its expected quantity is 0. */
export function addToLocation(
  context: ServiceContext,
  { sessionId, sku, name, barcode, unit, unitCost }: Item,
  locationName: string | null,
): Promise<Item> {
  const newItem: NewItem = { sku, name, barcode, unit, unitCost, locationName, expectedQty: 0, origin: 'manual' };
  return context.database.runTransaction((transaction) => appendItem(transaction, context, sessionId, newItem));
}
