import { splitIntoChunks } from '../lib/arrays';
import type { SqlConnection, SqlValue } from '../services/sql-connection';

export type SqlExecutor = Pick<SqlConnection, 'run' | 'selectAll'>;

/** Rows per statement. Small enough that the screen stays responsive between statements. */
export const BATCH_SIZE = 500;

/** The right side of `IN`, for a list bound as one `JSON.stringify` parameter. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK's error would hide the cause.
    await connection.execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/**
 * For a write of every row of `table`: building an index once is a sort, while maintaining it touches a random page per row.
 * Call it inside a transaction, whose rollback restores the indexes.
 */
export async function runWithoutIndexes(
  sql: SqlExecutor,
  table: string,
  task: () => Promise<void>,
): Promise<void> {
  // The primary key's index has no definition and stays.
  const indexes = await sql.selectAll<{ name: string; definition: string }>(
    "SELECT name, sql AS definition FROM sqlite_schema WHERE type = 'index' AND tbl_name = ? AND sql IS NOT NULL",
    [table],
  );
  for (const { name } of indexes) await sql.run(`DROP INDEX ${name}`);
  await task();
  for (const { definition } of indexes) await sql.run(definition);
}

/** Inserts `rows`, replacing those with the same primary key. */
export async function replaceRows(
  sql: SqlExecutor,
  table: string,
  columns: readonly string[],
  rows: readonly (readonly SqlValue[])[],
): Promise<void> {
  const values = columns.map((_, index) => `value ->> ${index}`).join(', ');
  for (const batch of splitIntoChunks(rows, BATCH_SIZE)) {
    // One JSON parameter crosses to native code much faster than a parameter per value.
    await sql.run(
      `INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) SELECT ${values} FROM json_each(?)`,
      [JSON.stringify(batch)],
    );
  }
}
