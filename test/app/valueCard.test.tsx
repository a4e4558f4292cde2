import { screen } from '@testing-library/react-native';

import { toUnitCost } from '../../src/domain/money';
import { toQuantity } from '../../src/domain/quantity';
import { countItem } from '../support/counting';
import {
  enterText,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  type RenderAppOptions,
} from '../support/renderApp';

const ITEMS = [
  { countedQty: toQuantity(7), unitCost: toUnitCost(8.4) },
  { countedQty: toQuantity(11), unitCost: toUnitCost(2) },
  { unitCost: toUnitCost(100) },
  { countedQty: 0 },
];

describe("the Dashboard's value card", () => {
  it('shows the totals of the counted items that have a cost', async () => {
    await renderApp({ subscription: 'active', items: ITEMS });

    expect(await screen.findByLabelText('Shortage: −$25.20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Surplus: +$2.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Net variance: −$23.20')).toBeOnTheScreen();
    expect(screen.getByLabelText('Counted stock value: $80.80')).toBeOnTheScreen();
  });

  it('shows the number of items without a cost', async () => {
    await renderApp({ subscription: 'active', items: ITEMS });

    expect(await screen.findByText("1 item has no cost and isn't included.")).toBeOnTheScreen();
  });

  it('includes a new count', async () => {
    await renderApp({ subscription: 'active', items: ITEMS });

    await countItem('Product 3', '9');
    await openTab('Dashboard');

    expect(await screen.findByLabelText('Shortage: −$125.20')).toBeOnTheScreen();
  });

  it('rounds to the minor unit of a newly chosen currency', async () => {
    await renderApp({ subscription: 'active', items: ITEMS });

    await pressButton('Currency: USD');
    await enterText('Search currencies', 'yen');
    await pressControl('radio', 'Yen, JPY');

    expect(await screen.findByLabelText('Shortage: −¥25')).toBeOnTheScreen();
  });

  it('opens the Variance table in value order', async () => {
    await renderApp({ subscription: 'active', items: ITEMS });

    await pressButton('See items by value');

    expect(await screen.findByRole('radio', { name: 'By value' })).toBeChecked();
  });

  it('has no currency control in an archived session', async () => {
    await renderApp({ subscription: 'active', items: ITEMS, session: { status: 'archived' } });

    await screen.findByText('Variance by value');
    expect(screen.queryByRole('button', { name: 'Currency: USD' })).toBeNull();
  });

  it.each<[string, RenderAppOptions]>([
    ['without costs', { subscription: 'active', items: [{ countedQty: 0 }] }],
    ['in a blind count', { subscription: 'active', items: ITEMS, session: { countMode: 'blind' } }],
    ['for a free user', { items: ITEMS }],
  ])('is absent %s', async (_description, options) => {
    await renderApp(options);
    await screen.findByRole('button', { name: /^Total items/ });
    await flushUpdates();

    expect(screen.queryByText('Variance by value')).toBeNull();
  });
});
