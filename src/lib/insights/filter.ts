import { z } from 'zod';
import type { CategoryIndex } from '../category-index';
import { isCurrencyCode } from '../currencies';
import { isLocalDate } from '../local-date';
import type { TransactionListParameters } from '../routes';
import type { Ledger } from '../schedules/ledger';

/** Selects the transactions and unpaid occurrences behind one figure. */
export type FigureFilter = Omit<TransactionListParameters, 'segment'>;

const parametersSchema = z
  .object({
    from: z.string().refine(isLocalDate),
    to: z.string().refine(isLocalDate),
    currency: z.string().refine(isCurrencyCode),
    kind: z.enum(['expense', 'income']),
    categoryId: z.string().optional(),
    categoryScope: z.literal('direct').optional(),
    segment: z.enum(['paid', 'projected']).optional(),
  })
  .refine(({ from, to }) => from <= to);

/** Null when a route parameter is absent or malformed. */
export function parseFilterParameters(
  parameters: unknown,
): TransactionListParameters | null {
  return parametersSchema.safeParse(parameters).data ?? null;
}

/** True when the filter names a category that was deleted. */
export function isFilterStale(
  { categoryId }: FigureFilter,
  index: CategoryIndex,
): boolean {
  return (
    categoryId !== undefined && index.getCategory(categoryId).id !== categoryId
  );
}

/** `recordCategoryId` can name a missing category, which counts as Uncategorized. */
export function isCategoryInFilter(
  recordCategoryId: string,
  { categoryId, categoryScope }: FigureFilter,
  index: CategoryIndex,
): boolean {
  if (categoryId === undefined) return true;
  const { id, parentId } = index.getCategory(recordCategoryId);
  return (
    id === categoryId || (parentId === categoryId && categoryScope !== 'direct')
  );
}

export function filterLedgers(
  ledgers: readonly Ledger[],
  filter: FigureFilter,
  index: CategoryIndex,
): Ledger[] {
  return ledgers.filter(
    ({ schedule }) =>
      schedule.kind === filter.kind &&
      schedule.currency === filter.currency &&
      isCategoryInFilter(schedule.categoryId, filter, index),
  );
}
