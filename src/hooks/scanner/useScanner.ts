import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Barcode } from '../../domain/barcode';
import type { ScanOutcome } from '../../domain/scan';
import { getErrorMessage } from '../../locales/errorMessage';
import { createScanController, type ScanController } from '../../services/scanning/scanController';
import type { ScannerState } from '../../services/scanning/scannerState';
import { useCountListStore } from '../../store/countListStore';
import { useSettingsStore } from '../../store/settingsStore';
import { showSnackbar } from '../../store/snackbarStore';
import { updateCachedItem } from '../items/itemCache';
import { useReloadSessions } from '../sessions/useActiveSession';
import { useAppContext } from '../useAppContext';
import { useShowError } from '../useShowError';
import { useScanFeedback } from './useScanFeedback';

/** Its navigation waits for the scans received so far, and later scans wait for the user's return. */
export interface Scanner extends ScannerState {
  controller: ScanController;
  recentOutcome: ScanOutcome | null;
  addItem: (barcode: Barcode) => void;
  closeScanner: () => void;
}

/** The controller is created once, so the caller must remount when `sessionId` changes. */
export function useScanner(sessionId: string): Scanner {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const reloadSessions = useReloadSessions();
  const showError = useShowError();
  const { recentOutcome, playFeedback } = useScanFeedback();

  function waitForFocus(): Promise<void> {
    return new Promise((resolve) => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve();
      });
    });
  }

  function openItem(itemId: string): Promise<void> {
    navigation.navigate('ItemDetail', { itemId });
    return waitForFocus();
  }

  function reportError(error: unknown, barcode?: Barcode): void {
    if (!barcode) return showError(error);
    playFeedback('failure');
    const text = t('scanner.scanFailed', { code: barcode.productCode, reason: getErrorMessage(t, error) });
    showSnackbar({ kind: 'error', text });
  }

  const [controller] = useState(() =>
    createScanController(context, {
      sessionId,
      initialLocationName: useCountListStore.getState().locationName,
      isRapidMode: () => useSettingsStore.getState().isRapidScanEnabled,
      openItem,
      onOutcome: playFeedback,
      onItemSaved: (item) => updateCachedItem(queryClient, item),
      onItemAdded: () => void reloadSessions(),
      onError: reportError,
    }),
  );
  const state = useStore(controller.store);

  useEffect(() => {
    return () => {
      const discardedScanCount = controller.discardScans();
      if (discardedScanCount === 0) return;
      showSnackbar({ kind: 'warning', text: t('scanner.scansDiscarded', { count: discardedScanCount }) });
    };
  }, [controller, t]);

  function openAddItem(barcode: Barcode): Promise<void> {
    controller.dismissUnmatched(barcode);
    const { productCode } = barcode;
    navigation.navigate('AddItem', {
      sku: productCode,
      barcode: productCode,
      locationName: state.locationName ?? undefined,
    });
    return waitForFocus();
  }

  return {
    ...state,
    controller,
    recentOutcome,
    addItem: (barcode) => void controller.enqueueNavigation(() => openAddItem(barcode)),
    closeScanner: () => void controller.enqueueNavigation(() => navigation.goBack()),
  };
}
