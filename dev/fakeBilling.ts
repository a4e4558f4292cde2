import { GRACE_PERIOD_MS, type SubscriptionStatus } from '../src/domain/entitlement';
import { AppError } from '../src/domain/errors';
import { DAY_MS } from '../src/domain/time';
import type { Billing } from '../src/platform/billing/types';
import type { Clock } from '../src/platform/dependencies';
import { STORE_TIMEOUT_MS } from '../src/services/subscription/waitForStore';

/** `grace` expired one day ago, and `expired` is one day past the grace period. */
export const SUBSCRIPTION_STATES = ['none', 'active', 'grace', 'expired'] as const;

export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export const STORE_RESPONSES = ['normal', 'refused', 'slow', 'unreachable'] as const;

export type StoreResponse = (typeof STORE_RESPONSES)[number];

export const SLOW_RESPONSE_DELAY_MS = STORE_TIMEOUT_MS + 5000;

export interface BillingSwitches {
  subscription: SubscriptionState;
  response: StoreResponse;
}

export interface FakeBilling extends Billing {
  /** Read at every request, so they can be changed while the app runs. */
  switches: BillingSwitches;
}

export function createFakeBilling(
  clock: Clock,
  subscription: SubscriptionState,
  response: StoreResponse = 'normal',
): FakeBilling {
  const switches: BillingSwitches = { subscription, response };

  async function simulateResponse(): Promise<void> {
    if (switches.response === 'refused') throw new AppError('store_refused', 'switches.response=refused');
    if (switches.response === 'unreachable') throw new Error('switches.response=unreachable');
    if (switches.response === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_DELAY_MS));
  }

  function getStatus(): SubscriptionStatus {
    switch (switches.subscription) {
      case 'none':
        return { premium: false, expiresAt: null };
      case 'active':
        return { premium: true, expiresAt: clock.getTime() + 30 * DAY_MS };
      case 'grace':
        return { premium: false, expiresAt: clock.getTime() - DAY_MS };
      case 'expired':
        return { premium: false, expiresAt: clock.getTime() - GRACE_PERIOD_MS - DAY_MS };
    }
  }

  async function requestStatus(): Promise<SubscriptionStatus> {
    await simulateResponse();
    return getStatus();
  }

  return {
    switches,
    getEntitlement: requestStatus,
    restore: requestStatus,
    async purchase() {
      await simulateResponse();
      switches.subscription = 'active';
      return getStatus();
    },
  };
}
