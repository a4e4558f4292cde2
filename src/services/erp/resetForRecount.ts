import { getItem, updateItems } from '../../database/items';
import { isConflictItem } from '../../domain/erpItem';
import { toExpectedQuantity } from '../../domain/erpStock';
import type { ServiceContext } from '../context';
import { writeCount } from '../counting/writeCounts';

/**
 * Accepts the ERP's current quantity as the baseline and the expected quantity, and resets the item to pending.
 * The old count stays in the history only: against the new baseline, uploading it would overwrite the movement.
 */
export function resetForRecount(context: ServiceContext, itemId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const storedItem = await getItem(transaction, itemId);
    const item = isConflictItem(storedItem)
      ? { ...storedItem, baselineQty: storedItem.conflictQty, expectedQty: toExpectedQuantity(storedItem.conflictQty) }
      : storedItem;
    await updateItems(transaction, [item], ['baselineQty', 'expectedQty']);
    await writeCount(transaction, context, { item, newQty: null, method: 'manual' });
  });
}
