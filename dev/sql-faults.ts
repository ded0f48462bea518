import type { SqlConnection } from '../src/services/sql-connection';
import { waitForDelay } from './delay';

/** Writable at any time; each statement reads the current values. */
export type SqlFaults = {
  /** While set, every SELECT rejects with it. */
  readError: Error | null;
  /** While set, every INSERT, UPDATE and DELETE rejects with it. */
  writeError: Error | null;
  readDelayMilliseconds: number;
  writeDelayMilliseconds: number;
};

export const IO_ERROR = new Error('disk I/O error');
export const DISK_FULL_ERROR = new Error('database or disk is full');

const READ_PATTERN = /^\s*(SELECT|WITH)\b/i;
const WRITE_PATTERN = /^\s*(INSERT|REPLACE|UPDATE|DELETE)\b/i;

export function createSqlFaults(): SqlFaults {
  return {
    readError: null,
    writeError: null,
    readDelayMilliseconds: 0,
    writeDelayMilliseconds: 0,
  };
}

/** Wraps a real connection, so that its statements can be made slow or failing. */
export function injectSqlFaults(
  connection: SqlConnection,
  faults: SqlFaults,
): SqlConnection {
  async function applyFaults(sql: string): Promise<void> {
    if (READ_PATTERN.test(sql)) {
      await waitForDelay(faults.readDelayMilliseconds);
      if (faults.readError) throw faults.readError;
    } else if (WRITE_PATTERN.test(sql)) {
      await waitForDelay(faults.writeDelayMilliseconds);
      if (faults.writeError) throw faults.writeError;
    }
  }

  return {
    async execute(sql) {
      await applyFaults(sql);
      return connection.execute(sql);
    },
    async run(sql, parameters) {
      await applyFaults(sql);
      return connection.run(sql, parameters);
    },
    async selectAll(sql, parameters) {
      await applyFaults(sql);
      return connection.selectAll(sql, parameters);
    },
    close: () => connection.close(),
  };
}
