import { createFormatters } from './formatters';
import { toQuantity } from './quantity';

describe('createFormatters', () => {
  it.each([
    ['en-US', '9,999,998.999'],
    ['de-DE', '9.999.998,999'],
  ])('keeps every digit of a quantity in %s', (languageTag, expectedText) => {
    expect(createFormatters(languageTag).formatQuantity(toQuantity(9_999_998.999))).toBe(expectedText);
  });

  it.each([
    [-12, '−12'],
    [0, '0'],
    [0.5, '+0.5'],
  ])('formats the difference %p as %p', (units, expectedText) => {
    expect(createFormatters('en-US').formatSignedQuantity(toQuantity(units))).toBe(expectedText);
  });

  it.each([
    ['en-US', '.'],
    ['fr-FR', ','],
  ])('reports the decimal separator of %s', (languageTag, expectedSeparator) => {
    expect(createFormatters(languageTag).decimalSeparator).toBe(expectedSeparator);
  });
});
