import type { LocalDate } from '../lib/local-date';
import type { Draft, Transaction } from '../lib/records';
import { buildPaymentDraft } from '../lib/schedules/drafts';
import type { Ledger } from '../lib/schedules/ledger';
import { listUnpaidOccurrences } from '../lib/schedules/occurrences';
import type { ChangeSet } from './changes';
import type { Database } from './database';

/** A payment for each unpaid occurrence from the day that autopay was switched on through `today`. */
export function listAutopayDrafts(
  ledger: Ledger,
  today: LocalDate,
): Draft<Transaction>[] {
  const { schedule } = ledger;
  if (schedule.autopayStartDate === null) return [];

  const range = { from: schedule.autopayStartDate, to: today };
  return listUnpaidOccurrences(ledger, range, today).map(
    ({ occurrenceDate, amountMinor, date }) =>
      buildPaymentDraft(schedule, {
        occurrenceDate,
        amountMinor,
        date,
        createdVia: 'autopay',
      }),
  );
}

/** Only inserts absent ids, so a payment that was deleted is never posted again. */
export function postAutopayPayments(
  database: Database,
  today: LocalDate,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const ledgers = await session.listLedgers();
    const drafts = ledgers.flatMap((ledger) =>
      listAutopayDrafts(ledger, today),
    );
    await session.insertAbsentRecords('transaction', drafts);
  });
}
