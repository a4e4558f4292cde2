import type { OdooClient } from '../../../api/odooClient';
import { fetchQuants } from '../../../api/stockReads';
import type { ErpItem } from '../../../domain/erpItem';
import { createQuantLookup, type QuantLookup } from '../../../domain/erpStock';

export function listProductIds(items: readonly ErpItem[]): number[] {
  return [...new Set(items.map((item) => item.erpProductId))];
}

export async function fetchItemQuants(client: OdooClient, items: readonly ErpItem[]): Promise<QuantLookup> {
  const locationIds = [...new Set(items.map((item) => item.erpLocationId))];
  return createQuantLookup(await fetchQuants(client, { locationIds, productIds: listProductIds(items) }));
}
