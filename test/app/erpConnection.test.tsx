import { screen } from '@testing-library/react-native';

import type { AppDependencies } from '../../src/platform/dependencies';
import { submitConnectionForm } from '../support/erpScreens';
import { createErpDevice, createErpSession } from '../support/erpSession';
import { enterText, launchApp, openTab, pressButton } from '../support/renderApp';

async function launchConnectionScreen(dependencies: AppDependencies) {
  await launchApp(dependencies);
  await openTab('Settings');
  await pressButton(/^ERP connection/);
}

async function submitUnknownDatabase() {
  const { context, credentials } = await createErpDevice();
  await launchConnectionScreen(context);
  await submitConnectionForm({ ...credentials, database: 'mistyped' });
  return credentials;
}

describe('ERP Connection', () => {
  it.each([
    ['the server version', 'Connected to Odoo 17'],
    ['a missing permission to apply', /Applying needs the Inventory “Administrator” right/],
  ])('shows %s after a connection test', async (_description, expectedText) => {
    const { context, credentials } = await createErpDevice({ majorVersion: 17, login: 'counter' });
    await launchConnectionScreen(context);

    await submitConnectionForm(credentials);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('normalizes a URL that was copied from a browser', async () => {
    const { context, credentials } = await createErpDevice();
    await launchConnectionScreen(context);

    await submitConnectionForm({ ...credentials, url: `${credentials.url}/odoo/inventory?debug=1` });

    await screen.findByRole('button', { name: 'Done' });
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue(credentials.url);
  });

  it('trims the API key', async () => {
    const { context, credentials } = await createErpDevice();
    await launchConnectionScreen(context);

    await submitConnectionForm({ ...credentials, apiKey: ` ${credentials.apiKey} ` });

    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('rejects an http URL', async () => {
    const { context, credentials } = await createErpDevice();
    await launchConnectionScreen(context);

    await submitConnectionForm({ ...credentials, url: credentials.url.replace('https', 'http') });

    expect(await screen.findByText(/Use an https:\/\/ address/)).toBeOnTheScreen();
  });

  it('shows the error of a failed connection test', async () => {
    await submitUnknownDatabase();

    expect(await screen.findByText(/no database with that name/)).toBeOnTheScreen();
  });

  it('keeps the typed API key after a failed connection test', async () => {
    const { apiKey } = await submitUnknownDatabase();

    await screen.findByRole('alert');
    expect(screen.getByLabelText('API key')).toHaveDisplayValue(apiKey);
  });

  it('never shows the saved key', async () => {
    await launchConnectionScreen((await createErpSession()).context);

    expect(await screen.findByLabelText('API key')).toHaveDisplayValue('');
  });

  it('requires the API key again when the URL changes', async () => {
    const otherDevice = await createErpDevice();
    await launchConnectionScreen((await createErpSession()).context);

    await enterText('Server address', otherDevice.credentials.url);
    await pressButton('Test and save');

    expect(await screen.findByText('Enter the API key for this server.')).toBeOnTheScreen();
  });

  it('removes the key when the user confirms Disconnect', async () => {
    const { context } = await createErpSession();
    await launchConnectionScreen(context);

    await pressButton('Disconnect');
    await pressButton('Remove key and disconnect');

    expect(await screen.findByText('Connect to Odoo')).toBeOnTheScreen();
    expect(await context.secureStorage.getSecret('erpApiKey')).toBeNull();
  });
});
