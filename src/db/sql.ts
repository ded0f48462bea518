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
