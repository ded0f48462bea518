import type { Transaction } from './records';

/** The fields that a list row shows. A long list reads only these. */
export type TransactionSummary = Pick<
  Transaction,
  'id' | 'name' | 'kind' | 'amountMinor' | 'currency' | 'categoryId' | 'date'
>;
