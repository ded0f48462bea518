import type { LocalDate } from '../lib/local-date';
import type { Transaction } from '../lib/records';
import { mapPaymentsByIndex } from '../lib/schedules/ledger';
import { findOccurrence } from '../lib/schedules/occurrences';
import type { Database } from './database';
import type { OccurrenceDetail, OccurrenceKey } from './occurrences';
import { selectPayments } from './transactions';

export type OccurrenceView = OccurrenceDetail & {
  /** The transaction that settles the occurrence, when it is paid. */
  payment: Transaction | null;
};

/** Null when the schedule is deleted or no longer has the occurrence. */
export function readOccurrenceView(
  database: Database,
  { scheduleId, occurrenceDate }: OccurrenceKey,
  today: LocalDate,
): Promise<OccurrenceView | null> {
  return database.read(async (session) => {
    const ledger = await session.findLedger(scheduleId);
    const occurrence = ledger && findOccurrence(ledger, occurrenceDate, today);
    if (!ledger || !occurrence) return null;

    const payments =
      occurrence.state === 'paid'
        ? await selectPayments(session, scheduleId)
        : [];
    const payment = mapPaymentsByIndex(ledger, payments).get(occurrence.index);
    return { ledger, occurrence, payment: payment ?? null };
  });
}
