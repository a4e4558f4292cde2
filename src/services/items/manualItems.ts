import type { SqlReader, Transaction } from '../../database/database';
import { deleteItem, getItem, listItemsBySku, updateItems } from '../../database/items';
import { getWritableSession } from '../../database/sessions';
import { listLocationTotals } from '../../database/totals';
import { getAnnotation } from '../../domain/annotation';
import { AppError } from '../../domain/errors';
import type { Item } from '../../domain/item';
import { normalizeText } from '../../domain/text';
import type { ServiceContext } from '../context';
import { appendItem } from './appendItems';

const EDITABLE_FIELDS = ['sku', 'name', 'barcode', 'unit', 'locationName', 'expectedQty'] as const;

export type ManualItemFields = Pick<Item, (typeof EDITABLE_FIELDS)[number]>;

export interface ManualItemResult {
  /** `duplicate` means that nothing was stored, because `item` already has the SKU in that location. */
  status: 'saved' | 'duplicate';
  item: Item;
}

export function addManualItem(
  context: ServiceContext,
  sessionId: string,
  fields: ManualItemFields,
): Promise<ManualItemResult> {
  return context.database.runTransaction(async (transaction) => {
    const [duplicate] = await listDuplicates(transaction, sessionId, fields);
    if (duplicate) return { status: 'duplicate', item: duplicate };

    const locationName = await resolveLocationName(transaction, sessionId, fields.locationName);
    const item = await appendItem(transaction, context, sessionId, { ...fields, locationName, origin: 'manual' });
    return { status: 'saved', item };
  });
}

export function editManualItem(
  context: ServiceContext,
  itemId: string,
  fields: ManualItemFields,
): Promise<ManualItemResult> {
  return context.database.runTransaction(async (transaction) => {
    const storedItem = await getEditableItem(transaction, itemId);
    const duplicates = await listDuplicates(transaction, storedItem.sessionId, fields);
    const duplicate = duplicates.find(({ id }) => id !== itemId);
    if (duplicate) return { status: 'duplicate', item: duplicate };

    const locationName = await resolveLocationName(transaction, storedItem.sessionId, fields.locationName);
    const editedItem = { ...storedItem, ...fields, locationName };
    const item = { ...editedItem, ...getAnnotation(editedItem) };
    await updateItems(transaction, [item], [...EDITABLE_FIELDS, 'varianceReason']);
    return { status: 'saved', item };
  });
}

export function removeManualItem(context: ServiceContext, itemId: string): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await getEditableItem(transaction, itemId);
    await deleteItem(transaction, itemId);
  });
}

async function getEditableItem(transaction: Transaction, itemId: string): Promise<Item> {
  const item = await getItem(transaction, itemId);
  await getWritableSession(transaction, item.sessionId);
  if (item.origin !== 'manual') {
    throw new AppError('item_not_editable', `Cannot edit itemId=${itemId}: origin=${item.origin}`);
  }
  return item;
}

function isSameLocation(firstName: string | null, secondName: string | null): boolean {
  return normalizeText(firstName ?? '') === normalizeText(secondName ?? '');
}

async function listDuplicates(reader: SqlReader, sessionId: string, fields: ManualItemFields): Promise<Item[]> {
  const items = await listItemsBySku(reader, sessionId, fields.sku);
  return items.filter((item) => isSameLocation(item.locationName, fields.locationName));
}

/** Returns the session's spelling of `typedName`, so that "aisle 3" does not become a second "Aisle 3". */
async function resolveLocationName(
  reader: SqlReader,
  sessionId: string,
  typedName: string | null,
): Promise<string | null> {
  const locations = await listLocationTotals(reader, sessionId);
  return locations.find(({ locationName }) => isSameLocation(locationName, typedName))?.locationName ?? typedName;
}
