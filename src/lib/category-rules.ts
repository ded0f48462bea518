import { z } from 'zod';
import type { CategoryIndex } from './category-index';
import { UNCATEGORIZED_ID } from './default-categories';
import { type Category, type Kind, LIMITS } from './records';
import { normalizeSearchText } from './search-text';

/** What the category editor sets. */
export type CategoryValues = Pick<
  Category,
  'name' | 'parentId' | 'icon' | 'color' | 'kind'
>;

type CategoryPosition = Pick<Category, 'parentId' | 'kind'>;

/** In display order. Uncategorized has a fixed position, so it is excluded. */
export function listSiblingCategories(
  index: CategoryIndex,
  { parentId, kind }: CategoryPosition,
): Category[] {
  const siblings =
    parentId === null
      ? index.listTopLevelCategories(kind)
      : index.listSubcategories(parentId);
  return siblings.filter(({ id }) => id !== UNCATEGORIZED_ID);
}

/** Empty for a category that has subcategories, because there is only one level. */
export function listPossibleParents(
  index: CategoryIndex,
  kind: Kind,
  categoryId: string | null,
): Category[] {
  if (categoryId === UNCATEGORIZED_ID) return [];
  if (categoryId && index.listSubcategories(categoryId).length > 0) return [];
  return listSiblingCategories(index, { parentId: null, kind }).filter(
    ({ id }) => id !== categoryId,
  );
}

export function listCategoryAndSubcategoryIds(
  index: CategoryIndex,
  categoryId: string,
): string[] {
  return [
    categoryId,
    ...index.listSubcategories(categoryId).map(({ id }) => id),
  ];
}

/** The siblings whose `sortOrder` changes when `category` moves by `offset` positions. */
export function reorderSiblingCategories(
  index: CategoryIndex,
  category: Category,
  offset: -1 | 1,
): Category[] {
  const siblings = listSiblingCategories(index, category);
  const position = siblings.findIndex(({ id }) => id === category.id);
  const neighbor = siblings[position + offset];
  if (position === -1 || !neighbor) return [];

  const reordered = [...siblings];
  reordered[position] = neighbor;
  reordered[position + offset] = category;

  // Two devices can assign one `sortOrder` twice, so ties are broken here.
  let sortOrder = -Infinity;
  return reordered.flatMap((sibling, siblingIndex) => {
    sortOrder = Math.max(sortOrder + 1, siblings[siblingIndex]!.sortOrder);
    return sibling.sortOrder === sortOrder ? [] : { ...sibling, sortOrder };
  });
}

function isNameTaken(
  index: CategoryIndex,
  values: CategoryValues,
  categoryId: string | null,
): boolean {
  const name = normalizeSearchText(values.name);
  const siblings =
    values.parentId === null
      ? index.listTopLevelCategories(values.kind)
      : index.listSubcategories(values.parentId);
  return siblings.some(
    (sibling) =>
      sibling.id !== categoryId && normalizeSearchText(sibling.name) === name,
  );
}

/** `categoryId` is the edited category, or null for a new one. */
export function createCategorySchema(
  index: CategoryIndex,
  categoryId: string | null,
): z.ZodType<CategoryValues, CategoryValues> {
  return z
    .object({
      name: z
        .string()
        .trim()
        .min(1, 'Enter a name')
        .max(
          LIMITS.categoryNameLength,
          `Use ${LIMITS.categoryNameLength} characters or fewer`,
        ),
      parentId: z.string().nullable(),
      icon: z.string(),
      color: z.string(),
      kind: z.enum(['expense', 'income']),
    })
    .refine((values) => !isNameTaken(index, values, categoryId), {
      path: ['name'],
      message: 'You already have a category with this name here',
    })
    .refine(
      ({ parentId, kind }) =>
        parentId === null ||
        listPossibleParents(index, kind, categoryId).some(
          ({ id }) => id === parentId,
        ),
      { path: ['parentId'], message: 'Choose another parent category' },
    );
}
