import { createFakeCloud } from '../../../dev/syncstore.fake';
import { pauseSchedule } from '../../db/schedules';
import { deleteTransaction, updateTransaction } from '../../db/transactions';
import { undoChanges } from '../../db/undo';
import { toCanonicalJson } from '../../sync/canonical-json';
import {
  findCloudRecord,
  openSyncDevice,
  readTransactionNames,
  syncDevices,
} from '../support/sync-device';
import { addBill, addTransaction } from '../support/test-database';

let cloud;
let device;
let transactionId;

beforeEach(async () => {
  cloud = createFakeCloud();
  device = await openSyncDevice(cloud);
  transactionId = await addTransaction(device.database, { name: 'Gym' });
  await syncDevices(device);
});

function readCloudFields(id) {
  return JSON.parse(findCloudRecord(cloud, id).payload).fields;
}

/** Saves the record a millisecond later, as another version of the app would. */
async function editInCloud(id, fields, version = 1) {
  const record = findCloudRecord(cloud, id);
  const updatedAt = new Date(Date.parse(record.updatedAt) + 1).toISOString();
  const payload = toCanonicalJson({
    version,
    fields: { ...readCloudFields(id), ...fields },
  });
  await cloud.connectDevice().push([{ ...record, updatedAt, payload }]);
}

function editLater(edit) {
  device.clock.setNow('2027-01-11T08:00');
  return updateTransaction(device.database, transactionId, edit);
}

describe('a malformed record', () => {
  it.each([
    ['text that is not JSON', '{"fields":'],
    ['JSON that is not an object', '[]'],
    ['no fields', '{"version":1}'],
    ['invalid fields', '{"fields":{"amountMinor":-1},"version":1}'],
  ])('with %s does not stop the rest of its page', async (_, payload) => {
    const record = findCloudRecord(cloud, transactionId);
    await cloud.connectDevice().push([
      { ...record, id: 'malformed', payload },
      { ...record, id: 'valid' },
    ]);

    await syncDevices(device);

    expect(await readTransactionNames(device)).toEqual(['Gym', 'Gym']);
  });

  it('is repaired by a later edit', async () => {
    const record = findCloudRecord(cloud, transactionId);
    await cloud
      .connectDevice()
      .push([
        { ...record, updatedAt: '2027-01-10T23:00:00.000Z', payload: '?' },
      ]);
    await syncDevices(device);
    device.clock.setNow('2027-01-12T08:00');
    await updateTransaction(device.database, transactionId, {
      name: 'Repaired',
    });

    await syncDevices(device);

    expect(readCloudFields(transactionId).name).toBe('Repaired');
  });
});

describe('a record with unknown fields', () => {
  beforeEach(() =>
    editInCloud(transactionId, { name: 'Pool', tags: ['health'] }),
  );

  it('shows its known fields', async () => {
    await syncDevices(device);

    expect(await readTransactionNames(device)).toEqual(['Pool']);
  });

  it('is not pushed back by a full pull', async () => {
    await syncDevices(device);
    cloud.expireTokens();
    const push = jest.spyOn(device.syncStore, 'push');

    await syncDevices(device);

    expect(push).not.toHaveBeenCalled();
  });

  it('keeps them through repeated edits', async () => {
    await syncDevices(device);
    for (const name of ['Sauna', 'Yoga']) {
      await editLater({ name });
      await syncDevices(device, device);
    }

    expect(readCloudFields(transactionId)).toMatchObject({
      name: 'Yoga',
      tags: ['health'],
    });
  });

  it('keeps them through a later edit that was made before they arrived', async () => {
    await editLater({ name: 'Sauna' });

    await syncDevices(device);

    expect(readCloudFields(transactionId)).toMatchObject({
      name: 'Sauna',
      tags: ['health'],
    });
  });

  it('keeps them through a deletion that is undone', async () => {
    await syncDevices(device);
    const deletion = await deleteTransaction(device.database, transactionId);
    await syncDevices(device, device);
    await undoChanges(device.database, deletion);

    await syncDevices(device);

    expect(readCloudFields(transactionId).tags).toEqual(['health']);
  });

  it('keeps those inside a list that gains an item', async () => {
    const billId = await addBill(device.database);
    await syncDevices(device);
    const pause = {
      from: '2027-03-01',
      until: '2027-04-01',
      reason: 'Holiday',
    };
    await editInCloud(billId, { pauses: [pause] });
    await syncDevices(device);
    const addedPause = { from: '2027-01-20', until: '2027-02-10' };
    await pauseSchedule(device.database, billId, addedPause);

    await syncDevices(device);

    expect(readCloudFields(billId).pauses).toEqual([addedPause, pause]);
  });
});

describe.each([
  ['a later payload version', {}, 2],
  ['an unknown enum value', { kind: 'transfer' }, 1],
])('a record with %s', (_, fields, version) => {
  beforeEach(async () => {
    await editInCloud(transactionId, fields, version);
    await syncDevices(device);
  });

  it('keeps its local version and is counted in the status', async () => {
    expect(await readTransactionNames(device)).toEqual(['Gym']);
    expect(device.engine.statusStore.getState().unreadableCount).toBe(1);
  });

  it('is not overwritten by a later edit', async () => {
    const cloudRecord = findCloudRecord(cloud, transactionId);
    await editLater({ name: 'Sauna' });

    await syncDevices(device);

    expect(findCloudRecord(cloud, transactionId)).toEqual(cloudRecord);
  });

  it('releases the held edit once it is readable again', async () => {
    await editLater({ name: 'Sauna' });
    await syncDevices(device);
    await editInCloud(transactionId, { kind: 'expense' });

    await syncDevices(device);

    expect(readCloudFields(transactionId).name).toBe('Sauna');
  });
});
