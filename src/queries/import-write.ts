import { useEffect, useRef, useState } from 'react';
import type { ChangeSet } from '../db/changes';
import { type ImportContent, type ImportPlan, saveImport } from '../db/import';
import { undoChanges } from '../db/undo';
import { useToday } from '../stores/device-store';
import { useServices } from '../stores/services-context';
import { useSettings } from '../stores/settings-store';
import { useWrite } from './use-write';

export type ImportWriteController = {
  /** What the last import added; null before it and after its undo. */
  savedPlan: ImportPlan | null;
  progress: number;
  isPending: boolean;
  /** Resolves with true once committed. A failure has shown its toast. */
  importContent(content: ImportContent): Promise<boolean>;
  undoImport(): Promise<void>;
};

export function useImportWrite(): ImportWriteController {
  const { write, isPending } = useWrite();
  const { haptics, notifications } = useServices();
  const today = useToday();
  const reminderDaysBefore = useSettings(
    (settings) => settings.reminderDefaultDays,
  );
  const [changeSet, setChangeSet] = useState<ChangeSet<ImportPlan> | null>(
    null,
  );
  const [progress, setProgress] = useState(0);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return {
    savedPlan: changeSet?.value ?? null,
    progress,
    isPending,
    async importContent(content) {
      setProgress(0);
      const result = await write(
        async (database) => {
          // A refusal does not stop the import: the bill then shows that notifications are off.
          if (
            content.schedules.some(({ reminderEnabled }) => reminderEnabled)
          ) {
            await notifications.requestPermission().catch(() => undefined);
          }
          return saveImport(database, content, {
            today,
            reminderDaysBefore,
            onProgress: setProgress,
          });
        },
        {
          // The result screen has its own Undo. The toast is for a user who left meanwhile.
          successMessage: () =>
            isMountedRef.current ? null : 'Import finished',
          failureSummary: 'Couldn’t import',
        },
      );
      if (result.ok && isMountedRef.current) {
        haptics.playFeedback('success');
        setChangeSet(result);
      }
      return result.ok;
    },
    async undoImport() {
      if (!changeSet) return;
      const result = await write(
        (database) => undoChanges(database, changeSet),
        {
          successMessage: 'Import undone',
          isUndoable: false,
          failureSummary: 'Couldn’t undo',
        },
      );
      if (result.ok) setChangeSet(null);
    },
  };
}
