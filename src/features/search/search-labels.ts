import type { Kind } from '../../lib/records';

export const KIND_LABELS: Record<Kind, string> = {
  expense: 'Expenses',
  income: 'Income',
};
