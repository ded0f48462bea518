import { screen } from 'expo-router/testing-library';
import { getScheduleRoute } from '../../../lib/routes';
import { enterText, press } from '../../support/interactions';
import { renderScheduleRoute } from '../../support/render-schedule';
import {
  addBill,
  addPlan,
  payOccurrence,
  readLedger,
  readTransactions,
  readUnpaid,
} from '../../support/test-database';

const GYM = { name: 'Gym', amountMinor: 3999, startDate: '2027-01-12' };

function openDetail(addSchedule) {
  return renderScheduleRoute(getScheduleRoute, addSchedule);
}

async function selectMenuOption(app, label) {
  await press('More');
  await app.answerDialog(label);
}

describe('pause', () => {
  it('leaves nothing due without a resume date', async () => {
    const { app, scheduleId } = await openDetail((database) =>
      addBill(database, GYM),
    );

    await selectMenuOption(app, 'Pause');
    await press('Pause');

    expect(screen.getByText('Paused until you resume')).toBeVisible();
    expect(await readUnpaid(app.database, scheduleId)).toEqual([]);
  });

  it('continues after the resume date', async () => {
    const { app, scheduleId } = await openDetail((database) =>
      addBill(database, GYM),
    );

    await selectMenuOption(app, 'Pause');
    await press('Resume automatically', 'switch');
    await press('Pause');

    expect(screen.getByText('Paused until Feb 10')).toBeVisible();
    expect(await readUnpaid(app.database, scheduleId, 1)).toEqual([
      ['2027-02-12', 3999],
    ]);
  });

  it('ends with Resume', async () => {
    const pauses = [{ from: '2027-01-01', until: null }];
    const { app, scheduleId } = await openDetail((database) =>
      addBill(database, { ...GYM, pauses }),
    );

    await press('Resume');

    expect(await readUnpaid(app.database, scheduleId, 1)).toEqual([
      ['2027-01-12', 3999],
    ]);
  });

  it('explains why a plan with a payment after the pause cannot resume early', async () => {
    const { app } = await openDetail(async (database) => {
      const pauses = [{ from: '2027-01-01', until: '2027-03-01' }];
      const id = await addPlan(database, { pauses });
      await payOccurrence(database, id, '2027-03-20');
      return id;
    });

    await selectMenuOption(app, 'Resume');

    expect(app.services.dialogs.getLastDialog().title).toBe(
      'Can’t resume early',
    );
  });
});

describe('archive', () => {
  it.each([
    ['Undo', () => press('Undo')],
    ['Unarchive', () => press('Unarchive')],
  ])('is reversed by %s', async (_, reverseArchive) => {
    const { app, scheduleId } = await openDetail(addPlan);
    await selectMenuOption(app, 'Archive');
    expect(screen.getByText('Archived')).toBeVisible();

    await reverseArchive();

    expect(await readUnpaid(app.database, scheduleId)).toHaveLength(3);
  });
});

describe('delete', () => {
  it.each([
    ['Delete and keep payments', 1],
    ['Delete with payments', 0],
  ])('"%s" leaves %i transactions', async (label, transactionCount) => {
    const { app, scheduleId } = await openDetail((database) =>
      addPlan(database, {}, { paidCount: 1 }),
    );

    await selectMenuOption(app, 'Delete');
    await app.answerDialog(label);

    expect(screen).toHavePathname('/');
    expect(await readLedger(app.database, scheduleId)).toBeNull();
    expect(await readTransactions(app.database)).toHaveLength(transactionCount);
  });

  it('keeps the schedule when cancelled', async () => {
    const { app, scheduleId } = await openDetail(addPlan);

    await selectMenuOption(app, 'Delete');
    await app.answerDialog('Cancel');

    expect(await readLedger(app.database, scheduleId)).not.toBeNull();
  });
});

describe('pay off', () => {
  async function openPayoff() {
    const result = await openDetail((database) =>
      addPlan(database, {}, { paidCount: 1 }),
    );
    await press('Pay off');
    return result;
  }

  it('offers what remains', async () => {
    await openPayoff();

    expect(screen.getByLabelText('Amount paid')).toHaveDisplayValue('66.67');
  });

  it('settles the plan with one payment of the edited amount', async () => {
    const { app, scheduleId } = await openPayoff();

    await enterText('Amount paid', '60');
    await press('Pay off plan');

    expect(
      screen.getByRole('button', { name: 'Jan 10, 2027, Paid off, $60.00' }),
    ).toBeVisible();
    expect(await readUnpaid(app.database, scheduleId)).toEqual([]);
  });

  it('reopens the plan on Undo', async () => {
    const { app, scheduleId } = await openPayoff();
    await press('Pay off plan');

    await press('Undo');

    expect(await readUnpaid(app.database, scheduleId)).toHaveLength(2);
  });

  it('refuses zero at the field', async () => {
    await openPayoff();

    await enterText('Amount paid', '0');
    await press('Pay off plan');

    expect(screen.getByText('Enter an amount greater than zero')).toBeVisible();
  });
});
