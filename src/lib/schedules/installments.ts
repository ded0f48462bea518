import type { LocalDate } from '../local-date';
import type { Schedule, Transaction } from '../records';
import { isSettled, type Ledger, mapPaymentsByIndex } from './ledger';
import { getOccurrenceAt, getShownDate } from './occurrences';

export type InstallmentChange = { totalMinor: number; paymentCount: number };

export type InstallmentErrorReason =
  /** The count would drop a paid, skipped or overdue payment, or leave none for the rest of the total. */
  | 'paymentCountTooSmall'
  /** The total does not cover what is paid and overdue, plus one minor unit for each future payment. */
  | 'totalTooSmall';

export type InstallmentResult =
  | { ok: true; schedule: Schedule }
  | { ok: false; reason: InstallmentErrorReason };

/** Equal payments rounded down, with the remainder on the last. */
export function splitInstallments(totalMinor: number, count: number): number[] {
  const paymentMinor = Math.floor(totalMinor / count);
  const amounts = new Array<number>(count).fill(paymentMinor);
  amounts[count - 1] = totalMinor - paymentMinor * (count - 1);
  return amounts;
}

/** True for an unsettled payment dated today or later, and for one that has no date yet. */
function isFutureIndex(
  ledger: Ledger,
  index: number,
  today: LocalDate,
): boolean {
  if (index >= ledger.series.length) return true;
  return getShownDate(ledger, index) >= today && !isSettled(ledger, index);
}

/** Splits (new total − paid − overdue) over the future payments. `payments` are the plan's transactions. */
export function resplitInstallments(
  ledger: Ledger,
  payments: readonly Transaction[],
  { totalMinor, paymentCount }: InstallmentChange,
  today: LocalDate,
): InstallmentResult {
  const { schedule } = ledger;
  const paymentByIndex = mapPaymentsByIndex(ledger, payments);
  const amounts = [...(schedule.installmentAmountsMinor ?? [])];
  const futureIndexes: number[] = [];
  let restMinor =
    totalMinor - (ledger.payments.paidMinor - ledger.payments.downPaymentMinor);

  for (
    let index = 0;
    index < Math.max(paymentCount, amounts.length);
    index += 1
  ) {
    if (isFutureIndex(ledger, index, today)) {
      if (index < paymentCount) futureIndexes.push(index);
      continue;
    }
    if (index >= paymentCount)
      return { ok: false, reason: 'paymentCountTooSmall' };

    const occurrence = getOccurrenceAt(ledger, index, today);
    if (occurrence?.state === 'overdue') restMinor -= occurrence.amountMinor;
    // Storing what was paid keeps the total right if the payment is deleted later.
    amounts[index] = paymentByIndex.get(index)?.amountMinor ?? amounts[index]!;
  }

  if (restMinor < futureIndexes.length)
    return { ok: false, reason: 'totalTooSmall' };
  if (futureIndexes.length === 0 && restMinor > 0) {
    return { ok: false, reason: 'paymentCountTooSmall' };
  }

  const futureAmounts =
    futureIndexes.length > 0
      ? splitInstallments(restMinor, futureIndexes.length)
      : [];
  futureIndexes.forEach((index, position) => {
    amounts[index] = futureAmounts[position]!;
  });
  return {
    ok: true,
    schedule: {
      ...schedule,
      totalMinor,
      occurrenceCount: paymentCount,
      amountMinor: futureAmounts[0] ?? schedule.amountMinor,
      installmentAmountsMinor: amounts.slice(0, paymentCount),
    },
  };
}
