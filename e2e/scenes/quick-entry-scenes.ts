import type { Scene } from './scene';

export const QUICK_ENTRY_SCENES: Scene[] = [
  {
    name: 'quick-entry',
    options: { data: 'sample', url: '/quick-entry' },
    async run({ capture, tap, enterText, waitForText }) {
      await waitForText('Spent today');
      await capture('empty');
      await tap('Save');
      await capture('error');
      await enterText('Amount', '999999999.99');
      await capture('largest-amount');
      await enterText('Amount', '96.40');
      await enterText('Name', 'elec');
      await waitForText('Mark paid');
      await capture('due-bill');
      await enterText('Name', '');
      await tap('Private');
      await capture('private');
      await tap('Save');
      await waitForText('Expense saved');
      await capture('saved');
    },
  },
  {
    name: 'quick-entry-failure',
    options: { url: '/quick-entry', region: 'DE', writes: 'full' },
    async run({ capture, tap, enterText }) {
      await enterText('Amount', '1234,5');
      await tap('Save');
      await capture('storage-full');
    },
  },
  {
    name: 'widget-guide',
    options: { url: '/settings/widgets' },
    async run({ capture, scrollBy }) {
      await capture('top');
      await scrollBy(700);
      await capture('middle');
      await scrollBy(3000);
      await capture('bottom');
    },
  },
];
