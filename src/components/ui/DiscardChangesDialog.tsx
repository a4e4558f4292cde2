import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

interface DiscardChangesDialogProps {
  message?: string;
  onDiscard: () => void;
  onCancel: () => void;
}

export function DiscardChangesDialog({ message, onDiscard, onCancel }: DiscardChangesDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      isDestructive
      title={t('common.unsavedChanges.title')}
      message={message ?? t('common.unsavedChanges.message')}
      confirmLabel={t('common.unsavedChanges.discard')}
      cancelLabel={t('common.unsavedChanges.keepEditing')}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
