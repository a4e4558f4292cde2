import { deleteLinkedBarcode, insertLinkedBarcodes } from '../../database/linkedBarcodes';
import { getWritableSession } from '../../database/sessions';
import type { BarcodeLink } from '../../domain/scan';
import type { ServiceContext } from '../context';

/** Without `oldLink` the change links a barcode, and without `newLink` it unlinks one. */
export interface LinkChange {
  oldLink?: BarcodeLink;
  newLink?: BarcodeLink;
}

/** Counts that were made with `oldLink` are kept. */
export function changeBarcodeLink(
  { database }: ServiceContext,
  sessionId: string,
  { oldLink, newLink }: LinkChange,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await getWritableSession(transaction, sessionId);
    if (oldLink) await deleteLinkedBarcode(transaction, oldLink.item.id, oldLink.barcode);
    if (newLink) {
      const { item, barcode, packQty } = newLink;
      await insertLinkedBarcodes(transaction, sessionId, [{ itemId: item.id, barcode, packQty }]);
    }
  });
}
