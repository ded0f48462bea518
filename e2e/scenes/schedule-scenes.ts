import type { Scene } from './scene';

export const SCHEDULE_SCENES: Scene[] = [
  {
    name: 'schedule-bills',
    options: { url: '/bills', data: 'sample' },
    async run({ tap, scrollBy, waitForText, capture }) {
      await capture('list');
      await tap('Electricity');
      await capture('overdue');
      await scrollBy(3000);
      await capture('chart');
      await tap('More');
      await capture('menu');
      await tap('Pause');
      await tap('Resume automatically');
      await capture('pause');
      await tap('Close');
      await tap('More');
      await tap('Delete');
      await capture('delete');
      await tap('Cancel');
      await tap('Back');
      await scrollBy(5000);
      await capture('list-end');
      await tap('Swimming lessons');
      await capture('paused');
      await tap('More');
      await tap('Archive');
      await waitForText(/^Archived$/);
      await capture('archived');
      await tap('Back');
      await tap('Sofa');
      await capture('finished');
    },
  },
  {
    name: 'schedule-plan',
    options: { data: 'sample' },
    async run({ tap, enterText, waitForText, capture }) {
      await tap('Laptop');
      await tap('View plan');
      await capture('detail');
      await tap('More');
      await tap('Edit');
      await enterText('Number of payments', '10');
      await capture('edit');
      await tap('Save plan');
      await tap('Pay off');
      await waitForText('Amount paid');
      await capture('pay-off');
      await tap('Pay off plan');
      await waitForText('Paid off');
      await capture('paid-off');
    },
  },
  {
    name: 'schedule-limits',
    options: { url: '/bills' },
    async run({ tap, enterText, scrollBy, waitForText, reloadAt, capture }) {
      const name =
        'Homeowners association quarterly maintenance and reserve fee';
      await capture('no-bills');
      await tap('Add installment plan');
      await enterText('Total amount', '999999999.99');
      await enterText('Name', name);
      await enterText('Payments already made', '1');
      await scrollBy(400);
      await capture('long-editor');
      await tap('Save plan');
      await tap('Add');
      await tap('Add bill');
      await enterText('Amount', '29.90');
      await tap('Phone');
      await tap('Currency');
      await enterText('Search currencies', 'EUR');
      await tap('Euro');
      await tap('Save');
      await waitForText('€358.80');
      await capture('two-currencies');
      await tap(name);
      await capture('long-detail');
      await reloadAt('/schedule/unknown');
      await capture('not-found');
      await reloadAt('/bills?reads=hang');
      await capture('loading');
      await reloadAt('/bills?reads=fail');
      await capture('error');
    },
  },
  {
    name: 'schedule-private',
    options: { data: 'sample' },
    async run({ tap, capture }) {
      await tap('Hide amounts');
      await tap('All bills');
      await capture('list');
      await tap('Electricity');
      await capture('detail');
      await tap('Add past payments');
      await capture('past-payments');
    },
  },
];
