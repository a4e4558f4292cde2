import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import { findActiveSessionId, getSession } from '../../database/sessions';
import type { CountSession } from '../../domain/session';
import { setActiveSessionId, useSessionStore } from '../../store/sessionStore';
import { getSummaryKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';

/** The data is `null` when no session exists. */
export function useActiveSession(): UseQueryResult<CountSession | null> {
  const { database } = useAppContext();
  const sessionId = useSessionStore((state) => state.activeSessionId);
  return useQuery({
    queryKey: getSummaryKey('session', sessionId),
    queryFn: () => (sessionId === null ? null : getSession(database, sessionId)),
  });
}

/** Returns the function to call after any write other than a single count. It reloads the active session and all queries. */
export function useReloadSessions(): () => Promise<void> {
  const { database } = useAppContext();
  const queryClient = useQueryClient();
  return useCallback(async () => {
    const sessionId = await findActiveSessionId(database);
    if (sessionId !== useSessionStore.getState().activeSessionId) setActiveSessionId(sessionId);
    await queryClient.invalidateQueries();
  }, [database, queryClient]);
}
