import { createKeySequencer, getContentKey } from '../csv-import/import-key';
import { countDaysBetween, type LocalDate } from '../local-date';
import { derivePaymentId, deriveScheduleId } from '../record-ids';
import type { Draft, Schedule, Transaction } from '../records';
import { getIntervalStep, isMonthBased } from '../recurrence';
import { markAsEdited } from './drafts';
import { findNearestIndex } from './ledger';
import { buildSeries, getSeriesDate } from './series';

const MAX_EARLY_DAY_COUNT = 7;

/** Derived, so that two devices make one schedule. A second conversion takes `draftId`, or it would inherit the first one's payments. */
function getConvertedScheduleId(
  transaction: Transaction,
  draftId: string,
): string {
  const derivedId = deriveScheduleId(transaction.id);
  return transaction.scheduleId === derivedId ? draftId : derivedId;
}

/** A plan replaces `transaction`, so it takes over the key by which an import recognises that purchase. */
export function buildConvertedSchedule(
  transaction: Transaction,
  draft: Draft<Schedule>,
): Draft<Schedule> {
  const id = getConvertedScheduleId(transaction, draft.id);
  if (draft.type === 'recurring') return { ...draft, id };

  const addOrdinal = createKeySequencer();
  const importKey =
    transaction.importKey ?? addOrdinal(getContentKey(transaction));
  return { ...draft, id, importKey };
}

/** False for a payment so far ahead of the start that it belongs to the period before. */
function canSettleOccurrence(
  schedule: Draft<Schedule>,
  date: LocalDate,
): boolean {
  const earlyDayCount = countDaysBetween(date, schedule.startDate);
  return (
    earlyDayCount <= MAX_EARLY_DAY_COUNT &&
    (isMonthBased(schedule) || earlyDayCount < getIntervalStep(schedule) / 2)
  );
}

/** Makes `transaction` a payment of the bill, which settles the nearest occurrence if it can. */
export function linkTransaction(
  transaction: Transaction,
  schedule: Draft<Schedule>,
): Draft<Transaction> {
  const series = buildSeries(schedule);
  const index = canSettleOccurrence(schedule, transaction.date)
    ? findNearestIndex(schedule, series, transaction.date, () => true)
    : null;
  const occurrenceDate = index === null ? null : getSeriesDate(series, index);
  return {
    ...markAsEdited(transaction),
    id: occurrenceDate
      ? derivePaymentId(schedule.id, occurrenceDate)
      : transaction.id,
    scheduleId: schedule.id,
    occurrenceDate,
    role: null,
  };
}
