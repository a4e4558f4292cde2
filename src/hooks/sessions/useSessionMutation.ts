import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { AppContext } from '../../services/context';
import { showSnackbar } from '../../store/snackbarStore';
import { useAppContext } from '../useAppContext';
import { useShowError } from '../useShowError';
import { useReloadSessions } from './useActiveSession';

interface SessionMutationOptions<Variables> {
  mutationFn: (context: AppContext, variables: Variables) => Promise<unknown>;
  /** Shown in the snackbar. */
  successText?: string;
  /** Runs once the screens show the change. */
  onSuccess?: () => void;
}

/** A write to a session, followed by a reload of every screen. An error is shown in the snackbar. */
export function useSessionMutation<Variables = void>({
  mutationFn,
  successText,
  onSuccess,
}: SessionMutationOptions<Variables>): UseMutationResult<unknown, Error, Variables> {
  const context = useAppContext();
  const reloadSessions = useReloadSessions();
  const showError = useShowError();
  return useMutation<unknown, Error, Variables>({
    mutationFn: (variables) => mutationFn(context, variables),
    onSuccess: async () => {
      await reloadSessions();
      if (successText !== undefined) {
        context.haptics.playHaptic('success');
        showSnackbar({ kind: 'success', text: successText });
      }
      onSuccess?.();
    },
    onError: showError,
  });
}
