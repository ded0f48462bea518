import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useContext } from 'react';
import {
  readSearchPage,
  readSearchResults,
  type SearchCursor,
  type SearchPage,
  type SearchResults,
} from '../db/search';
import type { SearchQuery } from '../lib/search-query';
import { useDatabase } from '../stores/database-context';
import { useToday } from '../stores/device-store';
import { QuerySubscriptionContext } from './use-database-query';

function mergePages({ pages }: InfiniteData<SearchPage>): SearchResults {
  return {
    // The first page has no cursor, so `readSearchResults` read it.
    ...(pages[0] as SearchResults),
    transactions: pages.flatMap(({ transactions }) => transactions),
  };
}

/** Each query has its own cache entry, so a slow earlier one cannot replace a later one. The previous results stay meanwhile. */
export function useSearchResults(
  query: SearchQuery,
): UseInfiniteQueryResult<SearchResults> {
  const database = useDatabase();
  const today = useToday();
  return useInfiniteQuery({
    queryKey: ['search', query, today],
    queryFn: ({ pageParam }): Promise<SearchPage> =>
      pageParam
        ? readSearchPage(database, query, pageParam)
        : readSearchResults(database, query, today),
    initialPageParam: null as SearchCursor | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: mergePages,
    subscribed: useContext(QuerySubscriptionContext),
    placeholderData: keepPreviousData,
  });
}
