import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useSessionNameForm } from '../../../hooks/sessions/useSessionNameForm';
import { Button } from '../../ui/Button';
import { DiscardChangesDialog } from '../../ui/DiscardChangesDialog';
import { FormField } from '../../ui/FormField';
import { Sheet } from '../../ui/Sheet';

const MAX_NAME_LENGTH = 120;

interface SessionNameSheetProps {
  title: string;
  subtitle?: string;
  initialName: string;
  submitLabel: string;
  autoFocus?: boolean;
  isSaving: boolean;
  /** Further controls, shown below the name. */
  children?: ReactNode;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function SessionNameSheet({
  title,
  subtitle,
  initialName,
  submitLabel,
  autoFocus = false,
  isSaving,
  children,
  onSubmit,
  onClose,
}: SessionNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useSessionNameForm(initialName);
  const { isDirty, isSubmitting } = formState;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isBusy = isSubmitting || isSaving;

  function requestClose(): void {
    Keyboard.dismiss();
    if (isDirty && !isBusy) setIsConfirmingDiscard(true);
    else onClose();
  }

  function submitName(): void {
    if (!isBusy) void handleSubmit(({ name }) => onSubmit(name))();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      footer={<Button label={submitLabel} isLoading={isBusy} onPress={submitName} />}
      onClose={requestClose}
    >
      <FormField
        control={control}
        name="name"
        label={t('sessions.name.label')}
        autoFocus={autoFocus}
        selectTextOnFocus
        maxLength={MAX_NAME_LENGTH}
        returnKeyType="done"
        onSubmitEditing={children ? undefined : submitName}
      />
      {children}
      {isConfirmingDiscard && (
        <DiscardChangesDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}
