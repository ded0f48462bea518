import { useCallback, useEffect } from 'react';
import { listAutopayDrafts, postAutopayPayments } from '../../db/autopay';
import type { ChangeSet } from '../../db/changes';
import type { Database } from '../../db/database';
import type { LocalDate } from '../../lib/local-date';
import { useWrite } from '../../queries/use-write';
import { useDatabase } from '../../stores/database-context';
import { useAppStatus, useToday } from '../../stores/device-store';
import { useSyncEngine } from '../../stores/sync-store';

/** A failed read counts as nothing due: each screen reports it, and the next run tries again. */
async function isAutopayDue(
  database: Database,
  today: LocalDate,
): Promise<boolean> {
  const ledgers = await database
    .read((session) => session.listLedgers())
    .catch(() => []);
  return ledgers.some((ledger) => listAutopayDrafts(ledger, today).length > 0);
}

/** The value is the name of each payment that was recorded. */
async function recordPayments(
  database: Database,
  today: LocalDate,
): Promise<ChangeSet<string[]>> {
  const { changes } = await postAutopayPayments(database, today);
  const names = changes.flatMap((change) =>
    change.recordType === 'transaction' && change.current
      ? change.current.name
      : [],
  );
  return { changes, value: names };
}

/** The toast appears unasked, possibly in public, so it holds no amount. */
function describePayments(names: readonly string[]): string | null {
  if (names.length === 0) return null;
  const isListed = names.length <= 2 && names[0] !== names[1];
  return `Autopay recorded ${isListed ? names.join(' and ') : `${names.length} payments`}`;
}

/** Records due autopay payments on launch, on returning to the foreground, when today changes and after a sync. */
export function useAutopay(): void {
  const database = useDatabase();
  const syncEngine = useSyncEngine();
  const today = useToday();
  const isActive = useAppStatus() === 'active';
  const { write } = useWrite();

  const runAutopay = useCallback(async () => {
    if (!(await isAutopayDue(database, today))) return;
    // Another device may have changed or deleted a bill, so a whole pull goes first.
    if (syncEngine.isEnabled()) await syncEngine.sync();
    await write(() => recordPayments(database, today), {
      successMessage: describePayments,
      failureSummary: 'Couldn’t record your autopay bills',
    });
  }, [database, syncEngine, today, write]);

  useEffect(() => {
    if (!isActive) return;
    void runAutopay();
    return database.subscribe(({ origin }) => {
      if (origin === 'sync') void runAutopay();
    });
  }, [database, isActive, runAutopay]);
}
