import { screen } from '@testing-library/react-native';

import { findActiveSessionId } from '../../src/database/sessions';
import { openDatabase } from '../../src/services/startup/openDatabase';
import { useErpSyncStore } from '../../src/store/erpSyncStore';
import { registerCleanup } from '../support/cleanup';
import { flushUpdates, openTab, pressButton, renderApp, type RenderAppOptions } from '../support/renderApp';
import type { TestDependencies } from '../support/testDependencies';

async function openConfirmation(options?: RenderAppOptions) {
  const context = await renderApp({ items: [{ sku: 'BX-100' }], ...options });
  // Deletion requires every connection to be closed.
  await context.database.close();
  await openTab('Settings');
  await pressButton('Delete all data');
  return context;
}

async function confirmDeletion() {
  await pressButton('Delete everything');
  await screen.findByRole('tab', { name: 'Dashboard', selected: true });
  await flushUpdates();
}

async function hasStoredSession(dependencies: TestDependencies) {
  const database = await openDatabase(dependencies);
  registerCleanup(database.close);
  return (await findActiveSessionId(database)) !== null;
}

describe('"Delete all data"', () => {
  it('deletes nothing when it is cancelled', async () => {
    const context = await openConfirmation();

    await pressButton('Cancel');

    expect(await hasStoredSession(context)).toBe(true);
  });

  it('returns to the empty Dashboard', async () => {
    await openConfirmation();

    await confirmDeletion();

    expect(await screen.findByText('Start your first count')).toBeOnTheScreen();
  });

  it('deletes the sessions', async () => {
    const context = await openConfirmation();

    await confirmDeletion();

    expect(await hasStoredSession(context)).toBe(false);
  });

  it('replaces the database key', async () => {
    const { secureStorage } = await openConfirmation();
    const originalKey = await secureStorage.getSecret('databaseKey');

    await confirmDeletion();

    expect(await secureStorage.getSecret('databaseKey')).not.toBe(originalKey);
  });

  it('deletes the ERP key', async () => {
    const { secureStorage } = await openConfirmation();
    await secureStorage.setSecret('erpApiKey', 'api-key');

    await confirmDeletion();

    expect(await secureStorage.getSecret('erpApiKey')).toBeNull();
  });

  it('stops a running ERP sync', async () => {
    const stopSync = jest.fn();
    useErpSyncStore.setState({ runningSync: { sessionId: 'session', fraction: 0.5, stopSync } });
    registerCleanup(() => useErpSyncStore.setState({ runningSync: null }));
    await openConfirmation();

    await confirmDeletion();

    expect(stopSync).toHaveBeenCalledTimes(1);
  });

  it('deletes the report files', async () => {
    const { fileStorage } = await openConfirmation();
    await fileStorage.writeFile('session/report.csv', 'sku');

    await confirmDeletion();

    expect(fileStorage.filesByUri.size).toBe(0);
  });

  it('resets the settings', async () => {
    await openConfirmation({ settings: { themePreference: 'dark' } });

    await confirmDeletion();
    await openTab('Settings');

    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });

  it('reads the subscription from the store again', async () => {
    await openConfirmation({ subscription: 'active' });

    await confirmDeletion();
    await openTab('Settings');

    expect(screen.getByText(/^Paid until/)).toBeOnTheScreen();
  });

  it('reports a deletion that did not finish', async () => {
    const { databaseOpener } = await openConfirmation();
    jest.spyOn(databaseOpener, 'deleteDatabaseFiles').mockRejectedValue(new Error('EIO'));

    await pressButton('Delete everything');

    expect(await screen.findByText(/Some of your data couldn't be deleted/)).toBeOnTheScreen();
    expect(screen.queryByText('Nothing has been deleted.')).toBeNull();
  });
});
