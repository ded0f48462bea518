import {
  hasExpectedRecords,
  insertExpectedRecords,
} from '../db/sync-expected-records';
import { selectSyncState, updateSyncState } from '../db/sync-state';
import type { PulledPage } from '../services/sync-store';
import { verifyAccount } from './account';
import { mergeRemoteRecords } from './merge';
import type { RunContext } from './run-context';
import type { SyncProblem, SyncResult } from './sync-status';
import { loadToken, saveToken } from './sync-token';

async function storePage(
  { database, secureStorage }: RunContext,
  { records, token }: PulledPage,
): Promise<void> {
  const { value: state } = await database.write(async (session) => {
    const { databaseId, pulledPageCount } = await selectSyncState(session);
    const changes = { hasZone: true, pulledPageCount: pulledPageCount + 1 };
    await mergeRemoteRecords(session, records);
    await updateSyncState(session, changes);
    return { databaseId, ...changes };
  }, 'sync');
  // The rows come first: after a crash in between, the page is pulled again.
  await saveToken(secureStorage, state, token);
}

async function pullPages(
  context: RunContext,
  firstToken: string | null,
): Promise<SyncProblem | null> {
  const { database, syncStore, signal } = context;
  if (firstToken === null) await database.write(insertExpectedRecords, 'sync');

  let token = firstToken;
  let recordCount = 0;
  while (!signal.aborted) {
    const page = await syncStore.pullSince(token);
    if (!page.ok) return page.failure;
    await storePage(context, page);
    if (!page.hasMore) break;
    token = page.token;
    recordCount += page.records.length;
    context.reportProgress({ step: 'pulling', recordCount });
  }
  return null;
}

/** Merges the cloud's changes. When it succeeds unaborted, pushing to the account's zone needs no question. */
export async function pullChanges(
  context: RunContext,
): Promise<SyncResult<{ accountId: string }>> {
  const { database, secureStorage, signal } = context;
  const account = await verifyAccount(context);
  if (!account.ok) return account;

  const state = await database.read(selectSyncState);
  const token = await loadToken(secureStorage, state);
  // Screens, reminders and autopay react once, to the whole pull.
  const failure = await database.coalesceSyncEvents(async () => {
    const firstFailure = await pullPages(context, token);
    if (firstFailure?.reason !== 'tokenExpired') return firstFailure;
    // A change of account during the pull also invalidates the token.
    const currentAccount = await verifyAccount(context);
    return currentAccount.ok
      ? pullPages(context, null)
      : currentAccount.problem;
  });
  if (failure && failure.reason !== 'zoneMissing') {
    return { ok: false, problem: failure };
  }
  if (signal.aborted) return account;

  const isCopyRemoved = await database.read(async (session) =>
    failure
      ? (await selectSyncState(session)).hasZone
      : hasExpectedRecords(session),
  );
  const { accountId } = account;
  return isCopyRemoved
    ? { ok: false, problem: { reason: 'cloudCopyRemoved', accountId } }
    : account;
}
