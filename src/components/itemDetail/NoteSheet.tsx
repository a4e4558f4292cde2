import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { ItemAnnotation } from '../../domain/annotation';
import { VARIANCE_REASONS } from '../../domain/item';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';
import { TextField } from '../ui/TextField';

interface NoteSheetProps {
  annotation: ItemAnnotation;
  canHaveReason: boolean;
  /** Called at every edit, so that closing the sheet in any way keeps the text. */
  onChange: (annotation: ItemAnnotation) => void;
  onClose: () => void;
}

export function NoteSheet({ annotation, canHaveReason, onChange, onClose }: NoteSheetProps): ReactElement {
  const { t } = useTranslation();
  // The field is uncontrolled, because a Portal delivers props one render late, which moves the caret.
  const [initialNote] = useState(annotation.note);
  return (
    <Sheet
      title={canHaveReason ? t('itemDetail.note.titleWithReason') : t('itemDetail.note.title')}
      subtitle={t('itemDetail.note.help')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {canHaveReason && (
        <View style={styles.reasons}>
          <AppText variant="label">{t('itemDetail.note.reason')}</AppText>
          <View style={styles.chips}>
            {VARIANCE_REASONS.map((reason) => {
              const isSelected = reason === annotation.varianceReason;
              return (
                <Chip
                  key={reason}
                  label={t(`common.varianceReasons.${reason}`)}
                  isSelected={isSelected}
                  onPress={() => onChange({ ...annotation, varianceReason: isSelected ? null : reason })}
                />
              );
            })}
          </View>
        </View>
      )}
      <TextField
        multiline
        autoFocus={!canHaveReason}
        label={t('itemDetail.note.label')}
        placeholder={t('itemDetail.note.placeholder')}
        defaultValue={initialNote}
        onChangeText={(note) => onChange({ ...annotation, note })}
        contentStyle={styles.noteInput}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: SPACING.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  noteInput: { minHeight: 88 },
});
