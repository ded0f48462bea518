import { screen } from 'expo-router/testing-library';
import {
  enterAmountAndName,
  readSchedules,
  selectDate,
} from '../support/entry-editor';
import { enterText, press } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { getButton } from '../support/row-queries';
import { readTransactions } from '../support/test-database';

it('acceptance check 2: monthly rent from 31 January falls on the last day of February, then 31 March', async () => {
  const app = await renderApp();
  await press('Add bill');
  await enterAmountAndName('1200.00', 'Rent');
  await selectDate('First due', '2027-01-31');
  await press('Save');
  await app.openUrl('/timeline');

  for (const day of ['Sun, Jan 31', 'Sun, Feb 28', 'Wed, Mar 31']) {
    expect(screen.getByText(new RegExp(day))).toBeOnTheScreen();
    expect(getButton(/^Rent.*\$1,200\.00/)).toBeOnTheScreen();
    await press('Next month');
  }
});

describe('"Convert to installment plan"', () => {
  async function convertLaptop() {
    const app = await renderApp();
    await app.openUrl('/edit/entry');
    await enterAmountAndName('900', 'Laptop');
    await press(/^Category,/);
    await press(/^Electronics/, 'radio');
    await press('Convert to installment plan');
    return app;
  }

  it('acceptance check 8: the plan opens with the name, the category and the total', async () => {
    await convertLaptop();

    expect(screen).toHavePathname('/edit/plan');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Laptop');
    expect(screen.getByLabelText('Total amount')).toHaveDisplayValue('900');
    expect(getButton('Category, Shopping › Electronics')).toBeOnTheScreen();
  });

  it('carries punctuation in the name', async () => {
    const name = 'TV & stand (0% APR) #2?';
    await renderApp({ url: '/edit/entry' });
    await enterText('Name', name);
    await press('Convert to installment plan');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
  });

  it('saves only the plan, and closes both editors', async () => {
    const app = await convertLaptop();
    await enterText('Number of payments', '3');
    await press('Save plan');

    expect(await readSchedules(app.database)).toMatchObject([
      { type: 'installment', totalMinor: 90_000 },
    ]);
    expect(await readTransactions(app.database)).toEqual([]);
    expect(screen).toHavePathname('/');
  });

  it('returns to the draft when the plan is cancelled', async () => {
    const app = await convertLaptop();
    app.services.dialogs.queueAnswers('Discard');
    await press('Close');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('900');
  });
});

it('acceptance check 12: with notifications denied, a reminder warns and the bill still saves', async () => {
  const app = await renderApp({
    seed: (_, { services }) => {
      services.notifications.permission = 'denied';
    },
  });
  await press('Add bill');
  await enterAmountAndName('45', 'Phone');
  await press('Reminder', 'switch');
  expect(
    screen.getByText('Notifications off — open Settings'),
  ).toBeOnTheScreen();

  await press('Save');
  expect(await readSchedules(app.database)).toMatchObject([
    { name: 'Phone', reminderEnabled: true },
  ]);
});
