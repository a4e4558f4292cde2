import fc from 'fast-check';

import { isQuantityInRange, MAX_QUANTITY, toQuantity } from './quantity';
import { parseQuantity, toQuantityText } from './quantityInput';

describe('parseQuantity', () => {
  it.each([
    ['38', '.', 38],
    ['0', '.', 0],
    [' +7 ', '.', 7],
    ['3 × 12 + 2', '.', 38],
    ['2+3*12', '.', 38],
    ['3x12', '.', 36],
    ['0.1 + 0.2', '.', 0.3],
    ['2.5 × 0.4', '.', 1],
    ['1,5', '.', 1.5],
    ['1.5', ',', 1.5],
    ['1.250', '.', 1.25],
    ['1,250', ',', 1.25],
    ['1٫25', '٫', 1.25],
    ['1,250.5', '.', 1250.5],
    ['1 250', ',', 1250],
    ['9999999', '.', 9_999_999],
  ])('reads "%s" with decimalSeparator "%s" as %d', (text, decimalSeparator, expectedUnits) => {
    expect(parseQuantity(text, decimalSeparator).quantity).toBe(toQuantity(expectedUnits));
  });

  it.each([
    ['-3', '.', 'negative'],
    ['twelve', '.', 'not_a_number'],
    ['1e3', '.', 'not_a_number'],
    ['5-2', '.', 'not_a_number'],
    ['1,250', '.', 'ambiguous'],
    ['1.250', ',', 'ambiguous'],
    ['1.2345', '.', 'too_precise'],
    ['0.001 × 0.5', '.', 'too_precise'],
    ['10000000', '.', 'too_large'],
    ['9999999 + 1', '.', 'too_large'],
    ['9999999 × 9999999', '.', 'too_large'],
    ['3 × ', '.', 'incomplete'],
  ])('rejects "%s" with decimalSeparator "%s" as %s', (text, decimalSeparator, expectedCode) => {
    expect(parseQuantity(text, decimalSeparator).errorCode).toBe(expectedCode);
  });

  it('reads back every quantity that toQuantityText writes', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: MAX_QUANTITY }),
        fc.constantFrom('.', ','),
        (quantity, decimalSeparator) => {
          expect(parseQuantity(toQuantityText(quantity, decimalSeparator), decimalSeparator).quantity).toBe(quantity);
        },
      ),
    );
  });

  it('returns a quantity in range or an error code for any text', () => {
    const keypadText = fc.array(fc.constantFrom(...'0019.,×+- ')).map((keys) => keys.join(''));
    fc.assert(
      fc.property(fc.oneof(fc.string(), keypadText), (text) => {
        const { quantity, errorCode } = parseQuantity(text, '.');
        expect(quantity === null ? errorCode !== null : isQuantityInRange(quantity)).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});
