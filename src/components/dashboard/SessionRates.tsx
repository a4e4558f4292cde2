import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isExpectedHidden } from '../../domain/session';
import type { SessionSummary } from '../../domain/sessionSummary';
import { getAccuracyPercent, getCompletionPercent } from '../../domain/summary';
import { useFormatters } from '../../hooks/useFormatters';
import { useTheme } from '../../hooks/useTheme';
import { LabeledValue } from '../ui/LabeledValue';
import { ProgressBar } from '../ui/ProgressBar';

export function SessionRates({ session, totals }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { colors } = useTheme();
  const completionPercent = getCompletionPercent(totals);
  return (
    <View style={styles.container}>
      <View style={styles.rates}>
        <LabeledValue
          label={t('common.metrics.completion')}
          value={formatPercent(completionPercent)}
          valueVariant="display"
        />
        {!isExpectedHidden(session) && (
          <LabeledValue
            label={t('common.metrics.accuracy')}
            value={formatPercent(getAccuracyPercent(totals))}
            valueVariant="title"
            align="right"
          />
        )}
      </View>
      <ProgressBar label={t('dashboard.progress')} fraction={completionPercent / 100} trackColor={colors.surface} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  rates: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
