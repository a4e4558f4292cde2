import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '../../src/domain/time';
import { changeAppState } from '../support/appState';
import { createDeferred } from '../support/deferred';
import { advanceTimers, openTab, pressButton, renderApp, restartApp } from '../support/renderApp';
import { expireSubscription } from '../support/subscription';

// The fake store's subscription lasts 30 days, and the grace period adds 3.
const USABLE_DURATION_MS = 33 * DAY_MS;

/** Caches an active subscription, opens Settings and then makes the store unreachable. */
async function renderOfflineSubscriber() {
  const context = await renderApp({ subscription: 'active' });
  await openTab('Settings');
  context.billing.switches.response = 'unreachable';
  return context;
}

describe('a cached subscription while the store is unreachable', () => {
  it('is usable at a start exactly 3 days after expiry', async () => {
    const context = await renderOfflineSubscriber();
    context.clock.advanceTime(USABLE_DURATION_MS);

    await restartApp(context);
    await openTab('Settings');

    expect(screen.getByText('priority@example.com')).toBeOnTheScreen();
  });

  it('is locked at a start 1 ms later', async () => {
    const context = await renderOfflineSubscriber();
    context.clock.advanceTime(USABLE_DURATION_MS + 1);

    await restartApp(context);
    await openTab('Settings');

    expect(screen.getByText('Premium ended')).toBeOnTheScreen();
  });

  it('locks on return to the foreground after the grace period', async () => {
    const { clock } = await renderOfflineSubscriber();
    clock.advanceTime(USABLE_DURATION_MS + 1);

    await changeAppState('active');

    expect(screen.getByText('Premium ended')).toBeOnTheScreen();
  });

  it('locks without user input when the grace period ends while the app is open', async () => {
    const context = await renderOfflineSubscriber();
    context.clock.advanceTime(USABLE_DURATION_MS - 30_000);
    await changeAppState('active');
    expect(screen.getByText('Renewal due')).toBeOnTheScreen();

    context.clock.advanceTime(30_001);
    await advanceTimers(context, 30_001);

    expect(screen.getByText('Premium ended')).toBeOnTheScreen();
  });
});

describe('a premium screen that is open when the subscription lapses', () => {
  async function expireWithScannerOpen() {
    const context = await renderApp({ subscription: 'active', items: [{ sku: 'BX-100' }] });
    await openTab('Count');
    await pressButton('Scan');
    await expireSubscription(context);
  }

  it('locks', async () => {
    await expireWithScannerOpen();

    expect(screen.getByRole('heading', { name: 'This is a Premium feature' })).toBeOnTheScreen();
  });

  it('unlocks after a new purchase', async () => {
    await expireWithScannerOpen();

    await pressButton('See Premium');
    await pressButton('Subscribe');

    expect(await screen.findByRole('button', { name: 'Close scanner' })).toBeOnTheScreen();
  });
});

describe('the entitlement refresh', () => {
  it('does not delay the first screen', async () => {
    const context = await renderApp({ subscription: 'active' });
    const request = createDeferred<never>();
    context.billing.getEntitlement = () => request.promise;

    await restartApp(context);
    await openTab('Settings');

    expect(screen.getByText(/^Paid until/)).toBeOnTheScreen();
    await act(async () => request.reject(new Error('The store is unreachable')));
  });

  it('keeps premium when the store reports an expiry within the last 3 days', async () => {
    await renderApp({ subscription: 'grace' });

    await openTab('Settings');

    expect(screen.getByText('priority@example.com')).toBeOnTheScreen();
  });

  it('reads a lapse from the store on return to the foreground', async () => {
    const context = await renderApp({ subscription: 'active' });
    await openTab('Settings');

    await expireSubscription(context);

    expect(screen.getByText('Premium ended')).toBeOnTheScreen();
  });
});
