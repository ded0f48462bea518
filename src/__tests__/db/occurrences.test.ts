import {
  overrideOccurrence,
  skipOccurrence,
  unskipOccurrence,
} from '../../db/occurrences';
import { updateSchedule } from '../../db/schedules';
import { getMonthRange } from '../../lib/local-date';
import {
  findOccurrence,
  listUnpaidOccurrences,
} from '../../lib/schedules/occurrences';
import { getScheduleProgress } from '../../lib/schedules/schedule-progress';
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

async function readDatesInMonth(scheduleId, date) {
  const ledger = await readLedger(database, scheduleId);
  return listUnpaidOccurrences(ledger, getMonthRange(date), TODAY).map(
    (item) => item.date,
  );
}

describe('skipping', () => {
  it('counts toward the occurrence count', async () => {
    const scheduleId = await addBill(database, { occurrenceCount: 2 });
    await skipOccurrence(
      database,
      { scheduleId, occurrenceDate: '2027-01-01' },
      TODAY,
    );
    expect(await readUnpaid(database, scheduleId)).toEqual([
      ['2027-02-01', 120_000],
    ]);
  });

  it('can be undone', async () => {
    const key = {
      scheduleId: await addBill(database),
      occurrenceDate: '2027-01-01',
    };
    await skipOccurrence(database, key, TODAY);
    await unskipOccurrence(database, key, TODAY);
    expect(await readDatesInMonth(key.scheduleId, TODAY)).toEqual([
      '2027-01-01',
    ]);
  });
});

describe("undoing a skip after an edit spread a skipped payment's share", () => {
  let scheduleId;
  const readAmounts = async () =>
    (await readUnpaid(database, scheduleId)).map(([, amount]) => amount);

  beforeEach(async () => {
    scheduleId = await addPlan(database, {
      totalMinor: 40_000,
      occurrenceCount: 4,
    });
    await skipOccurrence(
      database,
      { scheduleId, occurrenceDate: '2027-01-20' },
      TODAY,
    );
    const installments = { totalMinor: 45_000, paymentCount: 4 };
    await updateSchedule(database, scheduleId, { installments }, TODAY);
  });

  it('takes that share back from the last payment', async () => {
    await unskipOccurrence(
      database,
      { scheduleId, occurrenceDate: '2027-01-20' },
      TODAY,
    );
    expect(await readAmounts()).toEqual([10_000, 15_000, 15_000, 5000]);
  });

  it('takes nothing back for a payment that was skipped after the edit', async () => {
    const key = { scheduleId, occurrenceDate: '2027-02-20' };
    await skipOccurrence(database, key, TODAY);
    await unskipOccurrence(database, key, TODAY);
    expect(await readAmounts()).toEqual([15_000, 15_000, 15_000]);
  });
});

describe('overrideOccurrence', () => {
  async function moveJanuaryToMarch() {
    const key = {
      scheduleId: await addBill(database),
      occurrenceDate: '2027-01-01',
    };
    await overrideOccurrence(
      database,
      key,
      { amountMinor: 120_000, date: '2027-03-20' },
      TODAY,
    );
    return key;
  }

  it('shows a bill moved from January to March once, in March', async () => {
    const { scheduleId } = await moveJanuaryToMarch();
    expect([
      await readDatesInMonth(scheduleId, '2027-01-01'),
      await readDatesInMonth(scheduleId, '2027-03-01'),
    ]).toEqual([[], ['2027-03-01', '2027-03-20']]);
  });

  it('decides the overdue state by the date shown', async () => {
    const { scheduleId, occurrenceDate } = await moveJanuaryToMarch();
    const ledger = await readLedger(database, scheduleId);
    expect(findOccurrence(ledger, occurrenceDate, TODAY).state).toBe('due');
  });

  it('removes the override when the scheduled date is chosen again', async () => {
    const key = await moveJanuaryToMarch();
    await overrideOccurrence(
      database,
      key,
      { amountMinor: 120_000, date: '2027-01-01' },
      TODAY,
    );
    expect((await readLedger(database, key.scheduleId)).overrides).toEqual([]);
  });

  it('changes the amount of that occurrence only', async () => {
    const key = {
      scheduleId: await addBill(database),
      occurrenceDate: '2027-01-01',
    };
    await overrideOccurrence(
      database,
      key,
      { amountMinor: 5, date: '2027-01-01' },
      TODAY,
    );
    expect(await readUnpaid(database, key.scheduleId, 2)).toEqual([
      ['2027-01-01', 5],
      ['2027-02-01', 120_000],
    ]);
  });

  it('changes nothing when the occurrence was paid meanwhile', async () => {
    const key = {
      scheduleId: await addPlan(database),
      occurrenceDate: '2027-01-20',
    };
    await payOccurrence(database, key.scheduleId, key.occurrenceDate);
    const { changes } = await overrideOccurrence(
      database,
      key,
      { amountMinor: 1000, date: '2027-01-25' },
      TODAY,
    );
    expect(changes).toEqual([]);
  });

  it.each([
    ['2027-01-20', '2027-05-01', '2027-05-01'],
    ['2027-03-20', '2027-01-15', '2027-02-20'],
  ])(
    'ends a plan whose payment of %s is moved to %s on %s',
    async (occurrenceDate, date, lastDueDate) => {
      const scheduleId = await addPlan(database, { totalMinor: 9000 });
      await overrideOccurrence(
        database,
        { scheduleId, occurrenceDate },
        { amountMinor: 3000, date },
        TODAY,
      );
      expect(
        getScheduleProgress(await readLedger(database, scheduleId), TODAY),
      ).toMatchObject({ lastDueDate });
    },
  );

  it("keeps a plan's total", async () => {
    const key = {
      scheduleId: await addPlan(database),
      occurrenceDate: '2027-02-20',
    };
    await overrideOccurrence(
      database,
      key,
      { amountMinor: 1000, date: '2027-02-20' },
      TODAY,
    );
    expect(
      (await readUnpaid(database, key.scheduleId)).map(([, amount]) => amount),
    ).toEqual([3333, 1000, 5667]);
  });
});

describe('a weekend adjustment', () => {
  it('shows Saturday 1 May once, on 30 April', async () => {
    const id = await addBill(database, { weekendAdjustment: 'previousFriday' });
    expect([
      await readDatesInMonth(id, '2027-04-01'),
      await readDatesInMonth(id, '2027-05-01'),
    ]).toEqual([['2027-04-01', '2027-04-30'], []]);
  });

  it.each([
    [
      'previousFriday',
      ['2027-01-15', '2027-01-29', '2027-02-15', '2027-02-26'],
    ],
    ['nextMonday', ['2027-01-15', '2027-02-01', '2027-02-15', '2027-03-01']],
  ])(
    'shifts the 15th and last day to the %s',
    async (weekendAdjustment, expected) => {
      const id = await addBill(database, {
        startDate: TODAY,
        monthDays: [15, 31],
        weekendAdjustment,
      });
      expect((await readUnpaid(database, id, 4)).map(([date]) => date)).toEqual(
        expected,
      );
    },
  );
});

describe('the projection', () => {
  it('ends five years from today for an open-ended bill', async () => {
    const id = await addBill(database, { startDate: TODAY });
    expect((await readUnpaid(database, id)).at(-1)[0]).toBe('2032-01-10');
  });

  it('never cuts a finite plan short', async () => {
    const id = await addPlan(database, { occurrenceCount: 360 });
    expect(await readUnpaid(database, id)).toHaveLength(360);
  });
});
