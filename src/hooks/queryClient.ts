import { QueryClient } from '@tanstack/react-query';

/**
 * Queries read the local database: they need no network, and become stale only through a write.
 * A query that no mounted component uses is dropped, so a screen never opens with an outdated number.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
