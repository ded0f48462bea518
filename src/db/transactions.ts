import { deriveOverrideId, deriveRemainderId } from '../lib/record-ids';
import type { Draft, Schedule, Transaction } from '../lib/records';
import { isOneOff } from '../lib/schedules/descriptions';
import { markAsEdited } from '../lib/schedules/drafts';
import type { ChangeSet } from './changes';
import type { Database, WriteSession } from './database';
import type { SqlExecutor } from './sql';
import { selectRecords } from './tables';

export type TransactionEdit = Partial<
  Pick<
    Transaction,
    | 'name'
    | 'kind'
    | 'amountMinor'
    | 'currency'
    | 'categoryId'
    | 'date'
    | 'note'
  >
>;

export type TransactionDetail = {
  transaction: Transaction;
  /** Null when the transaction has no schedule, or its schedule was deleted. */
  schedule: Schedule | null;
};

async function selectTransaction(
  sql: SqlExecutor,
  id: string,
): Promise<Transaction | null> {
  const source = 'visible_transactions WHERE id = ?';
  return (await selectRecords(sql, 'transaction', source, [id]))[0] ?? null;
}

export async function requireTransaction(
  sql: SqlExecutor,
  id: string,
): Promise<Transaction> {
  const transaction = await selectTransaction(sql, id);
  if (!transaction) throw new Error(`No transaction has id "${id}"`);
  return transaction;
}

/** A schedule's payments by `occurrenceDate`, after any down payment or payoff. */
export function selectPayments(
  sql: SqlExecutor,
  scheduleId: string,
): Promise<Transaction[]> {
  return selectRecords(
    sql,
    'transaction',
    'visible_transactions WHERE scheduleId = ? ORDER BY occurrenceDate',
    [scheduleId],
  );
}

export function readTransactionDetail(
  database: Database,
  id: string,
): Promise<TransactionDetail | null> {
  return database.read(async (session) => {
    const transaction = await selectTransaction(session, id);
    if (!transaction) return null;
    const ledger = transaction.scheduleId
      ? await session.findLedger(transaction.scheduleId)
      : null;
    return { transaction, schedule: ledger?.schedule ?? null };
  });
}

export function createTransaction(
  database: Database,
  draft: Draft<Transaction>,
): Promise<ChangeSet<void>> {
  return database.write((session) =>
    session.saveRecords('transaction', [draft]),
  );
}

export function updateTransaction(
  database: Database,
  id: string,
  edit: TransactionEdit,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const transaction = await requireTransaction(session, id);
    await session.saveRecords('transaction', [
      markAsEdited({ ...transaction, ...edit }),
    ]);
  });
}

/** The whole occurrence is due again, so an unpaid "Still owe the rest" would count twice. */
async function deleteUnpaidRemainder(
  session: WriteSession,
  paymentId: string,
): Promise<void> {
  const remainder = await session.findLedger(deriveRemainderId(paymentId));
  if (
    !remainder ||
    !isOneOff(remainder.schedule) ||
    remainder.payments.paymentCount > 0
  )
    return;
  await session.deleteRecords('schedule', [remainder.schedule.id]);
  await session.deleteRecords(
    'occurrenceOverride',
    remainder.overrides.map(({ id }) => id),
  );
}

/** Deleting a payment makes its occurrence unpaid again. */
export function deleteTransaction(
  database: Database,
  id: string,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const transaction = await selectTransaction(session, id);
    await session.deleteRecords('transaction', [id]);
    if (!transaction?.scheduleId || !transaction.occurrenceDate) return;

    // The payment can hide a skip from another device.
    await session.deleteRecords('occurrenceOverride', [
      deriveOverrideId(
        transaction.scheduleId,
        transaction.occurrenceDate,
        'skip',
      ),
    ]);
    await deleteUnpaidRemainder(session, id);
  });
}
