import {
  addDays,
  addMonths,
  compareDates,
  type DateRange,
  getEarlierDate,
  getWeekday,
  isDateInRange,
  type LocalDate,
} from '../local-date';
import type { Schedule, Term, WeekendAdjustment } from '../records';
import { clipRanges, hasIndex, type IndexRanges } from './index-ranges';
import type { Ledger } from './ledger';
import { countSeriesDatesBefore, findSeriesIndex, getSegment } from './series';

export type OccurrenceState = 'due' | 'overdue' | 'paid' | 'skipped';

export type Occurrence = {
  schedule: Schedule;
  /** Counts from 0 across the whole schedule. */
  index: number;
  /** The identity: the rule's date, before a move or a weekend shift. */
  occurrenceDate: LocalDate;
  /** The date shown. It decides the period, the overdue state, the reminder and autopay. */
  date: LocalDate;
  /** The planned amount. A paid occurrence's transaction holds what was paid. */
  amountMinor: number;
  isEstimated: boolean;
  state: OccurrenceState;
};

type Settlement = 'unpaid' | 'paid' | 'skipped';

const PROJECTION_MONTH_COUNT = 60;

const SATURDAY = 6;
const SUNDAY = 0;

export function isOpenEnded(schedule: Schedule): boolean {
  return schedule.endDate === null && schedule.occurrenceCount === null;
}

/** The last date to which an open-ended schedule is projected. */
export function getProjectionEndDate(today: LocalDate): LocalDate {
  return addMonths(today, PROJECTION_MONTH_COUNT);
}

function shiftOffWeekend(
  date: LocalDate,
  adjustment: WeekendAdjustment,
): LocalDate {
  if (adjustment === 'none') return date;
  const weekday = getWeekday(date);
  const isEarlier = adjustment === 'previousFriday';
  if (weekday === SATURDAY) return addDays(date, isEarlier ? -1 : 2);
  if (weekday === SUNDAY) return addDays(date, isEarlier ? -2 : 1);
  return date;
}

/** The amount of the occurrence at `index`, ignoring an override. */
export function getScheduledAmount(
  { schedule, estimatedAmountMinor }: Ledger,
  term: Term,
  index: number,
): number {
  return (
    schedule.installmentAmountsMinor?.[index] ??
    estimatedAmountMinor ??
    term.amountMinor
  );
}

/** The occurrence at `index` as the rule alone gives it, before any override. */
export function getScheduledValues(
  ledger: Ledger,
  index: number,
): Pick<Occurrence, 'occurrenceDate' | 'date' | 'amountMinor'> {
  const { term, sequence, sequenceOffset } = getSegment(ledger.series, index);
  const occurrenceDate = sequence.getDate(index + sequenceOffset);
  return {
    occurrenceDate,
    date: shiftOffWeekend(occurrenceDate, term.weekendAdjustment),
    amountMinor: getScheduledAmount(ledger, term, index),
  };
}

/** The date shown for the occurrence at `index`. */
export function getShownDate(ledger: Ledger, index: number): LocalDate {
  return (
    ledger.movedDateByIndex.get(index) ?? getScheduledValues(ledger, index).date
  );
}

/** The number of occurrences whose weekend-shifted date is before `date`, ignoring moves. */
export function countScheduledBefore(ledger: Ledger, date: LocalDate): number {
  const { series } = ledger;
  let count = countSeriesDatesBefore(
    series,
    addDays(date, -series.maxShiftDays),
  );
  while (
    count < series.length &&
    getScheduledValues(ledger, count).date < date
  ) {
    count += 1;
  }
  return count;
}

function buildOccurrence(
  ledger: Ledger,
  index: number,
  settlement: Settlement,
  today: LocalDate,
): Occurrence {
  const scheduled = getScheduledValues(ledger, index);
  const date = ledger.movedDateByIndex.get(index) ?? scheduled.date;
  const changedAmountMinor = ledger.amountByIndex.get(index);
  const unpaidState = date < today ? 'overdue' : 'due';
  return {
    schedule: ledger.schedule,
    index,
    occurrenceDate: scheduled.occurrenceDate,
    date,
    amountMinor: changedAmountMinor ?? scheduled.amountMinor,
    isEstimated:
      ledger.schedule.isAmountEstimated && changedAmountMinor === undefined,
    state: settlement === 'unpaid' ? unpaidState : settlement,
  };
}

function getSettlementIndexes(
  ledger: Ledger,
  settlement: Settlement,
): IndexRanges {
  if (settlement === 'unpaid') return ledger.unpaidIndexes;
  return settlement === 'paid' ? ledger.paidIndexes : ledger.skippedIndexes;
}

/** By the date shown, then by name. */
export function compareOccurrences(
  left: Occurrence,
  right: Occurrence,
): number {
  if (left.date !== right.date) return compareDates(left.date, right.date);
  if (left.schedule === right.schedule) return left.index - right.index;
  if (left.schedule.name !== right.schedule.name) {
    return left.schedule.name < right.schedule.name ? -1 : 1;
  }
  return left.schedule.id < right.schedule.id ? -1 : 1;
}

/** The indexes whose unmoved date can be shown within `range`. */
function getCandidateBounds(
  { series }: Ledger,
  range: DateRange,
): [start: number, end: number] {
  const margin = series.maxShiftDays;
  return [
    countSeriesDatesBefore(series, addDays(range.from, -margin)),
    countSeriesDatesBefore(series, addDays(range.to, margin + 1)),
  ];
}

function listBySettlement(
  ledger: Ledger,
  settlement: Settlement,
  requestedRange: DateRange,
  today: LocalDate,
  limit: number,
): Occurrence[] {
  const indexes = getSettlementIndexes(ledger, settlement);
  if (indexes.length === 0) return [];

  const range = isOpenEnded(ledger.schedule)
    ? {
        from: requestedRange.from,
        to: getEarlierDate(requestedRange.to, getProjectionEndDate(today)),
      }
    : requestedRange;
  const occurrences: Occurrence[] = [];
  const collectIndex = (index: number): void => {
    const occurrence = buildOccurrence(ledger, index, settlement, today);
    if (isDateInRange(occurrence.date, range)) occurrences.push(occurrence);
  };

  const { movedDateByIndex } = ledger;
  const candidates = clipRanges(indexes, ...getCandidateBounds(ledger, range));
  for (const [start, end] of candidates) {
    for (let index = start; index < end; index += 1) {
      if (occurrences.length >= limit) break;
      if (!movedDateByIndex.has(index)) collectIndex(index);
    }
  }
  if (movedDateByIndex.size === 0) return occurrences;

  for (const index of movedDateByIndex.keys()) {
    if (hasIndex(indexes, index)) collectIndex(index);
  }
  return occurrences.sort(compareOccurrences).slice(0, limit);
}

/** The earliest `limit` due and overdue occurrences shown within `range`. */
export function listUnpaidOccurrences(
  ledger: Ledger,
  range: DateRange,
  today: LocalDate,
  limit = Infinity,
): Occurrence[] {
  if (range.to < ledger.unpaidLowerBound) return [];
  return listBySettlement(ledger, 'unpaid', range, today, limit);
}

export function listSkippedOccurrences(
  ledger: Ledger,
  range: DateRange,
  today: LocalDate,
): Occurrence[] {
  return listBySettlement(ledger, 'skipped', range, today, Infinity);
}

/** Occurrences in every state shown within `range`, earliest first. */
export function listOccurrences(
  ledger: Ledger,
  range: DateRange,
  today: LocalDate,
): Occurrence[] {
  return [
    ...listBySettlement(ledger, 'paid', range, today, Infinity),
    ...listSkippedOccurrences(ledger, range, today),
    ...listUnpaidOccurrences(ledger, range, today),
  ].sort(compareOccurrences);
}

/** Null when the schedule has no such occurrence, or an archive or a payoff cancelled it. */
export function getOccurrenceAt(
  ledger: Ledger,
  index: number,
  today: LocalDate,
): Occurrence | null {
  const settlement = (['unpaid', 'paid', 'skipped'] as const).find(
    (candidate) => hasIndex(getSettlementIndexes(ledger, candidate), index),
  );
  return settlement ? buildOccurrence(ledger, index, settlement, today) : null;
}

export function findOccurrence(
  ledger: Ledger,
  occurrenceDate: LocalDate,
  today: LocalDate,
): Occurrence | null {
  const index = findSeriesIndex(ledger.series, occurrenceDate);
  return index === null ? null : getOccurrenceAt(ledger, index, today);
}

export function isUnpaid({ state }: Occurrence): boolean {
  return state === 'due' || state === 'overdue';
}

/** True when autopay covers the date shown. */
export function hasAutopay({ schedule, date }: Occurrence): boolean {
  return (
    schedule.autopayStartDate !== null && date >= schedule.autopayStartDate
  );
}

/** Today, or the due date when the occurrence is overdue. */
export function getDefaultPaymentDate(
  occurrence: Occurrence,
  today: LocalDate,
): LocalDate {
  return getEarlierDate(occurrence.date, today);
}
