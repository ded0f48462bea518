import { groupByKey } from './arrays';
import { DEFAULT_CATEGORIES, UNCATEGORIZED_ID } from './default-categories';
import type { Category, Kind } from './records';

export type CategoryIndex = {
  /** Every category, in display order. */
  categories: readonly Category[];
  /** A missing category reads as Uncategorized. */
  getCategory(id: string): Category;
  /** The category's parent, or the category itself when it has none. */
  getTopLevelCategory(id: string): Category;
  /** Uncategorized comes last, for either kind. */
  listTopLevelCategories(kind: Kind): Category[];
  listSubcategories(parentId: string): Category[];
  /** "Housing › Rent". */
  getCategoryPath(id: string): string;
};

const DEFAULT_UNCATEGORIZED = DEFAULT_CATEGORIES.find(
  ({ id }) => id === UNCATEGORIZED_ID,
)!;

function compareCategories(left: Category, right: Category): number {
  return left.sortOrder - right.sortOrder || (left.id < right.id ? -1 : 1);
}

/** Concurrent edits on two devices can leave a parent missing or nested. Such a child becomes top level. */
function detachInvalidParents(categories: readonly Category[]): Category[] {
  const topLevelIds = new Set(
    categories.filter(({ parentId }) => parentId === null).map(({ id }) => id),
  );
  return categories.map((category) =>
    category.parentId === null || topLevelIds.has(category.parentId)
      ? category
      : { ...category, parentId: null },
  );
}

export function createCategoryIndex(
  storedCategories: readonly Category[],
): CategoryIndex {
  const categories =
    detachInvalidParents(storedCategories).sort(compareCategories);
  const categoryById = new Map(categories.map((item) => [item.id, item]));
  const childrenByParentId = groupByKey(categories, (item) => item.parentId);
  const uncategorized =
    categoryById.get(UNCATEGORIZED_ID) ?? DEFAULT_UNCATEGORIZED;

  const getCategory = (id: string): Category =>
    categoryById.get(id) ?? uncategorized;
  const getTopLevelCategory = (id: string): Category =>
    getCategory(getCategory(id).parentId ?? id);

  return {
    categories,
    getCategory,
    getTopLevelCategory,
    listTopLevelCategories: (kind) => [
      ...(childrenByParentId.get(null) ?? []).filter(
        (category) => category.kind === kind && category !== uncategorized,
      ),
      uncategorized,
    ],
    listSubcategories: (parentId) => childrenByParentId.get(parentId) ?? [],
    getCategoryPath: (id) => {
      const { name, parentId } = getCategory(id);
      return parentId ? `${getCategory(parentId).name} › ${name}` : name;
    },
  };
}
