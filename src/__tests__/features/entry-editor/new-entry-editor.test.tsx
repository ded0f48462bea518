import { fireEvent, screen } from 'expo-router/testing-library';
import { DISK_FULL_ERROR } from '../../../../dev/sql-faults';
import {
  enterAmountAndName,
  readSchedules,
  selectDate,
  selectOption,
} from '../../support/entry-editor';
import {
  enterText,
  flushUpdates,
  press,
  runAndFlush,
} from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { getButton } from '../../support/row-queries';
import {
  addTransaction,
  readTransactions,
  readUnpaid,
} from '../../support/test-database';

async function openEditor(query = '', options = {}) {
  const app = await renderApp(options);
  await app.openUrl(`/edit/entry${query}`);
  return app;
}

async function readDueDates(database, limit) {
  const [{ id }] = await readSchedules(database);
  return (await readUnpaid(database, id, limit)).map(([date]) => date);
}

describe('a one-off', () => {
  it('saves an entry for today as a transaction, and closes', async () => {
    const app = await openEditor();
    await enterAmountAndName('7,45', ' Coffee ');
    await enterText('Note', 'With Sam');
    await press('Save');

    expect(await readTransactions(app.database)).toMatchObject([
      {
        name: 'Coffee',
        amountMinor: 745,
        date: '2027-01-10',
        note: 'With Sam',
      },
    ]);
    expect(screen).toHavePathname('/');
  });

  it('saves a later date as a bill that is due once', async () => {
    const app = await openEditor();
    await enterAmountAndName('80', 'Dentist');
    await selectDate('Date', '2027-01-20');
    await press('Save');

    expect(await readDueDates(app.database)).toEqual(['2027-01-20']);
    expect(await readTransactions(app.database)).toEqual([]);
  });

  it('keeps "Already paid" as the person set it when the date changes', async () => {
    await openEditor();
    await press('Already paid', 'switch');
    await selectDate('Date', '2027-01-05');

    expect(
      screen.getByRole('switch', { name: 'Already paid' }),
    ).not.toBeChecked();
  });

  it('offers a reminder only while it is unpaid', async () => {
    await openEditor();
    expect(screen.queryByRole('switch', { name: 'Reminder' })).toBeNull();

    await press('Already paid', 'switch');
    expect(screen.getByRole('switch', { name: 'Reminder' })).toBeOnTheScreen();
  });

  it('saves income in the currency of the settings', async () => {
    const app = await openEditor('', { settings: { currency: 'JPY' } });
    await press('Income', 'radio');
    await enterAmountAndName('5000', 'Gift');
    await press('Save');

    expect(await readTransactions(app.database)).toMatchObject([
      { kind: 'income', currency: 'JPY', amountMinor: 5000 },
    ]);
  });
});

describe('a repeating bill', () => {
  it('takes an amount, a name and two taps', async () => {
    const app = await openEditor();
    await enterAmountAndName('45', 'Parking');
    await press('Monthly', 'radio');
    await press('Save');

    expect(await readDueDates(app.database, 2)).toEqual([
      '2027-01-10',
      '2027-02-10',
    ]);
  });

  it('previews its dates before it has a name or an amount', async () => {
    await openEditor('?repeat=monthly&date=2027-01-31');

    expect(
      screen.getByText('Jan 31, Feb 28, Mar 31, Apr 30…'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Last day of the month', 'Jan 31, Feb 28, Mar 31, Apr 30…'],
    ['Twice a month', 'Jan 15, Jan 31, Feb 15, Feb 28…'],
    ['A day of the week', 'Jan 15, Feb 19, Mar 19, Apr 16…'],
  ])('previews "%s" from Friday 15 January', async (pattern, expectedDates) => {
    await openEditor('?date=2027-01-15');
    await press('Custom', 'radio');
    await selectOption('Due on', pattern);

    expect(screen.getByText(expectedDates)).toBeOnTheScreen();
  });

  it('saves the 15th and the last day, on the Friday before a weekend', async () => {
    const app = await openEditor('?date=2027-01-15');
    await enterAmountAndName('2000', 'Pay');
    await press('Custom', 'radio');
    await selectOption('Due on', 'Twice a month');
    await selectOption('If it falls on a weekend', 'Friday before');
    await press('Save');

    expect(await readDueDates(app.database, 4)).toEqual([
      '2027-01-15',
      '2027-01-29',
      '2027-02-15',
      '2027-02-26',
    ]);
  });

  it('saves every 2 weeks, 3 times', async () => {
    const app = await openEditor();
    await enterAmountAndName('30', 'Lessons');
    await press('Custom', 'radio');
    await press('Weeks', 'radio');
    await enterText('Interval', '2');
    await selectOption('Ends', 'After a set number');
    await enterText('Number of payments', '3');
    await press('Save');

    expect(await readDueDates(app.database)).toEqual([
      '2027-01-10',
      '2027-01-24',
      '2027-02-07',
    ]);
  });

  it('includes the end date', async () => {
    const app = await openEditor('?repeat=monthly');
    await enterAmountAndName('30', 'Lessons');
    await selectOption('Ends', 'On a date');
    await selectDate('End date', '2028-01-10');
    await press('Save');

    expect((await readDueDates(app.database)).at(-1)).toBe('2028-01-10');
  });

  it('saves its options, with the reminder days of the settings', async () => {
    const app = await openEditor('?repeat=monthly&date=2027-01-20', {
      settings: { reminderDefaultDays: 3 },
    });
    await enterAmountAndName('96', 'Power');
    await press('Reminder', 'switch');
    await press('Autopay', 'switch');
    await press('Amount varies', 'switch');
    await press('Save');

    expect(await readSchedules(app.database)).toMatchObject([
      {
        reminderEnabled: true,
        reminderDaysBefore: 3,
        autopayStartDate: '2027-01-10',
        isAmountEstimated: true,
      },
    ]);
  });

  it('offers past payments when it starts in the past', async () => {
    await openEditor('?repeat=monthly&date=2026-07-10');
    await enterAmountAndName('96', 'Power');
    await press('Save');

    expect(getButton('Add 6 payments')).toBeOnTheScreen();
  });
});

describe('invalid input', () => {
  it.each([
    ['', 'Rent', 'Enter an amount'],
    ['1.234', 'Rent', 'Use at most 2 decimals'],
    ['10', '  ', 'Enter a name'],
    ['10', 'x'.repeat(61), 'Use at most 60 characters'],
  ])('refuses amount "%s" with name "%s"', async (amount, name, message) => {
    const app = await openEditor();
    await enterAmountAndName(amount, name);
    await press('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue(amount);
    expect(await readTransactions(app.database)).toEqual([]);
  });

  it('refuses a first due date after the end date, until either changes', async () => {
    const message = 'The end date can’t be before the first due date';
    await openEditor('?repeat=monthly');
    await enterAmountAndName('30', 'Lessons');
    await selectOption('Ends', 'On a date');
    await selectDate('End date', '2027-01-15', -12);
    await selectDate('First due', '2027-01-20');
    await press('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();

    await selectDate('First due', '2027-01-12');
    expect(screen.queryByText(message)).toBeNull();
  });

  it('shows an invalid count at its field', async () => {
    await openEditor('?repeat=monthly');
    await enterAmountAndName('30', 'Lessons');
    await selectOption('Ends', 'After a set number');
    await enterText('Number of payments', '0');
    await press('Save');

    expect(
      screen.getByText('Enter a whole number from 1 to 9999'),
    ).toBeOnTheScreen();
  });

  it('refuses two days that coincide in February', async () => {
    await openEditor('?date=2027-01-15');
    await enterAmountAndName('30', 'Lessons');
    await press('Custom', 'radio');
    await selectOption('Due on', 'Twice a month');
    await selectOption('First day', '30th');
    await press('Save');

    expect(screen.getByText(/the same day in February/)).toBeOnTheScreen();
  });

  it('ignores a malformed date in the link', async () => {
    await openEditor('?date=2027-02-30');

    expect(getButton('Date, Today')).toBeOnTheScreen();
  });
});

describe('the draft', () => {
  it('survives a failed save, and saves on the next try', async () => {
    const app = await openEditor();
    await enterAmountAndName('12', 'Lunch');
    app.sqlFaults.writeError = DISK_FULL_ERROR;
    await press('Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

    app.sqlFaults.writeError = null;
    await press('Save');
    expect(await readTransactions(app.database)).toMatchObject([
      { name: 'Lunch' },
    ]);
  });

  it('is saved once by a double tap, and removed by Undo', async () => {
    const app = await openEditor();
    await enterAmountAndName('12', 'Lunch');
    const saveButton = getButton('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect(await readTransactions(app.database)).toHaveLength(1);

    await press('Undo');
    expect(await readTransactions(app.database)).toEqual([]);
  });

  it('is kept when the person declines to discard it', async () => {
    const app = await openEditor();
    await enterText('Name', 'Lunch');
    await press('Close');
    await app.answerDialog('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Lunch');
  });

  it('closes without a question while it is blank', async () => {
    await openEditor();
    await press('Close');

    expect(screen).toHavePathname('/');
  });

  it('survives a write from elsewhere', async () => {
    const app = await openEditor();
    await enterAmountAndName('12', 'Lunch');
    await runAndFlush(() => addTransaction(app.database, { name: 'Lunch' }));

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
  });
});
