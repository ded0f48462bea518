import type { UseQueryResult } from '@tanstack/react-query';
import {
  buildScheduleGroups,
  type ScheduleGroups,
} from '../lib/schedule-groups';
import { useToday } from '../stores/device-store';
import { useSettings } from '../stores/settings-store';
import { useDatabaseQuery } from './use-database-query';

export function useScheduleGroups(): UseQueryResult<ScheduleGroups> {
  const today = useToday();
  const currency = useSettings((settings) => settings.currency);
  return useDatabaseQuery(['scheduleGroups', today, currency], (database) =>
    database.read(async (session) =>
      buildScheduleGroups(await session.listLedgers(), today, currency),
    ),
  );
}
