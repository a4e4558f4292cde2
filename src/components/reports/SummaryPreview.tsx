import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACING } from '../../constants/theme';
import type { ValueSummary } from '../../domain/money';
import { SUMMARY_FIGURES } from '../../domain/report';
import type { CountSession } from '../../domain/session';
import { getAccuracyPercent, getCompletionPercent, getItemCount, type StatusTotals } from '../../domain/summary';
import { useFormatters } from '../../hooks/useFormatters';
import { createStylesHook } from '../../hooks/useTheme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { LabeledValue } from '../ui/LabeledValue';
import { ValueFigures } from '../value/ValueFigures';

interface SummaryPreviewProps {
  session: CountSession;
  totals: StatusTotals;
  valueSummary: ValueSummary | null;
}

/** The figures of the PDF's first page. */
export function SummaryPreview({ session, totals, valueSummary }: SummaryPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatPercent } = useFormatters();
  const styles = useStyles();
  return (
    <Card style={styles.page}>
      <View style={styles.header}>
        <AppText variant="overline" color="brand">
          {t('reports.pdf.summaryTitle')}
        </AppText>
        <AppText variant="section">{session.name}</AppText>
      </View>
      <Card variant="banner" style={styles.figures}>
        <Figure label={t('common.metrics.completion')} value={formatPercent(getCompletionPercent(totals))} />
        <Figure label={t('common.metrics.accuracy')} value={formatPercent(getAccuracyPercent(totals))} />
      </Card>
      <View style={styles.figures}>
        {SUMMARY_FIGURES.map((filter) => (
          <Figure
            key={filter}
            label={t(`common.metrics.${filter}`)}
            value={formatInteger(getItemCount(totals, filter))}
          />
        ))}
      </View>
      {valueSummary && (
        <View style={styles.values}>
          <ValueFigures summary={valueSummary} currencyCode={session.currencyCode} />
        </View>
      )}
      <AppText variant="secondary" color="neutral">
        {t('reports.preview.summaryFootnote')}
      </AppText>
    </Card>
  );
}

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <LabeledValue label={label} value={value} labelVariant="secondary" valueVariant="title" style={styles.figure} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { gap: SPACING.md },
  header: { paddingBottom: SPACING.md, borderBottomWidth: 2, borderColor: colors.primary },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: SPACING.sm },
  figure: { minWidth: '33%', paddingRight: SPACING.sm },
  values: { paddingVertical: SPACING.md, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.surfaceMuted },
}));
