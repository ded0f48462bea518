import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CategoryBadge } from '../../components/badge';
import { Chip, ChipRow } from '../../components/chip';
import { ListGroup } from '../../components/list-group';
import { OptionRow } from '../../components/option-picker';
import type { CategoryIndex } from '../../lib/category-index';
import type { Category } from '../../lib/records';
import { spacing } from '../../theme';

const BADGE_SIZE = 32;

type CategoryChoicesProps = {
  index: CategoryIndex;
  /** Top-level categories. */
  categories: readonly Category[];
  title?: string;
  selectedId: string | null;
  /** Hidden, with its subcategories. */
  excludedId?: string;
  onSelect: (categoryId: string) => void;
};

/** A row per category, with a chip per subcategory under it. */
export function CategoryChoices({
  index,
  categories,
  title,
  selectedId,
  excludedId,
  onSelect,
}: CategoryChoicesProps): ReactElement {
  const isOffered = ({ id }: Category): boolean => id !== excludedId;
  return (
    <ListGroup title={title}>
      {categories.filter(isOffered).map((category) => {
        const subcategories = index
          .listSubcategories(category.id)
          .filter(isOffered);
        return (
          <View key={category.id}>
            <OptionRow
              label={category.name}
              leading={<CategoryBadge category={category} size={BADGE_SIZE} />}
              isSelected={category.id === selectedId}
              onPress={() => onSelect(category.id)}
            />
            {subcategories.length > 0 && (
              <View style={styles.subcategories}>
                <ChipRow layout="wrap">
                  {subcategories.map(({ id, name }) => (
                    <Chip
                      key={id}
                      label={name}
                      isSelected={id === selectedId}
                      onPress={() => onSelect(id)}
                    />
                  ))}
                </ChipRow>
              </View>
            )}
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  subcategories: {
    paddingLeft: spacing.card + BADGE_SIZE + spacing.md,
    paddingRight: spacing.sm,
    paddingBottom: spacing.sm,
  },
});
