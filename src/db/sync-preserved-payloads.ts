import type { RecordType, Timestamp } from '../lib/records';
import { JSON_LIST, replaceRows, type SqlExecutor } from './sql';

/** The cloud's version of a record, kept verbatim because it holds more than this app version can store. */
export type PreservedPayload = {
  id: string;
  updatedAt: Timestamp;
  payload: string;
  /** True when the record is valid and only has unknown fields. */
  isReadable: boolean;
};

export async function selectPreservedPayloadsByIds(
  sql: SqlExecutor,
  recordType: RecordType,
  ids: readonly string[],
): Promise<Map<string, string>> {
  const rows = await sql.selectAll<{ id: string; payload: string }>(
    `SELECT id, payload FROM sync_preserved_payloads WHERE recordType = ? AND id IN ${JSON_LIST}`,
    [recordType, JSON.stringify(ids)],
  );
  return new Map(rows.map(({ id, payload }) => [id, payload]));
}

export function replacePreservedPayloads(
  sql: SqlExecutor,
  recordType: RecordType,
  payloads: readonly PreservedPayload[],
): Promise<void> {
  const columns = ['recordType', 'id', 'updatedAt', 'payload', 'isReadable'];
  const rows = payloads.map(({ id, updatedAt, payload, isReadable }) => [
    recordType,
    id,
    updatedAt,
    payload,
    Number(isReadable),
  ]);
  return replaceRows(sql, 'sync_preserved_payloads', columns, rows);
}

/** Deletes the unreadable payloads of `ids`, and the readable ones of `replacedIds`, a subset. */
export function deletePreservedPayloads(
  sql: SqlExecutor,
  recordType: RecordType,
  { ids, replacedIds }: { ids: string[]; replacedIds: string[] },
): Promise<void> {
  return sql.run(
    `DELETE FROM sync_preserved_payloads WHERE recordType = ? AND id IN ${JSON_LIST}
      AND (NOT isReadable OR id IN ${JSON_LIST})`,
    [recordType, JSON.stringify(ids), JSON.stringify(replacedIds)],
  );
}

export async function countUnreadablePayloads(
  sql: SqlExecutor,
): Promise<number> {
  const [row] = await sql.selectAll<{ count: number }>(
    'SELECT count(*) AS count FROM sync_preserved_payloads WHERE NOT isReadable',
  );
  return row!.count;
}

/** They describe one zone. In another, nothing would ever release the edits that they hold back. */
export function deleteUnreadablePayloads(sql: SqlExecutor): Promise<void> {
  return sql.run('DELETE FROM sync_preserved_payloads WHERE NOT isReadable');
}
