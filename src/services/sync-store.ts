import type { RecordType, Timestamp } from '../lib/records';

/** One record as the cloud holds it. A tombstone has a null `payload`. */
export type SyncRecord = {
  recordType: RecordType;
  id: string;
  updatedAt: Timestamp;
  /** JSON text, opaque to the store, which encrypts it. */
  payload: string | null;
};

export type SyncFailure =
  | { reason: 'offline' }
  | { reason: 'signedOut' }
  /** iCloud is restricted or the account is temporarily unavailable. */
  | { reason: 'accountUnavailable' }
  | { reason: 'quotaFull' }
  | { reason: 'rateLimited'; retryAfterSeconds: number }
  /** The request has too many records or bytes. */
  | { reason: 'limitExceeded' }
  | { reason: 'tokenExpired' }
  /** The zone does not exist: it was never created, or it was removed. */
  | { reason: 'zoneMissing' }
  | { reason: 'unexpected'; message: string };

export type SyncOutcome<Value> =
  ({ ok: true } & Value) | { ok: false; failure: SyncFailure };

export type PushItemResult = { recordType: RecordType; id: string } & (
  | { status: 'saved' }
  /** The cloud's version wins by last-writer-wins, or equals the pushed one. */
  | { status: 'superseded'; serverRecord: SyncRecord }
  | { status: 'failed'; failure: SyncFailure }
);

export type PulledPage = {
  records: SyncRecord[];
  token: string;
  hasMore: boolean;
};

/**
 * The private cloud database. Expected failures are values; no method rejects.
 *
 * Last-writer-wins: the greater `updatedAt` wins. On a tie a tombstone beats a live record,
 * and between live records the `payload` that is greater by UTF-16 code units wins.
 */
export type SyncStore = {
  /** `accountId` identifies the signed-in iCloud account. */
  status(): Promise<SyncOutcome<{ accountId: string }>>;
  /** Saves each record that wins. Only `createZone: true` creates a missing zone. */
  push(
    records: SyncRecord[],
    options?: { createZone: boolean },
  ): Promise<SyncOutcome<{ results: PushItemResult[] }>>;
  /** A null `token` pulls from the beginning. */
  pullSince(token: string | null): Promise<SyncOutcome<PulledPage>>;
  /** Removes the zone with every record in it. Succeeds when it is already missing. */
  deleteZone(): Promise<SyncOutcome<object>>;
};
