import { router } from 'expo-router';
import { useRef, useState } from 'react';
import type { Dialogs } from '../../services/dialogs';
import { useServices } from '../../stores/services-context';
import { useResetSettings } from '../../stores/settings-store';
import { useSyncEngine } from '../../stores/sync-store';
import { useShowToast } from '../../stores/toast-store';
import { deleteRecordCopies } from '../backup/delete-record-copies';
import { describeSyncProblem } from '../sync/describe-sync-problem';

type DeletionScope = 'thisDevice' | 'everywhere';

/** Resolves with null when cancelled. */
async function chooseScope(
  dialogs: Dialogs,
  isSyncEnabled: boolean,
): Promise<DeletionScope | null> {
  const title = 'Delete all data?';
  if (isSyncEnabled) {
    return dialogs.showActionSheet({
      title,
      message:
        '“This device only” turns off sync and leaves your data in iCloud. “Everywhere” deletes it from iCloud too. This can’t be undone.',
      options: [
        { label: 'This device only', value: 'thisDevice', isDestructive: true },
        { label: 'Everywhere', value: 'everywhere', isDestructive: true },
      ],
    });
  }
  const isConfirmed = await dialogs.confirm({
    title,
    message: 'This can’t be undone.',
    confirmLabel: 'Delete',
    isDestructive: true,
  });
  return isConfirmed ? 'thisDevice' : null;
}

export function useDeleteAllData(): {
  isDeleting: boolean;
  /** Asks first. Reminders and widget data follow from the database's `erase` event. */
  deleteAllData(): Promise<void>;
} {
  const services = useServices();
  const { dialogs } = services;
  const syncEngine = useSyncEngine();
  const resetSettings = useResetSettings();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);
  const isPendingRef = useRef(false);

  async function deleteInScope(scope: DeletionScope): Promise<void> {
    const result = await (scope === 'everywhere'
      ? syncEngine.eraseEverywhere()
      : syncEngine.eraseThisDevice());
    if (!result.ok) {
      return dialogs.showAlert({
        title: 'Couldn’t delete your data',
        message: `${describeSyncProblem(result.problem).title}. Nothing on this device was deleted.`,
      });
    }
    const areCopiesDeleted = await deleteRecordCopies(services);
    const areSettingsReset = await resetSettings();
    if (!areCopiesDeleted || !areSettingsReset) {
      return dialogs.showAlert({
        title: 'Not everything was deleted',
        message:
          'Your bills and transactions are gone, but some backups or settings remain. Tap “Delete all data” again.',
      });
    }
    showToast({ message: 'All data deleted', tone: 'success' });
    router.dismissTo('/');
  }

  async function deleteAllData(): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    const scope = await chooseScope(dialogs, syncEngine.isEnabled());
    if (scope) {
      setIsDeleting(true);
      await deleteInScope(scope);
      setIsDeleting(false);
    }
    isPendingRef.current = false;
  }

  return { isDeleting, deleteAllData };
}
