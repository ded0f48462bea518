import type { Dialogs } from '../../services/dialogs';
import type { Files, TextChunks } from '../../services/files';
import type { AppLockStore } from './app-lock-store';

function waitUntilUnlocked(store: AppLockStore): Promise<void> {
  return new Promise((resolve) => {
    if (!store.getState().isLocked) return resolve();
    const unsubscribe = store.subscribe(({ isLocked }) => {
      if (isLocked) return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * iOS draws an alert above the lock screen, and React Native cannot dismiss one. So a new dialog
 * waits for the unlock, and an open one that is answered while the app is locked counts as cancelled.
 */
export function createLockAwareDialogs(
  dialogs: Dialogs,
  store: AppLockStore,
): Dialogs {
  return {
    async showAlert(request) {
      await waitUntilUnlocked(store);
      return dialogs.showAlert(request);
    },
    async confirm(request) {
      await waitUntilUnlocked(store);
      const isConfirmed = await dialogs.confirm(request);
      return isConfirmed && !store.getState().isLocked;
    },
    async showActionSheet(request) {
      await waitUntilUnlocked(store);
      const value = await dialogs.showActionSheet(request);
      return store.getState().isLocked ? null : value;
    },
  };
}

/** The share sheet opens after the last chunk, and iOS draws it above the lock screen. So the chunks end only once the app is unlocked. */
export function createLockAwareFiles(files: Files, store: AppLockStore): Files {
  async function* endAfterUnlock(chunks: TextChunks): AsyncIterable<string> {
    for await (const chunk of chunks) yield chunk;
    await waitUntilUnlocked(store);
  }

  return {
    backups: files.backups,
    pickFile: () => files.pickFile(),
    clearTemporaryFiles: () => files.clearTemporaryFiles(),
    shareFile: (request) =>
      files.shareFile({ ...request, chunks: endAfterUnlock(request.chunks) }),
  };
}
