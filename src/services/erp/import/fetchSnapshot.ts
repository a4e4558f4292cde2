import { fetchLocations } from '../../../api/locations';
import type { OdooClient } from '../../../api/odooClient';
import { fetchPackagings, type ErpPackaging } from '../../../api/packagings';
import { fetchCurrencyCode, fetchProducts, type ErpProduct } from '../../../api/products';
import { fetchQuants } from '../../../api/stockReads';
import { buildLocationTree, type ErpLocation } from '../../../domain/erpLocations';
import type { Quant } from '../../../domain/erpStock';
import { AppError } from '../../../domain/errors';
import { groupBy } from '../../../domain/groupBy';

export interface CompanyCatalog {
  currencyCode: string | null;
  productsById: Map<number, ErpProduct>;
  activeProducts: ErpProduct[];
}

export interface LocationStock {
  location: ErpLocation;
  catalog: CompanyCatalog;
  quantsByProductId: Map<number, Quant[]>;
}

/** Everything that an import reads from the ERP, before anything is stored. */
export interface ErpSnapshot {
  /** In the order of the location tree. */
  stocks: LocationStock[];
  /** The currency of the first location's company. */
  currencyCode: string | null;
  packagings: ErpPackaging[];
}

export async function fetchSnapshot(
  client: OdooClient,
  selectedLocationIds: readonly number[],
  onPage: () => void,
): Promise<ErpSnapshot> {
  const selectedIds = new Set(selectedLocationIds);
  const locations = buildLocationTree(await fetchLocations(client)).filter(({ id }) => selectedIds.has(id));
  if (locations.length === 0) throw new AppError('erp_locations_missing', 'No selected location is in the ERP');

  const catalogsByCompanyId = new Map<number, CompanyCatalog>();
  const catalogLocations: Omit<LocationStock, 'quantsByProductId'>[] = [];
  for (const location of locations) {
    const companyId = location.companyId ?? client.defaultCompanyId;
    const catalog = catalogsByCompanyId.get(companyId) ?? (await fetchCatalog(client, companyId, onPage));
    catalogsByCompanyId.set(companyId, catalog);
    catalogLocations.push({ location, catalog });
  }

  const quants = await fetchQuants(client, { locationIds: locations.map(({ id }) => id), onPage });
  const quantsByLocationId = groupBy(quants, (quant) => quant.erpLocationId);
  const stocks = catalogLocations.map(({ location, catalog }): LocationStock => {
    const locationQuants = quantsByLocationId.get(location.id) ?? [];
    return { location, catalog, quantsByProductId: groupBy(locationQuants, (quant) => quant.erpProductId) };
  });

  const products = [...catalogsByCompanyId.values()].flatMap(({ productsById }) => [...productsById.values()]);
  const packagings = await fetchPackagings(client, products);
  return { stocks, packagings, currencyCode: stocks[0]?.catalog.currencyCode ?? null };
}

async function fetchCatalog(client: OdooClient, companyId: number, onPage: () => void): Promise<CompanyCatalog> {
  const products = await fetchProducts(client, companyId, onPage);
  return {
    currencyCode: await fetchCurrencyCode(client, companyId),
    productsById: new Map(products.map((product) => [product.id, product])),
    activeProducts: products.filter((product) => !product.isArchived),
  };
}
