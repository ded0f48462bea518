import { overrideOccurrence, skipOccurrence } from '../../db/occurrences';
import {
  pauseSchedule,
  resumeSchedule,
  updateSchedule,
} from '../../db/schedules';
import { getDefaultEffectiveDate } from '../../lib/schedules/revision';
import {
  addBill,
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

it("keeps July's changed amount in July when the new day leaves a pause", async () => {
  const scheduleId = await addBill(database, { startDate: '2027-02-05' });
  const key = { scheduleId, occurrenceDate: '2027-07-05' };
  await overrideOccurrence(
    database,
    key,
    { amountMinor: 700, date: '2027-07-05' },
    TODAY,
  );
  await pauseSchedule(database, scheduleId, {
    from: '2027-03-01',
    until: '2027-06-10',
  });

  await changeTerms(scheduleId, {
    effectiveDate: '2027-02-05',
    firstDate: '2027-02-15',
  });

  expect((await readUnpaid(database, scheduleId, 3)).slice(1)).toEqual([
    ['2027-06-15', 120_000],
    ['2027-07-15', 700],
  ]);
});

it('keeps the last month of a paused bill when the day moves past the end date', async () => {
  const id = await addBill(database, {
    startDate: '2027-02-01',
    endDate: '2027-04-01',
  });
  await pauseSchedule(database, id, { from: '2027-03-01', until: null });
  await changeTerms(id, {
    effectiveDate: '2027-02-01',
    firstDate: '2027-02-15',
  });

  await resumeSchedule(database, id, '2027-04-01');

  expect(await readDates(id)).toEqual(['2027-02-15', '2027-04-15']);
});

it('does not restart a new interval at a day change that was planned for later', async () => {
  const id = await addBill(database, { startDate: '2027-02-01' });
  await changeTerms(id, {
    effectiveDate: '2027-06-01',
    firstDate: '2027-06-15',
  });

  await changeTerms(id, {
    effectiveDate: '2027-02-01',
    cadence: { intervalUnit: 'year' },
  });

  expect(await readDates(id, 2)).toEqual(['2027-02-01', '2028-02-01']);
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
