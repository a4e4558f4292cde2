import fc from 'fast-check';

import { createMoneyFormatters } from './moneyFormatters';

describe('formatSignedMoney', () => {
  it.each([
    ['en-US', 'USD', '-10080', '−$100.80'],
    ['en-US', 'USD', '5', '+$0.05'],
    ['en-US', 'USD', '0', '$0.00'],
    ['en-US', 'JPY', '1250', '+¥1,250'],
    ['en-US', 'KWD', '1250', '+KWD\u00a01.250'],
    ['de-DE', 'EUR', '-123456', '−1.234,56\u00a0€'],
    ['en-US', 'USD', '49999994950000005000001', '+$499,999,949,500,000,050,000.01'],
  ])('formats %s %s %s as %s', (languageTag, currencyCode, amount, expectedText) => {
    expect(createMoneyFormatters(languageTag, currencyCode).formatSignedMoney(BigInt(amount))).toBe(expectedText);
  });
});

describe('formatMoney', () => {
  it.each(['en-IN', 'es-ES', 'fr-CH', 'ar-EG'])("equals Node's formatting of any BigInt in %s", (languageTag) => {
    const { formatMoney } = createMoneyFormatters(languageTag, 'JPY');
    const referenceFormat = new Intl.NumberFormat(languageTag, { style: 'currency', currency: 'JPY' });
    fc.assert(
      fc.property(fc.bigInt({ min: 0n, max: BigInt('9'.repeat(24)) }), (amount) => {
        expect(formatMoney(amount)).toBe(referenceFormat.format(amount));
      }),
    );
  });
});
