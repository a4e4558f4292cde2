import { toUnits } from '../domain/quantity';
import type { UploadPlan } from '../domain/uploadPlan';
import type { OdooClient } from './odooClient';
import { readArray, readNumber } from './responseValues';

const QUANT_MODEL = 'stock.quant';

export interface CompanyClient extends OdooClient {
  /** The company of the locations that are written. `null` for locations without one. */
  companyId: number | null;
}

/** Without `inventory_mode`, `create` inserts a second row instead of updating the existing one. */
function getWriteContext({ companyId }: CompanyClient): Record<string, unknown> {
  return { inventory_mode: true, allowed_company_ids: companyId === null ? undefined : [companyId] };
}

/** Without the package and owner of the existing row, the count would be added beside it. */
function getRowIdentity({ item, quant }: UploadPlan): Record<string, unknown> {
  return {
    product_id: item.erpProductId,
    location_id: item.erpLocationId,
    package_id: quant?.packageId ?? undefined,
    owner_id: quant?.ownerId ?? undefined,
  };
}

/** Stores the target as a count to review, replacing any earlier one. Resolves to the id of the quant. */
export async function writeDraft(client: CompanyClient, plan: UploadPlan): Promise<number> {
  const row = { ...getRowIdentity(plan), inventory_quantity: toUnits(plan.targetQty) };
  const quantIds = await client.callMethod({
    model: QUANT_MODEL,
    method: 'create',
    positionalArguments: { vals_list: [row] },
    keywordArguments: { context: getWriteContext(client) },
  });
  return readNumber(readArray(quantIds)[0]);
}

/** Stores the difference from the baseline, which makes Odoo show its conflict dialog to the reviewer. */
export async function markDraftOutdated(client: CompanyClient, quantId: number, plan: UploadPlan): Promise<void> {
  const values = { inventory_diff_quantity: toUnits(plan.targetQty - plan.baselineQty) };
  await client.callMethod({
    model: QUANT_MODEL,
    method: 'write',
    positionalArguments: { ids: [quantId], vals: values },
    keywordArguments: { context: getWriteContext(client) },
  });
}

/**
 * Sets the stock to the target in one transaction, so a repeated request gives the same quantity.
 * `action_apply_inventory` must never replace this: when it is repeated or finds no draft, it sets the stock to 0.
 */
export async function applyQuantity(client: CompanyClient, plan: UploadPlan, idempotencyKey: string): Promise<void> {
  const row = { ...getRowIdentity(plan), inventory_quantity_auto_apply: toUnits(plan.targetQty) };
  await client.callMethod({
    model: QUANT_MODEL,
    method: 'create',
    positionalArguments: { vals_list: [row] },
    keywordArguments: { context: { ...getWriteContext(client), inventory_name: idempotencyKey } },
  });
}

/** Despite its name, the method of versions 15 and 16 also removes the draft and leaves the stock unchanged. */
export async function clearDraft(client: CompanyClient, quantId: number): Promise<void> {
  await client.callMethod({
    model: QUANT_MODEL,
    method: client.majorVersion >= 17 ? 'action_clear_inventory_quantity' : 'action_set_inventory_quantity_to_zero',
    positionalArguments: { ids: [quantId] },
    keywordArguments: { context: getWriteContext(client) },
  });
}

/** Runs the action behind Odoo's own count screen, which merges duplicate quants in the whole database. */
export async function mergeDuplicateQuants(client: OdooClient): Promise<void> {
  await client.callMethod({ model: QUANT_MODEL, method: 'action_view_inventory' });
}
