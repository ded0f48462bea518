import type { CurrencyCode } from './currencies';

export type Money = { currency: CurrencyCode; amountMinor: number };

/** Orders `preferredCurrency` first and the rest by code. Amounts never rank currencies. */
export function sortCurrencies(
  currencies: Iterable<CurrencyCode>,
  preferredCurrency?: CurrencyCode,
): CurrencyCode[] {
  const codes = [...new Set(currencies)].sort();
  return [
    ...codes.filter((code) => code === preferredCurrency),
    ...codes.filter((code) => code !== preferredCurrency),
  ];
}

/** One total per currency, in the order of `sortCurrencies`. Nothing is converted. */
export function sumByCurrency(
  amounts: Iterable<Money>,
  preferredCurrency?: CurrencyCode,
): Money[] {
  const totals = new Map<CurrencyCode, number>();
  for (const { currency, amountMinor } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinor);
  }
  return sortCurrencies(totals.keys(), preferredCurrency).map((currency) => ({
    currency,
    amountMinor: totals.get(currency)!,
  }));
}
