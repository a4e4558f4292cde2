import Constants from 'expo-constants';

import type { BuildConfig } from './types';

function parseVariable(value: unknown): string | null {
  return typeof value === 'string' && value.trim() !== '' ? value.trim() : null;
}

/** Expo inlines an EXPO_PUBLIC_ variable only where it is written as `process.env.NAME`. */
export function readBuildConfig(): BuildConfig {
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    supportEmail: parseVariable(process.env.EXPO_PUBLIC_SUPPORT_EMAIL),
    prioritySupportEmail: parseVariable(process.env.EXPO_PUBLIC_PRIORITY_SUPPORT_EMAIL),
    sentryDsn: parseVariable(process.env.EXPO_PUBLIC_SENTRY_DSN),
  };
}
