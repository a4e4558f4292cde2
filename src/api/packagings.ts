import { isQuantityInRange, toQuantity, type Quantity } from '../domain/quantity';
import type { OdooClient } from './odooClient';
import { isUnknownModelError } from './odooErrors';
import type { ErpProduct } from './products';
import { fetchRecords, searchRecords, type DomainCondition } from './records';
import { readNumber, readOptionalId, readReference, readText } from './responseValues';

/** A barcode that stands for a whole pack. */
export interface ErpPackaging {
  productId: number | null;
  barcode: string;
  /** In the product's unit. */
  packQty: Quantity;
}

const HAS_BARCODE: DomainCondition = ['barcode', '!=', false];

export async function fetchPackagings(client: OdooClient, products: readonly ErpProduct[]): Promise<ErpPackaging[]> {
  try {
    const packagings =
      client.majorVersion >= 19 ? await fetchUnitPackagings(client, products) : await fetchQuantityPackagings(client);
    return packagings.filter(({ barcode, packQty }) => barcode !== '' && packQty > 0 && isQuantityInRange(packQty));
  } catch (error) {
    // The model changed between two major versions, so an intermediate Odoo Online release can lack the expected one.
    if (isUnknownModelError(error)) return [];
    throw error;
  }
}

function fetchQuantityPackagings(client: OdooClient): Promise<ErpPackaging[]> {
  return searchRecords(client, {
    model: 'product.packaging',
    domain: [HAS_BARCODE],
    fields: ['product_id', 'barcode', 'qty'],
    parseRecord: (record) => ({
      productId: readOptionalId(record.product_id),
      barcode: readText(record.barcode).trim(),
      packQty: toQuantity(readNumber(record.qty)),
    }),
  });
}

/** From version 19 a pack is a unit of measure. Its size is the ratio of its factor to that of the product's unit. */
async function fetchUnitPackagings(client: OdooClient, products: readonly ErpProduct[]): Promise<ErpPackaging[]> {
  const packagings = await searchRecords(client, {
    model: 'product.uom',
    domain: [HAS_BARCODE],
    fields: ['product_id', 'barcode', 'uom_id'],
    parseRecord: (record) => ({
      productId: readReference(record.product_id).id,
      barcode: readText(record.barcode).trim(),
      unit: readReference(record.uom_id),
    }),
  });
  if (packagings.length === 0) return [];

  const unitIds = new Set([...packagings, ...products].map(({ unit }) => unit.id));
  const units = await fetchRecords(client, 'uom.uom', [...unitIds], ['factor']);
  const factorsByUnitId = new Map(units.map((unit) => [readNumber(unit.id), readNumber(unit.factor)]));
  const factorsByProductId = new Map(products.map(({ id, unit }) => [id, factorsByUnitId.get(unit.id)]));

  return packagings.flatMap(({ productId, barcode, unit }) => {
    const packFactor = factorsByUnitId.get(unit.id);
    const productFactor = factorsByProductId.get(productId);
    return packFactor && productFactor ? { productId, barcode, packQty: toQuantity(packFactor / productFactor) } : [];
  });
}
