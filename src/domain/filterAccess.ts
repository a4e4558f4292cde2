import { isPremiumFilter } from './entitlement';
import type { ItemFilter } from './filters';
import { isExpectedHidden, type CountSession } from './session';

export type FilterAccess = 'available' | 'locked' | 'hidden';

/** The premium filters are the ones that depend on `expectedQty`, so a blind count hides the same set. */
export function getFilterAccess(filter: ItemFilter, session: CountSession, isPremium: boolean): FilterAccess {
  if (!isPremiumFilter(filter)) return 'available';
  if (isExpectedHidden(session)) return 'hidden';
  return isPremium ? 'available' : 'locked';
}

/** A selected filter that is no longer available, for example after the subscription lapses, falls back to All. */
export function getEffectiveFilter<Filter extends ItemFilter>(
  filter: Filter,
  session: CountSession,
  isPremium: boolean,
): Filter | 'all' {
  return getFilterAccess(filter, session, isPremium) === 'available' ? filter : 'all';
}
