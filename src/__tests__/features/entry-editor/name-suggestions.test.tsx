import { screen } from 'expo-router/testing-library';
import { getDefaultCategoryId } from '../../../lib/default-categories';
import { readSchedules } from '../../support/entry-editor';
import { enterText, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { getButton } from '../../support/row-queries';
import { addTransaction } from '../../support/test-database';

function openEditor(settings) {
  return renderApp({
    url: '/edit/entry',
    settings,
    seed: (database) =>
      addTransaction(database, {
        name: 'Café Nero',
        amountMinor: 420,
        categoryId: getDefaultCategoryId('eatingOut'),
      }),
  });
}

it('starts a monthly bill from a common one', async () => {
  const app = await openEditor();
  await enterText('Amount', '1200');
  await press('Rent, monthly');
  await press('Save');

  expect(await readSchedules(app.database)).toMatchObject([
    {
      name: 'Rent',
      categoryId: getDefaultCategoryId('rent'),
      intervalUnit: 'month',
      occurrenceCount: null,
    },
  ]);
});

it('takes the category of an earlier entry with the same name', async () => {
  await openEditor();
  await enterText('Name', 'cafe nero');

  expect(getButton('Category, Food › Eating out')).toBeOnTheScreen();
});

it('takes the category of a common bill whose name is typed', async () => {
  await openEditor();
  await enterText('Name', 'gym');

  expect(getButton('Category, Health › Fitness')).toBeOnTheScreen();
});

it('drops the suggested category when the name no longer matches', async () => {
  await openEditor();
  await enterText('Name', 'Café Nero');
  await enterText('Name', 'Café Nero gift card');

  expect(getButton('Category, Uncategorized')).toBeOnTheScreen();
});

it('keeps a category that the person chose', async () => {
  await openEditor();
  await press(/^Category,/);
  await press(/^Leisure/, 'radio');
  await enterText('Name', 'Café Nero');

  expect(getButton('Category, Leisure')).toBeOnTheScreen();
});

it('fills in the last amount on request', async () => {
  await openEditor();
  await enterText('Name', 'Café Nero');
  await press('Use last amount, $4.20');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('4.20');
});

it('offers no amount once one is typed', async () => {
  await openEditor();
  await enterText('Amount', '5');
  await enterText('Name', 'Café Nero');

  expect(screen.queryByText(/Use last amount/)).toBeNull();
});

it('keeps the last amount masked', async () => {
  await openEditor({ isAmountMasked: true });
  await enterText('Name', 'Café Nero');
  await press('Use last amount, ••••');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('••••');
});

it('clears an expense category when the entry becomes income', async () => {
  await openEditor();
  await press('Rent, monthly');
  await press('Income', 'radio');

  expect(getButton('Category, Uncategorized')).toBeOnTheScreen();
});

it('starts a paycheck that repeats every 2 weeks', async () => {
  const app = await openEditor();
  await press('Income', 'radio');
  await enterText('Amount', '2000');
  await press('Paycheck, every 2 weeks');
  await press('Save');

  expect(await readSchedules(app.database)).toMatchObject([
    { kind: 'income', intervalUnit: 'week', intervalCount: 2 },
  ]);
});
