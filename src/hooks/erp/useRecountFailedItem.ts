import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { resetForRecount } from '../../services/erp/resetForRecount';
import { useReloadSessions } from '../sessions/useActiveSession';
import { useAppContext } from '../useAppContext';
import { useShowError } from '../useShowError';

/** Returns a function that clears the count of a failed item and opens that item. */
export function useRecountFailedItem(): (itemId: string) => void {
  const context = useAppContext();
  const navigation = useNavigation();
  const reloadSessions = useReloadSessions();
  const { mutate } = useMutation<void, Error, string>({
    mutationFn: (itemId) => resetForRecount(context, itemId),
    onSuccess: async (_result, itemId) => {
      await reloadSessions();
      navigation.navigate('ItemDetail', { itemId });
    },
    onError: useShowError(),
  });
  return mutate;
}
