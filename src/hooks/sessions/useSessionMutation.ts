import type { ProgressOptions } from '../../domain/progress';
import type { AppContext } from '../../services/context';
import { showSnackbar } from '../../store/snackbarStore';
import { useAppContext } from '../useAppContext';
import { useCancellableMutation, type CancellableMutation } from '../useCancellableMutation';
import { useShowError } from '../useShowError';
import { useReloadSessions } from './useActiveSession';

interface SessionMutationOptions<Variables> {
  mutationFn: (context: AppContext, variables: Variables, progressOptions: ProgressOptions) => Promise<unknown>;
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
}: SessionMutationOptions<Variables>): CancellableMutation<unknown, Variables> {
  const context = useAppContext();
  const reloadSessions = useReloadSessions();
  const showError = useShowError();
  return useCancellableMutation<unknown, Variables>({
    mutationFn: (variables, progressOptions) => mutationFn(context, variables, progressOptions),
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
