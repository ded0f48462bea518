import { randomUUID } from 'node:crypto';
import { createFakeClock } from '../../../dev/clock.fake';
import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import { openDatabase } from '../../db/open-database';
import { markOccurrencePaid } from '../../db/payments';
import { createSchedule } from '../../db/schedule-creation';
import { selectRecords } from '../../db/tables';
import { createTransaction } from '../../db/transactions';
import { ALL_DATES } from '../../lib/local-date';
import {
  buildBillDraft,
  buildPlanDraft,
  buildTransactionDraft,
} from '../../lib/schedules/drafts';
import { listUnpaidOccurrences } from '../../lib/schedules/occurrences';

export const TODAY = '2027-01-10';

export async function openTestDatabase({
  connection = openNodeSqlConnection(),
  clock = createFakeClock(`${TODAY}T08:00`),
} = {}) {
  const result = await openDatabase({
    connection,
    clock,
    createId: randomUUID,
  });
  if (!result.ok) throw new Error(`openDatabase failed: ${result.reason}`);
  return result.database;
}

/** Saves a monthly bill and returns its id. */
export async function addBill(database, fields = {}, options = {}) {
  const draft = buildBillDraft({
    id: randomUUID(),
    name: 'Rent',
    amountMinor: 120_000,
    currency: 'USD',
    startDate: '2027-01-01',
    ...fields,
  });
  return (await createSchedule(database, draft, { today: TODAY, ...options }))
    .value;
}

/** Saves a plan of 100.00 over 3 months and returns its id. */
export async function addPlan(database, fields = {}, options = {}) {
  const draft = buildPlanDraft({
    id: randomUUID(),
    name: 'Headphones',
    totalMinor: 10_000,
    occurrenceCount: 3,
    currency: 'USD',
    startDate: '2027-01-20',
    ...fields,
  });
  return (await createSchedule(database, draft, { today: TODAY, ...options }))
    .value;
}

/** Saves an unlinked transaction and returns its id. */
export async function addTransaction(database, fields = {}) {
  const draft = buildTransactionDraft({
    id: randomUUID(),
    name: 'Groceries',
    amountMinor: 8420,
    currency: 'USD',
    date: TODAY,
    ...fields,
  });
  await createTransaction(database, draft);
  return draft.id;
}

export function payOccurrence(
  database,
  scheduleId,
  occurrenceDate,
  options = {},
) {
  const key = { scheduleId, occurrenceDate };
  return markOccurrencePaid(database, key, { today: TODAY, ...options });
}

export function readLedger(database, scheduleId) {
  return database.read((session) => session.findLedger(scheduleId));
}

/** The visible transactions, earliest first. */
export function readTransactions(database) {
  return database.read((session) =>
    selectRecords(
      session,
      'transaction',
      'visible_transactions ORDER BY date, id',
    ),
  );
}

/** The first `limit` unpaid occurrences as `[date, amountMinor]`. */
export async function readUnpaid(
  database,
  scheduleId,
  limit = Infinity,
  today = TODAY,
) {
  const ledger = await readLedger(database, scheduleId);
  return listUnpaidOccurrences(ledger, ALL_DATES, today, limit).map(
    ({ date, amountMinor }) => [date, amountMinor],
  );
}
