import { screen, waitFor } from '@testing-library/react-native';

import { toQuantity } from '../../src/domain/quantity';
import { findItemRow, listRowNames, openItem, pressKeys, searchItems } from '../support/counting';
import { enterText, openTab, pressButton, renderApp } from '../support/renderApp';
import { getStoredItem, type TestSessionFields } from '../support/testSession';

const ITEMS = [{ name: 'Olive oil' }, { name: 'Walnuts', origin: 'manual' }] as const;

async function fillFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

describe('Add item', () => {
  async function openAddItem(searchText: string) {
    const context = await renderApp({ items: [...ITEMS] });
    await openTab('Count');
    await searchItems(searchText);
    await pressButton('Add item');
    return context;
  }

  it('stores every field, with the SKU from the search', async () => {
    const context = await openAddItem('TR-100');

    await fillFields({
      Name: ' Truffle oil ',
      Barcode: '00123',
      Unit: 'l',
      Location: 'Bar',
      'Expected quantity': '1,5',
    });
    await pressButton('Add and count');

    expect(await getStoredItem(context, 'TR-100')).toMatchObject({
      name: 'Truffle oil',
      barcode: '00123',
      unit: 'l',
      locationName: 'Bar',
      expectedQty: toQuantity(1.5),
    });
  });

  it.each([
    ['Name', 'TR-100'],
    ['SKU', 'Truffle oil'],
  ])('focuses %s when the search %p fills the other required field', async (label, searchText) => {
    await openAddItem(searchText);

    expect(await screen.findByLabelText(label)).toHaveProp('autoFocus', true);
  });

  it('lists the new item with expectedQty=0 after it is counted', async () => {
    await openAddItem('Truffle oil');
    await fillFields({ SKU: 'TR-100' });

    await pressButton('Add and count');
    await pressKeys('4');
    await pressButton('Save');

    expect(await findItemRow('Truffle oil')).toHaveAccessibleName(/counted 4, expected 0,/);
  });

  it('requires a SKU', async () => {
    await openAddItem('Truffle oil');

    await pressButton('Add and count');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a SKU.');
  });

  it('offers the existing item for a duplicate SKU', async () => {
    await openAddItem('Truffle oil');
    await fillFields({ SKU: 'sku-1' });

    await pressButton('Add and count');
    await pressButton('Open existing item');

    expect(await screen.findByRole('heading', { name: 'Olive oil' })).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await openAddItem('Truffle oil');
    await fillFields({ SKU: 'TR-100' });

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('Edit item', () => {
  async function openEditItem(session?: TestSessionFields) {
    const context = await renderApp({ items: [...ITEMS], session });
    await openItem('Walnuts');
    await pressButton('Edit item');
    await fillFields({ Name: 'Pecans' });
    return context;
  }

  it('shows the change on Item Detail', async () => {
    await openEditItem();

    await pressButton('Save changes');

    expect(await screen.findByRole('heading', { name: 'Pecans' })).toBeOnTheScreen();
  });

  it('removes the item after a confirmation', async () => {
    await openEditItem();

    await pressButton('Remove item');
    await pressButton('Remove');

    await waitFor(() => expect(listRowNames()).toEqual(['Olive oil']));
  });

  it('has no expected quantity field in a blind count', async () => {
    await openEditItem({ countMode: 'blind' });

    expect(screen.queryByLabelText('Expected quantity')).toBeNull();
  });

  it('keeps the hidden expectedQty in a blind count', async () => {
    const context = await openEditItem({ countMode: 'blind' });

    await pressButton('Save changes');

    expect(await getStoredItem(context, 'SKU-2')).toMatchObject({ name: 'Pecans', expectedQty: toQuantity(10) });
  });

  it('is not offered for an imported item', async () => {
    await renderApp({ items: [...ITEMS] });

    await openItem('Olive oil');
    await screen.findByRole('heading', { name: 'Olive oil' });

    expect(screen.queryByRole('button', { name: 'Edit item' })).toBeNull();
  });
});
