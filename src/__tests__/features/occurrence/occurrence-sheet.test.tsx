import { fireEvent, screen } from '@testing-library/react-native';
import { DISK_FULL_ERROR } from '../../../../dev/sql-faults';
import { skipOccurrence } from '../../../db/occurrences';
import { enterText, flushUpdates, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { getButton, queryButton } from '../../support/row-queries';
import {
  addBill,
  addPlan,
  payOccurrence,
  readTransactions,
  readUnpaid,
  TODAY,
} from '../../support/test-database';

const ID = 'schedule-1';

function renderSheet(occurrenceDate, seed) {
  const url = `/sheet/occurrence?scheduleId=${ID}&occurrenceDate=${occurrenceDate}`;
  return renderApp({ url, seed });
}

/** Opens the first occurrence of a monthly bill of 1,200.00. `prepare` runs after the bill is saved. */
function renderBillSheet({
  startDate = '2027-01-08',
  prepare,
  ...fields
} = {}) {
  return renderSheet(startDate, async (database) => {
    await addBill(database, { id: ID, startDate, ...fields });
    await prepare?.(database);
  });
}

/** Opens the first payment of 100.00 over 3. */
function renderPlanSheet() {
  return renderSheet('2027-01-20', (database) => addPlan(database, { id: ID }));
}

async function readUnpaidAmounts({ database }) {
  return (await readUnpaid(database, ID)).map(([, amountMinor]) => amountMinor);
}

describe('Mark paid', () => {
  it.each([
    ['an overdue bill on its due date', '2027-01-08', '2027-01-08'],
    ['a coming bill today', '2027-01-20', TODAY],
  ])('records %s', async (_, startDate, date) => {
    const app = await renderBillSheet({ startDate });

    await press('Mark paid');

    expect(await readTransactions(app.database)).toMatchObject([
      { date, occurrenceDate: startDate, amountMinor: 120_000 },
    ]);
  });

  it('records the typed amount and the date of a chip', async () => {
    const app = await renderBillSheet();
    await enterText('Amount paid', '1250,5');
    await press('Today', 'radio');

    await press('Mark paid');

    expect(await readTransactions(app.database)).toMatchObject([
      { date: TODAY, amountMinor: 125_050 },
    ]);
  });

  it('records the date from the picker', async () => {
    const app = await renderBillSheet();
    await press('Other day');
    await press(/^Monday, January 4/);

    await press('Mark paid');

    expect(await readTransactions(app.database)).toMatchObject([
      { date: '2027-01-04' },
    ]);
  });

  it('closes with a haptic and a toast', async () => {
    const { services } = await renderBillSheet();

    await press('Mark paid');

    expect(screen).toHavePathname('/');
    expect(services.haptics.playedFeedback).toEqual(['success']);
    expect(screen.getByText('Rent marked paid')).toBeOnTheScreen();
  });

  it('can be undone after a double tap', async () => {
    const app = await renderBillSheet();
    const button = getButton('Mark paid');
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    await press('Undo');

    expect(await readTransactions(app.database)).toEqual([]);
  });

  it('shows an invalid amount at its field', async () => {
    await renderBillSheet();
    await enterText('Amount paid', '12.345');

    await press('Mark paid');

    expect(screen.getByText(/decimal/)).toBeOnTheScreen();
  });

  it('keeps the typed amount when the write fails', async () => {
    const app = await renderBillSheet();
    await enterText('Amount paid', '1300');
    app.sqlFaults.writeError = DISK_FULL_ERROR;

    await press('Mark paid');

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('1300');
  });

  it('asks before a typed amount is discarded', async () => {
    const app = await renderBillSheet();
    await enterText('Amount paid', '1300');

    await press('Close');
    await app.answerDialog('Keep editing');

    expect(screen).toHavePathname('/sheet/occurrence');
  });

  it('is "Mark received" for income', async () => {
    await renderBillSheet({ name: 'Salary', kind: 'income' });

    await press('Mark received');

    expect(screen.getByText('Salary marked received')).toBeOnTheScreen();
  });

  it('shows the previous payment', async () => {
    await renderSheet('2027-01-08', async (database) => {
      await addBill(database, { id: ID, startDate: '2026-12-08' });
      await payOccurrence(database, ID, '2026-12-08', { amountMinor: 9135 });
    });

    expect(screen.getByText('Last time $91.35')).toBeOnTheScreen();
  });
});

describe('a different amount', () => {
  it('leaves the rest of a bill due when "Still owe the rest" is on', async () => {
    await renderBillSheet();
    await enterText('Amount paid', '1000');
    await press('Still owe the rest', 'switch');

    await press('Mark paid');

    expect(getButton('Rent (rest), Today, $200.00')).toBeOnTheScreen();
  });

  it('settles a bill in full by default', async () => {
    await renderBillSheet();
    await enterText('Amount paid', '1000');

    await press('Mark paid');

    expect(getButton('Still due, $0.00')).toBeOnTheScreen();
  });

  it('offers nothing when a bill is overpaid', async () => {
    await renderBillSheet();

    await enterText('Amount paid', '1300');

    expect(screen.queryByRole('switch')).toBeNull();
  });

  it.each([
    ['50', 'The last payment becomes $16.67.', [3333, 1667]],
    ['20', 'The last payment becomes $46.67.', [3333, 4667]],
    ['80', '1 payment fewer. The last payment becomes $20.00.', [2000]],
    ['100', '2 payments fewer.', []],
    ['110', '2 payments fewer. The total becomes $110.00.', []],
  ])('adjusts a plan paid %s as it says', async (text, effect, amounts) => {
    const app = await renderPlanSheet();
    await enterText('Amount paid', text);
    expect(screen.getByText(effect)).toBeOnTheScreen();

    await press('Mark paid');

    expect(await readUnpaidAmounts(app)).toEqual(amounts);
  });

  it('says that underpaying the last payment adds one', async () => {
    await renderSheet('2027-03-20', (database) =>
      addPlan(database, { id: ID }, { paidCount: 2 }),
    );

    await enterText('Amount paid', '30');

    expect(
      screen.getByText('A last payment of $3.34 is added.'),
    ).toBeOnTheScreen();
  });

  it('leaves a plan unchanged when the adjustment is declined', async () => {
    const app = await renderPlanSheet();
    await enterText('Amount paid', '50');
    await press('Adjust the plan', 'switch');

    await press('Mark paid');

    expect(await readUnpaidAmounts(app)).toEqual([3333, 3334]);
  });
});

describe('other actions and states', () => {
  const payBill = (database) => payOccurrence(database, ID, '2027-01-08');

  it('skips the occurrence', async () => {
    await renderBillSheet();

    await press('Skip');

    expect(getButton('Still due, $0.00')).toBeOnTheScreen();
  });

  it('undoes a skip', async () => {
    const key = { scheduleId: ID, occurrenceDate: '2027-01-08' };
    await renderBillSheet({
      prepare: (database) => skipOccurrence(database, key, TODAY),
    });

    await press('Undo skip');

    expect(getButton('Still due, $1,200.00')).toBeOnTheScreen();
  });

  it('opens the schedule', async () => {
    await renderBillSheet();

    await press('View bill');

    expect(screen).toHavePathname(`/schedule/${ID}`);
  });

  it('does not offer Mark paid for a paid occurrence', async () => {
    await renderBillSheet({ prepare: payBill });

    expect(screen.getByText('Already paid')).toBeOnTheScreen();
    expect(queryButton('Mark paid')).toBeNull();
  });

  it('marks a paid occurrence unpaid', async () => {
    await renderBillSheet({ prepare: payBill });

    await press('Mark unpaid');

    expect(getButton('Still due, $1,200.00')).toBeOnTheScreen();
  });

  it.each(['2027-01-09', '2027-02-30', ''])(
    'explains a link to the date "%s", which is no occurrence',
    async (occurrenceDate) => {
      await renderSheet(occurrenceDate, (database) =>
        addBill(database, { id: ID }),
      );

      expect(screen.getByText('No longer due')).toBeOnTheScreen();
    },
  );
});
