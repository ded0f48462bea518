import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { closeScreen } from '../../components/close-screen';
import { EmptyState } from '../../components/empty-state';

export function CategoryNotFound(): ReactElement {
  return (
    <EmptyState
      icon={Tag}
      title="Category not found"
      message="It may have been deleted. Its payments are now in another category."
      action={{ label: 'Go back', onPress: closeScreen }}
    />
  );
}
