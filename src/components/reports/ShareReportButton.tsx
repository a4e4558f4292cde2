import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Report, ReportSelection } from '../../domain/report';
import { useCreateReport, useShareReport } from '../../hooks/reports/useReports';
import { Button } from '../ui/Button';
import { ProgressDialog } from '../ui/ProgressDialog';

interface ShareReportButtonProps {
  sessionId: string;
  selection: ReportSelection;
}

/** Creates the report, opens the share sheet and then returns to the recent reports, which now list it. */
export function ShareReportButton({ sessionId, selection }: ShareReportButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const createMutation = useCreateReport(sessionId);
  const shareMutation = useShareReport();
  const formatName = t(`reports.formats.${selection.format}.name`);

  function openShareSheet(report: Report): void {
    shareMutation.mutate(report, { onSettled: () => navigation.goBack() });
  }

  return (
    <>
      <Button
        icon="share"
        label={t('reports.preview.share', { formatName })}
        isLoading={createMutation.isPending || createMutation.isSuccess}
        onPress={() => createMutation.mutate(selection, { onSuccess: openShareSheet })}
      />
      {createMutation.isPending && (
        <ProgressDialog
          title={t('reports.preview.creating', { formatName })}
          message={t('reports.preview.keepOpen')}
          fraction={createMutation.progressFraction}
          onCancel={createMutation.cancel}
        />
      )}
    </>
  );
}
