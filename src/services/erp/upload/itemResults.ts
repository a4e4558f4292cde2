import { ERP_COLUMNS } from '../../../database/itemColumns';
import { listItemsByIds, updateItems } from '../../../database/items';
import { getWritableSession } from '../../../database/sessions';
import { isErpItem, type ErpItem } from '../../../domain/erpItem';
import type { Item } from '../../../domain/item';
import type { Quantity } from '../../../domain/quantity';
import { NO_UNCONFIRMED_WRITE, type ErpFields, type SyncFailureReason } from '../../../domain/syncState';
import { getOwnDraft, type UploadPlan } from '../../../domain/uploadPlan';
import type { GroupContext } from './groupContext';

export interface ItemResult {
  /** The item as it was when the step began. */
  item: Item;
  /** What is now known about the ERP. It is always stored. */
  serverState?: Partial<
    Pick<ErpFields, 'baselineQty' | 'draftQty' | 'lastMoveId' | 'unconfirmedQty' | 'idempotencyKey'>
  >;
  /** What happened to the count. It is stored only if the user has not changed the item since. */
  outcome?: Partial<Pick<ErpFields, 'syncState' | 'syncFailureReason' | 'syncError' | 'conflictQty'>>;
}

export function buildFailure(item: Item, reason: SyncFailureReason, details?: ItemResult['outcome']): ItemResult {
  return { item, outcome: { syncState: 'failed', syncFailureReason: reason, ...details } };
}

/** What the read before a write has shown. */
export function getPlannedServerState({ item, quant, baselineQty, lastMoveId }: UploadPlan): ItemResult['serverState'] {
  return { baselineQty, lastMoveId, draftQty: getOwnDraft(item, quant) };
}

export function getAppliedServerState(appliedQty: Quantity): ItemResult['serverState'] {
  return { ...NO_UNCONFIRMED_WRITE, baselineQty: appliedQty, draftQty: null };
}

function isSameQueuedUpload(currentItem: Item, earlierItem: Item): boolean {
  return (
    currentItem.id === earlierItem.id &&
    currentItem.syncState === 'queued' &&
    currentItem.syncMode === earlierItem.syncMode &&
    currentItem.countedQty === earlierItem.countedQty &&
    currentItem.movementOffsetQty === earlierItem.movementOffsetQty
  );
}

/** Writes each result against its item as read in the same transaction, so an edit is never marked as sent. */
export async function storeResults(context: GroupContext, results: readonly ItemResult[]): Promise<void> {
  if (results.length === 0) return;
  const resultsByItemId = new Map(results.map((result) => [result.item.id, result]));
  await context.database.runTransaction(async (transaction) => {
    await getWritableSession(transaction, context.sessionId);
    const currentItems = await listItemsByIds(transaction, [...resultsByItemId.keys()]);
    const updatedItems = currentItems.map((currentItem): Item => {
      const result = resultsByItemId.get(currentItem.id);
      const outcome = result && isSameQueuedUpload(currentItem, result.item) ? result.outcome : undefined;
      return { ...currentItem, ...result?.serverState, ...outcome };
    });
    await updateItems(transaction, updatedItems, ERP_COLUMNS);
  });
}

/** Reads `items` again, and omits those that have an outcome or that the user has changed. */
export async function reloadQueuedItems({ database }: GroupContext, items: readonly Item[]): Promise<ErpItem[]> {
  const itemIds = items.map(({ id }) => id);
  const currentItems = await listItemsByIds(database, itemIds);
  return currentItems
    .filter(isErpItem)
    .filter((currentItem) => items.some((item) => isSameQueuedUpload(currentItem, item)));
}
