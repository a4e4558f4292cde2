import fc from 'fast-check';

import { MAX_QUANTITY, toQuantity } from './quantity';
import { getCountStatus, getSeverity, getVariance } from './variance';

describe('getSeverity', () => {
  it.each([
    [50, 50, 'green'],
    [0, 0, 'green'],
    [2, 1.9, 'yellow'],
    [2, 1.899, 'orange'],
    [3, 2.4, 'orange'],
    [3, 2.399, 'red'],
    [50, 62, 'red'],
    [0, 0.001, 'red'],
  ])('classifies expected %p and counted %p as %s', (expectedUnits, countedUnits, severity) => {
    expect(getSeverity(toQuantity(expectedUnits), toQuantity(countedUnits))).toBe(severity);
  });

  it('classifies exactly 20% as orange at any magnitude', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: MAX_QUANTITY / 5 }), (differenceQty) => {
        expect(getSeverity(differenceQty * 5, differenceQty * 4)).toBe('orange');
      }),
    );
  });
});

describe('getVariance', () => {
  it.each([
    [50, 38, 24],
    [0, 3, 100],
    [10_000, 12_004, 20.1],
    [10_000, 10_501, 5.1],
    [10_000, 10_001, 0.1],
  ])('displays expected %p and counted %p as %p percent', (expectedUnits, countedUnits, displayPercent) => {
    expect(getVariance(toQuantity(expectedUnits), toQuantity(countedUnits)).displayPercent).toBe(displayPercent);
  });

  it('keeps the displayed percentage within the range of its severity', () => {
    const ranges = { green: [0, 0], yellow: [0.1, 5], orange: [5.1, 20], red: [20.1, Infinity] } as const;
    const expectedQuantities = fc.integer({ min: 100, max: MAX_QUANTITY });
    const thresholdRatios = fc.constantFrom(0.8, 0.95, 1, 1.05, 1.2);
    fc.assert(
      fc.property(
        expectedQuantities,
        thresholdRatios,
        fc.integer({ min: -2, max: 2 }),
        (expectedQty, ratio, offset) => {
          const { severity, displayPercent } = getVariance(expectedQty, Math.round(expectedQty * ratio) + offset);
          expect(displayPercent).toBeGreaterThanOrEqual(ranges[severity][0]);
          expect(displayPercent).toBeLessThanOrEqual(ranges[severity][1]);
        },
      ),
    );
  });
});

describe('getCountStatus', () => {
  it('treats a count of 0 as counted', () => {
    expect(getCountStatus({ expectedQty: toQuantity(5), countedQty: 0 })).toBe('red');
  });
});
