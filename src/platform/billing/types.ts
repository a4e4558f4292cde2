import type { SubscriptionStatus } from '../../domain/entitlement';

/** The store's subscription service. A method rejects when the store is unreachable or refuses the request. */
export interface Billing {
  getEntitlement: () => Promise<SubscriptionStatus>;
  purchase: () => Promise<SubscriptionStatus>;
  restore: () => Promise<SubscriptionStatus>;
}
