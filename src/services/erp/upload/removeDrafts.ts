import type { OdooClient } from '../../../api/odooClient';
import { clearDraft } from '../../../api/stockWrites';
import type { ErpItem } from '../../../domain/erpItem';
import { NO_UNCONFIRMED_WRITE } from '../../../domain/syncState';
import { getOwnDraft } from '../../../domain/uploadPlan';
import type { GroupContext } from './groupContext';
import { storeResults, type ItemResult } from './itemResults';
import { fetchItemQuants } from './readStock';
import { sendWrites } from './sendWrites';

interface OwnDrafts {
  item: ErpItem;
  quantIds: number[];
}

/** Removes the drafts of items that were reset. A draft that someone has since changed in the ERP is kept. */
export async function removeDrafts(context: GroupContext, items: readonly ErpItem[]): Promise<void> {
  const { client } = context;
  await sendWrites(context, await fetchOwnDrafts(client, items), async ({ quantIds }) => {
    for (const quantId of quantIds) await clearDraft(client, quantId);
  });

  const removedDrafts = (await fetchOwnDrafts(client, items)).filter(({ quantIds }) => quantIds.length === 0);
  await storeResults(context, removedDrafts.map(buildRemovedResult));
}

async function fetchOwnDrafts(client: OdooClient, items: readonly ErpItem[]): Promise<OwnDrafts[]> {
  const getQuants = await fetchItemQuants(client, items);
  return items.map((item) => {
    const quants = getQuants(item).filter((quant) => getOwnDraft(item, quant) !== null);
    return { item, quantIds: quants.map(({ id }) => id) };
  });
}

function buildRemovedResult({ item }: OwnDrafts): ItemResult {
  return { item, serverState: { ...NO_UNCONFIRMED_WRITE, draftQty: null }, outcome: { syncState: 'none' } };
}
