import type { LinkedBarcode } from '../domain/item';
import { insertRows } from './bulkWrites';
import type { SqlReader, Transaction } from './database';

/** Linking a barcode to the same item again replaces its `packQty`. */
export function insertLinkedBarcodes(
  transaction: Transaction,
  sessionId: string,
  linkedBarcodes: readonly LinkedBarcode[],
): Promise<void> {
  const rows = linkedBarcodes.map((linkedBarcode) => ({ ...linkedBarcode, sessionId }));
  return insertRows(transaction, 'linkedBarcodes', ['itemId', 'barcode', 'sessionId', 'packQty'], rows);
}

export function listLinkedBarcodes(reader: SqlReader, itemIds: readonly string[]): Promise<LinkedBarcode[]> {
  return reader.getAll(
    `SELECT itemId, barcode, packQty FROM linkedBarcodes
     WHERE itemId IN (SELECT value FROM json_each(?)) ORDER BY itemId, barcode`,
    [JSON.stringify(itemIds)],
  );
}
