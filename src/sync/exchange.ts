import { updateSyncState } from '../db/sync-state';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { RunContext } from './run-context';
import type { SyncResult } from './sync-status';

/** The pull comes first, because it is what notices a changed account or a replaced zone. */
export async function exchangeChanges(
  context: RunContext,
): Promise<SyncResult> {
  const { clock, database, signal } = context;
  const pull = await pullChanges(context);
  if (!pull.ok || signal.aborted) return pull;

  const failure = await pushChanges(context);
  if (failure?.reason === 'zoneMissing') {
    const { accountId } = pull;
    return { ok: false, problem: { reason: 'cloudCopyRemoved', accountId } };
  }
  if (failure) return { ok: false, problem: failure };

  if (!signal.aborted) {
    const lastSyncedAt = clock.getNow().toISOString();
    await database.write(
      (session) => updateSyncState(session, { lastSyncedAt }),
      'sync',
    );
  }
  return { ok: true };
}
