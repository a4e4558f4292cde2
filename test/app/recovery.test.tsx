import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';

import { findActiveSessionId } from '../../src/database/sessions';
import { openDatabase } from '../../src/services/startup/openDatabase';
import { registerCleanup } from '../support/cleanup';
import { launchApp, pressButton } from '../support/renderApp';
import { createTestSession } from '../support/testSession';

async function launchWithoutKey() {
  const { context } = await createTestSession([{ sku: 'BX-100' }]);
  const databaseKey = (await context.secureStorage.getSecret('databaseKey')) ?? '';
  await context.database.close();
  await context.secureStorage.deleteSecret('databaseKey');
  const originalBytes = readFileSync(context.databasePath);
  await launchApp(context);
  return { context, databaseKey, originalBytes };
}

describe('a database that cannot be opened', () => {
  it('shows the error on the recovery screen', async () => {
    await launchWithoutKey();

    expect(screen.getByText(/The key that unlocks your counts isn't on this phone/)).toBeOnTheScreen();
  });

  it('opens on Retry when the key is readable again', async () => {
    const { context, databaseKey } = await launchWithoutKey();
    await context.secureStorage.setSecret('databaseKey', databaseKey);

    await pressButton('Retry');

    expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeOnTheScreen();
  });

  it('is unchanged when "Start again" is cancelled', async () => {
    const { context, originalBytes } = await launchWithoutKey();

    await pressButton('Start again');
    await pressButton('Cancel');

    expect(readFileSync(context.databasePath).equals(originalBytes)).toBe(true);
  });

  it('is replaced by an empty database when "Start again" is confirmed', async () => {
    const { context } = await launchWithoutKey();

    await pressButton('Start again');
    await pressButton('Delete and start again');
    await screen.findByRole('tab', { name: 'Dashboard' });

    const database = await openDatabase(context);
    registerCleanup(database.close);
    expect(await findActiveSessionId(database)).toBeNull();
  });
});
