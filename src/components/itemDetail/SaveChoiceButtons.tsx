import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { SaveChoice } from '../../domain/countEntry';
import { isQuantityInRange } from '../../domain/quantity';
import { useFormatters } from '../../hooks/useFormatters';
import { Button } from '../ui/Button';

interface SaveChoiceButtonsProps {
  choice: SaveChoice;
  onSelect: (operationType: 'add' | 'replace') => void;
}

/** "Add" has the position of "Save and next", so an accidental tap there does not discard the stored count. */
export function SaveChoiceButtons({ choice, onSelect }: SaveChoiceButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('itemDetail.replace', { quantity: formatQuantity(choice.replacedQty) })}
        onPress={() => onSelect('replace')}
        style={styles.button}
      />
      <Button
        label={t('itemDetail.add', { quantity: formatQuantity(choice.addedQty) })}
        disabled={!isQuantityInRange(choice.addedQty)}
        onPress={() => onSelect('add')}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
