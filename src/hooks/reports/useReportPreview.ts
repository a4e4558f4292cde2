import type { UseQueryResult } from '@tanstack/react-query';

import type { ReportSelection } from '../../domain/report';
import { loadReportPreview, type ReportPreview } from '../../services/reports/loadReportPreview';
import { getSummaryKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';
import { useScreenQuery } from '../useScreenQuery';

export function useReportPreview(sessionId: string, selection: ReportSelection): UseQueryResult<ReportPreview> {
  const context = useAppContext();
  return useScreenQuery(getSummaryKey('reportPreview', sessionId, selection), () =>
    loadReportPreview(context, sessionId, selection),
  );
}
