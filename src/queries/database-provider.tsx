import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import type { Database } from '../db/database';
import { DatabaseContext } from '../stores/database-context';
import { createQueryClient, refreshQueries } from './query-client';

type DatabaseProviderProps = { database: Database; children: ReactNode };

/** Provides `database` and its query cache, and refreshes the cache after every commit. */
export function DatabaseProvider({
  database,
  children,
}: DatabaseProviderProps): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(
    () => database.subscribe(() => void refreshQueries(queryClient)),
    [database, queryClient],
  );

  return (
    <DatabaseContext value={database}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </DatabaseContext>
  );
}
