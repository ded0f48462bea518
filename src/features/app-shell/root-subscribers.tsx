import type { ReactNode } from 'react';
import { useCategoryIndex } from '../../queries/category-index';
import { useAutopay } from '../autopay/use-autopay';
import { useSyncNotices } from '../sync/use-sync-notices';
import { useTemporaryFileCleanup } from './use-temporary-file-cleanup';

/**
 * Everything that runs for the life of the app and belongs to no screen. It mounts after the
 * database is open, the first unlock and the navigator.
 */
export function RootSubscribers(): ReactNode {
  useTemporaryFileCleanup();
  useSyncNotices();
  // Keeps the categories cached, so that no row first renders with the defaults.
  useCategoryIndex();
  useAutopay();
  return null;
}
