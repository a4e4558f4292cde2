import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { setSessionCurrency } from '../../services/sessions/setSessionCurrency';
import { useReloadSessions } from '../sessions/useActiveSession';
import { useAppContext } from '../useAppContext';
import { useShowError } from '../useShowError';

export function useSetCurrency(sessionId: string): UseMutationResult<void, Error, string> {
  const context = useAppContext();
  return useMutation<void, Error, string>({
    mutationFn: (currencyCode) => setSessionCurrency(context, sessionId, currencyCode),
    onSuccess: useReloadSessions(),
    onError: useShowError(),
  });
}
