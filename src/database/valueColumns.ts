import type { Item } from '../domain/item';
import { getItemValue, type StockValue } from '../domain/money';

export const VALUE_COLUMN_SOURCES: readonly (keyof Item)[] = ['expectedQty', 'countedQty', 'unitCost'];
export const VALUE_COLUMNS = ['countedValueHigh', 'countedValueLow', 'valueKeyHigh', 'valueKeyLow'] as const;

export type ValueColumns = Record<(typeof VALUE_COLUMNS)[number], number>;

// A StockValue can exceed SQLite's 64-bit integer, so it is stored as high × VALUE_BASE + low.
// Each part is a safe integer, and the sum of a part over 900,000 of the largest values still fits in 64 bits.
const VALUE_BASE = 1_000_000_000_000n;

const ZERO_VALUE_COLUMNS: ValueColumns = { countedValueHigh: 0, countedValueLow: 0, valueKeyHigh: 0, valueKeyLow: 0 };

/** The value key is the negated magnitude of the variance value, so the largest amount is first in index order. */
export function getValueColumns(item: Item): ValueColumns {
  const itemValue = getItemValue(item);
  if (!itemValue) return ZERO_VALUE_COLUMNS;
  const { countedValue, varianceValue } = itemValue;
  const valueKey = varianceValue < 0n ? varianceValue : -varianceValue;
  return {
    countedValueHigh: Number(countedValue / VALUE_BASE),
    countedValueLow: Number(countedValue % VALUE_BASE),
    valueKeyHigh: Number(valueKey / VALUE_BASE),
    valueKeyLow: Number(valueKey % VALUE_BASE),
  };
}

export function joinValueParts(high: string, low: string): StockValue {
  return BigInt(high) * VALUE_BASE + BigInt(low);
}
