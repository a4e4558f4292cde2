import { screen } from '@testing-library/react-native';

import { pressKeys } from '../support/counting';
import { listItemNames } from '../support/dashboard';
import { buildItemSeed, ONE_ITEM_PER_STATUS } from '../support/itemSeeds';
import { pressButton, renderApp } from '../support/renderApp';

describe('the action list', () => {
  it('shows critical items, then pending items, then oversized variances', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS, subscription: 'active' });

    expect(await listItemNames()).toEqual(['Red item', 'Pending item', 'Orange item']);
  });

  it.each([
    { name: 'Red item', countedUnits: 50, linkName: /^2 more critical items/ },
    { name: 'Pending item', countedUnits: undefined, linkName: /^2 more items to count/ },
    { name: 'Orange item', countedUnits: 110, linkName: /^2 more large variances/ },
  ])('links to the whole group of $name', async ({ name, countedUnits, linkName }) => {
    const extraNames = [2, 3, 4, 5].map((number) => `${name} ${number}`);
    const extraItems = extraNames.map((extraName) => buildItemSeed(extraName, 100, countedUnits));
    await renderApp({ items: [...ONE_ITEM_PER_STATUS, ...extraItems], subscription: 'active' });

    await pressButton(linkName);

    expect(await listItemNames()).toEqual([name, ...extraNames]);
  });

  it('drops an item that is counted from its row', async () => {
    await renderApp({ items: ONE_ITEM_PER_STATUS, subscription: 'active' });

    await pressButton(/^Pending item, /);
    await pressKeys('99');
    await pressButton('Save');

    await screen.findByRole('button', { name: 'Pending: 0' });
    expect(await listItemNames()).toEqual(['Red item', 'Orange item']);
  });

  it('shows its empty state when no item is pending or has a large variance', async () => {
    await renderApp({ items: [buildItemSeed('Yellow item', 100, 98)], subscription: 'active' });

    expect(await screen.findByText('Nothing needs attention')).toBeOnTheScreen();
  });

  it('is followed by Finish when it is empty', async () => {
    await renderApp({ items: [buildItemSeed('Yellow item', 100, 98)], subscription: 'active' });

    expect(await screen.findByRole('button', { name: 'Finish count' })).toBeEnabled();
  });
});
