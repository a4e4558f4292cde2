import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toQuantity } from '../../src/domain/quantity';
import * as statusBadgeModule from '../../src/hooks/items/useStatusBadge';
import { registerCleanup } from '../support/cleanup';
import { countItem, findItemRow, listRowNames, searchItems } from '../support/counting';
import { openTab, pressButton, pressControl, renderApp, type RenderAppOptions } from '../support/renderApp';
import { expireSubscription } from '../support/subscription';

const ITEMS = [
  { name: 'Tagliatelle', locationName: 'Aisle 10', countedQty: toQuantity(10) },
  { name: 'Olive oil', locationName: 'Aisle 9', countedQty: toQuantity(2) },
  { name: 'Rice', locationName: 'Aisle 9' },
  { name: 'Capers' },
];
const ALL_NAMES = ITEMS.map(({ name }) => name);

async function openCountList(options: RenderAppOptions = {}) {
  const context = await renderApp({ items: ITEMS, ...options });
  await openTab('Count');
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return context;
}

function expectRowNames(expectedNames: string[]) {
  return waitFor(() => expect(listRowNames()).toEqual(expectedNames));
}

describe('filters', () => {
  it.each([
    ['Pending, 2', ['Rice', 'Capers']],
    ['Matching, 1', ['Tagliatelle']],
    ['Critical, 1', ['Olive oil']],
  ])('lists the items that the chip "%s" counts', async (chipName, expectedNames) => {
    await openCountList({ subscription: 'active' });

    await pressButton(chipName);

    await expectRowNames(expectedNames);
  });

  it('shows "No items match" for an empty filter', async () => {
    await openCountList({ items: [{ countedQty: 0 }] });

    await pressButton('Pending, 0');

    expect(await screen.findByText('No items match')).toBeOnTheScreen();
  });

  it('removes the filter of the Counted card with its chip', async () => {
    await renderApp({ items: ITEMS });
    await pressButton('Counted: 2');
    await expectRowNames(['Tagliatelle', 'Olive oil']);

    await pressButton('Counted, 2');

    await expectRowNames(ALL_NAMES);
  });

  it('falls back to All when the subscription lapses', async () => {
    const context = await openCountList({ subscription: 'active' });
    await pressButton('Critical, 1');

    await expireSubscription(context);

    await expectRowNames(ALL_NAMES);
  });
});

describe('location and order', () => {
  async function selectOption(name: string) {
    await openCountList();
    await pressButton('Location and order');
    await pressControl('radio', name);
  }

  it.each([
    ['Aisle 9, 1 of 2 counted', ['Olive oil', 'Rice']],
    ['No location, 0 of 1 counted', ['Capers']],
  ])('lists the items of "%s"', async (optionName, expectedNames) => {
    await selectOption(optionName);

    await expectRowNames(expectedNames);
  });

  it('counts only the selected location on the chips', async () => {
    await selectOption('Aisle 9, 1 of 2 counted');

    expect(await screen.findByRole('button', { name: 'All, 2' })).toBeOnTheScreen();
  });

  it('sorts by the selected order', async () => {
    await selectOption('Name');
    await pressButton('Close');

    await expectRowNames(['Capers', 'Olive oil', 'Rice', 'Tagliatelle']);
  });
});

describe('search', () => {
  it('keeps the previous rows while the results load', async () => {
    await openCountList();

    fireEvent.changeText(screen.getByLabelText('Search name or SKU'), 'rice');

    expect(listRowNames()).toEqual(ALL_NAMES);
    await expectRowNames(['Rice']);
  });

  it('searches for a suggested spelling', async () => {
    await openCountList();
    await searchItems('tagliatele');
    await screen.findByText('Did you mean');

    await pressButton('tagliatelle');

    await expectRowNames(['Tagliatelle']);
  });

  it('offers the matches that the filter hides', async () => {
    await openCountList();
    await pressButton('Pending, 2');
    await searchItems('olive');

    await pressButton('Search all items');

    await expectRowNames(['Olive oil']);
  });
});

describe('after a save', () => {
  async function countPendingRice() {
    await openCountList();
    await pressButton('Pending, 2');
    await countItem('Rice', '7');
  }

  it('removes the row that no longer matches the filter', async () => {
    await countPendingRice();

    await expectRowNames(['Capers']);
  });

  it('restores the row on Undo', async () => {
    await countPendingRice();

    await pressButton('Undo');

    await expectRowNames(['Rice', 'Capers']);
  });

  it('reads no list page again', async () => {
    const context = await openCountList();
    context.databaseFaults.failingSql = 'INDEXED BY itemsByPosition';

    await countItem('Rice', '7');

    expect(await findItemRow('Rice')).toHaveAccessibleName(/counted 7,/);
  });

  it('re-renders no other row', async () => {
    await openCountList();
    // Each render of a row calls this hook with the row's item.
    const badgeSpy = jest.spyOn(statusBadgeModule, 'useStatusBadge');
    registerCleanup(() => badgeSpy.mockRestore());

    await countItem('Rice', '7');
    await screen.findByRole('button', { name: 'Pending, 1' });

    const renderedNames = badgeSpy.mock.calls.flatMap(([item]) => ('name' in item ? [item.name] : []));
    expect(new Set(renderedNames)).toEqual(new Set(['Rice']));
  });
});

describe('session restrictions', () => {
  it('offers neither Scan nor a new item in an archived session', async () => {
    await openCountList({ session: { status: 'archived' } });

    expect(screen.queryByRole('button', { name: /^(Scan|New item)$/ })).toBeNull();
  });

  it('shows a counted row of a blind count without its expected quantity or variance', async () => {
    await openCountList({ session: { countMode: 'blind' } });

    const row = await findItemRow('Olive oil');

    expect(row).toHaveAccessibleName('Olive oil, SKU-2, Aisle 9, counted 2, Counted');
    expect(row).not.toHaveTextContent(/10|%/);
  });
});
