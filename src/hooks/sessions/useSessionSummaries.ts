import type { UseQueryResult } from '@tanstack/react-query';

import { listSessionSummaries } from '../../database/sessionSummaries';
import type { SessionSummary } from '../../domain/sessionSummary';
import { getSummaryKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';
import { useScreenQuery } from '../useScreenQuery';

/** Every session with its totals, newest first. */
export function useSessionSummaries(): UseQueryResult<SessionSummary[]> {
  const { database } = useAppContext();
  return useScreenQuery(getSummaryKey('sessionSummaries'), () => listSessionSummaries(database));
}
