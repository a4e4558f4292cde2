import type { Item } from '../domain/item';
import { ONE_UNIT, type Quantity } from '../domain/quantity';
import { isSameProduct, type ScanMatch } from '../domain/scan';
import { getSortKey } from '../domain/text';
import type { SqlReader } from './database';
import { ITEM_SELECT_LIST } from './itemColumns';

/** Searches the items' own barcodes and their linked barcodes. */
export async function listBarcodeMatches(
  reader: SqlReader,
  sessionId: string,
  barcodes: readonly string[],
): Promise<ScanMatch[]> {
  const parameters = [sessionId, JSON.stringify(barcodes)];
  const rows = await reader.getAll<Item & { packQty: Quantity }>(
    `SELECT ${ITEM_SELECT_LIST}, ${ONE_UNIT} AS packQty FROM items INDEXED BY itemsByBarcode
     WHERE sessionId = ? AND barcode IS NOT NULL AND barcode IN (SELECT value FROM json_each(?))
     UNION ALL
     SELECT ${ITEM_SELECT_LIST}, links.packQty FROM linkedBarcodes AS links JOIN items ON items.id = links.itemId
     WHERE links.sessionId = ? AND links.barcode IN (SELECT value FROM json_each(?))`,
    [...parameters, ...parameters],
  );
  return rows.map(({ packQty, ...item }) => ({ item, packQty }));
}

/** Ignores case and accents. */
export async function listSkuMatches(
  reader: SqlReader,
  sessionId: string,
  skus: readonly string[],
): Promise<ScanMatch[]> {
  const items = await reader.getAll<Item>(
    `SELECT ${ITEM_SELECT_LIST} FROM items INDEXED BY itemsBySku
     WHERE sessionId = ? AND skuKey IN (SELECT value FROM json_each(?))`,
    [sessionId, JSON.stringify(skus.map(getSortKey))],
  );
  return items.map((item) => ({ item, packQty: ONE_UNIT }));
}

/** Returns the items of the same product in every location, including `item`. */
export async function listProductItems(reader: SqlReader, item: Item): Promise<Item[]> {
  // Thousands of ERP products can have an empty SKU, so those are narrowed by name.
  const [keyColumn, keyText] = item.sku === '' ? ['nameKey', item.name] : ['skuKey', item.sku];
  const candidates = await reader.getAll<Item>(
    `SELECT ${ITEM_SELECT_LIST} FROM items WHERE sessionId = ? AND ${keyColumn} = ?`,
    [item.sessionId, getSortKey(keyText)],
  );
  return candidates.filter((candidate) => isSameProduct(candidate, item));
}
