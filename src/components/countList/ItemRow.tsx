import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import type { Item } from '../../domain/item';
import { joinDetails } from '../../domain/itemText';
import { useStatusBadge } from '../../hooks/items/useStatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { buildAccessibilityLabel } from '../ui/accessibilityLabel';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const DOT_SIZE = 10;

interface ItemRowProps {
  item: Item;
  isExpectedHidden: boolean;
  onPress: (item: Item) => void;
}

export const ItemRow = memo(function ItemRow({ item, isExpectedHidden, onPress }: ItemRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { tones } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const badge = useStatusBadge(item, isExpectedHidden);
  const isCounted = item.countedQty !== null;
  const isMarked = item.recountRequestedAt !== null;
  const countedText = formatQuantity(item.countedQty);
  const expectedText = isExpectedHidden ? null : formatQuantity(item.expectedQty);
  const labelParts = [
    item.name,
    item.sku,
    item.locationName,
    isCounted && t('countList.row.counted', { quantity: countedText }),
    expectedText && t('countList.row.expected', { quantity: expectedText }),
    badge.label,
    badge.tone === 'red' && t('common.itemStatus.critical'),
    isMarked && t('countList.row.isMarked'),
    item.note && t('countList.row.hasNote'),
  ];

  return (
    <Card
      aria-label={buildAccessibilityLabel(labelParts)}
      onPress={() => onPress(item)}
      style={[styles.row, isLargeText && styles.wrappingRow]}
    >
      <View
        testID="severity-dot"
        style={[styles.dot, isCounted ? { backgroundColor: tones[badge.tone].fill } : styles.pendingDot]}
      />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={6}>
          {item.name}
        </AppText>
        <View style={styles.details}>
          {isMarked && <Icon name="flag" size={13} color="brand" />}
          <AppText variant="secondary" color="neutral" numberOfLines={3} style={styles.detailsText}>
            {joinDetails([item.sku, item.locationName])}
          </AppText>
          {item.note !== '' && <Icon name="message-square" size={13} color="neutral" />}
        </View>
      </View>
      <View style={isLargeText ? styles.figureLine : styles.figureColumn}>
        <View style={styles.quantities}>
          <AppText variant="section">{countedText}</AppText>
          {expectedText !== null && <AppText variant="secondary" color="neutral">{`/ ${expectedText}`}</AppText>}
        </View>
        <Badge {...badge} />
      </View>
    </Card>
  );
});

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.sm,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  wrappingRow: { flexWrap: 'wrap', rowGap: SPACING.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
  pendingDot: { borderWidth: 1.5, borderColor: colors.textSecondary },
  texts: { flex: 1, gap: SPACING.xs },
  details: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detailsText: { flexShrink: 1 },
  figureLine: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: DOT_SIZE + SPACING.md,
  },
  figureColumn: { maxWidth: '46%', alignItems: 'flex-end', gap: 2 },
  quantities: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
  },
}));
