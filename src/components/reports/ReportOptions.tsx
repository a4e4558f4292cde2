import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { getEffectiveFilter } from '../../domain/filterAccess';
import type { StandardFilter } from '../../domain/filters';
import type { ReportFormat } from '../../domain/report';
import type { SessionSummary } from '../../domain/sessionSummary';
import { getItemCount } from '../../domain/summary';
import { useIsPremium, usePremiumGate } from '../../hooks/premium/usePremiumGate';
import { ItemFilterChips } from '../items/ItemFilterChips';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SectionHeader } from '../ui/SectionHeader';
import { FormatCard } from './FormatCard';

export function ReportOptions({ session, totals }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const [selectedFormat, setSelectedFormat] = useState<ReportFormat>(isPremium ? 'pdf' : 'csv');
  const [selectedFilter, setSelectedFilter] = useState<StandardFilter>('all');

  const format = isPremium ? selectedFormat : 'csv';
  const filter = getEffectiveFilter(selectedFilter, session, isPremium);
  const isEmpty = getItemCount(totals, filter) === 0;
  return (
    <>
      <SectionHeader title={t('reports.formatTitle')} />
      <View role="radiogroup" style={styles.formats}>
        <FormatCard
          format="pdf"
          isSelected={format === 'pdf'}
          isLocked={!isPremium}
          onPress={() => requirePremium('pdf', () => setSelectedFormat('pdf'))}
        />
        <FormatCard format="csv" isSelected={format === 'csv'} onPress={() => setSelectedFormat('csv')} />
      </View>
      <SectionHeader title={t('reports.filterTitle')} />
      <View style={styles.filters}>
        <ItemFilterChips session={session} totals={totals} selectedFilter={filter} onSelect={setSelectedFilter} />
      </View>
      {isEmpty && <Notice text={t('reports.noItemsMatch')} />}
      <Button
        label={t('reports.previewAndShare')}
        trailingIcon="arrow-right"
        disabled={isEmpty}
        onPress={() => navigation.navigate('ReportPreview', { filter, format })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', gap: SPACING.md },
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
});
