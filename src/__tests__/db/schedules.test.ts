import { overrideOccurrence, skipOccurrence } from '../../db/occurrences';
import {
  archiveSchedule,
  deleteSchedule,
  pauseSchedule,
  resumeSchedule,
  unarchiveSchedule,
  updateSchedule,
} from '../../db/schedules';
import { readTransactionDetail } from '../../db/transactions';
import { getDefaultEffectiveDate } from '../../lib/schedules/revision';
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

describe('changing the amount', () => {
  it('leaves overdue bills at their old price', async () => {
    const id = await addBill(database, {
      amountMinor: 3000,
      startDate: '2026-12-05',
    });
    const effectiveDate = getDefaultEffectiveDate(
      await readLedger(database, id),
      TODAY,
      false,
    );

    await changeTerms(id, { effectiveDate, amountMinor: 3500 });

    expect(await readUnpaid(database, id, 3)).toEqual([
      ['2026-12-05', 3000],
      ['2027-01-05', 3000],
      ['2027-02-05', 3500],
    ]);
  });

  it('keeps a bill on the 31st when it is repriced from 28 February', async () => {
    const id = await addBill(database, { startDate: '2027-01-31' });
    await changeTerms(id, { effectiveDate: '2027-02-28', amountMinor: 5 });
    expect(await readDates(id, 3)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-03-31',
    ]);
  });

  it('keeps 12 payments when a schedule is repriced after 4', async () => {
    const id = await addBill(
      database,
      { startDate: '2026-10-01', occurrenceCount: 12 },
      { paidCount: 4 },
    );
    await changeTerms(id, { effectiveDate: '2027-02-01', amountMinor: 5 });
    expect(await readUnpaid(database, id)).toHaveLength(8);
  });

  it('replaces "Change this one" on a one-off', async () => {
    const scheduleId = await addBill(database, { occurrenceCount: 1 });
    const key = { scheduleId, occurrenceDate: '2027-01-01' };
    await overrideOccurrence(
      database,
      key,
      { amountMinor: 5000, date: '2027-01-01' },
      TODAY,
    );
    await changeTerms(scheduleId, {
      effectiveDate: '2027-01-01',
      amountMinor: 6000,
    });
    expect(await readUnpaid(database, scheduleId)).toEqual([
      ['2027-01-01', 6000],
    ]);
  });

  it('defaults to a next occurrence that is beyond the projection', async () => {
    const id = await addBill(
      database,
      { intervalUnit: 'year', intervalCount: 10 },
      { paidCount: 1 },
    );
    expect(
      getDefaultEffectiveDate(await readLedger(database, id), TODAY, false),
    ).toBe('2037-01-01');
  });

  it('keeps no earlier term when a typo is fixed from the first date', async () => {
    const id = await addBill(database);
    await changeTerms(id, { effectiveDate: '2027-01-01', amountMinor: 5 });
    expect((await readLedger(database, id)).schedule.previousTerms).toEqual([]);
  });
});

describe('changing the dates', () => {
  it.each([
    ['2027-01-01', '2027-02-01', '2027-02-15', '2027-03-15'],
    ['2027-01-09', '2027-02-09', '2027-02-01', '2027-03-01'],
  ])(
    'neither doubles nor loses a month when rent from %s moves from %s to %s',
    async (startDate, effectiveDate, firstDate, secondDate) => {
      const id = await addBill(database, { startDate }, { paidCount: 1 });
      await changeTerms(id, { effectiveDate, firstDate });
      expect(await readDates(id, 2)).toEqual([firstDate, secondDate]);
    },
  );

  it.each([
    ['01', '15'],
    ['15', '01'],
  ])(
    'keeps a June price rise in June when the day moves from %s to %s',
    async (oldDay, newDay) => {
      const id = await addBill(
        database,
        { amountMinor: 100_000, startDate: `2027-01-${oldDay}` },
        { paidCount: 1 },
      );
      await changeTerms(id, {
        effectiveDate: `2027-06-${oldDay}`,
        amountMinor: 110_000,
      });

      await changeTerms(id, {
        effectiveDate: `2027-02-${oldDay}`,
        firstDate: `2027-02-${newDay}`,
      });

      expect((await readUnpaid(database, id, 5)).slice(3)).toEqual([
        [`2027-05-${newDay}`, 100_000],
        [`2027-06-${newDay}`, 110_000],
      ]);
    },
  );

  it('keeps the last month when the day moves past the end date', async () => {
    const id = await addBill(database, {
      startDate: '2027-02-01',
      endDate: '2027-03-01',
    });
    await changeTerms(id, {
      effectiveDate: '2027-02-01',
      firstDate: '2027-02-15',
    });
    expect(await readDates(id)).toEqual(['2027-02-15', '2027-03-15']);
  });

  it('counts a new interval from the effective date and keeps day 31', async () => {
    const id = await addBill(database, { startDate: '2027-01-31' });
    await changeTerms(id, {
      effectiveDate: '2027-02-28',
      cadence: { intervalCount: 3 },
    });
    expect(await readDates(id, 3)).toEqual([
      '2027-01-31',
      '2027-02-28',
      '2027-05-31',
    ]);
  });

  it('carries a changed amount to its new date', async () => {
    const scheduleId = await addBill(database, { startDate: '2027-02-01' });
    const key = { scheduleId, occurrenceDate: '2027-03-01' };
    await overrideOccurrence(
      database,
      key,
      { amountMinor: 700, date: '2027-03-01' },
      TODAY,
    );

    await changeTerms(scheduleId, {
      effectiveDate: '2027-02-01',
      firstDate: '2027-02-15',
    });

    expect((await readUnpaid(database, scheduleId, 2))[1]).toEqual([
      '2027-03-15',
      700,
    ]);
  });

  it('refuses to start before a skipped occurrence', async () => {
    const scheduleId = await addBill(database);
    await skipOccurrence(
      database,
      { scheduleId, occurrenceDate: '2027-03-01' },
      TODAY,
    );
    await expect(
      changeTerms(scheduleId, {
        effectiveDate: '2027-02-01',
        firstDate: '2027-02-15',
      }),
    ).rejects.toThrow('laterOccurrenceSettled');
  });

  it('refuses a first date on or before the preceding occurrence', async () => {
    const id = await addBill(database);
    await expect(
      changeTerms(id, { effectiveDate: '2027-02-01', firstDate: '2027-01-01' }),
    ).rejects.toThrow('firstDateTooEarly');
  });

  it('defaults to the first unpaid occurrence after one paid in advance', async () => {
    const id = await addBill(database);
    await payOccurrence(database, id, '2027-03-01');
    expect(
      getDefaultEffectiveDate(await readLedger(database, id), TODAY, true),
    ).toBe('2027-04-01');
  });
});

describe('changing the details', () => {
  const changeDetails = (id, details) =>
    updateSchedule(database, id, { details }, TODAY);

  it('locks the currency once there is a payment', async () => {
    const id = await addBill(database, {}, { paidCount: 1 });
    await expect(changeDetails(id, { currency: 'EUR' })).rejects.toThrow(
      'lockedByPayments',
    );
  });

  it('keeps the face value when the currency has another exponent', async () => {
    const id = await addBill(database, { amountMinor: 3000 });
    await changeDetails(id, { currency: 'JPY' });
    expect(await readUnpaid(database, id, 1)).toEqual([['2027-01-01', 30]]);
  });

  it('refuses an end before a paid occurrence', async () => {
    const id = await addBill(
      database,
      { startDate: '2026-10-01' },
      { paidCount: 3 },
    );
    await expect(changeDetails(id, { endDate: '2026-11-15' })).rejects.toThrow(
      'endTooEarly',
    );
  });
});

describe('editing a plan', () => {
  const changePlan = (id, totalMinor, paymentCount) =>
    updateSchedule(
      database,
      id,
      { installments: { totalMinor, paymentCount } },
      TODAY,
    );

  it('splits the new total, less paid and overdue, over the future payments', async () => {
    const fields = {
      totalMinor: 40_000,
      occurrenceCount: 4,
      startDate: '2026-12-05',
    };
    const id = await addPlan(database, fields);
    await payOccurrence(database, id, '2026-12-05', { amountMinor: 12_000 });

    await changePlan(id, 32_000, 5);

    expect(
      (await readUnpaid(database, id)).map(([, amount]) => amount),
    ).toEqual([10_000, 3333, 3333, 3334]);
  });

  it.each([
    ['totalTooSmall', 6666, 3],
    ['paymentCountTooSmall', 10_000, 2],
    ['paymentCountTooSmall', 10_000, 1],
  ])(
    'refuses with %s for %i over %i when 2 are paid',
    async (reason, totalMinor, count) => {
      const id = await addPlan(
        database,
        { startDate: '2026-11-20' },
        { paidCount: 2 },
      );
      await expect(changePlan(id, totalMinor, count)).rejects.toThrow(reason);
    },
  );
});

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
