import { useFormatter } from '../../components/use-formatter';
import { getYear, type LocalDate } from '../../lib/local-date';
import { useToday } from '../../stores/device-store';

/** "March", or "January 2028" in another year than today's. */
export function useFormatComingMonth(): (date: LocalDate) => string {
  const today = useToday();
  const { formatMonth, formatMonthYear } = useFormatter();
  return (date) =>
    getYear(date) === getYear(today)
      ? formatMonth(date)
      : formatMonthYear(date);
}
