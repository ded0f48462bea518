import type { LocalDate } from '../lib/local-date';
import type { Timestamp } from '../lib/records';
import { replaceRows, type SqlExecutor } from './sql';

export type SyncState = {
  /** The iCloud account that this database syncs with. Null until the first sync. */
  accountId: string | null;
  /** Random. The token in secure storage is valid only for the database with this id. */
  databaseId: string | null;
  /** Whether the account's zone is known to have existed. A missing zone is then a removed one. */
  hasZone: boolean;
  pulledPageCount: number;
  lastSyncedAt: Timestamp | null;
  lastPurgeDate: LocalDate | null;
};

const INITIAL_SYNC_STATE: SyncState = {
  accountId: null,
  databaseId: null,
  hasZone: false,
  pulledPageCount: 0,
  lastSyncedAt: null,
  lastPurgeDate: null,
};

export async function selectSyncState(sql: SqlExecutor): Promise<SyncState> {
  const rows = await sql.selectAll<{ key: string; value: string }>(
    'SELECT key, value FROM sync_state',
  );
  const entries = rows.map(({ key, value }) => [key, JSON.parse(value)]);
  return { ...INITIAL_SYNC_STATE, ...Object.fromEntries(entries) };
}

export function updateSyncState(
  sql: SqlExecutor,
  changes: Partial<SyncState>,
): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return replaceRows(sql, 'sync_state', ['key', 'value'], rows);
}
