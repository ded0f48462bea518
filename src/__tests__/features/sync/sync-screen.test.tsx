import { screen } from '@testing-library/react-native';
import { createFakeCloud } from '../../../../dev/syncstore.fake';
import { ListGroup } from '../../../components/list-group';
import { SyncSettingsRow } from '../../../features/sync/sync-settings-row';
import { SYNC_DELAYS_MS } from '../../../sync/sync-scheduler';
import { advanceTimers, press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import {
  findCloudRecord,
  openSyncDevice,
  readTransactionNames,
  syncDevices,
} from '../../support/sync-device';
import { addTransaction } from '../../support/test-database';

let cloud;
let syncStore;
let gymId;

beforeEach(() => {
  cloud = createFakeCloud();
  syncStore = cloud.connectDevice();
});

function RowRoute() {
  return (
    <ListGroup>
      <SyncSettingsRow />
    </ListGroup>
  );
}

async function launchApp(url, syncEnabled) {
  const app = await renderApp({
    url,
    settings: { syncEnabled },
    services: { syncStore },
    routes: { 'sync-row': RowRoute },
    seed: async (database) => {
      gymId = await addTransaction(database, { name: 'Gym' });
    },
  });
  await advanceTimers(SYNC_DELAYS_MS.launch);
  return app;
}

const getToggle = () => screen.getByRole('switch', { name: 'iCloud sync' });

describe('the settings row', () => {
  it('is off, and has made no request, on a fresh install', async () => {
    await launchApp('/sync-row');

    expect(getToggle()).not.toBeChecked();
    expect(syncStore.requestCount).toBe(0);
  });

  it.each([
    ['online', 'Up to date', true],
    ['offline', 'Waiting for connection', true],
    ['signedOut', 'Sign in to iCloud to sync', false],
    ['accountUnavailable', 'iCloud isn’t available', true],
    ['quotaFull', 'iCloud storage is full', true],
    ['rateLimited', 'iCloud is busy', true],
    ['partialFailure', 'Couldn’t sync', true],
  ])('turned on while %s reads "%s"', async (condition, text, checked) => {
    syncStore.condition = condition;
    await launchApp('/sync-row');

    await press('iCloud sync', 'switch');

    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { checked })).toBeOnTheScreen();
  });

  it('shows the time of the last sync, and opens the details', async () => {
    await launchApp('/sync-row', true);

    await press(/^Last synced, Today, 8:00\sAM$/);

    expect(screen).toHavePathname('/settings/sync');
  });

  it('points to a paused sync', async () => {
    await launchApp('/sync-row', true);
    cloud.removeZone();
    await advanceTimers(SYNC_DELAYS_MS.poll);

    await press('Sync needs your attention');

    expect(
      screen.getByRole('button', { name: 'Upload it again' }),
    ).toBeOnTheScreen();
  });
});

describe('the details', () => {
  it('pulls on "Sync now"', async () => {
    const app = await launchApp('/settings/sync', true);
    const otherDevice = await openSyncDevice(cloud);
    await addTransaction(otherDevice.database, { name: 'Water' });
    await syncDevices(otherDevice);

    await press('Sync now');

    expect(await readTransactionNames(app)).toEqual(['Gym', 'Water']);
  });

  it('shows the progress of a first sync', async () => {
    syncStore.delayMilliseconds = 1000;
    await launchApp('/settings/sync', true);

    await advanceTimers(2500);

    expect(screen.getByText(/^Uploading \d+ items…$/)).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  });

  it('keeps showing a full quota during a retry', async () => {
    syncStore.condition = 'quotaFull';
    await launchApp('/settings/sync', true);
    syncStore.push = () => new Promise(() => {});

    await advanceTimers(SYNC_DELAYS_MS.firstRetry);

    expect(screen.getByText('iCloud storage is full')).toBeOnTheScreen();
  });

  it('counts the edits that wait for a connection', async () => {
    const app = await launchApp('/settings/sync', true);
    syncStore.condition = 'offline';

    await runAndFlush(() => addTransaction(app.database));
    await advanceTimers(SYNC_DELAYS_MS.afterEdit);

    expect(screen.getByText('1 item')).toBeOnTheScreen();
  });

  it('asks for an update when the cloud has a record from a later version', async () => {
    await launchApp('/settings/sync', true);
    const payload = '{"fields":{},"version":2}';
    await syncStore.push([
      { ...findCloudRecord(cloud, gymId), id: 'later', payload },
    ]);

    await press('Sync now');

    expect(
      screen.getByText('Update Dueline to sync everything'),
    ).toBeOnTheScreen();
  });
});

describe.each([
  {
    question: 'a changed account',
    cause: () => Object.assign(syncStore, { accountId: 'account-2' }),
    upload: ['Merge with this account', 'Merge'],
    erase: ['Replace with iCloud’s data', 'Replace'],
  },
  {
    question: 'a removed cloud copy',
    cause: () => cloud.removeZone(),
    upload: ['Upload it again', 'Upload'],
    erase: ['Delete it here too', 'Delete'],
  },
])('$question', ({ cause, upload, erase }) => {
  let app;

  beforeEach(async () => {
    app = await launchApp('/sync-row', true);
    cause();
    await app.setAppStatus('active');
    // The toast's action.
    await press('Review');
  });

  it('offers a backup first', async () => {
    await press(/^Back up first/);

    expect(app.services.files.sharedFiles[0].text).toContain('"Gym"');
  });

  it('uploads after a confirmation', async () => {
    await press(upload[0]);
    await app.answerDialog(upload[1]);

    expect(
      cloud.listRecords(syncStore.accountId).map(({ id }) => id),
    ).toContain(gymId);
  });

  it('erases the device after a confirmation', async () => {
    await press(erase[0]);
    await app.answerDialog(erase[1]);

    expect(await readTransactionNames(app)).toEqual([]);
  });

  it('deletes the automatic backups with the records', async () => {
    app.services.files.backupTexts.set('1-restore-0.jsonl', '');

    await press(erase[0]);
    await app.answerDialog(erase[1]);

    expect(app.services.files.backupTexts.size).toBe(0);
  });

  it('keeps the question open when a backup cannot be deleted', async () => {
    app.services.files.backups.listFiles = () => Promise.reject(new Error());

    await press(erase[0]);
    await app.answerDialog(erase[1]);

    expect(screen.getByRole('button', { name: erase[0] })).toBeOnTheScreen();
  });

  it('erases nothing when the confirmation is cancelled', async () => {
    await press(erase[0]);
    await app.answerDialog('Cancel');

    expect(await readTransactionNames(app)).toEqual(['Gym']);
  });

  it('keeps the records when sync is turned off', async () => {
    await press('Turn off sync');

    expect(getToggle()).not.toBeChecked();
    expect(await readTransactionNames(app)).toEqual(['Gym']);
  });
});
