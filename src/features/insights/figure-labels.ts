import {
  useFormatAmount,
  useIsAmountMasked,
} from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { CurrencyCode } from '../../lib/currencies';
import type { Figure } from '../../lib/insights/figures';
import type { FigureFilter } from '../../lib/insights/filter';
import { getRangeUnit } from '../../lib/insights/intervals';
import { type DateRange, getYear } from '../../lib/local-date';
import type { Kind } from '../../lib/records';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';
import { LABELS_BY_KIND } from '../entries/entry-labels';

/** "2027", "January 2027", "Fri, Jan 15" or "Jan 8 to Jan 14". */
export function useDescribeRange(): (range: DateRange) => string {
  const today = useToday();
  const { formatDate, formatWeekdayDate, formatMonthYear } = useFormatter();
  return (range) => {
    switch (getRangeUnit(range)) {
      case 'day':
        return formatWeekdayDate(range.from, today);
      case 'month':
        return formatMonthYear(range.from);
      case 'year':
        return String(getYear(range.from));
      case null:
        return `${formatDate(range.from, today)} to ${formatDate(range.to, today)}`;
    }
  };
}

/** "in January 2027", "on Fri, Jan 15" or "from Jan 8 to Jan 14". */
export function useDescribePeriod(): (range: DateRange) => string {
  const describeRange = useDescribeRange();
  return (range) => {
    const unit = getRangeUnit(range);
    const preposition = unit === 'day' ? 'on' : unit ? 'in' : 'from';
    return `${preposition} ${describeRange(range)}`;
  };
}

/** "Expenses in January 2027", "Housing › Rent on Fri, Jan 1". */
export function useDescribeFilter(): (filter: FigureFilter) => string {
  const describePeriod = useDescribePeriod();
  const { getCategoryPath } = useCategoryIndex();
  return (filter) => {
    const { categoryId, categoryScope, kind } = filter;
    const subject = categoryId
      ? getCategoryPath(categoryId)
      : LABELS_BY_KIND[kind].total;
    const scope = categoryScope === 'direct' ? ' with no subcategory' : '';
    return `${subject}${scope} ${describePeriod(filter)}`;
  };
}

/** "all paid", "all planned", "$45.00 paid", or "partly paid" while amounts are masked. */
export function useDescribeSettlement(
  currency: CurrencyCode,
): (figure: Figure, kind: Kind) => string {
  const formatAmount = useFormatAmount();
  const isMasked = useIsAmountMasked();
  return ({ paidMinor, projectedMinor }, kind) => {
    const paid = LABELS_BY_KIND[kind].paid.toLowerCase();
    const projected = LABELS_BY_KIND[kind].projected.toLowerCase();
    if (paidMinor === 0) return `all ${projected}`;
    if (projectedMinor === 0) return `all ${paid}`;
    return `${isMasked ? 'partly' : formatAmount(paidMinor, currency)} ${paid}`;
  };
}
