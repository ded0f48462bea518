import { QueryClient } from '@tanstack/react-query';

/** Every query reads the local database, so only a commit makes one stale and the network is irrelevant. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        // Comparing thousands of rows costs more than rendering the visible ones again.
        structuralSharing: false,
      },
    },
  });
}

/** Discards everything that was read before a commit. */
export async function refreshQueries(queryClient: QueryClient): Promise<void> {
  // A query that no screen shows is removed, so that a form never opens with values from before the commit.
  queryClient.removeQueries({
    predicate: (query) => query.getObserversCount() === 0,
  });
  // Invalidation does not restart a first read that is in progress.
  await queryClient.cancelQueries();
  await queryClient.invalidateQueries();
}
