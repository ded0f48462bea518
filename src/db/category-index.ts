import { type CategoryIndex, createCategoryIndex } from '../lib/category-index';
import type { SqlExecutor } from './sql';
import { selectRecords } from './tables';

export async function selectCategoryIndex(
  sql: SqlExecutor,
): Promise<CategoryIndex> {
  return createCategoryIndex(await selectRecords(sql, 'category'));
}
