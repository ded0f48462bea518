import { getMedian, sumNumbers } from '../arrays';
import type { Kind } from '../records';
import type { Frequency } from './frequencies';

export type AmountFit = { amountMinor: number; isAmountEstimated: boolean };

const RECENT_AMOUNT_COUNT = 6;
/** Exchange rates and price rises stay within this factor of the median. */
export const NARROW_SPREAD = 1.15;
/** Heating in winter and in summer does. */
const WIDE_SPREAD = 3;
const MIN_INLIER_RATIO = 0.8;
const MIN_MONTHLY_PERIOD_DAYS = 28;

function isWithinSpread(amounts: readonly number[], spread: number): boolean {
  const median = getMedian(amounts);
  const inliers = amounts.filter(
    (amount) => amount <= median * spread && amount >= median / spread,
  );
  return inliers.length >= amounts.length * MIN_INLIER_RATIO;
}

/** `amounts` are earliest first. Returns null when they vary as shopping does. */
export function fitAmounts(
  amounts: readonly number[],
  kind: Kind,
  { periodDays, minPaymentCount }: Frequency,
): AmountFit | null {
  const recentAmounts = amounts.slice(-RECENT_AMOUNT_COUNT);
  const changeCount = recentAmounts
    .slice(1)
    .filter((amount, index) => amount !== recentAmounts[index]).length;
  // A fixed price that rose stays fixed, at its latest value.
  if (changeCount * 2 < recentAmounts.length) {
    return { amountMinor: amounts.at(-1)!, isAmountEstimated: false };
  }

  // Groceries every Saturday are regular too, but they are not a bill.
  const isFrequentExpense =
    kind === 'expense' && periodDays < MIN_MONTHLY_PERIOD_DAYS;
  const allowsWideSpread =
    !isFrequentExpense && amounts.length > minPaymentCount;
  if (
    !isWithinSpread(
      amounts.slice(-2 * RECENT_AMOUNT_COUNT),
      allowsWideSpread ? WIDE_SPREAD : NARROW_SPREAD,
    )
  ) {
    return null;
  }
  return {
    amountMinor: Math.round(sumNumbers(recentAmounts) / recentAmounts.length),
    isAmountEstimated: true,
  };
}
