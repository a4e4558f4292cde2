import type { SyncFailureReason, SyncMode } from './syncState';

/** Sending the item again cannot resolve these. */
export const REASONS_NEEDING_REVIEW: readonly SyncFailureReason[] = ['stock_moved', 'negative_target'];

/** The numbers of a session's items at each stage of their upload. */
export interface SyncSummary {
  /** Counted, and not queued since the count last changed. */
  unsentCount: number;
  queuedDraftCount: number;
  queuedApplyCount: number;
  queuedRemovalCount: number;
  draftSentCount: number;
  appliedCount: number;
  failedCount: number;
  retryableCount: number;
  /** Counted or not, these items are never uploaded. */
  excludedCount: number;
  /** The items that an upload as draft would send, queued ones included. */
  draftableCount: number;
  /** The items that Apply would send, queued ones included. */
  applicableCount: number;
  /** The applicable items whose target differs from their baseline. A blind count must not show it. */
  stockChangeCount: number;
}

/** `upload` queues items in the selected mode and sends them. `sync` sends the queue as it is. */
interface SyncAction {
  type: 'upload' | 'sync' | 'none';
  itemCount: number;
}

export function getQueuedCount(summary: SyncSummary): number {
  return summary.queuedDraftCount + summary.queuedApplyCount + summary.queuedRemovalCount;
}

export function getPendingUploadCount(summary: SyncSummary): number {
  return summary.unsentCount + getQueuedCount(summary);
}

/** Continues in the mode of the queue, or of the earlier uploads. */
export function getInitialSyncMode(summary: SyncSummary): SyncMode {
  return summary.queuedDraftCount === 0 && summary.queuedApplyCount + summary.appliedCount > 0 ? 'apply' : 'draft';
}

export function getSyncAction(summary: SyncSummary, mode: SyncMode): SyncAction {
  const uploadCount = mode === 'draft' ? summary.draftableCount : summary.applicableCount;
  const queuedInModeCount = mode === 'draft' ? summary.queuedDraftCount : summary.queuedApplyCount;
  if (uploadCount > queuedInModeCount) return { type: 'upload', itemCount: uploadCount };
  const queuedCount = getQueuedCount(summary);
  return { type: queuedCount > 0 ? 'sync' : 'none', itemCount: queuedCount };
}
