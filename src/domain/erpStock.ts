import { groupBy } from './groupBy';
import { QUANTITY_DECIMAL_COUNT, toQuantity, type Quantity } from './quantity';
import type { UploadRestriction } from './syncState';

/** Identifies an item in the ERP. */
export interface StockReference {
  erpProductId: number;
  erpLocationId: number;
}

/** One stock row in the ERP. Lots, packages, owners and duplicates give an item several. */
export interface Quant extends StockReference {
  id: number;
  /** Signed and unrounded, because the ERP can store more decimals than a `Quantity`. */
  units: number;
  lotId: number | null;
  packageId: number | null;
  ownerId: number | null;
  draftQty: Quantity | null;
}

export type QuantLookup = (reference: StockReference) => Quant[];

export function getStockKey({ erpProductId, erpLocationId }: StockReference): string {
  return `${erpProductId}:${erpLocationId}`;
}

export function createQuantLookup(quants: readonly Quant[]): QuantLookup {
  const quantsByKey = groupBy(quants, getStockKey);
  return (reference) => quantsByKey.get(getStockKey(reference)) ?? [];
}

export function sumQuants(quants: readonly Quant[]): Quantity {
  return toQuantity(quants.reduce((sum, quant) => sum + quant.units, 0));
}

/** The ERP allows negative stock, whereas `expectedQty` does not. */
export function toExpectedQuantity(erpQty: Quantity): Quantity {
  return Math.max(erpQty, 0);
}

/** Omits the rows that an emptied lot, package or owner leaves behind. */
export function listAttributableQuants(quants: readonly Quant[]): Quant[] {
  return quants.filter((quant) => quant.units !== 0 || (quant.lotId ?? quant.packageId ?? quant.ownerId) === null);
}

function countDistinctQuants(quants: readonly Quant[]): number {
  return new Set(quants.map(({ lotId, packageId, ownerId }) => `${lotId}:${packageId}:${ownerId}`)).size;
}

export function hasDuplicateQuants(quants: readonly Quant[]): boolean {
  const attributableQuants = listAttributableQuants(quants);
  return countDistinctQuants(attributableQuants) < attributableQuants.length;
}

/** A lot can outlive its product's tracking. A write without that lot would add to the stock instead of replacing it. */
export function getUploadRestriction(isTracked: boolean, quants: readonly Quant[]): UploadRestriction | null {
  const attributableQuants = listAttributableQuants(quants);
  if (isTracked || attributableQuants.some((quant) => quant.lotId !== null)) return 'tracked';
  return countDistinctQuants(attributableQuants) > 1 ? 'several_packages' : null;
}

/** Rounds half up to the number of decimals that the ERP stores. */
export function roundQuantity(quantity: Quantity, decimalCount: number): Quantity {
  const step = 10 ** Math.max(QUANTITY_DECIMAL_COUNT - decimalCount, 0);
  return Math.round(quantity / step) * step;
}
