import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface TypeCodeSheetProps {
  onSubmit: (code: string) => void;
  onClose: () => void;
}

export function TypeCodeSheet({ onSubmit, onClose }: TypeCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const submittedLengthRef = useRef(0);

  // A handheld scanner can append its next code before the sheet has closed.
  function submitText(text: string): void {
    onSubmit(text.slice(submittedLengthRef.current));
    submittedLengthRef.current = text.length;
    onClose();
  }

  return (
    <Sheet
      title={t('scanner.typing.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('scanner.typing.submit')}
          disabled={typedText.trim() === ''}
          onPress={() => submitText(typedText)}
        />
      }
    >
      <TextField
        autoFocus
        label={t('scanner.typing.label')}
        helpText={t('scanner.typing.help')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={setTypedText}
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
      />
    </Sheet>
  );
}
