import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { getCategoryIcon } from '../../components/category-icons';
import { ListRow } from '../../components/list-row';
import type { Kind } from '../../lib/records';
import { useCategoryIndex } from '../../queries/category-index';
import { CategoryPicker } from './category-picker';

type CategoryFieldProps = {
  kind: Kind;
  categoryId: string;
  onChange: (categoryId: string) => void;
};

/** A `ListGroup` row that shows the category and opens a `CategoryPicker`. */
export function CategoryField({
  kind,
  categoryId,
  onChange,
}: CategoryFieldProps): ReactElement {
  const index = useCategoryIndex();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <ListRow
        icon={getCategoryIcon(index.getCategory(categoryId).icon)}
        label="Category"
        value={index.getCategoryPath(categoryId)}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
      />
      <CategoryPicker
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        kind={kind}
        categoryId={categoryId}
        onChange={onChange}
      />
    </>
  );
}
