import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDriver } from './support/driver';
import { runInPreview } from './support/open-preview';

const TAB_NAMES = ['Timeline', 'Insights', 'Search', 'Settings', 'Overview'];

for (const data of ['empty', 'sample'] as const) {
  test(`opens every tab with the ${data} data set`, () =>
    runInPreview({ data }, async (page) => {
      for (const name of TAB_NAMES) {
        await page.getByRole('tab', { name, exact: true }).click();
        await page
          .getByRole('tab', { name, exact: true, selected: true })
          .waitFor();
      }
    }));
}

test('opens the database again after a reload', () =>
  runInPreview({ url: '/timeline' }, async (page) => {
    await page.reload();
    await page.getByRole('tab', { name: 'Timeline', selected: true }).waitFor();
  }));

test('returns to Overview from an unknown link', () =>
  runInPreview({ url: '/unknown/link' }, async (page) => {
    await page.getByRole('button', { name: 'Go to Overview' }).click();
    await page.getByRole('tab', { name: 'Overview', selected: true }).waitFor();
    assert.equal(new URL(page.url()).pathname, '/');
  }));

test('asks for an update when the database is from a newer version', () =>
  runInPreview({ database: 'newer' }, async (page) => {
    await page.getByRole('heading', { name: 'Update Dueline' }).waitFor();
  }));

test('takes a tap while a toast shows', () =>
  runInPreview({ url: '/quick-entry' }, async (page) => {
    const { tap, enterText, waitForText } = createDriver(page);
    await enterText('Amount', '5');
    await tap('Save');
    await waitForText('Undo');

    // `force` skips the wait for the tab to receive events, which would outlast the toast.
    await page.getByRole('tab', { name: 'Search' }).click({ force: true });

    await waitForText('Find a bill or payment by');
  }));
