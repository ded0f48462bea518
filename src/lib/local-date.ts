import dayjs from 'dayjs';

/** A calendar date as `YYYY-MM-DD`, with no time zone. String order is date order. */
export type LocalDate = string;

/** Both bounds are inclusive. */
export type DateRange = { from: LocalDate; to: LocalDate };

export const MIN_DATE: LocalDate = '1900-01-01';
export const MAX_DATE: LocalDate = '9998-12-31';
export const ALL_DATES: DateRange = { from: MIN_DATE, to: MAX_DATE };

export type CalendarMonth = {
  /** Days from 1970-01-01 to the first day of the month. */
  firstDayNumber: number;
  /** Every date of the month; index 0 is day 1. */
  dates: readonly LocalDate[];
};

const MILLISECONDS_PER_DAY = 86_400_000;
const EPOCH_MONTH_NUMBER = 1970 * 12;
const AVERAGE_MONTH_LENGTH = 365.2425 / 12;
const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const DAY_SUFFIXES = Array.from({ length: 31 }, (_, index) =>
  String(index + 1).padStart(2, '0'),
);

// A dayjs object per date is too slow for the recurrence loop, so dayjs is asked once per month.
const monthCache = new Map<number, CalendarMonth>();

/** `monthNumber` is `year * 12 + month - 1`. */
export function getCalendarMonth(monthNumber: number): CalendarMonth {
  const cachedMonth = monthCache.get(monthNumber);
  if (cachedMonth) return cachedMonth;

  const year = Math.floor(monthNumber / 12);
  const monthIndex = monthNumber % 12;
  const prefix = `${year}-${String(monthIndex + 1).padStart(2, '0')}-`;
  const dayCount = dayjs(new Date(year, monthIndex, 15)).daysInMonth();
  const month = {
    firstDayNumber: Date.UTC(year, monthIndex, 1) / MILLISECONDS_PER_DAY,
    dates: DAY_SUFFIXES.slice(0, dayCount).map((day) => prefix + day),
  };
  monthCache.set(monthNumber, month);
  return month;
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getMonthNumber(date: LocalDate): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Clamps `day` to the month's length, so day 31 of February is its last day. */
export function getDateInMonth(monthNumber: number, day: number): LocalDate {
  const { dates } = getCalendarMonth(monthNumber);
  return dates[Math.min(day, dates.length) - 1]!;
}

/** Strict: `2027-02-30` is invalid. */
export function isLocalDate(text: string): boolean {
  return (
    DATE_PATTERN.test(text) &&
    text >= MIN_DATE &&
    text <= MAX_DATE &&
    getDayOfMonth(text) <= getCalendarMonth(getMonthNumber(text)).dates.length
  );
}

/** The date that a wall clock in the device's time zone shows at `instant`. */
export function toLocalDate(instant: Date): LocalDate {
  return dayjs(instant).format('YYYY-MM-DD');
}

/** Days since 1970-01-01. */
export function toDayNumber(date: LocalDate): number {
  const { firstDayNumber } = getCalendarMonth(getMonthNumber(date));
  return firstDayNumber + getDayOfMonth(date) - 1;
}

export function fromDayNumber(dayNumber: number): LocalDate {
  // The 3-day margin makes the estimate the right month or the one after it.
  const monthNumber =
    EPOCH_MONTH_NUMBER + Math.floor((dayNumber + 3) / AVERAGE_MONTH_LENGTH);
  let month = getCalendarMonth(monthNumber);
  if (dayNumber < month.firstDayNumber)
    month = getCalendarMonth(monthNumber - 1);
  return month.dates[dayNumber - month.firstDayNumber]!;
}

/** 0 is Sunday. */
export function getWeekdayOfDayNumber(dayNumber: number): number {
  // Day number 0 was a Thursday.
  return (((dayNumber + 4) % 7) + 7) % 7;
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return getWeekdayOfDayNumber(toDayNumber(date));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayCount === 0 ? date : fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the end of a shorter month. Chained calls drift, so always add to the original date. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return getDateInMonth(getMonthNumber(date) + monthCount, getDayOfMonth(date));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function getMonthRange(date: LocalDate): DateRange {
  const monthNumber = getMonthNumber(date);
  return {
    from: getDateInMonth(monthNumber, 1),
    to: getDateInMonth(monthNumber, 31),
  };
}

export function getYearRange(date: LocalDate): DateRange {
  const year = getYear(date);
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return date >= range.from && date <= range.to;
}

export function getEarlierDate(left: LocalDate, right: LocalDate): LocalDate {
  return left <= right ? left : right;
}

export function getLaterDate(left: LocalDate, right: LocalDate): LocalDate {
  return left >= right ? left : right;
}

export function compareDates(left: LocalDate, right: LocalDate): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}
