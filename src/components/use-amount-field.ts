import { type Ref, useState } from 'react';
import type { TextInput } from 'react-native';
import type { CurrencyCode } from '../lib/currencies';
import { AMOUNT_MASK } from '../lib/formatting';
import { parseAmount } from '../lib/money';
import { useLocale } from '../stores/device-store';
import type { InputProps } from './input';
import { useIsAmountMasked } from './use-format-amount';

const MAX_TEXT_LENGTH = 20;

export type AmountFieldProps = {
  /** Read by VoiceOver, such as "Amount" or "Total amount". */
  label: string;
  /** The typed text, which the form parses with `parseAmount`. */
  value: string;
  onChangeText: (text: string) => void;
  currency: CurrencyCode;
  onBlur?: () => void;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
};

type AmountField = {
  /** The valid amount to display over the input while it is not focused, or null to display the typed text. */
  displayedAmountMinor: number | null;
  inputProps: InputProps;
};

/** The behaviour that the large and the inline amount inputs share. */
export function useAmountField({
  currency,
  value,
  onBlur,
  ...props
}: AmountFieldProps): AmountField {
  const { decimalSeparator } = useLocale();
  const isMasked = useIsAmountMasked();
  const [isFocused, setIsFocused] = useState(false);
  const result = parseAmount(value, { currency, decimalSeparator });
  const displayedAmountMinor =
    result.ok && !isFocused ? result.amountMinor : null;

  return {
    displayedAmountMinor,
    inputProps: {
      ...props,
      // VoiceOver reads the value even when it is not drawn.
      value: isMasked && displayedAmountMinor !== null ? AMOUNT_MASK : value,
      keyboardType: 'decimal-pad',
      maxLength: MAX_TEXT_LENGTH,
      autoCorrect: false,
      selectTextOnFocus: value !== '',
      onFocus: () => setIsFocused(true),
      onBlur: () => {
        setIsFocused(false);
        onBlur?.();
      },
    },
  };
}
