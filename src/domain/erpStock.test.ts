import fc from 'fast-check';

import { roundQuantity } from './erpStock';

describe('roundQuantity', () => {
  it.each([
    [1234, 2, 1230],
    [1235, 2, 1240],
    [2500, 0, 3000],
    [1234, 5, 1234],
  ])('rounds %i thousandths at %i decimals to %i', (quantity, decimalCount, expected) => {
    expect(roundQuantity(quantity, decimalCount)).toBe(expected);
  });

  it('returns the nearest quantity that the server can store', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0 }), fc.integer({ min: 0, max: 3 }), (quantity, decimalCount) => {
        const step = 10 ** (3 - decimalCount);
        const roundedQuantity = roundQuantity(quantity, decimalCount);
        expect(roundedQuantity % step).toBe(0);
        expect(Math.abs(roundedQuantity - quantity)).toBeLessThanOrEqual(step / 2);
      }),
    );
  });
});
