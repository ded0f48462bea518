import { QUICK_ENTRY_SCENES } from './quick-entry-scenes';
import type { Scene, SceneDriver } from './scene';
import { SEARCH_SCENES } from './search-scenes';

const JANUARY_EXPENSES =
  'from=2027-01-01&to=2027-01-31&currency=USD&kind=expense';

async function tapRepeatedly(
  { tap }: SceneDriver,
  name: string,
  tapCount: number,
): Promise<void> {
  for (let index = 0; index < tapCount; index += 1) await tap(name);
}

const CHART_SCENES: Scene[] = [
  {
    name: 'insights-chart',
    options: { data: 'sample', url: '/insights' },
    async run(driver) {
      const { capture, tap, scrollBy, waitForText } = driver;
      await waitForText('Looking ahead');
      await capture('year');
      await scrollBy(600);
      await capture('forecast');
      await scrollBy(-600);
      await tap('Month');
      await capture('month');
      await tap('Year');
      await tapRepeatedly(driver, 'Next year', 5);
      await capture('projection-limit');
      await tap('Next year');
      await waitForText('Too far ahead');
      await capture('too-far-ahead');
    },
  },
  {
    name: 'insights-breakdown',
    options: { data: 'sample', url: `/breakdown?${JANUARY_EXPENSES}` },
    async run({ capture, tap, waitForText }) {
      await waitForText('Housing');
      await capture('by-category');
      await tap('By day');
      await capture('by-day');
      await tap('By category');
      await tap('Income');
      await capture('one-category');
      await tap('Expenses');
      await tap('Utilities');
      await capture('subcategories');
      await tap(/^View transactions$/);
      await tap('Paid');
      await capture('transactions-paid');
      await tap('Planned');
      await capture('transactions-planned');
    },
  },
  {
    name: 'insights-stress',
    options: { data: 'stress', url: '/insights' },
    async run({ capture, tap, scrollBy, waitForText }) {
      await tap('EUR');
      await capture('second-currency');
      await tap('USD');
      await capture('outlier');
      await tap('2027 by category');
      await waitForText('By month');
      await scrollBy(3000);
      await capture('many-categories');
      await tap('View transactions');
      await waitForText(/ in 2027$/);
      await capture('transactions');
    },
  },
  {
    name: 'insights-masked',
    options: { data: 'sample', settings: 'masked', url: '/insights' },
    async run({ capture, tap, waitForText }) {
      await waitForText('Looking ahead');
      await capture('year');
      await tap('2027 by category');
      await waitForText('Housing');
      await capture('breakdown');
      await tap('View transactions');
      await capture('transactions');
    },
  },
  {
    name: 'insights-empty',
    options: { url: '/insights' },
    async run({ capture, reloadAt, waitForText, tap }) {
      await waitForText('Nothing in 2027');
      await capture('chart');
      await reloadAt(`/breakdown?${JANUARY_EXPENSES}`);
      await waitForText('No expenses');
      await capture('breakdown');
      await tap(/^Expenses, /);
      await waitForText('Nothing paid');
      await capture('transactions');
      await reloadAt(`/transactions?${JANUARY_EXPENSES}&categoryId=deleted`);
      await waitForText('Category not found');
      await capture('category-not-found');
    },
  },
];

function createReadStateScene(name: string, reads: 'hang' | 'fail'): Scene {
  return {
    name,
    options: { url: '/insights', reads },
    async run({ capture, tap, enterText, reloadAt, waitForText, page }) {
      async function captureState(stateName: string): Promise<void> {
        if (reads === 'fail') await waitForText('Try again');
        await capture(stateName);
      }

      await captureState('chart');
      await tap('Search');
      await enterText('Search', 'rent');
      await page.getByText('Find a bill').waitFor({ state: 'detached' });
      await captureState('search');
      await reloadAt(`/breakdown?${JANUARY_EXPENSES}`);
      await captureState('breakdown');
    },
  };
}

export const INSIGHTS_SCENES: Scene[] = [
  ...CHART_SCENES,
  createReadStateScene('insights-loading', 'hang'),
  createReadStateScene('insights-error', 'fail'),
  ...SEARCH_SCENES,
  ...QUICK_ENTRY_SCENES,
];
