import type { Option } from '../../components/option-picker';
import type { Formatter } from '../../lib/formatting';
import { LIMITS } from '../../lib/records';

export function describeDaysBefore(
  dayCount: number,
  { formatCount }: Formatter,
): string {
  return dayCount === 0
    ? 'On the day'
    : `${formatCount(dayCount, 'day')} before`;
}

/** `dayCounts` defaults to every valid `reminderDaysBefore`. */
export function listDaysBeforeOptions(
  formatter: Formatter,
  dayCounts: readonly number[] = [
    ...Array(LIMITS.reminderDaysBefore + 1).keys(),
  ],
): Option<number>[] {
  return dayCounts.map((value) => ({
    value,
    label: describeDaysBefore(value, formatter),
  }));
}
