import { overrideOccurrence } from '../../db/occurrences';
import {
  archiveSchedule,
  deleteSchedule,
  pauseSchedule,
  resumeSchedule,
  unarchiveSchedule,
  updateSchedule,
} from '../../db/schedules';
import { readTransactionDetail } from '../../db/transactions';
import { getDefaultPauseDate } from '../../lib/schedules/pauses';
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

const changeTerms = (id, terms) =>
  updateSchedule(database, id, { terms }, TODAY);
const readDates = async (id, limit) =>
  (await readUnpaid(database, id, limit)).map(([date]) => date);

describe('pausing', () => {
  const GYM = { name: 'Gym', startDate: '2027-02-12' };
  const SPRING = { from: '2027-03-01', until: '2027-06-01' };

  it('has nothing due from March to May and resumes on 12 June', async () => {
    const id = await addBill(database, GYM);
    await pauseSchedule(database, id, SPRING);
    expect(await readDates(id, 2)).toEqual(['2027-02-12', '2027-06-12']);
  });

  it('keeps bills that were overdue before the pause', async () => {
    const id = await addBill(database);
    await pauseSchedule(database, id, { from: TODAY, until: null });
    expect(await readDates(id)).toEqual(['2027-01-01']);
  });

  it.each([
    ['a weekend adjustment', '2027-05-01', '2027-04-30', '2027-05-01'],
    ['a move', '2027-02-01', '2027-01-05', TODAY],
  ])(
    'keeps by default a bill that %s made overdue before its own date',
    async (_, occurrenceDate, date, today) => {
      const scheduleId = await addBill(database, {
        startDate: occurrenceDate,
        weekendAdjustment: 'previousFriday',
      });
      await overrideOccurrence(
        database,
        { scheduleId, occurrenceDate },
        { amountMinor: 120_000, date },
        TODAY,
      );
      const from = getDefaultPauseDate(
        await readLedger(database, scheduleId),
        today,
      );

      await pauseSchedule(database, scheduleId, { from, until: null });

      expect(await readDates(scheduleId)).toEqual([date]);
    },
  );

  it('moves the end of a plan later, with the remainder still last', async () => {
    const id = await addPlan(database, GYM);
    await pauseSchedule(database, id, SPRING);
    expect(await readUnpaid(database, id)).toEqual([
      ['2027-02-12', 3333],
      ['2027-06-12', 3333],
      ['2027-07-12', 3334],
    ]);
  });

  it('keeps the remaining amount of a plan with no resume date', async () => {
    const id = await addPlan(database);
    await pauseSchedule(database, id, { from: TODAY, until: null });
    const { remaining } = getScheduleProgress(
      await readLedger(database, id),
      TODAY,
    );
    expect(remaining).toEqual({ count: 3, amountMinor: 10_000 });
  });

  it('derives the paused status from today', async () => {
    const id = await addBill(database, GYM);
    await pauseSchedule(database, id, SPRING);
    const ledger = await readLedger(database, id);
    expect(
      ['2027-02-28', '2027-03-01', '2027-06-01'].map((today) =>
        getScheduleStatus(ledger, today),
      ),
    ).toEqual(['active', 'paused', 'active']);
  });

  it('resumes at the price that was set during the pause', async () => {
    const id = await addBill(database, GYM);
    await changeTerms(id, { effectiveDate: '2027-04-12', amountMinor: 500 });
    await pauseSchedule(database, id, { from: TODAY, until: null });

    await resumeSchedule(database, id, '2027-05-01');

    expect(await readUnpaid(database, id, 1)).toEqual([['2027-05-12', 500]]);
  });

  it('refuses to start before a paid occurrence', async () => {
    const id = await addBill(database, GYM);
    await payOccurrence(database, id, '2027-03-12');
    await expect(pauseSchedule(database, id, SPRING)).rejects.toThrow(
      'laterOccurrenceSettled',
    );
  });
});

describe('archiving', () => {
  it('leaves nothing due', async () => {
    const id = await addBill(database);
    await archiveSchedule(database, id, TODAY);
    expect(await readDates(id)).toEqual([]);
  });

  it('does not make the archived months overdue on unarchiving', async () => {
    const id = await addBill(database, {}, { paidCount: 1 });
    await archiveSchedule(database, id, TODAY);
    await unarchiveSchedule(database, id, '2027-04-20');
    expect(await readDates(id, 1)).toEqual(['2027-05-01']);
  });
});

describe('deleting', () => {
  it('keeps the payments unchanged when asked to', async () => {
    const id = await addBill(database, {}, { paidCount: 1 });
    const expected = await readTransactions(database);
    await deleteSchedule(database, id, { keepPayments: true });
    expect(await readTransactions(database)).toEqual(expected);
  });

  it('reads a link to a deleted schedule as no link', async () => {
    const id = await addBill(database, {}, { paidCount: 1 });
    await deleteSchedule(database, id, { keepPayments: true });
    const [payment] = await readTransactions(database);
    expect(
      (await readTransactionDetail(database, payment.id)).schedule,
    ).toBeNull();
  });

  it('deletes the payments when asked to', async () => {
    const id = await addBill(database, {}, { paidCount: 1 });
    await deleteSchedule(database, id, { keepPayments: false });
    expect(await readTransactions(database)).toEqual([]);
  });
});
