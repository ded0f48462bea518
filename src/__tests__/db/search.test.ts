import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import { updateCategory } from '../../db/categories';
import {
  readSearchPage,
  readSearchResults,
  SEARCH_PAGE_SIZE,
} from '../../db/search';
import { getDefaultCategoryId } from '../../lib/default-categories';
import { addDays } from '../../lib/local-date';
import { parseSearchTerms } from '../../lib/search-query';
import {
  addBill,
  addTransaction,
  openTestDatabase,
  readTransactions,
  TODAY,
} from '../support/test-database';

const [LEISURE_ID, FOOD_ID, GROCERIES_ID, UNCATEGORIZED_ID] = [
  'leisure',
  'food',
  'groceries',
  'uncategorized',
].map(getDefaultCategoryId);
let connection;
let database;

beforeEach(async () => {
  connection = openNodeSqlConnection();
  database = await openTestDatabase({ connection });
});

const buildQuery = (text, filters) => ({
  ...parseSearchTerms(text, '.'),
  kind: null,
  categoryId: null,
  range: null,
  ...filters,
});
const runSearch = (text, filters) =>
  readSearchResults(database, buildQuery(text, filters), TODAY);

describe.each([
  ['a transaction', addTransaction, 'transactions'],
  ['a schedule', addBill, 'schedules'],
])('matching %s', (_, addRecord, section) => {
  it.each([
    ['uklid', { name: 'Úklid' }, 1],
    ['lodz', { name: 'Łódź' }, 1],
    ['strasse', { name: 'Straße' }, 1],
    ['ΛΟΓΑΡΙΑΣ', { name: 'ΛΟΓΑΡΙΑΣΜΟΣ' }, 1],
    ['%', { name: '5% fee' }, 1],
    ['%', { name: 'Fee' }, 0],
    ['f_e', { name: 'Fee' }, 0],
    ["o'brien", { name: 'O’Brien' }, 1],
    ['tank', { note: 'Hot water TANK' }, 1],
    ['Bus 42', { name: 'Dentist', amountMinor: 4200 }, 0],
    ['42', { name: 'Bus 42' }, 1],
    ['12.5', { amountMinor: 11_250 }, 1],
    ['12.5', { amountMinor: 1259 }, 1],
    ['12,5', { amountMinor: 11_250 }, 1],
    ['$64.00', { amountMinor: 6400 }, 1],
    ['1,200', { amountMinor: 120_000 }, 1],
    ['120000', { amountMinor: 120_000 }, 0],
    ['leis', { categoryId: LEISURE_ID }, 1],
    ['food', { categoryId: GROCERIES_ID }, 1],
    ['grocer', { categoryId: FOOD_ID }, 0],
    ['uncat', { categoryId: 'missing' }, 1],
    ['uncat', { categoryId: FOOD_ID }, 0],
  ])('%j against %j finds %i', async (text, fields, expectedCount) => {
    await addRecord(database, { name: 'Entry', amountMinor: 999, ...fields });
    expect((await runSearch(text))[section]).toHaveLength(expectedCount);
  });

  it.each([
    [{ kind: 'income' }, {}, 0],
    [{ kind: 'income' }, { kind: 'income' }, 1],
    [{ categoryId: FOOD_ID }, { categoryId: GROCERIES_ID }, 1],
    [{ categoryId: GROCERIES_ID }, { categoryId: FOOD_ID }, 0],
    [{ categoryId: UNCATEGORIZED_ID }, { categoryId: 'missing' }, 1],
    [{ range: { from: '2027-01-01', to: TODAY } }, {}, 1],
    [{ range: { from: '2026-01-01', to: '2026-12-31' } }, {}, 0],
  ])(
    'the filter %j against %j finds %i',
    async (filters, fields, expectedCount) => {
      await addRecord(database, fields);
      expect((await runSearch('', filters))[section]).toHaveLength(
        expectedCount,
      );
    },
  );
});

it('finds a renamed category by its new name', async () => {
  await addTransaction(database, { categoryId: LEISURE_ID });
  await updateCategory(database, LEISURE_ID, { name: 'Hobbies' });

  expect((await runSearch('hobb')).transactionCount).toBe(1);
});

it('totals each kind and currency separately', async () => {
  for (const fields of [{}, {}, { currency: 'EUR' }, { kind: 'income' }]) {
    await addTransaction(database, { amountMinor: 100, ...fields });
  }
  expect((await runSearch('groc')).totals).toEqual([
    { kind: 'expense', currency: 'EUR', count: 1, amountMinor: 100 },
    { kind: 'expense', currency: 'USD', count: 2, amountMinor: 200 },
    { kind: 'income', currency: 'USD', count: 1, amountMinor: 100 },
  ]);
});

it('pages through every match once, newest first', async () => {
  for (let index = 0; index < SEARCH_PAGE_SIZE * 2; index += 1) {
    await addTransaction(database, { date: addDays(TODAY, -(index % 3)) });
  }
  const firstPage = await runSearch('groc');
  const lastPage = await readSearchPage(
    database,
    firstPage.query,
    firstPage.nextCursor,
  );

  expect(
    [...firstPage.transactions, ...lastPage.transactions].map(({ id }) => id),
  ).toEqual((await readTransactions(database)).reverse().map(({ id }) => id));
  expect(lastPage.nextCursor).toBeNull();
});

async function explainSearch(text) {
  const selectAll = jest.spyOn(connection, 'selectAll');
  await runSearch(text, { kind: 'expense', categoryId: UNCATEGORIZED_ID });
  const [pagePlan, totalsPlan] = await Promise.all(
    selectAll.mock.calls
      .filter(([sql]) => sql.includes('visible_transactions'))
      .map(async ([sql, parameters]) =>
        JSON.stringify(
          await connection.selectAll(`EXPLAIN QUERY PLAN ${sql}`, parameters),
        ),
      ),
  );
  return { pagePlan, totalsPlan };
}

it('pages along the date index without sorting', async () => {
  const { pagePlan } = await explainSearch('42');
  expect(pagePlan).toContain('INDEX transactions_by_date');
  expect(pagePlan).not.toContain('TEMP B-TREE');
});

it('totals more than one page from the covering date index', async () => {
  for (let index = 0; index <= SEARCH_PAGE_SIZE; index += 1) {
    await addTransaction(database, { name: 'Bus 42' });
  }
  expect((await explainSearch('42')).totalsPlan).toContain(
    'COVERING INDEX transactions_by_date',
  );
});

it('totals a single page without a second scan', async () => {
  await addTransaction(database, { name: 'Bus 42' });
  expect((await explainSearch('42')).totalsPlan).not.toContain(
    'transactions_by_date',
  );
});
