import { groupByKey } from './arrays';
import type { DateRange, LocalDate } from './local-date';
import type { Ledger } from './schedules/ledger';
import {
  getProjectionEndDate,
  isOpenEnded,
  listSkippedOccurrences,
  type Occurrence,
} from './schedules/occurrences';
import { projectOccurrences } from './schedules/projection';
import type { TransactionSummary } from './transaction-summary';

export type TimelineDay = {
  date: LocalDate;
  transactions: TransactionSummary[];
  /** The unpaid ones, then the skipped ones. A paid occurrence appears as its transaction. */
  occurrences: Occurrence[];
};

export type Timeline = {
  range: DateRange;
  /** The days that have a row, earliest first. */
  days: TimelineDay[];
  /** Set when `range` runs past the date to which an open-ended schedule is projected. */
  projectionEndDate: LocalDate | null;
};

function compareLedgerNames(
  { schedule: left }: Ledger,
  { schedule: right }: Ledger,
): number {
  if (left.name !== right.name) return left.name < right.name ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

export function findProjectionEndDate(
  ledgers: readonly Ledger[],
  range: DateRange,
  today: LocalDate,
): LocalDate | null {
  const endDate = getProjectionEndDate(today);
  const isTruncated =
    range.to > endDate &&
    ledgers.some(
      ({ schedule }) => schedule.status === 'active' && isOpenEnded(schedule),
    );
  return isTruncated ? endDate : null;
}

/** `transactions` are those dated within `range`. Each day keeps their order. */
export function buildTimeline(
  ledgers: readonly Ledger[],
  transactions: readonly TransactionSummary[],
  range: DateRange,
  today: LocalDate,
): Timeline {
  // Sorting the schedules orders every day by name, without sorting thousands of occurrences.
  const sortedLedgers = [...ledgers].sort(compareLedgerNames);
  const occurrences = projectOccurrences(sortedLedgers, range, today).concat(
    sortedLedgers.flatMap((ledger) =>
      listSkippedOccurrences(ledger, range, today),
    ),
  );
  const occurrencesByDate = groupByKey(occurrences, ({ date }) => date);
  const transactionsByDate = groupByKey(transactions, ({ date }) => date);
  const dates = new Set([
    ...transactionsByDate.keys(),
    ...occurrencesByDate.keys(),
  ]);

  return {
    range,
    days: [...dates].sort().map((date) => ({
      date,
      transactions: transactionsByDate.get(date) ?? [],
      occurrences: occurrencesByDate.get(date) ?? [],
    })),
    projectionEndDate: findProjectionEndDate(ledgers, range, today),
  };
}
