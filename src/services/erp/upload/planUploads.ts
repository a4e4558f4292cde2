import { fetchTracking } from '../../../api/products';
import { fetchLastMoveId } from '../../../api/stockReads';
import { mergeDuplicateQuants } from '../../../api/stockWrites';
import type { CountedErpItem } from '../../../domain/erpItem';
import { hasDuplicateQuants } from '../../../domain/erpStock';
import { planUpload, type UploadPlan } from '../../../domain/uploadPlan';
import { fetchAppliedDraftItemIds } from './fetchAppliedDraftItemIds';
import type { GroupContext } from './groupContext';
import { buildFailure, storeResults, type ItemResult } from './itemResults';
import { fetchItemQuants, listProductIds } from './readStock';

/** The read before a draft or an apply. It fails the items that cannot be written, and returns plans for the rest. */
export async function planUploads(context: GroupContext, items: readonly CountedErpItem[]): Promise<UploadPlan[]> {
  const { client } = context;
  const trackingByProductId = await fetchTracking(client, listProductIds(items));
  const lastMoveId = await fetchLastMoveId(client);
  let getQuants = await fetchItemQuants(client, items);
  if (items.some((item) => hasDuplicateQuants(getQuants(item)))) {
    await mergeDuplicateQuants(client);
    getQuants = await fetchItemQuants(client, items);
  }
  const appliedDraftItemIds = await fetchAppliedDraftItemIds(client, items, getQuants);

  const plans: UploadPlan[] = [];
  const failures: ItemResult[] = [];
  for (const item of items) {
    const isTracked = trackingByProductId.get(item.erpProductId);
    const isDraftApplied = appliedDraftItemIds.has(item.id);
    const planOrReason =
      isTracked === undefined
        ? 'product_missing'
        : planUpload(item, { isTracked, quants: getQuants(item), isDraftApplied, lastMoveId }, client.decimalCount);
    if (typeof planOrReason === 'string') failures.push(buildFailure(item, planOrReason));
    else plans.push(planOrReason);
  }
  await storeResults(context, failures);
  return plans;
}
