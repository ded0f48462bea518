import { screen } from '@testing-library/react-native';
import { getScheduleRoute } from '../../lib/routes';
import { press } from '../support/interactions';
import { renderScheduleRoute } from '../support/render-schedule';
import { addBill, readTransactions } from '../support/test-database';

it('acceptance check 5: "Add 6 payments" creates 6 transactions whose sum is the paid total', async () => {
  const { app } = await renderScheduleRoute(getScheduleRoute, (database) =>
    addBill(database, { amountMinor: 9600, startDate: '2026-07-10' }),
  );

  await press('Add past payments');
  await press('Add 6 payments');

  const transactions = await readTransactions(app.database);
  expect(transactions.map(({ amountMinor }) => amountMinor)).toEqual(
    Array(6).fill(9600),
  );
  expect(
    screen.getByRole('button', { name: 'Dec 10, 2026, Paid, $96.00' }),
  ).toBeVisible();
  expect(screen.getByText('$576.00')).toBeVisible();
});
