import { press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import {
  getButton,
  listButtonLabels,
  runRowAction,
} from '../../support/row-queries';
import { addBill, readTransactions, TODAY } from '../../support/test-database';

function renderBill(fields, url = '/') {
  return renderApp({
    url,
    seed: (database) => addBill(database, { amountMinor: 4000, ...fields }),
  });
}

it.each([
  [{ startDate: TODAY }, 'Rent, Today, $40.00'],
  [{ startDate: '2027-01-13' }, 'Rent, Wed, Jan 13, $40.00'],
  [{ startDate: '2027-01-08' }, 'Rent, 2 days overdue, $40.00'],
  [{ startDate: '2026-11-20' }, 'Rent, Overdue since Nov 20, 2026, $40.00'],
  [{ startDate: TODAY, occurrenceCount: 8 }, 'Rent, Today · 1 of 8, $40.00'],
  [{ startDate: TODAY, occurrenceCount: 1 }, 'Rent, Today, $40.00'],
  [{ startDate: TODAY, isAmountEstimated: true }, 'Rent, Today, ~$40.00'],
  [{ startDate: TODAY, kind: 'income' }, 'Rent, Today · Expected, +$40.00'],
  [
    { startDate: '2027-01-11', autopayStartDate: TODAY },
    'Rent, Tomorrow · Autopay, $40.00',
  ],
  [
    { startDate: '2027-01-11', autopayStartDate: TODAY, kind: 'income' },
    'Rent, Tomorrow · Automatic, +$40.00',
  ],
  [
    { startDate: '2027-01-09', autopayStartDate: TODAY },
    'Rent, 1 day overdue, $40.00',
  ],
])('describes %j as "%s"', async (fields, expectedLabel) => {
  await renderBill(fields);

  expect(listButtonLabels(/^Rent/)).toContain(expectedLabel);
});

describe('swipe actions', () => {
  it('pays an overdue occurrence on its due date', async () => {
    const app = await renderBill({ startDate: '2027-01-08' });

    await runRowAction(/^Rent, 2 days overdue/, 'Mark paid');

    expect(await readTransactions(app.database)).toMatchObject([
      { date: '2027-01-08', amountMinor: 4000 },
    ]);
  });

  it.each(['Mark paid', 'Skip'])('undoes %s', async (actionName) => {
    await renderBill({ startDate: TODAY });
    await runRowAction(/^Rent, Today/, actionName);

    await press('Undo');

    expect(getButton('Rent, Today, $40.00')).toBeOnTheScreen();
  });

  it('restores a skipped occurrence', async () => {
    await renderBill({ startDate: TODAY }, '/timeline');
    await runRowAction(/^Rent, Due/, 'Skip');

    await runRowAction(/^Rent, Skipped/, 'Undo skip');

    expect(getButton('Rent, Due, $40.00')).toBeOnTheScreen();
  });
});
