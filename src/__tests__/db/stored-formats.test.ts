import {
  copyFileSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import { createFakeCloud } from '../../../dev/syncstore.fake';
import { restoreBackup } from '../../db/backup-restore';
import { selectBackupChunks } from '../../db/backup-writer';
import { MIGRATIONS } from '../../db/migrations';
import { selectRecordsByIds } from '../../db/tables';
import { derivePaymentId } from '../../lib/record-ids';
import { readBackupText } from '../support/backups';
import {
  FORMATS_DIRECTORY,
  readVisibleState,
} from '../support/format-fixtures';
import { openSyncDevice, syncDevices } from '../support/sync-device';
import { openTestDatabase, TODAY } from '../support/test-database';

const versions = readdirSync(FORMATS_DIRECTORY).filter((name) =>
  /^\d+$/.test(name),
);

let directory;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'dueline-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function connectToCopy(version) {
  const filePath = join(directory, 'dueline.db');
  copyFileSync(join(FORMATS_DIRECTORY, version, 'dueline.db'), filePath);
  return openNodeSqlConnection(filePath);
}

function openDatabaseCopy(version) {
  return openTestDatabase({ connection: connectToCopy(version) });
}

it('has fixtures for every format version', () => {
  expect(new Set(versions)).toEqual(
    new Set(MIGRATIONS.map((_, index) => String(index + 1))),
  );
});

describe.each(versions)('format version %s', (version) => {
  const readFixture = (name) =>
    readFileSync(join(FORMATS_DIRECTORY, version, name), 'utf8');
  // A later version may add fields, so the comparison allows more than `expected` has.
  const expected = JSON.parse(readFixture('expected.json'));

  it('opens its database whole', async () => {
    const database = await openDatabaseCopy(version);
    expect(await readVisibleState(database)).toMatchObject(expected);
    await database.close();
  });

  it('migrates its database to the schema of a fresh install', async () => {
    const schemas = [];
    for (const database of [
      await openDatabaseCopy(version),
      await openTestDatabase(),
    ]) {
      schemas.push(
        await database.read((session) =>
          session.selectAll('SELECT sql FROM sqlite_schema ORDER BY name'),
        ),
      );
      await database.close();
    }
    expect(schemas[0]).toEqual(schemas[1]);
  });

  it('restores its backup whole', async () => {
    const database = await openTestDatabase();
    const { backup } = await readBackupText(readFixture('backup.jsonl'));
    await restoreBackup(database, backup, TODAY);
    expect(await readVisibleState(database)).toMatchObject(expected);
  });

  it('restores the backup that is made before its migration', async () => {
    const connection = connectToCopy(version);
    let text = '';
    for await (const chunk of selectBackupChunks(connection, new Date(0))) {
      text += chunk;
    }
    await connection.close();

    const database = await openTestDatabase();
    await restoreBackup(database, (await readBackupText(text)).backup, TODAY);

    expect(await readVisibleState(database)).toMatchObject(expected);
  });

  it('pulls its sync records whole', async () => {
    const cloud = createFakeCloud();
    await cloud
      .connectDevice()
      .push(JSON.parse(readFixture('sync-records.json')), { createZone: true });
    const device = await openSyncDevice(cloud);
    await syncDevices(device);
    expect(await readVisibleState(device.database)).toMatchObject(expected);
  });

  it('derives the ids that its payments have', () => {
    const payments = expected.records.transaction.filter(
      ({ scheduleId }) => scheduleId,
    );
    expect(
      payments.map(({ scheduleId, occurrenceDate, role }) =>
        derivePaymentId(scheduleId, role ?? occurrenceDate),
      ),
    ).toEqual(payments.map(({ id }) => id));
  });
});

it("takes a schedule's importKey from the payload that version 1 preserved", async () => {
  const connection = connectToCopy('1');
  const [{ id, updatedAt }] = await connection.selectAll(
    'SELECT id, updatedAt FROM schedules',
  );
  await connection.run(
    "INSERT INTO sync_preserved_payloads VALUES ('schedule', ?, ?, ?, 1)",
    [id, updatedAt, '{"fields":{"importKey":"key#1"},"version":1}'],
  );

  const database = await openTestDatabase({ connection });

  expect(
    await database.read((session) =>
      selectRecordsByIds(session, 'schedule', [id]),
    ),
  ).toMatchObject([{ importKey: 'key#1' }]);
  await database.close();
});
