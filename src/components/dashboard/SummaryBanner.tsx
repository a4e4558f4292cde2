import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isFinished } from '../../domain/session';
import type { SessionSummary } from '../../domain/sessionSummary';
import { useIsPremium } from '../../hooks/premium/usePremiumGate';
import { useProgressText } from '../../hooks/sessions/useProgressText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { MainActionButton } from './MainActionButton';
import { SessionRates } from './SessionRates';

/** The state of the session and its main action. The rates and the progress bar are premium. */
export function SummaryBanner({ session, totals }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  const isPremium = useIsPremium();
  const progressText = useProgressText(totals);
  return (
    <Card variant="banner" style={styles.banner}>
      {isPremium ? (
        <SessionRates session={session} totals={totals} />
      ) : (
        <AppText variant="headline">{getHeadline(t, { session, totals })}</AppText>
      )}
      <View style={styles.footer}>
        <AppText variant="secondary" color="neutral" style={styles.progressText}>
          {progressText}
        </AppText>
        <MainActionButton session={session} totals={totals} />
      </View>
    </Card>
  );
}

function getHeadline(t: TFunction, { session, totals }: SessionSummary): string {
  if (isFinished(session)) return t('dashboard.headline.finished');
  return t('dashboard.headline.pending', { count: totals.pending });
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.md },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  progressText: { flexGrow: 1, flexBasis: 96 },
});
