import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isReportAvailable, type Report } from '../../domain/report';
import type { CountSession } from '../../domain/session';
import { useReports } from '../../hooks/reports/useReports';
import { Button } from '../ui/Button';
import { ListGroup } from '../ui/ListGroup';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { SectionHeader } from '../ui/SectionHeader';
import { RecentReportRow } from './RecentReportRow';

const COLLAPSED_REPORT_COUNT = 5;

export function RecentReports({ session }: { session: CountSession }): ReactElement {
  const { t } = useTranslation();
  const reportsQuery = useReports(session.id);
  return (
    <>
      <SectionHeader title={t('reports.recent.title')} />
      <QueryView query={reportsQuery} skeletonHeights={[64]}>
        {(reports) => {
          if (reports.length === 0) return <Notice icon="clock" text={t('reports.recent.empty')} />;
          const availableReports = reports.filter((report) => isReportAvailable(session, report));
          const hiddenCount = reports.length - availableReports.length;
          return (
            <>
              {availableReports.length > 0 && <ReportList reports={availableReports} />}
              {hiddenCount > 0 && <Notice icon="eye-off" text={t('reports.recent.hidden', { count: hiddenCount })} />}
            </>
          );
        }}
      </QueryView>
    </>
  );
}

function ReportList({ reports }: { reports: readonly Report[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  return (
    <>
      <ListGroup>
        {shownReports.map((report) => (
          <RecentReportRow key={report.id} report={report} />
        ))}
      </ListGroup>
      {shownReports.length < reports.length && (
        <Button
          variant="text"
          isCompact
          label={t('reports.recent.showAll', { count: reports.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
