import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';

import type { BuildConfig } from '../buildConfig/types';
import { disabledDiagnostics } from './disabledDiagnostics';
import { buildErrorEvent, buildTimingEvent } from './eventAllowList';
import type { Diagnostics } from './types';

/** Starts Sentry if `sentryDsn` is configured. */
export function startDiagnostics({
  sentryDsn,
  appVersion,
}: Pick<BuildConfig, 'sentryDsn' | 'appVersion'>): Diagnostics {
  if (sentryDsn === null) return disabledDiagnostics;

  Sentry.init({
    dsn: sentryDsn,
    release: `shelftally@${appVersion}`,
    // The native SDKs never call beforeSend, and their crash reports include the exception message.
    enableNative: false,
    // The default integrations record breadcrumbs and URLs, and add trace headers to ERP requests.
    defaultIntegrations: false,
    // Hermes tracks unhandled rejections itself, so the global Promise needs no replacement.
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration({ patchGlobalPromise: false }),
      Sentry.dedupeIntegration(),
    ],
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    sendClientReports: false,
    tracesSampleRate: 1,
    beforeSend: buildErrorEvent,
    beforeSendTransaction: buildTimingEvent,
  });

  return {
    captureError: (error) => void Sentry.captureException(error),
    setScreenName: (screenName) => Sentry.setTag('screen', screenName),
    measureDuration(name, operation) {
      const span = Sentry.startInactiveSpan({ name });
      return operation().finally(() => span.end());
    },
  };
}
