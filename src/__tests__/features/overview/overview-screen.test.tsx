import { fireEvent, screen } from '@testing-library/react-native';
import { IO_ERROR } from '../../../../dev/sql-faults';
import { pauseSchedule } from '../../../db/schedules';
import { darkColors, lightColors } from '../../../theme';
import { flushUpdates, press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import {
  getButton,
  listButtonLabels,
  queryButton,
  runRowAction,
} from '../../support/row-queries';
import {
  addBill,
  addPlan,
  addTransaction,
  payOccurrence,
  TODAY,
} from '../../support/test-database';

const SALARY = {
  name: 'Salary',
  kind: 'income',
  amountMinor: 215_000,
  startDate: '2027-01-15',
};

async function seedHousehold(database) {
  await addBill(database, { startDate: '2027-01-08' });
  await addBill(database, SALARY);
  await addPlan(database);
  await addTransaction(database);
}

describe('headline figures', () => {
  const month = { from: '2027-01-01', to: '2027-01-31', currency: 'USD' };

  it.each([
    ['Still due, $1,233.33', { kind: 'expense', segment: 'projected' }],
    ['$84.20', { kind: 'expense' }],
    ['$2,150.00', { kind: 'income' }],
    [
      '$1,200.00 due before payday, Jan 15',
      {
        kind: 'expense',
        segment: 'projected',
        from: '2027-01-08',
        to: '2027-01-14',
      },
    ],
  ])('opens the rows behind %s', async (name, parameters) => {
    await renderApp({ seed: seedHousehold });

    await press(name);

    expect(screen).toHavePathname('/transactions');
    expect(screen.getSearchParams()).toMatchObject({ ...month, ...parameters });
  });

  it('asks which currency to open when a figure has several', async () => {
    const app = await renderApp({
      seed: async (database) => {
        await addBill(database);
        await addBill(database, { currency: 'EUR', amountMinor: 500 });
      },
    });

    await press('Still due, $1,200.00, €5.00');
    await app.answerDialog('Euro');

    expect(screen.getSearchParams()).toMatchObject({ currency: 'EUR' });
  });

  it('says when nothing is due before payday', async () => {
    await renderApp({ seed: (database) => addBill(database, SALARY) });

    expect(
      screen.getByText('Nothing due before payday, Jan 15'),
    ).toBeOnTheScreen();
  });

  it('says when the whole month is paid', async () => {
    await renderApp({
      seed: async (database) =>
        payOccurrence(database, await addBill(database), '2027-01-01'),
    });

    expect(screen.getByText('All paid for this month')).toBeOnTheScreen();
  });
});

describe('header buttons', () => {
  it('removes every amount from text and labels when the eye is pressed', async () => {
    await renderApp({ seed: seedHousehold });

    await press('Hide amounts');

    expect(screen.queryAllByText(/\$/)).toEqual([]);
    expect(screen.queryAllByLabelText(/\$/)).toEqual([]);
  });

  it('shows amounts again', async () => {
    await renderApp({
      seed: seedHousehold,
      settings: { isAmountMasked: true },
    });

    await press('Show amounts');

    expect(getButton('Still due, $1,233.33')).toBeOnTheScreen();
  });

  it('opens the Entry Editor from "+"', async () => {
    await renderApp();

    await press('Add entry');

    expect(screen).toHavePathname('/edit/entry');
  });

  it.each(['longPress', 'accessibilityAction'])(
    'opens Quick Entry on %s of "+"',
    async (eventName) => {
      await renderApp();

      fireEvent(getButton('Add entry'), eventName);
      await flushUpdates();

      expect(screen).toHavePathname('/quick-entry');
    },
  );
});

describe('late rows', () => {
  it('opens past payments from a backlog', async () => {
    await renderApp({
      seed: (database) => addBill(database, { startDate: '2026-08-01' }),
    });

    await press('Rent, 6 overdue since Aug 1, 2026, $7,200.00');

    expect(screen).toHavePathname('/edit/past-payments');
  });

  it('shows an overdue bill in red', async () => {
    await renderApp({ seed: (database) => addBill(database) });

    expect(screen.getByText('9 days overdue')).toHaveStyle({
      color: lightColors.danger,
    });
  });

  it('shows late income as expected, not in red', async () => {
    await renderApp({
      settings: { theme: 'dark' },
      seed: (database) =>
        addBill(database, { ...SALARY, startDate: '2027-01-08' }),
    });

    expect(screen.getByText('Fri, Jan 8 · Expected')).toHaveStyle({
      color: darkColors.textSecondary,
    });
  });
});

describe('marking paid', () => {
  it('moves the amount from still due to paid', async () => {
    await renderApp({ seed: (database) => addBill(database) });

    await runRowAction(/^Rent, 9 days overdue/, 'Mark paid');

    expect(getButton('Still due, $0.00')).toBeOnTheScreen();
    expect(getButton('Paid')).toHaveTextContent(/\$1,200\.00/);
  });

  it('does not remount the screen', async () => {
    await renderApp({ seed: seedHousehold });
    const summary = getButton('Still due, $1,233.33');

    await press(/^Rent, 2 days overdue/);
    await press('Mark paid');

    expect(getButton('Still due, $33.33') === summary).toBe(true);
  });

  it('keeps the content while the next read is pending', async () => {
    const app = await renderApp({ seed: seedHousehold });

    await runAndFlush(async () => {
      await addTransaction(app.database);
      app.sqlFaults.readDelayMilliseconds = 60_000;
    });

    expect(getButton('Paid')).toHaveTextContent(/\$84\.20/);
  });
});

describe('states', () => {
  it('preselects monthly from "Add bill"', async () => {
    await renderApp();

    await press('Add bill');

    expect(screen).toHavePathnameWithParams('/edit/entry?repeat=monthly');
  });

  it('offers to find bills when there are only transactions', async () => {
    await renderApp({ seed: (database) => addTransaction(database) });

    await press('Find my bills');

    expect(screen).toHavePathname('/find-bills');
  });

  it('points to All bills when every schedule is paused', async () => {
    await renderApp({
      seed: async (database) => {
        const id = await addBill(database, { startDate: '2027-02-01' });
        await pauseSchedule(database, id, { from: TODAY, until: null });
      },
    });

    expect(
      screen.getByText('Paused and finished bills are in All bills.'),
    ).toBeOnTheScreen();
  });

  it('recovers from a failed read on retry', async () => {
    const app = await renderApp({ seed: seedHousehold });
    app.sqlFaults.readError = IO_ERROR;
    await app.resumeAt('2027-01-11T08:00');
    expect(queryButton(/^Still due/)).toBeNull();
    app.sqlFaults.readError = null;

    await press('Try again');

    expect(getButton('Still due, $1,233.33')).toBeOnTheScreen();
  });

  it('mounts only the visible rows of 200 overdue bills', async () => {
    await renderApp({
      seed: async (database) => {
        for (let index = 0; index < 200; index += 1) await addBill(database);
      },
    });

    expect(listButtonLabels(/^Rent/).length).toBeLessThan(60);
  });
});
