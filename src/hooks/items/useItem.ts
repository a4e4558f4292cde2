import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getItem } from '../../database/items';
import type { Item } from '../../domain/item';
import { getItemKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';

/** While a changed `itemId` loads, the data holds the previous item. */
export function useItem(itemId: string): UseQueryResult<Item> {
  const { database } = useAppContext();
  return useQuery({
    queryKey: getItemKey(itemId),
    queryFn: () => getItem(database, itemId),
    placeholderData: keepPreviousData,
  });
}
