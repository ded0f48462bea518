import { screen } from '@testing-library/react-native';
import { createFakeCloud } from '../../../dev/syncstore.fake';
import { deleteTransaction } from '../../db/transactions';
import { SYNC_DELAYS_MS } from '../../sync/sync-scheduler';
import { advanceTimers, press } from '../support/interactions';
import { renderApp } from '../support/render-app';
import {
  openSyncDevice,
  readTransactionNames,
  syncDevices,
} from '../support/sync-device';
import { addTransaction } from '../support/test-database';

it('acceptance check 11: a transaction deleted on device A disappears on device B when B comes online', async () => {
  const cloud = createFakeCloud();
  const deviceA = await openSyncDevice(cloud);
  const id = await addTransaction(deviceA.database, { name: 'Water bill' });
  await syncDevices(deviceA);
  const syncStore = cloud.connectDevice();
  const deviceB = await renderApp({
    url: '/settings/sync',
    services: { syncStore },
  });
  await press('iCloud sync', 'switch');
  expect(await readTransactionNames(deviceB)).toEqual(['Water bill']);

  syncStore.condition = 'offline';
  await deleteTransaction(deviceA.database, id);
  await syncDevices(deviceA);
  await advanceTimers(SYNC_DELAYS_MS.poll);
  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
  expect(await readTransactionNames(deviceB)).toEqual(['Water bill']);

  syncStore.condition = 'online';
  await advanceTimers(SYNC_DELAYS_MS.maxOfflineRetry);

  expect(screen.getByText('Up to date')).toBeOnTheScreen();
  expect(await readTransactionNames(deviceB)).toEqual([]);
});
