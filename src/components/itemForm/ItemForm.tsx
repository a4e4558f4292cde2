import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import type { Item } from '../../domain/item';
import { joinDetails } from '../../domain/itemText';
import { useItemForm } from '../../hooks/items/useItemForm';
import { useReloadSessions } from '../../hooks/sessions/useActiveSession';
import { useShowError } from '../../hooks/useShowError';
import type { ManualItemFields, ManualItemResult } from '../../services/items/manualItems';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ScreenScrollView } from '../ui/Screen';
import { UnsavedChangesGuard } from '../ui/UnsavedChangesGuard';
import { ItemFields } from './ItemFields';

interface ItemFormProps {
  initialFields: Partial<ManualItemFields>;
  isExpectedHidden: boolean;
  /** True once the edited item is removed, when its unsaved fields no longer matter. */
  isItemRemoved?: boolean;
  submitLabel: string;
  saveFields: (fields: ManualItemFields) => Promise<ManualItemResult>;
  onSaved: (item: Item) => void;
  onOpenDuplicate: (item: Item) => void;
}

export function ItemForm({
  initialFields,
  isExpectedHidden,
  isItemRemoved = false,
  submitLabel,
  saveFields,
  onSaved,
  onOpenDuplicate,
}: ItemFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useItemForm(initialFields);
  const reloadSessions = useReloadSessions();
  const [duplicate, setDuplicate] = useState<Item | null>(null);
  const [isFinished, setIsFinished] = useState(false);
  const saveMutation = useMutation<ManualItemResult, Error, ManualItemFields>({
    mutationFn: saveFields,
    onSuccess: ({ status, item }) => {
      Keyboard.dismiss();
      if (status === 'duplicate') {
        setDuplicate(item);
        return;
      }
      void reloadSessions();
      setIsFinished(true);
      onSaved(item);
    },
    onError: useShowError(),
  });

  return (
    <ScreenScrollView>
      <ItemFields form={form} isExpectedHidden={isExpectedHidden} />
      <Button
        label={submitLabel}
        isLoading={saveMutation.isPending || isFinished}
        onPress={() => form.submitForm(saveMutation.mutate)}
        style={styles.submitButton}
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={form.isDirty && !isFinished && !isItemRemoved}
        isSaving={saveMutation.isPending}
      />
      {duplicate && !isFinished && (
        <ConfirmDialog
          title={t('countList.form.duplicateTitle')}
          message={t('countList.form.duplicateMessage', {
            name: duplicate.name,
            details: joinDetails([duplicate.sku, duplicate.locationName]),
          })}
          confirmLabel={t('countList.form.openDuplicate')}
          cancelLabel={t('common.unsavedChanges.keepEditing')}
          onConfirm={() => {
            setIsFinished(true);
            onOpenDuplicate(duplicate);
          }}
          onCancel={() => setDuplicate(null)}
        />
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({ submitButton: { marginTop: 'auto' } });
