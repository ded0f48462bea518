import { sumNumbers } from '../arrays';
import {
  addDays,
  addMonths,
  countDaysBetween,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from '../local-date';
import {
  type Draft,
  LOWEST_TIMESTAMP,
  type OccurrenceOverride,
  type Schedule,
  type Term,
  type Transaction,
} from '../records';
import { getIntervalStep, isMonthBased } from '../recurrence';
import {
  addIndexes,
  getLastIndex,
  hasIndex,
  type IndexRanges,
  invertRanges,
} from './index-ranges';
import { EMPTY_PAYMENT_SUMMARY, type PaymentSummary } from './payment-summary';
import {
  buildSeries,
  countSeriesDatesBefore,
  findSeriesIndex,
  getSeriesDate,
  type Series,
} from './series';
import { getTermAt } from './terms';

/** A schedule with the state of each occurrence, by series index. It does not depend on today. */
export type Ledger = {
  schedule: Schedule;
  overrides: readonly OccurrenceOverride[];
  payments: PaymentSummary;
  series: Series;
  paidIndexes: IndexRanges;
  /** Excludes paid indexes: paid wins over skipped. */
  skippedIndexes: IndexRanges;
  /** Empty when the schedule is archived or paid off. */
  unpaidIndexes: IndexRanges;
  /** No unpaid occurrence is shown before this date, so a read of earlier dates can skip the ledger. */
  unpaidLowerBound: LocalDate;
  amountByIndex: ReadonlyMap<number, number>;
  movedDateByIndex: ReadonlyMap<number, LocalDate>;
  /** The occurrence that each orphaned payment settles, by the payment's `occurrenceDate`. */
  indexByOrphanDate: ReadonlyMap<LocalDate, number>;
  /** The average of the last three payments, when the amount varies. */
  estimatedAmountMinor: number | null;
};

function addIntervals(date: LocalDate, term: Term, count: number): LocalDate {
  const step = getIntervalStep(term) * count;
  return isMonthBased(term) ? addMonths(date, step) : addDays(date, step);
}

/** The nearest index less than one interval from `date` that `isAvailable` accepts. A tie goes to the earlier. */
export function findNearestIndex(
  schedule: Draft<Schedule>,
  series: Series,
  date: LocalDate,
  isAvailable: (index: number) => boolean,
): number | null {
  const term = getTermAt(schedule, date);
  const from = addDays(addIntervals(date, term, -1), 1);
  const start = countSeriesDatesBefore(series, from);
  const end = countSeriesDatesBefore(series, addIntervals(date, term, 1));

  let nearestIndex: number | null = null;
  let nearestDistance = Infinity;
  for (let index = start; index < end; index += 1) {
    const distance = Math.abs(
      countDaysBetween(date, getSeriesDate(series, index)),
    );
    if (distance < nearestDistance && isAvailable(index)) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  }
  return nearestIndex;
}

function matchOrphanDates(
  schedule: Schedule,
  series: Series,
  payments: PaymentSummary,
): Map<LocalDate, number> {
  const indexByOrphanDate = new Map<LocalDate, number>();
  const matchedIndexes = new Set<number>();
  const isUnpaid = (index: number): boolean =>
    !matchedIndexes.has(index) && !hasIndex(payments.paidIndexes, index);

  for (const date of payments.orphanDates) {
    const index = findNearestIndex(schedule, series, date, isUnpaid);
    if (index === null) continue;
    indexByOrphanDate.set(date, index);
    matchedIndexes.add(index);
  }
  return indexByOrphanDate;
}

function estimateAmount(
  schedule: Schedule,
  { recentPayments }: PaymentSummary,
): number | null {
  if (!schedule.isAmountEstimated || recentPayments.length === 0) return null;
  const amounts = recentPayments.map(({ amountMinor }) => amountMinor);
  return Math.round(sumNumbers(amounts) / amounts.length);
}

function getUnpaidLowerBound(
  series: Series,
  unpaidIndexes: IndexRanges,
  movedDateByIndex: ReadonlyMap<number, LocalDate>,
): LocalDate {
  const firstIndex = unpaidIndexes[0]?.[0];
  if (firstIndex === undefined) return MAX_DATE;

  let bound = addDays(getSeriesDate(series, firstIndex), -series.maxShiftDays);
  for (const [index, date] of movedDateByIndex) {
    if (date < bound && hasIndex(unpaidIndexes, index)) bound = date;
  }
  return bound;
}

/** An archive and a payoff both cancel the unpaid occurrences. */
export function hasEnded({
  schedule,
  payments,
}: Pick<Ledger, 'schedule' | 'payments'>): boolean {
  return schedule.status === 'archived' || payments.isPaidOff;
}

export function buildLedger(
  schedule: Schedule,
  overrides: readonly OccurrenceOverride[],
  payments: PaymentSummary,
): Ledger {
  const series = buildSeries(schedule);
  const indexByOrphanDate = matchOrphanDates(schedule, series, payments);
  const paidIndexes = addIndexes(
    payments.paidIndexes,
    indexByOrphanDate.values(),
  );

  const skips: number[] = [];
  const amountByIndex = new Map<number, number>();
  const movedDateByIndex = new Map<number, LocalDate>();
  for (const override of overrides) {
    const index = findSeriesIndex(series, override.occurrenceDate);
    if (index === null) continue;
    if (override.action === 'skip' && !hasIndex(paidIndexes, index)) {
      skips.push(index);
    }
    if (override.amountMinor) amountByIndex.set(index, override.amountMinor);
    if (override.movedToDate) movedDateByIndex.set(index, override.movedToDate);
  }

  const cancelledIndexes = (schedule.installmentAmountsMinor ?? []).flatMap(
    (amountMinor, index) => (amountMinor === 0 ? [index] : []),
  );
  const closedIndexes = addIndexes(paidIndexes, [
    ...skips,
    ...cancelledIndexes,
  ]);
  const unpaidIndexes = hasEnded({ schedule, payments })
    ? []
    : invertRanges(closedIndexes, series.length);

  return {
    schedule,
    overrides,
    payments,
    series,
    paidIndexes,
    skippedIndexes: addIndexes([], skips),
    unpaidIndexes,
    unpaidLowerBound: getUnpaidLowerBound(
      series,
      unpaidIndexes,
      movedDateByIndex,
    ),
    amountByIndex,
    movedDateByIndex,
    indexByOrphanDate,
    estimatedAmountMinor: estimateAmount(schedule, payments),
  };
}

/** The ledger of a schedule that is not saved yet, for previews. */
export function buildDraftLedger(draft: Draft<Schedule>): Ledger {
  const schedule = { ...draft, updatedAt: LOWEST_TIMESTAMP };
  return buildLedger(schedule, [], EMPTY_PAYMENT_SUMMARY);
}

/** True when the occurrence at `index` is paid or skipped. */
export function isSettled(ledger: Ledger, index: number): boolean {
  return (
    hasIndex(ledger.paidIndexes, index) ||
    hasIndex(ledger.skippedIndexes, index)
  );
}

/** The index of the last paid or skipped occurrence; -1 when there is none. */
export function getLastSettledIndex(ledger: Ledger): number {
  return Math.max(
    getLastIndex(ledger.paidIndexes),
    getLastIndex(ledger.skippedIndexes),
  );
}

/** The day after the last paid or skipped occurrence. A pause or a date change cannot start earlier. */
export function getEarliestChangeDate(ledger: Ledger): LocalDate {
  const index = getLastSettledIndex(ledger);
  return index === -1
    ? MIN_DATE
    : addDays(getSeriesDate(ledger.series, index), 1);
}

/** The payment that settles each index. A down payment, a payoff and an unmatched orphan settle none. */
export function mapPaymentsByIndex(
  ledger: Ledger,
  payments: readonly Transaction[],
): Map<number, Transaction> {
  const paymentByIndex = new Map<number, Transaction>();
  for (const payment of payments) {
    if (payment.occurrenceDate === null) continue;
    const index =
      ledger.indexByOrphanDate.get(payment.occurrenceDate) ??
      findSeriesIndex(ledger.series, payment.occurrenceDate);
    if (index !== null) paymentByIndex.set(index, payment);
  }
  return paymentByIndex;
}
