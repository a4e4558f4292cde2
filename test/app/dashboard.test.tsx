import { screen } from '@testing-library/react-native';

import { countItem, searchItems } from '../support/counting';
import { listCardLabels, listItemNames, listLabels } from '../support/dashboard';
import { ONE_ITEM_PER_STATUS } from '../support/itemSeeds';
import { openTab, pressButton, renderApp, restartApp } from '../support/renderApp';
import { expireSubscription } from '../support/subscription';

function renderPremiumApp() {
  return renderApp({ items: ONE_ITEM_PER_STATUS, subscription: 'active' });
}

describe('the Dashboard without a session', () => {
  it('opens the Paywall from "Import from ERP" for a free user', async () => {
    await renderApp();

    await pressButton('Import from ERP');

    expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  });
});

describe('the metric cards', () => {
  it.each([
    ['Total items: 5', ['Green item', 'Yellow item', 'Orange item', 'Pending item', 'Red item']],
    ['Counted: 4', ['Green item', 'Yellow item', 'Orange item', 'Red item']],
    ['Pending: 1', ['Pending item']],
    ['Variance: 3', ['Yellow item', 'Orange item', 'Red item']],
    ['Matching: 1', ['Green item']],
    ['Critical: 1', ['Red item']],
  ])('open exactly the items of "%s"', async (cardLabel, expectedNames) => {
    await renderPremiumApp();

    await pressButton(cardLabel);

    expect(await listItemNames()).toEqual(expectedNames);
  });

  it('clear an earlier search', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS });
    await openTab('Count');
    await searchItems('red');
    await openTab('Dashboard');

    await pressButton('Pending: 1');

    expect(await listItemNames()).toEqual(['Pending item']);
  });

  it('continue to a premium filter after a purchase', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS });

    await pressButton('Critical: 1');
    await pressButton('Subscribe');

    await screen.findByRole('tab', { name: 'Count', selected: true });
    expect(await listItemNames()).toEqual(['Red item']);
  });

  it('include a count that was saved on another tab', async () => {
    await renderApp({ items: [{}] });

    await countItem('Product 1', '7');
    await openTab('Dashboard');

    expect(await screen.findByRole('button', { name: 'Critical: 1' })).toBeOnTheScreen();
  });

  it('load on Retry after a read error', async () => {
    const context = await renderApp({ items: [{}] });
    context.databaseFaults.failingSql = 'FROM sessionTotals';
    await restartApp(context);
    await screen.findByText("This didn't load");
    context.databaseFaults.failingSql = undefined;

    await pressButton('Retry');

    expect(await listCardLabels()).toHaveLength(6);
  });
});

describe('"Keep counting"', () => {
  it('opens the pending items', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS });

    await pressButton('Keep counting');

    expect(await listItemNames()).toEqual(['Pending item']);
  });
});

describe('the free Dashboard', () => {
  it('shows no progress bar, rate, chart or action list', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS });
    await screen.findByRole('button', { name: 'Unlock charts and alerts' });

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(screen.queryByText(/%|Variance by severity|Needs attention/)).toBeNull();
  });

  it('shows the chart after a purchase from the lock card', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS });

    await pressButton('Unlock charts and alerts');
    await pressButton('Subscribe');

    expect(await screen.findByText('Variance by severity')).toBeOnTheScreen();
  });

  it('opens the Variance table', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS });

    await pressButton(/^Variance table/);

    expect(await screen.findByRole('heading', { name: 'Variance' })).toBeOnTheScreen();
  });
});

describe('the premium Dashboard', () => {
  it('shows completion and accuracy', async () => {
    await renderPremiumApp();

    expect(await listLabels(/^(Completion|Accuracy):/)).toEqual(['Completion: 80%', 'Accuracy: 25%']);
  });

  it('shows a dash as the accuracy when nothing is counted', async () => {
    await renderApp({ items: [{}], subscription: 'active' });

    expect(await screen.findByLabelText('Accuracy: —')).toBeOnTheScreen();
  });

  it('fills the progress bar to the completion', async () => {
    await renderPremiumApp();

    expect(await screen.findByRole('progressbar', { name: 'Count progress' })).toHaveAccessibilityValue({ now: 80 });
  });

  it('renders a bar with the number of items of each severity', async () => {
    await renderApp({ items: [...ONE_ITEM_PER_STATUS, { countedQty: 0 }], subscription: 'active' });

    expect(await listLabels(/: \d items?$/)).toEqual([
      'Matching: 1 item',
      'Up to 5%: 1 item',
      '5–20%: 1 item',
      'Over 20%: 2 items',
    ]);
  });

  it('locks when the subscription lapses while it is open', async () => {
    const context = await renderPremiumApp();
    await screen.findByText('Variance by severity');

    await expireSubscription(context);

    expect(await screen.findByRole('button', { name: 'Unlock charts and alerts' })).toBeOnTheScreen();
  });
});
