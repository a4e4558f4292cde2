import { useNavigation } from '@react-navigation/native';

import type { ProgressOptions } from '../../domain/progress';
import type { AppContext } from '../../services/context';
import { resetCountListView } from '../../store/countListStore';
import { showSnackbar } from '../../store/snackbarStore';
import { useReloadSessions } from '../sessions/useActiveSession';
import { useAppContext } from '../useAppContext';
import { useCancellableMutation, type CancellableMutation } from '../useCancellableMutation';
import { useShowError } from '../useShowError';

export interface ImportOperation {
  writeImport: (context: AppContext, progressOptions: ProgressOptions) => Promise<void>;
  successText: string;
}

/** Runs an import and opens the Count list. After a failure or a cancellation the preview stays as it was. */
export function useConfirmImport(): CancellableMutation<void, ImportOperation> {
  const context = useAppContext();
  const navigation = useNavigation();
  const reloadSessions = useReloadSessions();
  return useCancellableMutation<void, ImportOperation>({
    mutationFn: ({ writeImport }, progressOptions) => writeImport(context, progressOptions),
    onSuccess: async (_result, { successText }) => {
      resetCountListView();
      await reloadSessions();
      context.haptics.playHaptic('success');
      showSnackbar({ kind: 'success', text: successText });
      navigation.navigate('Tabs', { screen: 'Count' }, { pop: true });
    },
    onError: useShowError(),
  });
}
