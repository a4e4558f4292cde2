import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { SaveDestination } from '../../hooks/counting/useItemSave';
import { Button } from '../ui/Button';

interface SaveButtonsProps {
  hasChanges: boolean;
  hasList: boolean;
  onSave: (destination: SaveDestination) => void;
  onSkip: () => void;
}

/** "Save and next" is disabled on an untouched item, so the second tap of a double tap does nothing. */
export function SaveButtons({ hasChanges, hasList, onSave, onSkip }: SaveButtonsProps): ReactElement {
  const { t } = useTranslation();
  if (!hasList) return <Button label={t('common.save')} disabled={!hasChanges} onPress={() => onSave('back')} />;
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={hasChanges ? t('common.save') : t('itemDetail.skip')}
        onPress={hasChanges ? () => onSave('back') : onSkip}
        style={styles.button}
      />
      <Button
        label={t('itemDetail.saveAndNext')}
        trailingIcon="arrow-right"
        disabled={!hasChanges}
        onPress={() => onSave('next')}
        style={styles.wideButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
  wideButton: { flex: 2 },
});
