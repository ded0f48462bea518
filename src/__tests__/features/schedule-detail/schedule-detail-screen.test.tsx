import { screen } from 'expo-router/testing-library';
import { updateSchedule } from '../../../db/schedules';
import { getScheduleRoute } from '../../../lib/routes';
import { press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { getButton, queryButton } from '../../support/row-queries';
import { renderScheduleRoute } from '../../support/render-schedule';
import {
  addBill,
  addPlan,
  payOccurrence,
  TODAY,
} from '../../support/test-database';

const LAPTOP = {
  totalMinor: 90_000,
  occurrenceCount: 8,
  startDate: '2026-10-13',
};
const DAILY_BILL = {
  intervalUnit: 'day',
  startDate: '2017-01-10',
  amountMinor: 300,
};

function openDetail(addSchedule, options) {
  return renderScheduleRoute(getScheduleRoute, addSchedule, options);
}

function addLaptop(database) {
  return addPlan(database, LAPTOP, { paidCount: 3 });
}

it('shows what is paid and remaining of a plan', async () => {
  await openDetail(addLaptop);

  for (const text of ['$562.50', '$337.50', '$900.00', 'May 13']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

it('leads with the paid total of a finished plan', async () => {
  await openDetail(async (database) => {
    const id = await addPlan(
      database,
      { startDate: '2026-10-13' },
      { paidCount: 2 },
    );
    await payOccurrence(database, id, '2026-12-13');
    return id;
  });

  expect(screen.getByText('Paid in all')).toBeVisible();
  expect(screen.getByText('$100.00')).toBeVisible();
});

it('shows a name that is too long for the header in full', async () => {
  const name = 'Homeowners association quarterly maintenance and reserve fee';
  await openDetail((database) => addBill(database, { name }));

  expect(screen.getByRole('heading', { name })).toBeVisible();
});

it.each([
  ['2027-01-01', false],
  ['2027-01-05', true],
])('paused from %s, offers "Mark next paid": %s', async (from, isOffered) => {
  const pauses = [{ from, until: '2027-04-01' }];
  await openDetail((database) => addBill(database, { pauses }));

  expect(queryButton('Mark next paid') !== null).toBe(isOffered);
});

it('shows the yearly cost of an open-ended bill, without what is overdue', async () => {
  await openDetail(addBill);

  expect(screen.getByText('$14,400.00')).toBeVisible();
});

it('leads with the overdue date of an open-ended bill', async () => {
  await openDetail(addBill);

  expect(screen.getByText('Was due Jan 1')).toBeVisible();
});

it('opens the oldest unpaid occurrence from "Mark next paid"', async () => {
  const { scheduleId } = await openDetail(addLaptop);

  await press('Mark next paid');

  expect(screen).toHavePathname('/sheet/occurrence');
  expect(screen).toHaveSearchParams({
    scheduleId,
    occurrenceDate: '2027-01-13',
  });
});

it('shows and opens the real payment of a paid occurrence', async () => {
  await openDetail(async (database) => {
    const id = await addBill(database);
    await payOccurrence(database, id, '2027-01-01', {
      amountMinor: 119_000,
      date: '2027-01-04',
    });
    return id;
  });

  await press('Jan 1, 2027, Paid Jan 4, $1,190.00');

  expect(screen).toHaveSegments(['transaction', '[id]']);
});

it('shows today in ten years of daily history, and counts the hidden overdue dates', async () => {
  await openDetail((database) => addBill(database, DAILY_BILL));

  expect(getButton('Sun, Jan 10, Today, $3.00')).toBeVisible();
  expect(getButton('Show earlier (3,649 overdue)')).toBeVisible();
});

it.each([
  [/^Show earlier/, /^Sun, Dec 20, 2026/],
  ['Show later', /^Mon, Feb 1,/],
])('reveals more occurrences with %s', async (buttonName, rowName) => {
  await openDetail((database) => addBill(database, DAILY_BILL));

  await press(buttonName);

  expect(getButton(rowName)).toBeVisible();
});

it('lists a price change', async () => {
  await openDetail(async (database) => {
    const id = await addBill(database);
    const terms = { effectiveDate: '2027-06-01', amountMinor: 130_000 };
    await updateSchedule(database, id, { terms }, TODAY);
    return id;
  });

  expect(screen.getByText('From Jun 1, 2027')).toBeVisible();
  expect(screen.getByText('Up $100.00')).toBeVisible();
});

it('speaks the chart of past amounts', async () => {
  await openDetail(addLaptop);

  expect(
    screen.getByRole('img', {
      name: /^Past amounts\. Oct 13, 2026: \$112\.50\. Nov 13/,
    }),
  ).toBeVisible();
});

it('shows the rate, the interest and the down payment of a loan', async () => {
  await openDetail((database) =>
    addPlan(
      database,
      {
        totalMinor: 2_319_960,
        occurrenceCount: 60,
        annualRateBasisPoints: 600,
        principalMinor: 2_000_000,
      },
      { downPayment: { amountMinor: 200_000, date: TODAY } },
    ),
  );

  expect(screen.getByText('6% a year')).toBeVisible();
  expect(screen.getByText('$3,199.60')).toBeVisible();
  expect(getButton('Jan 10, 2027, Down payment, $2,000.00')).toBeVisible();
});

it('calls income received', async () => {
  await openDetail((database) => addBill(database, { kind: 'income' }));

  expect(getButton('Mark next received')).toBeVisible();
  expect(screen.queryByText(/overdue/)).toBeNull();
});

it('shows and speaks no amount while amounts are masked', async () => {
  await openDetail(addLaptop, { settings: { isAmountMasked: true } });

  expect(screen.queryByText(/\$/)).toBeNull();
  expect(screen.queryByLabelText(/\$/)).toBeNull();
});

it.each([
  '/schedule/missing',
  '/sheet/pause',
  '/sheet/pay-off?scheduleId=missing',
])('shows a not-found state at %s', async (url) => {
  await renderApp({ url });

  expect(screen.getByText('Bill or plan not found')).toBeVisible();
});
