import { screen } from '@testing-library/react-native';
import { createPayoffTransaction } from '../../../db/payments';
import { updateSchedule } from '../../../db/schedules';
import { getPlanEditorRoute } from '../../../lib/routes';
import { enterText, press, runAndFlush } from '../../support/interactions';
import { renderScheduleRoute } from '../../support/render-schedule';
import {
  addBill,
  addPlan,
  readLedger,
  readUnpaid,
  TODAY,
} from '../../support/test-database';

/** 400.00 over 4: November is paid, December is overdue, and January and February are to come. */
function addStartedPlan(database) {
  const fields = {
    totalMinor: 40_000,
    occurrenceCount: 4,
    startDate: '2026-11-20',
  };
  return addPlan(database, fields, { paidCount: 1 });
}

function openEditor(addSchedule = addStartedPlan) {
  return renderScheduleRoute(
    (scheduleId) => getPlanEditorRoute({ scheduleId }),
    addSchedule,
  );
}

it('splits a new total and count over the future payments only', async () => {
  const { app, scheduleId } = await openEditor();

  await enterText('Total amount', '300');
  await enterText('Number of payments', '5');
  expect(screen.getByText('$33.33 a month')).toBeVisible();
  await press('Save plan');

  expect(await readUnpaid(app.database, scheduleId)).toEqual([
    ['2026-12-20', 10_000],
    ['2027-01-20', 3333],
    ['2027-02-20', 3333],
    ['2027-03-20', 3334],
  ]);
});

it.each([
  ['Total amount', '200', /^Enter more than what is already paid/],
  ['Number of payments', '2', /^Keep every paid/],
])('refuses %s of %s', async (label, text, message) => {
  await openEditor();

  await enterText(label, text);
  await press('Save plan');

  expect(screen.getByText(message)).toBeVisible();
});

it.each([
  [/^Wed, Jan 20/, ['2026-12-20', '2027-01-25', '2027-02-25']],
  [/^Sat, Feb 20/, ['2026-12-20', '2027-01-20', '2027-02-25']],
])('moves the due day from %s', async (effectiveName, expectedDates) => {
  const { app, scheduleId } = await openEditor();

  await press(/^Next due date/);
  await press(/^Monday, January 25/);
  await press(/^Applies from/);
  await press(effectiveName, 'radio');
  await press('Save plan');

  const unpaid = await readUnpaid(app.database, scheduleId);
  expect(unpaid.map(([date]) => date)).toEqual(expectedDates);
});

it('keeps a change that arrived while the editor was open', async () => {
  const { app, scheduleId } = await openEditor();
  await runAndFlush(() =>
    updateSchedule(
      app.database,
      scheduleId,
      { details: { note: 'Synced' } },
      TODAY,
    ),
  );

  await enterText('Name', 'Speakers');
  await press('Save plan');

  const { schedule } = await readLedger(app.database, scheduleId);
  expect(schedule).toMatchObject({ name: 'Speakers', note: 'Synced' });
});

it('moves no date when a due date passes while the editor is open', async () => {
  const { app, scheduleId } = await openEditor();
  const unpaidBefore = await readUnpaid(app.database, scheduleId);
  await app.resumeAt('2027-01-21T08:00');

  await enterText('Name', 'Speakers');
  await press('Save plan');

  expect(screen.getByText('Speakers updated')).toBeVisible();
  expect(await readUnpaid(app.database, scheduleId)).toEqual(unpaidBefore);
});

it('edits only the details of a plan that is paid off', async () => {
  await openEditor(async (database) => {
    const id = await addPlan(database);
    await createPayoffTransaction(database, id, {
      amountMinor: 9000,
      date: TODAY,
    });
    return id;
  });

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Headphones');
  expect(screen.queryByLabelText('Total amount')).toBeNull();
});

it('does not edit a bill as a plan', async () => {
  await openEditor(addBill);

  expect(screen.getByText('Bill or plan not found')).toBeVisible();
});
