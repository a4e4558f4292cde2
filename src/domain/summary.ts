import { FILTER_STATUSES, type ItemFilter } from './filters';
import type { CountStatus } from './variance';

/** The number of items with each status, in a session or a location. */
export type StatusTotals = Record<CountStatus, number>;

export interface LocationTotals extends StatusTotals {
  locationName: string | null;
}

/** The figure on the Dashboard card and on the chip of `filter`. */
export function getItemCount(totals: StatusTotals, filter: ItemFilter): number {
  return FILTER_STATUSES[filter].reduce((itemCount, status) => itemCount + totals[status], 0);
}

export function getCompletionPercent(totals: StatusTotals): number {
  return getRatePercent(getItemCount(totals, 'counted'), getItemCount(totals, 'all'));
}

/** Returns `null` when no item is counted. */
export function getAccuracyPercent(totals: StatusTotals): number | null {
  const countedItemCount = getItemCount(totals, 'counted');
  return countedItemCount === 0 ? null : getRatePercent(getItemCount(totals, 'matching'), countedItemCount);
}

/** Rounds to one decimal. The result is 0 or 100 only when the exact rate is. */
function getRatePercent(numerator: number, denominator: number): number {
  if (numerator === 0) return 0;
  if (numerator === denominator) return 100;
  const roundedPercent = Math.round((numerator * 1000) / denominator) / 10;
  return Math.min(Math.max(roundedPercent, 0.1), 99.9);
}
