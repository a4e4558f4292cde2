import fc from 'fast-check';

import { listDecimalReadings, parseDecimal } from './decimalText';
import { MAX_QUANTITY, toUnits } from './quantity';

describe('listDecimalReadings', () => {
  it.each([
    ['12', 12],
    ['1,5', 1.5],
    ['1.5', 1.5],
    ['.5', 0.5],
    ['0,125', 0.125],
    ['1.234,5', 1234.5],
    ['1,234.5', 1234.5],
    ['1 234', 1234],
    ["1'234.5", 1234.5],
    ['12,34,567', 1234567],
    ['1234.567', 1234.567],
    ['−3', -3],
    ['-0', 0],
  ])('reads %p only as %p', (text, expected) => {
    expect(listDecimalReadings(text)).toEqual([expected]);
  });

  it('returns both readings of an ambiguous number', () => {
    expect(listDecimalReadings('1,250')).toEqual([1250, 1.25]);
  });

  it.each(['', '-', '.', 'n/a', '1e5', '1/2', '1,2,3', '1 2', '0x10', '09.01.2027'])('has no reading of %p', (text) => {
    expect(listDecimalReadings(text)).toEqual([]);
  });
});

describe('parseDecimal', () => {
  it.each([
    ['en-US', '.'],
    ['en-IN', '.'],
    ['de-CH', '.'],
    ['de-DE', ','],
    ['fr-FR', ','],
  ] as const)('reads every quantity formatted for %s', (languageTag, separator) => {
    const numberFormat = new Intl.NumberFormat(languageTag);
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_QUANTITY }).map(toUnits), (units) => {
        expect(parseDecimal(numberFormat.format(units), separator)).toBe(units);
      }),
    );
  });
});
