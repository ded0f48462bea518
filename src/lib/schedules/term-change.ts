import {
  getDayOfMonth,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
  MAX_DATE,
} from '../local-date';
import type { Cadence, Schedule, Term } from '../records';
import { createDateSequence, isMonthBased } from '../recurrence';
import {
  buildTermFields,
  countTermDates,
  hasSameFrequency,
  hasSamePattern,
  listTermWindows,
  type TermWindow,
} from './terms';

/** Holds only the fields that the edit changes. */
export type TermChange = {
  /** "Applies from": the `occurrenceDate` of the first occurrence affected. */
  effectiveDate: LocalDate;
  amountMinor?: number;
  /** The new date of the occurrence at `effectiveDate`. The later ones follow it. */
  firstDate?: LocalDate;
  cadence?: Partial<Cadence>;
};

export function isDateChange({ firstDate, cadence }: TermChange): boolean {
  return firstDate !== undefined || Object.keys(cadence ?? {}).length > 0;
}

/** The term's date that is `offset` occurrences after its first on or after `from`. */
function getTermDate(term: Term, from: LocalDate, offset: number): LocalDate {
  const sequence = createDateSequence(term);
  return sequence.getDate(sequence.countDatesBefore(from) + offset);
}

/** Restarts `term` at its first date on or after `from`. A day 31 clamped to 28 February stays day 31. */
function restartTerm(term: Term, from: LocalDate): Term {
  const startDate = getTermDate(term, from, 0);
  const anchorDay = getDayOfMonth(term.startDate);
  const isClamped =
    isMonthBased(term) &&
    !term.monthDays &&
    !term.monthWeekday &&
    getDayOfMonth(startDate) !== anchorDay;
  return {
    ...term,
    startDate,
    monthDays: isClamped ? [anchorDay] : term.monthDays,
  };
}

function applyCadence(term: Term, cadence: Partial<Cadence> = {}): Term {
  const changedTerm = { ...term, ...cadence };
  if (!isMonthBased(changedTerm)) {
    return { ...changedTerm, monthDays: null, monthWeekday: null };
  }
  if (cadence.monthDays) return { ...changedTerm, monthWeekday: null };
  if (cadence.monthWeekday) return { ...changedTerm, monthDays: null };
  return changedTerm;
}

/** A picked date replaces a single day of the month, which would otherwise override it. */
function moveTermStart(term: Term, startDate: LocalDate): Term {
  const monthDays = term.monthDays?.length === 1 ? null : term.monthDays;
  return { ...term, startDate, monthDays };
}

function changeFirstWindow(window: TermWindow, change: TermChange): TermWindow {
  const { effectiveDate, firstDate, cadence } = change;
  const startedTerm = firstDate
    ? moveTermStart(window.term, firstDate)
    : restartTerm(window.term, effectiveDate);
  return {
    term: applyCadence(startedTerm, cadence),
    from: getEarlierDate(effectiveDate, firstDate ?? effectiveDate),
    until: window.until,
  };
}

/** Applies the change to a later `window`, given the window before it, as it was and as it is now. */
function changeLaterWindow(
  window: TermWindow,
  previous: TermWindow,
  changedPrevious: TermWindow,
  { firstDate, cadence }: TermChange,
): TermWindow {
  const { term, until } = window;
  const keepsFrequency = hasSameFrequency(previous.term, changedPrevious.term);
  const ownFrom = getLaterDate(window.from, changedPrevious.from);
  // A price that rose with June's bill still rises with June's bill, whichever day that now is.
  const from = keepsFrequency
    ? getTermDate(
        changedPrevious.term,
        changedPrevious.from,
        countTermDates(previous.term, previous.from, previous.until),
      )
    : ownFrom;

  // A new frequency replaces planned dates, which would otherwise restart the interval. A new day replaces a planned day.
  const inheritsPattern =
    !keepsFrequency ||
    hasSamePattern(previous.term, term) ||
    (firstDate !== undefined && hasSameFrequency(previous.term, term));
  if (inheritsPattern) {
    const { amountMinor, weekendAdjustment } = term;
    const inherited = {
      ...changedPrevious.term,
      amountMinor,
      weekendAdjustment,
    };
    return { term: applyCadence(inherited, cadence), from, until };
  }
  if (firstDate !== undefined) {
    return {
      term: applyCadence(moveTermStart(term, from), cadence),
      from,
      until,
    };
  }
  const restarted = restartTerm(term, window.from);
  return { term: applyCadence(restarted, cadence), from: ownFrom, until };
}

function changeDates(windows: TermWindow[], change: TermChange): TermWindow[] {
  const changedWindows: TermWindow[] = [];
  windows.forEach((window, index) => {
    const previous = windows[index - 1];
    const changedPrevious = changedWindows[index - 1];
    changedWindows.push(
      previous && changedPrevious
        ? changeLaterWindow(window, previous, changedPrevious, change)
        : changeFirstWindow(window, change),
    );
  });
  return changedWindows.map((window, index) => ({
    ...window,
    until: changedWindows[index + 1]?.from ?? MAX_DATE,
  }));
}

/** Applies only the changed fields to every term from `effectiveDate`. Earlier dates and amounts stay. */
export function applyTermChange(
  schedule: Schedule,
  change: TermChange,
): Schedule {
  const { effectiveDate, amountMinor } = change;
  const windows = listTermWindows(schedule);

  const affectedWindows = windows
    .filter(({ until }) => until > effectiveDate)
    .map(({ term, from, until }) => ({
      term: { ...term, amountMinor: amountMinor ?? term.amountMinor },
      from: getLaterDate(from, effectiveDate),
      until,
    }));
  const changedWindows = isDateChange(change)
    ? changeDates(affectedWindows, change)
    : affectedWindows;

  const boundary = changedWindows[0]!.from;
  const keptWindows = windows
    .filter(({ from }) => from < boundary)
    .map((window) => ({
      ...window,
      until: getEarlierDate(window.until, boundary),
    }));
  return {
    ...schedule,
    ...buildTermFields([...keptWindows, ...changedWindows]),
  };
}
