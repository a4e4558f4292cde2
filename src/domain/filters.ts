import { COUNT_STATUSES, getCountStatus, type CountStatus, type ItemQuantities } from './variance';

/** The five filters of the Count list and of reports, in display order. */
export const STANDARD_FILTERS = ['all', 'variance', 'matching', 'pending', 'critical'] as const;

export type StandardFilter = (typeof STANDARD_FILTERS)[number];

/** `counted` and `oversized` are reached only from the Dashboard. */
export type ItemFilter = StandardFilter | 'counted' | 'oversized';

export const FILTER_STATUSES: Record<ItemFilter, readonly CountStatus[]> = {
  all: COUNT_STATUSES,
  counted: ['red', 'orange', 'yellow', 'green'],
  variance: ['red', 'orange', 'yellow'],
  matching: ['green'],
  pending: ['pending'],
  critical: ['red'],
  oversized: ['orange'],
};

export function matchesFilter(item: ItemQuantities, filter: ItemFilter): boolean {
  return FILTER_STATUSES[filter].includes(getCountStatus(item));
}
