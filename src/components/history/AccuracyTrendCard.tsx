import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getAccuracyChange, type AccuracyPoint } from '../../domain/accuracyTrend';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { AccuracyBar } from './AccuracyBar';

/** `points` is oldest first. */
export function AccuracyTrendCard({ points }: { points: readonly AccuracyPoint[] }): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const [previousPoint, latestPoint] = points.slice(-2);
  if (!previousPoint || !latestPoint) return <Notice icon="trending-up" text={t('sessions.trend.tooFew')} />;

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="section">
          {t('sessions.trend.title')}
        </AppText>
        <View style={styles.figures}>
          <AppText variant="display">{formatPercent(latestPoint.accuracyPercent)}</AppText>
          <ChangeBadge change={getAccuracyChange(previousPoint, latestPoint)} />
        </View>
        <AppText variant="secondary" color="neutral" numberOfLines={2}>
          {t('sessions.trend.latest', { name: latestPoint.sessionName })}
        </AppText>
      </View>
      <View style={styles.bars}>
        {points.map((point) => (
          <AccuracyBar key={point.sessionId} point={point} isLatest={point === latestPoint} />
        ))}
      </View>
    </Card>
  );
}

function ChangeBadge({ change }: { change: number }): ReactElement {
  const { t } = useTranslation();
  if (change > 0) return <Badge tone="green" label={t('sessions.trend.up', { count: change })} />;
  if (change < 0) return <Badge tone="red" label={t('sessions.trend.down', { count: -change })} />;
  return <Badge tone="neutral" label={t('sessions.trend.unchanged')} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  bars: { flexDirection: 'row' },
});
