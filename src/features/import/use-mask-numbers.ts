import { useIsAmountMasked } from '../../components/use-format-amount';
import { AMOUNT_MASK } from '../../lib/formatting';

/** Any number in a file's raw cells may be an amount, so all are masked while amounts are hidden. */
export function useMaskNumbers(): (text: string) => string {
  const isMasked = useIsAmountMasked();
  return (text) =>
    isMasked ? text.replace(/\p{Nd}[\p{Nd}.,]*/gu, AMOUNT_MASK) : text;
}
