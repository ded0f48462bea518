import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  backUpAndRestore,
  listAutomaticBackups,
} from '../../db/backup-directory';
import { readBackupFile, type ReadBackupResult } from '../../db/backup-restore';
import type { Backup } from '../../lib/backup-format';
import { AUTOMATIC_BACKUPS_QUERY_KEY } from '../../queries/backups';
import { describeWriteFailure } from '../../queries/write-failure';
import type { FileDirectory, PickedFile } from '../../services/files';
import { useDatabase } from '../../stores/database-context';
import { useServices } from '../../stores/services-context';
import { useSyncEngine } from '../../stores/sync-store';
import { useDismissToast, useToast } from '../../stores/toast-store';
import { describeSyncProblem } from '../sync/describe-sync-problem';
import { roundProgress } from './use-file-share';

export type RefusalReason = Extract<ReadBackupResult, { ok: false }>['reason'];

export type RestoreState =
  | { step: 'choosing' | 'restored' }
  | { step: 'reading' | 'pulling' | 'restoring'; progress: number }
  | { step: 'refused'; reason: RefusalReason }
  | { step: 'previewing'; backup: Backup };

type Restore = {
  state: RestoreState;
  chooseFile(): Promise<void>;
  applyBackup(backup: Backup): Promise<void>;
};

/** `name` comes from a link, so only a listed file is opened. */
async function openAutomaticBackup(
  directory: FileDirectory,
  name: string,
): Promise<PickedFile> {
  const backups = await listAutomaticBackups(directory);
  const backup = backups.find((item) => item.name === name);
  if (!backup) throw new Error(`No automatic backup has name "${name}"`);
  return { ...backup, readBytes: () => directory.readBytes(name) };
}

/** Reads the automatic backup with this name at once. With null, it waits for `chooseFile`. */
export function useRestore(automaticBackupName: string | null): Restore {
  const database = useDatabase();
  const syncEngine = useSyncEngine();
  const queryClient = useQueryClient();
  const { clock, dialogs, files, haptics } = useServices();
  const toast = useToast();
  const dismissToast = useDismissToast();
  const isBusyRef = useRef(false);
  const [state, setState] = useState<RestoreState>(
    automaticBackupName
      ? { step: 'reading', progress: 0 }
      : { step: 'choosing' },
  );

  const reportProgress = useCallback(
    (step: 'reading' | 'restoring', exactProgress: number) => {
      const progress = roundProgress(exactProgress);
      setState((current) =>
        current.step === step && current.progress === progress
          ? current
          : { step, progress },
      );
    },
    [],
  );

  const previewFile = useCallback(
    (pendingFile: Promise<PickedFile | null>) =>
      pendingFile
        .then(async (file) => {
          if (!file) return;
          reportProgress('reading', 0);
          const result = await readBackupFile(file, (progress) =>
            reportProgress('reading', progress),
          );
          setState(
            result.ok
              ? { step: 'previewing', backup: result.backup }
              : { step: 'refused', reason: result.reason },
          );
        })
        .catch(() => setState({ step: 'refused', reason: 'unreadable' })),
    [reportProgress],
  );

  useEffect(() => {
    if (!automaticBackupName) return;
    void previewFile(openAutomaticBackup(files.backups, automaticBackupName));
  }, [automaticBackupName, files, previewFile]);

  async function chooseFile(): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    await previewFile(files.pickFile());
    isBusyRef.current = false;
  }

  /** Resolves with the message of a failure, or null once `backup` is restored. */
  async function restoreAfterPull(backup: Backup): Promise<string | null> {
    try {
      const result = await syncEngine.runAfterPull(() =>
        backUpAndRestore(database, backup, {
          directory: files.backups,
          now: clock.getNow(),
          onProgress: (progress) => reportProgress('restoring', progress),
        }),
      );
      if (result.ok) return null;
      const { title } = describeSyncProblem(result.problem);
      return `${title}. With sync on, Dueline has to reach iCloud before it restores. Nothing was changed.`;
    } catch (error) {
      return describeWriteFailure(error, 'The backup wasn’t restored');
    }
  }

  async function applyBackup(backup: Backup): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    // Its Undo would refer to records that the restore replaces.
    if (toast) dismissToast(toast.id);
    const step = syncEngine.isEnabled() ? 'pulling' : 'restoring';
    setState({ step, progress: 0 });
    const message = await restoreAfterPull(backup);
    isBusyRef.current = false;
    void queryClient.invalidateQueries({
      queryKey: AUTOMATIC_BACKUPS_QUERY_KEY,
    });

    haptics.playFeedback(message ? 'error' : 'success');
    if (message) {
      setState({ step: 'previewing', backup });
      await dialogs.showAlert({ title: 'Couldn’t restore', message });
    } else {
      setState({ step: 'restored' });
      AccessibilityInfo.announceForAccessibility('Backup restored');
    }
  }

  return { state, chooseFile, applyBackup };
}
