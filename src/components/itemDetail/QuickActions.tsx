import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import type { EntryAction } from '../../domain/countEntry';
import { ONE_UNIT, type Quantity } from '../../domain/quantity';
import { useAppContext } from '../../hooks/useAppContext';
import { Button } from '../ui/Button';

interface QuickActionsProps {
  /** `null` in a blind count. */
  expectedQty: Quantity | null;
  onAction: (action: EntryAction) => void;
}

export function QuickActions({ expectedQty, onAction }: QuickActionsProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useAppContext();

  function applyAction(action: EntryAction): void {
    haptics.playHaptic('selection');
    onAction(action);
  }

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('itemDetail.decrement')}
        accessibilityLabel={t('itemDetail.decrementLabel')}
        onPress={() => applyAction({ type: 'increment', quantity: -ONE_UNIT })}
        style={styles.button}
      />
      {expectedQty !== null && (
        <Button
          variant="secondary"
          label={t('itemDetail.setToExpected')}
          onPress={() => applyAction({ type: 'setTotal', quantity: expectedQty })}
          style={[styles.button, styles.shrinkable]}
        />
      )}
      <Button
        variant="secondary"
        label={t('itemDetail.increment')}
        accessibilityLabel={t('itemDetail.incrementLabel')}
        onPress={() => applyAction({ type: 'increment', quantity: ONE_UNIT })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  shrinkable: { flexShrink: 1 },
});
