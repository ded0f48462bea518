import type { LocalDate } from '../lib/local-date';
import type { Timestamp } from '../lib/records';
import { JSON_LIST, type SqlExecutor } from './sql';

export async function hasTransactionTombstonesBefore(
  sql: SqlExecutor,
  cutoff: Timestamp,
): Promise<boolean> {
  const rows = await sql.selectAll(
    "SELECT 1 FROM tombstones WHERE recordType = 'transaction' AND updatedAt < ? LIMIT 1",
    [cutoff],
  );
  return rows.length > 0;
}

/** Includes ignored payments. */
export async function selectPaidOccurrenceDates(
  sql: SqlExecutor,
  scheduleId: string,
): Promise<Set<LocalDate>> {
  const rows = await sql.selectAll<{ occurrenceDate: LocalDate }>(
    'SELECT occurrenceDate FROM transactions WHERE scheduleId = ? AND occurrenceDate IS NOT NULL',
    [scheduleId],
  );
  return new Set(rows.map(({ occurrenceDate }) => occurrenceDate));
}

export async function filterDeletedTransactionIds(
  sql: SqlExecutor,
  ids: readonly string[],
): Promise<string[]> {
  const rows = await sql.selectAll<{ id: string }>(
    `SELECT id FROM tombstones WHERE recordType = 'transaction' AND id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  return rows.map(({ id }) => id);
}

export type TombstoneFilter = {
  cutoff: Timestamp;
  retainedIds: readonly string[];
  /** Whether to keep the tombstones that the cloud has not confirmed. */
  retainsQueued: boolean;
};

/** Deletes the tombstones older than `cutoff`, with their queue entries and preserved payloads. */
export async function deleteTombstones(
  sql: SqlExecutor,
  { cutoff, retainedIds, retainsQueued }: TombstoneFilter,
): Promise<void> {
  const expiredKeys = `SELECT recordType, id FROM tombstones
    WHERE updatedAt < ? AND id NOT IN ${JSON_LIST} AND NOT (? AND EXISTS (
      SELECT 1 FROM sync_queue AS entry WHERE entry.recordType = tombstones.recordType AND entry.id = tombstones.id
    ))`;
  for (const table of ['sync_preserved_payloads', 'sync_queue', 'tombstones']) {
    await sql.run(
      `DELETE FROM ${table} WHERE (recordType, id) IN (${expiredKeys})`,
      [cutoff, JSON.stringify(retainedIds), Number(retainsQueued)],
    );
  }
}
