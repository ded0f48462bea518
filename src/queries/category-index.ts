import {
  replaceEqualDeep,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { selectCategoryIndex } from '../db/category-index';
import { type CategoryIndex, createCategoryIndex } from '../lib/category-index';
import { DEFAULT_CATEGORIES } from '../lib/default-categories';
import { useDatabase } from '../stores/database-context';

const DEFAULT_CATEGORY_INDEX = createCategoryIndex(DEFAULT_CATEGORIES);

function keepEqualIndex(previous: unknown, next: unknown): unknown {
  const previousCategories = (previous as CategoryIndex | undefined)
    ?.categories;
  const { categories } = next as CategoryIndex;
  const isEqual =
    replaceEqualDeep(previousCategories, categories) === previousCategories;
  return isEqual ? previous : next;
}

/**
 * For a screen that needs the loading and error states. Every list row uses this query, so
 * unlike `useDatabaseQuery` it causes no render on a tab switch or on an unrelated commit.
 */
export function useCategoryIndexQuery(): UseQueryResult<CategoryIndex> {
  const database = useDatabase();
  return useQuery({
    queryKey: ['categoryIndex'],
    queryFn: () => database.read(selectCategoryIndex),
    structuralSharing: keepEqualIndex,
  });
}

/** Returns the default categories until the first read resolves. */
export function useCategoryIndex(): CategoryIndex {
  return useCategoryIndexQuery().data ?? DEFAULT_CATEGORY_INDEX;
}
