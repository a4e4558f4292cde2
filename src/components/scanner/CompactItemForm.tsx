import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { ScanController } from '../../services/scanning/scanController';
import type { ScannedItem } from '../../services/scanning/scannerState';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { CompactCountButtons } from './CompactCountButtons';
import { CompactQuantityBanner } from './CompactQuantityBanner';

const STATUS_TILES = {
  counted: { icon: 'check', tone: 'green' },
  duplicate: { icon: 'copy', tone: 'yellow' },
  undone: { icon: 'rotate-ccw', tone: 'neutral' },
} as const;

interface CompactItemFormProps {
  scannedItem: ScannedItem;
  controller: ScanController;
  isExpectedHidden: boolean;
}

function useChangeText({ status, undoStack }: ScannedItem): string {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const lastCount = undoStack.at(-1);
  if (status === 'duplicate') return t('scanner.item.duplicate');
  if (status === 'undone' || !lastCount) return t('scanner.item.undone');

  const { event, previousItem } = lastCount;
  if (event.method === 'scan' && previousItem.recountRequestedAt !== null) return t('scanner.item.recounted');
  const addedQty = (event.newQty ?? 0) - (event.oldQty ?? 0);
  return t(addedQty < 0 ? 'scanner.item.removed' : 'scanner.item.added', {
    quantity: formatQuantity(Math.abs(addedQty)),
  });
}

/** Item Detail in its compact form. Every button saves at once. */
export function CompactItemForm({ scannedItem, controller, isExpectedHidden }: CompactItemFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const changeText = useChangeText(scannedItem);
  const { item, status, undoStack } = scannedItem;
  const lastCount = undoStack.at(-1);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(
      t('scanner.item.announcement', {
        name: item.name,
        change: changeText,
        quantity: formatQuantity(item.countedQty),
      }),
    );
  }, [changeText, formatQuantity, item, t]);

  return (
    <View style={styles.form}>
      <View style={styles.header}>
        <IconTile {...STATUS_TILES[status]} />
        <View style={styles.texts}>
          <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
            {item.name}
          </AppText>
          <AppText variant="secondary" color="neutral" numberOfLines={1}>
            <AppText variant="label" color={STATUS_TILES[status].tone}>
              {changeText}
            </AppText>
            {[item.sku, item.locationName].filter(Boolean).map((detail) => ` · ${detail}`)}
          </AppText>
        </View>
        {lastCount && status !== 'duplicate' && (
          <Button
            variant="secondary"
            isCompact
            icon="rotate-ccw"
            label={t('common.undo')}
            onPress={() => void controller.undoCount(lastCount)}
          />
        )}
      </View>
      <CompactQuantityBanner item={item} isExpectedHidden={isExpectedHidden} />
      <CompactCountButtons item={item} controller={controller} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACING.md },
  header: { minHeight: 40, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
