import { createFakeCloud } from '../../../dev/syncstore.fake';
import { updateSyncState } from '../../db/sync-state';
import { deleteTransaction } from '../../db/transactions';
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
  payOccurrence,
  readLedger,
} from '../support/test-database';

let cloud;
let deviceA;
let deviceB;

beforeEach(async () => {
  cloud = createFakeCloud({ pageSize: 5 });
  deviceA = await openSyncDevice(cloud);
  deviceB = await openSyncDevice(cloud);
});

describe('paging', () => {
  it('notifies the screens once for a pull of many pages', async () => {
    for (let index = 0; index < 20; index += 1)
      await addTransaction(deviceA.database);
    await syncDevices(deviceA);
    const listener = jest.fn();
    deviceB.database.subscribe(listener);

    await syncDevices(deviceB);

    expect(await readTransactionNames(deviceB)).toHaveLength(20);
    expect(listener.mock.calls).toEqual([[{ origin: 'sync' }]]);
  });

  it('does not notify the screens when its own records come back', async () => {
    await addTransaction(deviceA.database);
    const listener = jest.fn();
    deviceA.database.subscribe(listener);

    await syncDevices(deviceA, deviceA);

    expect(listener).not.toHaveBeenCalled();
  });

  it('continues an interrupted pull from its last page', async () => {
    await syncDevices(deviceA);
    interceptNextRequest(deviceB, 'pullSince', () => {
      deviceB.syncStore.condition = 'offline';
    });
    await deviceB.engine.sync();
    deviceB.syncStore.condition = 'online';
    const pullSince = jest.spyOn(deviceB.syncStore, 'pullSince');

    await syncDevices(deviceB);

    expect(pullSince).not.toHaveBeenCalledWith(null);
  });

  it('settles an occurrence whose payment arrives before its schedule', async () => {
    const rentId = await addBill(deviceA.database);
    await payOccurrence(deviceA.database, rentId, '2027-01-01');
    await syncDevices(deviceA);
    const reversedCloud = createFakeCloud({ pageSize: 1 });
    await reversedCloud
      .connectDevice()
      .push(cloud.listRecords().reverse(), { createZone: true });
    const device = await openSyncDevice(reversedCloud);

    await syncDevices(device);

    expect((await readLedger(device.database, rentId)).payments.paidMinor).toBe(
      120_000,
    );
  });
});

describe('the token', () => {
  it('keeps unsent edits through an expired token', async () => {
    await syncDevices(deviceA, deviceB);
    await addTransaction(deviceA.database, { name: 'Remote' });
    await addTransaction(deviceB.database, { name: 'Unsent' });
    await syncDevices(deviceA);
    cloud.expireTokens();

    await syncDevices(deviceB, deviceA);

    expect(await readTransactionNames(deviceA)).toEqual(['Remote', 'Unsent']);
    expect(await readTransactionNames(deviceB)).toEqual(['Remote', 'Unsent']);
  });

  it('pulls a page again when its token could not be saved', async () => {
    await addTransaction(deviceA.database, { name: 'Gym' });
    await syncDevices(deviceA);
    deviceB.secureStorage.writeError = new Error('Keychain is locked');
    expect((await deviceB.engine.sync()).problem).toEqual({
      reason: 'storageFailed',
    });
    deviceB.secureStorage.writeError = null;

    await syncDevices(deviceB);

    expect(await readTransactionNames(deviceB)).toEqual(['Gym']);
  });

  it('ignores a token that is ahead of a restored database', async () => {
    await syncDevices(deviceA, deviceB);
    await deviceB.database.write((session) =>
      updateSyncState(session, { pulledPageCount: 1 }),
    );
    const pullSince = jest.spyOn(deviceB.syncStore, 'pullSince');

    await syncDevices(deviceB);

    expect(pullSince).toHaveBeenNthCalledWith(1, null);
  });
});

describe('questions', () => {
  beforeEach(async () => {
    await addTransaction(deviceA.database, { name: 'Gym' });
    await syncDevices(deviceA, deviceB);
  });

  it('uploads nothing to another account', async () => {
    deviceA.syncStore.accountId = 'account-2';
    await addTransaction(deviceA.database);

    const { problem } = await deviceA.engine.sync();

    expect(problem).toEqual({
      reason: 'accountChanged',
      accountId: 'account-2',
    });
    expect(cloud.hasZone('account-2')).toBe(false);
  });

  it('resumes when the original account signs in again', async () => {
    const { accountId } = deviceA.syncStore;
    deviceA.syncStore.accountId = 'account-2';
    await deviceA.engine.sync();
    deviceA.syncStore.accountId = accountId;

    expect(await deviceA.engine.sync()).toEqual({ ok: true });
  });

  it('neither erases nor uploads after the zone was removed', async () => {
    cloud.removeZone();
    await addTransaction(deviceA.database, { name: 'Unsent' });

    const { problem } = await deviceA.engine.sync();

    expect(problem.reason).toBe('cloudCopyRemoved');
    expect(cloud.hasZone()).toBe(false);
    expect(await readTransactionNames(deviceA)).toEqual(['Gym', 'Unsent']);
  });

  it('keeps asking when the zone was removed and created again while the device was away', async () => {
    await deviceA.engine.eraseEverywhere();
    await deviceA.engine.enable();
    const unsentId = await addTransaction(deviceB.database);

    const results = [await deviceB.engine.sync(), await deviceB.engine.sync()];

    expect(results.map(({ problem }) => problem.reason)).toEqual([
      'cloudCopyRemoved',
      'cloudCopyRemoved',
    ]);
    expect(findCloudRecord(cloud, unsentId)).toBeUndefined();
  });

  it('does not ask once another device has uploaded the same records again', async () => {
    cloud.removeZone();
    const { problem } = await deviceA.engine.sync();
    await deviceA.engine.answerQuestion(problem, 'upload');

    expect(await deviceB.engine.sync()).toEqual({ ok: true });
  });

  it('deletes again a record that a stale device uploads to a new zone', async () => {
    const id = await addTransaction(deviceA.database, { name: 'Deleted' });
    await syncDevices(deviceA, deviceB);
    await deleteTransaction(deviceB.database, id);
    await syncDevices(deviceB);
    cloud.removeZone();
    const { problem } = await deviceA.engine.sync();
    await deviceA.engine.answerQuestion(problem, 'upload');

    await syncDevices(deviceB, deviceA);

    expect(await readTransactionNames(deviceA)).toEqual(['Gym']);
  });
});
