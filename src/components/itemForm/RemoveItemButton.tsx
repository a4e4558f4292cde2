import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../domain/item';
import { invalidateItemLists } from '../../hooks/items/itemCache';
import { useAppContext } from '../../hooks/useAppContext';
import { useShowError } from '../../hooks/useShowError';
import { removeManualItem } from '../../services/items/manualItems';
import { showSnackbar } from '../../store/snackbarStore';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

export function RemoveItemButton({ item, onRemoved }: { item: Item; onRemoved: () => void }): ReactElement {
  const { t } = useTranslation();
  const context = useAppContext();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeMutation = useMutation<void, Error, void>({
    mutationFn: () => removeManualItem(context, item.id),
    onSuccess: () => {
      invalidateItemLists(queryClient);
      showSnackbar({ kind: 'success', text: t('countList.form.removed', { name: item.name }) });
      onRemoved();
    },
    onError: useShowError(),
    onSettled: () => setIsConfirming(false),
  });

  return (
    <>
      <IconButton icon="trash-2" label={t('countList.form.remove')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('countList.form.removeTitle')}
          message={t('countList.form.removeMessage', { name: item.name })}
          confirmLabel={t('countList.form.confirmRemove')}
          isLoading={removeMutation.isPending}
          onConfirm={() => removeMutation.mutate()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
