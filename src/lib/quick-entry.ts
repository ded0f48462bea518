import type { CategoryIndex } from './category-index';
import { type CurrencyCode, getCurrencyExponent } from './currencies';
import { getDefaultCategoryId } from './default-categories';
import { AMOUNT_MASK } from './formatting';
import { getMaxAmountMinor, type ParseAmountOptions } from './money';
import type { Category } from './records';
import type { Occurrence } from './schedules/occurrences';
import { normalizeSearchText } from './search-text';

/** A digit, the decimal separator, or `BACKSPACE_KEY`. */
export type KeypadKey = string;

export const BACKSPACE_KEY: KeypadKey = 'backspace';

export type CategoryCount = { categoryId: string; count: number };

/** These lead the categories that have no history yet. */
const EVERYDAY_CATEGORY_IDS = (['food', 'transport', 'shopping'] as const).map(
  getDefaultCategoryId,
);
const MIN_NAME_PREFIX_LENGTH = 3;

/** Returns `amountText` unchanged when `key` would exceed the currency's decimals or the largest amount. */
export function applyKeypadKey(
  amountText: string,
  key: KeypadKey,
  { currency, decimalSeparator }: ParseAmountOptions,
): string {
  if (key === BACKSPACE_KEY) return amountText.slice(0, -1);

  const exponent = getCurrencyExponent(currency);
  const [whole = '', fraction] = amountText.split(decimalSeparator);
  if (key === decimalSeparator) {
    return fraction === undefined && exponent > 0
      ? (whole || '0') + key
      : amountText;
  }
  if (fraction !== undefined) {
    return fraction.length < exponent ? amountText + key : amountText;
  }
  if (whole === '0') return key;
  const isTooLarge =
    Number(whole + key) * 10 ** exponent > getMaxAmountMinor(currency);
  return isTooLarge ? amountText : whole + key;
}

/** The amount after a keyboard edit of a field that showed `AMOUNT_MASK` and now holds `fieldText`. */
export function applyMaskedEdit(amountText: string, fieldText: string): string {
  if (fieldText === AMOUNT_MASK.slice(0, -1)) return amountText.slice(0, -1);
  const typedText = fieldText.replaceAll(AMOUNT_MASK.charAt(0), '');
  return typedText === fieldText ? typedText : amountText + typedText;
}

/** The used categories and subcategories, the most used first, then the other top-level categories. */
export function rankCategories(
  index: CategoryIndex,
  categoryCounts: readonly CategoryCount[],
): Category[] {
  const countByCategory = new Map<Category, number>();
  for (const { categoryId, count } of categoryCounts) {
    const category = index.getCategory(categoryId);
    countByCategory.set(category, (countByCategory.get(category) ?? 0) + count);
  }
  const usedCategories = [...countByCategory]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([category]) => category);

  return [
    ...new Set([
      ...usedCategories,
      ...index.categories.filter(({ id }) =>
        EVERYDAY_CATEGORY_IDS.includes(id),
      ),
      ...index.listTopLevelCategories('expense'),
      ...index.listTopLevelCategories('income'),
    ]),
  ];
}

/** The first of `occurrences` in `currency` whose name equals `name`, or else has a word that starts with it. */
export function findOccurrenceByName(
  occurrences: readonly Occurrence[],
  name: string,
  currency: CurrencyCode,
): Occurrence | null {
  const typedName = normalizeSearchText(name);
  if (typedName === '') return null;

  const matches = occurrences.filter(
    ({ schedule }) =>
      schedule.currency === currency &&
      ` ${normalizeSearchText(schedule.name)}`.includes(` ${typedName}`),
  );
  const exactMatch = matches.find(
    ({ schedule }) => normalizeSearchText(schedule.name) === typedName,
  );
  const prefixMatch =
    typedName.length >= MIN_NAME_PREFIX_LENGTH ? matches[0] : undefined;
  return exactMatch ?? prefixMatch ?? null;
}
