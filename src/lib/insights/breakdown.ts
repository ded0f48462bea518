import type { CategoryIndex } from '../category-index';
import type { LocalDate } from '../local-date';
import type { Category } from '../records';
import type { Ledger } from '../schedules/ledger';
import { listUnpaidOccurrences } from '../schedules/occurrences';
import {
  createEmptyFigure,
  type Figure,
  getFigureTotal,
  sumFigures,
} from './figures';
import { type FigureFilter, filterLedgers, isCategoryInFilter } from './filter';
import { splitIntoIntervals } from './intervals';

export type BreakdownRow = {
  /** Selects exactly the rows that sum to `figure`. */
  filter: FigureFilter;
  figure: Figure;
  /** Null in the row of a day or month. */
  category: Category | null;
};

export type Breakdown = {
  filter: FigureFilter;
  total: Figure;
  /** Top-level categories, or the subcategories of the filter's category. Largest first. */
  categoryRows: BreakdownRow[];
  /** The days or months that have an amount, earliest first. */
  intervalRows: BreakdownRow[];
};

/** The transactions of one category in one interval, with any date in it. */
export type CategorySum = {
  date: LocalDate;
  categoryId: string;
  amountMinor: number;
};

function createCategoryRow(
  category: Category,
  filter: FigureFilter,
  index: CategoryIndex,
): BreakdownRow {
  // Beside its subcategories, a parent's row holds only the records filed directly under it.
  const isDirect =
    category.id === filter.categoryId &&
    index.listSubcategories(category.id).length > 0;
  return {
    category,
    figure: createEmptyFigure(),
    filter: {
      ...filter,
      categoryId: category.id,
      ...(isDirect && { categoryScope: 'direct' }),
    },
  };
}

function compareCategoryRows(left: BreakdownRow, right: BreakdownRow): number {
  return (
    getFigureTotal(right.figure) - getFigureTotal(left.figure) ||
    left.category!.sortOrder - right.category!.sortOrder
  );
}

function hasAmount({ figure }: BreakdownRow): boolean {
  return getFigureTotal(figure) > 0;
}

/** `paidSums` match the filter's dates, kind and currency. The dates are a calendar day, month or year. */
export function buildBreakdown(
  ledgers: readonly Ledger[],
  paidSums: readonly CategorySum[],
  filter: FigureFilter,
  index: CategoryIndex,
  today: LocalDate,
): Breakdown {
  const { ranges, getIndex } = splitIntoIntervals(filter);
  const intervalRows = ranges.map((range) => ({
    filter: { ...filter, ...range },
    figure: createEmptyFigure(),
    category: null,
  }));
  const rowByCategoryId = new Map<string, BreakdownRow>();

  function getCategoryFigure(categoryId: string): Figure {
    const category = filter.categoryId
      ? index.getCategory(categoryId)
      : index.getTopLevelCategory(categoryId);
    const row =
      rowByCategoryId.get(category.id) ??
      createCategoryRow(category, filter, index);
    rowByCategoryId.set(category.id, row);
    return row.figure;
  }

  for (const { date, categoryId, amountMinor } of paidSums) {
    if (!isCategoryInFilter(categoryId, filter, index)) continue;
    getCategoryFigure(categoryId).paidMinor += amountMinor;
    intervalRows[getIndex(date)]!.figure.paidMinor += amountMinor;
  }
  for (const ledger of filterLedgers(ledgers, filter, index)) {
    const categoryFigure = getCategoryFigure(ledger.schedule.categoryId);
    const occurrences = listUnpaidOccurrences(ledger, filter, today);
    for (const { date, amountMinor } of occurrences) {
      categoryFigure.projectedMinor += amountMinor;
      intervalRows[getIndex(date)]!.figure.projectedMinor += amountMinor;
    }
  }

  return {
    filter,
    total: sumFigures(intervalRows.map(({ figure }) => figure)),
    categoryRows: [...rowByCategoryId.values()]
      .filter(hasAmount)
      .sort(compareCategoryRows),
    intervalRows: intervalRows.filter(hasAmount),
  };
}
