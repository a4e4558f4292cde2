import type { UseQueryResult } from '@tanstack/react-query';

import { getSessionTotals, listLocationTotals } from '../../database/totals';
import type { LocationTotals, StatusTotals } from '../../domain/summary';
import { getSummaryKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';
import { useScreenQuery } from '../useScreenQuery';

export function useSessionTotals(sessionId: string): UseQueryResult<StatusTotals> {
  const { database } = useAppContext();
  return useScreenQuery(getSummaryKey('sessionTotals', sessionId), () => getSessionTotals(database, sessionId));
}

export function useLocationTotals(sessionId: string): UseQueryResult<LocationTotals[]> {
  const { database } = useAppContext();
  return useScreenQuery(getSummaryKey('locationTotals', sessionId), () => listLocationTotals(database, sessionId));
}
