import { getDayOfMonth, getWeekday } from '../local-date';
import type { Cadence, MonthWeekday, Schedule, Term } from '../records';

export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
] as const;

const SINGLE_INTERVAL_NAMES = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};
const ORDINAL_NAMES = ['first', 'second', 'third', 'fourth'];
const WEEKEND_PHRASES = {
  none: '',
  previousFriday: ', or the Friday before a weekend',
  nextMonday: ', or the Monday after a weekend',
};

/** A bill that is due once, on a later date. */
export function isOneOff({
  type,
  occurrenceCount,
}: Pick<Schedule, 'type' | 'occurrenceCount'>): boolean {
  return type === 'recurring' && occurrenceCount === 1;
}

/** "1st", "22nd", or "last day" for 31. */
export function describeMonthDay(day: number): string {
  if (day === 31) return 'last day';
  const suffix =
    day > 10 && day < 14 ? 'th' : ['th', 'st', 'nd', 'rd'][day % 10];
  return `${day}${suffix ?? 'th'}`;
}

/** "second Tuesday", "last Friday". */
function describeMonthWeekday({ ordinal, weekday }: MonthWeekday): string {
  return `${ORDINAL_NAMES[ordinal - 1] ?? 'last'} ${WEEKDAY_NAMES[weekday]}`;
}

/** "Monthly", "Every 2 weeks", "Twice a month". */
export function describeFrequency({
  intervalUnit,
  intervalCount,
  monthDays,
}: Pick<Cadence, 'intervalUnit' | 'intervalCount' | 'monthDays'>): string {
  if (intervalCount > 1) return `Every ${intervalCount} ${intervalUnit}s`;
  if (intervalUnit === 'month' && monthDays?.length === 2)
    return 'Twice a month';
  return SINGLE_INTERVAL_NAMES[intervalUnit];
}

/** The words after an amount: "a month", "every 2 weeks", "twice a month". */
export function describeRate(
  cadence: Pick<Cadence, 'intervalUnit' | 'intervalCount' | 'monthDays'>,
): string {
  const frequency = describeFrequency(cadence);
  return frequency === SINGLE_INTERVAL_NAMES[cadence.intervalUnit]
    ? `a ${cadence.intervalUnit}`
    : frequency.toLowerCase();
}

function describeDueDay(
  term: Term,
  formatMonthAndDay: (date: string) => string,
): string {
  const { intervalUnit, startDate, monthDays, monthWeekday } = term;
  if (intervalUnit === 'day') return '';
  if (intervalUnit === 'week')
    return ` on ${WEEKDAY_NAMES[getWeekday(startDate)]}`;
  if (monthWeekday) return ` on the ${describeMonthWeekday(monthWeekday)}`;
  if (intervalUnit === 'year') return ` on ${formatMonthAndDay(startDate)}`;

  const days = monthDays ?? [getDayOfMonth(startDate)];
  return ` on the ${days.map(describeMonthDay).join(' and ')}`;
}

/** "Monthly on the 1st", "Every 2 weeks on Friday", "Yearly on Mar 18". */
export function describeTerm(
  term: Term,
  formatMonthAndDay: (date: string) => string,
): string {
  return (
    describeFrequency(term) +
    describeDueDay(term, formatMonthAndDay) +
    WEEKEND_PHRASES[term.weekendAdjustment]
  );
}
