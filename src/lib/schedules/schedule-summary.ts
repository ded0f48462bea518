import { type LocalDate, MIN_DATE } from '../local-date';
import type { Ledger } from './ledger';
import type { Occurrence } from './occurrences';
import {
  findNextUnpaidOccurrence,
  getScheduleStatus,
  type ScheduleStatus,
} from './schedule-progress';

export type ScheduleSummary = {
  ledger: Ledger;
  status: ScheduleStatus;
  /** The earliest unpaid occurrence, which can be overdue. */
  next: Occurrence | null;
};

export function summarizeSchedule(
  ledger: Ledger,
  today: LocalDate,
): ScheduleSummary {
  return {
    ledger,
    status: getScheduleStatus(ledger, today),
    next: findNextUnpaidOccurrence(ledger, MIN_DATE, today),
  };
}
