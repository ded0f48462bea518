import type { CurrencyCode } from './currencies';
import {
  addDays,
  compareDates,
  type DateRange,
  getEarlierDate,
  getLaterDate,
  getMonthRange,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from './local-date';
import { type KindMoney, type PeriodTotals, sumPeriod } from './period-totals';
import type { Kind, Schedule } from './records';
import { isOneOff } from './schedules/descriptions';
import type { Ledger } from './schedules/ledger';
import {
  compareOccurrences,
  listUnpaidOccurrences,
  type Occurrence,
} from './schedules/occurrences';
import {
  listEarliestOccurrences,
  projectOccurrences,
} from './schedules/projection';
import {
  getScheduleProgress,
  getScheduleStatus,
  type ScheduleProgress,
} from './schedules/schedule-progress';
import { sumUnpaidBefore, type UnpaidTotal } from './schedules/unpaid-totals';
import { type Money, sumByCurrency } from './totals';

const UPCOMING_COUNT = 10;
/** A schedule with more late occurrences than this collapses to one row. */
const MAX_LISTED_LATE_COUNT = 3;

export type LateEntry = {
  /** The oldest one, when the entry is a backlog. */
  occurrence: Occurrence;
  /** Set when the entry stands for every late occurrence of its schedule. */
  backlog: UnpaidTotal | null;
};

export type Payday = {
  date: LocalDate;
  /** The unpaid expenses before `date`, including overdue ones. */
  totals: Money[];
  /** From the oldest of those expenses to the day before `date`. */
  range: DateRange;
};

export type OpenPlan = {
  schedule: Schedule;
  progress: ScheduleProgress;
  isPaused: boolean;
};

export type Overview = {
  month: DateRange;
  hasSchedules: boolean;
  hasTransactions: boolean;
  totals: PeriodTotals;
  /** Null when no income is coming. */
  payday: Payday | null;
  overdue: LateEntry[];
  lateIncome: LateEntry[];
  upcoming: Occurrence[];
  plans: OpenPlan[];
};

export type OverviewSource = {
  ledgers: readonly Ledger[];
  /** The sums of the transactions in today's month. */
  transactionTotals: readonly KindMoney[];
  hasTransactions: boolean;
};

function filterByKind(ledgers: readonly Ledger[], kind: Kind): Ledger[] {
  return ledgers.filter(({ schedule }) => schedule.kind === kind);
}

/** Oldest first. A backlog is summed, never listed. */
function listLateEntries(
  ledgers: readonly Ledger[],
  today: LocalDate,
): LateEntry[] {
  const range = { from: MIN_DATE, to: addDays(today, -1) };
  return ledgers
    .flatMap((ledger) => {
      const total = sumUnpaidBefore(ledger, today);
      if (total.count === 0) return [];
      const backlog = total.count > MAX_LISTED_LATE_COUNT ? total : null;
      const limit = backlog ? 1 : total.count;
      return listUnpaidOccurrences(ledger, range, today, limit).map(
        (occurrence) => ({ occurrence, backlog }),
      );
    })
    .sort((left, right) =>
      compareOccurrences(left.occurrence, right.occurrence),
    );
}

/** The first income after today. A one-off, such as a refund, counts only when no regular income is coming. */
function findPaydayDate(
  incomeLedgers: readonly Ledger[],
  today: LocalDate,
): LocalDate | null {
  const range = { from: addDays(today, 1), to: MAX_DATE };
  const findFirstDate = (ledgers: readonly Ledger[]): LocalDate | null =>
    listEarliestOccurrences(ledgers, range, today, 1)[0]?.date ?? null;
  return (
    findFirstDate(
      incomeLedgers.filter(({ schedule }) => !isOneOff(schedule)),
    ) ?? findFirstDate(incomeLedgers)
  );
}

/** `projected` covers at least the days from today to `date`. */
function buildPayday(
  date: LocalDate,
  overdue: readonly LateEntry[],
  projected: readonly Occurrence[],
  preferredCurrency: CurrencyCode,
): Payday {
  const to = addDays(date, -1);
  const due = projected.filter(
    (occurrence) =>
      occurrence.schedule.kind === 'expense' &&
      occurrence.state === 'due' &&
      occurrence.date <= to,
  );
  const amounts = [
    ...overdue.map(({ occurrence, backlog }) => ({
      currency: occurrence.schedule.currency,
      amountMinor: (backlog ?? occurrence).amountMinor,
    })),
    ...due.map(({ schedule: { currency }, amountMinor }) => ({
      currency,
      amountMinor,
    })),
  ];
  const from =
    overdue[0]?.occurrence.date ??
    due.map((occurrence) => occurrence.date).reduce(getEarlierDate, to);
  return {
    date,
    totals: sumByCurrency(amounts, preferredCurrency),
    range: { from, to },
  };
}

/** The plan that ends soonest comes first. */
function listOpenPlans(
  ledgers: readonly Ledger[],
  today: LocalDate,
): OpenPlan[] {
  return ledgers
    .filter(({ schedule }) => schedule.type === 'installment')
    .flatMap((ledger) => {
      const status = getScheduleStatus(ledger, today);
      if (status === 'completed' || status === 'archived') return [];
      return {
        schedule: ledger.schedule,
        progress: getScheduleProgress(ledger, today),
        isPaused: status === 'paused',
      };
    })
    .sort(
      (left, right) =>
        compareDates(
          left.progress.lastDueDate ?? MAX_DATE,
          right.progress.lastDueDate ?? MAX_DATE,
        ) || (left.schedule.id < right.schedule.id ? -1 : 1),
    );
}

export function buildOverview(
  { ledgers, transactionTotals, hasTransactions }: OverviewSource,
  today: LocalDate,
  preferredCurrency: CurrencyCode,
): Overview {
  const month = getMonthRange(today);
  const incomeLedgers = filterByKind(ledgers, 'income');
  const overdue = listLateEntries(filterByKind(ledgers, 'expense'), today);
  const paydayDate = findPaydayDate(incomeLedgers, today);
  // One projection serves the month's totals and the payday's.
  const projected = projectOccurrences(
    ledgers,
    { from: month.from, to: getLaterDate(month.to, paydayDate ?? today) },
    today,
  );

  return {
    month,
    hasSchedules: ledgers.length > 0,
    hasTransactions,
    totals: sumPeriod(
      transactionTotals,
      projected.filter(({ date }) => date <= month.to),
      preferredCurrency,
    ),
    payday:
      paydayDate === null
        ? null
        : buildPayday(paydayDate, overdue, projected, preferredCurrency),
    overdue,
    lateIncome: listLateEntries(incomeLedgers, today),
    upcoming: listEarliestOccurrences(
      ledgers,
      { from: today, to: MAX_DATE },
      today,
      UPCOMING_COUNT,
    ),
    plans: listOpenPlans(ledgers, today),
  };
}
