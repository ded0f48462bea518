import { readQuickEntryChoices } from '../../db/quick-entry';
import { getDefaultCategoryId } from '../../lib/default-categories';
import {
  addBill,
  addTransaction,
  openTestDatabase,
  payOccurrence,
  TODAY,
} from '../support/test-database';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});

async function readFirstCategoryNames() {
  const { categories } = await readQuickEntryChoices(database, TODAY);
  return categories.slice(0, 3).map(({ name }) => name);
}

it('starts with everyday categories', async () => {
  expect(await readFirstCategoryNames()).toEqual([
    'Food',
    'Transport',
    'Shopping',
  ]);
});

it('orders categories by use', async () => {
  for (const key of ['leisure', 'fuel', 'fuel']) {
    await addTransaction(database, { categoryId: getDefaultCategoryId(key) });
  }
  expect(await readFirstCategoryNames()).toEqual(['Fuel', 'Leisure', 'Food']);
});

it('does not count the payments of bills', async () => {
  const id = await addBill(database, {
    categoryId: getDefaultCategoryId('rent'),
  });
  await payOccurrence(database, id, '2027-01-01');

  expect(await readFirstCategoryNames()).not.toContain('Rent');
});

it('lists the oldest unpaid occurrence of each bill that is due within a month', async () => {
  await addBill(database, { startDate: '2026-11-01' });
  await addBill(database, { name: 'Insurance', startDate: '2027-03-18' });
  const { dueOccurrences } = await readQuickEntryChoices(database, TODAY);

  expect(dueOccurrences.map(({ date }) => date)).toEqual(['2026-11-01']);
});
