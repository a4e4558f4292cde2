import type { Item } from '../../domain/item';
import type { ServiceContext } from '../context';
import { appendItems } from '../items/appendItems';

/** Adds the product of an existing item to `locationName`, where its expected quantity is 0. */
export function addToLocation(
  context: ServiceContext,
  { sessionId, sku, name, barcode, unit, unitCost }: Item,
  locationName: string | null,
): Promise<Item> {
  return context.database.runTransaction(async (transaction) => {
    const [item] = await appendItems(transaction, context, sessionId, [
      { sku, name, barcode, unit, unitCost, locationName, expectedQty: 0, origin: 'manual' },
    ]);
    if (!item) throw new Error(`appendItems returned no item for sessionId=${sessionId}`);
    return item;
  });
}
