import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { DEFAULT_CATEGORIES } from '../../lib/default-categories';
import { useDatabaseQuery } from '../../queries/use-database-query';
import { press, runAndFlush } from '../support/interactions';
import { renderApp } from '../support/render-app';

const [category] = DEFAULT_CATEGORIES;

async function readCategoryName(database) {
  const [{ name }] = await database.read((session) =>
    session.selectAll('SELECT name FROM categories WHERE id = ?', [
      category.id,
    ]),
  );
  return name;
}

function renameCategory(app, name) {
  return runAndFlush(() =>
    app.database.write((session) =>
      session.saveRecords('category', [{ ...category, name }]),
    ),
  );
}

/** Renders a route at `path` that shows the result of `read`, and records the data of each render. */
async function renderQueryRoute(path, url, read = jest.fn(readCategoryName)) {
  const renderedData = [];
  function QueryRoute() {
    const { data } = useDatabaseQuery(['test', 'categoryName'], read);
    renderedData.push(data);
    return <Text testID="name">{data}</Text>;
  }
  const app = await renderApp({ url, routes: { [path]: QueryRoute } });
  return { app, read, renderedData };
}

it('reads again after a commit', async () => {
  const { app } = await renderQueryRoute('example', '/example');

  await renameCategory(app, 'Renamed');

  expect(screen.getByTestId('name')).toHaveTextContent('Renamed');
});

it('discards a first read that a commit overtook', async () => {
  const read = jest
    .fn(readCategoryName)
    .mockReturnValueOnce(new Promise(() => {}));
  const { app } = await renderQueryRoute('example', '/example', read);

  await renameCategory(app, 'Renamed');

  expect(screen.getByTestId('name')).toHaveTextContent('Renamed');
});

it('never shows a reopened screen the data from before a commit', async () => {
  const { app, renderedData } = await renderQueryRoute('example', '/example');
  await press('Back');
  await renameCategory(app, 'Renamed');
  renderedData.length = 0;

  await app.openUrl('/example');

  expect(new Set(renderedData)).toEqual(new Set([undefined, 'Renamed']));
});

describe('in a hidden tab', () => {
  async function commitWhileHidden() {
    const result = await renderQueryRoute('(tabs)/insights', '/insights');
    await press('Settings', 'tab');
    result.renderedData.length = 0;
    await renameCategory(result.app, 'Renamed');
    return result;
  }

  it('does not read after a commit', async () => {
    const { read } = await commitWhileHidden();

    expect(read).toHaveBeenCalledTimes(1);
  });

  it('goes from the previous data straight to the new data when selected', async () => {
    const { renderedData } = await commitWhileHidden();

    await press('Insights', 'tab');

    expect([...new Set(renderedData)]).toEqual([category.name, 'Renamed']);
  });
});
