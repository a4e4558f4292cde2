import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { findActiveSessionId, getSession } from '../../database/sessions';
import { isReadOnly, type CountSession } from '../../domain/session';
import { useAppContext } from '../useAppContext';

/**
 * The session that a file can be merged into, or `null` when the active one is missing or archived.
 * It is read once, so the preview does not change when the import activates a new session.
 */
export function useImportTarget(): UseQueryResult<CountSession | null> {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['importTarget'],
    staleTime: 'static',
    queryFn: async () => {
      const sessionId = await findActiveSessionId(database);
      const session = sessionId === null ? null : await getSession(database, sessionId);
      return session && !isReadOnly(session) ? session : null;
    },
  });
}
