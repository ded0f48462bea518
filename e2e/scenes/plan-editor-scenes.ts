import type { Scene } from './scene';

export const PLAN_EDITOR_SCENES: Scene[] = [
  {
    name: 'editor-plan',
    options: { url: '/edit/plan?date=2027-01-20', data: 'sample' },
    async run({ tap, enterText, scrollBy, capture }) {
      await capture('blank');
      await tap('Save plan');
      await capture('invalid');
      await enterText('Total amount', '100');
      await enterText('Name', 'Headphones');
      await capture('preview');
      await tap('Interval');
      await capture('interval');
      await tap('Monthly');
      await tap('Loan');
      await enterText('Payment amount', '412.37');
      await enterText('Name', 'Car loan');
      await enterText('Number of payments', '60');
      await enterText('Payments already made', '14');
      await capture('statement');
      await tap('Price and rate');
      await enterText('Price', '22000');
      await enterText('Yearly interest rate', '6');
      await enterText('Payments already made', '0');
      await enterText('Down payment', '2000');
      await capture('price-and-rate');
      await scrollBy(2000);
      await capture('loan-preview');
      await tap('All 60 payments');
      await capture('all-payments');
    },
  },
  {
    name: 'editor-past-payments',
    options: { url: '/edit/entry?date=2026-07-08' },
    async run({ page, tap, enterText, reloadAt, waitForText, capture }) {
      await enterText('Amount', '96');
      await tap('Electricity');
      await tap('Save');
      await enterText('Amount for Jul 8, 2026', '118.40');
      await enterText('Amount for Aug 8, 2026', '124.10');
      await tap('Jan 8, 2027');
      await capture('list');
      await enterText('Amount for Sep 8, 2026', '0');
      await tap('Add 6 payments');
      await capture('invalid');

      const url = page.url();
      await enterText('Amount for Sep 8, 2026', '96');
      await tap('Jan 8, 2027');
      await tap('Add 7 payments');
      await waitForText('7 payments added');
      await reloadAt(url);
      await waitForText('All caught up');
      await capture('caught-up');
      await reloadAt('/edit/past-payments');
      await capture('not-found');
    },
  },
];
