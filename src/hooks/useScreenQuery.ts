import { useIsFocused } from '@react-navigation/native';
import { useQuery, type QueryKey, type UseQueryResult } from '@tanstack/react-query';

/**
 * A query that runs only while its screen is focused. Covered screens stay mounted,
 * so without this every saved count would also run the queries of unfocused screens.
 */
export function useScreenQuery<Data>(queryKey: QueryKey, queryFn: () => Promise<Data>): UseQueryResult<Data> {
  return useQuery({ queryKey, queryFn, enabled: useIsFocused() });
}
