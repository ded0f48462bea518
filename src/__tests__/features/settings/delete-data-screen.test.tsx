import { screen } from '@testing-library/react-native';
import { IO_ERROR } from '../../../../dev/sql-faults';
import { createFakeCloud } from '../../../../dev/syncstore.fake';
import { parseSettings } from '../../../lib/settings';
import { loadSettings } from '../../../stores/settings-store';
import { advanceTimers, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import {
  addBill,
  addTransaction,
  readTransactions,
} from '../../support/test-database';

function renderScreen(options = {}) {
  return renderApp({
    url: '/settings/delete-data',
    async seed(database) {
      await addBill(database);
      await addTransaction(database);
    },
    ...options,
  });
}

async function deleteAllData(app, answer = 'Delete') {
  await press('Delete all data');
  await app.answerDialog(answer);
}

it('offers a backup first', async () => {
  const app = await renderScreen();
  await press(/^Back up first/);
  expect(app.services.files.sharedFiles[0].text).toContain('"Groceries"');
});

it('deletes nothing when cancelled', async () => {
  const app = await renderScreen();
  await deleteAllData(app, 'Cancel');
  expect(await readTransactions(app.database)).toHaveLength(1);
});

it('returns to the first-run Overview', async () => {
  await deleteAllData(await renderScreen());
  expect(screen.getByText('No bills yet')).toBeTruthy();
});

it('resets the settings', async () => {
  const app = await renderScreen({
    settings: { currency: 'JPY', theme: 'dark', quickEntryPrivate: true },
  });
  await deleteAllData(app);
  expect(await loadSettings(app.services)).toEqual(parseSettings({}, 'USD'));
});

it('deletes the automatic backups', async () => {
  const app = await renderScreen();
  app.services.files.backupTexts.set('1-restore-0.jsonl', '');
  await deleteAllData(app);
  expect(app.services.files.backupTexts.size).toBe(0);
});

it.each([
  ['notifications', 'clearDelivered'],
  ['files', 'clearTemporaryFiles'],
])('calls %s.%s', async (serviceName, methodName) => {
  const app = await renderScreen();
  const method = jest.spyOn(app.services[serviceName], methodName);
  await deleteAllData(app);
  expect(method).toHaveBeenCalledWith();
});

it('keeps the backups and says so when the database cannot be erased', async () => {
  const app = await renderScreen();
  app.services.files.backupTexts.set('1-restore-0.jsonl', '');
  app.sqlFaults.writeError = IO_ERROR;
  await deleteAllData(app);
  expect(app.services.dialogs.getLastDialog().message).toMatch(/Nothing on/);
  expect(app.services.files.backupTexts.size).toBe(1);
});

it('says so when a backup cannot be deleted', async () => {
  const app = await renderScreen();
  app.services.files.backups.listFiles = () => Promise.reject(IO_ERROR);
  await deleteAllData(app);
  expect(app.services.dialogs.getLastDialog().title).toBe(
    'Not everything was deleted',
  );
});

describe('with sync on', () => {
  let cloud;
  let app;
  beforeEach(async () => {
    cloud = createFakeCloud();
    app = await renderScreen({
      settings: { syncEnabled: true },
      services: { syncStore: cloud.connectDevice() },
    });
    await advanceTimers(5000);
  });

  it.each([
    ['This device only', true],
    ['Everywhere', false],
  ])('"%s" leaves a cloud copy: %s', async (answer, hasCloudCopy) => {
    await deleteAllData(app, answer);
    await advanceTimers(5000);
    expect(await readTransactions(app.database)).toEqual([]);
    expect(cloud.hasZone()).toBe(hasCloudCopy);
  });

  it('"Everywhere" deletes nothing while offline', async () => {
    app.services.syncStore.condition = 'offline';
    await deleteAllData(app, 'Everywhere');
    expect(await readTransactions(app.database)).toHaveLength(1);
  });
});
