import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeFiles } from '../../../dev/files.fake';
import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import {
  createSqlFaults,
  DISK_FULL_ERROR,
  injectSqlFaults,
} from '../../../dev/sql-faults';
import {
  backUpAndRestore,
  backUpBeforeMigration,
  listAutomaticBackups,
} from '../../db/backup-directory';
import { restoreBackup } from '../../db/backup-restore';
import { MIGRATIONS } from '../../db/migrations';
import { openDatabase } from '../../db/open-database';
import {
  createBackup,
  NOW,
  readAllDrafts,
  readBackupText,
} from '../support/backups';
import {
  addTransaction,
  openTestDatabase,
  readTransactions,
  TODAY,
} from '../support/test-database';

let files;
let sqlFaults;
let connection;
let database;
let emptyBackup;
beforeEach(async () => {
  files = createFakeFiles();
  sqlFaults = createSqlFaults();
  connection = injectSqlFaults(openNodeSqlConnection(), sqlFaults);
  database = await openTestDatabase({ connection });
  emptyBackup = await createBackup(database);
  await addTransaction(database, { name: 'Coffee' });
});
afterEach(() => database.close());

function restoreEmptyBackup(now = NOW) {
  return backUpAndRestore(database, emptyBackup, {
    directory: files.backups,
    now,
  });
}

async function readLatestBackup() {
  const [{ name }] = await listAutomaticBackups(files.backups);
  return (await readBackupText(files.backupTexts.get(name))).backup;
}

it('backs up the records that a restore replaces', async () => {
  await restoreEmptyBackup();
  const { entries } = await readLatestBackup();
  expect(entries.transaction).toMatchObject([{ name: 'Coffee' }]);
});

it('does not restore when the automatic backup fails', async () => {
  files.writeError = DISK_FULL_ERROR;
  await expect(restoreEmptyBackup()).rejects.toBe(DISK_FULL_ERROR);
  expect(await readTransactions(database)).toHaveLength(1);
});

it('keeps no automatic backup of a restore that failed', async () => {
  sqlFaults.writeError = DISK_FULL_ERROR;
  await expect(restoreEmptyBackup()).rejects.toBe(DISK_FULL_ERROR);
  expect(files.backupTexts.size).toBe(0);
});

it('keeps the last three backups, also when the clock is set back', async () => {
  for (const year of [2030, 2029, 2028, 2027]) {
    await restoreEmptyBackup(new Date(year, 5));
  }
  const backups = await listAutomaticBackups(files.backups);
  expect(backups.map(({ createdAt }) => createdAt.getFullYear())).toEqual([
    2027, 2028, 2029,
  ]);
});

it('keeps a restore’s backup through any number of migration attempts', async () => {
  await restoreEmptyBackup();
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await backUpBeforeMigration(connection, files.backups, NOW);
  }
  const backups = await listAutomaticBackups(files.backups);
  expect(backups.at(-1).reason).toBe('restore');
});

it('restores the backup of the old schema after a migration', async () => {
  const expectedDrafts = await readAllDrafts(database);
  const { database: migratedDatabase } = await openDatabase({
    connection,
    clock: createFakeClock(`${TODAY}T08:00`),
    createId: randomUUID,
    migrations: [
      ...MIGRATIONS,
      "ALTER TABLE transactions ADD COLUMN payee TEXT; UPDATE transactions SET name = 'Migrated'",
    ],
    beforeMigration: () =>
      backUpBeforeMigration(connection, files.backups, NOW),
  });
  await restoreBackup(migratedDatabase, await readLatestBackup(), TODAY);
  expect(await readAllDrafts(migratedDatabase)).toEqual(expectedDrafts);
});
