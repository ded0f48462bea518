import { useCallback, useRef, useState } from 'react';
import type { ChangeSet } from '../db/changes';
import type { Database } from '../db/database';
import { undoChanges } from '../db/undo';
import { useDatabase } from '../stores/database-context';
import { useServices } from '../stores/services-context';
import { useShowToast } from '../stores/toast-store';
import { describeWriteFailure, isDiskFullError } from './write-failure';

export type WriteOptions<Value> = {
  /** The toast after the commit. When absent or null, there is neither a toast nor a haptic. */
  successMessage?: string | ((value: Value) => string | null);
  /** Whether the toast offers Undo. Defaults to true. */
  isUndoable?: boolean;
  /** The first sentence of the error toast, without its full stop. Defaults to "Couldn’t save". */
  failureSummary?: string;
};

export type WriteResult<Value> =
  | ({ ok: true } & ChangeSet<Value>)
  /** `ignored` means that an earlier call was still pending. Any other failure has already shown its toast. */
  | { ok: false; reason: 'ignored' | 'diskFull' | 'failed' };

export type Write = <Value>(
  task: (database: Database) => Promise<ChangeSet<Value>>,
  options?: WriteOptions<Value>,
) => Promise<WriteResult<Value>>;

/** Runs a write and reports its outcome. The toast's Undo keeps working after the calling screen has closed. */
function useReportedWrite(): Write {
  const database = useDatabase();
  const { haptics } = useServices();
  const showToast = useShowToast();

  return useCallback<Write>(
    async function runWrite(task, options = {}) {
      const {
        successMessage,
        isUndoable = true,
        failureSummary = 'Couldn’t save',
      } = options;

      let changeSet: Awaited<ReturnType<typeof task>>;
      try {
        changeSet = await task(database);
      } catch (error) {
        haptics.playFeedback('error');
        showToast({
          message: describeWriteFailure(error, failureSummary),
          tone: 'error',
        });
        return {
          ok: false,
          reason: isDiskFullError(error) ? 'diskFull' : 'failed',
        };
      }

      function undoWrite(): void {
        void runWrite(() => undoChanges(database, changeSet), {
          successMessage: 'Undone',
          isUndoable: false,
          failureSummary: 'Couldn’t undo',
        });
      }

      const message =
        typeof successMessage === 'function'
          ? successMessage(changeSet.value)
          : successMessage;
      if (message) {
        const hasUndo = isUndoable && changeSet.changes.length > 0;
        haptics.playFeedback('success');
        showToast({
          message,
          tone: 'success',
          recordId: changeSet.changes[0]?.id,
          action: hasUndo ? { label: 'Undo', onPress: undoWrite } : undefined,
        });
      }
      return { ok: true, ...changeSet };
    },
    [database, haptics, showToast],
  );
}

/**
 * The one way that a screen changes the database. `write` resolves after the commit and never
 * rejects, so a form closes only when `ok` is true. Its identity is stable.
 */
export function useWrite(): { write: Write; isPending: boolean } {
  const runWrite = useReportedWrite();
  const [isPending, setIsPending] = useState(false);
  // State changes only at the next render, which is too late for the second tap of a double tap.
  const isPendingRef = useRef(false);

  const write = useCallback<Write>(
    async (task, options) => {
      if (isPendingRef.current) return { ok: false, reason: 'ignored' };
      isPendingRef.current = true;
      setIsPending(true);
      const result = await runWrite(task, options);
      isPendingRef.current = false;
      setIsPending(false);
      return result;
    },
    [runWrite],
  );

  return { write, isPending };
}
