import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listSessionLinks } from '../../database/linkedBarcodes';
import type { BarcodeLink } from '../../domain/scan';
import { changeBarcodeLink, type LinkChange } from '../../services/scanning/changeBarcodeLink';
import { useAppContext } from '../useAppContext';
import { useShowError } from '../useShowError';

function getLinksKey(sessionId: string): QueryKey {
  return ['barcodeLinks', sessionId];
}

export function useBarcodeLinks(sessionId: string): UseQueryResult<BarcodeLink[]> {
  const { database } = useAppContext();
  return useQuery({ queryKey: getLinksKey(sessionId), queryFn: () => listSessionLinks(database, sessionId) });
}

export function useChangeBarcodeLink(sessionId: string): UseMutationResult<void, Error, LinkChange> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const showError = useShowError();
  return useMutation<void, Error, LinkChange>({
    mutationFn: (change) => changeBarcodeLink(context, sessionId, change),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: getLinksKey(sessionId) }),
    onError: showError,
  });
}
