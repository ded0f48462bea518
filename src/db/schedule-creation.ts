import { getEarlierDate, type LocalDate } from '../lib/local-date';
import type { Draft, Schedule, Transaction } from '../lib/records';
import {
  buildConvertedSchedule,
  linkTransaction,
} from '../lib/schedules/conversion';
import { buildPaymentDraft } from '../lib/schedules/drafts';
import { buildDraftLedger } from '../lib/schedules/ledger';
import { getScheduledValues } from '../lib/schedules/occurrences';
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

/** The value is the schedule's id, which differs from the draft's for a conversion. */
export function createSchedule(
  database: Database,
  draft: Draft<Schedule>,
  options: CreateScheduleOptions,
): Promise<ChangeSet<string>> {
  return database.write(async (session) => {
    const { convertedTransactionId } = options;
    const converted = convertedTransactionId
      ? await requireTransaction(session, convertedTransactionId)
      : null;
    const schedule = converted
      ? buildConvertedSchedule(converted, draft)
      : draft;

    await session.saveRecords('schedule', [schedule]);
    await session.saveRecords(
      'transaction',
      buildInitialPayments(schedule, options),
    );
    if (converted) {
      await session.deleteRecords('transaction', [converted.id]);
      if (schedule.type === 'recurring') {
        await session.saveRecords('transaction', [
          linkTransaction(converted, schedule),
        ]);
      }
    }
    return schedule.id;
  });
}
