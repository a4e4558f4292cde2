import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getAccuracyTrend } from '../../domain/accuracyTrend';
import { isReadOnly } from '../../domain/session';
import type { SessionSummary } from '../../domain/sessionSummary';
import { useIsPremium } from '../../hooks/premium/usePremiumGate';
import { useBottomInset } from '../../hooks/useTabBarInset';
import { AnalyticsLockCard } from '../dashboard/AnalyticsLockCard';
import { SessionCard } from '../sessions/SessionCard';
import { ScreenList } from '../ui/ScreenList';
import { SectionHeader } from '../ui/SectionHeader';
import { StateCard } from '../ui/StateCard';
import { AccuracyTrendCard } from './AccuracyTrendCard';

interface HistoryListProps {
  /** Every session, newest first. */
  summaries: readonly SessionSummary[];
}

export function HistoryList({ summaries }: HistoryListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const archivedSummaries = summaries.filter(({ session }) => isReadOnly(session));

  function openDashboard(): void {
    navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
  }

  return (
    <ScreenList
      data={archivedSummaries}
      keyExtractor={({ session }) => session.id}
      renderItem={({ item: { session, totals } }) => (
        <View style={styles.row}>
          {/* The key stops a recycled row from keeping the open prompt of another session. */}
          <SessionCard key={session.id} session={session} totals={totals} onSelected={openDashboard} />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.row}>
          <TrendSection summaries={summaries} />
          {archivedSummaries.length > 0 && (
            <SectionHeader title={t('sessions.history.archivedCount', { count: archivedSummaries.length })} />
          )}
        </View>
      }
      ListEmptyComponent={
        <StateCard
          icon="archive"
          title={t('sessions.history.emptyTitle')}
          message={t('sessions.history.emptyMessage')}
        />
      }
      paddingBottom={bottomInset}
    />
  );
}

function TrendSection({ summaries }: HistoryListProps): ReactElement | null {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const points = getAccuracyTrend(summaries);
  if (points.length === 0) return null;
  if (isPremium) return <AccuracyTrendCard points={points} />;
  return (
    <AnalyticsLockCard
      title={t('sessions.trend.lock.title')}
      message={t('sessions.trend.lock.message')}
      buttonLabel={t('sessions.trend.lock.action')}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.md, paddingBottom: SPACING.md } });
