import { screen } from '@testing-library/react-native';

import { toUnitCost } from '../../src/domain/money';
import { MAX_QUANTITY, toQuantity } from '../../src/domain/quantity';
import { pressKeys } from '../support/counting';
import { openTab, pressButton, pressControl, renderApp, type RenderAppOptions } from '../support/renderApp';
import { listDisplayedSkus } from '../support/reports';

const PENCILS = { expectedQty: toQuantity(2), countedQty: toQuantity(1), unitCost: toUnitCost(0.3) };
const LAPTOPS = { expectedQty: toQuantity(100), countedQty: toQuantity(96), unitCost: toUnitCost(900) };
const MONITORS = { expectedQty: toQuantity(10), countedQty: toQuantity(11), unitCost: toUnitCost(150) };

async function openVariance(options: RenderAppOptions) {
  await renderApp(options);
  await openTab('Reports');
  await pressButton(/^Variance table/);
}

describe('the Variance table', () => {
  it('is in severity order', async () => {
    await openVariance({ items: [{}, { countedQty: toQuantity(10) }, LAPTOPS, PENCILS, MONITORS] });

    expect(await listDisplayedSkus()).toEqual(['SKU-4', 'SKU-5', 'SKU-3', 'SKU-2', 'SKU-1']);
  });

  it('has one heading for each severity', async () => {
    await openVariance({ items: [PENCILS, LAPTOPS, PENCILS] });

    expect(await screen.findByRole('heading', { name: 'Critical, over 20%, 2 items' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Small, up to 5%, 1 item' })).toBeOnTheScreen();
  });

  it('includes each column in the accessible name of a row', async () => {
    await openVariance({ items: [{ expectedQty: toQuantity(50), countedQty: toQuantity(38) }] });

    const name = 'Product 1, SKU-1, Critical, Expected 50, Counted 38, Difference −12, Variance 24%';
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('renders a row as a labelled grid when a value is too long for its column', async () => {
    await openVariance({ items: [PENCILS, { countedQty: MAX_QUANTITY - 1 }] });

    expect(await screen.findAllByText('Difference')).toHaveLength(1);
  });

  it('moves an item that is counted from its row', async () => {
    await openVariance({ items: [LAPTOPS, {}] });

    await pressButton(/^Product 2, /);
    await pressKeys('1');
    await pressButton('Save');

    await screen.findByRole('heading', { name: 'Critical, over 20%, 1 item' });
    expect(await listDisplayedSkus()).toEqual(['SKU-2', 'SKU-1']);
  });

  it('sorts by absolute value, with items that have no cost last', async () => {
    await openVariance({ items: [{ countedQty: 0 }, PENCILS, MONITORS, LAPTOPS] });

    await pressControl('radio', 'By value');

    await screen.findByText('−$3,600.00');
    expect(await listDisplayedSkus()).toEqual(['SKU-4', 'SKU-3', 'SKU-2', 'SKU-1']);
  });

  it('offers no value order when no item has a cost', async () => {
    await openVariance({ items: [{ countedQty: 0 }] });

    await screen.findByText('SKU-1');
    expect(screen.queryByRole('radio', { name: 'By value' })).toBeNull();
  });
});
