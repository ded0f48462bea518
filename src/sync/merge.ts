import type { WriteSession } from '../db/database';
import {
  isTombstone,
  type RecordVersion,
  selectVersionsByIds,
} from '../db/record-writer';
import type { SqlExecutor } from '../db/sql';
import { deleteExpectedRecords } from '../db/sync-expected-records';
import {
  deletePreservedPayloads,
  type PreservedPayload,
  replacePreservedPayloads,
  selectPreservedPayloadsByIds,
} from '../db/sync-preserved-payloads';
import { deleteQueueEntries, insertQueueEntries } from '../db/sync-queue';
import { groupByKey } from '../lib/arrays';
import type { RecordType } from '../lib/records';
import type { SyncRecord } from '../services/sync-store';
import { supersedes } from './last-writer-wins';
import { decodePayload, encodePayload } from './payload';

/** This device's versions, as the cloud would hold them, in the order of `ids`. Ids with no version are absent. */
export async function selectLocalRecords(
  sql: SqlExecutor,
  recordType: RecordType,
  ids: readonly string[],
): Promise<SyncRecord[]> {
  const versionById = await selectVersionsByIds(sql, recordType, ids);
  const preservedById = await selectPreservedPayloadsByIds(
    sql,
    recordType,
    ids,
  );
  const versions = ids.flatMap((id) => versionById.get(id) ?? []);
  return versions.map((version) => ({
    recordType,
    id: version.id,
    updatedAt: version.updatedAt,
    payload: isTombstone(version)
      ? null
      : encodePayload(recordType, version, preservedById.get(version.id)),
  }));
}

type DecodedRecord = {
  /** Absent when this app version cannot read the record. */
  version?: RecordVersion;
  preserved?: PreservedPayload;
};

function decodeRecord(remote: SyncRecord): DecodedRecord {
  const { recordType, id, updatedAt, payload } = remote;
  if (payload === null) return { version: { id, updatedAt, deleted: true } };

  const decoded = decodePayload(recordType, remote, payload);
  switch (decoded.status) {
    case 'malformed':
      return {};
    case 'unreadable':
      return { preserved: { id, updatedAt, payload, isReadable: false } };
    case 'readable':
      return encodePayload(recordType, decoded.record) === payload
        ? { version: decoded.record }
        : {
            version: decoded.record,
            preserved: { id, updatedAt, payload, isReadable: true },
          };
  }
}

async function mergeRecordsOfType(
  session: WriteSession,
  recordType: RecordType,
  remoteRecords: readonly SyncRecord[],
): Promise<void> {
  const ids = remoteRecords.map(({ id }) => id);
  const localRecords = await selectLocalRecords(session, recordType, ids);
  const localById = new Map(localRecords.map((local) => [local.id, local]));

  const winningVersions: RecordVersion[] = [];
  const preservedPayloads: PreservedPayload[] = [];
  const unsentRecords: SyncRecord[] = [];
  const settledRecords: SyncRecord[] = [];
  const replacedIds: string[] = [];
  for (const remote of remoteRecords) {
    const local = localById.get(remote.id);
    if (local && !supersedes(local, remote) && !supersedes(remote, local)) {
      settledRecords.push(local);
      continue;
    }

    const { version, preserved } = decodeRecord(remote);
    // A deleted record keeps its unknown fields until the purge, so that Undo restores them.
    if (remote.payload !== null) replacedIds.push(remote.id);
    if (preserved) preservedPayloads.push(preserved);
    if (local && supersedes(local, remote)) {
      unsentRecords.push(local);
    } else if (version) {
      winningVersions.push(version);
      if (local) settledRecords.push(local);
    }
  }

  await session.storeRemoteVersions(recordType, winningVersions);
  await deletePreservedPayloads(session, recordType, { ids, replacedIds });
  await replacePreservedPayloads(session, recordType, preservedPayloads);
  await deleteQueueEntries(session, settledRecords);
  await insertQueueEntries(session, unsentRecords);
  await deleteExpectedRecords(session, recordType, ids);
}

/** Stores each remote version that wins, and queues each local one that wins. A record must not occur twice. */
export async function mergeRemoteRecords(
  session: WriteSession,
  remoteRecords: readonly SyncRecord[],
): Promise<void> {
  const groups = groupByKey(remoteRecords, ({ recordType }) => recordType);
  for (const [recordType, records] of groups) {
    await mergeRecordsOfType(session, recordType, records);
  }
}
