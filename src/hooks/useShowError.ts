import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../domain/errors';
import { getErrorMessage } from '../locales/errorMessage';
import { showSnackbar } from '../store/snackbarStore';
import { useAppContext } from './useAppContext';

/** Returns an `onError` handler that shows the error's sentence in the snackbar. It ignores a cancellation. */
export function useShowError(): (error: unknown) => void {
  const { haptics } = useAppContext();
  const { t } = useTranslation();
  return useCallback(
    (error) => {
      if (getErrorCode(error) === 'cancelled') return;
      haptics.playHaptic('error');
      showSnackbar({ kind: 'error', text: getErrorMessage(t, error) });
    },
    [haptics, t],
  );
}
