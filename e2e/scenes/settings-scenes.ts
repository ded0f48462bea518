import type { Scene } from './scene';
import { BACKUP_SCENES } from './settings-backup-scenes';
import { IMPORT_SCENES } from './settings-import-scenes';
import { SYNC_SCENES } from './settings-sync-scenes';

const SUPPORT_STATES = [
  ['slow', 'Become a supporter', 'pending', 'Waiting for the App Store'],
  ['refuse', 'Become a supporter', 'refused', 'Request declined'],
  ['fail', 'Become a supporter', 'failed', 'Couldn’t reach the App Store'],
  ['restorable', 'Restore purchase', 'restored', 'Purchase restored'],
] as const;

export const SETTINGS_SCENES: Scene[] = [
  {
    name: 'settings-tab',
    options: { data: 'sample', url: '/settings' },
    async run({ capture, enterText, scrollBy, tap }) {
      await capture('top');
      await tap('Currency');
      await capture('currency');
      await enterText('Search currencies', 'zzz');
      await capture('currency-no-match');
      await tap('Close');
      await tap('Remind me');
      await capture('reminder');
      await tap('Close');
      await tap('Theme');
      await capture('theme');
      await tap('Close');
      await scrollBy(2000);
      await capture('bottom');
      await tap('About');
      await capture('about');
    },
  },
  {
    name: 'settings-categories',
    options: { data: 'sample', url: '/settings/categories' },
    async run({ capture, enterText, reloadAt, tap, waitForText }) {
      await waitForText('Housing');
      await capture('list');
      await tap('Reorder');
      await capture('reorder');
      await tap('Done');
      await tap('Housing');
      await capture('editor');
      await tap('Delete category');
      await waitForText('Choose a replacement');
      await capture('replacement');
      await tap('Close');
      await tap('Add category');
      await tap('Save');
      await capture('invalid');
      await enterText('Category name', 'Weekend workshop and woodworks');
      await tap('Subcategory of');
      await capture('parent');
      await tap('Housing');
      await tap('Save');
      await waitForText('Weekend workshop and woodworks added');
      await capture('long-name');
      await reloadAt('/edit/category?categoryId=deleted');
      await waitForText('Category not found');
      await capture('not-found');
    },
  },
  {
    name: 'settings-reads',
    options: { url: '/settings/categories', reads: 'hang' },
    async run({ capture, reloadAt, waitForText }) {
      await capture('categories-loading');
      await reloadAt('/settings/categories?reads=fail');
      await waitForText('Try again');
      await capture('categories-error');
      await reloadAt('/settings/delete-data');
      await waitForText('Try again');
      await capture('delete-error');
      await reloadAt('/find-bills');
      await waitForText('Try again');
      await capture('find-bills-error');
    },
  },
  {
    name: 'settings-lock',
    options: { url: '/settings', settings: 'locked' },
    async run({ capture, tap, waitForText }) {
      await tap('Cancel');
      await capture('locked');
      await tap('Unlock');
      await tap('No match');
      await waitForText('That didn’t work');
      await capture('failed');
    },
  },
  {
    name: 'settings-support',
    options: { url: '/settings/support' },
    async run({ capture, reloadAt, tap, waitForText }) {
      await capture('offer');
      for (const [option, buttonName, stateName, text] of SUPPORT_STATES) {
        await reloadAt(`/settings/support?entitlements=${option}`);
        await tap(buttonName);
        await waitForText(text);
        await capture(stateName);
      }
    },
  },
  ...BACKUP_SCENES,
  ...SYNC_SCENES,
  ...IMPORT_SCENES,
];
