import {
  addDays,
  getEarlierDate,
  getLaterDate,
  type LocalDate,
  MAX_DATE,
} from '../local-date';
import type { Draft, Pause, Schedule, Term } from '../records';
import { createDateSequence, type DateSequence } from '../recurrence';
import { listTermWindows, type TermWindow } from './terms';

/** Consecutive occurrences under one term. */
export type Segment = {
  term: Term;
  sequence: DateSequence;
  firstDate: LocalDate;
  /** The series indexes `[startIndex, endIndex)`. */
  startIndex: number;
  endIndex: number;
  /** Added to a series index to get the index in `sequence`. */
  sequenceOffset: number;
};

/** Every occurrence date of a schedule, numbered from 0 across its terms and pauses. */
export type Series = {
  segments: readonly Segment[];
  length: number;
  /** How far a weekend adjustment can move a date; 0 when no term has one. */
  maxShiftDays: number;
};

const MAX_WEEKEND_SHIFT_DAYS = 2;

function subtractPauses(window: TermWindow, pauses: Pause[]): TermWindow[] {
  const windows: TermWindow[] = [];
  let from = window.from;
  for (const pause of pauses) {
    const until = getEarlierDate(pause.from, window.until);
    windows.push({ ...window, from, until });
    from = getLaterDate(from, pause.until ?? MAX_DATE);
  }
  windows.push({ ...window, from });
  return windows.filter((item) => item.from < item.until);
}

export function buildSeries(schedule: Draft<Schedule>): Series {
  const endBound = schedule.endDate ? addDays(schedule.endDate, 1) : MAX_DATE;
  const maxLength = schedule.occurrenceCount ?? Infinity;
  const windows = listTermWindows(schedule).flatMap((window) =>
    subtractPauses(window, schedule.pauses),
  );

  const segments: Segment[] = [];
  let length = 0;
  for (const { term, from, until } of windows) {
    const sequence = createDateSequence(term);
    const sequenceStart = sequence.countDatesBefore(from);
    const sequenceEnd = sequence.countDatesBefore(
      getEarlierDate(until, endBound),
    );
    const endIndex = Math.min(length + sequenceEnd - sequenceStart, maxLength);
    if (endIndex <= length) continue;

    segments.push({
      term,
      sequence,
      firstDate: sequence.getDate(sequenceStart),
      startIndex: length,
      endIndex,
      sequenceOffset: sequenceStart - length,
    });
    length = endIndex;
  }
  const hasShift = segments.some(
    ({ term }) => term.weekendAdjustment !== 'none',
  );
  return {
    segments,
    length,
    maxShiftDays: hasShift ? MAX_WEEKEND_SHIFT_DAYS : 0,
  };
}

/** The dates that the terms generate with no pause and no end. */
export function buildUnboundedSeries(schedule: Draft<Schedule>): Series {
  return buildSeries({
    ...schedule,
    pauses: [],
    endDate: null,
    occurrenceCount: null,
  });
}

export function getSegment(
  { segments, length }: Series,
  index: number,
): Segment {
  for (let position = segments.length - 1; position >= 0; position -= 1) {
    const segment = segments[position]!;
    if (index >= segment.startIndex && index < segment.endIndex) return segment;
  }
  throw new RangeError(
    `index ${index} is outside a series of length ${length}`,
  );
}

export function getSeriesDate(series: Series, index: number): LocalDate {
  const { sequence, sequenceOffset } = getSegment(series, index);
  return sequence.getDate(index + sequenceOffset);
}

export function countSeriesDatesBefore(
  { segments }: Series,
  date: LocalDate,
): number {
  for (let position = segments.length - 1; position >= 0; position -= 1) {
    const segment = segments[position]!;
    if (segment.firstDate < date) {
      const count =
        segment.sequence.countDatesBefore(date) - segment.sequenceOffset;
      return Math.min(count, segment.endIndex);
    }
  }
  return 0;
}

/** Null when the series does not generate `date`. */
export function findSeriesIndex(
  series: Series,
  date: LocalDate,
): number | null {
  const index = countSeriesDatesBefore(series, date);
  return index < series.length && getSeriesDate(series, index) === date
    ? index
    : null;
}

export function isDatePaused(pauses: Pause[], date: LocalDate): boolean {
  return pauses.some(
    ({ from, until }) => date >= from && (until === null || date < until),
  );
}

/** True when a pause has no resume date, so the series stops there. */
export function hasOpenPause({ pauses }: Draft<Schedule>): boolean {
  return pauses.some(({ until }) => until === null);
}
