import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

import { DARK_THEME, LIGHT_THEME } from '../../src/constants/theme';

interface NativeFiles {
  ios: { infoPlist: InfoPlist; podfileProperties: Record<string, string> };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
  };
}

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
function resolveConfig() {
  const cliArguments = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const output = execFileSync(process.execPath, cliArguments, {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output) as ExpoConfig & { _internal: { modResults: NativeFiles } };
}

const config = resolveConfig();
const { ios, android } = config._internal.modResults;
const permissions = android.manifest.manifest['uses-permission']?.map((permission) => permission.$) ?? [];
const application = android.manifest.manifest.application?.[0]?.$;

describe('the iOS build', () => {
  it('has the bundle identifier', () => {
    expect(config.ios?.bundleIdentifier).toBe('com.shelftally.app');
  });

  it('links SQLCipher', () => {
    expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true');
  });

  it('explains the camera permission', () => {
    expect(ios.infoPlist.NSCameraUsageDescription).toBe('ShelfTally uses the camera to scan barcodes while you count.');
  });

  it('can ask only for the camera and the local network', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  });

  it('allows no cleartext traffic beyond the local network, where Metro runs', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('the Android build', () => {
  it('has the package name', () => {
    expect(config.android?.package).toBe('com.shelftally.app');
  });

  it('links SQLCipher', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.sqlite.useSQLCipher',
      value: 'true',
    });
  });

  it('requests the camera', () => {
    expect(permissions).toContainEqual({ 'android:name': 'android.permission.CAMERA' });
  });

  it.each(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
    'removes the %s permission that libraries add',
    (name) => {
      expect(permissions).toContainEqual({ 'android:name': `android.permission.${name}`, 'tools:node': 'remove' });
    },
  );

  it.each(['android:usesCleartextTraffic', 'android:networkSecurityConfig'])(
    'does not set %s, so cleartext traffic stays blocked',
    (attributeName) => {
      expect(application).not.toHaveProperty([attributeName]);
    },
  );

  it('keeps its activity when a Bluetooth scanner connects', () => {
    const activity = android.manifest.manifest.application?.[0]?.activity?.[0]?.$;

    expect(activity?.['android:configChanges']?.split('|')).toEqual(
      expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
    );
  });

  it('disables cloud backup', () => {
    expect(application).toMatchObject({ 'android:allowBackup': 'false' });
  });

  // From Android 12, allowBackup does not apply to a transfer between phones. These rules include no database.
  it("limits device transfer to expo-secure-store's rules", () => {
    expect(application).toMatchObject({ 'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules' });
  });
});

describe('the icon and the splash screen', () => {
  it('refer only to images that exist', () => {
    const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);

    expect(imagePaths?.filter((imagePath) => !existsSync(imagePath))).toEqual([]);
  });

  it.each([
    ['light', android.colors, LIGHT_THEME],
    ['dark', android.colorsNight, DARK_THEME],
  ])('use the background of the %s theme', (_name, { resources }, { colors }) => {
    expect(resources.color).toContainEqual({ $: { name: 'splashscreen_background' }, _: colors.background });
  });
});
