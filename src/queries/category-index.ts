import type { UseQueryResult } from '@tanstack/react-query';
import { selectCategoryIndex } from '../db/category-index';
import { type CategoryIndex, createCategoryIndex } from '../lib/category-index';
import { DEFAULT_CATEGORIES } from '../lib/default-categories';
import { useDatabaseQuery } from './use-database-query';

const DEFAULT_CATEGORY_INDEX = createCategoryIndex(DEFAULT_CATEGORIES);

/** For a screen that needs the loading and error states. */
export function useCategoryIndexQuery(): UseQueryResult<CategoryIndex> {
  return useDatabaseQuery(['categoryIndex'], (database) =>
    database.read(selectCategoryIndex),
  );
}

/** Returns the default categories until the first read resolves. */
export function useCategoryIndex(): CategoryIndex {
  return useCategoryIndexQuery().data ?? DEFAULT_CATEGORY_INDEX;
}
