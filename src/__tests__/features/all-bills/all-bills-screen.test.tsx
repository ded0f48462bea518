import { screen } from '@testing-library/react-native';
import { createPayoffTransaction } from '../../../db/payments';
import { archiveSchedule, pauseSchedule } from '../../../db/schedules';
import { seedHousehold } from '../../support/insights-data';
import { press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { addBill, addPlan, TODAY } from '../../support/test-database';

function openAllBills(seed) {
  return renderApp({ url: '/bills', seed });
}

it('shows the monthly and the yearly cost', async () => {
  await openAllBills(seedHousehold);
  expect(screen.getByText('$1,274.50')).toBeOnTheScreen();
  expect(screen.getByText('$15,294.00')).toBeOnTheScreen();
});

it.each([
  ['Rent, Overdue since Jan 1 · Monthly, $1,200.00', addBill],
  [
    'Rent, Expected Jan 1 · Monthly, +$1,200.00',
    (database) => addBill(database, { kind: 'income' }),
  ],
  [
    'Rent, Due Feb 3 · Once, $1,200.00',
    (database) =>
      addBill(database, { startDate: '2027-02-03', occurrenceCount: 1 }),
  ],
  ['Headphones, Next Jan 20 · Monthly · 1 of 3, $33.33', addPlan],
  [
    'Rent, Paused, next Apr 1 · Monthly, $1,200.00',
    async (database) =>
      pauseSchedule(database, await addBill(database), {
        from: '2027-01-01',
        until: '2027-04-01',
      }),
  ],
  [
    'Rent, Archived · Monthly, $1,200.00',
    async (database) =>
      archiveSchedule(database, await addBill(database), TODAY),
  ],
  [
    'Headphones, Paid off · Monthly, $33.33',
    async (database) =>
      createPayoffTransaction(database, await addPlan(database), {
        amountMinor: 10_000,
        date: TODAY,
      }),
  ],
])('lists "%s"', async (name, seed) => {
  await openAllBills((database) => seed(database));
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

it('opens Schedule Detail', async () => {
  await openAllBills((database) => addBill(database, { id: 'rent' }));
  await press(/^Rent/);
  expect(screen).toHavePathname('/schedule/rent');
});

it('opens Find my bills', async () => {
  await openAllBills(seedHousehold);
  await press(/^Find my bills/);
  expect(screen).toHavePathname('/find-bills');
});

it('adds a bill from the header', async () => {
  const app = await openAllBills(seedHousehold);
  await press('Add');
  await app.answerDialog('Add bill');
  expect(screen).toHavePathname('/edit/entry');
});

it('offers to add a bill when there is none', async () => {
  await openAllBills();
  await press('Add bill');
  expect(screen).toHavePathname('/edit/entry');
});
