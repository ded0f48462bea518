import { screen } from '@testing-library/react-native';
import { DISK_FULL_ERROR } from '../../../../dev/sql-faults';
import { loadSettings } from '../../../stores/settings-store';
import { enterText, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { addTransaction } from '../../support/test-database';

const url = '/settings';

it.each([
  ['Remind me, 1 day before', 'On the day', { reminderDefaultDays: 0 }],
  ['Remind me, 1 day before', '7 days before', { reminderDefaultDays: 7 }],
  ['Theme, System', 'Dark', { theme: 'dark' }],
])('changes "%s" to "%s"', async (rowName, optionName, expectedSettings) => {
  const app = await renderApp({ url });
  await press(rowName);
  await press(optionName, 'radio');
  expect(await loadSettings(app.services)).toMatchObject(expectedSettings);
});

it('changes the currency to one found by name', async () => {
  await renderApp({ url });
  await press('Currency, USD');
  await enterText('Search currencies', 'yen');
  await press(/JPY/, 'radio');
  expect(screen.getByRole('button', { name: 'Currency, JPY' })).toBeTruthy();
});

it('keeps Privacy mode on after a restart', async () => {
  const app = await renderApp({ url });
  await press('Privacy mode', 'switch');
  await app.restart({ url });
  expect(screen.getByRole('switch', { name: 'Privacy mode' })).toBeChecked();
});

it('shows the version and the privacy statement in About', async () => {
  await renderApp({ url });
  await press('About, 1.0.0');
  expect(screen.getByText('Version 1.0.0')).toBeTruthy();
  expect(screen.getByText('Dueline collects no data')).toBeTruthy();
});

describe('Export as CSV', () => {
  const seed = (database) => addTransaction(database, { name: 'Coffee' });

  it('shares the transactions in a dated file', async () => {
    const app = await renderApp({ url, seed });
    await press('Export as CSV');
    expect(app.services.files.sharedFiles).toEqual([
      {
        name: 'Dueline transactions 2027-01-10.csv',
        type: 'csv',
        text: expect.stringContaining('2027-01-10,Coffee,84.20,USD'),
      },
    ]);
  });

  it('says so when there are no transactions', async () => {
    const app = await renderApp({ url });
    await press('Export as CSV');
    expect(app.services.dialogs.getLastDialog().title).toBe(
      'Nothing to export yet',
    );
  });

  it('names a full disk as the cause of a failure', async () => {
    const app = await renderApp({ url, seed });
    app.services.files.writeError = DISK_FULL_ERROR;
    await press('Export as CSV');
    expect(screen.getByText(/Couldn’t export.*storage is full/)).toBeTruthy();
  });
});
