import {
  addDays,
  addMonths,
  ALL_DATES,
  countDaysBetween,
  getDateInMonth,
  getDayOfMonth,
  getEarlierDate,
  getLaterDate,
  getMonthNumber,
  getMonthRange,
  type LocalDate,
  MIN_DATE,
} from '../local-date';
import type { Cadence, Term } from '../records';
import { createDateSequence, isMonthBased } from '../recurrence';
import { getEarliestChangeDate, type Ledger } from '../schedules/ledger';
import {
  listUnpaidOccurrences,
  type Occurrence,
} from '../schedules/occurrences';
import {
  getDefaultEffectiveDate,
  getEarliestFirstDate,
} from '../schedules/revision';
import { findSeriesIndex } from '../schedules/series';
import type { TermChange } from '../schedules/term-change';
import { getTermAt } from '../schedules/terms';
import { hasFields, pickChangedFields } from './changed-fields';

/** The dates of a schedule as an editor shows them: one due date, and how it repeats. */
export type DueDates = { date: LocalDate; cadence: Cadence };

export type DateChange = Pick<TermChange, 'firstDate' | 'cadence'>;

function getFirstDateFrom({ date, cadence }: DueDates, from = date): LocalDate {
  const sequence = createDateSequence({ ...cadence, startDate: date });
  return sequence.getDate(sequence.countDatesBefore(from));
}

/** The next date that can still change, with the cadence in effect then. A later term may differ. */
export function getCurrentDueDates(ledger: Ledger, today: LocalDate): DueDates {
  const effectiveDate = getDefaultEffectiveDate(ledger, today, true);
  const { startDate, amountMinor, ...cadence } = getTermAt(
    ledger.schedule,
    effectiveDate,
  );
  const date = getFirstDateFrom({ date: startDate, cadence }, effectiveDate);
  return { date, cadence };
}

export function hasDateChange(original: DueDates, edited: DueDates): boolean {
  return (
    original.date !== edited.date ||
    hasFields(pickChangedFields(original.cadence, edited.cadence))
  );
}

/** The choices for "Applies from". */
export function listEffectiveOccurrences(
  ledger: Ledger,
  today: LocalDate,
  changesDates: boolean,
): Occurrence[] {
  const earliestDate = changesDates ? getEarliestChangeDate(ledger) : MIN_DATE;
  return listUnpaidOccurrences(ledger, ALL_DATES, today).filter(
    ({ occurrenceDate }) => occurrenceDate >= earliestDate,
  );
}

/** Moves the occurrence at `effectiveDate` as the person moved the one shown: 1 to 15 February moves 1 to 15 June. */
function transferMove(
  original: DueDates,
  edited: DueDates,
  effectiveDate: LocalDate,
): DueDates {
  const { date, cadence } = edited;
  if (!isMonthBased(original.cadence)) {
    const dayCount = countDaysBetween(original.date, effectiveDate);
    return { date: addDays(date, dayCount), cadence };
  }

  const monthCount =
    getMonthNumber(effectiveDate) - getMonthNumber(original.date);
  const movedDate = addMonths(date, monthCount);
  const losesAnchorDay =
    isMonthBased(cadence) &&
    !cadence.monthDays &&
    !cadence.monthWeekday &&
    getDayOfMonth(movedDate) !== getDayOfMonth(date);
  return {
    date: movedDate,
    cadence: losesAnchorDay
      ? { ...cadence, monthDays: [getDayOfMonth(date)] }
      : cadence,
  };
}

/** The first date of new days of the month. It stays in the month of `effectiveDate`, which would otherwise be lost when the new day is earlier. */
function findFirstPatternDate(
  ledger: Ledger,
  cadence: Cadence,
  effectiveDate: LocalDate,
  today: LocalDate,
): LocalDate {
  // Twice a month, the first payment takes the new first day and the second the new second day.
  const oldDays = getTermAt(ledger.schedule, effectiveDate).monthDays;
  if (oldDays?.length === 2 && cadence.monthDays?.length === 2) {
    const slot = getDayOfMonth(effectiveDate) > Math.min(...oldDays) ? 1 : 0;
    return getLaterDate(
      getDateInMonth(getMonthNumber(effectiveDate), cadence.monthDays[slot]!),
      getEarliestFirstDate(ledger, effectiveDate),
    );
  }

  let date = getLaterDate(
    getMonthRange(effectiveDate).from,
    getEarliestFirstDate(ledger, effectiveDate),
  );
  // An added second day must not become overdue at once.
  if (cadence.monthDays?.length === 2) {
    date = getLaterDate(date, getEarlierDate(today, effectiveDate));
  }
  return getFirstDateFrom({ date, cadence });
}

/** The unit and the count change together: "Yearly" over a planned "Every 3 months" is not every 3 years. */
function pickCadenceChange(
  original: Cadence,
  edited: Cadence,
): Partial<Cadence> {
  const change = pickChangedFields(original, edited);
  const { intervalUnit, intervalCount } = edited;
  return 'intervalUnit' in change || 'intervalCount' in change
    ? { ...change, intervalUnit, intervalCount }
    : change;
}

/** Puts the first changed occurrence, which is under `term`, on `moved.date`. */
function buildMove(
  moved: DueDates,
  cadence: Partial<Cadence>,
  term: Term,
): DateChange {
  const { monthDays, monthWeekday } = moved.cadence;
  const monthStart = getMonthRange(moved.date).from;
  return {
    // A weekday selects its own day, so the picked date only selects the month.
    firstDate: monthWeekday
      ? getFirstDateFrom({ ...moved, date: monthStart })
      : moved.date,
    cadence: {
      ...cadence,
      // `firstDate` replaces a single day of the month unless the change names it.
      ...(monthDays?.length === 1 && { monthDays }),
      // A later term can have a weekday that the form does not show.
      ...(term.monthWeekday && { monthWeekday }),
    },
  };
}

/** The date fields of a `TermChange` at `effectiveDate`. Empty when `edited` equals `original`. */
export function buildDateChange(
  ledger: Ledger,
  original: DueDates,
  edited: DueDates,
  effectiveDate: LocalDate,
  today: LocalDate,
): DateChange {
  if (!hasDateChange(original, edited)) return {};

  const cadence = pickCadenceChange(original.cadence, edited.cadence);
  if (edited.date !== original.date) {
    // With no dated occurrence, as in a pause, the shown date is the one that moves.
    const isOccurrence = findSeriesIndex(ledger.series, effectiveDate) !== null;
    const moved = isOccurrence
      ? transferMove(original, edited, effectiveDate)
      : edited;
    return buildMove(moved, cadence, getTermAt(ledger.schedule, effectiveDate));
  }
  if (cadence.monthDays || cadence.monthWeekday) {
    return {
      firstDate: findFirstPatternDate(
        ledger,
        edited.cadence,
        effectiveDate,
        today,
      ),
      cadence,
    };
  }
  return { cadence };
}
