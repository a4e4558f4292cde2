import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isBackup, type ReportSelection } from '../../domain/report';
import { isExpectedHidden, type CountSession } from '../../domain/session';
import { getItemCount } from '../../domain/summary';
import { useReportPreview } from '../../hooks/reports/useReportPreview';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';
import { FORMAT_APPEARANCES } from './formatAppearances';
import { SummaryPreview } from './SummaryPreview';
import { TablePreview } from './TablePreview';

interface ReportPreviewContentProps {
  session: CountSession;
  selection: ReportSelection;
}

export function ReportPreviewContent({ session, selection }: ReportPreviewContentProps): ReactElement {
  const { t } = useTranslation();
  const previewQuery = useReportPreview(session.id, selection);
  return (
    <QueryView query={previewQuery} skeletonHeights={[64, 240, 240]}>
      {({ fileName, totals, valueSummary, sections }) => (
        <>
          <ListGroup>
            <ListRow
              {...FORMAT_APPEARANCES[selection.format]}
              title={fileName}
              subtitle={t('common.itemCount', { count: getItemCount(totals, selection.filter) })}
            />
          </ListGroup>
          {isBackup(selection) && <BackupNotice session={session} />}
          {selection.format === 'pdf' && (
            <SummaryPreview session={session} totals={totals} valueSummary={valueSummary} />
          )}
          {sections.map((section) => (
            <TablePreview key={section.filter} section={section} isExpectedHidden={isExpectedHidden(session)} />
          ))}
        </>
      )}
    </QueryView>
  );
}

function BackupNotice({ session }: { session: CountSession }): ReactElement {
  const { t } = useTranslation();
  return isExpectedHidden(session) ? (
    <Notice tone="yellow" icon="eye-off" text={t('reports.backup.blindWarning')} />
  ) : (
    <Notice icon="shield" text={t('reports.backup.restoreHint')} />
  );
}
