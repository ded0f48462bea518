import { screen } from 'expo-router/testing-library';
import { enterText, press } from '../support/interactions';
import { pressDigits } from '../support/quick-entry';
import { waitForPublish } from '../support/reminders';
import { renderApp } from '../support/render-app';
import { addWaterBillAndGym, queryResult, searchFor } from '../support/search';
import { readTransactions } from '../support/test-database';

it('acceptance check 1: a fresh install finds "No matches" for any text', async () => {
  await renderApp({ url: '/search' });
  await searchFor('rent');

  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

it.each([
  ['ater', 'Water bill', 'Gym'],
  ['12.5', 'Gym', 'Water bill'],
])(
  'acceptance check 6: "%s" finds %s and not %s',
  async (text, foundName, otherName) => {
    await renderApp({ url: '/search', seed: addWaterBillAndGym });
    await searchFor(text);

    expect(queryResult(new RegExp(`^${foundName}`))).toBeOnTheScreen();
    expect(queryResult(new RegExp(`^${otherName}`))).toBeNull();
  },
);

it('acceptance check 9: a private Quick Entry shows "••••", stores 55.00 and has a toast with no digits', async () => {
  const app = await renderApp({
    url: '/quick-entry',
    settings: { quickEntryPrivate: true },
  });
  await pressDigits('55');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('••••');
  await press('Save');

  expect(screen.getByText(/saved/)).toHaveTextContent('Expense saved');
  expect(await readTransactions(app.database)).toMatchObject([
    {
      amountMinor: 5500,
      currency: 'USD',
      date: '2027-01-10',
      createdVia: 'quick',
    },
  ]);
});

it('acceptance check 10: a bill due tomorrow, with a reminder 1 day before, notifies at 09:00 today', async () => {
  const app = await renderApp({ url: '/edit/entry?date=2027-01-11' });
  const { clock, notifications } = app.services;
  await enterText('Amount', '80');
  await enterText('Name', 'Dentist');
  await press('Reminder', 'switch');
  await press('Save');
  await waitForPublish();

  clock.setNow('2027-01-10T08:59');
  expect(notifications.getDelivered()).toEqual([]);
  clock.setNow('2027-01-10T09:00');
  expect(notifications.getDelivered()).toMatchObject([
    { title: 'Dentist', body: 'Due tomorrow · $80.00' },
  ]);
});
