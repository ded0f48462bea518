import {
  CATEGORY_ICONS,
  getCategoryIcon,
} from '../../components/category-icons';
import { DEFAULT_CATEGORIES } from '../../lib/default-categories';

it('has an icon for every default category', () => {
  expect(CATEGORY_ICONS.map(({ key }) => key)).toEqual(
    expect.arrayContaining(DEFAULT_CATEGORIES.map(({ icon }) => icon)),
  );
});

it('returns the tag icon for an unknown key', () => {
  expect(getCategoryIcon('unknown')).toBe(getCategoryIcon('tag'));
});
