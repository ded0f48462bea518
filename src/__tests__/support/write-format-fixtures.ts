// Writes the fixtures of the current format version: npx tsx src/__tests__/support/write-format-fixtures.ts
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import { createFakeCloud } from '../../../dev/syncstore.fake';
import { MIGRATIONS } from '../../db/migrations';
import { createBackupText } from './backups';
import { FORMATS_DIRECTORY, readVisibleState } from './format-fixtures';
import { openSyncDevice, syncDevices } from './sync-device';
import { addBill, addPlan, addTransaction, TODAY } from './test-database';
import { seedWriteTargets, WRITES } from './write-catalog';

/** Between them, these set every field to something other than its default. */
async function seedRecords(database) {
  const targets = await seedWriteTargets(database);
  for (const name of [
    'autopay',
    'overriding an occurrence',
    'editing a schedule',
    'paying and adjusting a plan',
    'paying off',
    'adding a category',
    'importing',
  ] as const) {
    await WRITES[name](database, targets);
  }
  await addTransaction(database, {
    name: 'Łódź "Café"',
    note: 'Two\nlines',
    currency: 'KWD',
  });
  await addBill(database, {
    name: 'Salary',
    kind: 'income',
    monthDays: [15, 31],
    weekendAdjustment: 'previousFriday',
  });
  await addBill(database, {
    name: 'Cleaner',
    currency: 'JPY',
    monthWeekday: { ordinal: -1, weekday: 5 },
    endDate: '2027-12-31',
    isAmountEstimated: true,
    reminderEnabled: true,
    advanceNoticeDays: 14,
  });
  await addPlan(
    database,
    { name: 'Loan', annualRateBasisPoints: 600, principalMinor: 9900 },
    { paidCount: 1, downPayment: { amountMinor: 2500, date: TODAY } },
  );
  const convertedTransactionId = await addTransaction(database);
  await addPlan(database, { name: 'Converted' }, { convertedTransactionId });
}

async function writeFixtures() {
  const directory = join(FORMATS_DIRECTORY, String(MIGRATIONS.length));
  // Throws when the directory exists: the fixtures of a released version never change.
  mkdirSync(directory);

  const cloud = createFakeCloud();
  const device = await openSyncDevice(cloud, {
    sqlConnection: openNodeSqlConnection(join(directory, 'dueline.db')),
  });
  await seedRecords(device.database);
  await syncDevices(device);

  const writeJson = (name, value) =>
    writeFileSync(join(directory, name), `${JSON.stringify(value)}\n`);
  writeJson('sync-records.json', cloud.listRecords());
  writeJson('expected.json', await readVisibleState(device.database));
  writeFileSync(
    join(directory, 'backup.jsonl'),
    await createBackupText(device.database),
  );
  await device.database.close();
}

void writeFixtures();
