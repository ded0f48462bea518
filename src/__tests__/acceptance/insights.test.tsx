import { fireEvent, screen } from '@testing-library/react-native';
import { getDefaultCategoryId } from '../../lib/default-categories';
import { press, runAndFlush } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { addTransaction } from '../support/test-database';

const TRANSACTIONS = [
  ['Market', 'groceries', '2027-01-01', 3000],
  ['Pizzeria', 'eatingOut', '2027-01-05', 2000],
  ['Bakery', 'food', '2027-01-09', 550],
  ['December market', 'groceries', '2026-12-31', 4000],
  ['February market', 'groceries', '2027-02-01', 4500],
  ['Bus pass', 'publicTransport', '2027-01-05', 6000],
];

it('acceptance check 7: a month, a category and "View transactions" list exactly that month in that category', async () => {
  await renderApp({
    url: '/insights',
    seed: async (database) => {
      for (const [name, category, date, amountMinor] of TRANSACTIONS) {
        const categoryId = getDefaultCategoryId(category);
        await addTransaction(database, { name, categoryId, date, amountMinor });
      }
    },
  });
  expect(screen.getByRole('radio', { name: 'Year' })).toBeChecked();

  await press(/^January 2027\. Expenses/);
  await press(/^Food/);
  // The rows' links have the same text, but their labels add the subcategory.
  await runAndFlush(() =>
    fireEvent.press(screen.getByLabelText('View transactions')),
  );

  expect(screen.getByText('Food in January 2027')).toBeOnTheScreen();
  expect(
    screen
      .getAllByRole('button', { name: /\$/ })
      .map((row) => row.props.accessibilityLabel),
  ).toEqual([
    'Bakery, Yesterday · Food, $5.50',
    'Pizzeria, Tue, Jan 5 · Eating out, $20.00',
    'Market, Fri, Jan 1 · Groceries, $30.00',
  ]);
});
