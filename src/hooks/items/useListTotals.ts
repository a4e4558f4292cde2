import type { UseQueryResult } from '@tanstack/react-query';

import { getLocationTotals, getSessionTotals } from '../../database/totals';
import type { ItemListQuery } from '../../domain/itemList';
import type { StatusTotals } from '../../domain/summary';
import { getSummaryKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';
import { useScreenQuery } from '../useScreenQuery';

/** The totals of the selected location, or of the whole session when none is selected. */
export function useListTotals({ sessionId, locationName }: ItemListQuery): UseQueryResult<StatusTotals> {
  const { database } = useAppContext();
  // In a query key, undefined and null are equal as array elements and distinct as object values.
  return useScreenQuery(getSummaryKey('listTotals', { sessionId, locationName }), () =>
    locationName === undefined
      ? getSessionTotals(database, sessionId)
      : getLocationTotals(database, sessionId, locationName),
  );
}
