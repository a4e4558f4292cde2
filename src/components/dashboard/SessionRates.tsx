import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isExpectedHidden } from '../../domain/session';
import type { SessionSummary } from '../../domain/sessionSummary';
import { getAccuracyPercent, getCompletionPercent } from '../../domain/summary';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { AppText, type AppTextProps } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

export function SessionRates({ session, totals }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const completionPercent = getCompletionPercent(totals);
  return (
    <View style={styles.container}>
      <View style={styles.rates}>
        <Rate label={t('dashboard.completion')} percent={completionPercent} variant="display" />
        {!isExpectedHidden(session) && (
          <Rate label={t('dashboard.accuracy')} percent={getAccuracyPercent(totals)} variant="title" align="right" />
        )}
      </View>
      <ProgressBar label={t('dashboard.progress')} fraction={completionPercent / 100} trackColor={colors.surface} />
    </View>
  );
}

interface RateProps extends Pick<AppTextProps, 'variant' | 'align'> {
  label: string;
  percent: number | null;
}

function Rate({ label, percent, variant, align }: RateProps): ReactElement {
  const percentText = useFormatters().formatPercent(percent);
  return (
    <View accessible aria-label={`${label}: ${percentText}`}>
      <AppText variant="overline" color="neutral" align={align}>
        {label}
      </AppText>
      <AppText variant={variant} align={align}>
        {percentText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  rates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
