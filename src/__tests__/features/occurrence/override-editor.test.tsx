import { screen } from '@testing-library/react-native';
import { enterText, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import {
  addBill,
  addPlan,
  payOccurrence,
  readUnpaid,
} from '../../support/test-database';

const ID = 'schedule-1';
const FIELDS = { id: ID, name: 'Rent', startDate: '2027-01-20' };

async function openEditor(rowName) {
  await press(rowName);
  await press('Change this one');
}

async function renderEditor(addSchedule = addBill) {
  const app = await renderApp({
    seed: (database) => addSchedule(database, FIELDS),
  });
  await openEditor(/^Rent, Wed, Jan 20/);
  return app;
}

it('changes the amount of one occurrence', async () => {
  const app = await renderEditor();
  await enterText('Amount', '900');

  await press('Save');

  expect(await readUnpaid(app.database, ID, 2)).toEqual([
    ['2027-01-20', 90_000],
    ['2027-02-20', 120_000],
  ]);
});

it('moves one occurrence', async () => {
  const app = await renderEditor();
  await press(/^Date/);
  await press(/^Monday, January 25/);

  await press('Save');

  expect(await readUnpaid(app.database, ID, 2)).toEqual([
    ['2027-01-25', 120_000],
    ['2027-02-20', 120_000],
  ]);
});

it('returns to the screen that opened the sheet', async () => {
  await renderEditor();
  await enterText('Amount', '900');

  await press('Save');

  expect(screen).toHavePathname('/');
});

it('resets a changed occurrence to its scheduled values', async () => {
  const app = await renderEditor();
  await enterText('Amount', '900');
  await press('Save');
  await openEditor(/^Rent, Wed, Jan 20/);

  await press('Reset to scheduled');
  await press('Save');

  expect(await readUnpaid(app.database, ID, 1)).toEqual([
    ['2027-01-20', 120_000],
  ]);
});

it('starts at the amount that was typed in the sheet', async () => {
  await renderApp({ seed: (database) => addBill(database, FIELDS) });
  await press(/^Rent, Wed, Jan 20/);
  await enterText('Amount paid', '900');

  await press('Change this one');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('900');
});

it('says what a new amount does to a plan', async () => {
  await renderEditor(addPlan);

  await enterText('Amount', '50');

  expect(
    screen.getByText('The last payment becomes $16.67.'),
  ).toBeOnTheScreen();
});

it('shows an invalid amount at its field', async () => {
  await renderEditor();
  await enterText('Amount', '');

  await press('Save');

  expect(screen.getByText(/Enter an amount/)).toBeOnTheScreen();
});

it('does not change a paid occurrence', async () => {
  await renderApp({
    url: `/edit/occurrence?scheduleId=${ID}&occurrenceDate=2027-01-20`,
    seed: async (database) =>
      payOccurrence(database, await addBill(database, FIELDS), '2027-01-20'),
  });

  expect(screen.getByText('No longer due')).toBeOnTheScreen();
});
