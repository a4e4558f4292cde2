import type { UseQueryResult } from '@tanstack/react-query';

import { getActionItems } from '../../database/actionItems';
import type { ActionItems } from '../../domain/actionItems';
import { getSummaryKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';
import { useScreenQuery } from '../useScreenQuery';

export function useActionItems(sessionId: string): UseQueryResult<ActionItems> {
  const { database } = useAppContext();
  return useScreenQuery(getSummaryKey('actionItems', sessionId), () => getActionItems(database, sessionId));
}
