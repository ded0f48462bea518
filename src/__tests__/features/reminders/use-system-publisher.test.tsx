import { deleteSchedule } from '../../../db/schedules';
import { RETRY_DELAY_MILLISECONDS } from '../../../features/reminders/use-system-publisher';
import { advanceTimers, press, runAndFlush } from '../../support/interactions';
import { renderWithReminder, waitForPublish } from '../../support/reminders';
import { addTransaction, payOccurrence } from '../../support/test-database';

const getSnapshotJson = ({ snapshots }) => snapshots.at(-1);

it('schedules reminders and writes the snapshot on launch, without asking for permission', async () => {
  const { notifications, widgetBridge } = await renderWithReminder();

  expect(notifications.getScheduled()[0]).toMatchObject({
    title: 'Rent',
    date: '2027-01-10',
  });
  expect(getSnapshotJson(widgetBridge)).toContain('$1,234.56');
  expect(notifications.promptCount).toBe(0);
});

it('rebuilds after a commit', async () => {
  const { app, scheduleId, notifications } = await renderWithReminder();
  await runAndFlush(() =>
    payOccurrence(app.database, scheduleId, '2027-01-11'),
  );
  await waitForPublish();

  expect(notifications.getScheduled()[0].date).toBe('2027-02-10');
});

it('writes nothing after a commit that changes no bill', async () => {
  const { app, notifications, widgetBridge } = await renderWithReminder();
  const replaceScheduled = jest.spyOn(notifications, 'replaceScheduled');
  await runAndFlush(() => addTransaction(app.database));
  await waitForPublish();

  expect(replaceScheduled).not.toHaveBeenCalled();
  expect(widgetBridge.snapshots).toHaveLength(1);
});

it('rebuilds at once when the app goes to the background', async () => {
  const { app, scheduleId, notifications } = await renderWithReminder();
  await runAndFlush(() =>
    deleteSchedule(app.database, scheduleId, { keepPayments: true }),
  );
  await app.setAppStatus('background');

  expect(notifications.getScheduled()).toEqual([]);
});

it('follows the region on returning to the foreground', async () => {
  const { app, locale, notifications } = await renderWithReminder();
  locale.setRegion('DE');
  await app.resumeAt('2027-01-10T08:30');
  await waitForPublish();

  expect(notifications.getScheduled()[0].body).toContain('1.234,56');
});

it('leaves nothing behind after an erase', async () => {
  const { app, clock, notifications, widgetBridge } =
    await renderWithReminder();
  clock.setNow('2027-01-10T09:00');
  await runAndFlush(() => app.database.erase());
  await waitForPublish();

  expect([
    ...notifications.getScheduled(),
    ...notifications.getDelivered(),
  ]).toEqual([]);
  expect(getSnapshotJson(widgetBridge)).not.toContain('Rent');
});

describe('when scheduling fails', () => {
  async function payWithSchedulingFailure() {
    const context = await renderWithReminder();
    jest
      .spyOn(context.notifications, 'replaceScheduled')
      .mockRejectedValueOnce(new Error('Not authorized'));
    await runAndFlush(() =>
      payOccurrence(context.app.database, context.scheduleId, '2027-01-11'),
    );
    await waitForPublish();
    return context;
  }

  it('still writes the snapshot', async () => {
    const { widgetBridge } = await payWithSchedulingFailure();

    expect(widgetBridge.snapshots).toHaveLength(2);
  });

  it('retries without another commit', async () => {
    const { notifications } = await payWithSchedulingFailure();
    await advanceTimers(RETRY_DELAY_MILLISECONDS);
    await waitForPublish();

    expect(notifications.getScheduled()[0].date).toBe('2027-02-10');
  });
});

it('removes a delivered reminder once its bill is paid', async () => {
  const { app, scheduleId, clock, notifications } = await renderWithReminder();
  clock.setNow('2027-01-10T09:00');
  await runAndFlush(() =>
    payOccurrence(app.database, scheduleId, '2027-01-11'),
  );
  await waitForPublish();

  expect(notifications.getDelivered()).toEqual([]);
});

describe('Privacy mode', () => {
  it('leaves no amount in a scheduled or delivered notification or in the snapshot', async () => {
    const { clock, notifications, widgetBridge } = await renderWithReminder({
      url: '/settings',
    });
    clock.setNow('2027-01-10T09:00');
    await press('Privacy mode', 'switch');
    await waitForPublish();

    const shownText = JSON.stringify([
      notifications.getScheduled(),
      notifications.getDelivered(),
      getSnapshotJson(widgetBridge),
    ]);
    expect(shownText).toContain('Rent');
    expect(shownText).not.toMatch(/\$|234\.56|\b123456\b/);
  });

  it('leaves no amount behind when the database cannot be read', async () => {
    const { app, notifications, widgetBridge } = await renderWithReminder({
      url: '/settings',
    });
    jest.spyOn(app.database, 'read').mockRejectedValue(new Error('I/O error'));
    await press('Privacy mode', 'switch');
    await waitForPublish();

    expect(notifications.getScheduled()).toEqual([]);
    expect(JSON.parse(getSnapshotJson(widgetBridge)).days).toEqual([]);
  });

  it('keeps a delivered reminder that has no amount', async () => {
    const { app, notifications } = await renderWithReminder({
      settings: { quickEntryPrivate: true },
    });
    await app.resumeAt('2027-01-10T09:30');
    await waitForPublish();

    expect(notifications.getDelivered()).toMatchObject([
      { body: 'Due tomorrow' },
    ]);
  });
});
