import type { FormatAmount } from '../../components/use-format-amount';
import type { OccurrenceDetail } from '../../db/occurrences';
import type { Formatter } from '../../lib/formatting';
import {
  type InstallmentAdjustment,
  previewInstallmentAdjustment,
} from '../../lib/schedules/installment-adjustment';

function describeChangedPayment(
  {
    index,
    isAdded,
    isLast,
  }: NonNullable<InstallmentAdjustment['changedPayment']>,
  amountText: string,
): string {
  if (isAdded) return `A last payment of ${amountText} is added.`;
  const subject = isLast ? 'The last payment' : `Payment ${index + 1}`;
  return `${subject} becomes ${amountText}.`;
}

/** What happens to the rest of a plan when one of its payments becomes `amountMinor`. */
export function describeAdjustment(
  { ledger, occurrence }: OccurrenceDetail,
  amountMinor: number,
  formatAmount: FormatAmount,
  { formatCount }: Formatter,
): string {
  const { currency } = ledger.schedule;
  const { removedCount, changedPayment, raisedTotalMinor } =
    previewInstallmentAdjustment(ledger, occurrence.index, amountMinor);

  const sentences = [
    removedCount > 0 && `${formatCount(removedCount, 'payment')} fewer.`,
    changedPayment &&
      describeChangedPayment(
        changedPayment,
        formatAmount(changedPayment.amountMinor, currency),
      ),
    raisedTotalMinor !== null &&
      `The total becomes ${formatAmount(raisedTotalMinor, currency)}.`,
  ];
  return sentences.filter(Boolean).join(' ');
}
