import type { Transaction } from '../../database/database';
import { insertLinkedBarcodes, listLinkedBarcodes } from '../../database/linkedBarcodes';
import type { Item, NewItem } from '../../domain/item';
import type { ProgressOptions } from '../../domain/progress';
import type { CountSession } from '../../domain/session';
import type { ServiceContext } from '../context';
import { appendItems } from '../items/appendItems';
import { visitItemBatches } from '../items/visitItemBatches';
import { addSession } from './addSession';
import { getSessionForAction } from './changeSession';
import type { SessionOptions } from './createSession';

/** Creates the session of "Count again": the items of a finished session, with its counts as `expectedQty`. */
export function createFollowUpSession(
  context: ServiceContext,
  sourceSessionId: string,
  options: SessionOptions,
  progressOptions: ProgressOptions = {},
): Promise<CountSession> {
  return context.database.runTransaction(async (transaction) => {
    const { currencyCode } = await getSessionForAction(transaction, sourceSessionId, 'countAgain');
    const session = await addSession(transaction, context, { ...options, currencyCode });
    await visitItemBatches(transaction, { sessionId: sourceSessionId, filter: 'all' }, progressOptions, (sourceItems) =>
      copyItems(transaction, context, sourceItems, session.id),
    );
    return session;
  });
}

async function copyItems(
  transaction: Transaction,
  context: ServiceContext,
  sourceItems: readonly Item[],
  targetSessionId: string,
): Promise<void> {
  const copiedItems = await appendItems(transaction, context, targetSessionId, sourceItems.map(toFollowUpItem));
  const copiesBySourceId = new Map(sourceItems.map(({ id }, index) => [id, copiedItems[index]]));

  const sourceBarcodes = await listLinkedBarcodes(transaction, [...copiesBySourceId.keys()]);
  const copiedBarcodes = sourceBarcodes.flatMap((linkedBarcode) => {
    const copiedItem = copiesBySourceId.get(linkedBarcode.itemId);
    return copiedItem ? [{ ...linkedBarcode, itemId: copiedItem.id }] : [];
  });
  await insertLinkedBarcodes(transaction, targetSessionId, copiedBarcodes);
}

/** The note, variance reason and recount mark describe the earlier count, so they are not copied. */
function toFollowUpItem(item: Item): NewItem {
  const { origin, sku, name, barcode, unit, locationName, unitCost } = item;
  return { origin, sku, name, barcode, unit, locationName, unitCost, expectedQty: item.countedQty ?? item.expectedQty };
}
