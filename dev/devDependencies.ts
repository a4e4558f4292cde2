import { isRunningInExpoGo } from 'expo';
import { Platform } from 'react-native';

import type { AppDependencies } from '../src/platform/dependencies';
import { createDeviceDependencies } from '../src/platform/deviceDependencies';
import { createBrowserDependencies } from './browser/browserDependencies';
import { EXAMPLE_SUPPORT_EMAILS } from './exampleSupportEmails';
import { createFakeBilling, type FakeBilling } from './fakeBilling';
import { createFakeDiagnostics } from './fakeDiagnostics';
import type { LaunchOptions } from './launchOptions';
import { unencryptedDatabaseOpener } from './unencryptedDatabaseOpener';

export interface DevDependencies extends AppDependencies {
  billing: FakeBilling;
}

function createHostReplacements(): Partial<AppDependencies> {
  if (Platform.OS === 'web') return createBrowserDependencies();
  return isRunningInExpoGo() ? { databaseOpener: unencryptedDatabaseOpener } : {};
}

export function createDevDependencies(launchOptions: LaunchOptions): DevDependencies {
  const deviceDependencies = createDeviceDependencies();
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
  };
}
