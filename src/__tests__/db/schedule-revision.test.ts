import { overrideOccurrence } from '../../db/occurrences';
import { updateSchedule } from '../../db/schedules';
import { getDefaultEffectiveDate } from '../../lib/schedules/revision';
import {
  addBill,
  addPlan,
  openTestDatabase,
  payOccurrence,
  readLedger,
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

  it.each([
    ['an older bill is postponed', '2026-12-05', '2027-01-20', '2027-02-05'],
    ['the latest bill is postponed', '2027-01-05', '2027-01-20', '2027-01-05'],
    [
      'a later bill is moved ahead of it',
      '2027-03-05',
      '2027-01-20',
      '2027-02-05',
    ],
  ])(
    'defaults to the next occurrence in series order when %s',
    async (_, occurrenceDate, date, expectedDate) => {
      const scheduleId = await addBill(database, { startDate: '2026-12-05' });
      await overrideOccurrence(
        database,
        { scheduleId, occurrenceDate },
        { amountMinor: 120_000, date },
        TODAY,
      );
      expect(
        getDefaultEffectiveDate(
          await readLedger(database, scheduleId),
          TODAY,
          false,
        ),
      ).toBe(expectedDate);
    },
  );

  it('keeps no earlier term when a typo is fixed from the first date', async () => {
    const id = await addBill(database);
    await changeTerms(id, { effectiveDate: '2027-01-01', amountMinor: 5 });
    expect((await readLedger(database, id)).schedule.previousTerms).toEqual([]);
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
