import { getEarlierDate, type LocalDate, toLocalDate } from '../lib/local-date';
import type { Draft, Transaction } from '../lib/records';
import { buildPaymentDraft } from '../lib/schedules/drafts';
import type { Ledger } from '../lib/schedules/ledger';
import { listUnpaidOccurrences } from '../lib/schedules/occurrences';
import type { ChangeSet } from './changes';
import type { Database } from './database';
import {
  isTombstone,
  type RecordVersion,
  selectVersionsByIds,
} from './record-writer';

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

/** True for the tombstone of an advance payment. Autopay had posted nothing by then, so the deletion did not refuse it. */
function isDeletedBeforeDue(
  { date, occurrenceDate }: Draft<Transaction>,
  version: RecordVersion | undefined,
): boolean {
  if (!version || !isTombstone(version)) return false;
  const deletionDate = toLocalDate(new Date(version.updatedAt));
  return deletionDate < getEarlierDate(date, occurrenceDate ?? date);
}

/** A payment that was deleted on or after its due date is never posted again. */
export function postAutopayPayments(
  database: Database,
  today: LocalDate,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const ledgers = await session.listLedgers();
    const drafts = ledgers.flatMap((ledger) =>
      listAutopayDrafts(ledger, today),
    );
    const ids = drafts.map(({ id }) => id);
    const versionById = await selectVersionsByIds(session, 'transaction', ids);
    await session.insertAbsentRecords('transaction', drafts);
    await session.reviveRecords(
      'transaction',
      drafts.filter((draft) =>
        isDeletedBeforeDue(draft, versionById.get(draft.id)),
      ),
    );
  });
}
