import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import { IO_ERROR } from '../../../dev/sql-faults';
import { openTestDatabase } from './test-database';

/** Every row of every table, by table name. */
export async function readAllRows(connection) {
  const tables = await connection.selectAll(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await connection.selectAll(
      `SELECT * FROM ${name} ORDER BY 1, 2`,
    );
  }
  return rowsByTable;
}

/** Wraps `connection` so that one chosen statement rejects. ROLLBACK always runs. */
function createStatementFault(connection, error) {
  let remainingCount = Infinity;
  let failedSql = null;

  function wrapMethod(method) {
    return async (sql, parameters) => {
      if (sql !== 'ROLLBACK' && remainingCount-- === 0) {
        failedSql = sql;
        throw error;
      }
      return connection[method](sql, parameters);
    };
  }

  return {
    connection: {
      ...connection,
      execute: wrapMethod('execute'),
      run: wrapMethod('run'),
      selectAll: wrapMethod('selectAll'),
    },
    scheduleFailure(statementIndex) {
      remainingCount = statementIndex;
      failedSql = null;
    },
    /** Returns the SQL that failed, or null when the chosen statement was never reached. */
    clearFailure() {
      remainingCount = Infinity;
      return failedSql;
    },
  };
}

/**
 * Runs `write` once per SQL statement that it issues, failing that statement, and expects every
 * table and every cached ledger to be unchanged. The last run has no fault and must change the data.
 *
 * @param options.seed `(database)`: writes the initial records. Its result is passed to `write`.
 * @param options.write `(database, seedResult)`: the write under test.
 * @param options.error What the failing statement rejects with, such as `DISK_FULL_ERROR`.
 */
export async function expectAtomicWrite({ seed, write, error = IO_ERROR }) {
  const connection = openNodeSqlConnection();
  const fault = createStatementFault(connection, error);
  const database = await openTestDatabase({ connection: fault.connection });
  const seedResult = await seed?.(database);

  async function readState() {
    const ledgers = await database.read((session) => session.listLedgers());
    return {
      rows: await readAllRows(connection),
      // A ledger also holds closures, which never compare equal.
      ledgers: Object.fromEntries(
        ledgers.map(({ schedule, payments }) => [
          schedule.id,
          { schedule, payments },
        ]),
      ),
    };
  }

  const initialState = await readState();
  for (let statementIndex = 0; ; statementIndex += 1) {
    fault.scheduleFailure(statementIndex);
    const rejection = await write(database, seedResult).then(
      () => null,
      (reason) => reason,
    );
    const failedSql = fault.clearFailure();
    // A write resolves in spite of a fault only when the statement ran after its commit.
    if (rejection === null) break;
    if (failedSql === null) throw rejection;

    expect({ failedSql, rejection, ...(await readState()) }).toEqual({
      failedSql,
      rejection: error,
      ...initialState,
    });
  }
  expect(await readAllRows(connection)).not.toEqual(initialState.rows);
  await database.close();
}
