import { AppError } from '../domain/errors';
import type { Item } from '../domain/item';
import { getSortKey } from '../domain/text';
import { insertRows, updateRows } from './bulkWrites';
import type { SqlReader, Transaction } from './database';
import {
  ITEM_COLUMNS,
  ITEM_SELECT_LIST,
  TEXT_KEY_COLUMNS,
  TEXT_KEY_SOURCES,
  toItemRow,
  toQuantityRow,
  VARIANCE_KEY_COLUMNS,
  VARIANCE_KEY_SOURCES,
  type QuantityRow,
} from './itemColumns';
import { VALUE_COLUMN_SOURCES, VALUE_COLUMNS } from './valueColumns';
import { insertVocabulary } from './vocabulary';

export async function getItem(reader: SqlReader, itemId: string): Promise<Item> {
  const item = await reader.getFirst<Item>(`SELECT ${ITEM_SELECT_LIST} FROM items WHERE id = ?`, [itemId]);
  if (!item) throw new AppError('item_not_found', `No item has itemId=${itemId}`);
  return item;
}

export function listItemsByIds(reader: SqlReader, itemIds: readonly string[]): Promise<Item[]> {
  return reader.getAll(
    `SELECT ${ITEM_SELECT_LIST} FROM items WHERE id IN (SELECT value FROM json_each(?)) ORDER BY position`,
    [JSON.stringify(itemIds)],
  );
}

/** Ignores case and accents. A SKU can occur in several locations, and ERP products can share one. */
export function listItemsBySku(reader: SqlReader, sessionId: string, sku: string): Promise<Item[]> {
  return reader.getAll(`SELECT ${ITEM_SELECT_LIST} FROM items WHERE sessionId = ? AND skuKey = ? ORDER BY position`, [
    sessionId,
    getSortKey(sku),
  ]);
}

export async function getNextPosition(reader: SqlReader, sessionId: string): Promise<number> {
  const lastRow = await reader.getFirst<Pick<Item, 'position'>>(
    'SELECT position FROM items WHERE sessionId = ? ORDER BY position DESC LIMIT 1',
    [sessionId],
  );
  return lastRow ? lastRow.position + 1 : 0;
}

export async function insertItems(transaction: Transaction, items: readonly Item[]): Promise<void> {
  const columns = [...ITEM_COLUMNS, ...TEXT_KEY_COLUMNS, ...VARIANCE_KEY_COLUMNS, ...VALUE_COLUMNS];
  await insertRows(transaction, 'items', columns, items.map(toItemRow));
  await insertVocabulary(transaction, items);
}

/**
 * Writes `fields` of each item, with the keys that derive from those fields.
 * The keys also depend on fields that are not written, so `items` must have been read in this transaction.
 */
export async function updateItems(
  transaction: Transaction,
  items: readonly Item[],
  fields: readonly (keyof Item)[],
): Promise<void> {
  const columns: (keyof QuantityRow)[] = [...fields];
  if (fields.some((field) => VARIANCE_KEY_SOURCES.includes(field))) columns.push(...VARIANCE_KEY_COLUMNS);
  if (fields.some((field) => VALUE_COLUMN_SOURCES.includes(field))) columns.push(...VALUE_COLUMNS);
  if (fields.some((field) => TEXT_KEY_SOURCES.includes(field))) {
    await updateRows(transaction, 'items', [...columns, ...TEXT_KEY_COLUMNS], items.map(toItemRow));
  } else {
    await updateRows(transaction, 'items', columns, items.map(toQuantityRow));
  }
  if (fields.includes('name')) await insertVocabulary(transaction, items);
}

export async function deleteItem(transaction: Transaction, itemId: string): Promise<void> {
  await transaction.run('DELETE FROM items WHERE id = ?', [itemId]);
}
