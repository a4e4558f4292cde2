import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchLocations } from '../../api/locations';
import type { ErpAccount } from '../../domain/erpConnection';
import { buildLocationTree, type LocationNode } from '../../domain/erpLocations';
import { openSavedConnection } from '../../services/erp/connection';
import { useAppContext } from '../useAppContext';

/** After an error, returning from the Connection screen loads the locations again. */
export function useErpLocations({ url, database, login }: ErpAccount): UseQueryResult<LocationNode[]> {
  const context = useAppContext();
  return useQuery({
    queryKey: ['erpLocations', url, database, login],
    queryFn: async ({ signal }) => {
      const client = await openSavedConnection(context, { signal });
      return buildLocationTree(await fetchLocations(client));
    },
    // A local write invalidates every query, and must not repeat these requests.
    staleTime: 'static',
    enabled: useIsFocused(),
  });
}
