import { screen } from '@testing-library/react-native';
import { QueryContent } from '../../components/query-content';
import { Text } from '../../components/text';
import { press } from '../support/interactions';
import { renderComponent } from '../support/render-component';

function renderQuery(query) {
  return renderComponent(() => (
    <QueryContent
      query={query}
      isEmpty={(names) => names.length === 0}
      emptyState={<Text>No bills</Text>}
    >
      {(names) => <Text>{names.join()}</Text>}
    </QueryContent>
  ));
}

it('shows the skeleton until there is data', async () => {
  await renderQuery({ data: undefined });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

it.each([
  [{ data: ['Rent'] }, 'Rent'],
  [{ data: [] }, 'No bills'],
  [{ data: ['Rent'], isError: true }, 'Couldn’t load this'],
])('renders %j as %s', async (query, expected) => {
  await renderQuery(query);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('refetches on retry', async () => {
  const refetch = jest.fn();
  await renderQuery({ isError: true, refetch });
  await press('Try again');
  expect(refetch).toHaveBeenCalledTimes(1);
});
