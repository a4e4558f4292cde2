import { screen } from '@testing-library/react-native';

import { DARK_THEME } from '../../src/constants/theme';
import { useSettingsStore } from '../../src/store/settingsStore';
import { openTab, pressButton, pressControl, renderApp } from '../support/renderApp';
import type { TestDeviceOptions } from '../support/testDependencies';

async function openSettings(options?: TestDeviceOptions) {
  const context = await renderApp(options);
  await openTab('Settings');
  return context;
}

async function readStoredSettings() {
  return (await useSettingsStore.persist.getOptions().storage?.getItem('settings'))?.state;
}

describe('the theme', () => {
  it('changes the colours of the app', async () => {
    await openSettings();

    await pressControl('radio', 'Dark');

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK_THEME.colors.text });
  });

  it('is applied to native UI', async () => {
    const { appearance } = await openSettings();

    await pressControl('radio', 'Dark');

    expect(appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('returns native UI to the system setting', async () => {
    const { appearance } = await openSettings();
    await pressControl('radio', 'Dark');

    await pressControl('radio', 'System');

    expect(appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
  });
});

describe('Settings', () => {
  it('starts with rapid scan off', async () => {
    await openSettings();

    expect(screen.getByRole('switch', { name: /^Rapid scan/ })).not.toBeChecked();
  });

  it.each([
    ['radio', /^Dark/, { themePreference: 'dark' }],
    ['switch', /^Rapid scan/, { isRapidScanEnabled: true }],
    ['switch', /^Scan sound/, { isScanSoundEnabled: false }],
  ])('stores the choice of %s %s', async (role, name, expectedSettings) => {
    await openSettings();

    await pressControl(role, name);

    expect(await readStoredSettings()).toMatchObject(expectedSettings);
  });

  it('lists the severity thresholds', async () => {
    await openSettings();

    for (const range of ['no difference', 'up to 5%', '5–20%', 'over 20%']) {
      expect(screen.getByText(range)).toBeOnTheScreen();
    }
  });

  it('shows the app version', async () => {
    await openSettings({ buildConfig: { appVersion: '2.4.0' } });

    expect(screen.getByText('ShelfTally 2.4.0')).toBeOnTheScreen();
  });

  it('discloses diagnostics in a build that sends them', async () => {
    await openSettings({ buildConfig: { sentryDsn: 'https://key@localhost/1' } });

    expect(screen.getByText(/sends crash and speed reports/)).toBeOnTheScreen();
  });

  it('opens the Paywall from the ERP connection row of a free user', async () => {
    await openSettings();

    await pressButton(/^ERP connection/);

    expect(screen.getByRole('heading', { name: 'ERP sync' })).toBeOnTheScreen();
  });

  it('opens the ERP connection of a premium user', async () => {
    await openSettings({ subscription: 'active' });

    await pressButton(/^ERP connection/);

    expect(await screen.findByLabelText('API key')).toBeOnTheScreen();
  });
});

describe('support', () => {
  it('opens a message to the standard address', async () => {
    const { linkOpener } = await openSettings();

    await pressButton(/^Email support/);

    expect(linkOpener.openUrl).toHaveBeenCalledWith(
      'mailto:support@example.com?subject=Help%20with%20ShelfTally%201.2.3',
    );
  });

  it('shows a premium user only the priority channel', async () => {
    await openSettings({ subscription: 'active' });

    expect(screen.getByRole('button', { name: /support/ })).toHaveTextContent(/priority@example.com/);
  });

  it('shows a premium user the standard channel when no priority address is configured', async () => {
    await openSettings({ subscription: 'active', buildConfig: { prioritySupportEmail: null } });

    expect(screen.getByRole('button', { name: /support/ })).toHaveTextContent(/support@example.com/);
  });

  it('is absent when no address is configured', async () => {
    await openSettings({ buildConfig: { supportEmail: null, prioritySupportEmail: null } });

    expect(screen.queryByText(/support/i)).toBeNull();
  });

  it('shows the address when the phone has no mail app', async () => {
    const { linkOpener } = await openSettings();
    linkOpener.openUrl.mockRejectedValue(new Error('No app handles the mailto scheme'));

    await pressButton(/^Email support/);

    expect(screen.getByText(/You can write to support@example.com/)).toBeOnTheScreen();
  });
});
