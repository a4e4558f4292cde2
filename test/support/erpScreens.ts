import { screen } from '@testing-library/react-native';

import type { ErpCredentials } from '../../src/domain/erpConnection';
import type { AppDependencies } from '../../src/platform/dependencies';
import { enterText, launchApp, pressButton } from './renderApp';

export async function openSyncScreen() {
  await pressButton(/^ERP sync/);
  await screen.findByLabelText(/^(Waiting to upload|Not uploaded)/);
}

export async function launchSyncScreen(dependencies: AppDependencies) {
  await launchApp(dependencies);
  await openSyncScreen();
}

/** Presses a button that starts a sync, and waits for that sync to end. */
export async function pressSyncButton(name: string | RegExp) {
  await pressButton(name);
  await screen.findByRole('button', { name: 'Import latest quantities' });
}

export async function submitConnectionForm({ url, database, login, apiKey }: ErpCredentials) {
  await enterText('Server address', url);
  await enterText('Database', database);
  await enterText('Login', login);
  await enterText('API key', apiKey);
  await pressButton('Test and save');
}
