import { screen } from '@testing-library/react-native';

import { listItemsBySku } from '../../src/database/items';
import { toQuantity } from '../../src/domain/quantity';
import { pressButton, pressControl } from '../support/renderApp';
import { openScanner } from '../support/scanner';
import { expireSubscription } from '../support/subscription';
import { getStoredItem, type TestContext } from '../support/testSession';

const items = [
  { sku: 'BX-100', locationName: 'Shop' },
  { sku: 'BX-100', locationName: 'Store room' },
  { sku: 'RED', name: 'Red mug', barcode: 'MUG', locationName: 'Window' },
  { sku: 'BLUE', name: 'Blue mug', barcode: 'MUG', locationName: 'Window' },
];

async function getQuantitiesByLocation(context: TestContext, sku: string) {
  const { sessionId } = await getStoredItem(context, sku);
  const storedItems = await listItemsBySku(context.database, sessionId, sku);
  return Object.fromEntries(storedItems.map(({ locationName, countedQty }) => [String(locationName), countedQty]));
}

async function selectLocation(name: RegExp) {
  await pressButton('All locations');
  await pressControl('radio', name);
}

describe('a product in several locations', () => {
  it('counts in the selected location', async () => {
    const { context, scanWithHandheld } = await openScanner({ items });
    await selectLocation(/^Store room/);

    await scanWithHandheld('BX-100');

    expect(await getQuantitiesByLocation(context, 'BX-100')).toEqual({ Shop: null, 'Store room': toQuantity(1) });
  });

  it('asks for the location when none is selected', async () => {
    const { context, scanWithCamera } = await openScanner({ items });
    await scanWithCamera('BX-100');

    await pressButton(/^Store room/);

    expect(await getQuantitiesByLocation(context, 'BX-100')).toEqual({ Shop: null, 'Store room': toQuantity(1) });
  });

  it('asks only once when the user stays in the location', async () => {
    const { context, scanWithHandheld } = await openScanner({ items });
    await scanWithHandheld('BX-100', 'BX-100', 'BX-100');

    await pressControl('switch', /^Stay in the location/);
    await pressButton(/^Shop/);

    expect(await getQuantitiesByLocation(context, 'BX-100')).toEqual({ Shop: toQuantity(3), 'Store room': null });
  });

  it('can be added to a selected location that does not list it', async () => {
    const { context, scanWithHandheld } = await openScanner({ items });
    await selectLocation(/^Window/);
    await scanWithHandheld('BX-100', 'BX-100');

    await pressButton(/^Add it here/);

    expect(await getQuantitiesByLocation(context, 'BX-100')).toEqual({
      Shop: null,
      'Store room': null,
      Window: toQuantity(2),
    });
  });
});

describe('a barcode that several items share', () => {
  it('counts only the item that the user picks', async () => {
    const { scanWithCamera, getCountedUnits } = await openScanner({ items });
    await scanWithCamera('MUG');

    await pressButton(/^Blue mug/);

    expect([await getCountedUnits('RED'), await getCountedUnits('BLUE')]).toEqual([null, 1]);
  });

  it('shows how many scans wait for the answer', async () => {
    const { scanWithHandheld } = await openScanner({ items });
    await scanWithHandheld('MUG');

    await scanWithHandheld('RED', 'RED');

    expect(screen.getByText('2 more scans are waiting.')).toBeOnTheScreen();
  });

  it('reports the uncounted scans when the Scanner closes before the answer', async () => {
    const { context, scanWithHandheld } = await openScanner({ items });
    await scanWithHandheld('MUG', 'RED');

    await expireSubscription(context);

    expect(await screen.findByText(/closed before your last 2 scans were counted/)).toBeOnTheScreen();
  });
});
