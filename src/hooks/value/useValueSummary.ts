import type { UseQueryResult } from '@tanstack/react-query';

import { getValueTotals } from '../../database/valueTotals';
import { getValueSummary, type ValueSummary } from '../../domain/money';
import type { CountSession } from '../../domain/session';
import { getSummaryKey } from '../queryKeys';
import { useAppContext } from '../useAppContext';
import { useScreenQuery } from '../useScreenQuery';

/** The data is `null` when no item has a cost. */
export function useValueSummary({ id, currencyCode }: CountSession): UseQueryResult<ValueSummary | null> {
  const { database } = useAppContext();
  return useScreenQuery(getSummaryKey('valueSummary', id, currencyCode), async () =>
    getValueSummary(await getValueTotals(database, id), currencyCode),
  );
}
