import { screen } from '@testing-library/react-native';
import { DISK_FULL_ERROR } from '../../../../dev/sql-faults';
import * as amountInput from '../../../components/amount-input';
import { getPastPaymentsRoute } from '../../../lib/routes';
import { enterText, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { renderScheduleRoute } from '../../support/render-schedule';
import { addBill, readTransactions } from '../../support/test-database';

async function openPastPayments(fields = {}) {
  const { app } = await renderScheduleRoute(getPastPaymentsRoute, (database) =>
    addBill(database, {
      amountMinor: 9600,
      startDate: '2026-11-08',
      ...fields,
    }),
  );
  return app;
}

async function readPayments(app) {
  const transactions = await readTransactions(app.database);
  return transactions.map(({ date, amountMinor }) => [date, amountMinor]);
}

it('saves the ticked rows with their edited amounts', async () => {
  const app = await openPastPayments();

  await enterText('Amount for Nov 8, 2026', '118.40');
  await press('Jan 8, 2027', 'checkbox');
  await press('Add 2 payments');

  expect(await readPayments(app)).toEqual([
    ['2026-11-08', 11_840],
    ['2026-12-08', 9600],
  ]);
});

it('totals the ticked rows', async () => {
  await openPastPayments();

  await enterText('Amount for Nov 8, 2026', '100');
  await press('Jan 8, 2027', 'checkbox');

  expect(screen.getByText('$196.00')).toBeVisible();
});

it('removes every payment with one Undo', async () => {
  const app = await openPastPayments();
  await press('Add 3 payments');

  await press('Undo');

  expect(await readPayments(app)).toEqual([]);
});

it('clears and selects all rows', async () => {
  await openPastPayments();

  await press('Clear all');
  expect(screen.getByRole('button', { name: 'Add 0 payments' })).toBeDisabled();

  await press('Select all');
  expect(screen.getByRole('button', { name: 'Add 3 payments' })).toBeEnabled();
});

it('refuses an invalid amount at its row and saves nothing', async () => {
  const app = await openPastPayments();

  await enterText('Amount for Dec 8, 2026', '9.999');
  await press('Add 3 payments');

  expect(screen.getByText('Use at most 2 decimals')).toBeVisible();
  expect(await readPayments(app)).toEqual([]);
});

it('ignores an invalid amount in an unticked row', async () => {
  const app = await openPastPayments();

  await enterText('Amount for Dec 8, 2026', '');
  await press('Dec 8, 2026', 'checkbox');
  await press('Add 2 payments');

  expect(await readPayments(app)).toHaveLength(2);
});

it('re-renders only the row being edited', async () => {
  const inputSpy = jest.spyOn(amountInput, 'InlineAmountInput');
  await openPastPayments();
  inputSpy.mockClear();

  await enterText('Amount for Dec 8, 2026', '5');

  const labels = new Set(inputSpy.mock.calls.map(([{ label }]) => label));
  inputSpy.mockRestore();
  expect([...labels]).toEqual(['Amount for Dec 8, 2026']);
});

it('offers the oldest 500 and says how many remain', async () => {
  await openPastPayments({ intervalUnit: 'day', startDate: '2025-01-10' });

  expect(
    screen.getByRole('button', { name: 'Add 500 payments' }),
  ).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Jan 10, 2025' })).toBeChecked();
  expect(screen.getByText(/the other 230 afterwards/)).toBeVisible();
});

it('keeps the edits when the save fails', async () => {
  const app = await openPastPayments();
  await enterText('Amount for Dec 8, 2026', '91.35');
  app.sqlFaults.writeError = DISK_FULL_ERROR;

  await press('Add 3 payments');

  expect(screen.getByText(/storage is full/)).toBeVisible();
  expect(screen.getByLabelText('Amount for Dec 8, 2026')).toHaveDisplayValue(
    '91.35',
  );
});

it('has nothing to add when the first date is today', async () => {
  await openPastPayments({ startDate: '2027-01-10' });

  expect(screen.getByText('All caught up')).toBeVisible();
});

it('shows a not-found state for a link with no schedule', async () => {
  await renderApp({ url: '/edit/past-payments' });

  expect(screen.getByText('Bill or plan not found')).toBeVisible();
});
