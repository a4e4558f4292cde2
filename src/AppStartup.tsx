import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { FONT_SOURCES } from './constants/fonts';
import { createQueryClient } from './hooks/queryClient';
import { RunningAppContext, type RunningApp } from './hooks/useAppContext';
import { useStartup } from './hooks/useStartup';
import { NavigationRoot } from './navigation/NavigationRoot';
import type { AppDependencies } from './platform/dependencies';
import { CrashScreen } from './screens/startup/CrashScreen';
import { RecoveryScreen } from './screens/startup/RecoveryScreen';
import type { AppContext } from './services/context';
import { createSubscriptionService } from './services/subscription/subscriptionService';
import { updateEntitlement } from './store/entitlementStore';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the database have loaded, then shows the app or the recovery screen. */
export function AppStartup({ dependencies }: { dependencies: AppDependencies }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const { result, restartApp, deleteAllData } = useStartup(dependencies);
  // After a font error the app starts with the system font.
  const isLoading = result.status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (result.status === 'failed') {
    return <RecoveryScreen error={result.error} onRetry={restartApp} onDeleteAllData={() => void deleteAllData()} />;
  }
  return <StartedApp context={result.context} deleteAllData={deleteAllData} />;
}

interface StartedAppProps {
  context: AppContext;
  deleteAllData: RunningApp['deleteAllData'];
}

/** Mounted once per opened database, so no cached query outlives its database. */
function StartedApp({ context, deleteAllData }: StartedAppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const [subscriptionService] = useState(() => createSubscriptionService(context, updateEntitlement));
  const runningApp = useMemo(
    () => ({ ...context, subscriptionService, deleteAllData }),
    [context, subscriptionService, deleteAllData],
  );
  return (
    <RunningAppContext value={runningApp}>
      <QueryClientProvider client={queryClient}>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={(error) => context.diagnostics.captureError(error)}>
          <NavigationRoot />
        </ErrorBoundary>
      </QueryClientProvider>
    </RunningAppContext>
  );
}
