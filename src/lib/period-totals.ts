import type { CurrencyCode } from './currencies';
import type { Kind } from './records';
import { isUnpaid, type Occurrence } from './schedules/occurrences';
import { type Money, sumByCurrency } from './totals';

export type KindMoney = Money & { kind: Kind };

/** Each list has one total per currency. */
export type PeriodTotals = {
  /** Recorded expenses. */
  paid: Money[];
  /** Unpaid expenses. */
  due: Money[];
  /** Received and expected. */
  income: Money[];
};

/** `transactions` can be rows or sums of rows. Only the unpaid `occurrences` count. */
export function sumPeriod(
  transactions: readonly KindMoney[],
  occurrences: readonly Occurrence[],
  preferredCurrency: CurrencyCode,
): PeriodTotals {
  const projected = occurrences
    .filter(isUnpaid)
    .map(({ schedule: { kind, currency }, amountMinor }) => ({
      kind,
      currency,
      amountMinor,
    }));
  const sumKind = (amounts: readonly KindMoney[], kind: Kind): Money[] =>
    sumByCurrency(
      amounts.filter((amount) => amount.kind === kind),
      preferredCurrency,
    );

  return {
    paid: sumKind(transactions, 'expense'),
    due: sumKind(projected, 'expense'),
    income: sumKind([...transactions, ...projected], 'income'),
  };
}

/** 0 when `totals` has no line in `currency`. */
export function getTotalMinor(
  totals: readonly Money[],
  currency: CurrencyCode,
): number {
  return totals.find((total) => total.currency === currency)?.amountMinor ?? 0;
}
