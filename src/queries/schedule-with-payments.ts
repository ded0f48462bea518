import type { UseQueryResult } from '@tanstack/react-query';
import {
  readScheduleWithPayments,
  type ScheduleWithPayments,
} from '../db/schedules';
import { useDatabaseQuery } from './use-database-query';

/** The data is null when no schedule has this id. */
export function useScheduleWithPayments(
  scheduleId: string,
): UseQueryResult<ScheduleWithPayments | null> {
  return useDatabaseQuery(['scheduleWithPayments', scheduleId], (database) =>
    readScheduleWithPayments(database, scheduleId),
  );
}
