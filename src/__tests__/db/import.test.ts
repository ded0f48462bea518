import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import {
  createSqlFaults,
  DISK_FULL_ERROR,
  injectSqlFaults,
} from '../../../dev/sql-faults';
import { selectCategoryIndex } from '../../db/category-index';
import { readImportPlan } from '../../db/import';
import { updateSchedule } from '../../db/schedules';
import { selectRecords } from '../../db/tables';
import { deleteTransaction, updateTransaction } from '../../db/transactions';
import { undoChanges } from '../../db/undo';
import {
  DEFAULT_CATEGORIES,
  getDefaultCategoryId,
  UNCATEGORIZED_ID,
} from '../../lib/default-categories';
import { parseLines, WALLOS_HEADER } from '../support/csv-files';
import { exportText, importLines } from '../support/import-lines';
import {
  addBill,
  addPlan,
  addTransaction,
  openTestDatabase,
  readTransactions,
  TODAY,
} from '../support/test-database';

const HEADER = 'Date,Name,Amount,Category,Subcategory';
const BUS = '2026-11-03,Bus,-2.90,,';
const MANY_ROWS = Array.from(
  { length: 1200 },
  (_, index) => `2026-11-03,Shop ${index},-5,Gifts,`,
);

let database;
let faults;

beforeEach(async () => {
  faults = createSqlFaults();
  database = await openTestDatabase({
    connection: injectSqlFaults(openNodeSqlConnection(), faults),
  });
});

afterEach(() => database.close());

function readRecords(recordType) {
  return database.read((session) => selectRecords(session, recordType));
}

describe('payments', () => {
  it('stores a row as an imported transaction', async () => {
    await importLines(database, [HEADER, BUS]);
    expect(await readTransactions(database)).toMatchObject([
      {
        name: 'Bus',
        date: '2026-11-03',
        kind: 'expense',
        amountMinor: 290,
        categoryId: UNCATEGORIZED_ID,
        createdVia: 'import',
      },
    ]);
  });

  it('stores two identical rows as two payments', async () => {
    await importLines(database, [HEADER, BUS, BUS]);
    expect(await readTransactions(database)).toHaveLength(2);
  });

  it('changes nothing on a second import', async () => {
    await importLines(database, [HEADER, BUS, BUS]);
    expect(await importLines(database, [HEADER, BUS, BUS])).toMatchObject({
      changes: [],
      value: { duplicateCount: 2 },
    });
  });

  it('adds only the new rows of an overlapping file', async () => {
    await importLines(database, [HEADER, BUS]);
    await importLines(database, [HEADER, BUS, BUS, '2026-11-04,Tram,-3,,']);
    expect((await readTransactions(database)).map(({ name }) => name)).toEqual([
      'Bus',
      'Bus',
      'Tram',
    ]);
  });

  it('recognises a row whose payment was edited', async () => {
    await importLines(database, [HEADER, BUS]);
    const [{ id }] = await readTransactions(database);
    await updateTransaction(database, id, {
      name: 'Night bus',
      date: '2026-11-05',
    });
    expect((await importLines(database, [HEADER, BUS])).changes).toEqual([]);
  });

  it('matches a payment that was entered by hand with one row only', async () => {
    await addTransaction(database, {
      name: 'BUS',
      date: '2026-11-03',
      amountMinor: 290,
    });
    await importLines(database, [HEADER, BUS, BUS]);
    await importLines(database, [HEADER, BUS, BUS]);
    expect(await readTransactions(database)).toHaveLength(2);
  });

  it('recognises a row whose payment was converted to a plan', async () => {
    await importLines(database, [HEADER, BUS]);
    const [{ id }] = await readTransactions(database);
    await addPlan(database, {}, { convertedTransactionId: id });

    await importLines(database, [HEADER, BUS]);

    expect(await readTransactions(database)).toEqual([]);
  });

  it('recognises a purchase that was entered by hand and converted to a plan', async () => {
    const convertedTransactionId = await addTransaction(database, {
      name: 'Bus',
      amountMinor: 290,
      date: '2026-11-03',
    });
    await addPlan(database, {}, { convertedTransactionId });

    await importLines(database, [HEADER, BUS]);

    expect(await readTransactions(database)).toEqual([]);
  });

  it('matches a converted purchase with one row only', async () => {
    await importLines(database, [HEADER, BUS]);
    const [{ id }] = await readTransactions(database);
    await addPlan(database, {}, { convertedTransactionId: id });

    await importLines(database, [HEADER, BUS, BUS]);

    expect(await readTransactions(database)).toHaveLength(1);
  });

  it('imports a deleted payment again', async () => {
    await importLines(database, [HEADER, BUS]);
    await deleteTransaction(database, (await readTransactions(database))[0].id);
    await importLines(database, [HEADER, BUS]);
    expect(await readTransactions(database)).toHaveLength(1);
  });

  it("adds nothing from the app's own export, even after an edit", async () => {
    const id = await addTransaction(database);
    const text = await exportText(database);
    await updateTransaction(database, id, { amountMinor: 1 });
    expect((await importLines(database, [text])).changes).toEqual([]);
  });

  it('adds a row that was copied and changed in an export', async () => {
    await addTransaction(database);
    const text = await exportText(database);
    await importLines(database, [
      text + text.split('\r\n')[1].replace(TODAY, '2026-12-10'),
    ]);
    expect((await readTransactions(database)).map(({ date }) => date)).toEqual([
      '2026-12-10',
      TODAY,
    ]);
  });
});

describe('categories', () => {
  it.each([
    ['-5,HOUSING,', 'housing'],
    ['-5,groceries,', 'groceries'],
    ['-5,Utilities,Wäter', 'water'],
    ['+5,Salary,', 'salary'],
    ['+5,Uncategorized,', 'uncategorized'],
  ])('matches %s to the default category %s', async (cells, key) => {
    await importLines(database, [HEADER, `2026-11-03,Payment,${cells}`]);
    expect((await readTransactions(database))[0].categoryId).toBe(
      getDefaultCategoryId(key),
    );
  });

  it('creates a category and its subcategory once', async () => {
    await importLines(database, [
      HEADER,
      '2026-11-03,Vet,-80,Pets,Vet',
      '2026-11-04,Vet,-9,pets,VET',
    ]);
    const index = await database.read(selectCategoryIndex);
    const ids = new Set(
      (await readTransactions(database)).map(({ categoryId }) => categoryId),
    );
    expect([...ids].map(index.getCategoryPath)).toEqual(['Pets › Vet']);
  });

  it('never puts income in an expense category', async () => {
    const { value } = await importLines(database, [
      HEADER,
      '2026-11-03,Lodger,+400,Housing,',
    ]);
    expect(value.newCategories).toMatchObject([
      { name: 'Housing', kind: 'income' },
    ]);
  });
});

describe('subscriptions', () => {
  const CLOUD =
    'Cloud,Every 3 Months,2027-03-01,Automatic,Subscriptions,,,€9.5,,,Enabled,Enabled,,Yes';

  it('stores a row as a schedule', async () => {
    await importLines(database, [WALLOS_HEADER, CLOUD]);
    expect(await readRecords('schedule')).toMatchObject([
      {
        name: 'Cloud',
        amountMinor: 950,
        currency: 'EUR',
        startDate: '2027-03-01',
        intervalCount: 3,
        autopayStartDate: TODAY,
        reminderEnabled: true,
        reminderDaysBefore: 2,
      },
    ]);
  });

  it('adds nothing from a later export, even after a rename', async () => {
    await importLines(database, [WALLOS_HEADER, CLOUD]);
    const [{ id }] = await readRecords('schedule');
    await updateSchedule(database, id, { details: { name: 'Storage' } }, TODAY);
    const { changes } = await importLines(database, [
      WALLOS_HEADER,
      CLOUD.replace('2027-03', '2027-06'),
    ]);
    expect(changes).toEqual([]);
  });

  it('does not duplicate a bill that was entered by hand', async () => {
    await addBill(database, { name: 'cloud', currency: 'EUR' });
    expect(
      (await importLines(database, [WALLOS_HEADER, CLOUD])).changes,
    ).toEqual([]);
  });
});

describe('the write', () => {
  it('does not happen in a preview', async () => {
    await readImportPlan(
      database,
      parseLines([HEADER, ...MANY_ROWS]),
      jest.fn(),
    );
    expect(await readTransactions(database)).toEqual([]);
  });

  it('reports rising progress that ends at 1', async () => {
    const values = [];
    await importLines(database, [HEADER, ...MANY_ROWS], {
      onProgress: (value) => values.push(value),
    });
    expect([values, values.at(-1)]).toEqual([
      [...values].sort((left, right) => left - right),
      1,
    ]);
  });

  it('is reverted by one undo', async () => {
    await undoChanges(
      database,
      await importLines(database, [HEADER, ...MANY_ROWS]),
    );
    expect(await readTransactions(database)).toEqual([]);
    expect(await readRecords('category')).toHaveLength(
      DEFAULT_CATEGORIES.length,
    );
  });

  it('leaves nothing behind when its last batch fails', async () => {
    const onProgress = (progress) => {
      if (progress > 0.7) faults.writeError = DISK_FULL_ERROR;
    };
    await expect(
      importLines(database, [HEADER, ...MANY_ROWS], { onProgress }),
    ).rejects.toBe(DISK_FULL_ERROR);
    expect(await readTransactions(database)).toEqual([]);
  });
});
