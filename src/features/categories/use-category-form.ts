import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { CategoryIndex } from '../../lib/category-index';
import {
  type CategoryValues,
  createCategorySchema,
} from '../../lib/category-rules';
import { CATEGORY_COLORS } from '../../lib/default-categories';
import type { Kind } from '../../lib/records';

export type CategoryForm = UseFormReturn<CategoryValues>;

export function buildNewCategoryValues(kind: Kind): CategoryValues {
  return {
    name: '',
    kind,
    parentId: null,
    icon: 'tag',
    color: CATEGORY_COLORS.blue,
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
