import { router } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { CategoryBadge } from '../../components/badge';
import { IconButton } from '../../components/icon-button';
import { ListRow } from '../../components/list-row';
import { moveCategory } from '../../db/categories';
import type { CategoryIndex } from '../../lib/category-index';
import { listSiblingCategories } from '../../lib/category-rules';
import type { Category } from '../../lib/records';
import { useWrite } from '../../queries/use-write';
import { useServices } from '../../stores/services-context';
import { spacing } from '../../theme';

type CategoryProps = { index: CategoryIndex; category: Category };

function MoveButtons({ index, category }: CategoryProps): ReactElement {
  const { haptics } = useServices();
  const { write } = useWrite();
  const siblings = listSiblingCategories(index, category);
  const position = siblings.indexOf(category);

  async function moveBy(offset: -1 | 1): Promise<void> {
    const result = await write((database) =>
      moveCategory(database, category.id, offset),
    );
    if (!result.ok) return;
    haptics.playFeedback('selection');
    AccessibilityInfo.announceForAccessibility(
      `${category.name}, ${position + offset + 1} of ${siblings.length}`,
    );
  }

  // Uncategorized, and a category with no siblings, cannot move.
  if (position === -1 || siblings.length === 1) return <View />;
  return (
    <View style={styles.moveButtons}>
      <IconButton
        variant="plain"
        icon={ArrowUp}
        label={`Move ${category.name} up`}
        isDisabled={position === 0}
        onPress={() => moveBy(-1)}
      />
      <IconButton
        variant="plain"
        icon={ArrowDown}
        label={`Move ${category.name} down`}
        isDisabled={position === siblings.length - 1}
        onPress={() => moveBy(1)}
      />
    </View>
  );
}

export function CategoryRow({
  index,
  category,
  isReordering,
}: CategoryProps & { isReordering: boolean }): ReactElement {
  const isSubcategory = category.parentId !== null;
  const leading = (
    <View style={isSubcategory && styles.indented}>
      <CategoryBadge category={category} size={isSubcategory ? 30 : 36} />
    </View>
  );

  if (isReordering) {
    return (
      <ListRow
        label={category.name}
        leading={leading}
        trailing={<MoveButtons index={index} category={category} />}
      />
    );
  }
  return (
    <ListRow
      label={category.name}
      accessibilityLabel={
        isSubcategory ? `${category.name}, subcategory` : category.name
      }
      leading={leading}
      onPress={() =>
        router.push({
          pathname: '/edit/category',
          params: { categoryId: category.id },
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  indented: { marginLeft: spacing.xl },
  moveButtons: { flexDirection: 'row', marginRight: -spacing.sm },
});
