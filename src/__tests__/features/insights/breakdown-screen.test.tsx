import { screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  JANUARY_EXPENSES_QUERY,
  seedHousehold,
} from '../../support/insights-data';
import { press, runAndFlush } from '../../support/interactions';
import { renderApp } from '../../support/render-app';

function openBreakdown(query = JANUARY_EXPENSES_QUERY) {
  return renderApp({ url: `/breakdown?${query}`, seed: seedHousehold });
}

function listRowLabels() {
  return screen
    .getAllByLabelText(/%/)
    .map((row) => row.props.accessibilityLabel);
}

it('opens a month on its categories, largest first', async () => {
  await openBreakdown();
  expect(listRowLabels()).toEqual([
    'Housing, 94% · all paid, $1,280.00',
    'Utilities, 6% · all planned, $74.50',
  ]);
});

it('lists a month by day, earliest first', async () => {
  await openBreakdown();
  await press('By day', 'radio');
  expect(listRowLabels()).toEqual([
    'Fri, Jan 1, 89% · all paid, $1,200.00',
    'Tue, Jan 5, 6% · all paid, $80.00',
    'Wed, Jan 20, 6% · all planned, $74.50',
  ]);
});

it('opens a day on its categories', async () => {
  await openBreakdown();
  await press('By day', 'radio');
  await press(/^Tue, Jan 5/);
  expect(listRowLabels()).toEqual(['Housing, 100% · all paid, $80.00']);
});

it('opens a category on its subcategories', async () => {
  await openBreakdown();
  await press(/^Housing/);
  expect(listRowLabels()).toEqual([
    'Rent, 94% · all paid, $1,200.00',
    'No subcategory, 6% · all paid, $80.00',
  ]);
});

it('leaves subcategories out of the "No subcategory" row', async () => {
  await openBreakdown();
  await press(/^Housing/);
  await press('View transactions, No subcategory');
  expect(screen.getByText('$80.00 paid + $0.00 planned')).toBeOnTheScreen();
});

it('opens the row of a tapped slice', async () => {
  await openBreakdown();
  await runAndFlush(() =>
    fireGestureHandler(getByGestureTestId('donut'), [{ x: 190, y: 100 }]),
  );
  expect(screen.getByRole('button', { name: /^Rent/ })).toBeOnTheScreen();
});

it('switches to income', async () => {
  await openBreakdown();
  await press('Income', 'radio');
  expect(listRowLabels()).toEqual(['Salary, 100% · all expected, $3,000.00']);
});

it.each([
  ['No income', 'from=2027-01-01&to=2027-01-01&currency=USD&kind=income'],
  ['Category not found', `${JANUARY_EXPENSES_QUERY}&categoryId=deleted`],
  [
    'Nothing at this link',
    'from=2027-01-02&to=2027-01-20&currency=USD&kind=expense',
  ],
])('shows "%s" for %s', async (title, query) => {
  await openBreakdown(query);
  expect(screen.getByText(title)).toBeOnTheScreen();
});
