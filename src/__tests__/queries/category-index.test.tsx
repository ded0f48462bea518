import { DEFAULT_CATEGORIES } from '../../lib/default-categories';
import { useCategoryIndex } from '../../queries/category-index';
import { runAndFlush } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { addTransaction } from '../support/test-database';

const [category] = DEFAULT_CATEGORIES;

/** Records the category's name at each render that follows the launch. */
async function renderCategoryRoute() {
  const renderedNames = [];
  function CategoryRoute() {
    renderedNames.push(useCategoryIndex().getCategory(category.id).name);
    return null;
  }
  const app = await renderApp({
    url: '/example',
    routes: { example: CategoryRoute },
  });
  renderedNames.length = 0;
  return { app, renderedNames };
}

it('renders again when a category changes', async () => {
  const { app, renderedNames } = await renderCategoryRoute();

  await runAndFlush(() =>
    app.database.write((session) =>
      session.saveRecords('category', [{ ...category, name: 'Renamed' }]),
    ),
  );

  expect(renderedNames).toEqual(['Renamed']);
});

it('does not render again after a commit that changes no category', async () => {
  const { app, renderedNames } = await renderCategoryRoute();

  await runAndFlush(() => addTransaction(app.database));

  expect(renderedNames).toEqual([]);
});
