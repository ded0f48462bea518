import { overrideOccurrence, skipOccurrence } from '../../db/occurrences';
import { readTimeline } from '../../db/timeline';
import { getMonthRange, getYearRange } from '../../lib/local-date';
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

/** Each row as "date name state". */
async function readRows(range) {
  const { days } = await readTimeline(database, range, TODAY);
  return days.flatMap(({ date, transactions, occurrences }) => [
    ...transactions.map(({ name }) => `${date} ${name} paid`),
    ...occurrences.map(
      ({ schedule, state }) => `${date} ${schedule.name} ${state}`,
    ),
  ]);
}

it('orders rows by day, then by name', async () => {
  await addBill(database, { name: 'Water', startDate: '2027-01-20' });
  await addBill(database, { name: 'Gym', startDate: '2027-01-20' });
  await addBill(database, { name: 'Rent', startDate: '2027-01-01' });
  await addTransaction(database, { name: 'Tea', date: '2027-01-05' });
  await addTransaction(database, { name: 'bread', date: '2027-01-05' });

  expect(await readRows(getMonthRange(TODAY))).toEqual([
    '2027-01-01 Rent overdue',
    '2027-01-05 bread paid',
    '2027-01-05 Tea paid',
    '2027-01-20 Gym due',
    '2027-01-20 Water due',
  ]);
});

it('shows a paid occurrence once, on the date of its payment', async () => {
  const fields = { startDate: '2027-02-01', occurrenceCount: 2 };
  const id = await addBill(database, fields);
  await payOccurrence(database, id, '2027-02-01');

  expect(await readRows(getYearRange(TODAY))).toEqual([
    '2027-01-10 Rent paid',
    '2027-03-01 Rent due',
  ]);
});

it('keeps a skipped occurrence', async () => {
  const scheduleId = await addBill(database);
  const key = { scheduleId, occurrenceDate: '2027-01-01' };
  await skipOccurrence(database, key, TODAY);

  expect(await readRows(getMonthRange(TODAY))).toEqual([
    '2027-01-01 Rent skipped',
  ]);
});

it('shows a moved occurrence once, on its new date', async () => {
  const scheduleId = await addBill(database, { intervalUnit: 'year' });
  const key = { scheduleId, occurrenceDate: '2027-01-01' };
  const change = { amountMinor: 120_000, date: '2027-03-20' };
  await overrideOccurrence(database, key, change, TODAY);

  expect(await readRows(getYearRange(TODAY))).toEqual(['2027-03-20 Rent due']);
});

it('reads only the fields that a row shows', async () => {
  const id = await addTransaction(database, { note: 'A long note' });

  const { days } = await readTimeline(database, getMonthRange(TODAY), TODAY);

  expect(days[0].transactions).toEqual([
    {
      id,
      name: 'Groceries',
      kind: 'expense',
      amountMinor: 8420,
      currency: 'USD',
      categoryId: expect.any(String),
      date: TODAY,
    },
  ]);
});

it.each([
  ['an open-ended bill within five years', addBill, '2031-12-01', null],
  ['an open-ended bill past five years', addBill, '2032-01-01', '2032-01-10'],
  ['a finite plan past five years', addPlan, '2032-01-01', null],
])('reports the projection end for %s', async (_, add, month, expected) => {
  await add(database);

  const timeline = await readTimeline(database, getMonthRange(month), TODAY);

  expect(timeline.projectionEndDate).toBe(expected);
});
