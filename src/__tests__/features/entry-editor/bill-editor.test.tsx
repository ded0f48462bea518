import { screen } from 'expo-router/testing-library';
import { overrideOccurrence } from '../../../db/occurrences';
import { pauseSchedule, updateSchedule } from '../../../db/schedules';
import {
  readSchedules,
  selectDate,
  selectOption,
} from '../../support/entry-editor';
import { enterText, press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { getButton } from '../../support/row-queries';
import {
  addBill,
  readTransactions,
  readUnpaid,
  TODAY,
} from '../../support/test-database';

const ID = 'bill';

async function openBill(fields, { paidCount = 0, prepare } = {}) {
  const app = await renderApp({
    seed: async (database) => {
      await addBill(database, { id: ID, ...fields }, { paidCount });
      await prepare?.(database);
    },
  });
  await app.openUrl(`/edit/entry?scheduleId=${ID}`);
  return app.database;
}

function openRisingRent() {
  const terms = { effectiveDate: '2027-06-01', amountMinor: 110_000 };
  return openBill(
    { amountMinor: 100_000 },
    {
      paidCount: 1,
      prepare: (database) => updateSchedule(database, ID, { terms }, TODAY),
    },
  );
}

it('names the estimate that replaces the amount of a varying bill', async () => {
  await openBill({ isAmountEstimated: true }, { paidCount: 1 });

  expect(screen.getByText('Planned at ~$1,200.00')).toBeVisible();
});

describe('changing the amount', () => {
  const overdueBill = { amountMinor: 3000, startDate: '2026-12-05' };

  it('leaves overdue occurrences at the old amount', async () => {
    const database = await openBill(overdueBill);
    await enterText('Amount', '35');
    await press('Save');

    expect(await readUnpaid(database, ID, 3)).toEqual([
      ['2026-12-05', 3000],
      ['2027-01-05', 3000],
      ['2027-02-05', 3500],
    ]);
  });

  it('reaches an overdue occurrence that the person selects', async () => {
    const database = await openBill(overdueBill);
    await enterText('Amount', '35');
    await selectOption('Applies from', 'Tue, Jan 5');
    await press('Save');

    expect(await readUnpaid(database, ID, 2)).toEqual([
      ['2026-12-05', 3000],
      ['2027-01-05', 3500],
    ]);
  });

  it('previews the last old amount and the new ones', async () => {
    await openBill(overdueBill);
    await enterText('Amount', '35');

    expect(screen.getAllByText('$30.00')).toHaveLength(1);
    expect(screen.getAllByText('$35.00')).toHaveLength(3);
  });

  it('keeps a bill on the 31st when it applies from 28 February', async () => {
    const database = await openBill({ startDate: '2027-01-31' });
    await enterText('Amount', '1300');
    await selectOption('Applies from', 'Sun, Feb 28');
    await press('Save');

    expect(await readUnpaid(database, ID, 3)).toEqual([
      ['2027-01-31', 120_000],
      ['2027-02-28', 130_000],
      ['2027-03-31', 130_000],
    ]);
  });

  it('keeps the count and the payments of a 12-payment schedule', async () => {
    const database = await openBill(
      { startDate: '2026-10-01', occurrenceCount: 12 },
      { paidCount: 4 },
    );
    const payments = await readTransactions(database);
    await enterText('Amount', '1300');
    await press('Save');

    expect(await readUnpaid(database, ID)).toHaveLength(8);
    expect(await readTransactions(database)).toEqual(payments);
  });

  it('shows the amount in effect, not a later one', async () => {
    await openRisingRent();

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1000.00');
    expect(screen.getByText('Then $1,100.00')).toBeOnTheScreen();
  });

  it('says that a new amount replaces a later one', async () => {
    await openRisingRent();
    await enterText('Amount', '1050');

    expect(screen.getByText('Replaced when you save')).toBeOnTheScreen();
  });

  it('removes a planned price change', async () => {
    const database = await openRisingRent();
    await press('Remove price change');
    await press('Save');

    expect((await readUnpaid(database, ID, 5)).at(-1)).toEqual([
      '2027-06-01',
      100_000,
    ]);
  });

  it('applies to a paused bill once it resumes', async () => {
    const pause = { from: '2027-01-02', until: null };
    const database = await openBill(
      {},
      { paidCount: 1, prepare: (seeded) => pauseSchedule(seeded, ID, pause) },
    );
    await enterText('Amount', '1300');
    await press('Save');

    expect(await readSchedules(database)).toMatchObject([
      { amountMinor: 130_000, pauses: [pause] },
    ]);
  });
});

describe('changing the dates', () => {
  it('moves a paid-up rent from the 1st to the 15th', async () => {
    const database = await openBill({}, { paidCount: 1 });
    await selectDate('Due date', '2027-02-15');
    await press('Save');

    expect(await readUnpaid(database, ID, 2)).toEqual([
      ['2027-02-15', 120_000],
      ['2027-03-15', 120_000],
    ]);
  });

  it('keeps a later price rise', async () => {
    const database = await openRisingRent();
    await selectDate('Due date', '2027-02-15');
    await press('Save');

    expect((await readUnpaid(database, ID, 5)).slice(3)).toEqual([
      ['2027-05-15', 100_000],
      ['2027-06-15', 110_000],
    ]);
  });

  it('moves the day only from a later "Applies from"', async () => {
    const database = await openBill({}, { paidCount: 1 });
    await selectDate('Due date', '2027-02-15');
    await selectOption('Applies from', 'Mon, Mar 1');
    await press('Save');

    expect(await readUnpaid(database, ID, 2)).toEqual([
      ['2027-02-01', 120_000],
      ['2027-03-15', 120_000],
    ]);
  });

  it('moves a bill from the last day to the 15th', async () => {
    const database = await openBill({ monthDays: [31] });
    await selectDate('Due date', '2027-01-15');
    await press('Save');

    expect(await readUnpaid(database, ID, 2)).toEqual([
      ['2027-01-15', 120_000],
      ['2027-02-15', 120_000],
    ]);
  });

  it('moves a bill on a weekday through its pattern, not a date', async () => {
    const monthWeekday = { ordinal: 3, weekday: 5 };
    const database = await openBill({ monthWeekday });
    expect(screen.queryByText('Due date')).toBeNull();

    await selectOption('Week', 'Second');
    await press('Save');
    expect(await readUnpaid(database, ID, 2)).toEqual([
      ['2027-01-08', 120_000],
      ['2027-02-12', 120_000],
    ]);
  });

  it('refuses a date before the previous occurrence, at once', async () => {
    await openBill({ startDate: '2027-01-05' }, { paidCount: 1 });
    await selectDate('Due date', '2027-01-03', -1);

    expect(screen.getByText(/after the previous payment/)).toBeOnTheScreen();
  });

  it('refuses a count below the payments already made', async () => {
    const database = await openBill(
      { startDate: '2026-10-01', occurrenceCount: 12 },
      { paidCount: 4 },
    );
    await enterText('Number of payments', '3');
    await press('Save');

    expect(screen.getByText(/ends too early/)).toBeOnTheScreen();
    expect(await readSchedules(database)).toMatchObject([
      { occurrenceCount: 12 },
    ]);
  });
});

describe('changing the details', () => {
  it('does not ask from when a name applies', async () => {
    await openBill({});
    await enterText('Name', 'Flat');

    expect(screen.queryByText('Applies from')).toBeNull();
  });

  it('keeps an amount that another device changed meanwhile', async () => {
    const database = await openBill({}, { paidCount: 1 });
    await enterText('Name', 'Flat');
    const terms = { effectiveDate: '2027-02-01', amountMinor: 125_000 };
    await runAndFlush(() => updateSchedule(database, ID, { terms }, TODAY));
    await press('Save');

    expect(await readSchedules(database)).toMatchObject([
      { name: 'Flat', amountMinor: 125_000 },
    ]);
  });

  it('keeps the date on which autopay was switched on', async () => {
    const autopay = { autopayStartDate: '2027-01-05' };
    const database = await openBill(autopay);
    await enterText('Name', 'Flat');
    await press('Save');

    expect(await readSchedules(database)).toMatchObject([autopay]);
  });

  it.each([
    [0, true],
    [1, false],
  ])(
    'with %i payments, offers the currency: %s',
    async (paidCount, expected) => {
      await openBill({}, { paidCount });

      const button = screen.queryByRole('button', { name: 'Currency, USD' });
      expect(button !== null).toBe(expected);
    },
  );

  it('restores the bill with Undo', async () => {
    const database = await openBill({});
    await enterText('Name', 'Flat');
    await press('Save');
    await press('Undo');

    expect(await readSchedules(database)).toMatchObject([{ name: 'Rent' }]);
  });
});

describe('a one-off', () => {
  const oneOff = { startDate: '2027-01-05', occurrenceCount: 1 };

  it('takes a new amount and date, also when overdue', async () => {
    const database = await openBill(oneOff);
    await enterText('Amount', '60');
    await selectDate('Due date', '2027-01-25');
    await press('Save');

    expect(await readUnpaid(database, ID)).toEqual([['2027-01-25', 6000]]);
  });

  it('replaces what "Change this one" set', async () => {
    const key = { scheduleId: ID, occurrenceDate: '2027-01-05' };
    const change = { amountMinor: 5000, date: '2027-03-05' };
    const database = await openBill(oneOff, {
      prepare: (seeded) => overrideOccurrence(seeded, key, change, TODAY),
    });
    await enterText('Amount', '60');
    await selectDate('Due date', '2027-03-20');
    await press('Save');

    expect(await readUnpaid(database, ID)).toEqual([['2027-03-20', 6000]]);
  });

  it('becomes a weekly bill', async () => {
    const database = await openBill(oneOff);
    await press('Weekly', 'radio');
    await press('Save');

    expect(await readUnpaid(database, ID, 2)).toEqual([
      ['2027-01-05', 120_000],
      ['2027-01-12', 120_000],
    ]);
  });

  it('offers only its details once it is paid', async () => {
    await openBill(oneOff, { paidCount: 1 });

    expect(getButton(/^Category/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Amount')).toBeNull();
  });
});
