import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { IconButton } from '../../components/icon-button';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { createCategory, updateCategory } from '../../db/categories';
import type { CategoryIndex } from '../../lib/category-index';
import { UNCATEGORIZED_ID } from '../../lib/default-categories';
import type { Category, Kind } from '../../lib/records';
import { useWrite } from '../../queries/use-write';
import { CategoryFormFields } from './category-form-fields';
import { CategoryReplacementStep } from './category-replacement-step';
import { useCategoryDeletion } from './use-category-deletion';
import { buildNewCategoryValues, useCategoryForm } from './use-category-form';

type CategoryEditorProps = {
  index: CategoryIndex;
  /** Null adds a category of `newKind`. */
  category: Category | null;
  newKind: Kind;
};

export function CategoryEditor({
  index,
  category,
  newKind,
}: CategoryEditorProps): ReactElement {
  const categoryId = category?.id ?? null;
  const form = useCategoryForm(
    index,
    categoryId,
    category ?? buildNewCategoryValues(newKind),
  );
  const { isDirty } = form.formState;
  const { leaveScreen } = useDiscardGuard(isDirty);
  const { write, isPending } = useWrite();
  const deletion = useCategoryDeletion(index, leaveScreen);

  const saveCategory = form.handleSubmit(async (values) => {
    if (category && !isDirty) return leaveScreen();
    const result = await write<unknown>(
      (database) =>
        category
          ? updateCategory(database, category.id, values)
          : createCategory(database, values),
      { successMessage: `${values.name} ${category ? 'saved' : 'added'}` },
    );
    if (result.ok) leaveScreen();
  });

  if (category && deletion.usage) {
    return (
      <CategoryReplacementStep
        index={index}
        category={category}
        usage={deletion.usage}
        isDeleting={deletion.isPending}
        onConfirm={(id) => deletion.completeDeletion(category, id)}
        onCancel={deletion.cancelDeletion}
      />
    );
  }

  return (
    <FormScreen
      title={category ? 'Edit category' : 'New category'}
      headerRight={
        category && category.id !== UNCATEGORIZED_ID ? (
          <IconButton
            icon={Trash2}
            label="Delete category"
            onPress={() => deletion.startDeletion(category)}
          />
        ) : undefined
      }
      footer={<Button label="Save" isBusy={isPending} onPress={saveCategory} />}
    >
      <CategoryFormFields form={form} index={index} categoryId={categoryId} />
    </FormScreen>
  );
}
