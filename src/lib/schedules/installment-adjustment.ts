import { adjustInstallments } from './installments';
import type { Ledger } from './ledger';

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
