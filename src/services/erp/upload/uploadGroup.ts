import { isCountedErpItem, type ErpItem } from '../../../domain/erpItem';
import { applyCounts } from './applyCounts';
import type { GroupContext } from './groupContext';
import { buildFailure, reloadQueuedItems, storeResults } from './itemResults';
import { recoverAppliedItems } from './recoverAppliedItems';
import { removeDrafts } from './removeDrafts';
import { sendDrafts } from './sendDrafts';

const MAX_RESTART_COUNT = 2;

/** Uploads queued items of one company. Each unconfirmed write goes through recovery before it is repeated. */
export async function uploadGroup(context: GroupContext, queuedItems: readonly ErpItem[]): Promise<void> {
  let items = await recoverAppliedItems(context, queuedItems);
  for (let restartCount = 0; items.length > 0 && restartCount <= MAX_RESTART_COUNT; restartCount++) {
    await sendItems(context, items);
    items = await recoverAppliedItems(context, await reloadQueuedItems(context, items));
  }
  const failures = items.map((item) => buildFailure(item, 'unconfirmed'));
  await storeResults(context, failures);
}

async function sendItems(context: GroupContext, items: readonly ErpItem[]): Promise<void> {
  const resetItems = items.filter((item) => item.countedQty === null);
  const countedItems = items.filter(isCountedErpItem);
  const draftItems = countedItems.filter((item) => item.syncMode !== 'apply');
  const applyItems = countedItems.filter((item) => item.syncMode === 'apply');

  if (resetItems.length > 0) await removeDrafts(context, resetItems);
  if (draftItems.length > 0) await sendDrafts(context, draftItems);
  if (applyItems.length > 0) await applyCounts(context, applyItems);
}
