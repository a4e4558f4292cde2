import { applyQuantity, clearDraft, writeDraft } from '../../../api/stockWrites';
import type { CountedErpItem } from '../../../domain/erpItem';
import { roundQuantity, sumQuants } from '../../../domain/erpStock';
import type { UploadPlan } from '../../../domain/uploadPlan';
import type { GroupContext } from './groupContext';
import {
  buildFailure,
  getAppliedServerState,
  getPlannedServerState,
  storeResults,
  type ItemResult,
} from './itemResults';
import { planUploads } from './planUploads';
import { fetchItemQuants } from './readStock';
import { sendWrites } from './sendWrites';

interface ApplyPlan extends UploadPlan {
  idempotencyKey: string;
}

/** Items that the read-back does not confirm stay queued with their `idempotencyKey`, for recovery. */
export async function applyCounts(context: GroupContext, items: readonly CountedErpItem[]): Promise<void> {
  const { client } = context;
  const allPlans = await planUploads(context, items);
  const conflicts = allPlans.filter((plan) => plan.hasStockMoved);
  const newKey = `Count ${context.random.generateId()}`;
  const plans = allPlans.filter((plan) => !plan.hasStockMoved).map((plan) => addIdempotencyKey(plan, newKey));
  await storeResults(context, [...conflicts.map(buildConflictResult), ...plans.map(buildUnconfirmedResult)]);

  const sentPlans = await sendWrites(context, plans, async (plan) => {
    // Parallel copies of an apply would each insert a row. After a draft, they all update the same one.
    if (!plan.quant) await writeDraft(client, plan);
    await applyQuantity(client, plan, plan.idempotencyKey);
  });
  if (sentPlans.length === 0) return;

  const getQuants = await fetchItemQuants(client, items);
  const confirmedPlans = sentPlans.filter(
    ({ item, targetQty }) => roundQuantity(sumQuants(getQuants(item)), client.decimalCount) === targetQty,
  );
  // From version 17, an unchanged quantity leaves an earlier draft pending. An item is applied only once that is gone.
  const appliedPlans = await sendWrites(context, confirmedPlans, async ({ item }) => {
    for (const quant of getQuants(item)) {
      if (quant.draftQty !== null) await clearDraft(client, quant.id);
    }
  });
  await storeResults(context, appliedPlans.map(buildAppliedResult));
}

/** A repeated attempt keeps its key. An edited count gets a new one, so that a move proves only one quantity. */
function addIdempotencyKey(plan: UploadPlan, newKey: string): ApplyPlan {
  const earlierKey = plan.item.unconfirmedQty === plan.targetQty ? plan.item.idempotencyKey : null;
  return { ...plan, idempotencyKey: earlierKey ?? newKey };
}

function buildConflictResult(plan: UploadPlan): ItemResult {
  const failure = buildFailure(plan.item, 'stock_moved', { conflictQty: plan.currentQty });
  return { ...failure, serverState: getPlannedServerState(plan) };
}

function buildUnconfirmedResult(plan: ApplyPlan): ItemResult {
  const { item, quant, targetQty, idempotencyKey } = plan;
  const serverState = { ...getPlannedServerState(plan), unconfirmedQty: targetQty, idempotencyKey };
  // Without a quant a draft is sent first, and an interruption can leave it behind.
  return { item, serverState: quant ? serverState : { ...serverState, draftQty: targetQty } };
}

function buildAppliedResult({ item, targetQty }: UploadPlan): ItemResult {
  return { item, serverState: getAppliedServerState(targetQty), outcome: { syncState: 'applied' } };
}
