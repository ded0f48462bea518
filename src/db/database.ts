import { DEFAULT_CATEGORIES } from '../lib/default-categories';
import type { Ledger } from '../lib/schedules/ledger';
import type { Clock } from '../services/clock';
import type { SqlConnection } from '../services/sql-connection';
import {
  type ChangeSet,
  listAffectedScheduleIds,
  type RecordChange,
} from './changes';
import { createLedgerCache } from './ledgers';
import { refreshPaymentSummaries } from './payment-summaries';
import { createRecordWriter, type RecordWriter } from './record-writer';
import { runInTransaction, type SqlExecutor } from './sql';

export type ReadSession = SqlExecutor & {
  /** Every schedule, in no particular order. In a write, call it before changing anything. */
  listLedgers(): Promise<Ledger[]>;
  findLedger(scheduleId: string): Promise<Ledger | null>;
};

export type WriteSession = ReadSession & RecordWriter;

/** `sync` marks records that came from the cloud, and `erase` a return to the first-run state. */
export type CommitEvent = { origin: 'local' | 'sync' | 'erase' };

/** Tasks run one at a time, so a task must never await another `read` or `write`. */
export type Database = {
  read<Result>(
    task: (session: ReadSession) => Promise<Result>,
  ): Promise<Result>;
  /** One SQL transaction: it resolves once committed, and changes nothing when it rejects. */
  write<Value>(
    task: (session: WriteSession) => Promise<Value>,
    origin?: 'local' | 'sync',
  ): Promise<ChangeSet<Value>>;
  /** Empties every table, leaving no tombstones, and restores the default categories. */
  erase(): Promise<void>;
  /** Fires after each commit that changed a record. Returns the unsubscribe function. */
  subscribe(listener: (event: CommitEvent) => void): () => void;
  /** Defers payment summaries and the events of `sync` writes while `task` runs, then fires at most one event. Calls must not overlap. */
  coalesceSyncEvents<Result>(task: () => Promise<Result>): Promise<Result>;
  createId(): string;
  close(): Promise<void>;
};

export type DatabaseDependencies = {
  connection: SqlConnection;
  clock: Clock;
  createId: () => string;
};

export function insertDefaultCategories(session: WriteSession): Promise<void> {
  return session.insertAbsentRecords('category', DEFAULT_CATEGORIES);
}

async function deleteAllRows(sql: SqlExecutor): Promise<void> {
  const tables = await sql.selectAll<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite_%'",
  );
  for (const { name } of tables) await sql.run(`DELETE FROM ${name}`);
}

export function createDatabase({
  connection,
  clock,
  createId,
}: DatabaseDependencies): Database {
  const listeners = new Set<(event: CommitEvent) => void>();
  const ledgerCache = createLedgerCache(connection);
  const readSession: ReadSession = {
    run: (sql, parameters) => connection.run(sql, parameters),
    selectAll: (sql, parameters) => connection.selectAll(sql, parameters),
    listLedgers: async () => [...(await ledgerCache.readLedgers()).values()],
    findLedger: async (id) => (await ledgerCache.readLedgers()).get(id) ?? null,
  };

  // Overlapping transactions on one connection would roll each other back.
  let lastTask: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = lastTask.then(task);
    lastTask = result.catch(() => undefined);
    return result;
  }

  // Null while `sync` events fire at once.
  let deferredEventCount: number | null = null;
  function emitCommitEvent(origin: CommitEvent['origin']): void {
    if (origin === 'sync' && deferredEventCount !== null)
      deferredEventCount += 1;
    else for (const listener of listeners) listener({ origin });
  }

  async function commitTask<Value>(
    task: (session: WriteSession) => Promise<Value>,
    origin: CommitEvent['origin'],
  ): Promise<ChangeSet<Value>> {
    const changes: RecordChange[] = [];
    const now = clock.getNow().toISOString();
    const writer = createRecordWriter(connection, now, changes);
    let value: Value;
    try {
      value = await runInTransaction(connection, async () => {
        const result = await task({ ...readSession, ...writer });
        await refreshPaymentSummaries(
          connection,
          changes,
          deferredEventCount !== null,
        );
        return result;
      });
    } finally {
      // Also after a rollback: the task may have cached rows that were never committed.
      ledgerCache.invalidateSchedules(changes.flatMap(listAffectedScheduleIds));
    }
    if (changes.length > 0) emitCommitEvent(origin);
    return { changes, value };
  }

  async function eraseTables(): Promise<void> {
    await commitTask(async (session) => {
      ledgerCache.invalidateAll();
      await deleteAllRows(session);
      await insertDefaultCategories(session);
    }, 'erase');
    // Deleted rows stay readable in free pages and in the log until these run. The erase stands if they fail.
    await connection
      .execute('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)')
      .catch(() => undefined);
  }

  return {
    read: (task) => enqueueTask(() => task(readSession)),
    write: (task, origin = 'local') =>
      enqueueTask(() => commitTask(task, origin)),
    erase: () => enqueueTask(eraseTables),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async coalesceSyncEvents(task) {
      deferredEventCount = 0;
      try {
        return await task();
      } finally {
        const hasDeferredEvents = deferredEventCount > 0;
        deferredEventCount = null;
        if (hasDeferredEvents) {
          // An empty write stores the deferred summaries. If it fails, reads compute them until the next write.
          await enqueueTask(() =>
            commitTask(async () => undefined, 'sync'),
          ).catch(() => undefined);
          emitCommitEvent('sync');
        }
      }
    },
    createId,
    close: () => enqueueTask(() => connection.close()),
  };
}
