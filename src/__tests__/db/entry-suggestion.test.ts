import { readEntrySuggestion } from '../../db/entry-suggestion';
import {
  getDefaultCategoryId,
  UNCATEGORIZED_ID,
} from '../../lib/default-categories';
import {
  addBill,
  addTransaction,
  openTestDatabase,
  TODAY,
} from '../support/test-database';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

function readSuggestion(name, kind = 'expense') {
  return readEntrySuggestion(database, name, kind, TODAY);
}

it('takes the latest transaction with the name, in any case and spacing', async () => {
  const categoryId = getDefaultCategoryId('repairs');
  await addTransaction(database, { name: 'Úklid', date: '2026-12-01' });
  await addTransaction(database, {
    name: 'Úklid',
    amountMinor: 500,
    categoryId,
  });

  expect(await readSuggestion(' UKLID ')).toEqual({
    categoryId,
    amount: { amountMinor: 500, currency: 'USD' },
  });
});

it('takes a bill that has no payment yet', async () => {
  await addBill(database, { name: 'Garage', amountMinor: 7000 });

  expect((await readSuggestion('garage')).amount.amountMinor).toBe(7000);
});

it('takes a category of that name when no entry has it', async () => {
  expect(await readSuggestion('Water')).toEqual({
    categoryId: getDefaultCategoryId('water'),
    amount: null,
  });
});

it.each([
  ['Groceries', 'income'],
  ['Groc%', 'expense'],
])('suggests nothing for "%s" as %s', async (name, kind) => {
  await addTransaction(database, { name: 'Groceries' });

  expect(await readSuggestion(name, kind)).toEqual({
    categoryId: UNCATEGORIZED_ID,
    amount: null,
  });
});
