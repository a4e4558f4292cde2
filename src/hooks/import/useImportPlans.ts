import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useId } from 'react';

import type { Item } from '../../domain/item';
import type { Backup } from '../../services/backup/backup';
import { planCombination, type CombinePlan } from '../../services/combine/planCombination';
import type { ImportItem } from '../../services/import/importItem';
import { planMerge, type MergePlan } from '../../services/import/mergeItems';
import { listSessionItems } from '../../services/items/listSessionItems';
import { useAppContext } from '../useAppContext';

// A plan reads every item of the session, so the reload that follows the import must not compute it again.
const PLAN_QUERY_OPTIONS = { staleTime: 'static', structuralSharing: false } as const;

export function useMergePlan(sessionId: string, incomingItems: readonly ImportItem[]): UseQueryResult<MergePlan> {
  const { database } = useAppContext();
  return useQuery({
    ...PLAN_QUERY_OPTIONS,
    queryKey: ['mergePlan', useId()],
    queryFn: () => listSessionItems(database, sessionId),
    select: useCallback((storedItems: Item[]) => planMerge(storedItems, incomingItems), [incomingItems]),
  });
}

/** The plan is computed once per mounted component. */
export function useCombinePlan(sessionId: string, backup: Backup): UseQueryResult<CombinePlan> {
  const { database } = useAppContext();
  return useQuery({
    ...PLAN_QUERY_OPTIONS,
    queryKey: ['combinePlan', useId()],
    queryFn: () => planCombination(database, sessionId, backup),
  });
}
