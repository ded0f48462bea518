import type { LocalDate } from '../local-date';
import type { Transaction } from '../records';
import type { Ledger } from './ledger';

export type Price = {
  /** The first occurrence at this price. */
  from: LocalDate;
  amountMinor: number;
  /** Null for the first price. */
  changeMinor: number | null;
};

const RECENT_PAYMENT_COUNT = 12;

/** A bill's prices, oldest first. Empty for a plan and for a varying amount, whose terms do not set what is due. */
export function listPrices({ schedule, series }: Ledger): Price[] {
  if (schedule.type === 'installment' || schedule.isAmountEstimated) return [];

  const prices: Price[] = [];
  for (const { firstDate, term } of series.segments) {
    const previousMinor = prices[prices.length - 1]?.amountMinor;
    if (term.amountMinor === previousMinor) continue;
    prices.push({
      from: firstDate,
      amountMinor: term.amountMinor,
      changeMinor:
        previousMinor === undefined ? null : term.amountMinor - previousMinor,
    });
  }
  return prices;
}

/** The latest regular payments in the schedule's currency. `payments` are ordered by `occurrenceDate`. */
export function listRecentPayments(
  { schedule }: Ledger,
  payments: readonly Transaction[],
): Transaction[] {
  return payments
    .filter(({ role, currency }) => !role && currency === schedule.currency)
    .slice(-RECENT_PAYMENT_COUNT);
}
