import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Item } from '../../domain/item';
import { useRemoveItem } from '../../hooks/items/useRemoveItem';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

export function RemoveItemButton({ item, onRemoved }: { item: Item; onRemoved: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeMutation = useRemoveItem(item, onRemoved);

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
          onConfirm={() => removeMutation.mutate(undefined, { onSettled: () => setIsConfirming(false) })}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
