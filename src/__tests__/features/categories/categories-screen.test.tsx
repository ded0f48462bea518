import { screen } from '@testing-library/react-native';
import { IO_ERROR } from '../../../../dev/sql-faults';
import { selectCategoryIndex } from '../../../db/category-index';
import {
  CATEGORY_COLORS,
  getDefaultCategoryId as getId,
} from '../../../lib/default-categories';
import { enterText, press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { addTransaction, readTransactions } from '../../support/test-database';

let app;
beforeEach(async () => {
  app = await renderApp({
    url: '/settings/categories',
    seed: (database) => addTransaction(database, { categoryId: getId('rent') }),
  });
});

const readIndex = () => app.database.read(selectCategoryIndex);
const queryButton = (name) => screen.queryByRole('button', { name });

it('adds an income subcategory with the chosen icon and colour', async () => {
  await press('Income', 'radio');
  await press('Add category');
  await enterText('Category name', 'Bonus');
  await press('Subcategory of, None');
  await press('Salary', 'radio');
  await press('Pink', 'radio');
  await press('Coins icon', 'radio');
  await press('Save');
  expect((await readIndex()).listSubcategories(getId('salary'))).toMatchObject([
    {
      name: 'Bonus',
      kind: 'income',
      color: CATEGORY_COLORS.pink,
      icon: 'hand-coins',
    },
  ]);
});

it('shows a new name in the list', async () => {
  await press('Leisure');
  await enterText('Category name', 'Fun');
  await press('Save');
  expect(queryButton('Fun')).toBeTruthy();
});

it('shows an error at a duplicate name', async () => {
  await press('Leisure');
  await enterText('Category name', 'food');
  await press('Save');
  expect(screen.getByText(/already have a category/)).toBeTruthy();
});

it('keeps the typed name when saving fails', async () => {
  await press('Leisure');
  await enterText('Category name', 'Fun');
  app.sqlFaults.writeError = IO_ERROR;
  await press('Save');
  expect(screen.getByDisplayValue('Fun')).toBeTruthy();
});

it('asks before it discards an edit', async () => {
  await press('Leisure');
  await enterText('Category name', 'Fun');
  await press('Close');
  expect(app.services.dialogs.getLastDialog().title).toBe('Discard changes?');
});

it('reorders categories with buttons', async () => {
  await press('Reorder');
  await press('Move Utilities up');
  const [first] = (await readIndex()).listTopLevelCategories('expense');
  expect(first.name).toBe('Utilities');
});

it('deletes an unused category at once, with Undo', async () => {
  await press('Leisure');
  await press('Delete category');
  expect(queryButton('Leisure')).toBeNull();
  await press('Undo');
  expect(queryButton('Leisure')).toBeTruthy();
});

it('asks before it deletes subcategories', async () => {
  await press('Food');
  await press('Delete category');
  expect(app.services.dialogs.getLastDialog().message).toBe(
    'Its 2 subcategories will be deleted too.',
  );
});

it('moves the records of a category in use to the chosen replacement', async () => {
  await press('Housing');
  await press('Delete category');
  await press('Groceries', 'radio');
  await press('Move to Groceries and delete');
  expect(await readTransactions(app.database)).toMatchObject([
    { categoryId: getId('groceries') },
  ]);
});

it('offers no replacement that is deleted or of the other kind', async () => {
  await press('Housing');
  await press('Delete category');
  const name = /^(Housing|Rent|Salary)$/;
  expect(screen.queryAllByRole('radio', { name })).toEqual([]);
});

it('offers no way to delete Uncategorized', async () => {
  await press('Uncategorized');
  expect(queryButton('Delete category')).toBeNull();
});

it('reports a link to a category that does not exist', async () => {
  await app.openUrl('/edit/category?categoryId=missing');
  expect(screen.getByText('Category not found')).toBeTruthy();
});
