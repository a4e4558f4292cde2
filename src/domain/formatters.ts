import { QUANTITY_DECIMAL_COUNT, toUnits, type Quantity } from './quantity';
import type { Timestamp } from './time';

/** Shown in place of a figure that does not exist yet. */
export const EMPTY_VALUE = '—';

export interface Formatters {
  decimalSeparator: string;
  formatInteger: (value: number) => string;
  formatQuantity: (quantity: Quantity | null) => string;
  formatSignedQuantity: (quantity: Quantity) => string;
  formatPercent: (percent: number | null) => string;
  /** "9 Jan" */
  formatShortDate: (timestamp: Timestamp) => string;
  /** "9 Jan 2027" */
  formatDate: (timestamp: Timestamp) => string;
  /** "9 Jan 2027, 08:52" */
  formatDateTime: (timestamp: Timestamp) => string;
  /** "08:52" */
  formatTime: (timestamp: Timestamp) => string;
}

const SHORT_DATE_OPTIONS: Intl.DateTimeFormatOptions = { day: 'numeric', month: 'short' };
const DATE_OPTIONS: Intl.DateTimeFormatOptions = { ...SHORT_DATE_OPTIONS, year: 'numeric' };
const TIME_OPTIONS: Intl.DateTimeFormatOptions = { hour: 'numeric', minute: '2-digit' };

export function createFormatters(languageTag: string): Formatters {
  const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: QUANTITY_DECIMAL_COUNT });
  const percentFormat = new Intl.NumberFormat(languageTag, { style: 'percent', maximumFractionDigits: 1 });
  const shortDateFormat = new Intl.DateTimeFormat(languageTag, SHORT_DATE_OPTIONS);
  const dateFormat = new Intl.DateTimeFormat(languageTag, DATE_OPTIONS);
  const dateTimeFormat = new Intl.DateTimeFormat(languageTag, { ...DATE_OPTIONS, ...TIME_OPTIONS });
  const timeFormat = new Intl.DateTimeFormat(languageTag, TIME_OPTIONS);

  return {
    // Hermes has NumberFormat.formatToParts on Android only.
    decimalSeparator: numberFormat.format(1.5).charAt(1),
    formatInteger: (value) => numberFormat.format(value),
    formatQuantity: (quantity) => (quantity === null ? EMPTY_VALUE : numberFormat.format(toUnits(quantity))),
    formatSignedQuantity: (quantity) => getSignPrefix(quantity) + numberFormat.format(toUnits(Math.abs(quantity))),
    formatPercent: (percent) => (percent === null ? EMPTY_VALUE : percentFormat.format(percent / 100)),
    formatShortDate: (timestamp) => shortDateFormat.format(timestamp),
    formatDate: (timestamp) => dateFormat.format(timestamp),
    formatDateTime: (timestamp) => dateTimeFormat.format(timestamp),
    formatTime: (timestamp) => timeFormat.format(timestamp),
  };
}

/** Hermes on iOS ignores the `signDisplay` option of NumberFormat. */
export function getSignPrefix(value: number): string {
  if (value === 0) return '';
  return value > 0 ? '+' : '−';
}
