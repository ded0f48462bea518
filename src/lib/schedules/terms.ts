import { type LocalDate, MAX_DATE, MIN_DATE } from '../local-date';
import type { Draft, Schedule, Term } from '../records';
import { createDateSequence } from '../recurrence';

/** A term and the dates `[from, until)` to which it applies. */
export type TermWindow = { term: Term; from: LocalDate; until: LocalDate };

type TermFields = Term & Pick<Schedule, 'previousTerms'>;

function pickTerm(source: Term): Term {
  return {
    startDate: source.startDate,
    amountMinor: source.amountMinor,
    intervalUnit: source.intervalUnit,
    intervalCount: source.intervalCount,
    monthDays: source.monthDays,
    monthWeekday: source.monthWeekday,
    weekendAdjustment: source.weekendAdjustment,
  };
}

/** True when both terms generate the same dates. */
export function hasSamePattern(left: Term, right: Term): boolean {
  return (
    left.startDate === right.startDate &&
    hasSameFrequency(left, right) &&
    String(left.monthDays) === String(right.monthDays) &&
    left.monthWeekday?.ordinal === right.monthWeekday?.ordinal &&
    left.monthWeekday?.weekday === right.monthWeekday?.weekday
  );
}

/** True when both terms fall due equally often, whatever the day. */
export function hasSameFrequency(left: Term, right: Term): boolean {
  return (
    left.intervalUnit === right.intervalUnit &&
    left.intervalCount === right.intervalCount &&
    (left.monthDays?.length ?? 1) === (right.monthDays?.length ?? 1)
  );
}

/** Every term, oldest first, covering all dates. Pauses are not cut out. */
export function listTermWindows(schedule: Draft<Schedule>): TermWindow[] {
  const { previousTerms } = schedule;
  return [...previousTerms, schedule].map((source, index) => ({
    term: pickTerm(source),
    from: previousTerms[index - 1]?.until ?? MIN_DATE,
    until: previousTerms[index]?.until ?? MAX_DATE,
  }));
}

export function getTermAt(schedule: Draft<Schedule>, date: LocalDate): Term {
  return pickTerm(
    schedule.previousTerms.find(({ until }) => date < until) ?? schedule,
  );
}

export function countTermDates(
  term: Term,
  from: LocalDate,
  until: LocalDate,
): number {
  const sequence = createDateSequence(term);
  return sequence.countDatesBefore(until) - sequence.countDatesBefore(from);
}

/** True when `nextTerm` can take over `window` with no visible difference. */
function isRedundantWindow(window: TermWindow, nextTerm: Term): boolean {
  const { term, from, until } = window;
  const isSameTerm =
    hasSamePattern(term, nextTerm) &&
    term.amountMinor === nextTerm.amountMinor &&
    term.weekendAdjustment === nextTerm.weekendAdjustment;
  return (
    isSameTerm ||
    (countTermDates(term, from, until) === 0 &&
      countTermDates(nextTerm, from, until) === 0)
  );
}

/** The inverse of `listTermWindows`, for contiguous `windows`. Drops those that have no effect. */
export function buildTermFields(windows: readonly TermWindow[]): TermFields {
  const keptWindows: TermWindow[] = [];
  for (const window of [...windows].reverse()) {
    const nextTerm = keptWindows[0]?.term;
    if (!nextTerm || !isRedundantWindow(window, nextTerm)) {
      keptWindows.unshift(window);
    }
  }
  const latestWindow = keptWindows.pop()!;
  return {
    ...latestWindow.term,
    previousTerms: keptWindows.map(({ term, until }) => ({ ...term, until })),
  };
}
