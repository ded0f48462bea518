import type { UseQueryResult } from '@tanstack/react-query';
import { type OccurrenceView, readOccurrenceView } from '../db/occurrence-view';
import type { OccurrenceKey } from '../db/occurrences';
import { useToday } from '../stores/device-store';
import { useDatabaseQuery } from './use-database-query';

/** A null `key`, from a malformed link, reads as a missing occurrence. */
export function useOccurrenceView(
  key: OccurrenceKey | null,
): UseQueryResult<OccurrenceView | null> {
  const today = useToday();
  return useDatabaseQuery(
    ['occurrenceView', key, today],
    async (database) => key && readOccurrenceView(database, key, today),
  );
}
