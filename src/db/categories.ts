import type { CategoryIndex } from '../lib/category-index';
import {
  type CategoryValues,
  createCategorySchema,
  listCategoryAndSubcategoryIds,
  listSiblingCategories,
  reorderSiblingCategories,
} from '../lib/category-rules';
import { UNCATEGORIZED_ID } from '../lib/default-categories';
import type { Category } from '../lib/records';
import { selectCategoryIndex } from './category-index';
import type { ChangeSet } from './changes';
import type { Database, WriteSession } from './database';
import { JSON_LIST } from './sql';
import { selectRecords, TABLES } from './tables';

export type CategoryUsage = { scheduleCount: number; transactionCount: number };

function requireCategory(index: CategoryIndex, id: string): Category {
  const category = index.getCategory(id);
  if (category.id !== id) throw new Error(`No category has id "${id}"`);
  return category;
}

function getNextSortOrder(
  index: CategoryIndex,
  values: CategoryValues,
): number {
  return (listSiblingCategories(index, values).at(-1)?.sortOrder ?? -1) + 1;
}

/** Adds a category after its siblings. The change set's value is its id. */
export function createCategory(
  database: Database,
  values: CategoryValues,
): Promise<ChangeSet<string>> {
  return database.write(async (session) => {
    const index = await selectCategoryIndex(session);
    const fields = createCategorySchema(index, null).parse(values);
    const id = database.createId();
    const sortOrder = getNextSortOrder(index, fields);
    await session.saveRecords('category', [{ ...fields, id, sortOrder }]);
    return id;
  });
}

/** A category's `kind` never changes. With a new parent it moves after its new siblings. */
export function updateCategory(
  database: Database,
  id: string,
  edit: Partial<Omit<CategoryValues, 'kind'>>,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const index = await selectCategoryIndex(session);
    const category = requireCategory(index, id);
    const fields = createCategorySchema(index, id).parse({
      ...category,
      ...edit,
      kind: category.kind,
    });
    const sortOrder =
      fields.parentId === category.parentId
        ? category.sortOrder
        : getNextSortOrder(index, fields);
    await session.saveRecords('category', [{ ...fields, id, sortOrder }]);
  });
}

/** Swaps a category with its previous (-1) or next (1) sibling. */
export function moveCategory(
  database: Database,
  id: string,
  offset: -1 | 1,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    const index = await selectCategoryIndex(session);
    await session.saveRecords(
      'category',
      reorderSiblingCategories(index, requireCategory(index, id), offset),
    );
  });
}

/** Counts the records in a category and in its subcategories. */
export function readCategoryUsage(
  database: Database,
  id: string,
): Promise<CategoryUsage> {
  return database.read(async (session) => {
    const index = await selectCategoryIndex(session);
    const ids = JSON.stringify(listCategoryAndSubcategoryIds(index, id));
    const [usage] = await session.selectAll<CategoryUsage>(
      `SELECT
        (SELECT count(*) FROM schedules WHERE categoryId IN ${JSON_LIST}) AS scheduleCount,
        (SELECT count(*) FROM visible_transactions WHERE categoryId IN ${JSON_LIST}) AS transactionCount`,
      [ids, ids],
    );
    return usage!;
  });
}

async function reassignRecords(
  session: WriteSession,
  recordType: 'schedule' | 'transaction',
  categoryIds: readonly string[],
  replacementId: string,
): Promise<void> {
  const records = await selectRecords(
    session,
    recordType,
    `${TABLES[recordType].name} WHERE categoryId IN ${JSON_LIST}`,
    [JSON.stringify(categoryIds)],
  );
  await session.saveRecords(
    recordType,
    records.map((record) => ({ ...record, categoryId: replacementId })),
  );
}

/** Deletes a category with its subcategories, and moves their records to `replacementId`. */
export function deleteCategory(
  database: Database,
  id: string,
  replacementId: string,
): Promise<ChangeSet<void>> {
  return database.write(async (session) => {
    if (id === UNCATEGORIZED_ID) {
      throw new Error('The Uncategorized category cannot be deleted');
    }
    const index = await selectCategoryIndex(session);
    const { kind } = requireCategory(index, id);
    const deletedIds = listCategoryAndSubcategoryIds(index, id);
    const isSameKind =
      replacementId === UNCATEGORIZED_ID ||
      requireCategory(index, replacementId).kind === kind;
    if (!isSameKind || deletedIds.includes(replacementId)) {
      throw new Error(
        `replacementId "${replacementId}" must be a remaining category of kind "${kind}"`,
      );
    }

    await reassignRecords(session, 'schedule', deletedIds, replacementId);
    await reassignRecords(session, 'transaction', deletedIds, replacementId);
    await session.deleteRecords('category', deletedIds);
  });
}
