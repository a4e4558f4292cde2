import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALES, SPACING } from '../../constants/theme';
import { getItemCount, type StatusTotals } from '../../domain/summary';
import { ASCENDING_SEVERITIES, type Severity } from '../../domain/variance';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { THRESHOLD_VALUES } from '../../locales/severityRange';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SectionHeader } from '../ui/SectionHeader';

const BAR_HEIGHT = 18;
// The text columns have fixed widths so that the bars align. These are the widths at the default text size.
const LABEL_WIDTH = 72;
const ITEM_COUNT_WIDTH = 48;

/** Each bar is the share of the counted items that has its severity. */
export function SeverityChart({ totals }: { totals: StatusTotals }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.card}>
      <SectionHeader
        variant="section"
        title={t('dashboard.chart.title')}
        action={{ label: t('dashboard.chart.seeTable'), onPress: () => navigation.navigate('Variance') }}
      />
      {ASCENDING_SEVERITIES.map((severity) => (
        <SeverityBar key={severity} severity={severity} totals={totals} />
      ))}
    </Card>
  );
}

function SeverityBar({ severity, totals }: { severity: Severity; totals: StatusTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALES.scrolling);
  const isLargeText = useIsLargeText();
  const label = t(`dashboard.chart.${severity}`, THRESHOLD_VALUES);
  const itemCount = totals[severity];
  const fraction = itemCount === 0 ? 0 : itemCount / getItemCount(totals, 'counted');
  const bar = (
    <View aria-hidden style={isLargeText ? styles.wideBar : styles.bar}>
      <ProgressBar label={label} fraction={fraction} tone={severity} height={BAR_HEIGHT} />
    </View>
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${t('common.itemCount', { count: itemCount })}`}
      style={styles.row}
    >
      <AppText variant="secondary" color="neutral" style={{ width: LABEL_WIDTH * fontScale }}>
        {label}
      </AppText>
      {!isLargeText && bar}
      <AppText variant="label" align="right" isTabular style={{ width: ITEM_COUNT_WIDTH * fontScale }}>
        {formatInteger(itemCount)}
      </AppText>
      {isLargeText && bar}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, paddingTop: SPACING.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
  bar: { flex: 1 },
  wideBar: { width: '100%' },
});
