import type {
  PulledPage,
  PushItemResult,
  SyncFailure,
  SyncOutcome,
  SyncRecord,
  SyncStore,
} from '../src/services/sync-store';
import { supersedes } from '../src/sync/last-writer-wins';
import { waitForDelay } from './delay';

/** CloudKit's limits for one request. */
export const MAX_REQUEST_RECORD_COUNT = 400;
const MAX_REQUEST_PAYLOAD_LENGTH = 2_000_000;

const DEFAULT_ACCOUNT_ID = 'account-1';
export const RETRY_AFTER_SECONDS = 30;

export type FakeCondition =
  | 'online'
  | 'offline'
  | 'signedOut'
  | 'accountUnavailable'
  | 'rateLimited'
  /** Every live record of a push fails. */
  | 'quotaFull'
  /** Every second record of a push fails, starting with the first. */
  | 'partialFailure'
  /** A push takes effect, and the device sees it fail as offline. */
  | 'responseLost';

/** One device's connection. Its fields are writable, and each request reads the current values. */
export type FakeSyncStore = SyncStore & {
  condition: FakeCondition;
  /** Each account has its own zone. Assign another id to simulate a changed account. */
  accountId: string;
  delayMilliseconds: number;
  requestCount: number;
};

export type FakeCloud = {
  connectDevice(): FakeSyncStore;
  /** Empty when the account has no zone. */
  listRecords(accountId?: string): SyncRecord[];
  hasZone(accountId?: string): boolean;
  /** As deleting the app's data in the iCloud settings does. */
  removeZone(accountId?: string): void;
  expireTokens(): void;
  /** JSON text for the `snapshot` option. Tokens stay valid across it. */
  createSnapshot(): string;
};

type Zone = {
  /** A token is valid for one generation. A new zone and `expireTokens` each start another. */
  generation: number;
  /** Every save in order. The entry of a replaced version is null. */
  changeLog: (SyncRecord | null)[];
  logIndexByName: Record<string, number>;
};

type Snapshot = { generationCount: number; zones: [string, Zone][] };

function fail(failure: SyncFailure): { ok: false; failure: SyncFailure } {
  return { ok: false, failure };
}

function exceedsRequestLimit(records: SyncRecord[]): boolean {
  const payloadLength = records.reduce(
    (total, { payload }) => total + (payload?.length ?? 0),
    0,
  );
  return (
    records.length > MAX_REQUEST_RECORD_COUNT ||
    payloadLength > MAX_REQUEST_PAYLOAD_LENGTH
  );
}

function saveRecord(
  zone: Zone,
  record: SyncRecord,
  index: number,
  condition: FakeCondition,
): PushItemResult {
  const key = { recordType: record.recordType, id: record.id };
  const name = `${record.recordType}_${record.id}`;
  const logIndex = zone.logIndexByName[name];
  const serverRecord = logIndex === undefined ? null : zone.changeLog[logIndex];

  if (serverRecord && !supersedes(record, serverRecord)) {
    return { ...key, status: 'superseded', serverRecord };
  }
  if (condition === 'quotaFull' && record.payload !== null) {
    return { ...key, status: 'failed', failure: { reason: 'quotaFull' } };
  }
  if (condition === 'partialFailure' && index % 2 === 0) {
    const message = 'Simulated failure of one record.';
    return {
      ...key,
      status: 'failed',
      failure: { reason: 'unexpected', message },
    };
  }
  if (logIndex !== undefined) zone.changeLog[logIndex] = null;
  zone.logIndexByName[name] = zone.changeLog.push(record) - 1;
  return { ...key, status: 'saved' };
}

function readPage(
  { generation, changeLog }: Zone,
  token: string | null,
  pageSize: number,
): SyncOutcome<PulledPage> {
  const [tokenGeneration, start = 0] = token?.split(':').map(Number) ?? [
    generation,
  ];
  if (tokenGeneration !== generation) return fail({ reason: 'tokenExpired' });

  const records: SyncRecord[] = [];
  let index = start;
  for (; index < changeLog.length && records.length < pageSize; index += 1) {
    const record = changeLog[index];
    if (record) records.push(record);
  }
  return {
    ok: true,
    // CloudKit returns a page as a dictionary, so the order of its records is not the order of saving.
    records: records.reverse(),
    token: `${generation}:${index}`,
    hasMore: index < changeLog.length,
  };
}

/** An in-memory private CloudKit database that serves several devices. */
export function createFakeCloud({
  pageSize = 200,
  snapshot,
}: { pageSize?: number; snapshot?: string | null } = {}): FakeCloud {
  const initial: Snapshot = snapshot
    ? JSON.parse(snapshot)
    : { generationCount: 0, zones: [] };
  const zoneByAccountId = new Map(initial.zones);
  let { generationCount } = initial;

  function createZone(accountId: string): void {
    generationCount += 1;
    zoneByAccountId.set(accountId, {
      generation: generationCount,
      changeLog: [],
      logIndexByName: {},
    });
  }

  function connectDevice(): FakeSyncStore {
    async function sendRequest<Value>(
      handleRequest: () => SyncOutcome<Value>,
    ): Promise<SyncOutcome<Value>> {
      device.requestCount += 1;
      await waitForDelay(device.delayMilliseconds);
      switch (device.condition) {
        case 'offline':
        case 'signedOut':
        case 'accountUnavailable':
          return fail({ reason: device.condition });
        case 'rateLimited':
          return fail({
            reason: 'rateLimited',
            retryAfterSeconds: RETRY_AFTER_SECONDS,
          });
        default:
          return handleRequest();
      }
    }

    const device: FakeSyncStore = {
      condition: 'online',
      accountId: DEFAULT_ACCOUNT_ID,
      delayMilliseconds: 0,
      requestCount: 0,
      status: () =>
        sendRequest(() => ({ ok: true, accountId: device.accountId })),
      push: (records, options) =>
        sendRequest<{ results: PushItemResult[] }>(() => {
          const { accountId, condition } = device;
          if (options?.createZone && !zoneByAccountId.has(accountId)) {
            createZone(accountId);
          }
          const zone = zoneByAccountId.get(accountId);
          if (!zone) return fail({ reason: 'zoneMissing' });
          if (exceedsRequestLimit(records)) {
            return fail({ reason: 'limitExceeded' });
          }
          const results = records.map((record, index) =>
            saveRecord(zone, record, index, condition),
          );
          if (condition === 'responseLost') return fail({ reason: 'offline' });
          return { ok: true, results };
        }),
      pullSince: (token) =>
        sendRequest<PulledPage>(() => {
          const zone = zoneByAccountId.get(device.accountId);
          if (!zone) return fail({ reason: 'zoneMissing' });
          return readPage(zone, token, pageSize);
        }),
      deleteZone: () =>
        sendRequest(() => {
          zoneByAccountId.delete(device.accountId);
          return { ok: true };
        }),
    };
    return device;
  }

  return {
    connectDevice,
    listRecords: (accountId = DEFAULT_ACCOUNT_ID) =>
      (zoneByAccountId.get(accountId)?.changeLog ?? []).filter(
        (record) => record !== null,
      ),
    hasZone: (accountId = DEFAULT_ACCOUNT_ID) => zoneByAccountId.has(accountId),
    removeZone(accountId = DEFAULT_ACCOUNT_ID) {
      zoneByAccountId.delete(accountId);
    },
    createSnapshot: () =>
      JSON.stringify({ generationCount, zones: [...zoneByAccountId] }),
    expireTokens() {
      for (const zone of zoneByAccountId.values()) {
        generationCount += 1;
        zone.generation = generationCount;
      }
    },
  };
}
