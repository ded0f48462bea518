import { type ReactElement, useState } from 'react';
import { Button } from '../../components/button';
import { FormScreen } from '../../components/form-screen';
import { ScreenIntro } from '../../components/screen-intro';
import { useFormatter } from '../../components/use-formatter';
import type { CategoryUsage } from '../../db/categories';
import type { CategoryIndex } from '../../lib/category-index';
import { UNCATEGORIZED_ID } from '../../lib/default-categories';
import type { Category } from '../../lib/records';
import { CategoryChoices } from './category-choices';

type CategoryReplacementStepProps = {
  index: CategoryIndex;
  category: Category;
  usage: CategoryUsage;
  isDeleting: boolean;
  onConfirm: (replacementId: string) => void;
  onCancel: () => void;
};

/** Asks where the records of a category in use should go. */
export function CategoryReplacementStep({
  index,
  category,
  usage: { scheduleCount, transactionCount },
  isDeleting,
  onConfirm,
  onCancel,
}: CategoryReplacementStepProps): ReactElement {
  const { formatCount } = useFormatter();
  const [replacementId, setReplacementId] = useState(
    category.parentId ?? UNCATEGORIZED_ID,
  );
  const usageText = [
    scheduleCount > 0 && formatCount(scheduleCount, 'bill'),
    transactionCount > 0 && formatCount(transactionCount, 'transaction'),
  ]
    .filter(Boolean)
    .join(' and ');
  const subject =
    index.listSubcategories(category.id).length > 0
      ? `${category.name} and its subcategories`
      : category.name;

  return (
    <FormScreen
      title="Delete category"
      headerRight={<Button variant="text" label="Cancel" onPress={onCancel} />}
      footer={
        <Button
          variant="danger"
          label={`Move to ${index.getCategory(replacementId).name} and delete`}
          isBusy={isDeleting}
          onPress={() => onConfirm(replacementId)}
        />
      }
    >
      <ScreenIntro
        title="Choose a replacement"
        message={`Deleting ${subject} moves ${usageText} to the category you choose.`}
      />
      <CategoryChoices
        index={index}
        categories={index.listTopLevelCategories(category.kind)}
        selectedId={replacementId}
        excludedId={category.id}
        onSelect={setReplacementId}
      />
    </FormScreen>
  );
}
