import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CategoryEditorScreen } from '../../src/features/categories/category-editor-screen';

export default function CategoryEditorRoute(): ReactElement {
  const { categoryId, kind } = useLocalSearchParams();
  return (
    <CategoryEditorScreen
      categoryId={categoryId ? String(categoryId) : null}
      newKind={kind === 'income' ? 'income' : 'expense'}
    />
  );
}
