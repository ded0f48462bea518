import type { ReactElement } from 'react';
import { CategoriesScreen } from '../../src/features/categories/categories-screen';

export default function CategoriesRoute(): ReactElement {
  return <CategoriesScreen />;
}
