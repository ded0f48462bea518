import { getCurrencyExponent } from '../currencies';
import { getDateInMonth, getMonthNumber, type LocalDate } from '../local-date';
import type { Cadence, Schedule } from '../records';
import { isOneOff } from '../schedules/descriptions';
import type { Ledger } from '../schedules/ledger';
import { getOccurrenceAt } from '../schedules/occurrences';
import {
  getDefaultEffectiveDate,
  type RevisionErrorReason,
  type ScheduleRevision,
} from '../schedules/revision';
import type { TermChange } from '../schedules/term-change';
import { getTermAt } from '../schedules/terms';
import { type CadenceInput, toCadenceInput } from './cadence-input';
import { hasFields, pickChangedFields } from './changed-fields';
import { getScheduleEnd, pickEntryDetails } from './entry-drafts';
import {
  type End,
  type EndInput,
  type Entry,
  type EntryFormValues,
  type EntryIssue,
  NO_END,
  type RepeatOption,
} from './entry-form';
import { REVISION_ERROR_MESSAGES } from './revision-messages';
import {
  buildDateChange,
  type DateChange,
  getCurrentDueDates,
  hasDateChange,
} from './term-edit';

const FIELD_BY_REASON: Record<RevisionErrorReason, EntryIssue['field']> = {
  lockedByPayments: 'amount',
  totalTooSmall: 'amount',
  laterOccurrenceSettled: 'effectiveDate',
  firstDateTooEarly: 'date',
  endTooEarly: 'end',
  paymentCountTooSmall: 'end',
};

function getRepeatOption(schedule: Schedule, cadence: Cadence): RepeatOption {
  if (isOneOff(schedule)) return 'none';
  const isCustom =
    cadence.intervalUnit === 'day' ||
    cadence.intervalCount > 1 ||
    cadence.monthDays !== null ||
    cadence.monthWeekday !== null ||
    cadence.weekendAdjustment !== 'none';
  return isCustom ? 'custom' : cadence.intervalUnit;
}

function getEnd(schedule: Schedule): End {
  const { endDate, occurrenceCount } = schedule;
  if (isOneOff(schedule)) return { endDate: null, occurrenceCount: null };
  // The form holds one kind of end.
  return {
    endDate: occurrenceCount === null ? endDate : null,
    occurrenceCount,
  };
}

function toEndInput({ endDate, occurrenceCount }: End): EndInput {
  if (occurrenceCount !== null) {
    return { ...NO_END, type: 'count', count: String(occurrenceCount) };
  }
  return endDate ? { ...NO_END, type: 'date', date: endDate } : NO_END;
}

/** The bill as its editor opens: the term of the next payment, which need not be the latest term. */
export function getBillEntry(ledger: Ledger, today: LocalDate): Entry {
  const { schedule } = ledger;
  const { reminderEnabled, reminderDaysBefore, advanceNoticeDays } = schedule;
  const { date, cadence } = getCurrentDueDates(ledger, today);
  const term = getTermAt(
    schedule,
    getDefaultEffectiveDate(ledger, today, false),
  );
  // A one-off's only occurrence is the bill itself, also after "Change this one".
  const oneOff = isOneOff(schedule) ? getOccurrenceAt(ledger, 0, today) : null;
  return {
    ...pickEntryDetails(schedule),
    amountMinor: oneOff?.amountMinor ?? term.amountMinor,
    isCategoryChosen: true,
    date: oneOff?.date ?? date,
    repeat: getRepeatOption(schedule, cadence),
    cadence,
    end: getEnd(schedule),
    isPaid: false,
    reminder: { reminderEnabled, reminderDaysBefore, advanceNoticeDays },
    isAutopay: schedule.autopayStartDate !== null,
    isAmountEstimated: schedule.isAmountEstimated,
    effectiveDate: null,
    replacesLaterAmounts: false,
  };
}

export function toEntryValues(
  { amountMinor, cadence, end, ...fields }: Entry,
  formatAmountInput: (amountMinor: number, currency: string) => string,
): EntryFormValues {
  return {
    ...fields,
    amount: formatAmountInput(amountMinor, fields.currency),
    cadence: toCadenceInput(cadence),
    end: toEndInput(end),
  };
}

/** A bill on the last day that is moved to the 15th is due on the 15th from then on. */
export function alignCadenceWithDate(
  cadence: CadenceInput,
  date: LocalDate,
): CadenceInput {
  const [day, secondDay] = cadence.monthDays ?? [];
  if (day === undefined || secondDay !== undefined) return cadence;
  return getDateInMonth(getMonthNumber(date), day) === date
    ? cadence
    : { ...cadence, monthDays: null };
}

/** Compares face values, because a change of currency keeps them: 30.00 USD becomes 30 JPY. */
function hasAmountChange(original: Entry, edited: Entry): boolean {
  return (
    original.amountMinor * 10 ** getCurrencyExponent(edited.currency) !==
    edited.amountMinor * 10 ** getCurrencyExponent(original.currency)
  );
}

function buildTermChange(
  ledger: Ledger,
  original: Entry,
  edited: Entry,
  today: LocalDate,
): TermChange | undefined {
  const changesAmount =
    edited.replacesLaterAmounts || hasAmountChange(original, edited);
  const wasOneOff = original.repeat === 'none';
  // A one-off repeats from the date shown, which a move can have changed.
  const startsRepeating = wasOneOff && edited.repeat !== 'none';
  const changesDates = startsRepeating || hasDateChange(original, edited);
  if (!changesAmount && !changesDates) return undefined;

  const effectiveDate =
    edited.effectiveDate ??
    getDefaultEffectiveDate(ledger, today, changesDates);
  const dateChange: DateChange =
    wasOneOff && changesDates
      ? { firstDate: edited.date, cadence: edited.cadence }
      : buildDateChange(ledger, original, edited, effectiveDate, today);
  return {
    effectiveDate,
    ...(changesAmount && { amountMinor: edited.amountMinor }),
    ...dateChange,
  };
}

function pickBillDetails(
  entry: Entry,
): NonNullable<ScheduleRevision['details']> {
  return {
    ...pickEntryDetails(entry),
    ...entry.reminder,
    isAmountEstimated: entry.isAmountEstimated,
  };
}

/** Holds only what differs from `original`, so it keeps what another device changed while the editor was open. */
export function buildBillRevision(
  ledger: Ledger,
  original: Entry,
  edited: Entry,
  today: LocalDate,
): ScheduleRevision {
  const end = getScheduleEnd(edited);
  const changesEnd = hasFields(
    pickChangedFields(getScheduleEnd(original), end),
  );
  return {
    details: {
      ...pickChangedFields(pickBillDetails(original), pickBillDetails(edited)),
      ...(changesEnd && end),
      ...(edited.isAutopay !== original.isAutopay && {
        autopayStartDate: edited.isAutopay ? today : null,
      }),
    },
    terms: buildTermChange(ledger, original, edited, today),
  };
}

export function isEmptyRevision({
  details = {},
  terms,
}: ScheduleRevision): boolean {
  return !terms && !hasFields(details);
}

export function getRevisionIssue(
  reason: RevisionErrorReason,
  { repeat }: Entry,
): EntryIssue {
  const field = FIELD_BY_REASON[reason];
  return {
    // A one-off shows neither "Ends" nor "Applies from".
    field: repeat === 'none' && field !== 'amount' ? 'date' : field,
    message: REVISION_ERROR_MESSAGES[reason],
  };
}
