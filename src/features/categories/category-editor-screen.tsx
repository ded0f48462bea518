import Shapes from 'lucide-react-native/icons/shapes';
import { type ReactElement, useState } from 'react';
import { closeScreen } from '../../components/close-screen';
import { EmptyState } from '../../components/empty-state';
import { QueryContent } from '../../components/query-content';
import { Screen } from '../../components/screen';
import type { CategoryIndex } from '../../lib/category-index';
import type { Kind } from '../../lib/records';
import { useCategoryIndexQuery } from '../../queries/category-index';
import { CategoryEditor } from './category-editor';

type CategoryEditorScreenProps = {
  /** Null adds a category of `newKind`. */
  categoryId: string | null;
  newKind: Kind;
};

function LoadedCategoryEditor({
  index,
  categoryId,
  newKind,
}: CategoryEditorScreenProps & { index: CategoryIndex }): ReactElement {
  // Read once, so that the form stays on screen while the modal closes after a deletion.
  const [category] = useState(
    () => index.categories.find(({ id }) => id === categoryId) ?? null,
  );

  if (categoryId !== null && !category) {
    return (
      <Screen title="Category">
        <EmptyState
          icon={Shapes}
          title="Category not found"
          message="It may have been deleted, here or on another device."
          action={{ label: 'Go back', onPress: closeScreen }}
        />
      </Screen>
    );
  }
  return <CategoryEditor index={index} category={category} newKind={newKind} />;
}

export function CategoryEditorScreen(
  props: CategoryEditorScreenProps,
): ReactElement {
  const query = useCategoryIndexQuery();
  if (query.data) return <LoadedCategoryEditor {...props} index={query.data} />;
  return (
    <Screen title="Category">
      <QueryContent query={query}>{() => null}</QueryContent>
    </Screen>
  );
}
