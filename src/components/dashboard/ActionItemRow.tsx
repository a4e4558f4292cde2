import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Item } from '../../domain/item';
import type { ItemListQuery } from '../../domain/itemList';
import { joinDetails } from '../../domain/itemText';
import { useStatusBadge } from '../../hooks/items/useStatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { buildAccessibilityLabel } from '../ui/accessibilityLabel';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

/** The row of a counted item shows `expectedQty`, so a blind session must pass only pending items. */
export function ActionItemRow({ item, icon }: { item: Item; icon: IconName }): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const badge = useStatusBadge(item, false);
  const isPending = item.countedQty === null;
  const subtitle = isPending
    ? joinDetails([item.sku, item.locationName])
    : t('dashboard.actions.quantities', {
        counted: formatQuantity(item.countedQty),
        expected: formatQuantity(item.expectedQty),
      });

  function openItem(): void {
    const pendingItemsQuery: ItemListQuery = { sessionId: item.sessionId, filter: 'pending', order: 'file' };
    navigation.navigate('ItemDetail', { itemId: item.id, listQuery: isPending ? pendingItemsQuery : undefined });
  }

  return (
    <Touchable
      aria-label={buildAccessibilityLabel([item.name, subtitle, badge.label])}
      onPress={openItem}
      style={styles.row}
    >
      <IconTile icon={icon} tone={badge.tone} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={isLargeText ? 4 : 2}>
          {item.name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="secondary" color="neutral" style={isLargeText ? styles.wideSubtitle : styles.subtitle}>
            {subtitle}
          </AppText>
          <Badge {...badge} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1, gap: 2 },
  subtitle: { flexGrow: 1, flexBasis: 120 },
  wideSubtitle: { width: '100%' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
