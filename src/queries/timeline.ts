import type { UseQueryResult } from '@tanstack/react-query';
import { readTimeline } from '../db/timeline';
import type { DateRange } from '../lib/local-date';
import type { Timeline } from '../lib/timeline';
import { useToday } from '../stores/device-store';
import { useDatabaseQuery } from './use-database-query';

export function useTimeline(range: DateRange): UseQueryResult<Timeline> {
  const today = useToday();
  return useDatabaseQuery(['timeline', range, today], (database) =>
    readTimeline(database, range, today),
  );
}
