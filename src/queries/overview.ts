import type { UseQueryResult } from '@tanstack/react-query';
import { readOverview } from '../db/overview';
import type { Overview } from '../lib/overview';
import { useToday } from '../stores/device-store';
import { useSettings } from '../stores/settings-store';
import { useDatabaseQuery } from './use-database-query';

export function useOverview(): UseQueryResult<Overview> {
  const today = useToday();
  const currency = useSettings((settings) => settings.currency);
  return useDatabaseQuery(['overview', today, currency], (database) =>
    readOverview(database, today, currency),
  );
}
