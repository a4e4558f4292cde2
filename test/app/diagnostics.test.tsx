import { screen } from '@testing-library/react-native';

import { registerCleanup } from '../support/cleanup';
import { openTab, pressButton, renderApp } from '../support/renderApp';

jest.mock('../../src/screens/settings/SettingsScreen', () => ({
  SettingsScreen() {
    throw new TypeError('Render failed');
  },
}));

async function openCrashingScreen() {
  const context = await renderApp({ items: [{ sku: 'BX-100' }] });
  // React logs every error that a boundary catches.
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  registerCleanup(() => consoleSpy.mockRestore());
  await openTab('Settings');
  return context;
}

describe('a screen that throws', () => {
  it('is replaced by the recovery screen', async () => {
    await openCrashingScreen();

    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  it('is reported to diagnostics', async () => {
    const { diagnostics } = await openCrashingScreen();

    expect(diagnostics.captureError.mock.calls).toEqual([[new TypeError('Render failed')]]);
  });

  it('returns to the Dashboard with the session unchanged', async () => {
    await openCrashingScreen();

    await pressButton('Back to Dashboard');

    expect(await screen.findByRole('button', { name: 'Total items: 1' })).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  it('reports the name of each screen to diagnostics', async () => {
    const { diagnostics } = await renderApp();

    await openTab('Count');

    expect(diagnostics.setScreenName.mock.calls).toEqual([['Dashboard'], ['Count']]);
  });
});
