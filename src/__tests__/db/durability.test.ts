import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import { DISK_FULL_ERROR, IO_ERROR } from '../../../dev/sql-faults';
import { isDiskFullError } from '../../queries/write-failure';
import { expectAtomicWrite, readAllRows } from '../support/statement-faults';
import {
  addTransaction,
  openTestDatabase,
  readTransactions,
} from '../support/test-database';
import { seedWriteTargets, WRITES } from '../support/write-catalog';

const FILE_NAME = 'dueline.db';

let directories;

function createDirectory() {
  directories.push(mkdtempSync(join(tmpdir(), 'dueline-')));
  return directories.at(-1);
}

/** Opens a copy of the files as they are now, as the next launch would after a crash. */
async function readRowsAfterCrash(directory) {
  const copy = createDirectory();
  cpSync(directory, copy, {
    recursive: true,
    filter: (path) => !path.endsWith('.lock'),
  });
  const connection = openNodeSqlConnection(join(copy, FILE_NAME));
  const database = await openTestDatabase({ connection });
  const rows = await readAllRows(connection);
  await database.close();
  return JSON.stringify(rows);
}

beforeEach(() => {
  directories = [];
});
afterEach(() =>
  directories.forEach((directory) => rmSync(directory, { recursive: true })),
);

describe.each(Object.entries(WRITES))('%s', (_, write) => {
  it.each([
    ['an I/O error', IO_ERROR],
    ['a full disk', DISK_FULL_ERROR],
  ])('changes nothing when any statement fails with %s', (_, error) =>
    expectAtomicWrite({ seed: seedWriteTargets, write, error }),
  );

  it('reopens with all of it or none after a crash at any statement', async () => {
    const directory = createDirectory();
    const connection = openNodeSqlConnection(join(directory, FILE_NAME));
    let states = null;
    const wrapMethod = (method) => async (sql, parameters) => {
      await connection[method](sql, parameters);
      states?.add(await readRowsAfterCrash(directory));
    };
    const database = await openTestDatabase({
      connection: {
        ...connection,
        execute: wrapMethod('execute'),
        run: wrapMethod('run'),
      },
    });
    const targets = await seedWriteTargets(database);
    const stateBefore = JSON.stringify(await readAllRows(connection));

    states = new Set();
    await write(database, targets);

    expect([...states]).toEqual([
      stateBefore,
      JSON.stringify(await readAllRows(connection)),
    ]);
    await database.close();
  });
});

describe('when SQLite itself runs out of pages', () => {
  let connection;
  let database;
  let failure;

  beforeEach(async () => {
    connection = openNodeSqlConnection(join(createDirectory(), FILE_NAME));
    database = await openTestDatabase({ connection });
    await connection.execute('PRAGMA max_page_count = 1');
    failure = await addTransaction(database, {
      note: 'x'.repeat(100_000),
    }).catch((error) => error);
  });
  afterEach(() => database.close());

  it('reports a full disk', () => {
    expect(isDiskFullError(failure)).toBe(true);
  });

  it('accepts the next write once there is space', async () => {
    await connection.execute('PRAGMA max_page_count = 100000');
    await addTransaction(database, { name: 'After' });
    expect(await readTransactions(database)).toMatchObject([{ name: 'After' }]);
  });
});
