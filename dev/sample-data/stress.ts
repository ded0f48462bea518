import type { Database } from '../../src/db/database';
import {
  DEFAULT_CATEGORIES,
  type DefaultCategoryKey,
  getDefaultCategoryId,
} from '../../src/lib/default-categories';
import {
  addDays,
  addMonths,
  type LocalDate,
  MIN_DATE,
} from '../../src/lib/local-date';
import type { Draft, Schedule, Transaction } from '../../src/lib/records';
import {
  type BillFields,
  buildBillDraft,
  buildOverrideDraft,
  buildPaymentDraft,
  buildPlanDraft,
  buildTransactionDraft,
} from '../../src/lib/schedules/drafts';
import { buildDraftLedger } from '../../src/lib/schedules/ledger';
import { listUnpaidOccurrences } from '../../src/lib/schedules/occurrences';

const LONGEST_NAME =
  'Homeowners association special assessment for the north wing';
const LARGEST_AMOUNT_MINOR = 99_999_999_999;
const USED_CATEGORY_COUNT = 30;

/** A payment of each occurrence up to and including `lastDate`. */
function buildPayments(
  schedule: Draft<Schedule>,
  lastDate: LocalDate,
): Draft<Transaction>[] {
  const range = { from: MIN_DATE, to: lastDate };
  return listUnpaidOccurrences(buildDraftLedger(schedule), range, lastDate).map(
    ({ occurrenceDate, date, amountMinor }) =>
      buildPaymentDraft(schedule, {
        occurrenceDate,
        date,
        amountMinor,
        createdVia: 'markPaid',
      }),
  );
}

function buildSchedules(today: LocalDate, createId: () => string) {
  /** A monthly schedule that started `monthCount` months ago and falls due `dayOffset` days from today. */
  const buildFields = (
    name: string,
    category: DefaultCategoryKey,
    dayOffset: number,
    monthCount: number,
  ): Omit<BillFields, 'amountMinor' | 'totalMinor' | 'occurrenceCount'> => ({
    id: createId(),
    name,
    categoryId: getDefaultCategoryId(category),
    startDate: addMonths(addDays(today, dayOffset), -monthCount),
    currency: 'USD',
  });

  return {
    largest: buildBillDraft({
      ...buildFields(LONGEST_NAME, 'housing', 2, 0),
      amountMinor: LARGEST_AMOUNT_MINOR,
      intervalUnit: 'year',
      note: 'Pay by bank transfer and quote the unit number. '.repeat(4).trim(),
    }),
    backlog: buildBillDraft({
      ...buildFields('Parking', 'transport', -1, 24),
      amountMinor: 3250,
      intervalUnit: 'week',
    }),
    euroBill: buildBillDraft({
      ...buildFields('Berlin flat', 'rent', 4, 6),
      amountMinor: 86_000,
      currency: 'EUR',
    }),
    yenBill: buildBillDraft({
      ...buildFields('Tokyo phone', 'phone', -3, 6),
      amountMinor: 7800,
      currency: 'JPY',
    }),
    income: buildBillDraft({
      ...buildFields('Salary', 'salary', 5, 6),
      kind: 'income',
      amountMinor: 430_000,
    }),
    skipped: buildBillDraft({
      ...buildFields('Cleaner', 'housing', 1, 3),
      amountMinor: 9000,
    }),
    moved: buildBillDraft({
      ...buildFields('Piano lessons', 'education', 3, 3),
      amountMinor: 12_000,
    }),
    paused: buildBillDraft({
      ...buildFields('Gym', 'fitness', 6, 8),
      amountMinor: 3999,
      pauses: [{ from: addMonths(today, -1), until: null }],
    }),
    archived: buildBillDraft({
      ...buildFields('Newspaper', 'subscriptions', 7, 8),
      amountMinor: 1200,
      status: 'archived',
    }),
    paidOff: buildPlanDraft({
      ...buildFields('Bicycle', 'shopping', 8, 4),
      totalMinor: 120_000,
      occurrenceCount: 12,
    }),
    loan: buildPlanDraft({
      ...buildFields('Car loan', 'carPayment', 9, 14),
      totalMinor: 38_666 * 60,
      occurrenceCount: 60,
      annualRateBasisPoints: 600,
      principalMinor: 2_000_000,
    }),
  };
}

/** One purchase in each of thirty categories, and one outlier, all in the last week. */
function buildPurchases(
  today: LocalDate,
  createId: () => string,
): Draft<Transaction>[] {
  const purchases = DEFAULT_CATEGORIES.slice(0, USED_CATEGORY_COUNT).map(
    ({ id, name }, index) =>
      buildTransactionDraft({
        id: createId(),
        name: `${name} purchase`,
        categoryId: id,
        date: addDays(today, -1 - (index % 7)),
        amountMinor: 499 + index * 730,
        currency: 'USD',
      }),
  );
  const outlier = buildTransactionDraft({
    id: createId(),
    name: LONGEST_NAME,
    categoryId: getDefaultCategoryId('repairs'),
    date: addDays(today, -1),
    amountMinor: LARGEST_AMOUNT_MINOR,
    currency: 'USD',
  });
  return [...purchases, outlier];
}

/** The records that strain a layout: several currencies, the longest name, the largest amount and every schedule state. */
export async function seedStressData(
  database: Database,
  today: LocalDate,
): Promise<void> {
  const schedules = buildSchedules(today, database.createId);
  const { backlog, skipped, moved, paidOff, loan } = schedules;
  const yesterday = addDays(today, -1);

  const transactions = [
    ...Object.values(schedules)
      .filter((schedule) => schedule !== backlog)
      .flatMap((schedule) => buildPayments(schedule, yesterday)),
    buildPaymentDraft(paidOff, {
      role: 'payoff',
      date: yesterday,
      amountMinor: 80_000,
      createdVia: 'markPaid',
    }),
    buildPaymentDraft(loan, {
      role: 'downPayment',
      date: addMonths(loan.startDate, -1),
      amountMinor: 300_000,
      createdVia: 'editor',
    }),
    ...buildPurchases(today, database.createId),
  ];
  const overrides = [
    buildOverrideDraft(skipped.id, addMonths(skipped.startDate, 3), 'skip'),
    buildOverrideDraft(moved.id, addMonths(moved.startDate, 3), 'move', {
      movedToDate: addDays(today, 6),
    }),
  ];
  await database.write(async (session) => {
    await session.saveRecords('schedule', Object.values(schedules));
    await session.saveRecords('transaction', transactions);
    await session.saveRecords('occurrenceOverride', overrides);
  });
}
