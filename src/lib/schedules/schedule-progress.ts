import { sumNumbers } from '../arrays';
import { type LocalDate, MAX_DATE } from '../local-date';
import { countIndexes, getLastIndex } from './index-ranges';
import { hasEnded, type Ledger } from './ledger';
import {
  getScheduledAmount,
  getShownDate,
  isOpenEnded,
  listUnpaidOccurrences,
  type Occurrence,
} from './occurrences';
import { hasOpenPause, isDatePaused } from './series';
import { sumUnpaidBefore, type UnpaidTotal } from './unpaid-totals';

export type ScheduleStatus = 'active' | 'paused' | 'completed' | 'archived';

export type ScheduleProgress = {
  /** The sum of linked transactions, including a down payment and a payoff. */
  paidMinor: number;
  paidCount: number;
  /** Unpaid, non-skipped occurrences. Null for an open-ended schedule. */
  remaining: UnpaidTotal | null;
  /** The last unpaid date. Null when the schedule is open-ended, finished, or paused with no resume date. */
  lastDueDate: LocalDate | null;
};

/** The amounts of counted occurrences that have no date yet, because a pause has no resume date. */
function listUndatedAmounts(ledger: Ledger): number[] {
  const { schedule, series } = ledger;
  if (
    !hasOpenPause(schedule) ||
    hasEnded(ledger) ||
    schedule.occurrenceCount === null
  )
    return [];

  return Array.from(
    { length: schedule.occurrenceCount - series.length },
    (_, offset) => getScheduledAmount(ledger, schedule, series.length + offset),
  ).filter((amountMinor) => amountMinor > 0);
}

function isCompleted(ledger: Ledger, today: LocalDate): boolean {
  const { schedule } = ledger;
  if (ledger.payments.isPaidOff) return true;
  if (isOpenEnded(schedule) || ledger.unpaidIndexes.length > 0) return false;

  const canResumeBeforeEnd =
    schedule.endDate !== null &&
    schedule.endDate >= today &&
    hasOpenPause(schedule);
  return !canResumeBeforeEnd && listUndatedAmounts(ledger).length === 0;
}

export function getScheduleStatus(
  ledger: Ledger,
  today: LocalDate,
): ScheduleStatus {
  if (ledger.schedule.status === 'archived') return 'archived';
  if (isCompleted(ledger, today)) return 'completed';
  return isDatePaused(ledger.schedule.pauses, today) ? 'paused' : 'active';
}

/** A move can put another occurrence after the one with the last index. */
function findLastDueDate(ledger: Ledger, today: LocalDate): LocalDate | null {
  const lastIndex = getLastIndex(ledger.unpaidIndexes);
  if (lastIndex === -1) return null;
  const range = { from: getShownDate(ledger, lastIndex), to: MAX_DATE };
  return listUnpaidOccurrences(ledger, range, today).at(-1)?.date ?? null;
}

export function getScheduleProgress(
  ledger: Ledger,
  today: LocalDate,
): ScheduleProgress {
  const paidProgress = {
    paidMinor: ledger.payments.paidMinor,
    paidCount: countIndexes(ledger.paidIndexes),
  };
  if (isOpenEnded(ledger.schedule)) {
    return { ...paidProgress, remaining: null, lastDueDate: null };
  }

  const dated = sumUnpaidBefore(ledger, MAX_DATE);
  const undatedAmounts = listUndatedAmounts(ledger);
  return {
    ...paidProgress,
    remaining: {
      count: dated.count + undatedAmounts.length,
      amountMinor: dated.amountMinor + sumNumbers(undatedAmounts),
    },
    lastDueDate:
      undatedAmounts.length > 0 ? null : findLastDueDate(ledger, today),
  };
}

/** The first unpaid occurrence shown on or after `from`. Pass `MIN_DATE` to include overdue ones. */
export function findNextUnpaidOccurrence(
  ledger: Ledger,
  from: LocalDate,
  today: LocalDate,
): Occurrence | null {
  const range = { from, to: MAX_DATE };
  return listUnpaidOccurrences(ledger, range, today, 1)[0] ?? null;
}
