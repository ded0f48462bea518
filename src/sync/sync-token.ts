import type { SyncState } from '../db/sync-state';
import type { KeyValueStorage } from '../services/key-value-storage';

const SYNC_TOKEN_KEY = 'lastSyncToken';

type TokenOwner = Pick<SyncState, 'databaseId' | 'pulledPageCount'>;

/**
 * Null unless the database holds every page before the token. The Keychain can outlive the
 * database (a reinstall) and be ahead of it (a phone restored from an older backup).
 */
export async function loadToken(
  secureStorage: KeyValueStorage,
  { databaseId, pulledPageCount }: TokenOwner,
): Promise<string | null> {
  const text = await secureStorage.getItem(SYNC_TOKEN_KEY);
  if (text === null) return null;
  const stored = JSON.parse(text) as TokenOwner & { token: string };
  const isValid =
    stored.databaseId === databaseId &&
    stored.pulledPageCount <= pulledPageCount;
  return isValid ? stored.token : null;
}

export function saveToken(
  secureStorage: KeyValueStorage,
  { databaseId, pulledPageCount }: TokenOwner,
  token: string,
): Promise<void> {
  const text = JSON.stringify({ databaseId, pulledPageCount, token });
  return secureStorage.setItem(SYNC_TOKEN_KEY, text);
}

export function removeToken(secureStorage: KeyValueStorage): Promise<void> {
  return secureStorage.removeItem(SYNC_TOKEN_KEY);
}
