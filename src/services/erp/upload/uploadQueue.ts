import { fetchLocations } from '../../../api/locations';
import type { OdooClient } from '../../../api/odooClient';
import { splitIntoBatches } from '../../../database/bulkWrites';
import type { Database } from '../../../database/database';
import { listItemsByIds } from '../../../database/items';
import { getSession, getWritableSession, updateSession } from '../../../database/sessions';
import { listQueueEntries } from '../../../database/syncQueue';
import { isErpItem } from '../../../domain/erpItem';
import { groupBy } from '../../../domain/groupBy';
import type { Item } from '../../../domain/item';
import type { ProgressOptions } from '../../../domain/progress';
import type { Timestamp } from '../../../domain/time';
import type { ServiceContext } from '../../context';
import { assertSessionServer } from '../connection';
import { runWithSyncLock } from '../syncLock';
import type { GroupContext } from './groupContext';
import { buildFailure, storeResults } from './itemResults';
import { uploadGroup } from './uploadGroup';

// Movement between a group's first read and its last write is undetected, so a group is small.
const GROUP_ITEM_COUNT = 25;

type UploadContext = Pick<ServiceContext, 'database' | 'clock' | 'random'>;

export interface UploadListeners extends Pick<ProgressOptions, 'onProgress'> {
  /** Called when the results of a group of items are in the database. */
  onGroupStored?: () => void;
}

interface UploadRequest extends UploadListeners {
  sessionId: string;
  /** The queued items to send. `null` sends the whole queue. */
  itemIds: readonly string[] | null;
}

export interface UploadTotals {
  syncedCount: number;
  failedCount: number;
}

/** Sends queued items one after another. It rejects at the first error that concerns more than one item. */
export function uploadQueue(context: UploadContext, client: OdooClient, request: UploadRequest): Promise<UploadTotals> {
  return runWithSyncLock(context.database, async () => {
    assertSessionServer(await getSession(context.database, request.sessionId), client.account);
    return uploadGroups(context, client, request);
  });
}

async function uploadGroups(
  { database, clock, random }: UploadContext,
  client: OdooClient,
  { sessionId, itemIds, onProgress, onGroupStored }: UploadRequest,
): Promise<UploadTotals> {
  // Odoo accepts writes to an archived location, so the locations are read again before each upload.
  const companyIdsByLocationId = new Map((await fetchLocations(client)).map(({ id, companyId }) => [id, companyId]));
  const requestedIds = itemIds && new Set(itemIds);
  const entries = (await listQueueEntries(database, sessionId)).filter(({ id }) => requestedIds?.has(id) ?? true);
  const onItemSent = createProgressReporter(entries.length, onProgress);
  const totals: UploadTotals = { syncedCount: 0, failedCount: 0 };

  const entriesByCompanyId = groupBy(entries, ({ erpLocationId }) => companyIdsByLocationId.get(erpLocationId));
  for (const [companyId, companyEntries] of entriesByCompanyId) {
    const companyClient = { ...client, companyId: companyId ?? null };
    const groupContext: GroupContext = { database, random, sessionId, onItemSent, client: companyClient };
    const companyItemIds = companyEntries.map(({ id }) => id);

    for (const groupIds of splitIntoBatches(companyItemIds, GROUP_ITEM_COUNT)) {
      const items = (await listItemsByIds(database, groupIds)).filter((item) => item.syncState === 'queued');
      if (companyId === undefined) await failMissingLocations(groupContext, items);
      else await uploadGroup(groupContext, items.filter(isErpItem));

      const uploadedItems = await listItemsByIds(database, groupIds);
      totals.syncedCount += uploadedItems.filter(isSynced).length;
      totals.failedCount += uploadedItems.filter((item) => item.syncState === 'failed').length;
      await storeSyncTime(database, sessionId, clock.getTime());
      groupIds.forEach(onItemSent);
      onGroupStored?.();
    }
  }
  return totals;
}

function storeSyncTime(database: Database, sessionId: string, erpLastSyncAt: Timestamp): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await updateSession(transaction, { ...(await getWritableSession(transaction, sessionId)), erpLastSyncAt });
  });
}

function failMissingLocations(context: GroupContext, items: readonly Item[]): Promise<void> {
  const failures = items.map((item) => buildFailure(item, 'location_missing'));
  return storeResults(context, failures);
}

function isSynced({ syncState, countedQty }: Item): boolean {
  return syncState === 'draft_sent' || syncState === 'applied' || (syncState === 'none' && countedQty === null);
}

/** An item that is sent again does not advance the progress twice. */
function createProgressReporter(itemCount: number, onProgress: UploadRequest['onProgress']): (itemId: string) => void {
  const sentIds = new Set<string>();
  return (itemId) => {
    if (sentIds.has(itemId)) return;
    sentIds.add(itemId);
    onProgress?.(sentIds.size / itemCount);
  };
}
