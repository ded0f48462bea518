import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useSyncEngine } from '../../stores/sync-store';
import { useShowToast } from '../../stores/toast-store';
import type { SyncProblem } from '../../sync/sync-status';

const DETAILS_PATH = '/settings/sync';

const NOTICE_BY_REASON: Partial<Record<SyncProblem['reason'], string>> = {
  accountChanged: 'Sync is paused: your iCloud account changed.',
  cloudCopyRemoved: 'Sync is paused: your iCloud data was removed.',
  quotaFull: 'Can’t sync: your iCloud storage is full.',
  signedOut: 'Sync is off: you’re not signed in to iCloud.',
};

/** Shows a toast when sync stops for a reason that only the person can fix. */
export function useSyncNotices(): void {
  const { statusStore } = useSyncEngine();
  const showToast = useShowToast();
  const isOnDetails = usePathname() === DETAILS_PATH;

  useEffect(
    () =>
      statusStore.subscribe(({ problem }, previous) => {
        if (!problem || problem.reason === previous.problem?.reason) return;
        const message = NOTICE_BY_REASON[problem.reason];
        if (!message || isOnDetails) return;
        showToast({
          message,
          tone: 'error',
          action: {
            label: 'Review',
            onPress: () => router.navigate(DETAILS_PATH),
          },
        });
      }),
    [statusStore, showToast, isOnDetails],
  );
}
