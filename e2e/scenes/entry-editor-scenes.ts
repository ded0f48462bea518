import type { Scene } from './scene';

export const ENTRY_EDITOR_SCENES: Scene[] = [
  {
    name: 'editor-entry',
    options: { url: '/edit/entry?date=2027-01-31', notifications: 'granted' },
    async run({ tap, enterText, scrollBy, capture }) {
      await capture('blank');
      await tap('Save');
      await capture('invalid');
      await enterText('Amount', '1200');
      await tap('Rent');
      await tap('Category');
      await capture('category');
      await tap('Housing');
      await tap('Reminder');
      await capture('monthly');
      await tap(/^Remind me/);
      await capture('reminder-days');
      await tap('2 days before');
      await tap('First due');
      await capture('date');
      await tap('First due');
      await tap('Custom');
      await tap('Due on');
      await tap('Twice a month');
      await tap('Ends');
      await tap('After a set number');
      await scrollBy(260);
      await capture('custom');
      await tap('Close');
      await capture('discard');
    },
  },
  {
    name: 'editor-entry-limits',
    options: { url: '/edit/entry', notifications: 'denied', writes: 'fail' },
    async run({ tap, enterText, scrollBy, waitForText, capture }) {
      await enterText('Amount', '999999999.99');
      await enterText(
        'Name',
        'Homeowners association quarterly maintenance and reserve fee',
      );
      await capture('long');
      await tap('Yearly');
      await tap('Reminder');
      await tap('Save');
      await waitForText(/Couldn’t save/);
      await scrollBy(600);
      await capture('failed-save');
    },
  },
  {
    name: 'editor-saved-bill',
    options: { url: '/bills', data: 'sample' },
    async run({ tap, enterText, scrollBy, waitForText, capture }) {
      await tap('Electricity');
      await tap(/^Dec \d+, 2026/);
      await tap('Edit');
      await capture('payment');
      await tap('Close');
      await tap('Back');
      await tap('Edit');
      await capture('start');
      await tap('Amount varies');
      await enterText('Amount', '110');
      await scrollBy(-1000);
      await scrollBy(300);
      await capture('new-amount');
      await tap('Applies from');
      await capture('applies-from');
      await tap(/^Mon, Mar 8$/);
      await tap('Save');
      await waitForText('Price history');
      await scrollBy(5000);
      await capture('price-history');
    },
  },
];
