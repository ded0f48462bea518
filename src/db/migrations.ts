import type { SqlConnection } from '../services/sql-connection';
import { CREATE_RECORD_TABLES } from './schema/record-tables';
import { ADD_SCHEDULE_IMPORT_KEY } from './schema/schedule-import-key';
import { CREATE_SYNC_TABLES } from './schema/sync-tables';
import { runInTransaction } from './sql';

/** Entry n upgrades version n to n + 1. A released entry never changes, and a new one only adds. */
export const MIGRATIONS: readonly string[] = [
  CREATE_RECORD_TABLES + CREATE_SYNC_TABLES,
  ADD_SCHEDULE_IMPORT_KEY,
];

export async function readSchemaVersion(
  connection: SqlConnection,
): Promise<number> {
  const [row] = await connection.selectAll<{ user_version: number }>(
    'PRAGMA user_version',
  );
  return row!.user_version;
}

/** Applies every migration after `fromVersion`, or none of them. */
export function applyMigrations(
  connection: SqlConnection,
  migrations: readonly string[],
  fromVersion: number,
): Promise<void> {
  return runInTransaction(connection, async () => {
    for (const migration of migrations.slice(fromVersion)) {
      await connection.execute(migration);
    }
    await connection.execute(`PRAGMA user_version = ${migrations.length}`);
  });
}
