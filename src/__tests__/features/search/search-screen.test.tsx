import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from 'expo-router/testing-library';
import { ScrollView } from 'react-native';
import { IO_ERROR } from '../../../../dev/sql-faults';
import { SEARCH_PAGE_SIZE } from '../../../db/search';
import {
  advanceTimers,
  flushUpdates,
  press,
  runAndFlush,
} from '../../support/interactions';
import { renderApp } from '../../support/render-app';
import {
  addWaterBillAndGym,
  queryResult,
  searchFor,
  typeSearchText,
} from '../../support/search';
import { addBill, addTransaction } from '../../support/test-database';

const renderSearch = (options) =>
  renderApp({ url: '/search', seed: addWaterBillAndGym, ...options });
const getList = () => screen.UNSAFE_getByType(FlashList);

it('says what can be searched until the text has rested for 200 ms', async () => {
  await renderSearch();
  typeSearchText('gym');
  await advanceTimers(190);
  expect(screen.getByText('Find a bill or payment by')).toBeOnTheScreen();

  await advanceTimers(10);
  expect(queryResult(/^Gym/)).toBeOnTheScreen();
});

it('does not render the list on a keystroke', async () => {
  await renderSearch();
  await searchFor('g');
  const { props } = getList();
  typeSearchText('gy');
  await flushUpdates();

  expect(getList().props.data).toBe(props.data);
});

it('never replaces later results with those of a slow earlier query', async () => {
  const app = await renderSearch();
  await searchFor('gym');
  app.sqlFaults.readDelayMilliseconds = 1000;
  await searchFor('water');
  await searchFor('gym');
  await advanceTimers(10_000);

  expect(queryResult(/^Gym/)).toBeOnTheScreen();
  expect(queryResult(/^Water bill/)).toBeNull();
});

it('appends the next page at the end of the list', async () => {
  await renderSearch({
    async seed(database) {
      for (let count = 0; count <= SEARCH_PAGE_SIZE; count += 1)
        await addTransaction(database);
    },
  });
  await searchFor('groc');
  fireEvent(getList(), 'endReached');
  await flushUpdates();

  expect(
    getList().props.data.filter(({ type }) => type === 'transaction'),
  ).toHaveLength(SEARCH_PAGE_SIZE + 1);
});

it('scrolls the results to the top when the selected tab is tapped', async () => {
  await renderSearch();
  await searchFor('gym');
  const { scrollTo } = screen.UNSAFE_getAllByType(ScrollView).at(-1).instance;
  scrollTo.mockClear();

  await press('Search', 'tab');
  await advanceTimers(100);

  expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 }));
});

it('updates the count and total after a write', async () => {
  const app = await renderSearch();
  await searchFor('gym');
  await runAndFlush(() =>
    addTransaction(app.database, { name: 'Gym bag', amountMinor: 1000 }),
  );

  expect(screen.getByText('2 · $122.50')).toBeOnTheScreen();
});

it('quotes the note when the match is there', async () => {
  await renderSearch({
    seed: (database) =>
      addTransaction(database, { name: 'Plumber', note: 'hot water tank' }),
  });
  await searchFor('wat');

  expect(
    queryResult('Plumber, Jan 10, “hot water tank”, $84.20'),
  ).toBeOnTheScreen();
});

it('opens a transaction', async () => {
  await renderSearch();
  await searchFor('gym');
  await press(/^Gym/);

  expect(screen).toHaveSegments(['transaction', '[id]']);
});

it('opens a matching bill', async () => {
  await renderSearch({
    seed: (database) => addBill(database, { startDate: '2027-01-28' }),
  });
  await searchFor('rent');
  await press('Rent, Next Jan 28 · Monthly, $1,200.00');

  expect(screen).toHaveSegments(['schedule', '[id]']);
});

it('filters by a date preset with no text', async () => {
  await renderSearch();
  await press('Date range');
  await press('Last month', 'radio');

  expect(screen.getByText('1 · $47.80')).toBeOnTheScreen();
});

it('filters by a custom range', async () => {
  await renderSearch();
  await press('Date range');
  await press('Use these dates');

  expect(screen.getByText('Jan 1 – Jan 10')).toBeOnTheScreen();
  expect(screen.getByText('1 · $112.50')).toBeOnTheScreen();
});

it('offers to clear the filters that exclude every match', async () => {
  const app = await renderSearch();
  await searchFor('gym');
  await press('Kind');
  await app.answerDialog('Income');
  await press('Clear filters');

  expect(queryResult(/^Gym/)).toBeOnTheScreen();
});

it('shows no amount while amounts are hidden', async () => {
  await renderSearch({ settings: { isAmountMasked: true } });
  await searchFor('112');

  expect(queryResult(/^Gym.*••••$/)).toBeOnTheScreen();
  expect(screen.queryByText(/112/)).toBeNull();
});

it('retries after a failed read', async () => {
  const app = await renderSearch();
  app.sqlFaults.readError = IO_ERROR;
  await searchFor('gym');
  app.sqlFaults.readError = null;
  await press('Try again');

  expect(queryResult(/^Gym/)).toBeOnTheScreen();
});
