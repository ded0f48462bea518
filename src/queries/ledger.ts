import type { UseQueryResult } from '@tanstack/react-query';
import type { Ledger } from '../lib/schedules/ledger';
import { useDatabaseQuery } from './use-database-query';

/** The data is null when no schedule has this id. */
export function useLedger(scheduleId: string): UseQueryResult<Ledger | null> {
  return useDatabaseQuery(['ledger', scheduleId], (database) =>
    database.read((session) => session.findLedger(scheduleId)),
  );
}
