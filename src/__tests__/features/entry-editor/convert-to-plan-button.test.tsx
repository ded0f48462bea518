import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { enterAmountAndName, readSchedules } from '../../support/entry-editor';
import { press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { readTransactions } from '../../support/test-database';

async function convertDraft(date) {
  const app = await renderApp();
  await app.openUrl(`/edit/entry?date=${date}`);
  await enterAmountAndName('900', 'Laptop');
  await press('Convert to installment plan');
  return app;
}

it('saves the plan and not the entry', async () => {
  const { database } = await convertDraft('2027-01-10');
  await press('Save plan');

  expect(await readSchedules(database)).toMatchObject([
    { type: 'installment', name: 'Laptop', totalMinor: 90_000 },
  ]);
  expect(await readTransactions(database)).toEqual([]);
});

it('closes both editors once the plan is saved', async () => {
  await convertDraft('2027-01-10');
  await press('Save plan');

  expect(screen).toHavePathname('/');
});

it('closes the entry after the past payments of a plan that started earlier', async () => {
  await convertDraft('2026-12-10');
  await press('Save plan');
  await press('Add 1 payment');

  expect(screen).toHavePathname('/');
});

it('returns to the entry when the plan is closed unsaved', async () => {
  await convertDraft('2027-01-10');
  await runAndFlush(() => router.back());

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Laptop');
});
