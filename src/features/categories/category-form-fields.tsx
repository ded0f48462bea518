import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { Controller, useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { CategoryBadge } from '../../components/badge';
import { ListGroup } from '../../components/list-group';
import { OptionField } from '../../components/option-picker';
import { TextField } from '../../components/text-field';
import type { CategoryIndex } from '../../lib/category-index';
import { listPossibleParents } from '../../lib/category-rules';
import { UNCATEGORIZED_ID } from '../../lib/default-categories';
import { spacing } from '../../theme';
import { ColorGrid, IconGrid } from './category-appearance-grids';
import type { CategoryForm } from './use-category-form';

type CategoryFormFieldsProps = {
  form: CategoryForm;
  index: CategoryIndex;
  /** Null for a new category. */
  categoryId: string | null;
};

export function CategoryFormFields({
  form: { control },
  index,
  categoryId,
}: CategoryFormFieldsProps): ReactElement {
  const kind = useWatch({ control, name: 'kind' });
  const { field: icon } = useController({ control, name: 'icon' });
  const { field: color } = useController({ control, name: 'color' });
  const parent = useController({ control, name: 'parentId' });
  const parents = listPossibleParents(index, kind, categoryId);
  const parentOptions = [
    { value: null, label: 'None' },
    ...parents.map((category) => ({
      value: category.id,
      label: category.name,
      leading: <CategoryBadge category={category} size={32} />,
    })),
  ];
  const isUncategorized = categoryId === UNCATEGORIZED_ID;

  return (
    <>
      <View style={styles.preview}>
        <CategoryBadge
          category={{ icon: icon.value, color: color.value }}
          size={72}
        />
      </View>
      <ListGroup
        footer={
          isUncategorized
            ? 'Holds anything without a category, so it can’t be renamed or deleted.'
            : undefined
        }
      >
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              icon={Pencil}
              label="Category name"
              autoFocus={categoryId === null}
              readOnly={isUncategorized}
              value={field.value}
              onChangeText={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        {parents.length > 0 && (
          <OptionField
            icon={CornerDownRight}
            label="Subcategory of"
            options={parentOptions}
            value={parent.field.value}
            onChange={parent.field.onChange}
            error={parent.fieldState.error?.message}
          />
        )}
      </ListGroup>
      <ColorGrid value={color.value} onChange={color.onChange} />
      <IconGrid
        value={icon.value}
        onChange={icon.onChange}
        color={color.value}
      />
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingVertical: spacing.xs },
});
