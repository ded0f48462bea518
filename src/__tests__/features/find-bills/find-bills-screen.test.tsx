import { screen } from 'expo-router/testing-library';
import { IO_ERROR } from '../../../../dev/sql-faults';
import { importLines } from '../../support/import-lines';
import { press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { readTransactions } from '../../support/test-database';

const HEADER = 'Date,Name,Amount';
const GYM_ROWS = [
  '2026-10-02,Gym,30',
  '2026-11-02,Gym,30',
  '2026-12-03,Gym,30',
];
const SHOP_ROWS = [
  '2026-10-07,Market,12',
  '2026-10-11,Market,85',
  '2026-12-22,Market,41',
];

function openFindBills(rows, url = '/find-bills') {
  return renderApp({
    url,
    seed: (database) => importLines(database, [HEADER, ...rows]),
  });
}

async function countLinkedPayments(app) {
  const transactions = await runAndFlush(() => readTransactions(app.database));
  return transactions.filter(({ scheduleId }) => scheduleId !== null).length;
}

it.each([
  '1 regular payment',
  'Monthly on the 2nd',
  'Next due Feb 2',
  '3 payments since Oct 2026',
  'Skips Jan 2: no payment found',
])('shows "%s"', async (text) => {
  await openFindBills([...GYM_ROWS, ...SHOP_ROWS]);
  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('adds a bill with its payments in one tap', async () => {
  const app = await openFindBills([...GYM_ROWS, ...SHOP_ROWS]);
  await press('Add Gym');
  expect(await countLinkedPayments(app)).toBe(3);
});

it('links an added suggestion to its bill', async () => {
  await openFindBills(GYM_ROWS);
  await press('Add Gym');
  expect(
    screen.getByRole('button', { name: 'Added. View Gym' }),
  ).toBeOnTheScreen();
});

it('offers the suggestion again after Undo', async () => {
  const app = await openFindBills(GYM_ROWS);
  await press('Add Gym');
  await press('Undo');
  expect(await countLinkedPayments(app)).toBe(0);
  expect(screen.getByRole('button', { name: 'Add Gym' })).toBeOnTheScreen();
});

it('says so when the history has nothing regular', async () => {
  await openFindBills(SHOP_ROWS);
  expect(screen.getByText('No regular payments found')).toBeOnTheScreen();
});

it('leads to the import when there is no history', async () => {
  await renderApp({ url: '/find-bills' });
  await press('Import CSV');
  expect(screen).toHavePathname('/import');
});

it('searches again after a failed read', async () => {
  const app = await openFindBills(GYM_ROWS, '/import');
  app.sqlFaults.readError = IO_ERROR;
  await app.openUrl('/find-bills');
  app.sqlFaults.readError = null;
  await press('Try again');
  expect(screen.getByText('1 regular payment')).toBeOnTheScreen();
});
