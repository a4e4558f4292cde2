import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ErpLocation } from '../../domain/erpLocations';
import { getErrorCode } from '../../domain/errors';
import { isExpectedHidden, type CountSession } from '../../domain/session';
import { openSavedConnection } from '../../services/erp/connection';
import type { ProductScope } from '../../services/erp/import/buildErpItems';
import { importSession } from '../../services/erp/import/importSession';
import { refreshSession } from '../../services/erp/import/refreshSession';
import { showSnackbar } from '../../store/snackbarStore';
import { useReloadSessions } from '../sessions/useActiveSession';
import { useAppContext } from '../useAppContext';
import { useCancellableMutation, type CancellableMutation } from '../useCancellableMutation';
import { useShowErpError } from './useShowErpError';

export type ErpImportMutation = CancellableMutation<void, ProductScope>;

/** Creates a session from `locations` and opens its Dashboard. */
export function useImportSession(locations: readonly ErpLocation[]): ErpImportMutation {
  const { t } = useTranslation();
  const context = useAppContext();
  const navigation = useNavigation();
  const reloadSessions = useReloadSessions();
  return useCancellableMutation<void, ProductScope>({
    mutationFn: async (scope, progressOptions) => {
      const name = t('erp.import.sessionName', { location: locations[0]?.name ?? '', count: locations.length - 1 });
      const client = await openSavedConnection(context, progressOptions);
      await importSession(
        context,
        client,
        { name, scope, locationIds: locations.map(({ id }) => id) },
        progressOptions,
      );
    },
    onSuccess: async () => {
      await reloadSessions();
      navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    },
    onError: useShowImportError(),
  });
}

export function useRefreshSession(session: CountSession): ErpImportMutation {
  const { t } = useTranslation();
  const context = useAppContext();
  const reloadSessions = useReloadSessions();
  const sessionId = session.id;
  return useCancellableMutation<void, ProductScope>({
    mutationFn: async (scope, progressOptions) => {
      const client = await openSavedConnection(context, { sessionId, signal: progressOptions.signal });
      const totals = await refreshSession(context, client, { sessionId, scope }, progressOptions);
      const text = isExpectedHidden(session)
        ? t('erp.import.refreshedBlind')
        : t('erp.import.refreshed', { ...totals });
      showSnackbar({ kind: 'success', text });
    },
    onSuccess: reloadSessions,
    onError: useShowImportError(),
  });
}

/** An import that is too large opens a dialog with an alternative instead. */
function useShowImportError(): (error: unknown) => void {
  const showErpError = useShowErpError();
  return (error) => {
    if (getErrorCode(error) !== 'erp_too_many_items') showErpError(error);
  };
}
