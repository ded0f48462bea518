import CircleCheck from 'lucide-react-native/icons/circle-check';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AmountInput } from '../../components/amount-input';
import { CurrencyButton } from '../../components/currency-picker';
import { DateField } from '../../components/date-field';
import type { DatePickerProps } from '../../components/date-picker';
import { StepperRow } from '../../components/stepper';
import type { PlanAmountMode } from '../../lib/forms/plan-input';
import { LIMITS } from '../../lib/records';
import { usePlanField } from './use-plan-field';

const AMOUNT_LABELS = {
  total: { label: 'Total amount', caption: 'Total' },
  payment: { label: 'Payment amount', caption: 'Each payment' },
  price: { label: 'Price', caption: 'Price' },
};

type PlanAmountFieldProps = {
  amountMode: PlanAmountMode;
  autoFocus?: boolean;
  isCurrencyLocked?: boolean;
};

export function PlanAmountField({
  amountMode,
  autoFocus,
  isCurrencyLocked,
}: PlanAmountFieldProps): ReactElement {
  const { value, onChange, error, inputRef } = usePlanField('terms.amountText');
  const currency = usePlanField('terms.currency');
  const { label, caption } = AMOUNT_LABELS[amountMode];
  return (
    <View>
      <AmountInput
        ref={inputRef}
        label={label}
        autoFocus={autoFocus}
        currency={currency.value}
        value={value}
        onChangeText={onChange}
        error={error}
      />
      <CurrencyButton
        caption={`${caption} in ${currency.value}`}
        value={currency.value}
        onChange={currency.onChange}
        isLocked={isCurrencyLocked}
      />
    </View>
  );
}

export function PaymentCountField(): ReactElement {
  const { value, onChange, error, inputRef } =
    usePlanField('terms.paymentCount');
  return (
    <StepperRow
      ref={inputRef}
      icon={Layers}
      label="Number of payments"
      title="Payments"
      min={LIMITS.minInstallmentCount}
      max={LIMITS.maxInstallmentCount}
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}

export function PaidCountField({
  paymentCountText,
}: {
  paymentCountText: string;
}): ReactElement {
  const { value, onChange, error, inputRef } = usePlanField('terms.paidCount');
  return (
    <StepperRow
      ref={inputRef}
      icon={CircleCheck}
      label="Payments already made"
      title="Already made"
      min={0}
      max={Math.max(0, (Number(paymentCountText) || 0) - 1)}
      value={value}
      onChangeText={onChange}
      error={error}
    />
  );
}

export function DueDateField(
  props: Pick<DatePickerProps, 'quickDates'> & { label: string },
): ReactElement {
  const { value, onChange, error } = usePlanField('terms.date');
  return (
    <DateField {...props} value={value} onChange={onChange} error={error} />
  );
}
