import { groupByKey } from '../arrays';
import {
  addDays,
  compareDates,
  getDayOfMonth,
  type LocalDate,
} from '../local-date';
import { memoizeByText } from '../memoize';
import type { Schedule } from '../records';
import { mapInSlices, scaleProgress, type SlicedTask } from '../sliced-task';
import type { TransactionSummary } from '../transaction-summary';
import { type AmountFit, fitAmounts, NARROW_SPREAD } from './amount-fit';
import { type DateFit, fitDates } from './date-fit';
import { getPayeeKey, removeReferences } from './payee';

export type ExistingSchedule = Pick<
  Schedule,
  'name' | 'kind' | 'currency' | 'amountMinor' | 'isAmountEstimated'
>;

export type ScheduleSuggestion = {
  /** The id of the latest payment. */
  id: string;
  fields: ExistingSchedule &
    Pick<
      Schedule,
      | 'categoryId'
      | 'startDate'
      | 'intervalUnit'
      | 'intervalCount'
      | 'monthDays'
    >;
  /** Earliest first. */
  payments: { transaction: TransactionSummary; occurrenceDate: LocalDate }[];
  /** Past occurrences with no payment in the history. They are skipped, or they would all be overdue. */
  missedDates: LocalDate[];
  nextDate: LocalDate;
};

export type DetectionOptions = {
  today: LocalDate;
  schedules?: readonly ExistingSchedule[];
};

/** A statement can be a month old. A bill that has been unpaid for longer has stopped. */
const MAX_UNPAID_DAYS = 31;
const GROUPS_PER_SLICE = 20;

function buildSuggestion(
  { frequency, pattern, sequence, matches }: DateFit<TransactionSummary>,
  amountFit: AmountFit,
  today: LocalDate,
): ScheduleSuggestion {
  const first = matches[0]!;
  const { index: lastIndex, payment: latest } = matches.at(-1)!;
  // An occurrence that is still within its usual drift may yet be paid.
  const nextIndex = Math.max(
    lastIndex + 1,
    sequence.countDatesBefore(addDays(today, -frequency.toleranceDays)),
  );
  const paidIndexes = new Set(matches.map(({ index }) => index));
  const missedDates: LocalDate[] = [];
  for (let index = first.index; index < nextIndex; index += 1) {
    if (!paidIndexes.has(index)) missedDates.push(sequence.getDate(index));
  }

  const startDate = sequence.getDate(first.index);
  const { intervalUnit, intervalCount, monthDays = null } = pattern;
  const repeatsStartDay = monthDays?.every(
    (day) => day === getDayOfMonth(startDate),
  );
  const hasOneName = matches.every(
    ({ payment }) => payment.name === latest.name,
  );
  return {
    id: latest.id,
    fields: {
      ...amountFit,
      name: hasOneName ? latest.name : removeReferences(latest.name),
      kind: latest.kind,
      currency: latest.currency,
      categoryId: latest.categoryId,
      startDate,
      intervalUnit,
      intervalCount,
      monthDays: repeatsStartDay ? null : monthDays,
    },
    payments: matches.map(({ payment, index }) => ({
      transaction: payment,
      occurrenceDate: sequence.getDate(index),
    })),
    missedDates,
    nextDate: sequence.getDate(nextIndex),
  };
}

function suggestSchedule(
  payments: readonly TransactionSummary[],
  today: LocalDate,
): ScheduleSuggestion | null {
  const dateFit = fitDates(payments);
  if (!dateFit) return null;

  const { matches, sequence, frequency } = dateFit;
  const firstUnpaidDate = sequence.getDate(matches.at(-1)!.index + 1);
  if (firstUnpaidDate < addDays(today, -MAX_UNPAID_DAYS)) return null;

  const amounts = matches.map(({ payment }) => payment.amountMinor);
  const amountFit = fitAmounts(amounts, payments[0]!.kind, frequency);
  return amountFit && buildSuggestion(dateFit, amountFit, today);
}

/** A payee that also sells other things, or bills for several, is split by exact amount. */
function suggestPayeeSchedules(
  payments: TransactionSummary[],
  today: LocalDate,
): ScheduleSuggestion[] {
  payments.sort((left, right) => compareDates(left.date, right.date));
  const suggestion = suggestSchedule(payments, today);
  if (suggestion && !suggestion.fields.isAmountEstimated) return [suggestion];

  // Among many purchases two or three have the same price by chance.
  const fixedSuggestions = [
    ...groupByKey(payments, ({ amountMinor }) => amountMinor).values(),
  ]
    .filter((group) => group.length > 3)
    .flatMap((group) => suggestSchedule(group, today) ?? []);
  return suggestion && fixedSuggestions.length < 2
    ? [suggestion]
    : fixedSuggestions;
}

function isSameBill(left: ExistingSchedule, right: ExistingSchedule): boolean {
  const ratio = left.amountMinor / right.amountMinor;
  return (
    left.isAmountEstimated ||
    right.isAmountEstimated ||
    Math.max(ratio, 1 / ratio) <= NARROW_SPREAD
  );
}

/** `transactions` are those with no schedule. Suggestions are ordered by their next date. */
export function* detectRecurringTransactions(
  transactions: readonly TransactionSummary[],
  { today, schedules = [] }: DetectionOptions,
): SlicedTask<ScheduleSuggestion[]> {
  const getCachedPayeeKey = memoizeByText(getPayeeKey);
  const getGroupKey = (item: TransactionSummary | ExistingSchedule): string =>
    `${item.kind}|${item.currency}|${getCachedPayeeKey(item.name)}`;
  const paymentsByKey = new Map<string, TransactionSummary[]>();
  const groupTask = mapInSlices(transactions, (transaction) => {
    if (transaction.date > today) return;
    const key = getGroupKey(transaction);
    if (!paymentsByKey.has(key)) paymentsByKey.set(key, []);
    paymentsByKey.get(key)!.push(transaction);
  });
  yield* scaleProgress(groupTask, 0, 0.5);

  const schedulesByKey = groupByKey(schedules, getGroupKey);
  const fitTask = mapInSlices(
    [...paymentsByKey].filter(([, payments]) => payments.length > 1),
    ([key, payments]) =>
      suggestPayeeSchedules(payments, today).filter(
        ({ fields }) =>
          !schedulesByKey
            .get(key)
            ?.some((schedule) => isSameBill(schedule, fields)),
      ),
    GROUPS_PER_SLICE,
  );
  const suggestions = (yield* scaleProgress(fitTask, 0.5, 1)).flat();
  return suggestions.sort((left, right) =>
    compareDates(left.nextDate, right.nextDate),
  );
}
