import { deriveScheduleId } from '../lib/record-ids';
import type { Database } from './database';
import { readTransactionDetail, type TransactionDetail } from './transactions';

export type TransactionView =
  | ({ status: 'found' } & TransactionDetail)
  /** The transaction was turned into this schedule. */
  | { status: 'converted'; scheduleId: string }
  | { status: 'missing' };

export async function readTransactionView(
  database: Database,
  id: string,
): Promise<TransactionView> {
  const detail = await readTransactionDetail(database, id);
  if (detail) return { status: 'found', ...detail };

  const scheduleId = deriveScheduleId(id);
  const ledger = await database.read((session) =>
    session.findLedger(scheduleId),
  );
  return ledger ? { status: 'converted', scheduleId } : { status: 'missing' };
}
