import { screen } from '@testing-library/react-native';
import { EntryRow } from '../../../components/entry-row';
import { press } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { addBill, addTransaction } from '../../support/test-database';

function listRowProps() {
  return screen.UNSAFE_getAllByType(EntryRow).map(({ props }) => props);
}

it('renders no row again on a tab switch', async () => {
  await renderApp({
    async seed(database) {
      await addBill(database);
      await addTransaction(database);
    },
  });
  await press('Timeline', 'tab');
  const previousProps = new Set(listRowProps());

  await press('Overview', 'tab');
  await press('Timeline', 'tab');

  const renderedProps = listRowProps().filter(
    (props) => !previousProps.has(props),
  );
  expect(renderedProps.map(({ title }) => title)).toEqual([]);
});
