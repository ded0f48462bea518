import type { LocalDate } from '../lib/local-date';
import { derivePaymentId, deriveScheduleId } from '../lib/record-ids';
import type { Transaction } from '../lib/records';
import {
  detectRecurringTransactions,
  type ScheduleSuggestion,
} from '../lib/recurring-detection';
import { buildBillDraft, buildOverrideDraft } from '../lib/schedules/drafts';
import { runTaskInSlices } from '../lib/sliced-task';
import type { ChangeSet } from './changes';
import type { Database } from './database';
import { selectRecordsByIds } from './tables';
import { readTransactionPages } from './transaction-pages';

export type SuggestionSearch = {
  suggestions: ScheduleSuggestion[];
  /** The payments that were searched: those with no schedule. */
  transactionCount: number;
};

export async function readScheduleSuggestions(
  database: Database,
  today: LocalDate,
  signal?: AbortSignal,
): Promise<SuggestionSearch> {
  const ledgers = await database.read((session) => session.listLedgers());
  const schedules = ledgers.map(({ schedule }) => schedule);
  const scheduleIds = new Set<string | null>(schedules.map(({ id }) => id));

  const transactions: Transaction[] = [];
  for await (const page of readTransactionPages(database)) {
    transactions.push(
      ...page.filter(({ scheduleId }) => !scheduleIds.has(scheduleId)),
    );
  }
  const suggestions = await runTaskInSlices(
    detectRecurringTransactions(transactions, { today, schedules }),
    undefined,
    signal,
  );
  return { suggestions, transactionCount: transactions.length };
}

export function deriveSuggestedScheduleId(
  suggestion: ScheduleSuggestion,
): string {
  return deriveScheduleId(suggestion.id);
}

/** Creates the schedule and links its payments. Changes nothing when the schedule exists. */
export function acceptScheduleSuggestion(
  database: Database,
  suggestion: ScheduleSuggestion,
  reminderDaysBefore: number,
): Promise<ChangeSet<void>> {
  const scheduleId = deriveSuggestedScheduleId(suggestion);
  return database.write(async (session) => {
    if (await session.findLedger(scheduleId)) return;

    const dateById = new Map(
      suggestion.payments.map(({ transaction, occurrenceDate }) => [
        transaction.id,
        occurrenceDate,
      ]),
    );
    const transactions = await selectRecordsByIds(session, 'transaction', [
      ...dateById.keys(),
    ]);
    // A payment's id derives from its occurrence, so linking replaces the record.
    const payments = transactions.map((transaction): Transaction => {
      const occurrenceDate = dateById.get(transaction.id)!;
      return {
        ...transaction,
        id: derivePaymentId(scheduleId, occurrenceDate),
        scheduleId,
        occurrenceDate,
        role: null,
      };
    });
    // A payment may have been deleted since the search.
    const paidDates = new Set(
      payments.map(({ occurrenceDate }) => occurrenceDate),
    );
    const skippedDates = [
      ...suggestion.missedDates,
      ...dateById.values(),
    ].filter((date) => !paidDates.has(date));

    await session.saveRecords('schedule', [
      buildBillDraft({
        ...suggestion.fields,
        id: scheduleId,
        reminderDaysBefore,
      }),
    ]);
    await session.deleteRecords(
      'transaction',
      transactions.map(({ id }) => id),
    );
    await session.saveRecords('transaction', payments);
    await session.saveRecords(
      'occurrenceOverride',
      skippedDates.map((date) => buildOverrideDraft(scheduleId, date, 'skip')),
    );
  });
}
