import { sumNumbers } from '../arrays';
import type { LocalDate } from '../local-date';
import { LIMITS, type Schedule, type Transaction } from '../records';
import { hasIndex } from './index-ranges';
import { type Ledger, mapPaymentsByIndex } from './ledger';
import { getOccurrenceAt, getScheduledValues } from './occurrences';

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

function isSettled(ledger: Ledger, index: number): boolean {
  return (
    hasIndex(ledger.paidIndexes, index) ||
    hasIndex(ledger.skippedIndexes, index)
  );
}

/** True for an unsettled payment dated today or later, and for one that has no date yet. */
function isFutureIndex(
  ledger: Ledger,
  index: number,
  today: LocalDate,
): boolean {
  if (index >= ledger.series.length) return true;
  const date =
    ledger.movedDateByIndex.get(index) ??
    getScheduledValues(ledger, index).date;
  return date >= today && !isSettled(ledger, index);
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

/**
 * Sets the payment at `index` to `amountMinor` and takes the difference from the last payment backwards.
 * A shortfall with no other unpaid payment adds one. An excess beyond all of them raises the total.
 */
export function adjustInstallments(
  ledger: Ledger,
  index: number,
  amountMinor: number,
): Schedule {
  const { schedule } = ledger;
  const previousAmounts = schedule.installmentAmountsMinor ?? [];
  const amounts = [...previousAmounts];
  let excessMinor = amountMinor - amounts[index]!;
  amounts[index] = amountMinor;

  for (let other = amounts.length - 1; other >= 0; other -= 1) {
    const otherMinor = amounts[other]!;
    if (other === index || otherMinor === 0 || isSettled(ledger, other))
      continue;
    const reductionMinor = Math.min(excessMinor, otherMinor);
    amounts[other] = otherMinor - reductionMinor;
    excessMinor -= reductionMinor;
  }
  if (excessMinor < 0 && amounts.length < LIMITS.occurrenceCount) {
    amounts.push(-excessMinor);
  }
  while (amounts[amounts.length - 1] === 0) amounts.pop();

  return {
    ...schedule,
    totalMinor:
      (schedule.totalMinor ?? 0) +
      sumNumbers(amounts) -
      sumNumbers(previousAmounts),
    occurrenceCount: amounts.length,
    installmentAmountsMinor: amounts,
  };
}

/**
 * An edit of the total spreads a skipped payment's share over the future ones. This takes it back
 * from them when the skip at `index` is undone. Null when no edit spread it.
 */
export function reclaimSkippedInstallment(
  ledger: Ledger,
  index: number,
): Schedule | null {
  const { schedule } = ledger;
  const amounts = schedule.installmentAmountsMinor;
  if (!amounts || schedule.totalMinor === null) return null;

  const amountMinor = amounts[index]!;
  const spreadMinor = Math.min(
    amountMinor,
    sumNumbers(amounts) - schedule.totalMinor,
  );
  if (spreadMinor <= 0) return null;

  const installmentAmountsMinor = [...amounts];
  installmentAmountsMinor[index] = amountMinor - spreadMinor;
  const reducedLedger = {
    ...ledger,
    schedule: { ...schedule, installmentAmountsMinor },
  };
  return adjustInstallments(reducedLedger, index, amountMinor);
}
