import { createFakeCloud } from '../../../dev/syncstore.fake';
import { postAutopayPayments } from '../../db/autopay';
import { selectRecords } from '../../db/tables';
import { deleteTransaction, updateTransaction } from '../../db/transactions';
import { DEFAULT_CATEGORIES } from '../../lib/default-categories';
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
  readLedger,
  readTransactions,
  TODAY,
} from '../support/test-database';

let cloud;
let deviceA;
let deviceB;

beforeEach(async () => {
  cloud = createFakeCloud();
  deviceA = await openSyncDevice(cloud);
  deviceB = await openSyncDevice(cloud);
});

function readCategories({ database }) {
  return database.read((session) =>
    selectRecords(session, 'category', 'categories ORDER BY id'),
  );
}

async function addSharedTransaction(fields = {}) {
  const id = await addTransaction(deviceA.database, fields);
  await syncDevices(deviceA, deviceB);
  return id;
}

it('the same rent paid on two offline devices is one payment', async () => {
  const rentId = await addBill(deviceA.database);
  await syncDevices(deviceA, deviceB);
  await payOccurrence(deviceA.database, rentId, '2027-01-01');
  await payOccurrence(deviceB.database, rentId, '2027-01-01');

  await syncDevices(deviceA, deviceB, deviceA);

  for (const { database } of [deviceA, deviceB]) {
    const { payments } = await readLedger(database, rentId);
    expect(await readTransactions(database)).toHaveLength(1);
    expect(payments.paidMinor).toBe(120_000);
  }
});

it('two fresh installs share one set of categories', async () => {
  await syncDevices(deviceA, deviceB, deviceA);

  expect(await readCategories(deviceA)).toHaveLength(DEFAULT_CATEGORIES.length);
  expect(await readCategories(deviceB)).toEqual(await readCategories(deviceA));
  expect(cloud.listRecords()).toHaveLength(DEFAULT_CATEGORIES.length);
});

it('a reinstall with a surviving token pulls everything', async () => {
  await addTransaction(deviceA.database, { name: 'Gym' });
  await syncDevices(deviceA, deviceA);
  const { secureStorage } = deviceA;
  expect(secureStorage.items.size).toBe(1);

  const reinstalledDevice = await openSyncDevice(cloud, { secureStorage });
  await syncDevices(reinstalledDevice);

  expect(await readTransactionNames(reinstalledDevice)).toEqual(['Gym']);
});

it('a device away 120 days does not bring back deleted records', async () => {
  const untouchedId = await addSharedTransaction({ name: 'Untouched' });
  const editedId = await addSharedTransaction({ name: 'Edited' });
  await updateTransaction(deviceB.database, editedId, { note: 'Never sent' });
  deviceA.clock.setNow('2027-01-11T08:00');
  await deleteTransaction(deviceA.database, untouchedId);
  await deleteTransaction(deviceA.database, editedId);
  await syncDevices(deviceA);
  deviceA.clock.setNow('2027-05-11T08:00');
  deviceB.clock.setNow('2027-05-11T08:00');
  await syncDevices(deviceA);
  expect(await readTombstoneIds(deviceA)).toEqual([]);
  cloud.expireTokens();

  await syncDevices(deviceB, deviceA);

  expect(await readTransactionNames(deviceA)).toEqual([]);
  expect(await readTransactionNames(deviceB)).toEqual([]);
});

it('keeps the later of two edits, whichever device syncs first', async () => {
  const id = await addSharedTransaction();
  deviceA.clock.setNow('2027-01-10T10:00');
  deviceB.clock.setNow('2027-01-10T09:00');
  await updateTransaction(deviceA.database, id, { name: 'Later' });
  await updateTransaction(deviceB.database, id, { name: 'Earlier' });

  await syncDevices(deviceA, deviceB, deviceA);

  expect(await readTransactionNames(deviceA)).toEqual(['Later']);
  expect(await readTransactionNames(deviceB)).toEqual(['Later']);
});

it('keeps an edit from a device whose clock is behind', async () => {
  const id = await addSharedTransaction();
  deviceB.clock.setNow('2026-01-01T08:00');
  await updateTransaction(deviceB.database, id, { name: 'Slow clock' });

  await syncDevices(deviceB, deviceA);

  expect(await readTransactionNames(deviceA)).toEqual(['Slow clock']);
});

it('lets a deletion win a tie with an edit', async () => {
  const id = await addSharedTransaction();
  await deleteTransaction(deviceA.database, id);
  await updateTransaction(deviceB.database, id, { name: 'Tied' });

  await syncDevices(deviceB, deviceA, deviceB);

  expect(await readTransactionNames(deviceB)).toEqual([]);
});

it('does not let autopay on another device bring back a deleted payment', async () => {
  await addBill(deviceA.database, { autopayStartDate: '2027-01-01' });
  await syncDevices(deviceA, deviceB);
  const { changes } = await postAutopayPayments(deviceA.database, TODAY);
  await deleteTransaction(deviceA.database, changes[0].id);
  await postAutopayPayments(deviceB.database, TODAY);

  await syncDevices(deviceB, deviceA, deviceB);

  expect(await readTransactionNames(deviceA)).toEqual([]);
  expect(await readTransactionNames(deviceB)).toEqual([]);
});

it('leaves only the id and updatedAt of a deleted record in the cloud', async () => {
  const id = await addSharedTransaction();
  await deleteTransaction(deviceA.database, id);

  await syncDevices(deviceA);

  expect(cloud.listRecords()).toContainEqual({
    recordType: 'transaction',
    id,
    updatedAt: expect.any(String),
    payload: null,
  });
});
