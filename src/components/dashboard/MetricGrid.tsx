import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, type ToneName } from '../../constants/theme';
import type { ItemFilter } from '../../domain/filters';
import { isExpectedHidden } from '../../domain/session';
import type { SessionSummary } from '../../domain/sessionSummary';
import { getItemCount, type StatusTotals } from '../../domain/summary';
import { useOpenCountList } from '../../hooks/dashboard/useOpenCountList';
import { useFormatters } from '../../hooks/useFormatters';
import type { IconName } from '../ui/Icon';
import { MetricCard } from '../ui/MetricCard';
import { Notice } from '../ui/Notice';

interface Metric {
  filter: Exclude<ItemFilter, 'oversized'>;
  icon: IconName;
  tone: ToneName;
}

const PROGRESS_METRICS: readonly Metric[] = [
  { filter: 'all', icon: 'package', tone: 'brand' },
  { filter: 'counted', icon: 'edit-3', tone: 'brand' },
  { filter: 'pending', icon: 'clock', tone: 'neutral' },
];

const VARIANCE_METRICS: readonly Metric[] = [
  { filter: 'variance', icon: 'activity', tone: 'yellow' },
  { filter: 'matching', icon: 'check', tone: 'green' },
  { filter: 'critical', icon: 'alert-triangle', tone: 'red' },
];

export function MetricGrid({ session, totals }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MetricRow metrics={PROGRESS_METRICS} totals={totals} />
      {isExpectedHidden(session) ? (
        <Notice icon="eye-off" text={t('dashboard.blindNotice')} />
      ) : (
        <MetricRow metrics={VARIANCE_METRICS} totals={totals} />
      )}
    </>
  );
}

function MetricRow({ metrics, totals }: { metrics: readonly Metric[]; totals: StatusTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const openCountList = useOpenCountList();
  return (
    <View style={styles.row}>
      {metrics.map(({ filter, icon, tone }) => (
        <MetricCard
          key={filter}
          icon={icon}
          tone={tone}
          label={t(`common.metrics.${filter}`)}
          value={formatInteger(getItemCount(totals, filter))}
          onPress={() => openCountList(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });
