import { UNCATEGORIZED_ID } from '../default-categories';
import { getLaterDate, type LocalDate } from '../local-date';
import { deriveOverrideId, derivePaymentId } from '../record-ids';
import {
  type Draft,
  LIMITS,
  type OccurrenceOverride,
  type OverrideAction,
  type Schedule,
  type Transaction,
  type TransactionRole,
} from '../records';
import { splitInstallments } from './installments';
import type { Occurrence } from './occurrences';

type RequiredScheduleField = 'id' | 'name' | 'currency' | 'startDate';

export type BillFields = Pick<Schedule, RequiredScheduleField | 'amountMinor'> &
  Partial<Draft<Schedule>>;

export type PlanFields = Pick<Schedule, RequiredScheduleField> &
  Partial<Draft<Schedule>> & { totalMinor: number; occurrenceCount: number };

export type TransactionFields = Pick<
  Transaction,
  'id' | 'name' | 'amountMinor' | 'currency' | 'date'
> &
  Partial<Draft<Transaction>>;

type PaymentFields = Pick<Transaction, 'amountMinor' | 'date' | 'createdVia'> &
  ({ occurrenceDate: LocalDate } | { role: TransactionRole });

const REMAINDER_SUFFIX = ' (rest)';

/** Defaults to an open-ended monthly expense. A one-off has `occurrenceCount` 1. */
export function buildBillDraft(fields: BillFields): Draft<Schedule> {
  return {
    type: 'recurring',
    kind: 'expense',
    totalMinor: null,
    installmentAmountsMinor: null,
    categoryId: UNCATEGORIZED_ID,
    intervalUnit: 'month',
    intervalCount: 1,
    monthDays: null,
    monthWeekday: null,
    weekendAdjustment: 'none',
    endDate: null,
    occurrenceCount: null,
    reminderEnabled: false,
    reminderDaysBefore: 1,
    advanceNoticeDays: null,
    note: '',
    status: 'active',
    previousTerms: [],
    pauses: [],
    autopayStartDate: null,
    isAmountEstimated: false,
    annualRateBasisPoints: null,
    principalMinor: null,
    importKey: null,
    ...fields,
  };
}

export function buildPlanDraft(fields: PlanFields): Draft<Schedule> {
  const amounts = splitInstallments(fields.totalMinor, fields.occurrenceCount);
  return buildBillDraft({
    ...fields,
    type: 'installment',
    amountMinor: amounts[0]!,
    installmentAmountsMinor: amounts,
  });
}

/** "Still owe the rest": a one-off for the `amountMinor` that a payment left unpaid. */
export function buildRemainderDraft(
  id: string,
  { schedule, date }: Occurrence,
  amountMinor: number,
  today: LocalDate,
): Draft<Schedule> {
  const baseName = [...schedule.name.replace(REMAINDER_SUFFIX, '')]
    .slice(0, LIMITS.nameLength - REMAINDER_SUFFIX.length)
    .join('');
  return buildBillDraft({
    id,
    name: baseName + REMAINDER_SUFFIX,
    kind: schedule.kind,
    amountMinor,
    currency: schedule.currency,
    categoryId: schedule.categoryId,
    startDate: getLaterDate(date, today),
    occurrenceCount: 1,
    reminderEnabled: schedule.reminderEnabled,
    reminderDaysBefore: schedule.reminderDaysBefore,
  });
}

/** Defaults to an unlinked expense from the editor. */
export function buildTransactionDraft(
  fields: TransactionFields,
): Draft<Transaction> {
  return {
    scheduleId: null,
    occurrenceDate: null,
    role: null,
    kind: 'expense',
    categoryId: UNCATEGORIZED_ID,
    note: '',
    createdVia: 'editor',
    importKey: null,
    ...fields,
  };
}

export function buildPaymentDraft(
  schedule: Draft<Schedule>,
  fields: PaymentFields,
): Draft<Transaction> {
  const idPart = 'role' in fields ? fields.role : fields.occurrenceDate;
  return buildTransactionDraft({
    id: derivePaymentId(schedule.id, idPart),
    scheduleId: schedule.id,
    name: schedule.name,
    kind: schedule.kind,
    currency: schedule.currency,
    categoryId: schedule.categoryId,
    ...fields,
  });
}

/** An automatic payment that the person changes no longer loses to a skip or a pause. */
export function markAsEdited(
  transaction: Draft<Transaction>,
): Draft<Transaction> {
  return transaction.createdVia === 'autopay'
    ? { ...transaction, createdVia: 'editor' }
    : transaction;
}

export function buildOverrideDraft(
  scheduleId: string,
  occurrenceDate: LocalDate,
  action: OverrideAction,
  values: Partial<Pick<OccurrenceOverride, 'amountMinor' | 'movedToDate'>> = {},
): Draft<OccurrenceOverride> {
  return {
    id: deriveOverrideId(scheduleId, occurrenceDate, action),
    scheduleId,
    occurrenceDate,
    action,
    amountMinor: values.amountMinor ?? null,
    movedToDate: values.movedToDate ?? null,
  };
}
