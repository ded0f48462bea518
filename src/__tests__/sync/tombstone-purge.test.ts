import { createFakeCloud } from '../../../dev/syncstore.fake';
import { postAutopayPayments } from '../../db/autopay';
import { insertDefaultCategories } from '../../db/database';
import { skipOccurrence, unskipOccurrence } from '../../db/occurrences';
import {
  archiveSchedule,
  pauseSchedule,
  unarchiveSchedule,
  updateSchedule,
} from '../../db/schedules';
import { selectRecordsByIds } from '../../db/tables';
import { deleteTransaction } from '../../db/transactions';
import { undoChanges } from '../../db/undo';
import { DEFAULT_CATEGORIES } from '../../lib/default-categories';
import { derivePaymentId } from '../../lib/record-ids';
import {
  openSyncDevice,
  readTombstoneIds,
  readTransactionNames,
  syncDevices,
} from '../support/sync-device';
import {
  addBill,
  addTransaction,
  payOccurrence,
  readTransactions,
  TODAY,
} from '../support/test-database';

const AFTER_RETENTION = '2027-04-12T08:00';

let cloud;
let device;

beforeEach(async () => {
  cloud = createFakeCloud();
  device = await openSyncDevice(cloud);
});

async function addTombstone() {
  const id = await addTransaction(device.database);
  await deleteTransaction(device.database, id);
  return id;
}

function syncAt(localTime) {
  device.clock.setNow(localTime);
  return device.engine.sync();
}

it.each([
  ['89 days', '2027-04-09T08:00', 1],
  ['92 days', AFTER_RETENTION, 0],
])(
  'after %s, at %s, keeps %i of one tombstone',
  async (_, localTime, expectedCount) => {
    await addTombstone();
    await syncDevices(device);

    await syncAt(localTime);

    expect(await readTombstoneIds(device)).toHaveLength(expectedCount);
  },
);

it('purges on a device that never synced, without a request', async () => {
  await device.engine.disable();
  await addTombstone();

  await syncAt(AFTER_RETENTION);

  expect(await readTombstoneIds(device)).toEqual([]);
  expect(device.syncStore.requestCount).toBe(0);
});

it('keeps a tombstone whose live record is in the cloud, also with sync off', async () => {
  const id = await addTransaction(device.database);
  await syncDevices(device);
  await device.engine.disable();
  await deleteTransaction(device.database, id);

  await syncAt(AFTER_RETENTION);

  expect(await readTombstoneIds(device)).toEqual([id]);
});

it('does not let a deleted default category come back', async () => {
  const { id } = DEFAULT_CATEGORIES[1];
  await device.database.write((session) =>
    session.deleteRecords('category', [id]),
  );
  await syncAt(AFTER_RETENTION);

  await device.database.write(insertDefaultCategories);

  expect(
    await device.database.read((session) =>
      selectRecordsByIds(session, 'category', [id]),
    ),
  ).toEqual([]);
});

it('lets a payment that is made again after the purge win', async () => {
  const rentId = await addBill(device.database);
  await payOccurrence(device.database, rentId, '2027-01-01');
  await deleteTransaction(
    device.database,
    derivePaymentId(rentId, '2027-01-01'),
  );
  await syncAt(AFTER_RETENTION);
  expect(await readTombstoneIds(device)).toEqual([]);
  await payOccurrence(device.database, rentId, '2027-01-01');
  const otherDevice = await openSyncDevice(cloud);

  await syncDevices(device, otherDevice);

  expect(await readTransactionNames(otherDevice)).toEqual(['Rent']);
});

describe('a deleted autopay payment', () => {
  const occurrenceDate = TODAY;
  const changeEndDate = (database, id, endDate) =>
    updateSchedule(database, id, { details: { endDate } }, TODAY);

  it.each([
    ['active', async () => undefined, async () => undefined],
    [
      'skipped',
      (database, scheduleId) =>
        skipOccurrence(database, { scheduleId, occurrenceDate }, TODAY),
      (database, scheduleId) =>
        unskipOccurrence(database, { scheduleId, occurrenceDate }),
    ],
    [
      'paused',
      (database, id) =>
        pauseSchedule(database, id, { from: TODAY, until: null }),
      (database, _, changeSet) => undoChanges(database, changeSet),
    ],
    [
      'archived',
      (database, id) => archiveSchedule(database, id, TODAY),
      (database, id) => unarchiveSchedule(database, id, TODAY),
    ],
    [
      'ended earlier',
      (database, id) => changeEndDate(database, id, '2027-01-01'),
      (database, id) => changeEndDate(database, id, null),
    ],
  ])(
    'is not posted again when its bill was %s during the purge',
    async (_, suspend, resume) => {
      const { database } = device;
      const id = await addBill(database, {
        startDate: '2026-12-10',
        autopayStartDate: TODAY,
      });
      await postAutopayPayments(database, TODAY);
      await deleteTransaction(database, derivePaymentId(id, occurrenceDate));
      const changeSet = await suspend(database, id);
      await syncAt(AFTER_RETENTION);
      await resume(database, id, changeSet);

      await postAutopayPayments(database, TODAY);

      expect(await readTransactions(database)).toEqual([]);
    },
  );
});
