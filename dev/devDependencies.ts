import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { AppDependencies } from '../src/platform/dependencies';
import { createDeviceDependencies } from '../src/platform/deviceDependencies';
import { createFakeOdoo, type FakeOdoo } from '../test/fakeOdoo/fakeOdoo';
import { createBrowserDependencies } from './browser/browserDependencies';
import { createExampleHttpClient } from './erp/exampleHttpClient';
import { createSampleState } from './erp/sampleWarehouse';
import { EXAMPLE_SUPPORT_EMAILS } from './exampleSupportEmails';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeDiagnostics } from './fakeDiagnostics';
import type { LaunchOptions } from './launchOptions';
import { pausedScheduler } from './pausedScheduler';
import { unencryptedDatabaseOpener } from './unencryptedDatabaseOpener';

export interface DevDependencies extends AppDependencies {
  billing: FakeBilling;
  fakeOdoo: FakeOdoo;
}

function createHostReplacements(): Partial<AppDependencies> {
  if (Platform.OS === 'web') return createBrowserDependencies();
  return isRunningInExpoGo() ? { databaseOpener: unencryptedDatabaseOpener } : {};
}

export function createDevDependencies(launchOptions: LaunchOptions): DevDependencies {
  const deviceDependencies = createDeviceDependencies();
  const fakeOdoo = createFakeOdoo(createSampleState());
  // For the debugger console and the browser tests.
  Object.assign(globalThis, { fakeOdoo });
  return {
    ...deviceDependencies,
    ...createHostReplacements(),
    billing: createFakeBilling(
      deviceDependencies.clock,
      launchOptions.subscription ?? 'none',
      launchOptions.storeResponse,
    ),
    buildConfig: { ...deviceDependencies.buildConfig, ...EXAMPLE_SUPPORT_EMAILS },
    diagnostics: createFakeDiagnostics(launchOptions.crashingScreenName),
    fakeOdoo,
    httpClient: createExampleHttpClient(fakeOdoo, deviceDependencies.httpClient),
    scheduler: launchOptions.pauseTimers ? pausedScheduler : deviceDependencies.scheduler,
  };
}
