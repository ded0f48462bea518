import { getDefaultCategoryId } from '../../lib/default-categories';
import { addBill, addTransaction, payOccurrence } from './test-database';

/** In January: rent 1,200.00 and a locksmith 80.00 are paid, internet 74.50 is due and a salary of 3,000.00 is expected. */
export async function seedHousehold(database) {
  const rentId = await addBill(database, {
    categoryId: getDefaultCategoryId('rent'),
  });
  await payOccurrence(database, rentId, '2027-01-01');
  await addTransaction(database, {
    name: 'Locksmith',
    amountMinor: 8000,
    date: '2027-01-05',
    categoryId: getDefaultCategoryId('housing'),
  });
  await addBill(database, {
    name: 'Internet',
    amountMinor: 7450,
    startDate: '2027-01-20',
    categoryId: getDefaultCategoryId('internet'),
  });
  await addBill(database, {
    name: 'Salary',
    kind: 'income',
    amountMinor: 300_000,
    startDate: '2027-01-15',
    categoryId: getDefaultCategoryId('salary'),
  });
}

export const JANUARY_EXPENSES_QUERY =
  'from=2027-01-01&to=2027-01-31&currency=USD&kind=expense';
