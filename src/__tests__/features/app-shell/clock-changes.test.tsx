import { screen } from '@testing-library/react-native';
import { advanceTimers, press } from '../../support/interactions';
import { pressDigits } from '../../support/quick-entry';
import { renderApp } from '../../support/render-app';
import { getButton, listButtonLabels } from '../../support/row-queries';
import {
  addBill,
  addPlan,
  addTransaction,
  readTransactions,
} from '../../support/test-database';
import { setPhoneWindow } from '../../support/window-size';

beforeAll(setPhoneWindow);

const RENT_SHEET_URL =
  '/sheet/occurrence?scheduleId=rent&occurrenceDate=2027-01-31';

const JANUARY_31 = {
  date: '2027-01-31',
  overviewTitle: 'January',
  overviewRow: 'Rent, Today, $1,200.00',
  monthTitle: 'January 2027',
  todayCell: /^Sunday, January 31, 2027, today/,
  sheetStatus: 'Due today',
  paymentOfMonth: 'Lunch, Jan 31 · Uncategorized, $84.20',
};
const FEBRUARY_1 = {
  date: '2027-02-01',
  overviewTitle: 'February',
  overviewRow: 'Rent, 1 day overdue, $1,200.00',
  monthTitle: 'February 2027',
  todayCell: /^Monday, February 1, 2027, today/,
  sheetStatus: 'Was due Sun, Jan 31',
  paymentOfMonth: 'Lunch, Feb 1 · Uncategorized, $84.20',
};

function addRent(database) {
  return addBill(database, { id: 'rent', startDate: '2027-01-31' });
}

function renderAppAt(localTime, options) {
  const [today, time] = localTime.split('T');
  return renderApp({ today, time, seed: addRent, ...options });
}

/** The app stays in the foreground, so only its own timer notices the change. */
async function changeClock(app, localTime) {
  app.services.clock.setNow(localTime);
  await advanceTimers(60_000);
}

// The app sees a change of time zone as a jump of the wall clock, which is what the fake clock holds.
describe.each([
  ['midnight', '2027-01-31T23:59', '2027-02-01T00:00', FEBRUARY_1],
  [
    'a move from Chicago to Auckland',
    '2027-01-31T14:00',
    '2027-02-01T09:00',
    FEBRUARY_1,
  ],
  ['a clock set back', '2027-02-01T09:00', '2027-01-31T09:00', JANUARY_31],
])('after %s', (_, startTime, endTime, expected) => {
  /** Mounts both tabs, and changes the clock while `tabName` is selected. */
  async function changeClockOn(tabName) {
    const app = await renderAppAt(startTime);
    await press('Timeline', 'tab');
    await press(tabName, 'tab');
    await changeClock(app, endTime);
  }

  it.each(['Overview', 'Timeline'])(
    'on %s, Overview shows the new day',
    async (tabName) => {
      await changeClockOn(tabName);

      await press('Overview', 'tab');

      expect(
        screen.getByRole('heading', { name: expected.overviewTitle }),
      ).toBeOnTheScreen();
      expect(getButton(expected.overviewRow)).toBeOnTheScreen();
    },
  );

  it.each(['Overview', 'Timeline'])(
    'on %s, Timeline shows the new day',
    async (tabName) => {
      await changeClockOn(tabName);

      await press('Timeline', 'tab');

      expect(getButton(expected.monthTitle)).toBeOnTheScreen();
      expect(getButton(expected.todayCell)).toBeOnTheScreen();
      expect(getButton('Rent, Due, $1,200.00')).toBeOnTheScreen();
    },
  );

  it('Insights charts the new month', async () => {
    const app = await renderAppAt(startTime, { url: '/insights' });
    await press('Month', 'radio');

    await changeClock(app, endTime);

    expect(getButton(`${expected.monthTitle} by category`)).toBeOnTheScreen();
  });

  it('Search applies "This month" to the new month', async () => {
    const app = await renderAppAt(startTime, {
      url: '/search',
      async seed(database) {
        for (const { date } of [JANUARY_31, FEBRUARY_1])
          await addTransaction(database, { name: 'Lunch', date });
      },
    });
    await press('Date range');
    await press('This month', 'radio');

    await changeClock(app, endTime);

    expect(listButtonLabels(/^Lunch/)).toEqual([expected.paymentOfMonth]);
  });

  it('Search offers a custom range that ends on the new day', async () => {
    const app = await renderAppAt(startTime, { url: '/search' });

    await changeClock(app, endTime);
    await press('Date range');

    expect(getButton('To, Today')).toBeOnTheScreen();
  });

  it('the occurrence sheet shows the new state', async () => {
    const app = await renderAppAt(startTime, { url: RENT_SHEET_URL });

    await changeClock(app, endTime);

    expect(screen.getByText(expected.sheetStatus)).toBeOnTheScreen();
  });

  it('Quick Entry dates its entry on the new day', async () => {
    const app = await renderAppAt(startTime, { url: '/quick-entry' });
    await pressDigits('5');

    await changeClock(app, endTime);
    await press('Save');

    expect(await readTransactions(app.database)).toMatchObject([
      { date: expected.date },
    ]);
  });
});

it('keeps a chosen month across midnight', async () => {
  const app = await renderApp({ url: '/timeline', today: '2027-01-31' });
  await press('Previous month');

  await app.resumeAt('2027-02-01T08:00');

  expect(getButton('December 2026')).toBeOnTheScreen();
});

it('moves the calendar’s selection to the new day', async () => {
  const app = await renderAppAt('2027-01-10T23:59', { url: '/timeline' });
  await press(/^Sunday, January 10, 2027/);

  await changeClock(app, '2027-01-11T00:00');

  expect(listButtonLabels(/selected/)).toEqual([
    'Monday, January 11, 2027, today, selected',
  ]);
});

it('moves "Looking ahead" on to the next 12 months', async () => {
  const app = await renderAppAt('2026-12-31T23:59', {
    url: '/insights',
    seed: addPlan,
  });
  expect(getButton(/^Headphones is paid off in March 2027,/)).toBeOnTheScreen();

  await changeClock(app, '2027-01-01T00:00');

  expect(getButton(/^Headphones is paid off in March,/)).toBeOnTheScreen();
});

it('never dates a payment after a clock that was set back', async () => {
  const app = await renderAppAt('2027-02-01T09:00', { url: RENT_SHEET_URL });
  await press('Today', 'radio');

  await changeClock(app, '2027-01-31T09:00');
  await press('Mark paid');

  expect(await readTransactions(app.database)).toMatchObject([
    { date: '2027-01-31' },
  ]);
});
