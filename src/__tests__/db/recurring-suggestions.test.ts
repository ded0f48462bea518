import {
  acceptScheduleSuggestion,
  deriveSuggestedScheduleId,
  readScheduleSuggestions,
} from '../../db/recurring-suggestions';
import { deleteTransaction } from '../../db/transactions';
import { undoChanges } from '../../db/undo';
import { derivePaymentId } from '../../lib/record-ids';
import { exportText, importLines } from '../support/import-lines';
import {
  openTestDatabase,
  readTransactions,
  readUnpaid,
  TODAY,
} from '../support/test-database';

// October is missing, and the file ends before January's payment.
const STATEMENT = [
  'Date,Description,Amount',
  '2026-07-01,GYM 7741,-30',
  '2026-08-03,GYM 8190,-30',
  '2026-09-01,GYM 2205,-30',
  '2026-10-30,GYM 6632,-30',
  '2026-12-01,GYM 9014,-30',
];

let database;
let suggestion;
let scheduleId;

beforeEach(async () => {
  database = await openTestDatabase();
  await importLines(database, STATEMENT);
  [suggestion] = (await readScheduleSuggestions(database, TODAY)).suggestions;
  scheduleId = deriveSuggestedScheduleId(suggestion);
});

afterEach(() => database.close());

function acceptSuggestion() {
  return acceptScheduleSuggestion(database, suggestion, 1);
}

it('links each payment to its occurrence and keeps its date', async () => {
  await acceptSuggestion();
  const transactions = await readTransactions(database);
  expect(transactions.map((item) => [item.date, item.occurrenceDate])).toEqual([
    ['2026-07-01', '2026-07-01'],
    ['2026-08-03', '2026-08-01'],
    ['2026-09-01', '2026-09-01'],
    ['2026-10-30', '2026-11-01'],
    ['2026-12-01', '2026-12-01'],
  ]);
});

it('gives a linked payment the id of its occurrence', async () => {
  await acceptSuggestion();
  expect((await readTransactions(database))[0].id).toBe(
    derivePaymentId(scheduleId, '2026-07-01'),
  );
});

it('leaves nothing overdue', async () => {
  await acceptSuggestion();
  expect(await readUnpaid(database, scheduleId, 1)).toEqual([
    ['2027-02-01', 3000],
  ]);
});

it('leaves nothing overdue when a payment was deleted since the search', async () => {
  await deleteTransaction(database, suggestion.payments[1].transaction.id);
  await acceptSuggestion();
  expect(await readUnpaid(database, scheduleId, 1)).toEqual([
    ['2027-02-01', 3000],
  ]);
});

it('changes nothing when accepted twice', async () => {
  await acceptSuggestion();
  expect((await acceptSuggestion()).changes).toEqual([]);
});

it('does not suggest an accepted bill again', async () => {
  await acceptSuggestion();
  expect((await readScheduleSuggestions(database, TODAY)).suggestions).toEqual(
    [],
  );
});

it('keeps a second import from adding the linked payments', async () => {
  await acceptSuggestion();
  expect((await importLines(database, STATEMENT)).changes).toEqual([]);
});

it('keeps an earlier export from adding the linked payments', async () => {
  const text = await exportText(database);
  await acceptSuggestion();
  expect((await importLines(database, [text])).changes).toEqual([]);
});

it('suggests the bill again after an undo', async () => {
  await undoChanges(database, await acceptSuggestion());
  expect(
    (await readScheduleSuggestions(database, TODAY)).suggestions,
  ).toMatchObject([{ id: suggestion.id, fields: suggestion.fields }]);
});
