import { getMinorUnitDigitCount } from './currency';
import { getSignPrefix } from './formatters';
import type { MinorUnits } from './money';

export interface MoneyFormatters {
  /** "$1,250.00". The sign of `amount` is omitted. */
  formatMoney: (amount: MinorUnits) => string;
  /** "−$1,250.00" or "+$1,250.00" */
  formatSignedMoney: (amount: MinorUnits) => string;
}

export function createMoneyFormatters(languageTag: string, currencyCode: string): MoneyFormatters {
  const fractionDigitCount = getMinorUnitDigitCount(currencyCode);
  const currencyFormat = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: fractionDigitCount,
    maximumFractionDigits: fractionDigitCount,
  });
  const digitFormat = new Intl.NumberFormat(languageTag);
  const localDigits = Array.from({ length: 10 }, (_element, digit) => digitFormat.format(digit));
  const localDigitPattern = new RegExp(localDigits.join('|'), 'g');

  // On Hermes, NumberFormat accepts only a double, which is exact to 15 digits. A round number with as many
  // digits as the amount supplies the locale's symbol and separators, and its digits are then replaced.
  function formatMoney(amount: MinorUnits): string {
    const digits = String(amount < 0n ? -amount : amount).padStart(fractionDigitCount + 1, '0');
    const template = currencyFormat.format(Number(`5e${digits.length - fractionDigitCount - 1}`));
    let digitIndex = 0;
    return template.replace(localDigitPattern, () => localDigits[Number(digits[digitIndex++])] ?? '');
  }

  return { formatMoney, formatSignedMoney: (amount) => getSignPrefix(Number(amount)) + formatMoney(amount) };
}
