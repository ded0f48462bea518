import type { CategoryIndex } from '../category-index';
import {
  CATEGORY_COLORS,
  DEFAULT_CATEGORIES,
  UNCATEGORIZED_ID,
} from '../default-categories';
import type { Category, Draft, Kind } from '../records';
import { normalizeSearchText } from '../search-text';
import type { ImportRow } from './types';

export type CategoryMatcher = {
  /** The row's category. One that does not exist is added to `newCategories`. */
  matchCategory(row: ImportRow): Draft<Category>;
  newCategories: Draft<Category>[];
};

const COLORS = Object.values(CATEGORY_COLORS);
const DEFAULT_ICON = 'tag';
const DEFAULT_CATEGORY_BY_NAME = new Map(
  DEFAULT_CATEGORIES.map((item) => [normalizeSearchText(item.name), item]),
);

/** `scope` is the parent's id, or the kind for a top-level category. */
function getCategoryKey(scope: string, name: string): string {
  return `${scope}/${normalizeSearchText(name)}`;
}

/** Matches names without regard to case and diacritics, among the categories of the row's kind. */
export function createCategoryMatcher(
  index: CategoryIndex,
  createId: () => string,
): CategoryMatcher {
  const newCategories: Draft<Category>[] = [];
  const categoryByKey = new Map<string, Draft<Category>>();
  const subcategoryByKindKey = new Map<string, Draft<Category>>();
  const uncategorized = index.getCategory(UNCATEGORIZED_ID);
  // In reverse, so that the first of two equal names wins.
  for (const category of [...index.categories].reverse()) {
    const { parentId, kind, name } = category;
    categoryByKey.set(getCategoryKey(parentId ?? kind, name), category);
    if (parentId)
      subcategoryByKindKey.set(getCategoryKey(kind, name), category);
  }
  categoryByKey.set(
    getCategoryKey('income', uncategorized.name),
    uncategorized,
  );
  const firstSortOrder = (index.categories.at(-1)?.sortOrder ?? 0) + 1;

  function findOrCreateCategory(
    name: string,
    kind: Kind,
    parent?: Draft<Category>,
  ): Draft<Category> {
    const key = getCategoryKey(parent?.id ?? kind, name);
    const existingCategory = categoryByKey.get(key);
    if (existingCategory) return existingCategory;

    const template =
      DEFAULT_CATEGORY_BY_NAME.get(normalizeSearchText(name)) ?? parent;
    const category = {
      id: createId(),
      name,
      parentId: parent?.id ?? null,
      icon: template?.icon ?? DEFAULT_ICON,
      color: template?.color ?? COLORS[newCategories.length % COLORS.length]!,
      kind,
      sortOrder: firstSortOrder + newCategories.length,
    };
    categoryByKey.set(key, category);
    newCategories.push(category);
    return category;
  }

  function matchCategory(row: ImportRow): Draft<Category> {
    const { kind, categoryName, subcategoryName } = row;
    if (categoryName === '') return uncategorized;

    if (subcategoryName !== '') {
      const parent = findOrCreateCategory(categoryName, kind);
      return parent === uncategorized
        ? findOrCreateCategory(subcategoryName, kind)
        : findOrCreateCategory(subcategoryName, kind, parent);
    }
    // Another app's "Groceries" is Food › Groceries here. Dueline's own export names the exact level.
    const key = getCategoryKey(kind, categoryName);
    const subcategory = row.sourceId
      ? undefined
      : subcategoryByKindKey.get(key);
    return (
      categoryByKey.get(key) ??
      subcategory ??
      findOrCreateCategory(categoryName, kind)
    );
  }

  return { matchCategory, newCategories };
}
