import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';

import { SPACING } from '../../constants/theme';
import type { AccuracyPoint } from '../../domain/accuracyTrend';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';

const TRACK_WIDTH = 32;
const TRACK_HEIGHT = 112;
const CORNER_RADIUS = 8;
const EARLIER_BAR_OPACITY = 0.45;

interface AccuracyBarProps {
  point: AccuracyPoint;
  isLatest: boolean;
}

/** One column of the accuracy trend. Its track spans 0% to 100%. */
export function AccuracyBar({ point, isLatest }: AccuracyBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatPercent, formatShortDate } = useFormatters();
  const percentText = formatPercent(point.accuracyPercent);
  const barHeight = (TRACK_HEIGHT * point.accuracyPercent) / 100;
  const labelColor = isLatest ? 'brand' : 'neutral';
  return (
    <View
      accessible
      role="img"
      aria-label={t('sessions.trend.bar', {
        name: point.sessionName,
        date: formatDate(point.completedAt),
        percent: percentText,
      })}
      style={styles.column}
    >
      <AppText variant="caption" color={labelColor} numberOfLines={1} adjustsFontSizeToFit>
        {percentText}
      </AppText>
      <Svg width={TRACK_WIDTH} height={TRACK_HEIGHT}>
        <Rect width={TRACK_WIDTH} height={TRACK_HEIGHT} rx={CORNER_RADIUS} fill={colors.surfaceMuted} />
        <Rect
          y={TRACK_HEIGHT - barHeight}
          width={TRACK_WIDTH}
          height={barHeight}
          rx={CORNER_RADIUS}
          fill={colors.primary}
          opacity={isLatest ? 1 : EARLIER_BAR_OPACITY}
        />
      </Svg>
      <AppText variant="caption" color={labelColor} align="center">
        {formatShortDate(point.completedAt)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1, alignItems: 'center', gap: SPACING.sm } });
