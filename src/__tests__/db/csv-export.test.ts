import fc from 'fast-check';
import { selectCategoryIndex } from '../../db/category-index';
import { exportTransactionsCsv } from '../../db/csv-export';
import { deleteSchedule } from '../../db/schedules';
import {
  DEFAULT_CATEGORIES,
  getDefaultCategoryId,
} from '../../lib/default-categories';
import { addDays } from '../../lib/local-date';
import { buildOverrideDraft } from '../../lib/schedules/drafts';
import { exportText, importLines } from '../support/import-lines';
import {
  addBill,
  addTransaction,
  openTestDatabase,
  payOccurrence,
  readTransactions,
} from '../support/test-database';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

afterEach(() => database.close());

async function exportRows() {
  return (await exportText(database)).split('\r\n').slice(1, -1);
}

it('names the category, subcategory, schedule and due date of a payment', async () => {
  const scheduleId = await addBill(database, {
    name: 'Flat',
    categoryId: getDefaultCategoryId('rent'),
  });
  await payOccurrence(database, scheduleId, '2027-01-01', {
    date: '2026-12-30',
  });
  const [{ id }] = await readTransactions(database);
  expect(await exportRows()).toEqual([
    `2026-12-30,Flat,1200.00,USD,expense,Housing,Rent,,Flat,2027-01-01,${id}`,
  ]);
});

it('writes no link to a deleted schedule', async () => {
  const scheduleId = await addBill(database);
  await payOccurrence(database, scheduleId, '2027-01-01');
  await deleteSchedule(database, scheduleId, { keepPayments: true });
  expect((await exportRows())[0]).toContain('Uncategorized,,,,,');
});

it('omits an autopay payment whose occurrence was skipped', async () => {
  const scheduleId = await addBill(database);
  await addTransaction(database, {
    scheduleId,
    occurrenceDate: '2027-01-01',
    createdVia: 'autopay',
  });
  await database.write((session) =>
    session.saveRecords('occurrenceOverride', [
      buildOverrideDraft(scheduleId, '2027-01-01', 'skip'),
    ]),
  );
  expect(await exportRows()).toEqual([]);
});

describe('with more rows than a page on one date', () => {
  beforeEach(() =>
    importLines(database, [
      'Date,Name,Amount',
      ...Array(1250).fill('2026-11-03,Bus,2.90'),
    ]),
  );

  it('writes each row once', async () => {
    const rows = await exportRows();
    expect([rows.length, new Set(rows).size]).toEqual([1250, 1250]);
  });

  it('reads a page only when the previous chunk is consumed', async () => {
    const onProgress = jest.fn();
    const chunks = exportTransactionsCsv(database, onProgress);
    for (let count = 0; count < 3; count += 1) await chunks.next();
    expect(onProgress.mock.calls).toEqual([[0.4]]);
  });
});

describe('export, then import into an empty app', () => {
  const CUSTOM_CATEGORIES = [
    { id: 'custom-1', name: '=Rent, "old"', parentId: null, kind: 'expense' },
    { id: 'custom-2', name: 'Żółć', parentId: 'custom-1', kind: 'expense' },
    { id: 'custom-3', name: 'Groceries', parentId: null, kind: 'expense' },
    { id: 'custom-4', name: 'Housing', parentId: null, kind: 'income' },
  ].map((category) => ({
    ...category,
    icon: 'tag',
    color: '#3565C9',
    sortOrder: 99,
  }));

  const unit = fc.oneof(
    fc.constantFrom(...'\'"=+-@,; \t\r\n|'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const transactionArbitrary = fc
    .record({
      name: fc
        .oneof(
          fc.string({ unit }),
          fc.constantFrom('Total', 'Opening balance', 'Date'),
        )
        .map((name) => name.trim())
        .filter((name) => name !== '' && name.length <= 60),
      note: fc.string({ unit, maxLength: 40 }),
      amountMinor: fc.oneof(
        fc.integer({ min: 1, max: 9999 }),
        fc.integer({ min: 1, max: 999_999_999 }),
      ),
      currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
      date: fc
        .integer({ min: -4000, max: 400 })
        .map((dayCount) => addDays('2027-01-10', dayCount)),
      category: fc.constantFrom(...DEFAULT_CATEGORIES, ...CUSTOM_CATEGORIES),
    })
    .map(({ category, ...fields }) => ({
      ...fields,
      kind: category.kind,
      categoryId: category.id,
    }));

  async function readContent(source) {
    const { getCategoryPath } = await source.read(selectCategoryIndex);
    return (await readTransactions(source))
      .map(({ date, name, kind, amountMinor, currency, note, categoryId }) =>
        JSON.stringify([
          date,
          name,
          kind,
          amountMinor,
          currency,
          note,
          getCategoryPath(categoryId),
        ]),
      )
      .sort();
  }

  it('gives the same transactions', async () => {
    const target = await openTestDatabase();
    const property = fc.asyncProperty(
      fc.array(transactionArbitrary, { minLength: 1 }),
      async (transactions) => {
        await Promise.all([database.erase(), target.erase()]);
        await database.write((session) =>
          session.saveRecords('category', CUSTOM_CATEGORIES),
        );
        for (const fields of [...transactions, transactions[0]])
          await addTransaction(database, fields);

        await importLines(target, [await exportText(database)]);
        expect(await readContent(target)).toEqual(await readContent(database));
      },
    );
    await fc.assert(property, { seed: 9, numRuns: 80 });
    await target.close();
  });
});
