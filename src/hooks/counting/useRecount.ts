import { useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { getItemPage } from '../../database/itemPages';
import { getRecountTotals, type RecountTotals } from '../../database/recounts';
import type { Item } from '../../domain/item';
import type { ItemListQuery } from '../../domain/itemList';
import { markCriticalItems, setRecountMark } from '../../services/recount/recountMarks';
import { updateCachedItem } from '../items/itemCache';
import { getSummaryKey } from '../queryKeys';
import { useReloadSessions } from '../sessions/useActiveSession';
import { useAppContext } from '../useAppContext';
import { useScreenQuery } from '../useScreenQuery';
import { useShowError } from '../useShowError';

export function useRecountTotals(sessionId: string): UseQueryResult<RecountTotals> {
  const { database } = useAppContext();
  return useScreenQuery(getSummaryKey('recountTotals', sessionId), () => getRecountTotals(database, sessionId));
}

export function useSetRecountMark(itemId: string): UseMutationResult<Item, Error, boolean> {
  const context = useAppContext();
  const queryClient = useQueryClient();
  return useMutation<Item, Error, boolean>({
    mutationFn: (isMarked) => setRecountMark(context, itemId, isMarked),
    onSuccess: (item) => updateCachedItem(queryClient, item),
    onError: useShowError(),
  });
}

export function useMarkCriticalItems(sessionId: string): UseMutationResult<void, Error, void> {
  const context = useAppContext();
  return useMutation<void, Error, void>({
    mutationFn: () => markCriticalItems(context, sessionId),
    onSuccess: useReloadSessions(),
    onError: useShowError(),
  });
}

/** Returns a function that opens the first marked item. Location order visits each location once. */
export function useStartRecount(sessionId: string): () => void {
  const { database } = useAppContext();
  const navigation = useNavigation();
  const showError = useShowError();
  const listQuery: ItemListQuery = { sessionId, filter: 'all', order: 'location', isRecountOnly: true };
  return () => {
    getItemPage(database, listQuery, null, 1).then(({ items: [item] }) => {
      if (item) navigation.navigate('ItemDetail', { itemId: item.id, listQuery });
    }, showError);
  };
}
