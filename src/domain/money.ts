import { getMinorUnitDigitCount } from './currency';
import { QUANTITY_DECIMAL_COUNT } from './quantity';
import type { ItemQuantities } from './variance';

/** The cost of one unit, as an integer number of millionths of the session currency's major unit. */
export type UnitCost = number;

/** `Quantity` × `UnitCost`, unrounded: billionths of the major unit. The largest product has 25 digits. */
export type StockValue = bigint;

/** A rounded amount, in the minor unit of the session currency. */
export type MinorUnits = bigint;

export const UNIT_COST_DECIMAL_COUNT = 6;
export const UNIT_COST_SCALE = 10 ** UNIT_COST_DECIMAL_COUNT;
export const MAX_UNIT_COST: UnitCost = 999_999_999 * UNIT_COST_SCALE;

const STOCK_VALUE_DECIMAL_COUNT = QUANTITY_DECIMAL_COUNT + UNIT_COST_DECIMAL_COUNT;

interface ItemValue {
  countedValue: StockValue;
  /** Negative for a shortage. */
  varianceValue: StockValue;
}

/** The sums over the counted items of a session that have a cost. */
export interface ValueTotals {
  /** Zero or negative. */
  shortageValue: StockValue;
  surplusValue: StockValue;
  countedValue: StockValue;
  /** Pending items are included in both item counts. */
  costedItemCount: number;
  uncostedItemCount: number;
}

export interface ValueSummary {
  shortage: MinorUnits;
  surplus: MinorUnits;
  net: MinorUnits;
  counted: MinorUnits;
  uncostedItemCount: number;
}

export function toUnitCost(amount: number): UnitCost {
  return Math.round(amount * UNIT_COST_SCALE);
}

/** Returns `null` for an item that is pending or has no cost. */
export function getItemValue(item: ItemQuantities & { unitCost: UnitCost | null }): ItemValue | null {
  if (item.countedQty === null || item.unitCost === null) return null;
  const unitCost = BigInt(item.unitCost);
  return {
    countedValue: BigInt(item.countedQty) * unitCost,
    varianceValue: BigInt(item.countedQty - item.expectedQty) * unitCost,
  };
}

/** Rounds half away from zero, so a shortage and a surplus of the same size have the same magnitude. */
export function toMinorUnits(value: StockValue, currencyCode: string): MinorUnits {
  const divisor = BigInt(10 ** (STOCK_VALUE_DECIMAL_COUNT - getMinorUnitDigitCount(currencyCode)));
  const roundingOffset = (value < 0n ? -divisor : divisor) / 2n;
  return (value + roundingOffset) / divisor;
}

/** Rounds each total once. `net` is the sum of the rounded figures. Returns `null` when no item has a cost. */
export function getValueSummary(totals: ValueTotals, currencyCode: string): ValueSummary | null {
  if (totals.costedItemCount === 0) return null;
  const shortage = toMinorUnits(totals.shortageValue, currencyCode);
  const surplus = toMinorUnits(totals.surplusValue, currencyCode);
  return {
    shortage,
    surplus,
    net: shortage + surplus,
    counted: toMinorUnits(totals.countedValue, currencyCode),
    uncostedItemCount: totals.uncostedItemCount,
  };
}
