import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isFinished, isReadOnly, type CountSession } from '../../domain/session';
import { isActionAvailable } from '../../domain/sessionActions';
import type { SessionSummary } from '../../domain/sessionSummary';
import { getItemCount } from '../../domain/summary';
import { useSessionTotals } from '../../hooks/sessions/useTotals';
import { ErpSyncCard } from '../erp/ErpSyncCard';
import { RecountCard } from '../recount/RecountCard';
import { SessionActionButton } from '../sessions/SessionActionButton';
import { SessionHeader } from '../sessions/SessionHeader';
import { SessionMenuButton } from '../sessions/SessionMenuButton';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { ScreenScrollView } from '../ui/Screen';
import { AnalyticsSection } from './AnalyticsSection';
import { BlindModeOffer } from './BlindModeOffer';
import { EmptySession } from './EmptySession';
import { MetricGrid } from './MetricGrid';
import { NextSteps } from './NextSteps';
import { SummaryBanner } from './SummaryBanner';

const SKELETON_HEIGHTS: readonly number[] = [160, 116, 116, 180];

export function SessionDashboard({ session }: { session: CountSession }): ReactElement {
  const totalsQuery = useSessionTotals(session.id);
  return (
    <>
      <SessionHeader
        session={session}
        action={
          totalsQuery.data && <SessionMenuButton placement="header" session={session} totals={totalsQuery.data} />
        }
      />
      {/* The key scrolls back to the banner when the status changes, because the banner holds the next step. */}
      <ScreenScrollView key={session.status}>
        <QueryView query={totalsQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(totals) => <DashboardSections session={session} totals={totals} />}
        </QueryView>
      </ScreenScrollView>
    </>
  );
}

function DashboardSections({ session, totals }: SessionSummary): ReactElement {
  const { t } = useTranslation();
  if (getItemCount(totals, 'all') === 0 && !isFinished(session)) return <EmptySession />;
  return (
    <>
      {isReadOnly(session) && <Notice icon="archive" text={t('dashboard.archivedNotice')} />}
      <SummaryBanner session={session} totals={totals} />
      {isActionAvailable(session, 'enableBlindMode') && <BlindModeOffer session={session} totals={totals} />}
      <MetricGrid session={session} totals={totals} />
      <ErpSyncCard session={session} />
      <RecountCard session={session} />
      {isFinished(session) && <NextSteps session={session} totals={totals} />}
      <AnalyticsSection session={session} totals={totals} />
      {isActionAvailable(session, 'finish') && (
        <SessionActionButton
          action="finish"
          session={session}
          totals={totals}
          variant={totals.pending === 0 ? 'primary' : 'secondary'}
          label={t('sessions.finish.label')}
        />
      )}
    </>
  );
}
