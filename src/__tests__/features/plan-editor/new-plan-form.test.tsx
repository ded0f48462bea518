import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { DISK_FULL_ERROR } from '../../../../dev/sql-faults';
import { getDefaultCategoryId } from '../../../lib/default-categories';
import { getPlanEditorRoute, getTransactionRoute } from '../../../lib/routes';
import { enterText, press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import {
  addPlan,
  addTransaction,
  readLedger,
  readTransactions,
  readUnpaid,
} from '../../support/test-database';

const HEADPHONES = {
  name: 'Headphones',
  amountText: '100',
  date: '2027-01-20',
};
const DRAFT_ID = '0b8f6a52-7c1d-4e3a-9f20-5d4c3b2a1908';

async function openEditor(parameters = HEADPHONES, options = {}) {
  const app = await renderApp(options);
  await app.openUrl(getPlanEditorRoute(parameters));
  return app;
}

function readLedgers(app) {
  return app.database.read((session) => session.listLedgers());
}

async function readOnlyPlan(app) {
  const ledgers = await readLedgers(app);
  expect(ledgers).toHaveLength(1);
  return ledgers[0].schedule;
}

it('saves a plan with its details and closes', async () => {
  const app = await openEditor({});
  await enterText('Total amount', '100');
  await enterText('Name', ' Headphones ');
  await enterText('Note', 'Birthday');
  await press('Autopay', 'switch');

  await press('Save plan');

  expect(screen).toHavePathname('/');
  expect(await readOnlyPlan(app)).toMatchObject({
    name: 'Headphones',
    note: 'Birthday',
    autopayStartDate: '2027-01-10',
    installmentAmountsMinor: [3333, 3333, 3334],
  });
});

it('dates payments already made on their due dates, at most today', async () => {
  const app = await openEditor({ ...HEADPHONES, date: '2026-12-20' });

  await enterText('Payments already made', '2');
  await press('Save plan');

  const transactions = await readTransactions(app.database);
  expect(transactions.map(({ date }) => date)).toEqual([
    '2026-12-20',
    '2027-01-10',
  ]);
});

it('offers past payments when past dates are left unpaid', async () => {
  await openEditor({ ...HEADPHONES, date: '2026-11-20' });

  await press('Save plan');

  expect(screen.getByRole('button', { name: 'Add 2 payments' })).toBeVisible();
});

it('has a preset for 4 payments every 2 weeks', async () => {
  const app = await openEditor();

  await press('Pay in 4', 'radio');
  await press('Save plan');

  const { id } = await readOnlyPlan(app);
  expect(await readUnpaid(app.database, id)).toEqual([
    ['2027-01-20', 2500],
    ['2027-02-03', 2500],
    ['2027-02-17', 2500],
    ['2027-03-03', 2500],
  ]);
});

it('selects the preset that the terms match', async () => {
  await openEditor();

  await enterText('Number of payments', '12');

  expect(screen.getByRole('radio', { name: '12 months' })).toBeChecked();
});

it('previews a long plan by its first and last payments, and lists all on request', async () => {
  await openEditor();
  await enterText('Number of payments', '360');
  expect(screen.getByText('Wed, Dec 20, 2056')).toBeVisible();
  expect(screen.queryByText('Tue, Apr 20')).toBeNull();

  await press('All 360 payments');

  expect(screen.getByText('Tue, Apr 20')).toBeVisible();
});

it('shows each error at its field and saves nothing', async () => {
  const app = await openEditor({});
  await enterText('Number of payments', '361');

  await press('Save plan');

  for (const message of [
    'Enter an amount',
    'Enter a name',
    'Enter a whole number from 2 to 360',
  ]) {
    expect(screen.getByText(message)).toBeVisible();
  }
  expect(await readLedgers(app)).toEqual([]);
});

it('clears an error that another field resolves', async () => {
  await openEditor();
  await enterText('Payments already made', '3');
  await press('Save plan');
  expect(screen.getByText(/^Enter at most 2/)).toBeVisible();

  await enterText('Number of payments', '4');

  expect(screen.queryByText(/^Enter at most/)).toBeNull();
});

it('keeps the form when the save fails', async () => {
  const app = await openEditor();
  app.sqlFaults.writeError = DISK_FULL_ERROR;

  await press('Save plan');

  expect(screen.getByText(/storage is full/)).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Headphones');
});

it('asks before discarding typed text', async () => {
  const app = await openEditor();
  await enterText('Name', 'Speakers');

  await runAndFlush(() => router.back());

  expect(app.services.dialogs.getLastDialog().title).toBe('Discard changes?');
});

it('ignores invalid parameters of a link', async () => {
  await openEditor({ currency: 'XXY', date: '2027-02-30', kind: 'gift' });

  expect(screen.getByText('Total in USD')).toBeVisible();
  expect(
    screen.getByRole('button', { name: 'First due date, Today' }),
  ).toBeVisible();
});

describe('draftId', () => {
  it('becomes the id of the plan', async () => {
    const app = await openEditor({ ...HEADPHONES, draftId: DRAFT_ID });

    await press('Save plan');

    expect((await readOnlyPlan(app)).id).toBe(DRAFT_ID);
  });

  it('never overwrites a schedule', async () => {
    const app = await openEditor(
      { ...HEADPHONES, draftId: DRAFT_ID },
      { seed: (database) => addPlan(database, { id: DRAFT_ID, name: 'Sofa' }) },
    );

    await press('Save plan');

    expect((await readLedger(app.database, DRAFT_ID)).schedule.name).toBe(
      'Sofa',
    );
  });
});

describe('a loan', () => {
  it('is entered the way a statement shows it', async () => {
    await openEditor({ name: 'Car loan', date: '2027-01-15' });

    await press('Loan');
    await enterText('Payment amount', '412.37');
    await enterText('Number of payments', '60');
    await enterText('Payments already made', '14');

    for (const text of ['$5,773.18', '$18,969.02', 'Tue, Oct 15, 2030']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('gets its payment and interest from a price, a down payment and a rate', async () => {
    const app = await openEditor({ name: 'Car', amountText: '22000' });

    await press('Loan');
    await enterText('Down payment', '2000');
    await enterText(/^Yearly interest rate/, '6');
    await enterText('Number of payments', '60');
    expect(screen.getByText('$386.66 a month')).toBeVisible();
    expect(screen.getByText('$3,199.60')).toBeVisible();
    await press('Save plan');

    expect(await readOnlyPlan(app)).toMatchObject({
      totalMinor: 2_319_960,
      annualRateBasisPoints: 600,
      principalMinor: 2_000_000,
    });
    expect(await readTransactions(app.database)).toMatchObject([
      { role: 'downPayment', amountMinor: 200_000 },
    ]);
  });
});

describe('converting a saved transaction', () => {
  async function convertLaptop() {
    let id;
    const app = await renderApp({
      seed: async (database) => {
        id = await addTransaction(database, {
          name: 'Laptop',
          amountMinor: 90_000,
        });
      },
    });
    await app.openUrl(getTransactionRoute(id));
    await press('Convert to installment plan');
    await press('Save plan');
    return app;
  }

  it('replaces it, so its amount is counted once', async () => {
    const app = await convertLaptop();

    expect(await readOnlyPlan(app)).toMatchObject({
      name: 'Laptop',
      totalMinor: 90_000,
    });
    expect(await readTransactions(app.database)).toEqual([]);
  });

  it('shows the plan instead of the transaction', async () => {
    await convertLaptop();
    expect(screen).toHaveSegments(['schedule', '[id]']);

    await runAndFlush(() => router.back());

    expect(screen).toHavePathname('/');
  });

  it('has nothing to convert once it is deleted', async () => {
    await openEditor({ convertedTransactionId: 'missing' });

    expect(screen.getByText('Nothing to convert')).toBeVisible();
  });
});

it.each([
  ['the loan category by default', HEADPHONES, 'Category, Loans and cards'],
  [
    'the category that it was opened with',
    { ...HEADPHONES, categoryId: getDefaultCategoryId('shopping') },
    'Category, Shopping',
  ],
])('gives a loan %s', async (_, parameters, expectedLabel) => {
  await openEditor(parameters);
  await press('Loan');

  expect(screen.getByLabelText(expectedLabel)).toBeVisible();
});
