import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { CategoryIndex } from '../../lib/category-index';
import {
  type CategoryValues,
  createCategorySchema,
} from '../../lib/category-rules';
import { CATEGORY_COLORS } from '../../lib/default-categories';
import type { Category, Kind } from '../../lib/records';

export type CategoryForm = UseFormReturn<CategoryValues>;

/** A new subcategory starts with its parent's icon and colour. */
export function buildNewCategoryValues(
  kind: Kind,
  parent?: Category,
): CategoryValues {
  return {
    name: '',
    kind,
    parentId: parent?.id ?? null,
    icon: parent?.icon ?? 'tag',
    color: parent?.color ?? CATEGORY_COLORS.blue,
  };
}

/** `categoryId` is the edited category, or null for a new one. */
export function useCategoryForm(
  index: CategoryIndex,
  categoryId: string | null,
  defaultValues: CategoryValues,
): CategoryForm {
  return useForm({
    defaultValues,
    resolver: zodResolver(createCategorySchema(index, categoryId)),
  });
}
