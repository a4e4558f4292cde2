import type { ItemFilter } from './filters';
import { DAY_MS, type Timestamp } from './time';

export const PREMIUM_FEATURES = ['scanner', 'analytics', 'filters', 'pdf', 'erp', 'mapping', 'support'] as const;

export type PremiumFeature = (typeof PREMIUM_FEATURES)[number];

export const GRACE_PERIOD_MS = 3 * DAY_MS;

const PREMIUM_FILTERS: readonly ItemFilter[] = ['variance', 'matching', 'critical'];

export interface SubscriptionStatus {
  premium: boolean;
  expiresAt: Timestamp | null;
}

export interface Entitlement extends SubscriptionStatus {
  lastCheckedAt: Timestamp;
}

export function isPremiumUsable(entitlement: Entitlement | null, currentTime: Timestamp): boolean {
  if (!entitlement?.premium) return false;
  return entitlement.expiresAt === null || currentTime <= entitlement.expiresAt + GRACE_PERIOD_MS;
}

export function isPremiumFilter(filter: ItemFilter): boolean {
  return PREMIUM_FILTERS.includes(filter);
}
