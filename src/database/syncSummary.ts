import type { SyncSummary } from '../domain/syncSummary';
import type { SqlReader } from './database';
import { ERP_ITEM_CONDITION, RETRYABLE_CONDITION, UPLOAD_CONDITIONS, UPLOADABLE_CONDITION } from './syncQueue';

const COUNT_CONDITIONS: Record<Exclude<keyof SyncSummary, 'excludedCount'>, string> = {
  unsentCount: `${UPLOADABLE_CONDITION} AND syncState = 'none'`,
  queuedDraftCount: `syncState = 'queued' AND syncMode = 'draft'`,
  queuedApplyCount: `syncState = 'queued' AND syncMode = 'apply'`,
  queuedRemovalCount: `syncState = 'queued' AND syncMode IS NULL`,
  draftSentCount: `syncState = 'draft_sent'`,
  appliedCount: `syncState = 'applied'`,
  failedCount: `syncState = 'failed'`,
  retryableCount: RETRYABLE_CONDITION,
  draftableCount: UPLOAD_CONDITIONS.draft,
  applicableCount: UPLOAD_CONDITIONS.apply,
  stockChangeCount: `${UPLOAD_CONDITIONS.apply} AND countedQty + movementOffsetQty <> baselineQty`,
};

const COUNT_SELECT_LIST: string = Object.entries(COUNT_CONDITIONS)
  .map(([name, condition]) => `count(*) FILTER (WHERE ${condition}) AS ${name}`)
  .join(', ');

export async function getSyncSummary(reader: SqlReader, sessionId: string): Promise<SyncSummary> {
  const summary = await reader.getFirst<SyncSummary>(
    `SELECT ${COUNT_SELECT_LIST},
       (SELECT ifnull(sum(itemCount), 0) FROM sessionTotals WHERE sessionId = ?)
         - count(*) FILTER (WHERE uploadRestriction IS NULL) AS excludedCount
     FROM items INDEXED BY itemsBySyncState WHERE ${ERP_ITEM_CONDITION}`,
    [sessionId, sessionId],
  );
  if (!summary) throw new Error(`The aggregate query returned no row for sessionId=${sessionId}`);
  return summary;
}
