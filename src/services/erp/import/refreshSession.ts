import type { OdooClient } from '../../../api/odooClient';
import type { Transaction } from '../../../database/database';
import { forEachItemBatch } from '../../../database/itemPages';
import { updateItems } from '../../../database/items';
import { insertLinkedBarcodes } from '../../../database/linkedBarcodes';
import { getWritableSession, updateSession } from '../../../database/sessions';
import { getSessionTotals } from '../../../database/totals';
import { throwIfCancelled } from '../../../domain/cancellation';
import { isErpItem } from '../../../domain/erpItem';
import { getStockKey } from '../../../domain/erpStock';
import type { Item } from '../../../domain/item';
import type { ProgressOptions } from '../../../domain/progress';
import { getItemCount } from '../../../domain/summary';
import { hasMovementOffset, NO_UNCONFIRMED_WRITE } from '../../../domain/syncState';
import type { ServiceContext } from '../../context';
import { appendItems } from '../../items/appendItems';
import { assertSessionServer } from '../connection';
import { runWithSyncLock } from '../syncLock';
import {
  assertItemLimit,
  buildErpItem,
  buildErpItems,
  buildPackBarcodes,
  IMPORTED_FIELDS,
  type NewErpItem,
  type ProductScope,
} from './buildErpItems';
import { fetchSnapshot, type ErpSnapshot } from './fetchSnapshot';
import { splitImportProgress } from './importProgress';
import { linkManualItems } from './linkManualItems';

export interface RefreshTotals {
  addedCount: number;
  updatedCount: number;
}

const MERGED_FIELDS: readonly (keyof Item)[] = [...IMPORTED_FIELDS, 'lastMoveId', 'unconfirmedQty', 'idempotencyKey'];

/** Imports a session's locations again. It never changes a count, or the baseline of a counted item. */
export function refreshSession(
  context: ServiceContext,
  client: OdooClient,
  { sessionId, scope }: { sessionId: string; scope: ProductScope },
  progressOptions: ProgressOptions = {},
): Promise<RefreshTotals> {
  const { database, clock } = context;
  const { onPage, storeOptions } = splitImportProgress(progressOptions);
  return runWithSyncLock(database, async () => {
    const initialSession = await database.runTransaction((transaction) => getWritableSession(transaction, sessionId));
    assertSessionServer(initialSession, client.account);
    const snapshot = await fetchSnapshot(client, initialSession.erpLocationIds, onPage);
    const importedItems = buildErpItems(snapshot, scope);

    return database.runTransaction(async (transaction) => {
      const session = await getWritableSession(transaction, sessionId);
      await linkManualItems(transaction, sessionId, importedItems);
      const { storedKeys, updatedCount } = await updateStoredItems(transaction, sessionId, snapshot, storeOptions);
      const newItems = importedItems.filter((item) => !storedKeys.has(getStockKey(item)));
      assertItemLimit(getItemCount(await getSessionTotals(transaction, sessionId), 'all') + newItems.length, scope);

      const addedItems = await appendItems(transaction, context, sessionId, newItems, storeOptions);
      await insertLinkedBarcodes(transaction, sessionId, buildPackBarcodes(snapshot, addedItems));
      const currencyCode = snapshot.currencyCode ?? session.currencyCode;
      await updateSession(transaction, { ...session, currencyCode, updatedAt: clock.getTime() });
      throwIfCancelled(progressOptions.signal);
      return { addedCount: addedItems.length, updatedCount };
    });
  });
}

/** An item whose product or location has left the ERP stays as it is. */
async function updateStoredItems(
  transaction: Transaction,
  sessionId: string,
  snapshot: ErpSnapshot,
  { signal }: ProgressOptions,
): Promise<{ storedKeys: Set<string>; updatedCount: number }> {
  const stocksByLocationId = new Map(snapshot.stocks.map((stock) => [stock.location.id, stock]));
  const storedKeys = new Set<string>();
  let updatedCount = 0;

  await forEachItemBatch(transaction, { sessionId, filter: 'all', order: 'file' }, async (batch) => {
    throwIfCancelled(signal);
    const items = batch.filter(isErpItem);
    const changedItems: Item[] = [];
    for (const item of items) {
      storedKeys.add(getStockKey(item));
      const stock = stocksByLocationId.get(item.erpLocationId);
      const product = stock?.catalog.productsById.get(item.erpProductId);
      if (!stock || !product) continue;
      const mergedItem = mergeItem(item, buildErpItem(snapshot, stock, product));
      if (MERGED_FIELDS.some((field) => mergedItem[field] !== item[field])) changedItems.push(mergedItem);
    }
    await updateItems(transaction, changedItems, MERGED_FIELDS);
    await insertLinkedBarcodes(transaction, sessionId, buildPackBarcodes(snapshot, items));
    updatedCount += changedItems.length;
  });
  return { storedKeys, updatedCount };
}

function mergeItem(item: Item, importedItem: NewErpItem): Item {
  if (item.countedQty === null) {
    // A changed baseline already includes an applied draft, so that draft must not replace it later.
    const lastMoveId = importedItem.baselineQty === item.baselineQty ? item.lastMoveId : null;
    // The new baseline already includes an unconfirmed apply, so recovery must not replace it later.
    return { ...item, ...importedItem, lastMoveId, ...(item.idempotencyKey !== null && NO_UNCONFIRMED_WRITE) };
  }
  // After an upload, the ERP's quantity can include the count itself or a later movement, which would falsify the variance.
  const keepsExpected = item.syncState !== 'none' || item.syncMode !== null || hasMovementOffset(item);
  const { expectedQty } = keepsExpected ? item : importedItem;
  return { ...item, ...importedItem, expectedQty, baselineQty: item.baselineQty };
}
