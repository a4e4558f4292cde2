import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** For `onEndReached`, which can fire again while a page loads. A repeated call does not restart that fetch. */
export function loadNextPage(query: UseInfiniteQueryResult): void {
  if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
}
