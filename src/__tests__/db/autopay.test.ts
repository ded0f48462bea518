import { createFakeClock } from '../../../dev/clock.fake';
import { postAutopayPayments } from '../../db/autopay';
import { deleteSchedule } from '../../db/schedules';
import { deleteTransaction, updateTransaction } from '../../db/transactions';
import { undoChanges } from '../../db/undo';
import { toLocalDate } from '../../lib/local-date';
import { LOWEST_TIMESTAMP } from '../../lib/records';
import { buildOverrideDraft } from '../../lib/schedules/drafts';
import {
  addBill,
  openTestDatabase,
  payOccurrence,
  readLedger,
  readTransactions,
  TODAY,
} from '../support/test-database';

let clock;
let database;
let scheduleId;
beforeEach(async () => {
  clock = createFakeClock(`${TODAY}T08:00`);
  database = await openTestDatabase({ clock });
  scheduleId = await addBill(database, {
    startDate: '2026-11-05',
    autopayStartDate: '2026-12-20',
  });
  await postAutopayPayments(database, TODAY);
});
afterEach(() => database.close());

/** As another device would, before it learned of the payment. */
const saveSkip = () =>
  database.write((session) =>
    session.saveRecords('occurrenceOverride', [
      buildOverrideDraft(scheduleId, '2027-01-05', 'skip'),
    ]),
  );

it('records only what fell due since it was switched on, on the due date', async () => {
  expect(await readTransactions(database)).toMatchObject([
    { date: '2027-01-05' },
  ]);
});

it('gives the payment the lowest timestamp, so that any edit wins', async () => {
  expect(await readTransactions(database)).toMatchObject([
    { updatedAt: LOWEST_TIMESTAMP },
  ]);
});

it('never posts a deleted payment again', async () => {
  await deleteTransaction(database, (await readTransactions(database))[0].id);
  await postAutopayPayments(database, TODAY);
  expect(await readTransactions(database)).toEqual([]);
});

describe('after an advance payment was undone', () => {
  const DUE_DATE = '2027-02-05';
  const readPayment = async () => (await readTransactions(database))[1];

  beforeEach(async () => {
    await undoChanges(
      database,
      await payOccurrence(database, scheduleId, DUE_DATE),
    );
    clock.setNow(`${DUE_DATE}T08:00`);
    await postAutopayPayments(database, DUE_DATE);
  });

  it('records the payment on its due date', async () => {
    expect(await readPayment()).toMatchObject({
      date: DUE_DATE,
      createdVia: 'autopay',
    });
  });

  it('stamps it with the day of the Undo, so that any later edit wins', async () => {
    const { updatedAt } = await readPayment();
    expect(toLocalDate(new Date(updatedAt))).toBe(TODAY);
  });

  it('does not post it again once it is deleted', async () => {
    await deleteTransaction(database, (await readPayment()).id);
    await postAutopayPayments(database, DUE_DATE);
    expect(await readPayment()).toBeUndefined();
  });
});

it('ignores an unedited payment whose occurrence is skipped', async () => {
  await saveSkip();
  expect(await readTransactions(database)).toEqual([]);
});

it('ignores an unedited payment whose occurrence is paused', async () => {
  const { schedule } = await readLedger(database, scheduleId);
  const pauses = [{ from: '2027-01-01', until: null }];
  await database.write((session) =>
    session.saveRecords('schedule', [{ ...schedule, pauses }]),
  );
  expect(await readTransactions(database)).toEqual([]);
});

it('keeps an edited payment whose occurrence is skipped', async () => {
  await updateTransaction(database, (await readTransactions(database))[0].id, {
    amountMinor: 5,
  });
  await saveSkip();
  expect(await readTransactions(database)).toMatchObject([{ amountMinor: 5 }]);
});

it('does not reveal an ignored payment when its schedule is deleted', async () => {
  await saveSkip();
  await deleteSchedule(database, scheduleId, { keepPayments: true });
  expect(await readTransactions(database)).toEqual([]);
});
