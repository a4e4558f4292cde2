import type { Item, LinkedBarcode } from '../domain/item';
import type { BarcodeLink } from '../domain/scan';
import { insertRows } from './bulkWrites';
import type { SqlReader, Transaction } from './database';
import { ITEM_SELECT_LIST } from './itemColumns';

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

export async function listSessionLinks(reader: SqlReader, sessionId: string): Promise<BarcodeLink[]> {
  const rows = await reader.getAll<Item & Pick<LinkedBarcode, 'packQty'> & { linkedBarcode: string }>(
    `SELECT ${ITEM_SELECT_LIST}, links.barcode AS linkedBarcode, links.packQty
     FROM linkedBarcodes AS links JOIN items ON items.id = links.itemId
     WHERE links.sessionId = ? ORDER BY items.nameKey, links.barcode`,
    [sessionId],
  );
  return rows.map(({ linkedBarcode, packQty, ...item }) => ({ item, barcode: linkedBarcode, packQty }));
}

export async function deleteLinkedBarcode(transaction: Transaction, itemId: string, barcode: string): Promise<void> {
  await transaction.run('DELETE FROM linkedBarcodes WHERE itemId = ? AND barcode = ?', [itemId, barcode]);
}
