import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toQuantity } from '../../src/domain/quantity';
import { countItem, findItemRow, openItem, pressKeys } from '../support/counting';
import { flushUpdates, pressButton, renderApp } from '../support/renderApp';
import { getStoredItem } from '../support/testSession';

const COUNTED = { countedQty: toQuantity(10) };

function findItemHeading(name: string) {
  return screen.findByRole('heading', { name });
}

/** Saves 7 for Product 1 and waits for the next pending item, Product 3. */
async function saveFirstItem() {
  const context = await renderApp({ items: [{}, COUNTED, {}, {}] });
  await openItem('Product 1');
  await pressKeys('7');
  await pressButton('Save and next');
  await findItemHeading('Product 3');
  return context;
}

describe('Save and next', () => {
  it('stores the count', async () => {
    const context = await saveFirstItem();

    expect((await getStoredItem(context, 'SKU-1')).countedQty).toBe(toQuantity(7));
  });

  it('opens the next pending item with an empty input', async () => {
    await saveFirstItem();

    expect(screen.getByLabelText('Counted quantity')).toHaveDisplayValue('');
  });

  it('neither saves nor skips the next item on a second tap', async () => {
    const context = await saveFirstItem();

    fireEvent.press(screen.getByRole('button', { name: 'Save and next' }));
    await flushUpdates();

    expect(screen.getByRole('heading', { name: 'Product 3' })).toBeOnTheScreen();
    expect((await getStoredItem(context, 'SKU-3')).countedQty).toBeNull();
  });

  it('confirms the save without a snackbar over the header', async () => {
    await saveFirstItem();

    expect(screen.getByText('Saved 7')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Dismiss message' })).toBeNull();
  });

  it('returns to the list with one Back', async () => {
    await saveFirstItem();

    await pressButton('Back');

    expect(await findItemRow('Product 1')).toHaveAccessibleName(/counted 7,/);
  });

  it('reopens the saved item as pending on Undo', async () => {
    await saveFirstItem();

    await pressButton('Undo');

    expect(await findItemHeading('Product 1')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('keeps a number typed for the next item on Undo', async () => {
    await saveFirstItem();
    await pressKeys('4');

    await pressButton('Undo');

    expect(screen.getByLabelText('Counted quantity')).toHaveDisplayValue('4');
  });

  it('shows a snackbar when no pending item remains', async () => {
    await renderApp({ items: [COUNTED, {}] });
    await openItem('Product 2');
    await pressKeys('7');

    await pressButton('Save and next');

    expect(await screen.findByText('Nothing left to count in this list. Saved 7 · Product 2')).toBeOnTheScreen();
  });
});

it('opens the next pending item on Skip', async () => {
  await renderApp({ items: [{}, COUNTED, {}] });
  await openItem('Product 1');

  await pressButton('Skip');

  expect(await findItemHeading('Product 3')).toBeOnTheScreen();
});

it('removes the snackbar of the previous save when an item opens', async () => {
  await renderApp({ items: [{}, {}] });
  await countItem('Product 1', '7');
  await screen.findByText('Saved 7 · Product 1');

  await openItem('Product 2');

  await waitFor(() => expect(screen.queryByText('Saved 7 · Product 1')).toBeNull());
});
