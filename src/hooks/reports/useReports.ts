import {
  useMutation,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { listReports } from '../../database/reports';
import type { Report, ReportSelection } from '../../domain/report';
import { createReport } from '../../services/reports/createReport';
import { deleteReport } from '../../services/reports/deleteReport';
import { shareReport } from '../../services/reports/shareReport';
import { useAppContext } from '../useAppContext';
import { useCancellableMutation, type CancellableMutation } from '../useCancellableMutation';
import { useScreenQuery } from '../useScreenQuery';
import { useShowError } from '../useShowError';

const REPORTS_KEY: QueryKey = ['reports'];

export function useReports(sessionId: string): UseQueryResult<Report[]> {
  const { database } = useAppContext();
  return useScreenQuery([...REPORTS_KEY, sessionId], () => listReports(database, sessionId));
}

export function useCreateReport(sessionId: string): CancellableMutation<Report, ReportSelection> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  return useCancellableMutation<Report, ReportSelection>({
    mutationFn: (selection, progressOptions) => createReport(context, sessionId, selection, progressOptions),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REPORTS_KEY }),
    onError: useShowError(),
  });
}

export function useShareReport(): UseMutationResult<void, Error, Report> {
  const context = useAppContext();
  return useMutation<void, Error, Report>({
    mutationFn: (report) => shareReport(context, report),
    onError: useShowError(),
  });
}

export function useDeleteReport(): UseMutationResult<void, Error, Report> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  return useMutation<void, Error, Report>({
    mutationFn: (report) => deleteReport(context, report),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: REPORTS_KEY }),
    onError: useShowError(),
  });
}
