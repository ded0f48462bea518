import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { AmountInput } from '../../components/amount-input';
import { Button } from '../../components/button';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useFormatAmount } from '../../components/use-format-amount';
import type { OccurrenceDetail } from '../../db/occurrences';
import { getEarlierDate, type LocalDate } from '../../lib/local-date';
import { getDefaultPaymentDate } from '../../lib/schedules/occurrences';
import { useToday } from '../../stores/device-store';
import { joinLabels, LABELS_BY_KIND } from '../entries/entry-labels';
import { getOccurrenceKey } from '../entries/occurrence-keys';
import { useOccurrenceActions } from '../entries/use-occurrence-actions';
import { AmountCard } from './amount-card';
import { ButtonRow } from './button-row';
import { DifferenceSwitch } from './difference-switch';
import { getOverrideEditorRoute } from './occurrence-routes';
import { PaymentDateChips } from './payment-date-chips';
import { useOccurrenceAmount } from './use-occurrence-amount';

/** What the typed amount can be compared with: "Planned $96.00 · Last time $91.35". */
function useAmountCaption(
  { ledger, occurrence }: OccurrenceDetail,
  isAmountChanged: boolean,
): string {
  const formatAmount = useFormatAmount();
  const { currency } = ledger.schedule;
  const lastPayment = ledger.payments.recentPayments[0];
  const basis = occurrence.isEstimated ? 'Estimated' : 'Planned';
  return joinLabels([
    isAmountChanged
      ? `${basis} ${formatAmount(occurrence.amountMinor, currency)}`
      : occurrence.isEstimated && basis,
    lastPayment !== undefined &&
      `Last time ${formatAmount(lastPayment.amountMinor, currency)}`,
  ]);
}

/** Settles an unpaid occurrence. */
export function PaymentForm({
  detail,
}: {
  detail: OccurrenceDetail;
}): ReactElement {
  const { occurrence } = detail;
  const { type, kind } = occurrence.schedule;
  const today = useToday();
  const { markPaid, markSkipped, isPending } = useOccurrenceActions(occurrence);
  const amount = useOccurrenceAmount(occurrence);
  const caption = useAmountCaption(detail, amount.isChanged);
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  // A plan has a fixed total, so its difference is carried unless the person declines.
  const [carriesDifference, setCarriesDifference] = useState(
    type === 'installment',
  );
  const { leaveScreen } = useDiscardGuard(amount.isChanged);

  const { amountMinor } = amount;
  // The chosen date is in the future once the clock has been set back.
  const date = chosenDate
    ? getEarlierDate(chosenDate, today)
    : getDefaultPaymentDate(occurrence, today);
  const labels = LABELS_BY_KIND[kind];
  const amountLabel = `Amount ${labels.paid.toLowerCase()}`;

  async function submitPayment(): Promise<void> {
    if (amountMinor === null) return amount.showError();
    const result = await markPaid({ amountMinor, date, carriesDifference });
    if (result.ok) leaveScreen();
  }

  async function submitSkip(): Promise<void> {
    if ((await markSkipped()).ok) leaveScreen();
  }

  function openOverrideEditor(): void {
    const route = getOverrideEditorRoute({
      ...getOccurrenceKey(occurrence),
      amountText: amount.inputProps.value,
    });
    leaveScreen(() => router.replace(route));
  }

  return (
    <>
      <AmountCard title={amountLabel} caption={caption}>
        <AmountInput label={amountLabel} {...amount.inputProps} />
      </AmountCard>
      {amountMinor !== null && (
        <DifferenceSwitch
          detail={detail}
          amountMinor={amountMinor}
          isOn={carriesDifference}
          onChange={setCarriesDifference}
        />
      )}
      <PaymentDateChips
        dueDate={occurrence.date}
        value={date}
        onChange={setChosenDate}
      />
      <Button
        icon={Check}
        label={labels.markPaid}
        isBusy={isPending}
        onPress={submitPayment}
      />
      <ButtonRow
        actions={[
          { label: 'Skip', onPress: submitSkip },
          { label: 'Change this one', onPress: openOverrideEditor },
        ]}
      />
    </>
  );
}
