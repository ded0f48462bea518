import { deleteSchedule } from '../../db/schedules';
import { getScheduleProgress } from '../../lib/schedules/schedule-progress';
import { deriveScheduleId } from '../../lib/record-ids';
import {
  addBill,
  addPlan,
  addTransaction,
  openTestDatabase,
  payOccurrence,
  readLedger,
  readTransactions,
  readUnpaid,
  TODAY,
} from '../support/test-database';

let database;
beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

it('dates payments already made on their due dates, at most today', async () => {
  await addPlan(database, { startDate: '2026-12-20' }, { paidCount: 2 });
  expect((await readTransactions(database)).map(({ date }) => date)).toEqual([
    '2026-12-20',
    TODAY,
  ]);
});

it('counts a down payment as paid without settling a payment', async () => {
  const id = await addPlan(
    database,
    {},
    { downPayment: { amountMinor: 2500, date: TODAY } },
  );
  expect(
    getScheduleProgress(await readLedger(database, id), TODAY),
  ).toMatchObject({
    paidMinor: 2500,
    remaining: { count: 3, amountMinor: 10_000 },
  });
});

describe('converting a saved transaction', () => {
  let convertedTransactionId;
  beforeEach(async () => {
    convertedTransactionId = await addTransaction(database, {
      date: '2027-01-05',
      importKey: 'key',
    });
  });

  it('replaces it with the plan', async () => {
    await addPlan(database, {}, { convertedTransactionId });
    expect(await readTransactions(database)).toEqual([]);
  });

  it("derives the schedule's id from it", async () => {
    const id = await addPlan(database, {}, { convertedTransactionId });
    expect(id).toBe(deriveScheduleId(convertedTransactionId));
  });

  it('does not inherit the payments of a deleted bill that it was converted to before', async () => {
    const fields = { startDate: '2027-02-01' };
    const billId = await addBill(database, fields, { convertedTransactionId });
    await payOccurrence(database, billId, '2027-02-01');
    await deleteSchedule(database, billId, { keepPayments: true });

    const planId = await addPlan(database, fields, { convertedTransactionId });

    expect((await readLedger(database, planId)).payments.paidMinor).toBe(0);
  });

  it("makes it the bill's first payment and keeps its import key", async () => {
    const scheduleId = await addBill(
      database,
      { startDate: '2027-01-05' },
      { convertedTransactionId },
    );
    expect(await readTransactions(database)).toMatchObject([
      { scheduleId, occurrenceDate: '2027-01-05', importKey: 'key' },
    ]);
  });

  it.each([
    ['month', '2027-01-12', '2027-01-12'],
    ['month', '2027-01-13', null],
    ['week', '2027-01-08', '2027-01-08'],
    ['week', '2027-01-09', null],
  ])(
    'as an early payment of a bill due every %s from %s, settles %s',
    async (intervalUnit, startDate, occurrenceDate) => {
      await addBill(
        database,
        { intervalUnit, startDate },
        { convertedTransactionId },
      );
      expect(await readTransactions(database)).toMatchObject([
        { occurrenceDate },
      ]);
    },
  );

  it('does not settle a bill that starts later', async () => {
    const id = await addBill(
      database,
      { startDate: '2027-02-01' },
      { convertedTransactionId },
    );
    expect(await readUnpaid(database, id, 1)).toEqual([
      ['2027-02-01', 120_000],
    ]);
  });
});
