/** An integer number of thousandths of a unit, so that sums and comparisons are exact. */
export type Quantity = number;

export const QUANTITY_DECIMAL_COUNT = 3;
export const QUANTITY_SCALE = 10 ** QUANTITY_DECIMAL_COUNT;
export const ONE_UNIT: Quantity = QUANTITY_SCALE;
export const MAX_QUANTITY: Quantity = 9_999_999 * QUANTITY_SCALE;

export function toQuantity(units: number): Quantity {
  return Math.round(units * QUANTITY_SCALE);
}

export function toUnits(quantity: Quantity): number {
  return quantity / QUANTITY_SCALE;
}

export function isQuantityInRange(quantity: Quantity): boolean {
  return Number.isInteger(quantity) && quantity >= 0 && quantity <= MAX_QUANTITY;
}
