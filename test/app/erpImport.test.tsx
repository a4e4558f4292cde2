import { screen } from '@testing-library/react-native';

import { findActiveSessionId } from '../../src/database/sessions';
import { testAndSaveConnection } from '../../src/services/erp/connection';
import { launchSyncScreen, submitConnectionForm } from '../support/erpScreens';
import { createErpDevice, createErpSession } from '../support/erpSession';
import type { OdooServerOptions } from '../support/odooServer';
import { enterText, launchApp, pressButton, pressControl } from '../support/renderApp';

const LOCATIONS = [
  { id: 8, name: 'WH/Stock', parentPath: '7/8/', companyId: 1 },
  { id: 9, name: 'WH/Stock/Shelf 1', parentPath: '7/8/9/', companyId: 1 },
  { id: 21, name: 'SHOP/Stock', parentPath: '20/21/', companyId: 1 },
];

function buildLocations(locationCount: number) {
  return Array.from({ length: locationCount }, (_element, index) => ({
    id: 8 + index,
    name: `WH/Bay ${index}`,
    parentPath: `7/${8 + index}/`,
    companyId: 1,
  }));
}

async function launchConnectedApp(options: OdooServerOptions = {}) {
  const device = await createErpDevice({ locations: LOCATIONS, products: [{}, {}], ...options });
  await testAndSaveConnection(device.context, device.credentials);
  await launchApp(device.context);
  return device;
}

async function openLocationPicker(options?: OdooServerOptions) {
  const device = await launchConnectedApp(options);
  await pressButton('Import from ERP');
  await screen.findByLabelText('Search locations');
  return device;
}

describe('Import from ERP', () => {
  it('creates a session from a new connection and a location with its sub-locations', async () => {
    const { context, credentials } = await createErpDevice({ locations: LOCATIONS, products: [{}, {}] });
    await launchApp(context);

    await pressButton('Import from ERP');
    await submitConnectionForm(credentials);
    await pressControl('checkbox', 'WH/Stock');
    await pressButton('Import 2 locations');

    expect(await screen.findByRole('button', { name: 'Total items: 4' })).toBeOnTheScreen();
  });

  it('selects a parent alone when sub-locations are switched off', async () => {
    await openLocationPicker();

    await pressControl('switch', 'Include sub-locations');
    await pressControl('checkbox', 'WH/Stock');

    expect(screen.getByRole('button', { name: 'Import 1 location' })).toBeOnTheScreen();
  });

  it('keeps the selection while the locations are searched', async () => {
    await openLocationPicker();
    await pressControl('checkbox', 'SHOP/Stock');

    await enterText('Search locations', 'shelf');
    await pressButton('Select all');

    expect(screen.getByText('2 of 3 selected')).toBeOnTheScreen();
  });

  it('renders only a window of 2,000 locations', async () => {
    await openLocationPicker({ locations: buildLocations(2000) });

    expect((await screen.findAllByRole('checkbox')).length).toBeLessThan(50);
  });

  it('offers the products with stock when the import would be too large', async () => {
    const products = Array.from({ length: 501 }, (_element, index) => (index < 3 ? {} : { quants: [] }));
    await openLocationPicker({ locations: buildLocations(100), products });

    await pressButton('Select all');
    await pressButton('Import 100 locations');
    await screen.findByText(/makes 50,100 items/);
    await pressButton('Import only products with stock');

    expect(await screen.findByRole('button', { name: 'Total items: 3' })).toBeOnTheScreen();
  });

  it('returns to the picker without a session when it is cancelled', async () => {
    const { context, odoo } = await openLocationPicker();
    odoo.interceptRequest = () => new Promise(() => undefined);
    await pressControl('checkbox', 'SHOP/Stock');
    await pressButton('Import 1 location');

    await pressButton('Cancel');

    expect(screen.queryByText('Importing from Odoo')).toBeNull();
    expect(await findActiveSessionId(context.database)).toBeNull();
  });

  it('loads the locations on Retry after the server was unreachable', async () => {
    const { odoo } = await launchConnectedApp();
    odoo.switches.network = 'offline';
    await pressButton('Import from ERP');
    await screen.findByText(/The server can't be reached/);
    odoo.switches.network = 'online';

    await pressButton('Retry');

    expect(await screen.findByRole('checkbox', { name: 'WH/Stock' })).toBeOnTheScreen();
  });

  it('imports the latest quantities from ERP Sync', async () => {
    const erp = await createErpSession();
    erp.shipStock(1, 4);
    await launchSyncScreen(erp.context);

    await pressButton('Import latest quantities');

    expect(await screen.findByText('1 updated, 0 added. Your counts are unchanged.')).toBeOnTheScreen();
  });
});
