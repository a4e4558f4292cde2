import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isExpectedHidden, isReadOnly, type CountSession } from '../../domain/session';
import type { SessionSummary } from '../../domain/sessionSummary';
import { useIsPremium } from '../../hooks/premium/usePremiumGate';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { ValueCard } from '../value/ValueCard';
import { ActionList } from './ActionList';
import { AnalyticsLockCard } from './AnalyticsLockCard';
import { SeverityChart } from './SeverityChart';

export function AnalyticsSection({ session, totals }: SessionSummary): ReactElement {
  const isPremium = useIsPremium();
  if (!isPremium) return <LockedAnalytics session={session} />;
  return (
    <>
      {!isExpectedHidden(session) && <SeverityChart totals={totals} />}
      <ValueCard session={session} />
      {!isReadOnly(session) && <ActionList session={session} totals={totals} />}
    </>
  );
}

/** The Variance table is free, so it keeps an entry while the chart that links to it is locked. */
function LockedAnalytics({ session }: { session: CountSession }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <AnalyticsLockCard
        title={t('dashboard.lock.title')}
        message={t('dashboard.lock.message')}
        buttonLabel={t('dashboard.lock.action')}
      />
      {!isExpectedHidden(session) && (
        <ListGroup>
          <ListRow
            icon="columns"
            title={t('dashboard.varianceTable.title')}
            subtitle={t('dashboard.varianceTable.description')}
            onPress={() => navigation.navigate('Variance')}
          />
        </ListGroup>
      )}
    </>
  );
}
