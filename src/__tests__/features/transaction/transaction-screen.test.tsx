import { screen } from '@testing-library/react-native';
import { IO_ERROR } from '../../../../dev/sql-faults';
import { deleteSchedule } from '../../../db/schedules';
import { getDefaultCategoryId } from '../../../lib/default-categories';
import { derivePaymentId, deriveScheduleId } from '../../../lib/record-ids';
import { enterText, press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { getButton, queryButton } from '../../support/row-queries';
import {
  addBill,
  addPlan,
  addTransaction,
  payOccurrence,
  readTransactions,
} from '../../support/test-database';

const ID = 'transaction-1';
const SCHEDULE_ID = 'schedule-1';

function renderUnlinked() {
  return renderApp({
    url: `/transaction/${ID}`,
    seed: (database) =>
      addTransaction(database, {
        id: ID,
        name: 'Market',
        note: 'For the party',
        categoryId: getDefaultCategoryId('groceries'),
      }),
  });
}

function renderLinked(prepare) {
  return renderApp({
    url: `/transaction/${derivePaymentId(SCHEDULE_ID, '2027-01-01')}`,
    seed: async (database) => {
      await addBill(database, { id: SCHEDULE_ID });
      await payOccurrence(database, SCHEDULE_ID, '2027-01-01');
      await prepare?.(database);
    },
  });
}

describe('an unlinked transaction', () => {
  it('shows every field', async () => {
    await renderUnlinked();

    for (const text of [
      'Market',
      '$84.20',
      'Sun, Jan 10',
      'Food › Groceries',
      'Expense',
      'US Dollar',
      'For the party',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows an edit once it is saved', async () => {
    await renderUnlinked();
    await press('Edit');
    await enterText('Name', 'Bakery');

    await press('Save');

    expect(screen.getByRole('heading', { name: 'Bakery' })).toBeOnTheScreen();
  });

  it.each([
    ['Make it recurring', '/edit/entry'],
    ['Convert to installment plan', '/edit/plan'],
  ])('opens "%s" at %s', async (name, pathname) => {
    await renderUnlinked();

    await press(name);

    expect(screen).toHavePathname(pathname);
    expect(screen.getSearchParams()).toMatchObject({
      convertedTransactionId: ID,
    });
  });

  it('shows the plan that replaced it', async () => {
    const app = await renderUnlinked();

    await runAndFlush(() =>
      addPlan(app.database, {}, { convertedTransactionId: ID }),
    );

    expect(screen).toHavePathname(`/schedule/${deriveScheduleId(ID)}`);
  });

  it('leads to its bill after "Make it recurring"', async () => {
    await renderUnlinked();
    await press('Make it recurring');

    await press('Save');

    expect(screen).toHavePathname(`/schedule/${deriveScheduleId(ID)}`);
  });

  it('closes when it is deleted', async () => {
    await renderUnlinked();

    await press('Delete');

    expect(screen.getByText('No bills yet')).toBeOnTheScreen();
  });

  it('comes back on Undo', async () => {
    const app = await renderUnlinked();
    await press('Delete');

    await press('Undo');

    expect(await readTransactions(app.database)).toMatchObject([{ id: ID }]);
  });

  it('stays open when the delete fails', async () => {
    const app = await renderUnlinked();
    app.sqlFaults.writeError = IO_ERROR;

    await press('Delete');

    expect(screen.getByText(/^Couldn’t delete/)).toBeOnTheScreen();
    expect(screen).toHavePathname(`/transaction/${ID}`);
  });
});

describe('a payment of a schedule', () => {
  it('links to its schedule', async () => {
    await renderLinked();

    await press(/^View bill, Rent/);

    expect(screen).toHavePathname(`/schedule/${SCHEDULE_ID}`);
  });

  it('offers no conversion', async () => {
    await renderLinked();

    expect(queryButton('Make it recurring')).toBeNull();
  });

  it('makes its occurrence unpaid when it is deleted', async () => {
    await renderLinked();

    await press('Delete and mark unpaid');

    expect(getButton(/^Rent, 9 days overdue/)).toBeOnTheScreen();
  });

  it('reads as unlinked when its schedule is deleted', async () => {
    await renderLinked((database) =>
      deleteSchedule(database, SCHEDULE_ID, { keepPayments: true }),
    );

    expect(queryButton(/^View bill/)).toBeNull();
    expect(getButton('Make it recurring')).toBeOnTheScreen();
  });
});

it('leads back from a link to a missing transaction', async () => {
  await renderApp({ url: '/transaction/unknown' });

  await press('Go back');

  expect(screen).toHavePathname('/');
});
