import { screen, waitFor } from '@testing-library/react-native';

import { listCountEvents } from '../../src/database/countEvents';
import { toQuantity } from '../../src/domain/quantity';
import { findItemRow, listRowNames, openItem, pressKeys } from '../support/counting';
import { pressButton, renderApp } from '../support/renderApp';
import { getStoredItem } from '../support/testSession';

// With an expected quantity of 10, products 1 and 4 are critical. Product 3 is pending.
const ITEMS = [{ countedQty: toQuantity(2) }, { countedQty: toQuantity(9) }, {}, { countedQty: toQuantity(20) }];

function renderSessionInReview() {
  return renderApp({ items: ITEMS, session: { status: 'review' } });
}

async function recountOpenItem(keys: string) {
  await pressKeys(keys);
  await pressButton('Save and next');
}

describe('marking one item', () => {
  beforeEach(async () => {
    await renderSessionInReview();
    await openItem('Product 2');
    await pressButton('Mark for recount');
  });

  it('keeps its countedQty', async () => {
    await pressButton('Back');

    expect(await findItemRow('Product 2')).toHaveAccessibleName(/counted 9,.*marked for recount/);
  });

  it('lists it under the Recount chip', async () => {
    await pressButton('Back');

    await pressButton('Recount, 1');

    await waitFor(() => expect(listRowNames()).toEqual(['Product 2']));
  });

  it('can be cancelled', async () => {
    await pressButton('Cancel recount');
    await pressButton('Back');

    expect(await findItemRow('Product 2')).not.toHaveAccessibleName(/marked for recount/);
  });
});

describe('recounting the critical items', () => {
  async function recountFirstItem() {
    const context = await renderSessionInReview();
    await pressButton('Mark 2 critical items for recount');
    await pressButton('Start recount');
    await recountOpenItem('10');
    return context;
  }

  it('advances to the next marked item', async () => {
    await recountFirstItem();

    expect(await screen.findByRole('heading', { name: 'Product 4' })).toBeOnTheScreen();
  });

  it('replaces the first count and keeps it in the history', async () => {
    const context = await recountFirstItem();

    const { id } = await getStoredItem(context, 'SKU-1');

    expect(await listCountEvents(context.database, id)).toMatchObject([
      { oldQty: toQuantity(2), newQty: toQuantity(10) },
      { oldQty: null, newQty: toQuantity(2) },
    ]);
  });

  it('ends after the last marked item', async () => {
    await recountFirstItem();
    await screen.findByRole('heading', { name: 'Product 4' });

    await recountOpenItem('20');

    expect(await screen.findByText(/^Nothing left to count in this list/)).toBeOnTheScreen();
  });
});

it('offers no recount before Finish', async () => {
  await renderApp({ items: ITEMS });

  await openItem('Product 1');
  await screen.findByRole('button', { name: 'Reset to pending' });

  expect(screen.queryByRole('button', { name: 'Mark for recount' })).toBeNull();
});
