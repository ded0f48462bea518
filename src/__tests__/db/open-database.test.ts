import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import { MIGRATIONS } from '../../db/migrations';
import { openDatabase } from '../../db/open-database';
import { systemClock } from '../../services/clock';
import { addTransaction, readTransactions } from '../support/test-database';

const NEXT_MIGRATIONS = [...MIGRATIONS, 'CREATE TABLE added (id TEXT);'];

let directory;
let filePath;

const openFile = (options = {}) =>
  openDatabase({
    connection: openNodeSqlConnection(filePath),
    clock: systemClock,
    createId: randomUUID,
    ...options,
  });

async function countTransactions(options) {
  const { database } = await openFile(options);
  const { length } = await readTransactions(database);
  await database.close();
  return length;
}

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'dueline-'));
  filePath = join(directory, 'dueline.db');
  const { database } = await openFile();
  await addTransaction(database);
  await database.close();
});
afterEach(() => rmSync(directory, { recursive: true }));

it('keeps the records through a migration', async () => {
  expect(await countTransactions({ migrations: NEXT_MIGRATIONS })).toBe(1);
});

it('refuses a database from a newer version and leaves its bytes alone', async () => {
  await countTransactions({ migrations: NEXT_MIGRATIONS });
  const bytes = readFileSync(filePath);
  expect(await openFile()).toEqual({ ok: false, reason: 'newerVersion' });
  expect(readFileSync(filePath).equals(bytes)).toBe(true);
});

it('refuses a file that is not a database and leaves its bytes alone', async () => {
  const text = 'not a database '.repeat(100);
  writeFileSync(filePath, text);
  expect(await openFile()).toEqual({ ok: false, reason: 'unreadable' });
  expect(readFileSync(filePath, 'utf8')).toBe(text);
});

it.each([
  [
    'a migration fails',
    { migrations: [...MIGRATIONS, 'DELETE FROM transactions; NOT SQL;'] },
  ],
  [
    'the backup before it fails',
    {
      migrations: NEXT_MIGRATIONS,
      beforeMigration: () => Promise.reject(new Error('full')),
    },
  ],
])('stays at the old version when %s', async (_, options) => {
  await openFile(options);
  expect(await countTransactions()).toBe(1);
});
