import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { hasSearchMatch, suggestSpellings } from '../../services/search/suggestSpellings';
import { useAppContext } from '../useAppContext';

interface SearchAlternatives {
  /** True when only the filter or the location hides the matches. */
  hasUnfilteredMatch: boolean;
  spellings: string[];
}

/** The suggestions for a `searchText` that matched no listed item. */
export function useSearchAlternatives(sessionId: string, searchText: string): UseQueryResult<SearchAlternatives> {
  const { database } = useAppContext();
  return useQuery({
    queryKey: ['searchAlternatives', sessionId, searchText],
    queryFn: async () => {
      const hasUnfilteredMatch = await hasSearchMatch(database, sessionId, searchText);
      const spellings = hasUnfilteredMatch ? [] : await suggestSpellings(database, sessionId, searchText);
      return { hasUnfilteredMatch, spellings };
    },
    placeholderData: keepPreviousData,
  });
}
