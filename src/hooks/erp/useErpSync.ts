import { useNavigation } from '@react-navigation/native';
import { notifyManager, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../domain/erpConnection';
import { getErrorCode } from '../../domain/errors';
import type { ProgressOptions } from '../../domain/progress';
import type { SyncRequest } from '../../services/erp/queueItems';
import { syncSession } from '../../services/erp/syncSession';
import type { UploadTotals } from '../../services/erp/upload/uploadQueue';
import { useErpSyncStore, type RunningSync } from '../../store/erpSyncStore';
import { hideSnackbar, showSnackbar } from '../../store/snackbarStore';
import { SUMMARIES_KEY } from '../queryKeys';
import { useReloadSessions } from '../sessions/useActiveSession';
import { useAppContext } from '../useAppContext';
import { useShowErpError } from './useShowErpError';

export interface ErpSync {
  /** The sync that is running, for this session or another. */
  runningSync: RunningSync | null;
  /** The error of the last sync that this screen started. */
  error: Error | null;
  /** Does nothing while a sync is running. */
  startSync: (request: SyncRequest) => void;
}

/** A sync continues after its screen closes, and then reports its result in the snackbar. */
export function useErpSync(sessionId: string): ErpSync {
  const context = useAppContext();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const reloadSessions = useReloadSessions();
  const showErpError = useShowErpError();
  const runningSync = useErpSyncStore((state) => state.runningSync);

  const { mutate, error } = useMutation<UploadTotals, Error, { request: SyncRequest } & ProgressOptions>({
    mutationFn: ({ request, ...progressOptions }) =>
      syncSession(context, sessionId, request, {
        ...progressOptions,
        onGroupStored: () => void queryClient.invalidateQueries({ queryKey: SUMMARIES_KEY }),
      }),
    onSuccess: useShowUploadTotals(),
    onError: (syncError) => {
      const isShownOnScreen = navigation.isFocused() && !isConnectionError(getErrorCode(syncError));
      if (!isShownOnScreen) showErpError(syncError);
    },
    onSettled: async () => {
      // Reloading fails only if the database was closed meanwhile, and the sync must end in that case too.
      await reloadSessions().catch(() => undefined);
      // React Query delivers the reloaded totals a tick later, and until then the buttons would offer the old upload.
      notifyManager.schedule(() => useErpSyncStore.setState({ runningSync: null }));
    },
  });

  function startSync(request: SyncRequest): void {
    if (useErpSyncStore.getState().runningSync) return;
    const controller = new AbortController();
    const stopSync = (): void => controller.abort();
    const setRunningSync = (fraction: number): void =>
      useErpSyncStore.setState({ runningSync: { sessionId, fraction, stopSync } });
    hideSnackbar();
    setRunningSync(0);
    mutate({ request, signal: controller.signal, onProgress: setRunningSync });
  }

  return { runningSync, error: getErrorCode(error) === 'cancelled' ? null : error, startSync };
}

function useShowUploadTotals(): (totals: UploadTotals) => void {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  return ({ syncedCount, failedCount }) => {
    const kind = failedCount > 0 ? 'warning' : 'success';
    const text =
      failedCount > 0
        ? t('erp.sync.syncedWithFailures', { syncedCount, count: failedCount })
        : t('erp.sync.synced', { count: syncedCount });
    haptics.playHaptic(kind);
    showSnackbar({ kind, text });
  };
}
