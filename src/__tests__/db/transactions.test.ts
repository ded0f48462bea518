import { deleteTransaction } from '../../db/transactions';
import { undoChanges } from '../../db/undo';
import { derivePaymentId } from '../../lib/record-ids';
import { buildOverrideDraft } from '../../lib/schedules/drafts';
import {
  addBill,
  openTestDatabase,
  payOccurrence,
  readUnpaid,
  TODAY,
} from '../support/test-database';

const DUE_DATE = '2027-01-01';

let database;
let scheduleId;
beforeEach(async () => {
  database = await openTestDatabase();
  scheduleId = await addBill(database);
});
afterEach(() => database.close());

const deletePayment = () =>
  deleteTransaction(database, derivePaymentId(scheduleId, DUE_DATE));

it('makes an occurrence unpaid when its deleted payment hid a skip from another device', async () => {
  await payOccurrence(database, scheduleId, DUE_DATE);
  await database.write((session) =>
    session.saveRecords('occurrenceOverride', [
      buildOverrideDraft(scheduleId, DUE_DATE, 'skip'),
    ]),
  );

  await deletePayment();

  expect(await readUnpaid(database, scheduleId, 1)).toEqual([
    [DUE_DATE, 120_000],
  ]);
});

describe('the remainder of an underpaid bill', () => {
  const underpay = (id, date, amountMinor) =>
    payOccurrence(database, id, date, { amountMinor, carriesDifference: true });

  /** The largest first. */
  async function readRemainders() {
    const ledgers = await database.read((session) => session.listLedgers());
    return ledgers
      .map(({ schedule }) => schedule)
      .filter(({ id }) => id !== scheduleId)
      .sort((left, right) => right.amountMinor - left.amountMinor);
  }

  let remainderId;
  beforeEach(async () => {
    await underpay(scheduleId, DUE_DATE, 100_000);
    remainderId = (await readRemainders())[0].id;
  });

  it('is a one-off for the rest', async () => {
    expect(await readUnpaid(database, remainderId)).toEqual([[TODAY, 20_000]]);
  });

  it('has the same id on another device, so that sync does not double it', async () => {
    const otherDatabase = await openTestDatabase();
    await addBill(otherDatabase, { id: scheduleId });
    const { changes } = await payOccurrence(
      otherDatabase,
      scheduleId,
      DUE_DATE,
      { amountMinor: 100_000, carriesDifference: true },
    );
    await otherDatabase.close();
    expect(changes.map(({ id }) => id)).toContain(remainderId);
  });

  it('is deleted with the payment', async () => {
    await deletePayment();
    expect(await readRemainders()).toEqual([]);
  });

  it('returns when that deletion is undone', async () => {
    await undoChanges(database, await deletePayment());
    expect(await readRemainders()).toMatchObject([{ amountMinor: 20_000 }]);
  });

  it('is neither deleted nor replaced once it is paid', async () => {
    await payOccurrence(database, remainderId, TODAY);
    await deletePayment();
    await underpay(scheduleId, DUE_DATE, 115_000);
    expect(await readRemainders()).toMatchObject([
      { amountMinor: 20_000 },
      { amountMinor: 5000 },
    ]);
  });

  it('does not repeat its suffix when it is underpaid too', async () => {
    await underpay(remainderId, TODAY, 15_000);
    expect((await readRemainders())[1].name).toBe('Rent (rest)');
  });
});
