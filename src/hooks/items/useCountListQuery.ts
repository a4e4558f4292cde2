import { useMemo } from 'react';

import { getEffectiveFilter } from '../../domain/filterAccess';
import type { ItemListQuery } from '../../domain/itemList';
import type { CountSession } from '../../domain/session';
import { useCountListStore } from '../../store/countListStore';
import { useIsPremium } from '../premium/usePremiumGate';

/** The query of the Count list. Its identity is stable across saves, so that memoized rows do not re-render. */
export function useCountListQuery(session: CountSession): ItemListQuery {
  const view = useCountListStore();
  const filter = getEffectiveFilter(view.filter, session, useIsPremium());
  return useMemo(() => ({ ...view, filter, sessionId: session.id }), [filter, session.id, view]);
}
