import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import type { Database } from '../db/database';
import { useDatabase } from '../stores/database-context';

/** False in a hidden tab, whose queries then wait to refetch until it is selected. */
export const QuerySubscriptionContext = createContext(true);

/**
 * Runs `read`, and runs it again after every commit. `queryKey` must hold every value that `read`
 * uses. The previous data stays until the new data arrives, also when `queryKey` changes, in which
 * case `isPlaceholderData` is true. `read` resolves with null, never undefined, for an absent record.
 */
export function useDatabaseQuery<Data>(
  queryKey: QueryKey,
  read: (database: Database) => Promise<Data>,
  { enabled = true }: { enabled?: boolean } = {},
): UseQueryResult<Data> {
  const database = useDatabase();
  return useQuery<Data>({
    queryKey,
    queryFn: () => read(database),
    enabled,
    subscribed: useContext(QuerySubscriptionContext),
    placeholderData: keepPreviousData,
  });
}
