import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { saveCountedQuantity, type CountRequest } from '../../services/counting/saveCountedQuantity';
import type { SavedCount } from '../../services/counting/writeCounts';
import { updateCachedItem } from '../items/itemCache';
import { useAppContext } from '../useAppContext';
import { useShowError } from '../useShowError';

export function useSaveCount(): UseMutationResult<SavedCount, Error, CountRequest> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  const showError = useShowError();
  return useMutation<SavedCount, Error, CountRequest>({
    mutationFn: (request) => saveCountedQuantity(context, request),
    onSuccess: ({ item }) => updateCachedItem(queryClient, item),
    onError: showError,
  });
}
