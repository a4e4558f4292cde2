import { screen } from '@testing-library/react-native';

import { toQuantity } from '../../src/domain/quantity';
import { openItem, pressEnterKey } from '../support/counting';
import { enterText, pressButton, renderApp } from '../support/renderApp';
import { getStoredItem } from '../support/testSession';

async function scanIntoItemDetail(code: string) {
  const context = await renderApp({ items: [{}, { sku: '204' }, { barcode: '305' }] });
  await openItem('Product 1');
  await enterText('Counted quantity', code);
  await pressEnterKey();
  return { readCountedQty: async () => (await getStoredItem(context, 'SKU-1')).countedQty };
}

describe('a code and Enter on an item that was opened from the list', () => {
  it.each([
    ['a SKU', '204'],
    ['a barcode', '305'],
    ['a code that no item has', '4011'],
  ])('does not save %s as the count', async (_description, code) => {
    const { readCountedQty } = await scanIntoItemDetail(code);

    expect(await readCountedQty()).toBeNull();
    expect(screen.getByText(/^This could be a scanned code/)).toBeOnTheScreen();
  });

  it('leaves Save available for a quantity that resembles a code', async () => {
    const { readCountedQty } = await scanIntoItemDetail('4011');

    await pressButton('Save');

    expect(await readCountedQty()).toBe(toQuantity(4011));
  });
});
