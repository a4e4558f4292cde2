import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ErpConnection, ErpCredentials } from '../../domain/erpConnection';
import {
  findSavedConnection,
  removeConnection,
  testAndSaveConnection,
  type SavedConnection,
} from '../../services/erp/connection';
import { useAppContext } from '../useAppContext';
import { useCancellableMutation, type CancellableMutation } from '../useCancellableMutation';
import { useShowError } from '../useShowError';

const CONNECTION_KEY = ['erpConnection'];

/** The data is `null` when no connection is saved. */
export function useErpConnection(): UseQueryResult<SavedConnection | null> {
  const context = useAppContext();
  return useQuery({ queryKey: CONNECTION_KEY, queryFn: () => findSavedConnection(context) });
}

export function useTestConnection(): CancellableMutation<ErpConnection, ErpCredentials> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  return useCancellableMutation<ErpConnection, ErpCredentials>({
    mutationFn: (credentials, { signal }) => testAndSaveConnection(context, credentials, signal),
    onSuccess: () => {
      context.haptics.playHaptic('success');
      return queryClient.invalidateQueries({ queryKey: CONNECTION_KEY });
    },
    onError: () => context.haptics.playHaptic('error'),
  });
}

export function useRemoveConnection(): UseMutationResult<void, Error, void> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const showError = useShowError();
  return useMutation<void, Error>({
    mutationFn: () => removeConnection(context),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: CONNECTION_KEY }),
    onError: showError,
  });
}
