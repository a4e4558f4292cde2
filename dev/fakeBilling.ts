import { GRACE_PERIOD_MS, type SubscriptionStatus } from '../src/domain/entitlement';
import { DAY_MS } from '../src/domain/time';
import type { Billing } from '../src/platform/billing/types';
import type { Clock } from '../src/platform/dependencies';

export const SUBSCRIPTION_STATES = ['none', 'active', 'expired'] as const;

export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export interface FakeBilling extends Billing {
  switches: { subscription: SubscriptionState };
}

export function createFakeBilling(clock: Clock, subscription: SubscriptionState): FakeBilling {
  const switches: FakeBilling['switches'] = { subscription };

  async function getStatus(): Promise<SubscriptionStatus> {
    switch (switches.subscription) {
      case 'none':
        return { premium: false, expiresAt: null };
      case 'active':
        return { premium: true, expiresAt: clock.getTime() + 30 * DAY_MS };
      case 'expired':
        return { premium: false, expiresAt: clock.getTime() - GRACE_PERIOD_MS - DAY_MS };
    }
  }

  return {
    switches,
    getEntitlement: getStatus,
    restore: getStatus,
    purchase() {
      switches.subscription = 'active';
      return getStatus();
    },
  };
}
