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

// FULL makes a commit survive a power loss. A 32 MB cache holds the search index of 200,000 transactions; the default is 2 MB.
const CONNECTION_PRAGMAS = `
PRAGMA journal_mode = WAL;
PRAGMA synchronous = FULL;
PRAGMA cache_size = -32000;
PRAGMA temp_store = MEMORY;
`;

async function prepareDatabase({
  beforeMigration,
  migrations = MIGRATIONS,
  ...dependencies
}: OpenDatabaseOptions): Promise<OpenDatabaseResult> {
  const { connection } = dependencies;
  const version = await readSchemaVersion(connection);
  if (version > migrations.length) return { ok: false, reason: 'newerVersion' };

  await connection.execute(CONNECTION_PRAGMAS);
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
