import type { LocalDate } from '../lib/local-date';
import { deriveRemainderId } from '../lib/record-ids';
import { LIMITS } from '../lib/records';
import {
  buildPaymentDraft,
  buildRemainderDraft,
} from '../lib/schedules/drafts';
import { adjustInstallments } from '../lib/schedules/installment-adjustment';
import {
  findOccurrence,
  getDefaultPaymentDate,
  isUnpaid,
} from '../lib/schedules/occurrences';
import type { ChangeSet } from './changes';
import type { Database } from './database';
import {
  type OccurrenceKey,
  removeSkip,
  requireOccurrence,
} from './occurrences';
import { requireLedger } from './schedules';

export type PaymentOptions = {
  today: LocalDate;
  /** Defaults to the planned amount. */
  amountMinor?: number;
  /** Defaults to today, or to the due date when the occurrence is overdue. */
  date?: LocalDate;
  /**
   * Keeps the difference from the planned amount on the books. A plan adjusts from its last
   * payment backwards; an underpaid bill leaves a one-off for the rest ("Still owe the rest").
   */
  carriesDifference?: boolean;
};

export type PastPayment = { occurrenceDate: LocalDate; amountMinor: number };

/** Changes nothing when the occurrence is already paid. */
export function markOccurrencePaid(
  database: Database,
  key: OccurrenceKey,
  options: PaymentOptions,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const { today } = options;
    const detail = await requireOccurrence(session, key, today);
    const { occurrence } = detail;
    if (occurrence.state === 'paid') return;

    const amountMinor = options.amountMinor ?? occurrence.amountMinor;
    const ledger =
      occurrence.state === 'skipped'
        ? await removeSkip(session, detail.ledger, occurrence)
        : detail.ledger;
    const payment = buildPaymentDraft(ledger.schedule, {
      occurrenceDate: key.occurrenceDate,
      amountMinor,
      date: options.date ?? getDefaultPaymentDate(occurrence, today),
      createdVia: 'markPaid',
    });
    await session.saveRecords('transaction', [payment]);

    const shortfallMinor = occurrence.amountMinor - amountMinor;
    if (!options.carriesDifference || shortfallMinor === 0) return;
    if (ledger.schedule.type === 'installment') {
      await session.saveRecords('schedule', [
        adjustInstallments(ledger, occurrence.index, amountMinor),
      ]);
    } else if (shortfallMinor > 0) {
      // The remainder of an earlier, deleted payment stays when it has a payment of its own.
      const derivedId = deriveRemainderId(payment.id);
      const id = (await session.findLedger(derivedId))
        ? database.createId()
        : derivedId;
      await session.saveRecords('schedule', [
        buildRemainderDraft(id, occurrence, shortfallMinor, today),
      ]);
    }
  });
}

/** Records each payment on its due date. Occurrences that are no longer unpaid are left alone. */
export async function addPastPayments(
  database: Database,
  scheduleId: string,
  payments: readonly PastPayment[],
  today: LocalDate,
): Promise<ChangeSet<void>> {
  if (payments.length > LIMITS.bulkPaymentCount) {
    throw new RangeError(
      `payments has ${payments.length} rows; the limit is ${LIMITS.bulkPaymentCount}`,
    );
  }
  return database.write(async (session) => {
    const ledger = await requireLedger(session, scheduleId);
    const drafts = payments.flatMap(({ occurrenceDate, amountMinor }) => {
      const occurrence = findOccurrence(ledger, occurrenceDate, today);
      if (!occurrence || !isUnpaid(occurrence)) return [];
      const date = getDefaultPaymentDate(occurrence, today);
      return buildPaymentDraft(ledger.schedule, {
        occurrenceDate,
        amountMinor,
        date,
        createdVia: 'bulk',
      });
    });
    await session.saveRecords('transaction', drafts);
  });
}

/** "Pay off". The payoff cancels the plan's unpaid occurrences on read, so deleting it reopens them. */
export function createPayoffTransaction(
  database: Database,
  scheduleId: string,
  payment: { amountMinor: number; date: LocalDate },
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const { schedule, payments } = await requireLedger(session, scheduleId);
    if (payments.isPaidOff) return;
    await session.saveRecords('transaction', [
      buildPaymentDraft(schedule, {
        ...payment,
        role: 'payoff',
        createdVia: 'markPaid',
      }),
    ]);
  });
}
