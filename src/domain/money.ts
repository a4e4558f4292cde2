/** The cost of one unit, as an integer number of millionths of the session currency's major unit. */
export type UnitCost = number;

export const UNIT_COST_DECIMAL_COUNT = 6;
export const UNIT_COST_SCALE = 10 ** UNIT_COST_DECIMAL_COUNT;
export const MAX_UNIT_COST: UnitCost = 999_999_999 * UNIT_COST_SCALE;

export function toUnitCost(amount: number): UnitCost {
  return Math.round(amount * UNIT_COST_SCALE);
}
