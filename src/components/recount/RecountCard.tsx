import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isReadOnly, type CountSession } from '../../domain/session';
import { useMarkCriticalItems, useRecountTotals, useStartRecount } from '../../hooks/counting/useRecount';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

/** Offers to mark the critical items of a session in review, and to step through the marked items. */
export function RecountCard({ session }: { session: CountSession }): ReactElement | null {
  const { t } = useTranslation();
  const totals = useRecountTotals(session.id).data;
  const markMutation = useMarkCriticalItems(session.id);
  const startRecount = useStartRecount(session.id);
  if (!totals || isReadOnly(session)) return null;

  const markableCount = session.status === 'review' ? totals.unmarkedCriticalCount : 0;
  const hasMarkedItems = totals.markedItemCount > 0;
  if (!hasMarkedItems && markableCount === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon="flag" />
        <View style={styles.texts}>
          <AppText role="heading" variant="section">
            {hasMarkedItems
              ? t('countList.recount.markedTitle', { count: totals.markedItemCount })
              : t('countList.recount.suggestionTitle')}
          </AppText>
          <AppText variant="secondary" color="neutral">
            {hasMarkedItems ? t('countList.recount.markedMessage') : t('countList.recount.suggestionMessage')}
          </AppText>
        </View>
      </View>
      {hasMarkedItems && (
        <Button label={t('countList.recount.start')} trailingIcon="arrow-right" onPress={startRecount} />
      )}
      {markableCount > 0 && (
        <Button
          variant="secondary"
          label={t('countList.recount.markCritical', { count: markableCount })}
          isLoading={markMutation.isPending}
          onPress={() => markMutation.mutate()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, marginBottom: SPACING.xs },
  texts: { flex: 1 },
});
