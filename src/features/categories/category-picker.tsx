import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { ListGroup } from '../../components/list-group';
import { OptionRow } from '../../components/option-picker';
import { PickerModal } from '../../components/picker-modal';
import { QueryContent } from '../../components/query-content';
import { createCategory } from '../../db/categories';
import type { CategoryIndex } from '../../lib/category-index';
import { listSiblingCategories } from '../../lib/category-rules';
import type { Kind } from '../../lib/records';
import {
  useCategoryIndex,
  useCategoryIndexQuery,
} from '../../queries/category-index';
import { useWrite } from '../../queries/use-write';
import { CategoryChoices } from './category-choices';
import { CategoryFormFields } from './category-form-fields';
import { buildNewCategoryValues, useCategoryForm } from './use-category-form';

type CategoryPickerProps = {
  isVisible: boolean;
  /** Also called after a selection. */
  onClose: () => void;
  /** Null lists both kinds and offers no new category, as a filter needs. */
  kind: Kind | null;
  categoryId: string | null;
  onChange: (categoryId: string) => void;
  /** Adds an "All categories" row, which is selected while `categoryId` is null. */
  onClear?: () => void;
};

/** Picks a category or a subcategory, or creates one, over a screen that keeps its state. */
export function CategoryPicker({
  isVisible,
  onClose,
  kind,
  categoryId,
  onChange,
  onClear,
}: CategoryPickerProps): ReactElement {
  const query = useCategoryIndexQuery();
  const index = useCategoryIndex();
  const { write } = useWrite();
  const [isCreating, setIsCreating] = useState(false);
  // The form outlives the modal, so a swipe down loses no typed name.
  const form = useCategoryForm(index, null, buildNewCategoryValues('expense'));

  function closePicker(): void {
    setIsCreating(false);
    onClose();
  }

  function selectCategory(id: string): void {
    onChange(id);
    closePicker();
  }

  function startCreating(newKind: Kind): void {
    if (form.getValues('kind') !== newKind) {
      form.reset(buildNewCategoryValues(newKind));
    }
    setIsCreating(true);
  }

  const saveCategory = form.handleSubmit(async (values) => {
    const result = await write((database) => createCategory(database, values));
    if (!result.ok) return;
    form.reset(buildNewCategoryValues(values.kind));
    selectCategory(result.value);
  });

  function renderChoices(loadedIndex: CategoryIndex): ReactElement {
    const choiceProps = {
      index: loadedIndex,
      selectedId: categoryId && loadedIndex.getCategory(categoryId).id,
      onSelect: selectCategory,
    };
    if (kind) {
      const categories = loadedIndex.listTopLevelCategories(kind);
      return <CategoryChoices {...choiceProps} categories={categories} />;
    }
    return (
      <>
        <CategoryChoices
          {...choiceProps}
          title="Expenses"
          categories={loadedIndex.listTopLevelCategories('expense')}
        />
        <CategoryChoices
          {...choiceProps}
          title="Income"
          categories={listSiblingCategories(loadedIndex, {
            kind: 'income',
            parentId: null,
          })}
        />
      </>
    );
  }

  if (isCreating) {
    return (
      <PickerModal
        title="New category"
        isVisible={isVisible}
        onClose={closePicker}
        headerRight={
          <Button
            variant="text"
            label="Add"
            accessibilityLabel="Add category"
            onPress={saveCategory}
          />
        }
      >
        <CategoryFormFields form={form} index={index} categoryId={null} />
      </PickerModal>
    );
  }

  return (
    <PickerModal
      title="Category"
      isVisible={isVisible}
      onClose={closePicker}
      headerRight={
        kind ? (
          <IconButton
            icon={Plus}
            label="New category"
            onPress={() => startCreating(kind)}
          />
        ) : undefined
      }
    >
      {onClear && (
        <ListGroup>
          <OptionRow
            label="All categories"
            isSelected={categoryId === null}
            onPress={() => {
              onClear();
              closePicker();
            }}
          />
        </ListGroup>
      )}
      <QueryContent query={query}>{renderChoices}</QueryContent>
    </PickerModal>
  );
}
