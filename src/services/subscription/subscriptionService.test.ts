import { SLOW_RESPONSE_DELAY_MS, type SubscriptionState } from '../../../dev/fakeBilling';
import { createTestContext } from '../../../test/support/testSession';
import { findEntitlement } from '../../database/entitlement';
import type { SubscriptionStatus } from '../../domain/entitlement';
import { createSubscriptionService } from './subscriptionService';

const FREE_STATUS = { premium: false, expiresAt: null };
const PREMIUM_STATUS = { premium: true, expiresAt: null };

/** The cache starts with the store's status for `subscription`. */
async function createService(subscription: SubscriptionState) {
  const context = await createTestContext({ subscription });
  const onChange = jest.fn();
  const service = createSubscriptionService(context, onChange);
  await service.refreshEntitlement();
  return { ...context, service, onChange };
}

function createDelayedRequest(status: SubscriptionStatus, delayMs: number) {
  return () => new Promise<SubscriptionStatus>((resolve) => setTimeout(() => resolve(status), delayMs));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(['refreshEntitlement', 'purchaseSubscription', 'restorePurchases'] as const)('%s', (method) => {
  it.each([
    ['refused', 'store_refused'],
    ['unreachable', 'store_unavailable'],
    ['slow', 'store_timeout'],
  ] as const)('keeps the cache when response=%s fails it with %s', async (response, code) => {
    const { service, billing, clock, database } = await createService('active');
    const cachedEntitlement = await findEntitlement(database);
    clock.advanceTime(1000);
    billing.switches.response = response;

    const rejection = expect(service[method]()).rejects.toMatchObject({ code });
    await jest.advanceTimersByTimeAsync(10_000);

    await rejection;
    expect(await findEntitlement(database)).toEqual(cachedEntitlement);
  });

  it('caches an active subscription', async () => {
    const { service, billing, clock, database } = await createService('none');
    billing.switches.subscription = 'active';

    await service[method]();

    expect(await findEntitlement(database)).toMatchObject({ premium: true, lastCheckedAt: clock.getTime() });
  });
});

describe('a purchase', () => {
  it('is accepted 1 ms before the timeout', async () => {
    const { service, billing } = await createService('none');
    billing.purchase = createDelayedRequest(PREMIUM_STATUS, 9999);

    const purchase = service.purchaseSubscription();
    await jest.runAllTimersAsync();

    await expect(purchase).resolves.toBeUndefined();
  });

  it('grants premium when it succeeds after the timeout', async () => {
    const { service, billing, database } = await createService('none');
    billing.switches.response = 'slow';

    await Promise.allSettled([service.purchaseSubscription(), jest.advanceTimersByTimeAsync(SLOW_RESPONSE_DELAY_MS)]);

    expect(await findEntitlement(database)).toMatchObject({ premium: true });
  });

  it('is refused when the store returns premium=false', async () => {
    const { service, billing } = await createService('none');
    billing.purchase = async () => FREE_STATUS;

    await expect(service.purchaseSubscription()).rejects.toMatchObject({ code: 'store_refused' });
  });

  it('grants premium when the cache cannot be written', async () => {
    const { service, databaseFaults, onChange } = await createService('none');
    databaseFaults.failingSql = 'INTO entitlement';

    await service.purchaseSubscription();

    expect(onChange).toHaveBeenLastCalledWith(expect.objectContaining({ premium: true }));
  });
});

describe('a restore', () => {
  it('reports that an expired subscription cannot be restored', async () => {
    const { service } = await createService('expired');

    await expect(service.restorePurchases()).rejects.toMatchObject({ code: 'nothing_to_restore' });
  });
});

describe('a slow refresh', () => {
  it('does not overwrite a later purchase', async () => {
    const { service, billing, database } = await createService('none');
    billing.getEntitlement = createDelayedRequest(FREE_STATUS, 5000);

    await Promise.all([service.refreshEntitlement(), service.purchaseSubscription(), jest.runAllTimersAsync()]);

    expect(await findEntitlement(database)).toMatchObject({ premium: true });
  });

  it('does not overwrite a purchase that was in progress when it started', async () => {
    const { service, billing, database } = await createService('none');
    billing.purchase = createDelayedRequest(PREMIUM_STATUS, 1000);
    billing.getEntitlement = createDelayedRequest(FREE_STATUS, 5000);

    await Promise.all([service.purchaseSubscription(), service.refreshEntitlement(), jest.runAllTimersAsync()]);

    expect(await findEntitlement(database)).toMatchObject({ premium: true });
  });

  it('does not overwrite a later refresh', async () => {
    const { service, billing, database } = await createService('active');
    jest.spyOn(billing, 'getEntitlement').mockImplementationOnce(createDelayedRequest(FREE_STATUS, 5000));

    await Promise.all([service.refreshEntitlement(), service.refreshEntitlement(), jest.runAllTimersAsync()]);

    expect(await findEntitlement(database)).toMatchObject({ premium: true });
  });
});
