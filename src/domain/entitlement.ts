import type { ItemFilter } from './filters';
import { DAY_MS, type Timestamp } from './time';

export const PREMIUM_FEATURES = ['scanner', 'analytics', 'filters', 'pdf', 'erp', 'mapping', 'support'] as const;

export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export const GRACE_PERIOD_MS = 3 * DAY_MS;

const PREMIUM_FILTERS: readonly ItemFilter[] = ['variance', 'matching', 'critical', 'oversized'];

export interface SubscriptionStatus {
  premium: boolean;
  expiresAt: Timestamp | null;
}

export interface Entitlement extends SubscriptionStatus {
  lastCheckedAt: Timestamp;
}

/** `grace` is the `GRACE_PERIOD_MS` after `expiresAt`, in which premium features still work. */
export type SubscriptionPhase = 'free' | 'active' | 'grace' | 'lapsed';

export function getSubscriptionPhase(entitlement: Entitlement | null, currentTime: Timestamp): SubscriptionPhase {
  if (!entitlement) return 'free';
  const { premium, expiresAt, lastCheckedAt } = entitlement;
  if (expiresAt === null) return premium ? 'active' : 'free';

  // A store reports premium=false before expiresAt only for a refund or revocation, which has no grace period.
  const isRevoked = !premium && lastCheckedAt < expiresAt;
  if (isRevoked || currentTime > expiresAt + GRACE_PERIOD_MS) return 'lapsed';
  return premium && currentTime <= expiresAt ? 'active' : 'grace';
}

export function isPremiumUsable(entitlement: Entitlement | null, currentTime: Timestamp): boolean {
  const phase = getSubscriptionPhase(entitlement, currentTime);
  return phase === 'active' || phase === 'grace';
}

/** Returns the last instant of the current phase, or `null` if only the store can end it. */
export function getPhaseEndTime(entitlement: Entitlement | null, currentTime: Timestamp): Timestamp | null {
  if (!entitlement || entitlement.expiresAt === null) return null;
  const phase = getSubscriptionPhase(entitlement, currentTime);
  if (phase === 'active') return entitlement.expiresAt;
  return phase === 'grace' ? entitlement.expiresAt + GRACE_PERIOD_MS : null;
}

export function isPremiumFilter(filter: ItemFilter): boolean {
  return PREMIUM_FILTERS.includes(filter);
}
