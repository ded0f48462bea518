import type { Database } from '../db/database';
import { deleteAllExpectedRecords } from '../db/sync-expected-records';
import { deleteUnreadablePayloads } from '../db/sync-preserved-payloads';
import { queueAllVersions } from '../db/sync-queue';
import { selectSyncState, updateSyncState } from '../db/sync-state';
import type { RunContext } from './run-context';
import type { SyncResult } from './sync-status';

/** Starts over with the account's zone: the next run pulls all of it and pushes every local version. */
export async function linkAccount(
  database: Database,
  accountId: string,
): Promise<void> {
  await database.write(async (session) => {
    await queueAllVersions(session);
    await deleteAllExpectedRecords(session);
    await deleteUnreadablePayloads(session);
    await updateSyncState(session, {
      accountId,
      databaseId: database.createId(),
      hasZone: false,
      lastSyncedAt: null,
    });
  }, 'sync');
}

/** Checks that the signed-in account is the database's. A database that never synced is linked to it. */
export async function verifyAccount({
  database,
  syncStore,
}: Pick<RunContext, 'database' | 'syncStore'>): Promise<
  SyncResult<{ accountId: string }>
> {
  const status = await syncStore.status();
  if (!status.ok) return { ok: false, problem: status.failure };

  const { accountId } = status;
  const state = await database.read(selectSyncState);
  if (state.accountId === null) {
    await linkAccount(database, accountId);
  } else if (state.accountId !== accountId) {
    return { ok: false, problem: { reason: 'accountChanged', accountId } };
  }
  return { ok: true, accountId };
}
