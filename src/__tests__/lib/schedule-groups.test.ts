import {
  archiveSchedule,
  pauseSchedule,
  updateSchedule,
} from '../../db/schedules';
import { buildScheduleGroups } from '../../lib/schedule-groups';
import {
  addBill,
  addPlan,
  openTestDatabase,
  payOccurrence,
  TODAY,
} from '../support/test-database';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

async function readGroups(today = TODAY) {
  const ledgers = await database.read((session) => session.listLedgers());
  return buildScheduleGroups(ledgers, today, 'USD');
}

async function readYearlyCost(today) {
  return (await readGroups(today)).totals.expense.yearly[0]?.amountMinor ?? 0;
}

it('groups schedules, with the earliest next date first', async () => {
  await addBill(database, { name: 'Internet', startDate: '2027-01-20' });
  await addBill(database, { name: 'Water', startDate: '2027-01-12' });
  await addBill(database, { name: 'Salary', kind: 'income' });
  await addPlan(database);
  const gymId = await addBill(database, { name: 'Gym' });
  await pauseSchedule(database, gymId, { from: '2027-01-01', until: null });
  await archiveSchedule(
    database,
    await addBill(database, { name: 'Club' }),
    TODAY,
  );
  const dentistId = await addBill(database, {
    name: 'Dentist',
    occurrenceCount: 1,
  });
  await payOccurrence(database, dentistId, '2027-01-01');

  const { groups } = await readGroups();
  expect(
    groups.map(({ key, ledgers }) => [
      key,
      ledgers.map(({ schedule }) => schedule.name),
    ]),
  ).toEqual([
    ['bills', ['Water', 'Internet']],
    ['income', ['Salary']],
    ['plans', ['Headphones']],
    ['paused', ['Gym']],
    ['ended', ['Club', 'Dentist']],
  ]);
});

it('totals each currency and kind apart', async () => {
  await addBill(database);
  await addBill(database, {
    currency: 'EUR',
    intervalUnit: 'year',
    amountMinor: 10_000,
  });
  await addBill(database, { kind: 'income', amountMinor: 300_000 });

  const { expense, income } = (await readGroups()).totals;
  expect([expense.monthly, income.monthly]).toEqual([
    [
      { currency: 'USD', amountMinor: 120_000 },
      { currency: 'EUR', amountMinor: 833 },
    ],
    [{ currency: 'USD', amountMinor: 300_000 }],
  ]);
});

describe('the yearly cost', () => {
  it.each([
    ['2027-01-01', '2027-01-01'],
    ['2027-01-01', '2027-01-02'],
    ['2027-01-31', '2027-02-28'],
    ['2027-01-28', '2028-02-29'],
    ['2027-01-31', '2028-02-29'],
  ])(
    'counts a monthly bill from %s 12 times on %s',
    async (startDate, today) => {
      await addBill(database, {
        startDate,
        weekendAdjustment: 'previousFriday',
      });
      expect(await readYearlyCost(today)).toBe(12 * 120_000);
    },
  );

  it('does not drop when a bill is paid early', async () => {
    await payOccurrence(database, await addBill(database), '2027-02-01');
    expect(await readYearlyCost()).toBe(12 * 120_000);
  });

  it('includes a coming price change', async () => {
    const terms = { effectiveDate: '2027-08-01', amountMinor: 130_000 };
    await updateSchedule(database, await addBill(database), { terms }, TODAY);
    expect(await readYearlyCost()).toBe(6 * 120_000 + 6 * 130_000);
  });

  it('counts a plan only until it ends', async () => {
    await addPlan(database);
    expect(await readYearlyCost()).toBe(10_000);
  });

  it('leaves out an archived bill', async () => {
    await archiveSchedule(database, await addBill(database), TODAY);
    expect(await readYearlyCost()).toBe(0);
  });
});
