import type { Transaction } from '../records';
import { normalizeSearchText } from '../search-text';

export type PaymentContent = Pick<
  Transaction,
  'date' | 'kind' | 'currency' | 'amountMinor' | 'name'
>;

/** Equal for payments that a user could not tell apart. */
export function getContentKey(payment: PaymentContent): string {
  const { date, kind, currency, amountMinor, name } = payment;
  return `${date}|${kind}|${currency}|${amountMinor}|${normalizeSearchText(name)}`;
}

/** A subscription is the same one after its date or its price has changed. */
export function getSubscriptionKey({
  currency,
  name,
}: Pick<PaymentContent, 'currency' | 'name'>): string {
  return `${currency}|${normalizeSearchText(name)}`;
}

/** Returns a function that appends an ordinal to each key, so that identical rows of one file get different keys. */
export function createKeySequencer(): (key: string) => string {
  const countByKey = new Map<string, number>();
  return (key) => {
    const ordinal = (countByKey.get(key) ?? 0) + 1;
    countByKey.set(key, ordinal);
    return `${key}#${ordinal}`;
  };
}
