import { RECORD_TYPES, type RecordType, type Timestamp } from '../lib/records';
import { replaceRows, type SqlExecutor } from './sql';
import { TABLES } from './tables';

// `sync_queue` names each local version that the cloud has not confirmed.

export type QueueEntry = {
  recordType: RecordType;
  id: string;
  updatedAt: Timestamp;
};

/** An entry is held back while the cloud has a version of its record that this app cannot read. */
const IS_PUSHABLE = `NOT EXISTS (
  SELECT 1 FROM sync_preserved_payloads AS preserved
  WHERE preserved.recordType = sync_queue.recordType AND preserved.id = sync_queue.id AND NOT preserved.isReadable
)`;

/** Transactions come by date, so that each page that another device pulls touches few pages of its indexes. */
export async function selectPushableIds(
  sql: SqlExecutor,
  recordType: RecordType,
): Promise<string[]> {
  const rows = await sql.selectAll<{ id: string }>(
    `SELECT id FROM sync_queue LEFT JOIN transactions USING (id)
     WHERE recordType = ? AND ${IS_PUSHABLE} ORDER BY date, id`,
    [recordType],
  );
  return rows.map(({ id }) => id);
}

export async function countPushableEntries(sql: SqlExecutor): Promise<number> {
  const [row] = await sql.selectAll<{ count: number }>(
    `SELECT count(*) AS count FROM sync_queue WHERE ${IS_PUSHABLE}`,
  );
  return row!.count;
}

function toQueueRows(entries: readonly QueueEntry[]): string[][] {
  return entries.map(({ recordType, id, updatedAt }) => [
    recordType,
    id,
    updatedAt,
  ]);
}

export function insertQueueEntries(
  sql: SqlExecutor,
  entries: readonly QueueEntry[],
): Promise<void> {
  const columns = ['recordType', 'id', 'updatedAt'];
  return replaceRows(sql, 'sync_queue', columns, toQueueRows(entries));
}

/** Matches `updatedAt` too, so a record that was edited during its push stays queued. */
export async function deleteQueueEntries(
  sql: SqlExecutor,
  entries: readonly QueueEntry[],
): Promise<void> {
  if (entries.length === 0) return;
  await sql.run(
    `DELETE FROM sync_queue WHERE (recordType, id, updatedAt) IN
      (SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))`,
    [JSON.stringify(toQueueRows(entries))],
  );
}

export async function queueAllVersions(sql: SqlExecutor): Promise<void> {
  await sql.run(
    'INSERT OR IGNORE INTO sync_queue SELECT recordType, id, updatedAt FROM tombstones',
  );
  for (const recordType of RECORD_TYPES) {
    await sql.run(
      `INSERT OR IGNORE INTO sync_queue SELECT ?, id, updatedAt FROM ${TABLES[recordType].name}`,
      [recordType],
    );
  }
}
