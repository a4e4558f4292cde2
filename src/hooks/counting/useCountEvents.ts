import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCountEvents } from '../../database/countEvents';
import type { CountEvent } from '../../domain/item';
import { getSummaryKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';

export function useCountEvents(itemId: string): UseQueryResult<CountEvent[]> {
  const { database } = useAppContext();
  return useQuery({ queryKey: getSummaryKey('countEvents', itemId), queryFn: () => listCountEvents(database, itemId) });
}
