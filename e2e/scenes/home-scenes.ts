import { swipeLeft } from '../support/swipe-left';
import { OCCURRENCE_SCENES } from './occurrence-scenes';
import type { Scene } from './scene';

// The preview takes a hidden page as the app leaving the foreground.
const HIDE_PAGE = `
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));
`;

const OVERVIEW_SCENES: Scene[] = [
  {
    name: 'home-overview',
    options: { data: 'sample' },
    async run({ capture, tap, scrollBy, reloadAt, waitForText }) {
      await waitForText('Still due this month');
      await capture('full');
      await scrollBy(3000);
      await capture('plans');
      await scrollBy(-3000);
      await tap('Hide amounts');
      await capture('masked');
      await tap('Show amounts');
      await reloadAt('/?today=2027-06-10');
      await waitForText(/^Autopay recorded/);
      await capture('backlog');
    },
  },
  {
    name: 'home-overview-stress',
    options: { data: 'stress' },
    async run({ capture, tap, scrollBy, waitForText }) {
      await waitForText('Still due this month');
      await capture('top');
      await scrollBy(450);
      await capture('rows');
      await scrollBy(-450);
      await tap('Still due');
      await capture('currency-choice');
    },
  },
];

const TIMELINE_SCENES: Scene[] = [
  {
    name: 'home-timeline',
    options: { data: 'sample', url: '/timeline' },
    async run({ capture, tap, scrollBy, waitForText }) {
      await waitForText('Gym');
      await capture('month');
      await scrollBy(3000);
      await capture('month-totals');
      await tap('January 2027');
      await capture('calendar-toggled');
      await tap('Year');
      await tap('Next year');
      await capture('year');
      for (let step = 0; step < 5; step += 1) await tap('Next year');
      await waitForText('Too far ahead');
      await capture('projection-limit');
    },
  },
  {
    name: 'home-timeline-stress',
    options: { data: 'stress', url: '/timeline' },
    async run({ page, capture, tap, scrollBy, waitForText }) {
      await waitForText('Cleaner');
      await capture('month');
      await swipeLeft(page.getByRole('button', { name: /^Homeowners.*, Due/ }));
      await capture('swipe-actions');
      await tap('Year');
      await scrollBy(-9000);
      await capture('year');
    },
  },
];

const STATE_SCENES: Scene[] = [
  {
    name: 'home-states',
    async run({ capture, tap, reloadAt, waitForText }) {
      await waitForText('No bills yet');
      await capture('overview-empty');
      await tap('Timeline');
      await waitForText('Nothing in January 2027');
      await capture('timeline-empty');
      await reloadAt('/?reads=hang');
      await capture('overview-loading');
      await tap('Timeline');
      await capture('timeline-loading');
      await reloadAt('/?reads=fail');
      await waitForText('Try again');
      await capture('overview-error');
      await tap('Timeline');
      await waitForText('Try again');
      await capture('timeline-error');
    },
  },
  {
    name: 'home-first-payment',
    options: { url: '/quick-entry' },
    async run({ page, capture, tap, enterText, waitForText }) {
      await enterText('Amount', '45');
      await enterText('Name', 'Phone');
      await tap('Save');
      await page.getByText(/^Phone saved/).click();
      await waitForText('Nothing coming up');
      await capture('overview');
      await tap(/^Paid/);
      await tap('Phone');
      await waitForText('Paid on');
      await capture('payment');
      await tap('Make it recurring');
      await waitForText('Repeat');
      await capture('make-it-recurring');
    },
  },
  {
    name: 'home-app-switcher',
    options: { settings: 'private' },
    async run({ page, capture }) {
      await page.evaluate(HIDE_PAGE);
      await page.getByTestId('privacy-overlay').waitFor();
      await capture('cover');
    },
  },
  {
    name: 'home-shell',
    options: { url: '/unknown/link' },
    async run({ capture, reloadAt, waitForText }) {
      await capture('not-found');
      await reloadAt('/transaction/none');
      await waitForText('Payment not found');
      await capture('payment-not-found');
      await reloadAt('/sheet/occurrence?scheduleId=none');
      await waitForText('No longer due');
      await capture('occurrence-not-found');
      await reloadAt('/?database=newer');
      await capture('newer-database');
      await reloadAt('/?database=unreadable');
      await capture('unreadable-database');
    },
  },
];

export const HOME_SCENES: Scene[] = [
  ...OVERVIEW_SCENES,
  ...TIMELINE_SCENES,
  ...OCCURRENCE_SCENES,
  ...STATE_SCENES,
];
