import { sumNumbers } from '../arrays';
import { LIMITS, type Schedule } from '../records';
import { hasIndex } from './index-ranges';
import { isSettled, type Ledger } from './ledger';

/** What changing one payment does to the rest of its plan. */
export type InstallmentAdjustment = {
  /** Other payments that are no longer needed. */
  removedCount: number;
  /** The one other payment whose amount changes, or that is added. */
  changedPayment: {
    index: number;
    amountMinor: number;
    isAdded: boolean;
    isLast: boolean;
  } | null;
  /** Set when the other payments cannot absorb an excess. */
  raisedTotalMinor: number | null;
};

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
 * from them when the skip at `index` is undone. Null when the total has room for the payment.
 */
export function reclaimSkippedInstallment(
  ledger: Ledger,
  index: number,
): Schedule | null {
  const { schedule } = ledger;
  const amounts = schedule.installmentAmountsMinor;
  if (!amounts || schedule.totalMinor === null) return null;

  const amountMinor = amounts[index]!;
  const owedAmounts = amounts.filter(
    (_, other) => other === index || !hasIndex(ledger.skippedIndexes, other),
  );
  const spreadMinor = Math.min(
    amountMinor,
    sumNumbers(owedAmounts) - schedule.totalMinor,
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

/** The effect of `adjustInstallments` with the same arguments. */
export function previewInstallmentAdjustment(
  ledger: Ledger,
  index: number,
  amountMinor: number,
): InstallmentAdjustment {
  const { installmentAmountsMinor, totalMinor } = ledger.schedule;
  const adjusted = adjustInstallments(ledger, index, amountMinor);
  const previousAmounts = installmentAmountsMinor ?? [];
  const amounts = adjusted.installmentAmountsMinor ?? [];
  const changedIndex = amounts.findIndex(
    (otherMinor, other) =>
      other !== index &&
      otherMinor > 0 &&
      otherMinor !== previousAmounts[other],
  );

  return {
    removedCount: previousAmounts.filter(
      (otherMinor, other) => otherMinor > 0 && !amounts[other],
    ).length,
    changedPayment:
      changedIndex === -1
        ? null
        : {
            index: changedIndex,
            amountMinor: amounts[changedIndex]!,
            isAdded: changedIndex >= previousAmounts.length,
            isLast: changedIndex === amounts.length - 1,
          },
    raisedTotalMinor:
      adjusted.totalMinor === totalMinor ? null : adjusted.totalMinor,
  };
}
