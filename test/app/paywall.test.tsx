import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { SubscriptionStatus } from '../../src/domain/entitlement';
import { AppError } from '../../src/domain/errors';
import { createDeferred } from '../support/deferred';
import { flushUpdates, openTab, pressButton, renderApp } from '../support/renderApp';
import type { TestDependencies, TestDeviceOptions } from '../support/testDependencies';

const PRIORITY_SUPPORT = /^Priority support/;

async function openPaywall(buttonName: string | RegExp, options?: TestDeviceOptions) {
  const context = await renderApp(options);
  await openTab('Settings');
  await pressButton(buttonName);
  return context;
}

/** Makes purchases wait, and returns the function that completes them. */
function deferPurchase({ billing }: TestDependencies) {
  const purchase = createDeferred<SubscriptionStatus>();
  billing.purchase = () => purchase.promise;
  return async () => {
    await act(async () => purchase.resolve({ premium: true, expiresAt: null }));
    await flushUpdates();
  };
}

describe('the Paywall opened by a premium feature', () => {
  it('shows that feature as its heading', async () => {
    await openPaywall(PRIORITY_SUPPORT);

    expect(screen.getByRole('heading', { name: 'Priority support' })).toBeOnTheScreen();
  });

  it('closes and continues to the feature after a purchase', async () => {
    const { linkOpener } = await openPaywall(PRIORITY_SUPPORT);

    await pressButton('Subscribe');

    expect(screen.queryByText('ShelfTally Premium')).toBeNull();
    expect(linkOpener.openUrl.mock.calls).toEqual([[expect.stringContaining('mailto:priority@example.com')]]);
  });

  it('continues without a purchase if the store already has a subscription', async () => {
    const { billing, linkOpener } = await renderApp();
    billing.switches.subscription = 'active';
    await openTab('Settings');

    await pressButton(PRIORITY_SUPPORT);

    expect(linkOpener.openUrl).toHaveBeenCalledTimes(1);
  });

  it('grants premium without continuing when a purchase completes after it was closed', async () => {
    const context = await openPaywall(PRIORITY_SUPPORT);
    const completePurchase = deferPurchase(context);
    await pressButton('Subscribe');
    await pressButton('Close');

    await completePurchase();

    expect(screen.getByRole('button', { name: 'View plan' })).toBeOnTheScreen();
    expect(context.linkOpener.openUrl).not.toHaveBeenCalled();
  });
});

describe('subscribing', () => {
  it('disables both buttons while a purchase is pending', async () => {
    const completePurchase = deferPurchase(await openPaywall('See Premium'));

    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
    await completePurchase();
  });

  it('confirms a purchase', async () => {
    await openPaywall('See Premium');

    await pressButton('Subscribe');

    expect(screen.getByRole('heading', { name: 'Welcome to Premium' })).toBeOnTheScreen();
  });

  it.each([
    ['refused', /The store declined this/],
    ['unreachable', /The store can't be reached/],
  ] as const)('shows a retry message for storeResponse=%s', async (storeResponse, expectedMessage) => {
    await openPaywall('See Premium', { storeResponse });

    await pressButton('Subscribe');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows no error when the user cancels', async () => {
    const { billing } = await openPaywall('See Premium');
    billing.purchase = () => Promise.reject(new AppError('cancelled', 'The purchase sheet was closed'));

    await pressButton('Subscribe');

    await screen.findByRole('button', { name: 'Subscribe', disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('restoring', () => {
  it('unlocks an existing subscription', async () => {
    const { billing } = await openPaywall('See Premium');
    billing.switches.subscription = 'active';

    await pressButton('Restore purchases');

    expect(screen.getByRole('heading', { name: 'Welcome to Premium' })).toBeOnTheScreen();
  });

  it('shows a notice when there is nothing to restore', async () => {
    await openPaywall('See Premium');

    await pressButton('Restore purchases');

    expect(await screen.findByText(/No subscription to restore/)).toBeOnTheScreen();
  });

  it('finds the subscription on Retry when the store is reachable again', async () => {
    const { billing } = await openPaywall('See Premium', { subscription: 'active', storeResponse: 'unreachable' });
    billing.switches.response = 'normal';

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Welcome to Premium' })).toBeOnTheScreen();
  });
});

describe('the Paywall of a subscriber', () => {
  it('offers no second purchase', async () => {
    await openPaywall('View plan', { subscription: 'active' });

    expect(screen.getByRole('heading', { name: "You're subscribed" })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  it("opens the subscription page of the phone's store", async () => {
    const { linkOpener } = await openPaywall('View plan', { subscription: 'active' });

    await pressButton('Manage subscription');

    const expectedHost = Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com';
    expect(linkOpener.openUrl).toHaveBeenCalledWith(expect.stringContaining(expectedHost));
  });
});
