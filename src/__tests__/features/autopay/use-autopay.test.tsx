import { screen } from '@testing-library/react-native';
import { IO_ERROR } from '../../../../dev/sql-faults';
import { createFakeCloud } from '../../../../dev/syncstore.fake';
import { deleteSchedule } from '../../../db/schedules';
import { buildBillDraft } from '../../../lib/schedules/drafts';
import { advanceTimers, press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { openSyncDevice, syncDevices } from '../../support/sync-device';
import { addBill, readTransactions } from '../../support/test-database';

const GYM = {
  name: 'Gym',
  amountMinor: 3999,
  currency: 'USD',
  startDate: '2027-01-08',
  autopayStartDate: '2026-10-01',
};

function renderBills(...bills) {
  return renderApp({
    seed: async (database) => {
      for (const bill of bills) await addBill(database, { ...GYM, ...bill });
    },
  });
}

async function readPaymentDates({ database }) {
  return (await readTransactions(database)).map(({ date }) => date);
}

it('records each due occurrence on its due date at launch', async () => {
  const app = await renderBills({ startDate: '2026-12-08' });

  expect(await readPaymentDates(app)).toEqual(['2026-12-08', '2027-01-08']);
});

it.each([
  [[{}], /^Autopay recorded Gym$/],
  [[{}, { name: 'Phone' }], /^Autopay recorded (Gym and Phone|Phone and Gym)$/],
  [[{ startDate: '2026-12-08' }], /^Autopay recorded 2 payments$/],
])('says what it recorded for %j, with no amount', async (bills, message) => {
  await renderBills(...bills);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('says nothing when nothing is due', async () => {
  await renderBills({ startDate: '2027-01-11' });

  expect(screen.queryByText(/^Autopay recorded/)).toBeNull();
});

it('records a payment when midnight passes', async () => {
  const app = await renderBills({ startDate: '2027-01-11' });

  app.services.clock.setNow('2027-01-11T00:00');
  await advanceTimers(60_000);

  expect(await readPaymentDates(app)).toEqual(['2027-01-11']);
});

it('records a payment of a schedule that arrives by sync', async () => {
  const app = await renderBills();
  const draft = buildBillDraft({ id: 'schedule-1', ...GYM });

  await runAndFlush(() =>
    app.database.write(
      (session) => session.saveRecords('schedule', [draft]),
      'sync',
    ),
  );

  expect(await readPaymentDates(app)).toEqual(['2027-01-08']);
});

it('reports a failed write', async () => {
  const app = await renderBills({ startDate: '2027-01-11' });
  app.sqlFaults.writeError = IO_ERROR;

  await app.resumeAt('2027-01-11T08:00');

  expect(screen.getByText(/^Couldn’t record your autopay/)).toBeOnTheScreen();
});

it('tries again on returning to the foreground', async () => {
  const app = await renderBills({ startDate: '2027-01-11' });
  app.sqlFaults.writeError = IO_ERROR;
  await app.resumeAt('2027-01-11T08:00');
  app.sqlFaults.writeError = null;

  await app.resumeAt('2027-01-11T08:05');

  expect(await readPaymentDates(app)).toEqual(['2027-01-11']);
});

it('does not record a payment again after Undo', async () => {
  const app = await renderBills({});
  await press('Undo');

  await app.restart();

  expect(await readPaymentDates(app)).toEqual([]);
});

describe('with sync on', () => {
  /** Syncs a bill from another device, then launches again three of its due dates later. */
  async function relaunchAfter(whileClosed) {
    const cloud = createFakeCloud();
    const otherDevice = await openSyncDevice(cloud);
    await addBill(otherDevice.database, {
      ...GYM,
      id: 'gym',
      startDate: '2027-01-20',
    });
    await syncDevices(otherDevice);
    const syncStore = cloud.connectDevice();
    const app = await renderApp({
      url: '/settings/sync',
      services: { syncStore },
    });
    await press('iCloud sync', 'switch');
    await app.restart({
      async whileClosed() {
        await whileClosed({ otherDevice, syncStore });
        app.services.clock.setNow('2027-04-01T08:00');
      },
    });
    await advanceTimers(5000);
    return app;
  }

  it('records nothing for a bill that another device has deleted', async () => {
    const app = await relaunchAfter(async ({ otherDevice }) => {
      await deleteSchedule(otherDevice.database, 'gym', { keepPayments: true });
      await syncDevices(otherDevice);
    });

    expect(await readPaymentDates(app)).toEqual([]);
  });

  it('records what is due while offline', async () => {
    const app = await relaunchAfter(({ syncStore }) => {
      syncStore.condition = 'offline';
    });

    expect(await readPaymentDates(app)).toEqual([
      '2027-01-20',
      '2027-02-20',
      '2027-03-20',
    ]);
  });
});
