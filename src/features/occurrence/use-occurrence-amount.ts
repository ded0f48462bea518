import { useState } from 'react';
import { useFormatter } from '../../components/use-formatter';
import { parseAmount } from '../../lib/money';
import type { Occurrence } from '../../lib/schedules/occurrences';
import { useLocale } from '../../stores/device-store';

type OccurrenceAmount = {
  /** Null while the text is not a valid amount. */
  amountMinor: number | null;
  /** True unless the field holds the occurrence's own amount. */
  isChanged: boolean;
  inputProps: {
    value: string;
    onChangeText(text: string): void;
    currency: string;
    error: string | undefined;
  };
  setAmount(amountMinor: number): void;
  /** From now on the field shows why its text is invalid. */
  showError(): void;
};

/** The state of an `AmountInput` that starts at `initialText`, or else at the amount of `occurrence`. */
export function useOccurrenceAmount(
  occurrence: Occurrence,
  initialText?: string,
): OccurrenceAmount {
  const { decimalSeparator } = useLocale();
  const { formatAmountInput, describeAmountError } = useFormatter();
  const [typedText, setTypedText] = useState(initialText);
  const [isErrorShown, setIsErrorShown] = useState(false);

  const { currency } = occurrence.schedule;
  const text = typedText ?? formatAmountInput(occurrence.amountMinor, currency);
  const result = parseAmount(text, { currency, decimalSeparator });
  const amountMinor = result.ok ? result.amountMinor : null;

  return {
    amountMinor,
    isChanged: amountMinor !== occurrence.amountMinor,
    inputProps: {
      value: text,
      onChangeText: setTypedText,
      currency,
      error:
        isErrorShown && !result.ok
          ? describeAmountError(result.reason, currency)
          : undefined,
    },
    setAmount: (nextMinor) =>
      setTypedText(formatAmountInput(nextMinor, currency)),
    showError: () => setIsErrorShown(true),
  };
}
