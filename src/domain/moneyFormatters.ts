import { getMinorUnitDigitCount } from './currency';
import { getSignPrefix } from './formatters';
import type { Item } from './item';
import {
  getItemValue,
  toMinorUnits,
  UNIT_COST_DECIMAL_COUNT,
  UNIT_COST_SCALE,
  type MinorUnits,
  type UnitCost,
} from './money';

export interface MoneyFormatters {
  /** "$1,250.00". The sign of `amount` is omitted. */
  formatMoney: (amount: MinorUnits) => string;
  /** "−$1,250.00" or "+$1,250.00" */
  formatSignedMoney: (amount: MinorUnits) => string;
  /** The signed value of the item's difference, or `null` if it is pending or has no cost. */
  formatVarianceValue: (item: Item) => string | null;
  /** "$8.40" or "$0.0125" */
  formatUnitCost: (unitCost: UnitCost) => string;
}

export function createMoneyFormatters(languageTag: string, currencyCode: string): MoneyFormatters {
  const fractionDigitCount = getMinorUnitDigitCount(currencyCode);
  const options: Intl.NumberFormatOptions = {
    style: 'currency',
    currency: currencyCode,
    minimumFractionDigits: fractionDigitCount,
  };
  const currencyFormat = new Intl.NumberFormat(languageTag, { ...options, maximumFractionDigits: fractionDigitCount });
  const costFormat = new Intl.NumberFormat(languageTag, { ...options, maximumFractionDigits: UNIT_COST_DECIMAL_COUNT });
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

  function formatSignedMoney(amount: MinorUnits): string {
    return getSignPrefix(Number(amount)) + formatMoney(amount);
  }

  return {
    formatMoney,
    formatSignedMoney,
    formatVarianceValue(item) {
      const itemValue = getItemValue(item);
      return itemValue && formatSignedMoney(toMinorUnits(itemValue.varianceValue, currencyCode));
    },
    formatUnitCost: (unitCost) => costFormat.format(unitCost / UNIT_COST_SCALE),
  };
}
