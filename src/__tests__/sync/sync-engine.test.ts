import { DISK_FULL_ERROR } from '../../../dev/sql-faults';
import { createFakeCloud } from '../../../dev/syncstore.fake';
import { deleteTransaction, updateTransaction } from '../../db/transactions';
import {
  interceptNextRequest,
  openSyncDevice,
  readTransactionNames,
  syncDevices,
} from '../support/sync-device';
import { addTransaction, readTransactions } from '../support/test-database';

let cloud;
let device;
let otherDevice;
let gymId;

beforeEach(async () => {
  cloud = createFakeCloud({ pageSize: 5 });
  device = await openSyncDevice(cloud);
  otherDevice = await openSyncDevice(cloud);
  gymId = await addTransaction(device.database, { name: 'Gym' });
  await syncDevices(device, otherDevice);
});

describe('the toggle', () => {
  it.each([
    ['online', true],
    ['offline', true],
    ['signedOut', false],
  ])('when enabled while %s is on: %s', async (condition, isEnabled) => {
    await device.engine.disable();
    device.syncStore.condition = condition;

    await device.engine.enable();

    expect(device.engine.isEnabled()).toBe(isEnabled);
  });

  it('turns off when the account signs out', async () => {
    device.syncStore.condition = 'signedOut';

    await device.engine.sync();

    expect(device.engine.isEnabled()).toBe(false);
  });

  it('pushes the edits that were made while it was off', async () => {
    await device.engine.disable();
    await deleteTransaction(device.database, gymId);

    await device.engine.enable();
    await syncDevices(otherDevice);

    expect(await readTransactionNames(otherDevice)).toEqual([]);
  });

  it('ends a run after the request in flight', async () => {
    const newDevice = await openSyncDevice(cloud);
    let requestCount;
    interceptNextRequest(newDevice, 'pullSince', () => {
      requestCount = newDevice.syncStore.requestCount;
      void newDevice.engine.disable();
    });

    await newDevice.engine.sync();

    expect(newDevice.syncStore.requestCount).toBe(requestCount);
    expect(newDevice.engine.statusStore.getState().lastSyncedAt).toBeNull();
  });
});

describe('runs', () => {
  it('answers the requests during a run with one more run', async () => {
    const status = jest.spyOn(otherDevice.syncStore, 'status');
    let laterRuns;
    interceptNextRequest(otherDevice, 'pullSince', () => {
      laterRuns = [1, 2, 3].map(() => otherDevice.engine.sync());
    });

    await otherDevice.engine.sync();
    await Promise.all(laterRuns);

    expect(status).toHaveBeenCalledTimes(2);
  });

  it('keeps lastSyncedAt through a failed run', async () => {
    const { lastSyncedAt } = device.engine.statusStore.getState();
    device.clock.setNow('2027-01-11T08:00');
    device.syncStore.condition = 'offline';

    await device.engine.sync();

    expect(lastSyncedAt).not.toBeNull();
    expect(device.engine.statusStore.getState().lastSyncedAt).toBe(
      lastSyncedAt,
    );
  });
});

describe('answerQuestion', () => {
  beforeEach(async () => {
    const secondAccountDevice = await openSyncDevice(cloud);
    secondAccountDevice.syncStore.accountId = 'account-2';
    await addTransaction(secondAccountDevice.database, {
      name: 'Other account',
    });
    await syncDevices(secondAccountDevice);
    device.syncStore.accountId = 'account-2';
  });

  it.each([
    ['upload', ['Gym', 'Other account']],
    ['erase', ['Other account']],
  ])(
    'with %s leaves the device and the new account with %j',
    async (answer, expectedNames) => {
      const { problem } = await device.engine.sync();

      await device.engine.answerQuestion(problem, answer);

      const reader = await openSyncDevice(cloud);
      reader.syncStore.accountId = 'account-2';
      await syncDevices(reader);
      expect(await readTransactionNames(device)).toEqual(expectedNames);
      expect(await readTransactionNames(reader)).toEqual(expectedNames);
    },
  );

  it('asks again when a third account signed in before the answer', async () => {
    const { problem } = await device.engine.sync();
    device.syncStore.accountId = 'account-3';

    const result = await device.engine.answerQuestion(problem, 'upload');

    expect(result.problem).toEqual({
      reason: 'accountChanged',
      accountId: 'account-3',
    });
  });
});

describe('runAfterPull', () => {
  it('makes a restore that the next pull does not undo', async () => {
    const backup = await readTransactions(device.database);
    otherDevice.clock.setNow('2027-06-01T08:00');
    await updateTransaction(otherDevice.database, gymId, {
      name: 'Fast clock',
    });
    await syncDevices(otherDevice);

    await device.engine.runAfterPull(() =>
      device.database.write((session) =>
        session.saveRecords('transaction', backup),
      ),
    );
    await syncDevices(device, otherDevice);

    expect(await readTransactionNames(device)).toEqual(['Gym']);
    expect(await readTransactionNames(otherDevice)).toEqual(['Gym']);
  });

  it('starts no run during the task', async () => {
    const { value } = await device.engine.runAfterPull(async () => {
      const { requestCount } = device.syncStore;
      void device.engine.sync();
      await new Promise((resolve) => setImmediate(resolve));
      return device.syncStore.requestCount - requestCount;
    });

    expect(value).toBe(0);
  });

  it('does not run the task when the pull fails', async () => {
    device.syncStore.condition = 'offline';
    const task = jest.fn();

    const result = await device.engine.runAfterPull(task);

    expect(result).toEqual({ ok: false, problem: { reason: 'offline' } });
    expect(task).not.toHaveBeenCalled();
  });

  it('runs the task without a request when sync is off', async () => {
    const offDevice = await openSyncDevice(cloud, { isEnabled: false });

    const result = await offDevice.engine.runAfterPull(async () => 'restored');

    expect(result).toEqual({ ok: true, value: 'restored' });
    expect(offDevice.syncStore.requestCount).toBe(0);
  });
});

describe('eraseThisDevice', () => {
  it('erases the records and the token, and turns sync off', async () => {
    await device.engine.eraseThisDevice();

    expect(await readTransactionNames(device)).toEqual([]);
    expect(device.secureStorage.items.size).toBe(0);
    expect(device.engine.isEnabled()).toBe(false);
  });

  it('gets everything back when sync is turned on again', async () => {
    await device.engine.eraseThisDevice();

    await device.engine.enable();

    expect(await readTransactionNames(device)).toEqual(['Gym']);
  });

  it('leaves sync on when the erase fails', async () => {
    device.sqlFaults.writeError = DISK_FULL_ERROR;

    const { problem } = await device.engine.eraseThisDevice();

    expect(problem).toEqual({ reason: 'storageFailed' });
    expect(device.engine.isEnabled()).toBe(true);
  });
});

describe('eraseEverywhere', () => {
  it('erases the cloud and the device', async () => {
    await device.engine.eraseEverywhere();

    expect(cloud.hasZone()).toBe(false);
    expect(await readTransactionNames(device)).toEqual([]);
  });

  it.each([
    ['offline', { condition: 'offline' }],
    ['signedOut', { condition: 'signedOut' }],
    ['accountChanged', { accountId: 'account-2' }],
  ])('erases nothing when it fails with %s', async (reason, connection) => {
    Object.assign(device.syncStore, connection);

    const { problem } = await device.engine.eraseEverywhere();

    expect(problem.reason).toBe(reason);
    expect(cloud.hasZone()).toBe(true);
    expect(await readTransactionNames(device)).toEqual(['Gym']);
  });
});
