import { useMemo } from 'react';
import { toLocalDate } from '../lib/local-date';
import { useLocale, useToday } from '../stores/device-store';
import { useFormatter } from './use-formatter';

/** Returns a function that formats an instant as "Today, 9:41 AM". */
export function useFormatDateTime(): (instant: Date) => string {
  const { formatDayLabel } = useFormatter();
  const { regionCode } = useLocale();
  const today = useToday();
  const timeFormat = useMemo(
    () =>
      new Intl.DateTimeFormat(`en-${regionCode}`, {
        hour: 'numeric',
        minute: '2-digit',
        // A formatter keeps the time zone that it was created in, so it is given the wall-clock time as UTC.
        timeZone: 'UTC',
      }),
    [regionCode],
  );
  return (instant) => {
    const time = Date.UTC(2000, 0, 1, instant.getHours(), instant.getMinutes());
    return `${formatDayLabel(toLocalDate(instant), today)}, ${timeFormat.format(time)}`;
  };
}
