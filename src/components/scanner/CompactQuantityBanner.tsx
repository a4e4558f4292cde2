import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { Item } from '../../domain/item';
import { useStatusBadge } from '../../hooks/items/useStatusBadge';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';

const MAX_DISPLAY_VARIANT_LENGTH = 7;

interface CompactQuantityBannerProps {
  item: Item;
  isExpectedHidden: boolean;
}

export function CompactQuantityBanner({ item, isExpectedHidden }: CompactQuantityBannerProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const statusBadge = useStatusBadge(item, isExpectedHidden);
  const countedText = formatQuantity(item.countedQty);
  const detailText = isExpectedHidden
    ? item.unit
    : t('scanner.item.ofExpected', { quantity: formatQuantity(item.expectedQty) });
  return (
    <Card variant="banner" style={styles.banner}>
      <View accessible aria-label={`${countedText} ${detailText}`.trim()} style={styles.quantities}>
        <AppText variant={countedText.length > MAX_DISPLAY_VARIANT_LENGTH ? 'title' : 'display'}>{countedText}</AppText>
        <AppText color="neutral">{detailText}</AppText>
      </View>
      <Badge {...statusBadge} />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  quantities: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
