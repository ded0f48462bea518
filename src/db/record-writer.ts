import { splitIntoChunks } from '../lib/arrays';
import {
  type Draft,
  LOWEST_TIMESTAMP,
  type RecordByType,
  type RecordType,
  type Timestamp,
  type Tombstone,
} from '../lib/records';
import { getNextTimestamp } from '../lib/timestamps';
import type { RecordChange } from './changes';
import { BATCH_SIZE, JSON_LIST, replaceRows, type SqlExecutor } from './sql';
import { replaceRecords, selectRecordsByIds, TABLES } from './tables';

/** A live record or its tombstone. */
export type RecordVersion<Type extends RecordType = RecordType> =
  RecordByType[Type] | Tombstone;

/** The only way to change records. Within one call, ids must be distinct. */
export type RecordWriter = {
  /** Inserts or replaces records, stamps `updatedAt` and queues them for sync. */
  saveRecords<Type extends RecordType>(
    recordType: Type,
    drafts: readonly Draft<RecordByType[Type]>[],
  ): Promise<void>;
  /** Replaces live records with tombstones and queues those for sync. */
  deleteRecords(recordType: RecordType, ids: readonly string[]): Promise<void>;
  /** Inserts the drafts that have neither a record nor a tombstone, with the lowest `updatedAt`. */
  insertAbsentRecords<Type extends RecordType>(
    recordType: Type,
    drafts: readonly Draft<RecordByType[Type]>[],
  ): Promise<void>;
  /** Stamps each draft 1 ms after the tombstone that it replaces, so that it still loses to any later edit. */
  reviveRecords<Type extends RecordType>(
    recordType: Type,
    drafts: readonly Draft<RecordByType[Type]>[],
  ): Promise<void>;
  /** Inserts and queues a tombstone for each id that has neither a record nor a tombstone. */
  insertAbsentTombstones(
    recordType: RecordType,
    ids: readonly string[],
  ): Promise<void>;
  /** Stores versions from the cloud as they are, without stamping or queueing them. */
  storeRemoteVersions<Type extends RecordType>(
    recordType: Type,
    versions: readonly RecordVersion<Type>[],
  ): Promise<void>;
};

type VersionById<Type extends RecordType> = Map<string, RecordVersion<Type>>;

const VERSION_COLUMNS = ['recordType', 'id', 'updatedAt'];

export function isTombstone(version: RecordVersion): version is Tombstone {
  return 'deleted' in version;
}

function toLiveRecord<Type extends RecordType>(
  version: RecordVersion<Type> | undefined,
): RecordByType[Type] | null {
  return version && !isTombstone(version) ? version : null;
}

function isUneditedAutopayPayment(record: object | undefined): boolean {
  return !!record && 'createdVia' in record && record.createdVia === 'autopay';
}

export async function selectVersionsByIds<Type extends RecordType>(
  sql: SqlExecutor,
  recordType: Type,
  ids: readonly string[],
): Promise<VersionById<Type>> {
  const versions: VersionById<Type> = new Map();
  for (const record of await selectRecordsByIds(sql, recordType, ids)) {
    versions.set(record.id, record);
  }
  if (versions.size === ids.length) return versions;

  const tombstones = await sql.selectAll<Omit<Tombstone, 'deleted'>>(
    `SELECT id, updatedAt FROM tombstones WHERE recordType = ? AND id IN ${JSON_LIST}`,
    [recordType, JSON.stringify(ids)],
  );
  for (const { id, updatedAt } of tombstones) {
    versions.set(id, { id, updatedAt, deleted: true });
  }
  return versions;
}

function replaceVersionRows(
  sql: SqlExecutor,
  table: 'tombstones' | 'sync_queue',
  recordType: RecordType,
  versions: readonly RecordVersion[],
): Promise<void> {
  const rows = versions.map(({ id, updatedAt }) => [recordType, id, updatedAt]);
  return replaceRows(sql, table, VERSION_COLUMNS, rows);
}

/** An id is in its record table or in `tombstones`, never in both. */
async function storeVersions<Type extends RecordType>(
  sql: SqlExecutor,
  recordType: Type,
  versions: readonly RecordVersion<Type>[],
  previousById: VersionById<Type>,
): Promise<void> {
  const tombstones = versions.filter(isTombstone);
  const records = versions.flatMap((version) => toLiveRecord(version) ?? []);
  const revivedIds = records
    .map(({ id }) => id)
    .filter((id) => previousById.has(id) && isTombstone(previousById.get(id)!));

  await replaceRecords(sql, recordType, records);
  if (revivedIds.length > 0) {
    await sql.run(
      `DELETE FROM tombstones WHERE recordType = ? AND id IN ${JSON_LIST}`,
      [recordType, JSON.stringify(revivedIds)],
    );
  }
  if (tombstones.length > 0) {
    await replaceVersionRows(sql, 'tombstones', recordType, tombstones);
    await sql.run(
      `DELETE FROM ${TABLES[recordType].name} WHERE id IN ${JSON_LIST}`,
      [JSON.stringify(tombstones.map(({ id }) => id))],
    );
  }
}

/** Appends each change that it makes to `changes`. */
export function createRecordWriter(
  sql: SqlExecutor,
  now: Timestamp,
  changes: RecordChange[],
): RecordWriter {
  /** `buildVersion` returns the version to store for an item, or null to leave it as it is. */
  async function writeVersions<
    Type extends RecordType,
    Item extends { id: string },
  >(
    recordType: Type,
    items: readonly Item[],
    isQueued: boolean,
    buildVersion: (
      item: Item,
      previous: RecordVersion<Type> | undefined,
    ) => RecordVersion<Type> | null,
  ): Promise<void> {
    for (const batch of splitIntoChunks(items, BATCH_SIZE)) {
      const ids = batch.map(({ id }) => id);
      const previousById = await selectVersionsByIds(sql, recordType, ids);
      const versions = batch.flatMap(
        (item) => buildVersion(item, previousById.get(item.id)) ?? [],
      );

      for (const version of versions) {
        const { id } = version;
        const previous = toLiveRecord(previousById.get(id));
        const current = toLiveRecord(version);
        if (previous || current) {
          changes.push({ recordType, id, previous, current } as RecordChange);
        }
      }
      await storeVersions(sql, recordType, versions, previousById);
      if (isQueued) {
        await replaceVersionRows(sql, 'sync_queue', recordType, versions);
      }
    }
  }

  function stampDraft<Type extends RecordType>(
    draft: Draft<RecordByType[Type]>,
    updatedAt: Timestamp,
  ): RecordByType[Type] {
    return { ...draft, updatedAt } as RecordByType[Type];
  }

  return {
    saveRecords: (recordType, drafts) =>
      writeVersions(recordType, drafts, true, (draft, previous) => {
        // A payment that stays automatic advances by 1 ms, so it still loses to an edit on another device.
        const staysAutomatic =
          isUneditedAutopayPayment(draft) && isUneditedAutopayPayment(previous);
        const earliest = staysAutomatic ? LOWEST_TIMESTAMP : now;
        return stampDraft(
          draft,
          getNextTimestamp(earliest, previous?.updatedAt),
        );
      }),
    deleteRecords: (recordType, ids) =>
      writeVersions(
        recordType,
        ids.map((id) => ({ id })),
        true,
        ({ id }, previous) =>
          previous && !isTombstone(previous)
            ? {
                id,
                updatedAt: getNextTimestamp(now, previous.updatedAt),
                deleted: true,
              }
            : null,
      ),
    insertAbsentRecords: (recordType, drafts) =>
      writeVersions(recordType, drafts, true, (draft, previous) =>
        previous ? null : stampDraft(draft, LOWEST_TIMESTAMP),
      ),
    reviveRecords: (recordType, drafts) =>
      writeVersions(recordType, drafts, true, (draft, previous) =>
        stampDraft(
          draft,
          getNextTimestamp(LOWEST_TIMESTAMP, previous?.updatedAt),
        ),
      ),
    insertAbsentTombstones: (recordType, ids) =>
      writeVersions(
        recordType,
        ids.map((id) => ({ id })),
        true,
        ({ id }, previous) =>
          previous ? null : { id, updatedAt: now, deleted: true },
      ),
    storeRemoteVersions: (recordType, versions) =>
      writeVersions(recordType, versions, false, (version) => version),
  };
}
