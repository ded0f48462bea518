import type { UseQueryResult } from '@tanstack/react-query';
import {
  type QuickEntryChoices,
  readQuickEntryChoices,
} from '../db/quick-entry';
import { useToday } from '../stores/device-store';
import { useDatabaseQuery } from './use-database-query';

export function useQuickEntryChoices(): UseQueryResult<QuickEntryChoices> {
  const today = useToday();
  return useDatabaseQuery(['quickEntryChoices', today], (database) =>
    readQuickEntryChoices(database, today),
  );
}
