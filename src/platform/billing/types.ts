import type { SubscriptionStatus } from '../../domain/entitlement';

/**
 * The store's subscription service. A method rejects with the AppError code `cancelled` when the user closes the
 * store's sheet, and `store_refused` when the store declines. Any other rejection means that it is unreachable.
 */
export interface Billing {
  getEntitlement: () => Promise<SubscriptionStatus>;
  purchase: () => Promise<SubscriptionStatus>;
  restore: () => Promise<SubscriptionStatus>;
}
