import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isReadOnly, type CountSession } from '../../domain/session';
import { useMarkCriticalItems, useRecountTotals, useStartRecount } from '../../hooks/counting/useRecount';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconHeading } from '../ui/IconHeading';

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

  const title = hasMarkedItems
    ? t('countList.recount.markedTitle', { count: totals.markedItemCount })
    : t('countList.recount.suggestionTitle');
  const subtitle = hasMarkedItems ? t('countList.recount.markedMessage') : t('countList.recount.suggestionMessage');
  return (
    <Card style={styles.card}>
      <IconHeading icon="flag" title={title} subtitle={subtitle} style={styles.heading} />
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
  heading: { marginBottom: SPACING.xs },
});
