import { screen } from 'expo-router/testing-library';
import { deleteSchedule } from '../../../db/schedules';
import { flushUpdates, press, runAndFlush } from '../../support/interactions';
import { renderWithReminder } from '../../support/reminders';
import { readTransactions } from '../../support/test-database';

async function renderWithDeliveredReminder(options) {
  const context = await renderWithReminder(options);
  const { clock, notifications } = context;
  clock.setNow('2027-01-10T09:00');
  const [notification] = notifications.getDelivered();
  return {
    ...context,
    sendResponse: (action) => notifications.sendResponse(notification, action),
  };
}

describe.each([
  ['while running', (_, respond) => runAndFlush(respond)],
  [
    'from a cold start',
    (app, respond) => app.restart({ whileClosed: respond }),
  ],
])('%s', (_, deliver) => {
  it('a tap opens the occurrence', async () => {
    const { app, scheduleId, sendResponse } =
      await renderWithDeliveredReminder();
    await deliver(app, () => sendResponse('open'));

    expect(screen).toHavePathname('/sheet/occurrence');
    expect(screen).toHaveSearchParams({
      scheduleId,
      occurrenceDate: '2027-01-11',
    });
  });

  it('"Mark paid" pays it', async () => {
    const { app, sendResponse } = await renderWithDeliveredReminder();
    await deliver(app, () => sendResponse('markPaid'));

    expect(await readTransactions(app.database)).toMatchObject([
      { occurrenceDate: '2027-01-11', amountMinor: 123_456 },
    ]);
    expect(screen.getByText('Rent marked paid')).toBeOnTheScreen();
  });

  it('"Mark paid" waits for the unlock', async () => {
    const { app, biometrics, sendResponse } = await renderWithDeliveredReminder(
      { settings: { isAppLockEnabled: true } },
    );
    biometrics.result = { ok: false, reason: 'cancelled' };
    await app.resumeAt('2027-01-10T09:05');
    await deliver(app, () => sendResponse('markPaid'));
    expect(await readTransactions(app.database)).toEqual([]);

    biometrics.result = { ok: true };
    await press(/^Unlock/);
    await flushUpdates();
    expect(await readTransactions(app.database)).toHaveLength(1);
  });
});

it('a second "Mark paid" pays nothing more', async () => {
  const { app, sendResponse } = await renderWithDeliveredReminder();
  await runAndFlush(() => {
    sendResponse('markPaid');
    sendResponse('markPaid');
  });

  expect(await readTransactions(app.database)).toHaveLength(1);
  expect(await screen.findByText('Already paid')).toBeOnTheScreen();
});

it.each(['open', 'markPaid'])(
  'the action %s says when the bill was deleted',
  async (action) => {
    const { app, scheduleId, sendResponse } =
      await renderWithDeliveredReminder();
    await runAndFlush(() =>
      deleteSchedule(app.database, scheduleId, { keepPayments: true }),
    );
    await runAndFlush(() => sendResponse(action));

    expect(await screen.findByText('No longer due')).toBeOnTheScreen();
  },
);
