import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import type { CountStatus } from '../../domain/variance';
import { createStylesHook, useTheme } from '../../hooks/useTheme';
import { getSeverityRange } from '../../locales/severityRange';
import { AppText } from '../ui/AppText';

interface SeverityGroupHeaderProps {
  status: CountStatus;
  itemCount: number;
}

export function SeverityGroupHeader({ status, itemCount }: SeverityGroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  const name = t(`variance.statuses.${status}`);
  const range = getSeverityRange(t, status);
  const itemCountText = t('common.itemCount', { count: itemCount });
  return (
    <View accessible role="heading" aria-label={`${name}, ${range}, ${itemCountText}`} style={styles.header}>
      <View style={[styles.dot, { backgroundColor: status === 'pending' ? tones.neutral.text : tones[status].fill }]} />
      <AppText variant="label">{name}</AppText>
      <AppText variant="secondary" color="neutral" style={styles.range}>
        {range}
      </AppText>
      <AppText variant="secondary" color="neutral">
        {itemCountText}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surfaceMuted,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
  range: { flexGrow: 1 },
}));
