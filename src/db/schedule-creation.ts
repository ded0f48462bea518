import { getEarlierDate, type LocalDate } from '../lib/local-date';
import { derivePaymentId, deriveScheduleId } from '../lib/record-ids';
import type { Draft, Schedule, Transaction } from '../lib/records';
import { buildPaymentDraft } from '../lib/schedules/drafts';
import { buildDraftLedger, findNearestIndex } from '../lib/schedules/ledger';
import { getScheduledValues } from '../lib/schedules/occurrences';
import { buildSeries, getSeriesDate } from '../lib/schedules/series';
import type { ChangeSet } from './changes';
import type { Database } from './database';
import { requireTransaction } from './transactions';

export type CreateScheduleOptions = {
  today: LocalDate;
  /** "Payments already made": that many of the earliest occurrences are recorded as paid. */
  paidCount?: number;
  downPayment?: { amountMinor: number; date: LocalDate };
  /** A saved transaction that becomes a payment of the bill, or that the plan replaces. */
  convertedTransactionId?: string;
};

function buildInitialPayments(
  schedule: Draft<Schedule>,
  { today, paidCount = 0, downPayment }: CreateScheduleOptions,
): Draft<Transaction>[] {
  const ledger = buildDraftLedger(schedule);
  const payments = Array.from({ length: paidCount }, (_, index) => {
    const scheduled = getScheduledValues(ledger, index);
    const date = getEarlierDate(scheduled.date, today);
    return buildPaymentDraft(schedule, {
      ...scheduled,
      date,
      createdVia: 'bulk',
    });
  });
  if (!downPayment) return payments;

  const fields = {
    ...downPayment,
    role: 'downPayment',
    createdVia: 'editor',
  } as const;
  return [buildPaymentDraft(schedule, fields), ...payments];
}

/** Links `transaction` to the bill. It settles the nearest occurrence, unless it precedes the first. */
function linkTransaction(
  transaction: Transaction,
  schedule: Draft<Schedule>,
): Draft<Transaction> {
  const series = buildSeries(schedule);
  const index =
    transaction.date < schedule.startDate
      ? null
      : findNearestIndex(schedule, series, transaction.date, () => true);
  const occurrenceDate = index === null ? null : getSeriesDate(series, index);
  return {
    ...transaction,
    id: occurrenceDate
      ? derivePaymentId(schedule.id, occurrenceDate)
      : transaction.id,
    scheduleId: schedule.id,
    occurrenceDate,
    role: null,
    createdVia:
      transaction.createdVia === 'autopay' ? 'editor' : transaction.createdVia,
  };
}

/** The value is the schedule's id, which differs from the draft's for a conversion. */
export function createSchedule(
  database: Database,
  draft: Draft<Schedule>,
  options: CreateScheduleOptions,
): Promise<ChangeSet<string>> {
  return database.write(async (session) => {
    const { convertedTransactionId } = options;
    const schedule = convertedTransactionId
      ? { ...draft, id: deriveScheduleId(convertedTransactionId) }
      : draft;

    await session.saveRecords('schedule', [schedule]);
    await session.saveRecords(
      'transaction',
      buildInitialPayments(schedule, options),
    );
    if (convertedTransactionId) {
      const transaction = await requireTransaction(
        session,
        convertedTransactionId,
      );
      await session.deleteRecords('transaction', [transaction.id]);
      if (schedule.type === 'recurring') {
        await session.saveRecords('transaction', [
          linkTransaction(transaction, schedule),
        ]);
      }
    }
    return schedule.id;
  });
}
