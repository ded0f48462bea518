import { fireEvent, screen } from '@testing-library/react-native';
import { FlashList } from '@shopify/flash-list';
import { getDefaultCategoryId } from '../../../lib/default-categories';
import {
  JANUARY_EXPENSES_QUERY,
  seedHousehold,
} from '../../support/insights-data';
import { press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import { addTransaction } from '../../support/test-database';

const UTILITIES_QUERY = `${JANUARY_EXPENSES_QUERY}&categoryId=${getDefaultCategoryId('utilities')}`;

function openList(query = JANUARY_EXPENSES_QUERY, seed = seedHousehold) {
  return renderApp({ url: `/transactions?${query}`, seed });
}

it('shows how paid and planned make up the figure', async () => {
  await openList();
  expect(screen.getByText('$1,354.50')).toBeOnTheScreen();
  expect(screen.getByText('$1,280.00 paid + $74.50 planned')).toBeOnTheScreen();
});

it.each([
  ['Expenses in January 2027', JANUARY_EXPENSES_QUERY],
  ['Income in 2027', 'from=2027-01-01&to=2027-12-31&currency=USD&kind=income'],
  [
    'Expenses from Jan 8 to Jan 14',
    'from=2027-01-08&to=2027-01-14&currency=USD&kind=expense',
  ],
  [
    'Housing › Rent in January 2027',
    `${JANUARY_EXPENSES_QUERY}&categoryId=${getDefaultCategoryId('rent')}`,
  ],
])('words its filter as "%s"', async (expected, query) => {
  await openList(query);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it.each([
  ['Paid', 'by default', JANUARY_EXPENSES_QUERY],
  ['Planned', 'when nothing is paid', UTILITIES_QUERY],
  ['Planned', 'when asked to', `${JANUARY_EXPENSES_QUERY}&segment=projected`],
])('opens on %s %s', async (name, _, query) => {
  await openList(query);
  expect(screen.getByRole('radio', { name })).toBeChecked();
});

it('moves a bill from Planned to Paid when it is marked paid', async () => {
  await openList(UTILITIES_QUERY);
  await runAndFlush(() =>
    fireEvent(
      screen.getByRole('button', { name: /^Internet/ }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'Mark paid' },
      },
    ),
  );
  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();

  await press('Paid', 'radio');
  expect(
    screen.getByRole('button', { name: /^Internet, Today/ }),
  ).toBeOnTheScreen();
});

describe('with more transactions than one read holds', () => {
  async function seedMany(database) {
    for (let count = 0; count < 150; count += 1) {
      await addTransaction(database, { amountMinor: 100 });
    }
  }

  it('totals all of them', async () => {
    await openList(JANUARY_EXPENSES_QUERY, seedMany);
    expect(screen.getByText('$150.00 paid + $0.00 planned')).toBeOnTheScreen();
  });

  it('reads the rest at the end of the list', async () => {
    await openList(JANUARY_EXPENSES_QUERY, seedMany);
    // Overview's list stays mounted under this screen.
    const getList = () => screen.UNSAFE_getAllByType(FlashList).at(-1);
    await runAndFlush(() => getList().props.onEndReached?.());
    expect(getList().props.data).toHaveLength(150);
  });
});

it.each([
  ['Nothing at this link', ''],
  [
    'Nothing at this link',
    'from=2027-02-30&to=2027-03-31&currency=USD&kind=expense',
  ],
  [
    'Nothing at this link',
    'from=2027-03-31&to=2027-03-01&currency=USD&kind=expense',
  ],
  [
    'Nothing at this link',
    'from=2027-03-01&to=2027-03-31&currency=ABC&kind=expense',
  ],
  ['Category not found', `${JANUARY_EXPENSES_QUERY}&categoryId=deleted`],
])('shows "%s" for "%s"', async (title, query) => {
  await openList(query);
  expect(screen.getByText(title)).toBeOnTheScreen();
});
