import { screen } from '@testing-library/react-native';
import { enterText, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

beforeEach(async () => {
  await renderApp({ url: '/edit/entry' });
  await enterText('Name', 'Vet');
  await press(/^Category/);
});

const getField = () => screen.getByRole('button', { name: /^Category/ });

it.each([
  ['Housing', 'Category, Housing'],
  ['Rent', 'Category, Housing › Rent'],
])('picks %s with one tap', async (name, expectedName) => {
  await press(name, 'radio');
  expect(getField()).toHaveAccessibleName(expectedName);
});

it('lists only the categories of the entry’s kind', () => {
  expect(screen.queryByRole('radio', { name: 'Salary' })).toBeNull();
});

it('selects a new category and keeps the editor’s draft', async () => {
  await press('New category');
  await enterText('Category name', 'Pets');
  await press('Add category');
  expect(getField()).toHaveAccessibleName('Category, Pets');
  expect(screen.getByDisplayValue('Vet')).toBeTruthy();
});

it('refuses a new category with no name', async () => {
  await press('New category');
  await press('Add category');
  expect(screen.getByText('Enter a name')).toBeTruthy();
});
