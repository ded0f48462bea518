import { joinChunks } from '../../../dev/files.fake';
import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import { readBackupChunks, selectBackupChunks } from '../../db/backup-writer';
import { BATCH_SIZE } from '../../db/sql';
import { buildTransactionDraft } from '../../lib/schedules/drafts';
import { createBackup, NOW, readBackupText } from '../support/backups';
import {
  addTransaction,
  openTestDatabase,
  readTransactions,
  TODAY,
} from '../support/test-database';

let connection;
let database;
beforeEach(async () => {
  connection = openNodeSqlConnection();
  database = await openTestDatabase({ connection });
});
afterEach(() => database.close());

it('writes every record when there are several pages', async () => {
  const drafts = Array.from({ length: 2 * BATCH_SIZE + 1 }, (_, index) =>
    buildTransactionDraft({
      id: String(index),
      name: 'Coffee',
      amountMinor: 450,
      currency: 'USD',
      date: TODAY,
    }),
  );
  await database.write((session) => session.saveRecords('transaction', drafts));
  const { entries } = await createBackup(database);
  expect(entries.transaction).toHaveLength(drafts.length);
});

it('leaves out a write that starts while the backup is being written', async () => {
  const chunks = readBackupChunks(database, NOW);
  const { value: header } = await chunks.next();
  const pendingWrite = addTransaction(database);
  const result = await readBackupText(header + (await joinChunks(chunks)));
  await pendingWrite;
  expect(result.backup.entries.transaction).toEqual([]);
});

it('releases the database when the consumer stops early', async () => {
  const chunks = readBackupChunks(database, NOW);
  await chunks.next();
  await chunks.return();
  expect(await readTransactions(database)).toEqual([]);
});

it('reads a schema that lacks one of the current columns', async () => {
  await addTransaction(database, { name: 'Coffee' });
  await connection.execute('ALTER TABLE transactions DROP COLUMN role');
  const text = await joinChunks(selectBackupChunks(connection, NOW));
  const { record } = JSON.parse(text.trimEnd().split('\n').at(-1));
  expect(record.name).toBe('Coffee');
  expect(record).not.toHaveProperty('role');
});
