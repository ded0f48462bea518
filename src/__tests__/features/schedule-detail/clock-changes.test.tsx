import { screen } from '@testing-library/react-native';
import {
  ALL_BILLS_ROUTE,
  getEntryEditorRoute,
  getPastPaymentsRoute,
  getPlanEditorRoute,
  getScheduleRoute,
} from '../../../lib/routes';
import {
  getPauseRoute,
  getPayoffRoute,
} from '../../../features/schedule-detail/routes';
import { enterAmountAndName, selectDate } from '../../support/entry-editor';
import { advanceTimers, enterText, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { renderScheduleRoute } from '../../support/render-schedule';
import { getButton } from '../../support/row-queries';
import {
  addBill,
  addPlan,
  readLedger,
  readTransactions,
  readUnpaid,
} from '../../support/test-database';

const JANUARY_10 = {
  today: '2027-01-10',
  rentRow: /^Sun, Jan 10, Today/,
  waterRow: /^Water, (Due today|Next Jan 10)/,
  addButton: 'Add 1 payment',
};
const JANUARY_11 = {
  today: '2027-01-11',
  rentRow: /^Sun, Jan 10, 1 day overdue/,
  waterRow: /^Water, Overdue since Jan 10/,
  addButton: 'Add 2 payments',
};

const addRent = (database) => addBill(database, { startDate: '2026-12-10' });
const addHeadphones = (database) =>
  addPlan(database, { totalMinor: 30_000, startDate: '2027-01-10' });

/** Opens a route at `startTime`, runs `beforeChange`, and moves the wall clock to `endTime` in the foreground. */
async function openAcross(
  [startTime, endTime],
  getRoute,
  addSchedule,
  beforeChange,
) {
  const [today, time] = startTime.split('T');
  const result = await renderScheduleRoute(getRoute, addSchedule, {
    today,
    time,
  });
  await beforeChange?.();
  result.app.services.clock.setNow(endTime);
  await advanceTimers(60_000);
  return result;
}

const MIDNIGHT = ['2027-01-10T23:59', '2027-01-11T00:00'];
const CLOCK_SET_BACK = ['2027-01-11T09:00', '2027-01-10T09:00'];

// The app sees a change of time zone as a jump of the wall clock, which is what the fake clock holds.
describe.each([
  ['midnight', MIDNIGHT, JANUARY_11],
  [
    'a move from Chicago to Auckland',
    ['2027-01-10T14:00', '2027-01-11T09:00'],
    JANUARY_11,
  ],
  ['a clock set back', CLOCK_SET_BACK, JANUARY_10],
])('after %s', (_, times, expected) => {
  it('Schedule Detail shows the new day', async () => {
    await openAcross(times, getScheduleRoute, addRent);
    expect(getButton(expected.rentRow)).toBeOnTheScreen();
  });

  it('All bills shows the new day', async () => {
    await openAcross(
      times,
      () => ALL_BILLS_ROUTE,
      (database) =>
        addBill(database, { name: 'Water', startDate: '2027-01-10' }),
    );
    expect(getButton(expected.waterRow)).toBeOnTheScreen();
  });

  it('Bulk Past Payments lists the dates before the new day', async () => {
    await openAcross(times, getPastPaymentsRoute, addRent);
    expect(getButton(expected.addButton)).toBeOnTheScreen();
  });

  it('a payoff is dated on the new day', async () => {
    const { app } = await openAcross(times, getPayoffRoute, addHeadphones);

    await press('Pay off plan');

    expect(await readTransactions(app.database)).toMatchObject([
      { date: expected.today },
    ]);
  });

  it('a pause starts on the new day', async () => {
    const { app, scheduleId } = await openAcross(times, getPauseRoute, addRent);

    await press('Pause');

    const { schedule } = await readLedger(app.database, scheduleId);
    expect(schedule.pauses).toEqual([{ from: expected.today, until: null }]);
  });
});

it('dates no payoff in the future after a clock set back', async () => {
  const { app } = await openAcross(
    CLOCK_SET_BACK,
    getPayoffRoute,
    addHeadphones,
    () => selectDate('Date', '2027-01-11'),
  );

  await press('Pay off plan');

  expect(await readTransactions(app.database)).toMatchObject([
    { date: '2027-01-10' },
  ]);
});

describe('left open over midnight', () => {
  const getBillRoute = (scheduleId) => getEntryEditorRoute({ scheduleId });
  const getPlanRoute = (scheduleId) => getPlanEditorRoute({ scheduleId });

  it('Bulk Past Payments keeps a typed amount', async () => {
    await openAcross(MIDNIGHT, getPastPaymentsRoute, addRent, () =>
      enterText('Amount for Dec 10, 2026', '1100'),
    );
    expect(screen.getByText('$2,300.00')).toBeOnTheScreen();
  });

  it('a new entry keeps its date and calls it yesterday', async () => {
    const app = await renderApp({ url: '/edit/entry', time: '23:59' });
    await enterAmountAndName('12', 'Taxi');

    await app.resumeAt('2027-01-11T00:01');

    expect(getButton('Date, Yesterday')).toBeOnTheScreen();
  });

  it('the bill editor reprices no payment that became overdue', async () => {
    const { app, scheduleId } = await openAcross(
      MIDNIGHT,
      getBillRoute,
      addRent,
      () => enterText('Amount', '1300'),
    );

    await press('Save');

    expect(await readUnpaid(app.database, scheduleId, 3)).toEqual([
      ['2026-12-10', 120_000],
      ['2027-01-10', 120_000],
      ['2027-02-10', 130_000],
    ]);
  });

  it('the plan editor reprices no payment that became overdue', async () => {
    const { app, scheduleId } = await openAcross(
      MIDNIGHT,
      getPlanRoute,
      addHeadphones,
      () => enterText('Total amount', '400'),
    );

    await press('Save plan');

    expect(await readUnpaid(app.database, scheduleId)).toEqual([
      ['2027-01-10', 10_000],
      ['2027-02-10', 15_000],
      ['2027-03-10', 15_000],
    ]);
  });

  it('the plan editor starts autopay on the new day', async () => {
    const { app, scheduleId } = await openAcross(
      MIDNIGHT,
      getPlanRoute,
      addHeadphones,
      () => press(/^Autopay/, 'switch'),
    );

    await press('Save plan');

    const { schedule } = await readLedger(app.database, scheduleId);
    expect(schedule.autopayStartDate).toBe('2027-01-11');
  });
});
