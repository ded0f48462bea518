import {
  type EntrySuggestion,
  readEntrySuggestion,
} from '../db/entry-suggestion';
import type { Kind } from '../lib/records';
import { useToday } from '../stores/device-store';
import { useDatabaseQuery } from './use-database-query';

/** Undefined until the read for this `name` and `kind` resolves, and when it fails. */
export function useEntrySuggestion(
  name: string,
  kind: Kind,
): EntrySuggestion | undefined {
  const today = useToday();
  const { data, isPlaceholderData } = useDatabaseQuery(
    ['entrySuggestion', name, kind, today],
    (database) => readEntrySuggestion(database, name, kind, today),
  );
  return isPlaceholderData ? undefined : data;
}
