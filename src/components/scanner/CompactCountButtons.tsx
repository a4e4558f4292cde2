import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Item } from '../../domain/item';
import { MAX_QUANTITY, ONE_UNIT, type Quantity } from '../../domain/quantity';
import { useAppContext } from '../../hooks/useAppContext';
import type { ScanController } from '../../services/scanning/scanController';
import { Button } from '../ui/Button';

interface CompactCountButtonsProps {
  item: Item;
  controller: ScanController;
}

export function CompactCountButtons({ item, controller }: CompactCountButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAppContext();
  const countedQty = item.countedQty ?? 0;

  function adjustCount(quantity: Quantity): void {
    haptics.playHaptic('selection');
    void controller.adjustCount(item.id, quantity);
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('itemDetail.decrement')}
        accessibilityLabel={t('itemDetail.decrementLabel')}
        disabled={countedQty < ONE_UNIT}
        onPress={() => adjustCount(-ONE_UNIT)}
        style={styles.stepButton}
      />
      <Button
        variant="secondary"
        icon="edit-3"
        label={t('scanner.item.edit')}
        onPress={() => void controller.editCount(item.id)}
        style={styles.editButton}
      />
      <Button
        variant="secondary"
        label={t('itemDetail.increment')}
        accessibilityLabel={t('itemDetail.incrementLabel')}
        disabled={countedQty > MAX_QUANTITY - ONE_UNIT}
        onPress={() => adjustCount(ONE_UNIT)}
        style={styles.stepButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stepButton: { minWidth: '22%' },
  editButton: { flex: 1 },
});
