import type { Timestamp } from '../lib/records';
import type { SyncFailure } from '../services/sync-store';

/** Sync is paused until the person answers. */
export type SyncQuestion =
  | { reason: 'accountChanged'; accountId: string }
  | { reason: 'cloudCopyRemoved'; accountId: string };

export type SyncProblem =
  | SyncFailure
  | SyncQuestion
  /** The database, the settings or the Keychain failed. */
  | { reason: 'storageFailed' };

export type SyncResult<Value = object> =
  ({ ok: true } & Value) | { ok: false; problem: SyncProblem };

export type SyncProgress =
  | { step: 'connecting' }
  /** The cloud does not report how many records remain. */
  | { step: 'pulling'; recordCount: number }
  | { step: 'pushing'; recordCount: number; totalCount: number };

export type SyncStatus = {
  /** Null between runs. */
  progress: SyncProgress | null;
  /** Why the last run failed. It stays during a retry. */
  problem: SyncProblem | null;
  lastSyncedAt: Timestamp | null;
  /** Local changes that the cloud lacked when the last run ended. */
  pendingCount: number;
  /** Cloud records that this app version cannot read. */
  unreadableCount: number;
};

export const INITIAL_SYNC_STATUS: SyncStatus = {
  progress: null,
  problem: null,
  lastSyncedAt: null,
  pendingCount: 0,
  unreadableCount: 0,
};

export function isSyncQuestion(
  problem: SyncProblem | null,
): problem is SyncQuestion {
  return (
    problem?.reason === 'accountChanged' ||
    problem?.reason === 'cloudCopyRemoved'
  );
}
