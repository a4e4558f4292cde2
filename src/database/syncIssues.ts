import type { Item } from '../domain/item';
import type { SqlReader } from './database';
import { ITEM_SELECT_LIST } from './itemColumns';
import { PAGE_SIZE } from './itemPages';
import { ERP_ITEM_CONDITION } from './syncQueue';

export type SyncIssueKind = 'failed' | 'excluded';

const ISSUE_CONDITIONS: Record<SyncIssueKind, string> = {
  failed: `${ERP_ITEM_CONDITION} AND syncState = 'failed'`,
  excluded: 'sessionId = ? AND (baselineQty IS NULL OR uploadRestriction IS NOT NULL)',
};

/** Returns one page of the items after `afterPosition`, in file order. */
export function listSyncIssues(
  reader: SqlReader,
  sessionId: string,
  kind: SyncIssueKind,
  afterPosition: number,
): Promise<Item[]> {
  return reader.getAll(
    `SELECT ${ITEM_SELECT_LIST} FROM items WHERE ${ISSUE_CONDITIONS[kind]} AND position > ? ORDER BY position LIMIT ?`,
    [sessionId, afterPosition, PAGE_SIZE],
  );
}
