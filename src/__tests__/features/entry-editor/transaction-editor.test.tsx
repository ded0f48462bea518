import { screen } from 'expo-router/testing-library';
import { deleteTransaction, updateTransaction } from '../../../db/transactions';
import { readSchedules, selectDate } from '../../support/entry-editor';
import { enterText, press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { getButton } from '../../support/row-queries';
import {
  addBill,
  addTransaction,
  payOccurrence,
  readTransactions,
  readUnpaid,
} from '../../support/test-database';

async function seedPayment(database) {
  await payOccurrence(database, await addBill(database), '2027-01-01');
}

/** Opens the only transaction, with its id in `parameterName`. */
async function openEditor(parameterName, seed = addTransaction) {
  const app = await renderApp({ seed: (database) => seed(database) });
  const [{ id }] = await readTransactions(app.database);
  await app.openUrl(`/edit/entry?${parameterName}=${id}`);
  return { ...app, id };
}

describe('editing a transaction', () => {
  it('saves the new amount and date', async () => {
    const { database } = await openEditor('transactionId');
    await enterText('Amount', '90');
    await selectDate('Date', '2027-01-08');
    await press('Save');

    expect(await readTransactions(database)).toMatchObject([
      { name: 'Groceries', amountMinor: 9000, date: '2027-01-08' },
    ]);
  });

  it('writes nothing when nothing changed', async () => {
    const { database } = await openEditor('transactionId');
    const transactions = await readTransactions(database);
    await press('Save');

    expect(await readTransactions(database)).toEqual(transactions);
    expect(screen).toHavePathname('/');
  });

  it('keeps a field that another device changed meanwhile', async () => {
    const { database, id } = await openEditor('transactionId');
    await enterText('Name', 'Market');
    await runAndFlush(() =>
      updateTransaction(database, id, { note: 'Synced' }),
    );
    await press('Save');

    expect(await readTransactions(database)).toMatchObject([
      { name: 'Market', note: 'Synced' },
    ]);
  });

  it('keeps the draft when the transaction is deleted meanwhile', async () => {
    const { database, id } = await openEditor('transactionId');
    await enterText('Name', 'Market');
    await runAndFlush(() => deleteTransaction(database, id));
    await press('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Market');
  });

  it('locks the kind and the currency of a bill’s payment', async () => {
    await openEditor('transactionId', seedPayment);

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1200.00');
    expect(screen.queryByRole('radio', { name: 'Income' })).toBeNull();
    expect(screen.queryByRole('button', { name: /^Currency/ })).toBeNull();
  });
});

describe('making a transaction recurring', () => {
  it('counts the transaction as the first payment', async () => {
    const { database } = await openEditor('convertedTransactionId');
    await press('Save');

    const [{ id }] = await readSchedules(database);
    expect(await readTransactions(database)).toMatchObject([
      { scheduleId: id, amountMinor: 8420 },
    ]);
    expect(await readUnpaid(database, id, 1)).toEqual([['2027-02-10', 8420]]);
  });

  it('offers the payments since an old transaction', async () => {
    await openEditor('convertedTransactionId', (database) =>
      addTransaction(database, { date: '2026-10-05' }),
    );
    await press('Save');

    expect(getButton('Add 3 payments')).toBeOnTheScreen();
  });

  it('offers no past payments when the transaction is the only one', async () => {
    await openEditor('convertedTransactionId', (database) =>
      addTransaction(database, { date: '2027-01-05' }),
    );
    await press('Save');

    expect(screen).toHavePathname('/');
  });

  it('refuses a payment that already has a schedule', async () => {
    await openEditor('convertedTransactionId', seedPayment);

    expect(screen.getByText('Already on a schedule')).toBeOnTheScreen();
  });
});

it.each([
  ['transactionId', 'Payment not found'],
  ['convertedTransactionId', 'Payment not found'],
  ['scheduleId', 'Bill or plan not found'],
])('explains an unknown %s', async (parameterName, title) => {
  await renderApp({ url: `/edit/entry?${parameterName}=unknown` });

  expect(screen.getByText(title)).toBeOnTheScreen();
});
