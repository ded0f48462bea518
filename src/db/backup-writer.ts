import { sumNumbers } from '../lib/arrays';
import {
  type BackupEntryType,
  type BackupHeader,
  formatBackupEntry,
  formatBackupHeader,
  type RecordCounts,
} from '../lib/backup-format';
import { RECORD_TYPES, type RecordType } from '../lib/records';
import type { ProgressListener } from '../lib/sliced-task';
import type { Database } from './database';
import { BATCH_SIZE, type SqlExecutor } from './sql';
import { buildRecordExpression, TABLES } from './tables';

/** `table` is the SQL after `FROM`, and `expression` renders one of its rows as JSON. */
type EntrySource = { type: BackupEntryType; table: string; expression: string };

const DELETED_TRANSACTION_SOURCE: EntrySource = {
  type: 'deletedTransaction',
  table: "(SELECT id FROM tombstones WHERE recordType = 'transaction')",
  expression: "json_object('id', id)",
};

async function countRows(sql: SqlExecutor, table: string): Promise<number> {
  const [row] = await sql.selectAll<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${table}`,
  );
  return row!.rowCount;
}

export async function selectRecordCounts(
  sql: SqlExecutor,
): Promise<RecordCounts> {
  return {
    category: await countRows(sql, TABLES.category.name),
    schedule: await countRows(sql, TABLES.schedule.name),
    transaction: await countRows(sql, TABLES.transaction.name),
    occurrenceOverride: await countRows(sql, TABLES.occurrenceOverride.name),
  };
}

/** Uses only the columns that the table has, since a backup before a migration reads an older schema. */
async function selectRecordSource(
  sql: SqlExecutor,
  type: RecordType,
): Promise<EntrySource> {
  const table = TABLES[type].name;
  const columns = await sql.selectAll<{ name: string }>(
    'SELECT name FROM pragma_table_info(?)',
    [table],
  );
  const columnNames = columns.map(({ name }) => name);
  return { type, table, expression: buildRecordExpression(type, columnNames) };
}

async function* selectEntryPages(
  sql: SqlExecutor,
  { type, table, expression }: EntrySource,
): AsyncGenerator<string[]> {
  let lastId = '';
  for (;;) {
    const rows = await sql.selectAll<{ id: string; record: string }>(
      `SELECT id, ${expression} AS record FROM ${table} WHERE id > ? ORDER BY id LIMIT ?`,
      [lastId, BATCH_SIZE],
    );
    if (rows.length === 0) return;
    yield rows.map(({ record }) => formatBackupEntry(type, record));
    lastId = rows.at(-1)!.id;
  }
}

/** Yields a backup file one page at a time. Nothing may write to the database until it ends. */
export async function* selectBackupChunks(
  sql: SqlExecutor,
  now: Date,
  onProgress?: ProgressListener,
): AsyncGenerator<string> {
  const counts: BackupHeader['counts'] = {
    ...(await selectRecordCounts(sql)),
    deletedTransaction: await countRows(sql, DELETED_TRANSACTION_SOURCE.table),
  };
  const [schema] = await sql.selectAll<{ version: number }>(
    'SELECT user_version AS version FROM pragma_user_version',
  );
  const { version } = schema!;
  yield formatBackupHeader({ version, createdAt: now.toISOString(), counts });

  const sources: EntrySource[] = [];
  for (const type of RECORD_TYPES) {
    sources.push(await selectRecordSource(sql, type));
  }

  const totalCount = sumNumbers(Object.values(counts));
  let writtenCount = 0;
  for (const source of [...sources, DELETED_TRANSACTION_SOURCE]) {
    for await (const lines of selectEntryPages(sql, source)) {
      yield lines.join('');
      writtenCount += lines.length;
      onProgress?.(writtenCount / totalCount);
    }
  }
}

/** Starts a read that occupies the database until `release` is called. */
function acquireReadSession(
  database: Database,
): Promise<{ session: SqlExecutor; release: () => void }> {
  return new Promise((resolve, reject) => {
    database
      .read(
        (session) =>
          new Promise<void>((release) => resolve({ session, release })),
      )
      .catch(reject);
  });
}

/** Yields one consistent backup: other reads and writes wait until the last chunk has been consumed. */
export async function* readBackupChunks(
  database: Database,
  now: Date,
  onProgress?: ProgressListener,
): AsyncGenerator<string> {
  const { session, release } = await acquireReadSession(database);
  try {
    yield* selectBackupChunks(session, now, onProgress);
  } finally {
    release();
  }
}
