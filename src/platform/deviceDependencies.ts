import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getLocales } from 'expo-localization';
import { Appearance } from 'react-native';

import { unavailableBilling } from './billing/unavailableBilling';
import { readBuildConfig } from './buildConfig/readBuildConfig';
import { expoCamera } from './camera/expoCamera';
import { expoDatabaseOpener } from './database/expoDatabaseOpener';
import type { AppDependencies } from './dependencies';
import { startDiagnostics } from './diagnostics/sentryDiagnostics';
import { expoFilePicker } from './filePicker/expoFilePicker';
import { expoFileStorage } from './fileStorage/expoFileStorage';
import { expoHaptics } from './haptics/expoHaptics';
import { expoHttpClient } from './http/expoHttpClient';
import { expoPrinter } from './printer/expoPrinter';
import { createExpoScanSounds } from './scanSounds/expoScanSounds';
import { timeoutScheduler } from './scheduler/timeoutScheduler';
import { expoSecureStorage } from './secureStorage/expoSecureStorage';
import { expoShareSheet } from './shareSheet/expoShareSheet';

export function createDeviceDependencies(): AppDependencies {
  const buildConfig = readBuildConfig();
  return {
    appearance: Appearance,
    billing: unavailableBilling,
    buildConfig,
    camera: expoCamera,
    clock: { getTime: Date.now },
    databaseOpener: expoDatabaseOpener,
    diagnostics: startDiagnostics(buildConfig),
    filePicker: expoFilePicker,
    fileStorage: expoFileStorage,
    haptics: expoHaptics,
    httpClient: expoHttpClient,
    linkOpener: { openUrl: openURL, openSystemSettings: openSettings },
    locale: getLocales()[0],
    printer: expoPrinter,
    random: { generateId: randomUUID, generateBytes: getRandomBytesAsync },
    scanSounds: createExpoScanSounds(),
    scheduler: timeoutScheduler,
    secureStorage: expoSecureStorage,
    shareSheet: expoShareSheet,
  };
}
