import { useCallback } from 'react';
import type { CurrencyCode } from '../lib/currencies';
import { AMOUNT_MASK } from '../lib/formatting';
import type { Kind } from '../lib/records';
import { useSettings } from '../stores/settings-store';
import { useFormatter } from './use-formatter';

export type AmountOptions = {
  /** `income` adds a leading "+". */
  kind?: Kind;
  /** Adds a leading "~". */
  isEstimate?: boolean;
  /** `whole` is "$1,200". `compact` is the axis label "1.2k". */
  precision?: 'exact' | 'whole' | 'compact';
};

export type FormatAmount = (
  amountMinor: number,
  currency: CurrencyCode,
  options?: AmountOptions,
) => string;

export function useIsAmountMasked(): boolean {
  return useSettings((settings) => settings.isAmountMasked);
}

function getAmountMarks(
  amountMinor: number,
  { kind, isEstimate }: AmountOptions,
): string {
  const sign = kind === 'income' && amountMinor > 0 ? '+' : '';
  return (isEstimate ? '~' : '') + sign;
}

/** Formats amounts for sentences and accessibility labels. While amounts are masked, it returns only the mask. */
export function useFormatAmount(): FormatAmount {
  const formatter = useFormatter();
  const isMasked = useIsAmountMasked();

  return useCallback(
    (amountMinor, currency, options = {}) => {
      if (isMasked) return AMOUNT_MASK;
      const format = {
        exact: formatter.formatMoney,
        whole: formatter.formatWholeMoney,
        compact: formatter.formatCompactAmount,
      }[options.precision ?? 'exact'];
      return (
        getAmountMarks(amountMinor, options) + format(amountMinor, currency)
      );
    },
    [formatter, isMasked],
  );
}
