import type { Scene } from './scene';

/** The occurrence sheet, Change this one and Transaction Detail. */
export const OCCURRENCE_SCENES: Scene[] = [
  {
    name: 'home-occurrence',
    options: { data: 'sample' },
    async run({ page, capture, tap, enterText, reloadAt, waitForText }) {
      await tap('Electricity');
      await waitForText('Amount paid');
      const sheetUrl = page.url();
      await capture('overdue');
      await enterText('Amount paid', '50');
      await capture('paying-less');
      await tap('Other day');
      await capture('date-picker');
      await tap('Change this one');
      await waitForText('Reset to scheduled');
      await capture('change-this-one');

      await tap('Save');
      await tap('Electricity');
      await tap('Mark paid');
      await waitForText('Electricity marked paid');
      await capture('toast');
      await reloadAt(sheetUrl);
      await waitForText('Already paid');
      await capture('already-paid');
      await tap('View payment');
      await waitForText('Paid on');
      await capture('payment');
    },
  },
  {
    name: 'home-occurrence-plan',
    options: { data: 'sample', url: '/timeline', writes: 'full' },
    async run({ capture, tap, enterText, waitForText }) {
      await tap('Laptop');
      await enterText('Amount paid', '');
      await tap('Mark paid');
      await capture('invalid-amount');
      await enterText('Amount paid', '200');
      await waitForText('Adjust the plan');
      await capture('adjustment');
      await tap('Mark paid');
      await waitForText(/^Couldn’t/);
      await capture('failed-save');
    },
  },
  {
    name: 'home-occurrence-stress',
    options: { data: 'stress', url: '/timeline' },
    async run({ capture, tap, reloadAt, waitForText }) {
      await tap('Cleaner');
      await waitForText('Not counted in any total');
      await capture('skipped');
      await tap('Close');
      await tap(/^Homeowners.*, Due/);
      await waitForText('Amount paid');
      await capture('longest');
      await reloadAt('/timeline?today=2027-01-09');
      await tap(/^Homeowners.*, Paid/);
      await waitForText('Paid on');
      await capture('payment');
    },
  },
];
