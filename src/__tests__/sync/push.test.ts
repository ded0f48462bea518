import {
  createFakeCloud,
  MAX_REQUEST_RECORD_COUNT,
} from '../../../dev/syncstore.fake';
import { updateTransaction } from '../../db/transactions';
import { buildTransactionDraft } from '../../lib/schedules/drafts';
import {
  findCloudRecord,
  interceptNextRequest,
  openSyncDevice,
  readTransactionNames,
  syncDevices,
} from '../support/sync-device';
import {
  addBill,
  addTransaction,
  readTransactions,
  TODAY,
} from '../support/test-database';

let cloud;
let device;

beforeEach(async () => {
  cloud = createFakeCloud();
  device = await openSyncDevice(cloud);
  await syncDevices(device);
});

function addTransactions(count, fields = {}) {
  const drafts = Array.from({ length: count }, (_, index) =>
    buildTransactionDraft({
      id: `id-${index}`,
      name: 'Coffee',
      amountMinor: 350,
      currency: 'USD',
      date: TODAY,
      ...fields,
    }),
  );
  return device.database.write((session) =>
    session.saveRecords('transaction', drafts),
  );
}

function countCloudTransactions(accountId?) {
  return cloud
    .listRecords(accountId)
    .filter(({ recordType }) => recordType === 'transaction').length;
}

function getPendingCount() {
  return device.engine.statusStore.getState().pendingCount;
}

it('pushes more records than one request can hold', async () => {
  await addTransactions(MAX_REQUEST_RECORD_COUNT + 50);

  await syncDevices(device);

  expect(countCloudTransactions()).toBe(MAX_REQUEST_RECORD_COUNT + 50);
});

it('reports the progress of each batch', async () => {
  await addTransactions(450);
  const recordCounts = new Set();
  device.engine.statusStore.subscribe(({ progress }) => {
    if (progress?.step === 'pushing')
      recordCounts.add(`${progress.recordCount}/${progress.totalCount}`);
  });

  await syncDevices(device);

  expect([...recordCounts]).toEqual(['0/450', '200/450', '400/450']);
});

it('pushes transactions in date order', async () => {
  await addTransactions(3);
  await updateTransaction(device.database, 'id-0', { date: '2027-01-11' });
  await updateTransaction(device.database, 'id-2', { date: '2026-12-01' });
  const push = jest.spyOn(device.syncStore, 'push');

  await syncDevices(device);

  const [records] = push.mock.calls[0];
  expect(records.map(({ id }) => id)).toEqual(['id-2', 'id-1', 'id-0']);
});

it('halves a batch that has too many bytes', async () => {
  await addTransactions(4, { note: 'x'.repeat(900_000) });

  await syncDevices(device);

  expect(countCloudTransactions()).toBe(4);
});

it('pushes the records around one that is too large', async () => {
  await addTransactions(3);
  await updateTransaction(device.database, 'id-1', {
    note: 'x'.repeat(2_100_000),
  });

  const { problem } = await device.engine.sync();

  expect(problem).toEqual({ reason: 'limitExceeded' });
  expect(countCloudTransactions()).toBe(2);
});

it('keeps only the failed records of a partial failure queued', async () => {
  await addTransactions(10);
  device.syncStore.condition = 'partialFailure';

  await device.engine.sync();

  expect(countCloudTransactions()).toBe(5);
  expect(getPendingCount()).toBe(5);
});

it.each([
  'offline',
  'accountUnavailable',
  'rateLimited',
  'quotaFull',
  'partialFailure',
  'responseLost',
])(
  'leaves local data untouched while the cloud is %s, and pushes it afterwards',
  async (condition) => {
    await addTransactions(3);
    const transactions = await readTransactions(device.database);
    device.syncStore.condition = condition;
    expect((await device.engine.sync()).ok).toBe(false);
    device.syncStore.condition = 'online';

    await syncDevices(device);

    expect(await readTransactions(device.database)).toEqual(transactions);
    expect(countCloudTransactions()).toBe(3);
    expect(getPendingCount()).toBe(0);
  },
);

it('stops at the first batch when the quota is full', async () => {
  await addTransactions(450);
  device.syncStore.condition = 'quotaFull';
  const push = jest.spyOn(device.syncStore, 'push');

  await device.engine.sync();

  expect(push).toHaveBeenCalledTimes(1);
});

it('pushes an edit that was made during a push in the next run', async () => {
  const id = await addTransaction(device.database);
  interceptNextRequest(device, 'push', () =>
    updateTransaction(device.database, id, { name: 'Edited' }),
  );

  await syncDevices(device, device);

  expect(findCloudRecord(cloud, id).payload).toContain('Edited');
});

it('confirms only the pushed version, so an edit during the push is still pending', async () => {
  const id = await addTransaction(device.database);
  interceptNextRequest(device, 'push', () =>
    updateTransaction(device.database, id, { name: 'Edited' }),
  );

  await syncDevices(device);

  expect(getPendingCount()).toBe(1);
});

it('takes the version that another device saved between the pull and the push', async () => {
  const id = await addTransaction(device.database);
  const otherDevice = await openSyncDevice(cloud, {
    localTime: '2027-01-11T08:00',
  });
  await syncDevices(device, otherDevice);
  await updateTransaction(device.database, id, { name: 'Earlier' });
  await updateTransaction(otherDevice.database, id, { name: 'Later' });
  interceptNextRequest(device, 'pullSince', () => syncDevices(otherDevice));

  await syncDevices(device);

  expect(await readTransactionNames(device)).toEqual(['Later']);
});

it('asks when the zone is removed between the pull and the push', async () => {
  await addTransaction(device.database);
  interceptNextRequest(device, 'pullSince', () => cloud.removeZone());

  const { problem } = await device.engine.sync();

  expect(problem.reason).toBe('cloudCopyRemoved');
  expect(cloud.hasZone()).toBe(false);
});

it('stops when the account changes between two batches', async () => {
  const otherDevice = await openSyncDevice(cloud);
  otherDevice.syncStore.accountId = 'account-2';
  await syncDevices(otherDevice);
  await addBill(device.database);
  await addTransaction(device.database);
  interceptNextRequest(device, 'push', () => {
    device.syncStore.accountId = 'account-2';
  });

  const { problem } = await device.engine.sync();

  expect(problem.reason).toBe('accountChanged');
  expect(countCloudTransactions('account-2')).toBe(0);
});
