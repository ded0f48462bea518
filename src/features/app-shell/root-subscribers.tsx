import type { ReactNode } from 'react';
import { useAutopay } from '../autopay/use-autopay';
import { useNotificationResponses } from '../reminders/use-notification-responses';
import { useSystemPublisher } from '../reminders/use-system-publisher';
import { useSyncNotices } from '../sync/use-sync-notices';
import { usePendingRoute } from '../widgets/use-pending-route';
import { useTemporaryFileCleanup } from './use-temporary-file-cleanup';

/**
 * Everything that runs for the life of the app and belongs to no screen. It mounts after the
 * database is open, the first unlock and the navigator.
 */
export function RootSubscribers(): ReactNode {
  useTemporaryFileCleanup();
  useSyncNotices();
  useAutopay();
  useSystemPublisher();
  useNotificationResponses();
  usePendingRoute();
  return null;
}
