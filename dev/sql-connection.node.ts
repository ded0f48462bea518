import { Database } from 'node-sqlite3-wasm';
import type { SqlConnection } from '../src/services/sql-connection';

/** Real SQLite for tests and benchmarks. Without `filePath` the database is in memory. */
export function openNodeSqlConnection(filePath?: string): SqlConnection {
  const database = new Database(filePath);
  // This build has no shared memory, so it supports WAL only with an exclusive lock.
  database.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    execute: async (sql) => database.exec(sql),
    run: async (sql, parameters = []) => {
      database.run(sql, [...parameters]);
    },
    selectAll: async <Row>(
      sql: string,
      parameters: Parameters<SqlConnection['selectAll']>[1] = [],
    ) => database.all(sql, [...parameters]) as Row[],
    close: async () => database.close(),
  };
}
