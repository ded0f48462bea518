import { overrideOccurrence, skipOccurrence } from '../../db/occurrences';
import { readOverview } from '../../db/overview';
import { archiveSchedule, pauseSchedule } from '../../db/schedules';
import { deleteTransaction } from '../../db/transactions';
import { derivePaymentId } from '../../lib/record-ids';
import {
  addBill,
  addPlan,
  addTransaction,
  openTestDatabase,
  payOccurrence,
  TODAY,
} from '../support/test-database';

let database;

beforeEach(async () => {
  database = await openTestDatabase();
});

afterEach(() => database.close());

const loadOverview = (today = TODAY) => readOverview(database, today, 'USD');
const toDollars = (amountMinor) => [{ currency: 'USD', amountMinor }];
const addSalary = (startDate, fields = {}) =>
  addBill(database, {
    name: 'Salary',
    kind: 'income',
    amountMinor: 215_000,
    startDate,
    ...fields,
  });

describe('totals', () => {
  it('counts an early payment in the month of its date', async () => {
    const id = await addBill(database, { startDate: '2027-02-01' });
    await payOccurrence(database, id, '2027-02-01', { date: '2027-01-29' });

    expect((await loadOverview('2027-01-29')).totals.paid).toEqual(
      toDollars(120_000),
    );
  });

  it('leaves an early payment out of the month that it settles', async () => {
    const id = await addBill(database, { startDate: '2027-02-01' });
    await payOccurrence(database, id, '2027-02-01', { date: '2027-01-29' });

    expect((await loadOverview('2027-02-01')).totals).toEqual({
      paid: [],
      due: [],
      income: [],
    });
  });

  it('counts only this month in the amount still due', async () => {
    await addBill(database, { startDate: '2026-12-01' });

    expect((await loadOverview()).totals.due).toEqual(toDollars(120_000));
  });

  it('keeps received and expected income out of paid and due', async () => {
    await addSalary('2027-01-15');
    await addTransaction(database, { kind: 'income', amountMinor: 5000 });

    expect((await loadOverview()).totals).toEqual({
      paid: [],
      due: [],
      income: toDollars(220_000),
    });
  });

  it('has a line per currency, with the preferred one first', async () => {
    await addBill(database, { currency: 'EUR', amountMinor: 900_000 });
    await addBill(database);

    expect((await loadOverview()).totals.due).toEqual([
      { currency: 'USD', amountMinor: 120_000 },
      { currency: 'EUR', amountMinor: 900_000 },
    ]);
  });

  it('leaves out a skipped occurrence', async () => {
    const scheduleId = await addBill(database);
    const key = { scheduleId, occurrenceDate: '2027-01-01' };
    await skipOccurrence(database, key, TODAY);

    expect((await loadOverview()).totals.due).toEqual([]);
  });

  it('counts a moved occurrence in the month of its new date', async () => {
    const scheduleId = await addBill(database);
    const key = { scheduleId, occurrenceDate: '2027-01-01' };
    const change = { amountMinor: 120_000, date: '2027-03-20' };
    await overrideOccurrence(database, key, change, TODAY);

    expect((await loadOverview('2027-03-01')).totals.due).toEqual(
      toDollars(240_000),
    );
  });

  it('makes an occurrence due again when its payment is deleted', async () => {
    const id = await addBill(database);
    await payOccurrence(database, id, '2027-01-01');
    await deleteTransaction(database, derivePaymentId(id, '2027-01-01'));

    expect((await loadOverview()).totals.due).toEqual(toDollars(120_000));
  });

  it('reports a transaction from an earlier month', async () => {
    await addTransaction(database, { date: '2020-05-05' });

    expect((await loadOverview()).hasTransactions).toBe(true);
  });
});

describe('late occurrences', () => {
  it('lists those of any month, oldest first', async () => {
    await addBill(database, { startDate: '2026-11-05' });

    const { overdue } = await loadOverview();

    expect(overdue.map(({ occurrence }) => occurrence.date)).toEqual([
      '2026-11-05',
      '2026-12-05',
      '2027-01-05',
    ]);
  });

  it('does not include one that is due today', async () => {
    await addBill(database, { startDate: TODAY });

    expect((await loadOverview()).overdue).toEqual([]);
  });

  it('collapses ten years of daily occurrences to one entry', async () => {
    await addBill(database, {
      startDate: '2017-01-10',
      intervalUnit: 'day',
      amountMinor: 100,
    });

    expect((await loadOverview()).overdue).toMatchObject([
      {
        occurrence: { date: '2017-01-10' },
        backlog: { count: 3652, amountMinor: 365_200 },
      },
    ]);
  });

  it('separates late income from overdue bills', async () => {
    await addSalary('2027-01-08');

    expect(await loadOverview()).toMatchObject({
      overdue: [],
      lateIncome: [{ occurrence: { date: '2027-01-08' } }],
    });
  });
});

describe('upcoming occurrences', () => {
  it('lists the next 10 from today', async () => {
    await addBill(database, { startDate: '2027-01-08', intervalUnit: 'day' });

    const { upcoming } = await loadOverview();

    expect(upcoming.map(({ date }) => Number(date.slice(8)))).toEqual([
      10, 11, 12, 13, 14, 15, 16, 17, 18, 19,
    ]);
  });
});

describe('payday', () => {
  it('is absent with no coming income', async () => {
    await addSalary('2027-01-08', { occurrenceCount: 1 });

    expect((await loadOverview()).payday).toBeNull();
  });

  it('sums the overdue and coming bills before it, but not on it', async () => {
    await addSalary('2027-01-15');
    await addBill(database, { startDate: '2027-01-08', amountMinor: 9600 });
    await addBill(database, { startDate: '2027-01-14', amountMinor: 3999 });
    await addBill(database, { startDate: '2027-01-15', amountMinor: 41_237 });

    expect((await loadOverview()).payday).toEqual({
      date: '2027-01-15',
      totals: toDollars(13_599),
      range: { from: '2027-01-08', to: '2027-01-14' },
    });
  });

  it('includes the bills of next month that are due before it', async () => {
    await addSalary('2027-02-10');
    await addBill(database, { startDate: '2027-02-01', amountMinor: 9600 });

    expect((await loadOverview()).payday).toMatchObject({
      totals: toDollars(9600),
      range: { from: '2027-02-01', to: '2027-02-09' },
    });
  });

  it("adds nothing from next month to this month's totals", async () => {
    await addSalary('2027-02-10');
    await addBill(database, { startDate: '2027-02-01', amountMinor: 9600 });

    expect((await loadOverview()).totals).toEqual({
      paid: [],
      due: [],
      income: [],
    });
  });

  it('includes every occurrence of a collapsed backlog', async () => {
    await addSalary('2027-01-15');
    await addBill(database, { startDate: '2026-08-01', amountMinor: 1000 });

    expect((await loadOverview()).payday.totals).toEqual(toDollars(6000));
  });

  it('is the following one on a payday', async () => {
    await addSalary(TODAY);

    expect((await loadOverview()).payday.date).toBe('2027-02-10');
  });

  it('prefers regular income to an earlier one-off', async () => {
    await addSalary('2027-01-25');
    await addSalary('2027-01-12', { name: 'Refund', occurrenceCount: 1 });

    expect((await loadOverview()).payday.date).toBe('2027-01-25');
  });

  it('is a one-off when no regular income is coming', async () => {
    await addSalary('2027-01-12', { occurrenceCount: 1 });

    expect((await loadOverview()).payday.date).toBe('2027-01-12');
  });
});

describe('plans', () => {
  it('lists the plan that ends soonest first', async () => {
    await addPlan(database, { name: 'Car', occurrenceCount: 60 });
    await addPlan(database, { name: 'Sofa' });

    const { plans } = await loadOverview();

    expect(plans.map(({ schedule }) => schedule.name)).toEqual(['Sofa', 'Car']);
  });

  it('keeps a paused plan', async () => {
    const id = await addPlan(database);
    await pauseSchedule(database, id, { from: TODAY, until: null });

    expect((await loadOverview()).plans).toMatchObject([
      { isPaused: true, progress: { remaining: { amountMinor: 10_000 } } },
    ]);
  });

  it('leaves out a completed plan', async () => {
    await addPlan(database, {}, { paidCount: 3 });

    expect((await loadOverview()).plans).toEqual([]);
  });

  it('leaves out an archived plan', async () => {
    await archiveSchedule(database, await addPlan(database), TODAY);

    expect((await loadOverview()).plans).toEqual([]);
  });
});
