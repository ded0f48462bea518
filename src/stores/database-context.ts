import { createContext } from 'react';
import type { Database } from '../db/database';
import { useRequiredContext } from './required-context';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}
