import type { CategoryIndex } from './category-index';
import type { CurrencyCode } from './currencies';
import { UNCATEGORIZED_ID } from './default-categories';
import {
  ALL_DATES,
  compareDates,
  type DateRange,
  type LocalDate,
  MAX_DATE,
} from './local-date';
import { formatPlainDecimal, splitDecimalText } from './money';
import type { Category, Kind } from './records';
import type { Ledger } from './schedules/ledger';
import { listUnpaidOccurrences } from './schedules/occurrences';
import { getScheduleStatus } from './schedules/schedule-progress';
import type { ScheduleSummary } from './schedules/schedule-summary';
import { normalizeSearchText } from './search-text';

export type SearchTerms = {
  /** Empty when only the filters apply. */
  normalizedText: string;
  /** The text as a plain decimal. Null unless the whole text is a number. */
  amountText: string | null;
};

export type SearchQuery = SearchTerms & {
  kind: Kind | null;
  categoryId: string | null;
  range: DateRange | null;
};

/** `ids`, or every id except `ids` when `isComplement`. Only a complement can include the ids of missing categories. */
export type CategorySet = { ids: string[]; isComplement: boolean };

/** `next` is the oldest unpaid occurrence within the query's range. */
export type ScheduleMatch = ScheduleSummary;

export function parseSearchTerms(
  text: string,
  decimalSeparator: string,
): SearchTerms {
  const numberText = text.replace(/^\s*\p{Sc}|\p{Sc}\s*$/gu, '');
  const parts = splitDecimalText(numberText, decimalSeparator);
  return {
    normalizedText: normalizeSearchText(text),
    amountText:
      parts &&
      (parts.fraction ? `${parts.whole}.${parts.fraction}` : parts.whole),
  };
}

export function isQueryEmpty({
  normalizedText,
  kind,
  categoryId,
  range,
}: SearchQuery): boolean {
  return !normalizedText && !kind && !categoryId && !range;
}

/** The categories that `isMatch` accepts, with their subcategories. */
function buildCategorySet(
  index: CategoryIndex,
  isMatch: (category: Category) => boolean,
): CategorySet {
  const isIncluded = (id: string): boolean =>
    isMatch(index.getCategory(id)) || isMatch(index.getTopLevelCategory(id));
  const isComplement = isIncluded(UNCATEGORIZED_ID);
  const ids = index.categories
    .map(({ id }) => id)
    .filter((id) => isIncluded(id) !== isComplement);
  return { ids, isComplement };
}

export function findCategoriesByName(
  index: CategoryIndex,
  normalizedText: string,
): CategorySet {
  return buildCategorySet(index, ({ name }) =>
    normalizeSearchText(name).includes(normalizedText),
  );
}

export function findCategoriesById(
  index: CategoryIndex,
  categoryId: string,
): CategorySet {
  const category = index.getCategory(categoryId);
  return buildCategorySet(index, ({ id }) => id === category.id);
}

function hasCategory(
  { ids, isComplement }: CategorySet,
  categoryId: string,
): boolean {
  return ids.includes(categoryId) !== isComplement;
}

function isAmountMatch(
  { amountText }: SearchTerms,
  amountMinor: number,
  currency: CurrencyCode,
): boolean {
  return (
    amountText !== null &&
    formatPlainDecimal(amountMinor, currency).includes(amountText)
  );
}

function compareScheduleMatches(
  left: ScheduleMatch,
  right: ScheduleMatch,
): number {
  return (
    compareDates(left.next?.date ?? MAX_DATE, right.next?.date ?? MAX_DATE) ||
    (left.ledger.schedule.name < right.ledger.schedule.name ? -1 : 1)
  );
}

/** The soonest due first. With a date range, a schedule matches only if it has an unpaid occurrence within it. */
export function matchSchedules(
  ledgers: readonly Ledger[],
  query: SearchQuery,
  index: CategoryIndex,
  today: LocalDate,
): ScheduleMatch[] {
  const { normalizedText, kind, categoryId, range } = query;
  const namedCategories = findCategoriesByName(index, normalizedText);
  const filterCategories = categoryId && findCategoriesById(index, categoryId);

  function matchLedger(ledger: Ledger): ScheduleMatch[] {
    const { schedule } = ledger;
    if (kind && schedule.kind !== kind) return [];
    if (filterCategories && !hasCategory(filterCategories, schedule.categoryId))
      return [];

    const hasTextMatch =
      normalizeSearchText(schedule.name).includes(normalizedText) ||
      normalizeSearchText(schedule.note).includes(normalizedText) ||
      hasCategory(namedCategories, schedule.categoryId);
    if (!hasTextMatch && query.amountText === null) return [];

    const [next = null] = listUnpaidOccurrences(
      ledger,
      range ?? ALL_DATES,
      today,
      1,
    );
    if (range && !next) return [];
    const { amountMinor } = next ?? schedule;
    if (!hasTextMatch && !isAmountMatch(query, amountMinor, schedule.currency))
      return [];
    return [{ ledger, next, status: getScheduleStatus(ledger, today) }];
  }

  return ledgers.flatMap(matchLedger).sort(compareScheduleMatches);
}
