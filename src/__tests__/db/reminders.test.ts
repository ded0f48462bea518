import fc from 'fast-check';
import { createFakeLocale } from '../../../dev/locale.fake';
import { overrideOccurrence, skipOccurrence } from '../../db/occurrences';
import { readReminderPlan } from '../../db/reminders';
import { createFormatter } from '../../lib/formatting';
import { addDays } from '../../lib/local-date';
import { createFakeClock } from '../../../dev/clock.fake';
import {
  addBill,
  openTestDatabase,
  payOccurrence,
  readUnpaid,
  TODAY,
} from '../support/test-database';

const formatter = createFormatter(createFakeLocale().getLocale());
let clock;
let database;

async function openDatabase() {
  clock = createFakeClock(`${TODAY}T08:00`);
  database = await openTestDatabase({ clock });
}
beforeEach(openDatabase);

const addRemindedBill = (fields) =>
  addBill(database, {
    startDate: '2027-01-15',
    reminderEnabled: true,
    reminderDaysBefore: 1,
    ...fields,
  });
const readPlan = (isPrivate = false) =>
  readReminderPlan(database, { now: clock.getNow(), isPrivate, formatter });
const readFireDates = async (count) =>
  (await readPlan()).slice(0, count).map(({ date }) => date);

describe('fire times', () => {
  it('reminds at 09:00, the lead days before each due date', async () => {
    await addRemindedBill({ reminderDaysBefore: 3 });

    expect((await readPlan()).slice(0, 2)).toMatchObject([
      { date: '2027-01-12', hour: 9, minute: 0 },
      { date: '2027-02-12', hour: 9, minute: 0 },
    ]);
  });

  it('plans nothing for a bill whose reminder is off', async () => {
    await addRemindedBill({ reminderEnabled: false, advanceNoticeDays: 14 });
    expect(await readPlan()).toEqual([]);
  });

  it('omits paid and skipped occurrences', async () => {
    const scheduleId = await addRemindedBill();
    await payOccurrence(database, scheduleId, '2027-01-15');
    await skipOccurrence(
      database,
      { scheduleId, occurrenceDate: '2027-02-15' },
      TODAY,
    );

    expect(await readFireDates(1)).toEqual(['2027-03-14']);
  });

  it('counts from the Friday before a weekend', async () => {
    await addRemindedBill({
      startDate: '2027-05-01',
      weekendAdjustment: 'previousFriday',
    });
    expect((await readPlan())[0]).toMatchObject({
      date: '2027-04-29',
      data: { occurrenceDate: '2027-05-01' },
    });
  });

  it('counts from a moved date', async () => {
    const scheduleId = await addRemindedBill();
    const key = { scheduleId, occurrenceDate: '2027-01-15' };
    await overrideOccurrence(
      database,
      key,
      { amountMinor: 120_000, date: '2027-03-03' },
      TODAY,
    );

    expect(await readFireDates(3)).toEqual([
      '2027-02-14',
      '2027-03-02',
      '2027-03-14',
    ]);
  });

  it('adds the advance notice', async () => {
    await addRemindedBill({
      startDate: '2027-03-18',
      intervalUnit: 'year',
      advanceNoticeDays: 30,
    });
    expect(await readFireDates(2)).toEqual(['2027-02-16', '2027-03-17']);
  });

  it('reminds on the due date of a bill saved after its reminder time', async () => {
    clock.setNow(`${TODAY}T09:00`);
    await addRemindedBill({ startDate: '2027-01-11' });

    expect(await readFireDates(1)).toEqual(['2027-01-11']);
  });

  it('reminds on the due date of an occurrence moved to after its reminder time', async () => {
    const scheduleId = await addRemindedBill({ startDate: '2027-01-25' });
    clock.setNow('2027-01-12T15:00');
    const key = { scheduleId, occurrenceDate: '2027-01-25' };
    await overrideOccurrence(
      database,
      key,
      { amountMinor: 120_000, date: '2027-01-13' },
      '2027-01-12',
    );

    expect(await readFireDates(1)).toEqual(['2027-01-13']);
  });

  it('does not repeat a reminder that has fired', async () => {
    await addRemindedBill({ startDate: '2027-01-11' });
    clock.setNow(`${TODAY}T10:00`);

    expect(await readFireDates(1)).toEqual(['2027-02-10']);
  });

  it('starts today despite ten years of unpaid days', async () => {
    await addRemindedBill({
      startDate: '2017-01-10',
      intervalUnit: 'day',
      reminderDaysBefore: 0,
    });
    expect(await readFireDates(1)).toEqual([TODAY]);
  });

  it('equals the 60 earliest of every possible reminder', async () => {
    const billArbitrary = fc.record({
      startDate: fc
        .integer({ min: -40, max: 90 })
        .map((offset) => addDays(TODAY, offset)),
      intervalUnit: fc.constantFrom('day', 'week', 'month'),
      weekendAdjustment: fc.constantFrom(
        'none',
        'previousFriday',
        'nextMonday',
      ),
      reminderDaysBefore: fc.integer({ min: 0, max: 7 }),
      advanceNoticeDays: fc.constantFrom(null, 14, 30),
    });
    const property = fc.asyncProperty(
      fc.array(billArbitrary, { maxLength: 5 }),
      async (bills) => {
        await openDatabase();
        const fireDates = [];
        for (const bill of bills) {
          for (const [date] of await readUnpaid(
            database,
            await addRemindedBill(bill),
            200,
          )) {
            const leadDate = addDays(date, -bill.reminderDaysBefore);
            fireDates.push(leadDate >= TODAY ? leadDate : date);
            if (bill.advanceNoticeDays)
              fireDates.push(addDays(date, -bill.advanceNoticeDays));
          }
        }
        expect(await readFireDates()).toEqual(
          fireDates
            .filter((date) => date >= TODAY)
            .sort()
            .slice(0, 60),
        );
      },
    );
    await fc.assert(property, { seed: 6, numRuns: 25 });
  });
});

describe('text', () => {
  it.each([
    [{}, 'Due tomorrow · $1,200.00', true],
    [{ reminderDaysBefore: 0 }, 'Due today · $1,200.00', true],
    [
      { reminderDaysBefore: 3 },
      'Due in 3 days, on Fri, Jan 15 · $1,200.00',
      true,
    ],
    [{ isAmountEstimated: true }, 'Due tomorrow · ~$1,200.00', true],
    [{ kind: 'income' }, 'Expected tomorrow · $1,200.00', false],
    [{ autopayStartDate: TODAY }, 'Autopay tomorrow · $1,200.00', false],
  ])(
    '%j reads "%s"; "Mark paid" offered: %s',
    async (fields, body, hasMarkPaidAction) => {
      await addRemindedBill(fields);
      expect((await readPlan())[0]).toMatchObject({
        title: 'Rent',
        body,
        hasMarkPaidAction,
      });
    },
  );

  it('has no amount in Privacy mode', async () => {
    await addRemindedBill();
    expect((await readPlan(true))[0].body).toBe('Due tomorrow');
  });
});
