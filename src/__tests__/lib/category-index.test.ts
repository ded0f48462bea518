import { createCategoryIndex } from '../../lib/category-index';
import {
  DEFAULT_CATEGORIES,
  getDefaultCategoryId,
} from '../../lib/default-categories';

const RENT_ID = getDefaultCategoryId('rent');
const HOUSING_ID = getDefaultCategoryId('housing');
const index = createCategoryIndex(DEFAULT_CATEGORIES);

it('reads a missing category as Uncategorized', () => {
  expect(index.getTopLevelCategory('missing').name).toBe('Uncategorized');
});

it.each(['expense', 'income'])(
  'lists Uncategorized last for kind %s',
  (kind) => {
    expect(index.listTopLevelCategories(kind).at(-1).name).toBe(
      'Uncategorized',
    );
  },
);

it('names a subcategory with its parent', () => {
  expect(index.getCategoryPath(RENT_ID)).toBe('Housing › Rent');
});

it('makes a subcategory top level when its parent is missing', () => {
  const categories = DEFAULT_CATEGORIES.filter(({ id }) => id !== HOUSING_ID);
  expect(createCategoryIndex(categories).getTopLevelCategory(RENT_ID).id).toBe(
    RENT_ID,
  );
});
