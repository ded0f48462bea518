import type { DeviceLocale } from '../device-locale';
import {
  addDays,
  countDaysBetween,
  getYear,
  type LocalDate,
} from '../local-date';
import type { NumberFormatter } from './number-formatter';

/** A function that takes `today` shows the year only when it is not today's. */
export type DateFormatter = {
  /** "Jan 13" or "Dec 13, 2026". */
  formatDate(date: LocalDate, today: LocalDate): string;
  /** "Wed, Jan 13" or "Sun, Dec 13, 2026". */
  formatWeekdayDate(date: LocalDate, today: LocalDate): string;
  /** "Jan 13, 2027". */
  formatDateWithYear(date: LocalDate): string;
  /** "Wednesday, January 13, 2027". */
  formatLongDate(date: LocalDate): string;
  /** "January". */
  formatMonth(date: LocalDate): string;
  /** "Jan". */
  formatShortMonth(date: LocalDate): string;
  /** "January 2027". */
  formatMonthYear(date: LocalDate): string;
  /** "Jan 2027". */
  formatShortMonthYear(date: LocalDate): string;
  /** 0 is "Sunday". */
  formatWeekday(weekday: number): string;
  /** 0 is "S". */
  formatWeekdayInitial(weekday: number): string;
  /** "Yesterday", "Today", "Tomorrow", otherwise "Wed, Jan 13". */
  formatDayLabel(date: LocalDate, today: LocalDate): string;
  /** "2 days ago", "Yesterday", "Today", "Tomorrow", "In 3 days". */
  formatRelativeDate(date: LocalDate, today: LocalDate): string;
  /** "2 days overdue", "Today", "Tomorrow", "In 3 days". */
  formatDueStatus(dueDate: LocalDate, today: LocalDate): string;
};

// Many regions have no English locale data, so the order of day and month is selected here.
const MONTH_FIRST_REGIONS = new Set(
  'US CA PH PR GU VI AS MP UM FM MH JP CN KR KP TW MN HU LT'.split(' '),
);
const REFERENCE_SUNDAY: LocalDate = '2023-01-01';
const ADJACENT_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

export function createDateFormatter(
  { regionCode }: DeviceLocale,
  { formatCount }: NumberFormatter,
): DateFormatter {
  const languageTag = MONTH_FIRST_REGIONS.has(regionCode) ? 'en-US' : 'en-GB';

  function createFormat(
    options: Intl.DateTimeFormatOptions,
  ): (date: LocalDate) => string {
    // Construction is slow on Hermes, so it is deferred to the first use.
    let format: Intl.DateTimeFormat | undefined;
    return (date) => {
      format ??= new Intl.DateTimeFormat(languageTag, {
        ...options,
        timeZone: 'UTC',
      });
      return format.format(new Date(`${date}T12:00:00Z`));
    };
  }

  const dayMonth = { day: 'numeric', month: 'short' } as const;
  const formatDayMonth = createFormat(dayMonth);
  const formatDateWithYear = createFormat({ ...dayMonth, year: 'numeric' });
  const formatShortWeekday = createFormat({ weekday: 'short' });
  const formatLongWeekday = createFormat({ weekday: 'long' });

  function formatDate(date: LocalDate, today: LocalDate): string {
    return getYear(date) === getYear(today)
      ? formatDayMonth(date)
      : formatDateWithYear(date);
  }

  function formatWeekdayDate(date: LocalDate, today: LocalDate): string {
    return `${formatShortWeekday(date)}, ${formatDate(date, today)}`;
  }

  function formatWeekday(weekday: number): string {
    return formatLongWeekday(addDays(REFERENCE_SUNDAY, weekday));
  }

  function formatDayLabel(date: LocalDate, today: LocalDate): string {
    return (
      ADJACENT_DAY_NAMES.get(countDaysBetween(today, date)) ??
      formatWeekdayDate(date, today)
    );
  }

  function formatRelativeDate(date: LocalDate, today: LocalDate): string {
    const dayCount = countDaysBetween(today, date);
    const duration = formatCount(Math.abs(dayCount), 'day');
    return (
      ADJACENT_DAY_NAMES.get(dayCount) ??
      (dayCount > 0 ? `In ${duration}` : `${duration} ago`)
    );
  }

  function formatDueStatus(dueDate: LocalDate, today: LocalDate): string {
    return dueDate < today
      ? `${formatCount(countDaysBetween(dueDate, today), 'day')} overdue`
      : formatRelativeDate(dueDate, today);
  }

  return {
    formatDate,
    formatWeekdayDate,
    formatDateWithYear,
    formatLongDate: createFormat({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatMonth: createFormat({ month: 'long' }),
    formatShortMonth: createFormat({ month: 'short' }),
    formatMonthYear: createFormat({ month: 'long', year: 'numeric' }),
    formatShortMonthYear: createFormat({ month: 'short', year: 'numeric' }),
    formatWeekday,
    formatWeekdayInitial: (weekday) => formatWeekday(weekday).charAt(0),
    formatDayLabel,
    formatRelativeDate,
    formatDueStatus,
  };
}
