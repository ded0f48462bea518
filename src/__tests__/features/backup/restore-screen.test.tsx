import { screen } from '@testing-library/react-native';
import { DISK_FULL_ERROR } from '../../../../dev/sql-faults';
import { MAX_BACKUP_BYTE_COUNT } from '../../../lib/backup-format';
import { press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { addTransaction, readTransactions } from '../../support/test-database';

let app;
let backupText;

/** The backup holds "Coffee". The app also holds "Lunch", which was added later. */
async function openRestoreScreen(settings = {}) {
  app = await renderApp({
    url: '/settings/backup',
    settings,
    seed: (database) => addTransaction(database, { name: 'Coffee' }),
  });
  await press(/^Back up now/);
  backupText = app.services.files.sharedFiles[0].text;
  await runAndFlush(() => addTransaction(app.database, { name: 'Lunch' }));
  await press(/^Restore from a file/);
}

async function chooseFile(content, byteCount) {
  app.services.files.queuePickedFile({ name: 'file', content, byteCount });
  await press('Choose a file');
}

async function confirmRestore() {
  await press('Restore this backup');
  await app.answerDialog('Restore');
}

async function readNames() {
  return (await readTransactions(app.database)).map(({ name }) => name).sort();
}

describe('with sync off', () => {
  beforeEach(() => openRestoreScreen());

  it('previews the counts before it changes anything', async () => {
    await chooseFile(backupText);
    expect(screen.getByText('You have 2 now')).toBeTruthy();
    expect(await readNames()).toEqual(['Coffee', 'Lunch']);
  });

  it('replaces the records after a confirmation', async () => {
    await chooseFile(backupText);
    await confirmRestore();
    expect(screen.getByText('Your data is back')).toBeTruthy();
    expect(await readNames()).toEqual(['Coffee']);
  });

  it('reverts a restore from its automatic backup', async () => {
    await chooseFile(backupText);
    await confirmRestore();
    await press('Back');
    await press(/Before a restore$/);
    await confirmRestore();
    expect(await readNames()).toEqual(['Coffee', 'Lunch']);
  });

  it('stays on the first step when the picker is cancelled', async () => {
    await press('Choose a file');
    expect(screen.getByText('Restore a backup')).toBeTruthy();
  });

  it.each([
    ['This backup is incomplete', (text) => text.slice(0, -20)],
    ['Not a Dueline backup', () => 'Date,Name,Amount\n'],
    ['This backup is damaged', (text) => text.replace('8420', '"x"')],
    [
      'Update Dueline first',
      (text) => text.replace(/"version":\d+/, '"version":999'),
    ],
    ['This file is too large', (text) => text, MAX_BACKUP_BYTE_COUNT + 1],
  ])('says "%s"', async (...[title, alterText, byteCount]) => {
    await chooseFile(alterText(backupText), byteCount);
    expect(screen.getByText(title)).toBeTruthy();
  });

  it('names a full disk as the cause of a failure', async () => {
    await chooseFile(backupText);
    app.sqlFaults.writeError = DISK_FULL_ERROR;
    await confirmRestore();
    expect(app.services.dialogs.getLastDialog().message).toMatch(
      /storage is full/,
    );
  });
});

describe('with sync on', () => {
  beforeEach(async () => {
    await openRestoreScreen({ syncEnabled: true });
    await chooseFile(backupText);
  });

  it('says that it affects every device', () => {
    expect(screen.getByText(/on every device/)).toBeTruthy();
  });

  it('changes nothing while offline', async () => {
    app.services.syncStore.condition = 'offline';
    await confirmRestore();
    expect(app.services.dialogs.getLastDialog().message).toMatch(
      /^Waiting for connection/,
    );
    expect(await readNames()).toEqual(['Coffee', 'Lunch']);
  });
});

it('reports a link to an automatic backup that does not exist', async () => {
  await renderApp({ url: '/settings/restore?name=missing.jsonl' });
  expect(screen.getByText('Couldn’t open this file')).toBeTruthy();
});
