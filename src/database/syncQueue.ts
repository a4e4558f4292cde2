import type { StockReference } from '../domain/erpStock';
import type { SyncMode } from '../domain/syncState';
import { REASONS_NEEDING_REVIEW } from '../domain/syncSummary';
import type { SqlReader, Transaction } from './database';

interface QueueEntry extends Pick<StockReference, 'erpLocationId'> {
  id: string;
}

/** Selects a session's ERP items through the index itemsBySyncState. */
export const ERP_ITEM_CONDITION = 'sessionId = ? AND baselineQty IS NOT NULL';

export const UPLOADABLE_CONDITION = 'countedQty IS NOT NULL AND uploadRestriction IS NULL';

export const RETRYABLE_CONDITION = `syncState = 'failed'
  AND syncFailureReason NOT IN (${REASONS_NEEDING_REVIEW.map((reason) => `'${reason}'`).join(', ')})`;

// An item that failed in one mode can be uploaded in the other. In the same mode it waits for Retry or a review.
export const UPLOAD_CONDITIONS: Record<SyncMode, string> = {
  draft: `${UPLOADABLE_CONDITION}
    AND (syncState IN ('none', 'queued') OR (syncState = 'failed' AND syncMode = 'apply'))`,
  apply: `${UPLOADABLE_CONDITION}
    AND (syncState IN ('none', 'queued', 'draft_sent') OR (syncState = 'failed' AND syncMode = 'draft'))`,
};

const QUEUE_ASSIGNMENTS = `syncState = 'queued', syncFailureReason = NULL, syncError = NULL, conflictQty = NULL`;

export async function queueCountedItems(transaction: Transaction, sessionId: string, mode: SyncMode): Promise<void> {
  await transaction.run(
    `UPDATE items SET ${QUEUE_ASSIGNMENTS}, syncMode = ? WHERE ${ERP_ITEM_CONDITION} AND ${UPLOAD_CONDITIONS[mode]}`,
    [mode, sessionId],
  );
}

/** Queues one failed item, or all of them, in the mode in which it failed. Resolves to their ids. */
export async function queueFailedItems(
  transaction: Transaction,
  sessionId: string,
  itemId: string | null,
): Promise<string[]> {
  const rows = await transaction.getAll<{ id: string }>(
    `UPDATE items SET ${QUEUE_ASSIGNMENTS}
     WHERE ${ERP_ITEM_CONDITION} AND ${RETRYABLE_CONDITION} AND id = ifnull(?, id) RETURNING id`,
    [sessionId, itemId],
  );
  return rows.map(({ id }) => id);
}

export function listQueueEntries(reader: SqlReader, sessionId: string): Promise<QueueEntry[]> {
  return reader.getAll(
    `SELECT id, erpLocationId FROM items WHERE ${ERP_ITEM_CONDITION} AND syncState = 'queued' ORDER BY position`,
    [sessionId],
  );
}
