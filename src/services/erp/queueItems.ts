import type { Transaction } from '../../database/database';
import { ERP_COLUMNS } from '../../database/itemColumns';
import { getItem, updateItems } from '../../database/items';
import { getWritableSession } from '../../database/sessions';
import { queueCountedItems, queueFailedItems } from '../../database/syncQueue';
import { getOffsetKeepingDifference, isConflictItem, type ConflictResolution } from '../../domain/erpItem';
import { toExpectedQuantity } from '../../domain/erpStock';
import { AppError } from '../../domain/errors';
import type { Item } from '../../domain/item';
import { NO_FAILURE, type SyncMode } from '../../domain/syncState';
import type { ServiceContext } from '../context';

export type SyncRequest =
  | { type: 'sync' }
  | { type: 'upload'; mode: SyncMode }
  /** `itemId: null` retries every failed item. */
  | { type: 'retry'; itemId: string | null }
  | { type: 'resolve'; itemId: string; resolution: ConflictResolution };

/** Queues the items of `request` without using the network. Resolves to the ids to send, or `null` for the whole queue. */
export function queueItems(
  { database }: Pick<ServiceContext, 'database'>,
  sessionId: string,
  request: SyncRequest,
): Promise<string[] | null> {
  return database.runTransaction(async (transaction) => {
    await getWritableSession(transaction, sessionId);
    switch (request.type) {
      case 'sync':
        return null;
      case 'upload':
        await queueCountedItems(transaction, sessionId, request.mode);
        return null;
      case 'retry':
        return queueFailedItems(transaction, sessionId, request.itemId);
      case 'resolve':
        await queueResolvedItem(transaction, request.itemId, request.resolution);
        return [request.itemId];
    }
  });
}

async function queueResolvedItem(
  transaction: Transaction,
  itemId: string,
  resolution: ConflictResolution,
): Promise<void> {
  const item = await getItem(transaction, itemId);
  if (!isConflictItem(item)) throw new AppError('erp_conflict_outdated', `itemId=${itemId} has no conflict`);
  // Stock that moved before the count is part of what the count should have found.
  const movement =
    resolution === 'keep_count'
      ? { movementOffsetQty: 0, expectedQty: toExpectedQuantity(item.conflictQty) }
      : { movementOffsetQty: getOffsetKeepingDifference(item) };
  const resolvedItem: Item = {
    ...item,
    ...NO_FAILURE,
    ...movement,
    syncState: 'queued',
    baselineQty: item.conflictQty,
  };
  await updateItems(transaction, [resolvedItem], [...ERP_COLUMNS, 'expectedQty']);
}
