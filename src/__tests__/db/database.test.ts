import { createFakeClock } from '../../../dev/clock.fake';
import { seedSampleData } from '../../../dev/sample-data';
import { selectRecords } from '../../db/tables';
import { deleteTransaction, updateTransaction } from '../../db/transactions';
import { undoChanges } from '../../db/undo';
import { DEFAULT_CATEGORIES } from '../../lib/default-categories';
import { RECORD_SCHEMAS } from '../../lib/record-schemas';
import { RECORD_TYPES } from '../../lib/records';
import { buildPaymentDraft } from '../../lib/schedules/drafts';
import {
  addBill,
  addTransaction,
  openTestDatabase,
  readLedger,
  readTransactions,
  TODAY,
} from '../support/test-database';

let clock;
let database;
beforeEach(async () => {
  clock = createFakeClock(`${TODAY}T08:00`);
  database = await openTestDatabase({ clock });
});
afterEach(() => database.close());

const selectRows = (sql) => database.read((session) => session.selectAll(sql));

it.each([
  "Robert'); DROP TABLE transactions;--",
  '007',
  'true',
  '["a"]',
  'a\n"b"\\ 🧾',
])('stores the name %j as the same text', async (name) => {
  await addTransaction(database, { name });
  expect(await readTransactions(database)).toMatchObject([{ name }]);
});

it.each(RECORD_TYPES)('reads back valid %s records', async (recordType) => {
  await seedSampleData(database, TODAY);
  const records = await database.read((session) =>
    selectRecords(session, recordType),
  );
  expect(
    records.map((record) => RECORD_SCHEMAS[recordType].parse(record)),
  ).toEqual(records);
});

it('stamps a later updatedAt although the clock was set back', async () => {
  const id = await addTransaction(database);
  const [before] = await readTransactions(database);
  clock.setNow('2020-01-01T08:00');

  await updateTransaction(database, id, { name: 'Market' });

  const [after] = await readTransactions(database);
  expect(Date.parse(after.updatedAt)).toBe(Date.parse(before.updatedAt) + 1);
});

it('leaves a tombstone for a deleted record', async () => {
  const id = await addTransaction(database);
  await deleteTransaction(database, id);
  expect(await selectRows('SELECT id FROM tombstones')).toEqual([{ id }]);
});

it('removes the tombstone when the deletion is undone', async () => {
  await undoChanges(
    database,
    await deleteTransaction(database, await addTransaction(database)),
  );
  expect(await selectRows('SELECT id FROM tombstones')).toEqual([]);
});

it('serves no ledger from a write that rolled back', async () => {
  const id = await addBill(database);
  const { schedule } = await readLedger(database, id);
  await addBill(database);

  const failedWrite = database.write(async (session) => {
    await session.saveRecords('schedule', [
      { ...schedule, name: 'Uncommitted' },
    ]);
    await session.listLedgers();
    throw new Error('injected failure');
  });

  await expect(failedWrite).rejects.toThrow('injected failure');
  expect((await readLedger(database, id)).schedule).toEqual(schedule);
});

it('commits a write that overlaps a failing one', async () => {
  await Promise.allSettled([
    addTransaction(database, { amountMinor: 0 }),
    addTransaction(database),
  ]);
  expect(await readTransactions(database)).toHaveLength(1);
});

it('emits no commit event for a write that changes nothing', async () => {
  const listener = jest.fn();
  database.subscribe(listener);
  await deleteTransaction(database, 'absent');
  expect(listener).not.toHaveBeenCalled();
});

it('keeps only the default categories after an erase', async () => {
  await seedSampleData(database, TODAY);
  await database.read((session) => session.listLedgers());

  await database.erase();

  expect(
    await database.read(async (session) => ({
      ledgers: await session.listLedgers(),
      transactions: await selectRecords(session, 'transaction'),
      categories: await selectRecords(session, 'category'),
    })),
  ).toEqual({ ledgers: [], transactions: [], categories: DEFAULT_CATEGORIES });
});

describe('a payment that arrives during a pull', () => {
  let scheduleId;
  beforeEach(async () => {
    scheduleId = await addBill(database);
  });

  async function storeRemotePayment() {
    const { schedule } = await readLedger(database, scheduleId);
    const fields = {
      occurrenceDate: '2027-01-01',
      date: TODAY,
      amountMinor: 5,
      createdVia: 'markPaid',
    };
    const payment = {
      ...buildPaymentDraft(schedule, fields),
      updatedAt: schedule.updatedAt,
    };
    await database.write(
      (session) => session.storeRemoteVersions('transaction', [payment]),
      'sync',
    );
  }

  it('is in the ledger before the pull ends', async () => {
    const ledger = await database.coalesceSyncEvents(async () => {
      await storeRemotePayment();
      return readLedger(database, scheduleId);
    });
    expect(ledger.payments.paidMinor).toBe(5);
  });

  it('is in the stored summary once the pull ends', async () => {
    await database.coalesceSyncEvents(storeRemotePayment);
    expect(
      await selectRows(
        "SELECT summary ->> 'paidMinor' AS paidMinor FROM payment_summaries",
      ),
    ).toEqual([{ paidMinor: 5 }]);
  });
});
