import type { Scene } from './scene';

export const SEARCH_SCENES: Scene[] = [
  {
    name: 'search',
    options: { data: 'sample', url: '/search' },
    async run({ capture, tap, enterText, waitForText }) {
      await capture('intro');
      await enterText('Search', 'wat');
      await waitForText('Transactions');
      await capture('results');
      await tap('Kind');
      await capture('kind-options');
      await tap('Expenses');
      await tap('Category');
      await capture('category-picker');
      await tap('Close');
      await tap('Date range');
      await capture('date-picker');
      await tap('To');
      await capture('custom-date');
      await tap('Use these dates');
      await enterText('Search', 'zzz');
      await waitForText('No matches');
      await capture('no-matches');
      await tap('Clear filters');
      await enterText('Search', '12.5');
      await waitForText('Transactions');
      await capture('amount');
    },
  },
  {
    name: 'search-stress',
    options: { data: 'stress', url: '/search' },
    async run({ capture, enterText, waitForText, reloadAt }) {
      await enterText('Search', 'l');
      await waitForText(/^Show all/);
      await capture('currencies');
      await enterText('Search', 'north wing');
      await waitForText('north wing');
      await capture('long-name');
      await reloadAt('/search?settings=masked');
      await enterText('Search', 'l');
      await waitForText(/^Show all/);
      await capture('masked');
    },
  },
];
