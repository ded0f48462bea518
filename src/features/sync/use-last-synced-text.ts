import { useMemo } from 'react';
import { useFormatter } from '../../components/use-formatter';
import { toLocalDate } from '../../lib/local-date';
import { useLocale, useToday } from '../../stores/device-store';
import { useSyncStatus } from '../../stores/sync-store';

/** "Today, 9:41 AM". Null before the first complete sync. */
export function useLastSyncedText(): string | null {
  const { lastSyncedAt } = useSyncStatus();
  const { formatDayLabel } = useFormatter();
  const { regionCode } = useLocale();
  const today = useToday();
  const timeFormat = useMemo(
    () =>
      new Intl.DateTimeFormat(`en-${regionCode}`, {
        hour: 'numeric',
        minute: '2-digit',
      }),
    [regionCode],
  );

  if (lastSyncedAt === null) return null;
  const instant = new Date(lastSyncedAt);
  return `${formatDayLabel(toLocalDate(instant), today)}, ${timeFormat.format(instant)}`;
}
