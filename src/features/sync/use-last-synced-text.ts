import { useFormatDateTime } from '../../components/use-format-date-time';
import { useSyncStatus } from '../../stores/sync-store';

/** "Today, 9:41 AM". Null before the first complete sync. */
export function useLastSyncedText(): string | null {
  const { lastSyncedAt } = useSyncStatus();
  const formatDateTime = useFormatDateTime();
  return lastSyncedAt === null ? null : formatDateTime(new Date(lastSyncedAt));
}
