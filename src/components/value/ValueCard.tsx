import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isExpectedHidden, isReadOnly, type CountSession } from '../../domain/session';
import { useValueSummary } from '../../hooks/value/useValueSummary';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { QueryView } from '../ui/QueryView';
import { CurrencyButton } from './CurrencyButton';
import { ValueFigures } from './ValueFigures';

/** Renders nothing when no item has a cost. It has no skeleton, because many sessions have no card to wait for. */
export function ValueCard({ session }: { session: CountSession }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const summaryQuery = useValueSummary(session);
  if (isExpectedHidden(session) || summaryQuery.isPending) return null;
  return (
    <QueryView query={summaryQuery}>
      {(summary) =>
        summary && (
          <Card style={styles.card}>
            <View style={styles.header}>
              <AppText role="heading" variant="section" style={styles.title}>
                {t('variance.value.title')}
              </AppText>
              {!isReadOnly(session) && <CurrencyButton session={session} />}
            </View>
            <ValueFigures summary={summary} currencyCode={session.currencyCode} />
            <Button
              variant="text"
              isCompact
              label={t('variance.value.seeItems')}
              trailingIcon="arrow-right"
              onPress={() => navigation.navigate('Variance', { order: 'value' })}
            />
          </Card>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  header: { minHeight: SPACING.xxl, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});
