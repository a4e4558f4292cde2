import fc from 'fast-check';

import { getItemValue, getValueSummary, toMinorUnits, toUnitCost } from './money';
import { toQuantity } from './quantity';

const EMPTY_TOTALS = {
  shortageValue: 0n,
  surplusValue: 0n,
  countedValue: 0n,
  costedItemCount: 1,
  uncostedItemCount: 0,
};

describe('getItemValue', () => {
  it('multiplies the count and the difference by the cost', () => {
    const item = { expectedQty: toQuantity(50), countedQty: toQuantity(38), unitCost: toUnitCost(8.4) };

    expect(getItemValue(item)).toEqual({ countedValue: 319_200_000_000n, varianceValue: -100_800_000_000n });
  });

  it.each([
    ['is pending', null, toUnitCost(1)],
    ['has no cost', toQuantity(1), null],
  ])('is null for an item that %s', (_description, countedQty, unitCost) => {
    expect(getItemValue({ expectedQty: 0, countedQty, unitCost })).toBeNull();
  });
});

describe('toMinorUnits', () => {
  it.each([
    ['1005000000', 'USD', '101'],
    ['1004999999', 'USD', '100'],
    ['-1005000000', 'USD', '-101'],
    ['1500000000', 'JPY', '2'],
    ['1000500000', 'KWD', '1001'],
  ])('rounds %s billionths of %s to %s', (value, currencyCode, expectedAmount) => {
    expect(toMinorUnits(BigInt(value), currencyCode)).toBe(BigInt(expectedAmount));
  });

  it('is within half a minor unit of any value', () => {
    fc.assert(
      fc.property(fc.bigInt(), (value) => {
        const roundingError = toMinorUnits(value, 'USD') * 10_000_000n - value;
        expect(Math.abs(Number(roundingError))).toBeLessThanOrEqual(5_000_000);
      }),
    );
  });
});

describe('getValueSummary', () => {
  it('is null when no item has a cost', () => {
    expect(getValueSummary({ ...EMPTY_TOTALS, costedItemCount: 0 }, 'USD')).toBeNull();
  });

  it('makes net the sum of the rounded shortage and surplus', () => {
    const totals = { ...EMPTY_TOTALS, shortageValue: -1_004_000_000n, surplusValue: 3_006_000_000n };

    expect(getValueSummary(totals, 'USD')).toMatchObject({ shortage: -100n, surplus: 301n, net: 201n });
  });
});
