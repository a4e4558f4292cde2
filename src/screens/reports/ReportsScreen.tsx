import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlindBackupCard } from '../../components/reports/BlindBackupCard';
import { RecentReports } from '../../components/reports/RecentReports';
import { ReportOptions } from '../../components/reports/ReportOptions';
import { VarianceBanner } from '../../components/reports/VarianceBanner';
import { ActiveSessionView } from '../../components/sessions/ActiveSessionView';
import { SessionHeader } from '../../components/sessions/SessionHeader';
import { QueryView } from '../../components/ui/QueryView';
import { Screen, ScreenScrollView } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/ScreenHeader';
import { StateCard } from '../../components/ui/StateCard';
import { isExpectedHidden, type CountSession } from '../../domain/session';
import { getItemCount } from '../../domain/summary';
import { useSessionTotals } from '../../hooks/sessions/useTotals';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ActiveSessionView fallbackHeader={<TabHeader title={t('common.tabs.Reports')} />}>
        {(session) => (
          <>
            <SessionHeader session={session} />
            <ScreenScrollView>
              <NewReportSection session={session} />
              <RecentReports session={session} />
            </ScreenScrollView>
          </>
        )}
      </ActiveSessionView>
    </Screen>
  );
}

function NewReportSection({ session }: { session: CountSession }): ReactElement {
  const { t } = useTranslation();
  const totalsQuery = useSessionTotals(session.id);
  return (
    <QueryView query={totalsQuery} skeletonHeights={[76, 140, 120, 52]}>
      {(totals) => {
        if (getItemCount(totals, 'all') === 0) {
          return <StateCard icon="file-text" title={t('reports.empty.title')} message={t('reports.empty.message')} />;
        }
        if (isExpectedHidden(session)) return <BlindBackupCard />;
        return (
          <>
            <VarianceBanner totals={totals} />
            <ReportOptions session={session} totals={totals} />
          </>
        );
      }}
    </QueryView>
  );
}
