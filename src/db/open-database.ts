import type { SqlConnection } from '../services/sql-connection';
import {
  createDatabase,
  type Database,
  type DatabaseDependencies,
  insertDefaultCategories,
} from './database';
import { applyMigrations, MIGRATIONS, readSchemaVersion } from './migrations';

export type OpenDatabaseOptions = DatabaseDependencies & {
  /** Runs before stored data is migrated, on the old schema. If it rejects, nothing is migrated. */
  beforeMigration?: (connection: SqlConnection) => Promise<void>;
  migrations?: readonly string[];
};

export type OpenDatabaseResult =
  | { ok: true; database: Database }
  | { ok: false; reason: 'newerVersion' | 'unreadable' };

async function prepareDatabase({
  beforeMigration,
  migrations = MIGRATIONS,
  ...dependencies
}: OpenDatabaseOptions): Promise<OpenDatabaseResult> {
  const { connection } = dependencies;
  const version = await readSchemaVersion(connection);
  if (version > migrations.length) return { ok: false, reason: 'newerVersion' };

  await connection.execute(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL',
  );
  if (version < migrations.length) {
    if (version > 0) await beforeMigration?.(connection);
    await applyMigrations(connection, migrations, version);
  }

  const database = createDatabase(dependencies);
  await database.write(insertDefaultCategories);
  return { ok: true, database };
}

/** On failure it closes the connection and leaves the file as it was. */
export async function openDatabase(
  options: OpenDatabaseOptions,
): Promise<OpenDatabaseResult> {
  const result = await prepareDatabase(options).catch(
    (): OpenDatabaseResult => ({ ok: false, reason: 'unreadable' }),
  );
  if (!result.ok) await options.connection.close().catch(() => undefined);
  return result;
}
