import { markDraftOutdated, writeDraft } from '../../../api/stockWrites';
import type { CountedErpItem } from '../../../domain/erpItem';
import { listAttributableQuants } from '../../../domain/erpStock';
import { NO_UNCONFIRMED_WRITE } from '../../../domain/syncState';
import type { UploadPlan } from '../../../domain/uploadPlan';
import type { GroupContext } from './groupContext';
import { getPlannedServerState, storeResults, type ItemResult } from './itemResults';
import { planUploads } from './planUploads';
import { fetchItemQuants } from './readStock';
import { sendWrites } from './sendWrites';

/** Items that the read-back does not confirm stay queued. */
export async function sendDrafts(context: GroupContext, items: readonly CountedErpItem[]): Promise<void> {
  const { client } = context;
  const plans = await planUploads(context, items);
  await storeResults(context, plans.map(buildUnconfirmedResult));

  const sentPlans = await sendWrites(context, plans, async (plan) => {
    const quantId = await writeDraft(client, plan);
    if (plan.hasStockMoved) await markDraftOutdated(client, quantId, plan);
  });
  if (sentPlans.length === 0) return;

  // On /jsonrpc a concurrent update makes `create` drop the count and report success, with an empty duplicate row.
  const getQuants = await fetchItemQuants(client, items);
  const confirmedPlans = sentPlans.filter(({ item, targetQty }) => {
    const [quant, ...otherQuants] = listAttributableQuants(getQuants(item));
    return quant?.draftQty === targetQty && otherQuants.length === 0;
  });
  await storeResults(context, confirmedPlans.map(buildSentResult));
}

function buildUnconfirmedResult(plan: UploadPlan): ItemResult {
  const serverState = { ...getPlannedServerState(plan), unconfirmedQty: plan.targetQty, idempotencyKey: null };
  return { item: plan.item, serverState };
}

function buildSentResult({ item, targetQty }: UploadPlan): ItemResult {
  return { item, serverState: { ...NO_UNCONFIRMED_WRITE, draftQty: targetQty }, outcome: { syncState: 'draft_sent' } };
}
