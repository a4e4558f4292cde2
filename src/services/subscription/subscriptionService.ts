import { saveEntitlement } from '../../database/entitlement';
import type { Entitlement, SubscriptionStatus } from '../../domain/entitlement';
import { AppError, type ErrorCode } from '../../domain/errors';
import type { AppContext } from '../context';
import { waitForStore } from './waitForStore';

/** A method that rejects has left the cached entitlement unchanged. */
export interface SubscriptionService {
  refreshEntitlement: () => Promise<void>;
  /** A purchase that succeeds after the timeout still grants premium. So does a late restore. */
  purchaseSubscription: () => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export function createSubscriptionService(
  { billing, clock, database }: Pick<AppContext, 'billing' | 'clock' | 'database'>,
  onEntitlementChange: (entitlement: Entitlement) => void,
): SubscriptionService {
  // Responses arrive in any order. A refresh is numbered when it starts and a grant when it completes,
  // so a refresh that started before a purchase completed cannot overwrite it.
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  async function applyStatus(status: SubscriptionStatus, sequenceNumber: number): Promise<void> {
    if (sequenceNumber < appliedSequenceNumber) return;
    appliedSequenceNumber = sequenceNumber;
    const entitlement: Entitlement = { ...status, lastCheckedAt: clock.getTime() };
    onEntitlementChange(entitlement);
    // A failed cache write must not fail a paid purchase. The next refresh writes the cache again.
    await database.runTransaction((transaction) => saveEntitlement(transaction, entitlement)).catch(() => undefined);
  }

  async function grantPremium(request: Promise<SubscriptionStatus>, failureCode: ErrorCode): Promise<void> {
    const status = await request;
    if (!status.premium) throw new AppError(failureCode, 'Billing request resolved with premium=false');
    await applyStatus(status, ++lastSequenceNumber);
  }

  return {
    async refreshEntitlement() {
      const sequenceNumber = ++lastSequenceNumber;
      await applyStatus(await waitForStore(billing.getEntitlement()), sequenceNumber);
    },
    purchaseSubscription: () => waitForStore(grantPremium(billing.purchase(), 'store_refused')),
    restorePurchases: () => waitForStore(grantPremium(billing.restore(), 'nothing_to_restore')),
  };
}
