import { RECORD_TYPES, type RecordType } from '../lib/records';
import { JSON_LIST, type SqlExecutor } from './sql';
import { TABLES } from './tables';

// `sync_expected_records` names the records that a pull from the beginning has yet to return.
// A zone never drops a record, so one that stays here shows that the zone was replaced.

/** Expects every live record that the cloud has confirmed. */
export async function insertExpectedRecords(sql: SqlExecutor): Promise<void> {
  for (const recordType of RECORD_TYPES) {
    await sql.run(
      `INSERT OR IGNORE INTO sync_expected_records SELECT ?, id FROM ${TABLES[recordType].name} AS record
        WHERE NOT EXISTS (SELECT 1 FROM sync_queue WHERE recordType = ? AND id = record.id)`,
      [recordType, recordType],
    );
  }
}

export function deleteExpectedRecords(
  sql: SqlExecutor,
  recordType: RecordType,
  ids: readonly string[],
): Promise<void> {
  return sql.run(
    `DELETE FROM sync_expected_records WHERE recordType = ? AND id IN ${JSON_LIST}`,
    [recordType, JSON.stringify(ids)],
  );
}

export function deleteAllExpectedRecords(sql: SqlExecutor): Promise<void> {
  return sql.run('DELETE FROM sync_expected_records');
}

export async function hasExpectedRecords(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql.selectAll(
    'SELECT 1 FROM sync_expected_records LIMIT 1',
  );
  return rows.length > 0;
}
