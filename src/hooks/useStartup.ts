import { useCallback, useEffect, useState } from 'react';

import type { AppDependencies } from '../platform/dependencies';
import type { AppContext } from '../services/context';
import { deleteStoredData } from '../services/startup/deleteStoredData';
import { loadStartupState } from '../services/startup/loadStartupState';
import { useEntitlementStore } from '../store/entitlementStore';
import { useErpSyncStore } from '../store/erpSyncStore';
import { setActiveSessionId } from '../store/sessionStore';
import { DEFAULT_SETTINGS, updateSettings, useSettingsStore } from '../store/settingsStore';
import { hideSnackbar } from '../store/snackbarStore';

type StartupResult =
  { status: 'loading' } | { status: 'ready'; context: AppContext } | { status: 'failed'; error: unknown };

interface Startup {
  result: StartupResult;
  restartApp: () => void;
  /** Deletes everything that the app has stored, then starts it as a fresh install. */
  deleteAllData: () => Promise<void>;
}

async function startApp(dependencies: AppDependencies): Promise<StartupResult> {
  try {
    await useSettingsStore.persist.rehydrate();
    const { context, activeSessionId, entitlement } = await loadStartupState(dependencies);
    setActiveSessionId(activeSessionId);
    useEntitlementStore.setState({ entitlement, evaluationTime: context.clock.getTime() });
    hideSnackbar();
    return { status: 'ready', context };
  } catch (error) {
    dependencies.diagnostics.captureError(error);
    return { status: 'failed', error };
  }
}

async function closeDatabase(result: StartupResult): Promise<void> {
  if (result.status === 'ready') await result.context.database.close();
}

/** Opens the database on mount and closes it on unmount. */
export function useStartup(dependencies: AppDependencies): Startup {
  const [result, setResult] = useState<StartupResult>({ status: 'loading' });
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const pendingResult = dependencies.diagnostics.measureDuration('app_start', () => startApp(dependencies));
    void pendingResult.then(setResult);
    return () => void pendingResult.then(closeDatabase);
  }, [dependencies, restartCount]);

  const restartApp = useCallback((): void => {
    setResult({ status: 'loading' });
    setRestartCount((count) => count + 1);
  }, []);

  const deleteAllData = useCallback(async (): Promise<void> => {
    setResult({ status: 'loading' });
    useErpSyncStore.getState().runningSync?.stopSync();
    try {
      await closeDatabase(result);
      await deleteStoredData(dependencies);
      updateSettings(DEFAULT_SETTINGS);
      restartApp();
    } catch (error) {
      setResult({ status: 'failed', error });
    }
  }, [dependencies, restartApp, result]);

  return { result, restartApp, deleteAllData };
}
