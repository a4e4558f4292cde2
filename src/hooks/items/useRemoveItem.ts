import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../domain/item';
import { removeManualItem } from '../../services/items/manualItems';
import { showSnackbar } from '../../store/snackbarStore';
import { useAppContext } from '../useAppContext';
import { useShowError } from '../useShowError';
import { invalidateItemLists } from './itemCache';

export function useRemoveItem(item: Item, onRemoved: () => void): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const context = useAppContext();
  const queryClient = useQueryClient();
  return useMutation<void, Error, void>({
    mutationFn: () => removeManualItem(context, item.id),
    onSuccess: () => {
      invalidateItemLists(queryClient);
      showSnackbar({ kind: 'success', text: t('countList.form.removed', { name: item.name }) });
      onRemoved();
    },
    onError: useShowError(),
  });
}
