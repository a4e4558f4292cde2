import type { ErpProduct } from '../../../api/products';
import { getUploadRestriction, sumQuants, toExpectedQuantity, type StockReference } from '../../../domain/erpStock';
import { AppError } from '../../../domain/errors';
import { groupBy } from '../../../domain/groupBy';
import type { Item, LinkedBarcode } from '../../../domain/item';
import { sortBy } from '../../../domain/sortBy';
import { getSortKey } from '../../../domain/text';
import { MAX_ROW_COUNT } from '../../spreadsheet/limits';
import type { ErpSnapshot, LocationStock } from './fetchSnapshot';

/** `stocked` imports a product only at the locations where it has stock. */
export type ProductScope = 'all' | 'stocked';

export const IMPORTED_FIELDS = [
  'sku',
  'name',
  'barcode',
  'unit',
  'locationName',
  'unitCost',
  'expectedQty',
  'baselineQty',
  'uploadRestriction',
] as const;

export type NewErpItem = Pick<Item, (typeof IMPORTED_FIELDS)[number]> & StockReference;

export function assertItemLimit(itemCount: number, scope: ProductScope): void {
  if (itemCount <= MAX_ROW_COUNT) return;
  throw new AppError(
    scope === 'all' ? 'erp_too_many_items' : 'erp_too_many_stocked_items',
    `itemCount=${itemCount} exceeds ${MAX_ROW_COUNT} with scope=${scope}`,
    { parameters: { itemCount, maxItemCount: MAX_ROW_COUNT } },
  );
}

/** Returns the items by location and then by name. The limit is checked first, because there can be millions. */
export function buildErpItems(snapshot: ErpSnapshot, scope: ProductScope): NewErpItem[] {
  const productLists = snapshot.stocks.flatMap((stock) => selectProductLists(stock, scope));
  const itemCount = productLists.reduce((sum, products) => sum + products.length, 0);
  assertItemLimit(itemCount, scope);

  return snapshot.stocks.flatMap((stock) => {
    const products = sortByName(selectProductLists(stock, scope).flat());
    return products.map((product) => buildErpItem(snapshot, stock, product));
  });
}

export function buildErpItem(snapshot: ErpSnapshot, stock: LocationStock, product: ErpProduct): NewErpItem {
  const quants = stock.quantsByProductId.get(product.id) ?? [];
  const baselineQty = sumQuants(quants);
  const isSessionCurrency = snapshot.currencyCode !== null && stock.catalog.currencyCode === snapshot.currencyCode;
  return {
    erpProductId: product.id,
    erpLocationId: stock.location.id,
    sku: product.sku,
    name: product.name,
    barcode: product.barcode,
    unit: product.unit.label,
    locationName: stock.location.name,
    unitCost: isSessionCurrency ? product.unitCost : null,
    expectedQty: toExpectedQuantity(baselineQty),
    baselineQty,
    uploadRestriction: getUploadRestriction(product.isTracked, quants),
  };
}

export function buildPackBarcodes(snapshot: ErpSnapshot, items: readonly Item[]): LinkedBarcode[] {
  const packagingsByProductId = groupBy(snapshot.packagings, (packaging) => packaging.productId);
  return items.flatMap(({ id: itemId, erpProductId }) =>
    (packagingsByProductId.get(erpProductId) ?? []).map(({ barcode, packQty }) => ({ itemId, barcode, packQty })),
  );
}

/** The lists are not concatenated, so that counting them does not copy the catalog for each location. */
function selectProductLists(stock: LocationStock, scope: ProductScope): ErpProduct[][] {
  const stockedProducts = listStockedProducts(stock);
  if (scope === 'stocked') return [stockedProducts];
  return [stock.catalog.activeProducts, stockedProducts.filter((product) => product.isArchived)];
}

function listStockedProducts({ catalog, quantsByProductId }: LocationStock): ErpProduct[] {
  return [...quantsByProductId]
    .filter(([, quants]) => quants.some((quant) => quant.units !== 0))
    .flatMap(([productId]) => catalog.productsById.get(productId) ?? []);
}

function sortByName(products: readonly ErpProduct[]): ErpProduct[] {
  return sortBy(products, ({ id, name }) => getSortKey(`${name}\t${id}`));
}
