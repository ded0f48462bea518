import {
  addMonths,
  type DateRange,
  getCalendarMonth,
  getMonthNumber,
  getMonthRange,
  getYearRange,
  type LocalDate,
} from '../local-date';

export type RangeUnit = 'day' | 'month' | 'year';

/** The days of a month, or the months of a year. */
export type Intervals = {
  ranges: DateRange[];
  /** The dates of one interval share a prefix of this length. */
  prefixLength: number;
  /** The index in `ranges` of the interval that holds `date`. */
  getIndex(date: LocalDate): number;
};

const MONTH_PREFIX_LENGTH = 'YYYY-MM'.length;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

/** Null unless `range` is exactly one calendar day, month or year. */
export function getRangeUnit({ from, to }: DateRange): RangeUnit | null {
  const isSameRange = (range: DateRange): boolean =>
    range.from === from && range.to === to;
  if (from === to) return 'day';
  if (isSameRange(getMonthRange(from))) return 'month';
  return isSameRange(getYearRange(from)) ? 'year' : null;
}

/** `range` is a calendar day, month or year. A day is its own only interval. */
export function splitIntoIntervals(range: DateRange): Intervals {
  const unit = getRangeUnit(range);
  if (unit === 'year') {
    return {
      ranges: Array.from({ length: 12 }, (_, index) =>
        getMonthRange(addMonths(range.from, index)),
      ),
      prefixLength: MONTH_PREFIX_LENGTH,
      getIndex: (date) => Number(date.slice(5, MONTH_PREFIX_LENGTH)) - 1,
    };
  }
  const dates =
    unit === 'day'
      ? [range.from]
      : getCalendarMonth(getMonthNumber(range.from)).dates;
  return {
    ranges: dates.map((date) => ({ from: date, to: date })),
    prefixLength: DATE_LENGTH,
    getIndex: (date) => dates.indexOf(date),
  };
}
