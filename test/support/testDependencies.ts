import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { injectDatabaseFaults, type DatabaseFaults } from '../../dev/databaseFaults';
import { EXAMPLE_SUPPORT_EMAILS } from '../../dev/exampleSupportEmails';
import { createFakeBilling, type StoreResponse, type SubscriptionState } from '../../dev/fakeBilling';
import { createMemoryFileStorage } from '../../dev/memoryFileStorage';
import { createMemorySecureStorage } from '../../dev/memorySecureStorage';
import { AppError } from '../../src/domain/errors';
import type { BuildConfig } from '../../src/platform/buildConfig/types';
import type { AppDependencies, DeviceLocale } from '../../src/platform/dependencies';
import { disabledDiagnostics } from '../../src/platform/diagnostics/disabledDiagnostics';
import { registerCleanup } from './cleanup';
import { createFakeCamera } from './fakeCamera';
import { createFakePrinter } from './fakePrinter';
import { createFakeClock, createFakeFilePicker, createFakeScheduler, createRecordingShareSheet } from './fakes';
import { createNodeDatabaseOpener } from './nodeDatabaseOpener';

export interface TestDeviceOptions {
  subscription?: SubscriptionState;
  storeResponse?: StoreResponse;
  buildConfig?: Partial<BuildConfig>;
  locale?: DeviceLocale;
}

export const US_LOCALE = { languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' };
export const GERMAN_LOCALE = { languageTag: 'de-DE', regionCode: 'DE', currencyCode: 'EUR' };

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'shelftally-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  return directory;
}

/** A device with a fresh install: real SQLCipher in a temporary directory, and recording fakes for the rest. */
export function createTestDependencies({
  subscription = 'none',
  storeResponse,
  buildConfig,
  locale = US_LOCALE,
}: TestDeviceOptions = {}) {
  const databasePath = path.join(createTemporaryDirectory(), 'shelftally.db');
  const databaseFaults: DatabaseFaults = {};
  const clock = createFakeClock();
  const fileStorage = createMemoryFileStorage();

  const dependencies = {
    appearance: { setColorScheme: jest.fn() },
    billing: createFakeBilling(clock, subscription, storeResponse),
    buildConfig: { appVersion: '1.2.3', sentryDsn: null, ...EXAMPLE_SUPPORT_EMAILS, ...buildConfig },
    camera: createFakeCamera(),
    clock,
    databaseOpener: injectDatabaseFaults(createNodeDatabaseOpener(databasePath), databaseFaults),
    diagnostics: { ...disabledDiagnostics, captureError: jest.fn(), setScreenName: jest.fn() },
    filePicker: createFakeFilePicker(),
    fileStorage,
    haptics: { playHaptic: jest.fn() },
    httpClient: { sendRequest: () => Promise.reject(new AppError('server_unreachable', 'The test device is offline')) },
    linkOpener: {
      openUrl: jest.fn().mockResolvedValue(true),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    locale,
    printer: createFakePrinter(),
    random: { generateId: randomUUID, generateBytes: async (byteCount: number) => randomBytes(byteCount) },
    scanSounds: { playSound: jest.fn() },
    scheduler: createFakeScheduler(),
    secureStorage: createMemorySecureStorage(),
    shareSheet: createRecordingShareSheet(fileStorage),
  } satisfies AppDependencies;

  return { ...dependencies, databasePath, databaseFaults };
}

export type TestDependencies = ReturnType<typeof createTestDependencies>;
