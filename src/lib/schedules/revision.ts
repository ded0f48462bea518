import { type CurrencyCode, getCurrencyExponent } from '../currencies';
import { addDays, getLaterDate, type LocalDate, MIN_DATE } from '../local-date';
import type {
  Draft,
  OccurrenceOverride,
  Schedule,
  Transaction,
} from '../records';
import { isOneOff } from './descriptions';
import { buildOverrideDraft } from './drafts';
import { clipRanges, getLastIndex } from './index-ranges';
import {
  type InstallmentChange,
  type InstallmentErrorReason,
  resplitInstallments,
} from './installments';
import { buildLedger, getLastSettledIndex, type Ledger } from './ledger';
import { getEarliestPauseDate } from './pauses';
import { addPaymentsToSummary, EMPTY_PAYMENT_SUMMARY } from './payment-summary';
import { findNextUnpaidOccurrence } from './schedule-progress';
import {
  buildSeries,
  countSeriesDatesBefore,
  findSeriesIndex,
  getSeriesDate,
} from './series';
import { applyTermChange, isDateChange, type TermChange } from './term-change';
import { getTermAt, hasSameFrequency } from './terms';

/** Holds only what the edit changes. */
export type ScheduleRevision = {
  /** These apply to the whole schedule. A plan's count changes through `installments`. */
  details?: Partial<
    Pick<
      Schedule,
      | 'name'
      | 'kind'
      | 'currency'
      | 'categoryId'
      | 'note'
      | 'endDate'
      | 'occurrenceCount'
      | 'reminderEnabled'
      | 'reminderDaysBefore'
      | 'advanceNoticeDays'
      | 'autopayStartDate'
      | 'isAmountEstimated'
      | 'principalMinor'
    >
  >;
  terms?: TermChange;
  installments?: InstallmentChange;
};

export type RevisionErrorReason =
  | InstallmentErrorReason
  /** The currency and the kind are locked once the schedule has a payment. */
  | 'lockedByPayments'
  /** A date change cannot start before the last paid or skipped occurrence. */
  | 'laterOccurrenceSettled'
  /** `firstDate` is not after the occurrence that precedes `effectiveDate`. */
  | 'firstDateTooEarly'
  /** The end would drop a paid or skipped occurrence, or leave none at all. */
  | 'endTooEarly';

/** `ledger` is the state after the edit, so an editor can preview it. */
export type RevisionResult =
  { ok: true; ledger: Ledger } | { ok: false; reason: RevisionErrorReason };

/** The first unpaid occurrence from today that the edit may start at. */
export function getDefaultEffectiveDate(
  ledger: Ledger,
  today: LocalDate,
  changesDates: boolean,
): LocalDate {
  const earliestDate = changesDates ? getEarliestPauseDate(ledger) : MIN_DATE;
  let next = findNextUnpaidOccurrence(ledger, today, today);
  while (next && next.occurrenceDate < earliestDate) {
    next = findNextUnpaidOccurrence(ledger, addDays(next.date, 1), today);
  }
  if (next) return next.occurrenceDate;

  // The next occurrence is beyond the projection, or the schedule is paused, or all that remains is overdue.
  const { schedule, series, unpaidIndexes } = ledger;
  const isPaused = schedule.pauses.some(({ until }) => until === null);
  const startIndex = countSeriesDatesBefore(
    series,
    getLaterDate(today, earliestDate),
  );
  const index =
    clipRanges(unpaidIndexes, startIndex, Infinity)[0]?.[0] ??
    getLastIndex(unpaidIndexes);
  const fallbackDate =
    isPaused || index === -1 ? today : getSeriesDate(series, index);
  return getLaterDate(fallbackDate, earliestDate);
}

/** The earliest `firstDate` for a date change at `effectiveDate`: the day after the preceding occurrence. */
export function getEarliestFirstDate(
  { series }: Ledger,
  effectiveDate: LocalDate,
): LocalDate {
  const previousIndex = countSeriesDatesBefore(series, effectiveDate) - 1;
  return previousIndex === -1
    ? MIN_DATE
    : addDays(getSeriesDate(series, previousIndex), 1);
}

/** Keeps each amount's face value when the exponent changes: 30.00 USD becomes 30 JPY. */
function changeCurrency(ledger: Ledger, currency: CurrencyCode): Ledger {
  const { schedule } = ledger;
  const factor =
    10 **
    (getCurrencyExponent(currency) - getCurrencyExponent(schedule.currency));
  const rescaleAmount = (amountMinor: number): number =>
    amountMinor && Math.max(1, Math.round(amountMinor * factor));
  const amounts = schedule.installmentAmountsMinor?.map(rescaleAmount) ?? null;

  const changedSchedule = {
    ...schedule,
    currency,
    amountMinor: rescaleAmount(schedule.amountMinor),
    totalMinor: amounts?.reduce((total, amount) => total + amount) ?? null,
    installmentAmountsMinor: amounts,
    previousTerms: schedule.previousTerms.map((term) => ({
      ...term,
      amountMinor: rescaleAmount(term.amountMinor),
    })),
  };
  const overrides = ledger.overrides.map((override) => ({
    ...override,
    amountMinor: override.amountMinor && rescaleAmount(override.amountMinor),
  }));
  return buildLedger(changedSchedule, overrides, ledger.payments);
}

/** Moves the end date with the day, so that the last month is neither lost nor doubled. */
function preserveLength(schedule: Schedule, length: number): Schedule {
  if (schedule.endDate === null || length === 0) return schedule;
  if (buildSeries(schedule).length === length) return schedule;

  const endlessSeries = buildSeries({ ...schedule, endDate: null });
  return endlessSeries.length > length
    ? { ...schedule, endDate: getSeriesDate(endlessSeries, length - 1) }
    : schedule;
}

/** Gives each override from `effectiveDate` the new date of its occurrence. */
function followDateChange(
  ledger: Ledger,
  schedule: Schedule,
  effectiveDate: LocalDate,
): OccurrenceOverride[] {
  const series = buildSeries(schedule);
  return ledger.overrides.flatMap((override) => {
    if (override.occurrenceDate < effectiveDate) return [override];
    const index = findSeriesIndex(ledger.series, override.occurrenceDate);
    if (index === null || index >= series.length) return [];

    const date = getSeriesDate(series, index);
    const draft: Draft<OccurrenceOverride> = buildOverrideDraft(
      schedule.id,
      date,
      override.action,
      override,
    );
    return [{ ...override, ...draft }];
  });
}

function changeTerms(ledger: Ledger, change: TermChange): RevisionResult {
  const { effectiveDate, firstDate } = change;
  const changesDates = isDateChange(change);
  if (changesDates && effectiveDate < getEarliestPauseDate(ledger)) {
    return { ok: false, reason: 'laterOccurrenceSettled' };
  }
  if (firstDate && firstDate < getEarliestFirstDate(ledger, effectiveDate)) {
    return { ok: false, reason: 'firstDateTooEarly' };
  }

  let schedule = applyTermChange(ledger.schedule, change);
  let { overrides } = ledger;
  const previousTerm = getTermAt(ledger.schedule, effectiveDate);
  const changedTerm = getTermAt(schedule, effectiveDate);
  if (changesDates && hasSameFrequency(previousTerm, changedTerm)) {
    schedule = preserveLength(schedule, ledger.series.length);
    overrides = followDateChange(ledger, schedule, effectiveDate);
  }
  // A one-off's only occurrence is the bill itself, so the edit replaces "Change this one".
  if (isOneOff(ledger.schedule)) {
    overrides = overrides.filter(
      ({ action }) =>
        !(action === 'amountChange' && change.amountMinor !== undefined) &&
        !(action === 'move' && firstDate !== undefined),
    );
  }
  return {
    ok: true,
    ledger: buildLedger(schedule, overrides, ledger.payments),
  };
}

/** Computes an edit without saving it. `payments` are the schedule's transactions; no edit changes them. */
export function reviseSchedule(
  originalLedger: Ledger,
  payments: readonly Transaction[],
  { details = {}, terms, installments }: ScheduleRevision,
  today: LocalDate,
): RevisionResult {
  const original = originalLedger.schedule;
  const { currency = original.currency, kind = original.kind } = details;
  const changesUnit = currency !== original.currency || kind !== original.kind;
  if (changesUnit && payments.length > 0) {
    return { ok: false, reason: 'lockedByPayments' };
  }

  let ledger =
    currency === original.currency
      ? originalLedger
      : changeCurrency(originalLedger, currency);
  if (terms) {
    const result = changeTerms(ledger, terms);
    if (!result.ok) return result;
    ledger = result.ledger;
  }

  let { schedule } = ledger;
  if (installments) {
    const result = resplitInstallments(ledger, payments, installments, today);
    if (!result.ok) return result;
    schedule = result.schedule;
  }
  schedule = { ...schedule, ...details };

  const summary = addPaymentsToSummary(
    EMPTY_PAYMENT_SUMMARY,
    schedule,
    payments,
  );
  const revisedLedger = buildLedger(schedule, ledger.overrides, summary);
  const minimumLength = Math.min(
    Math.max(getLastSettledIndex(originalLedger) + 1, 1),
    originalLedger.series.length,
  );
  return revisedLedger.series.length < minimumLength
    ? { ok: false, reason: 'endTooEarly' }
    : { ok: true, ledger: revisedLedger };
}
