import { skipOccurrence } from '../../db/occurrences';
import { readOverview } from '../../db/overview';
import { addPastPayments, createPayoffTransaction } from '../../db/payments';
import { deleteTransaction } from '../../db/transactions';
import { undoChanges } from '../../db/undo';
import {
  buildOverrideDraft,
  buildPaymentDraft,
} from '../../lib/schedules/drafts';
import { findOccurrence } from '../../lib/schedules/occurrences';
import {
  getScheduleProgress,
  getScheduleStatus,
} from '../../lib/schedules/schedule-progress';
import {
  addBill,
  addPlan,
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

const readAmounts = async (id, limit) =>
  (await readUnpaid(database, id, limit)).map(([, amountMinor]) => amountMinor);

describe('markOccurrencePaid', () => {
  it("counts February's rent paid on 29 January as January spending", async () => {
    const id = await addBill(database, { startDate: '2027-02-01' });
    await payOccurrence(database, id, '2027-02-01', { date: '2027-01-29' });
    const { totals } = await readOverview(database, '2027-01-29', 'USD');
    expect(totals.paid).toEqual([{ currency: 'USD', amountMinor: 120_000 }]);
  });

  it('no longer shows February due once it is paid in January', async () => {
    const id = await addBill(database, { startDate: '2027-02-01' });
    await payOccurrence(database, id, '2027-02-01', { date: '2027-01-29' });
    expect(await readUnpaid(database, id, 1)).toEqual([
      ['2027-03-01', 120_000],
    ]);
  });

  it.each([
    ['2027-01-01', '2027-01-01'],
    ['2027-02-01', TODAY],
  ])(
    'dates the payment for %s on %s by default',
    async (occurrenceDate, date) => {
      await payOccurrence(database, await addBill(database), occurrenceDate);
      expect(await readTransactions(database)).toMatchObject([{ date }]);
    },
  );

  it('records one payment for a double tap', async () => {
    const id = await addBill(database);
    await Promise.all([
      payOccurrence(database, id, '2027-01-01', { amountMinor: 1 }),
      payOccurrence(database, id, '2027-01-01', { amountMinor: 2 }),
    ]);
    expect(await readTransactions(database)).toMatchObject([
      { amountMinor: 1 },
    ]);
  });

  it('does not write the schedule', async () => {
    const { changes } = await payOccurrence(
      database,
      await addPlan(database),
      '2027-01-20',
    );
    expect(changes.map(({ recordType }) => recordType)).toEqual([
      'transaction',
    ]);
  });

  it('lets paid win over a skip from another device', async () => {
    const id = await addBill(database, {}, { paidCount: 1 });
    await database.write((session) =>
      session.saveRecords('occurrenceOverride', [
        buildOverrideDraft(id, '2027-01-01', 'skip'),
      ]),
    );
    const ledger = await readLedger(database, id);
    expect(findOccurrence(ledger, '2027-01-01', TODAY).state).toBe('paid');
  });

  it.each([
    [5000, [3333, 1667]],
    [8000, [2000]],
    [12_000, []],
    [3000, [3333, 3667]],
  ])(
    'adjusts a plan from the last payment backwards after paying %i',
    async (amountMinor, expected) => {
      const id = await addPlan(database);
      await payOccurrence(database, id, '2027-01-20', {
        amountMinor,
        carriesDifference: true,
      });
      expect(await readAmounts(id)).toEqual(expected);
    },
  );

  it('adds a payment when the last one of a plan is underpaid', async () => {
    const id = await addPlan(
      database,
      { startDate: '2026-11-20' },
      { paidCount: 2 },
    );
    await payOccurrence(database, id, '2027-01-20', {
      amountMinor: 3000,
      carriesDifference: true,
    });
    expect(await readUnpaid(database, id)).toEqual([['2027-02-20', 334]]);
  });
});

describe('a plan', () => {
  const readStatus = async (id) =>
    getScheduleStatus(await readLedger(database, id), TODAY);

  it('is completed when every payment is paid or skipped', async () => {
    const scheduleId = await addPlan(database, {}, { paidCount: 2 });
    await skipOccurrence(
      database,
      { scheduleId, occurrenceDate: '2027-03-20' },
      TODAY,
    );
    expect(await readStatus(scheduleId)).toBe('completed');
  });

  it('reopens when a payment is deleted', async () => {
    const id = await addPlan(database, {}, { paidCount: 3 });
    await deleteTransaction(database, (await readTransactions(database))[0].id);
    expect(await readStatus(id)).toBe('active');
  });

  it('is settled by a payoff', async () => {
    const id = await addPlan(database, {}, { paidCount: 1 });
    await createPayoffTransaction(database, id, {
      amountMinor: 6000,
      date: TODAY,
    });
    expect(
      getScheduleProgress(await readLedger(database, id), TODAY),
    ).toMatchObject({
      paidMinor: 9333,
      remaining: { count: 0, amountMinor: 0 },
    });
  });

  it('reopens when its payoff is undone', async () => {
    const id = await addPlan(database);
    const changeSet = await createPayoffTransaction(database, id, {
      amountMinor: 1,
      date: TODAY,
    });
    await undoChanges(database, changeSet);
    expect(await readAmounts(id)).toEqual([3333, 3333, 3334]);
  });
});

describe('a payment whose date is no longer generated', () => {
  async function addOrphanedPayment(id, occurrenceDate) {
    const { schedule } = await readLedger(database, id);
    const fields = {
      occurrenceDate,
      date: occurrenceDate,
      amountMinor: 120_000,
      createdVia: 'markPaid',
    };
    await database.write((session) =>
      session.saveRecords('transaction', [buildPaymentDraft(schedule, fields)]),
    );
  }

  it('settles the nearest unpaid occurrence within one interval', async () => {
    const id = await addBill(database, { startDate: '2027-01-15' });
    await addOrphanedPayment(id, '2027-02-01');
    expect((await readUnpaid(database, id, 2)).map(([date]) => date)).toEqual([
      '2027-01-15',
      '2027-03-15',
    ]);
  });

  it('only counts as paid when no occurrence is that near', async () => {
    const id = await addBill(database, {
      startDate: '2027-03-15',
      occurrenceCount: 1,
    });
    await addOrphanedPayment(id, '2027-02-01');
    expect(
      getScheduleProgress(await readLedger(database, id), TODAY),
    ).toMatchObject({
      paidMinor: 120_000,
      remaining: { count: 1 },
    });
  });
});

describe('a bill whose amount varies', () => {
  it('plans the average of the last three payments', async () => {
    const id = await addBill(database, {
      startDate: '2026-10-01',
      isAmountEstimated: true,
    });
    const payments = [
      { occurrenceDate: '2026-10-01', amountMinor: 99_999 },
      { occurrenceDate: '2026-11-01', amountMinor: 4000 },
      { occurrenceDate: '2026-12-01', amountMinor: 5000 },
      { occurrenceDate: '2027-01-01', amountMinor: 6002 },
    ];
    await addPastPayments(database, id, payments, TODAY);
    expect(await readAmounts(id, 1)).toEqual([5001]);
  });
});

describe('addPastPayments', () => {
  it('refuses more than 500 rows', async () => {
    const payments = new Array(501).fill({
      occurrenceDate: '2027-01-01',
      amountMinor: 1,
    });
    await expect(
      addPastPayments(database, await addBill(database), payments, TODAY),
    ).rejects.toThrow('limit is 500');
  });

  it('does not overwrite a payment made meanwhile', async () => {
    const id = await addBill(database, {}, { paidCount: 1 });
    await addPastPayments(
      database,
      id,
      [{ occurrenceDate: '2027-01-01', amountMinor: 1 }],
      TODAY,
    );
    expect(await readTransactions(database)).toMatchObject([
      { amountMinor: 120_000 },
    ]);
  });
});
