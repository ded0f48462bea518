import { addDays, getLaterDate, type LocalDate, MIN_DATE } from '../local-date';
import type { OccurrenceOverride, Schedule, Transaction } from '../records';
import { changeCurrency } from './currency-change';
import { isOneOff } from './descriptions';
import { buildOverrideDraft } from './drafts';
import { clipRanges, getLastIndex } from './index-ranges';
import {
  type InstallmentChange,
  type InstallmentErrorReason,
  resplitInstallments,
} from './installments';
import {
  buildLedger,
  getEarliestChangeDate,
  getLastSettledIndex,
  type Ledger,
} from './ledger';
import { countScheduledBefore, getShownDate } from './occurrences';
import { addPaymentsToSummary, EMPTY_PAYMENT_SUMMARY } from './payment-summary';
import {
  buildUnboundedSeries,
  countSeriesDatesBefore,
  findSeriesIndex,
  getSeriesDate,
  hasOpenPause,
  type Series,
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

/** The first unpaid occurrence from today that the edit may start at, in series order. */
export function getDefaultEffectiveDate(
  ledger: Ledger,
  today: LocalDate,
  changesDates: boolean,
): LocalDate {
  const { schedule, series, unpaidIndexes } = ledger;
  const earliestDate = changesDates ? getEarliestChangeDate(ledger) : MIN_DATE;
  // Only the latest past occurrence counts as upcoming when it is postponed: an edit from an earlier one would change those after it.
  const startIndex = Math.max(
    countScheduledBefore(ledger, today) - 1,
    countSeriesDatesBefore(series, earliestDate),
  );
  for (const [start, end] of clipRanges(unpaidIndexes, startIndex, Infinity)) {
    for (let index = start; index < end; index += 1) {
      if (getShownDate(ledger, index) >= today)
        return getSeriesDate(series, index);
    }
  }

  // The schedule is paused or finished, or all that remains is overdue.
  const lastIndex = getLastIndex(unpaidIndexes);
  const fallbackDate =
    hasOpenPause(schedule) || lastIndex === -1
      ? today
      : getSeriesDate(series, lastIndex);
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

/** Moves `endDate` with the day, so that the last month is neither lost nor doubled. */
function remapEndDate(
  endDate: LocalDate | null,
  oldSeries: Series,
  newSeries: Series,
): LocalDate | null {
  if (endDate === null) return null;
  const oldCount = countSeriesDatesBefore(oldSeries, addDays(endDate, 1));
  const newCount = countSeriesDatesBefore(newSeries, addDays(endDate, 1));
  return oldCount === newCount || oldCount === 0 || oldCount > newSeries.length
    ? endDate
    : getSeriesDate(newSeries, oldCount - 1);
}

/** Gives `override` the new date of its occurrence. Null when it has no occurrence. */
function remapOverride(
  override: OccurrenceOverride,
  oldSeries: Series,
  newSeries: Series,
): OccurrenceOverride | null {
  const { scheduleId, occurrenceDate, action, updatedAt } = override;
  const index = findSeriesIndex(oldSeries, occurrenceDate);
  if (index === null || index >= newSeries.length) return null;

  const date = getSeriesDate(newSeries, index);
  return {
    ...buildOverrideDraft(scheduleId, date, action, override),
    updatedAt,
  };
}

function changeTerms(ledger: Ledger, change: TermChange): RevisionResult {
  const { effectiveDate, firstDate } = change;
  const changesDates = isDateChange(change);
  if (changesDates && effectiveDate < getEarliestChangeDate(ledger)) {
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
    // A new day can enter or leave a pause, so occurrences are paired with the pauses left out.
    const oldSeries = buildUnboundedSeries(ledger.schedule);
    const newSeries = buildUnboundedSeries(schedule);
    const endDate = remapEndDate(schedule.endDate, oldSeries, newSeries);
    schedule = { ...schedule, endDate };
    overrides = overrides.flatMap((override) =>
      override.occurrenceDate < effectiveDate
        ? override
        : (remapOverride(override, oldSeries, newSeries) ?? []),
    );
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
  const changesLockedField =
    currency !== original.currency || kind !== original.kind;
  if (changesLockedField && payments.length > 0) {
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
