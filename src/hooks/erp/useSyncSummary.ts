import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { PAGE_SIZE } from '../../database/itemPages';
import { listSyncIssues, type SyncIssueKind } from '../../database/syncIssues';
import { getSyncSummary } from '../../database/syncSummary';
import type { Item } from '../../domain/item';
import type { SyncSummary } from '../../domain/syncSummary';
import { getSummaryKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';
import { useScreenQuery } from '../useScreenQuery';

export function useSyncSummary(sessionId: string): UseQueryResult<SyncSummary> {
  const { database } = useAppContext();
  return useScreenQuery(getSummaryKey('syncSummary', sessionId), () => getSyncSummary(database, sessionId));
}

function flattenPages(data: InfiniteData<Item[]>): Item[] {
  return data.pages.flat();
}

/** The data holds the items of all pages loaded so far. */
export function useSyncIssues(sessionId: string, kind: SyncIssueKind): UseInfiniteQueryResult<Item[]> {
  const { database } = useAppContext();
  return useInfiniteQuery({
    queryKey: getSummaryKey('syncIssues', sessionId, kind),
    queryFn: ({ pageParam }: { pageParam: number }) => listSyncIssues(database, sessionId, kind, pageParam),
    // The page parameter is the `position` of the last loaded item, and positions start at 0.
    initialPageParam: -1,
    getNextPageParam: (lastPage) => lastPage[PAGE_SIZE - 1]?.position,
    select: flattenPages,
    enabled: useIsFocused(),
  });
}
