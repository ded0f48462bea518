import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { downloadFile } from './support/download-file';
import { createDriver } from './support/driver';
import { runInPreview } from './support/open-preview';

/** The columns from Date to Note. An import creates no schedules and assigns new ids. */
function listPayments(csv: string): string[] {
  const { data } = Papa.parse<string[]>(csv, { skipEmptyLines: true });
  return data.map((cells) => cells.slice(0, 8).join('|')).sort();
}

/** A restore renews every `updatedAt`, and the header holds the time of the backup. */
function listEntries(backup: string): string[] {
  return backup
    .replace(/"updatedAt":"[^"]+"/g, '')
    .split('\n')
    .slice(1);
}

test('a CSV export imported into an empty app gives the same payments', () =>
  runInPreview({ data: 'sample', url: '/settings' }, async (page) => {
    const driver = createDriver(page);
    const exported = await downloadFile(driver, 'Export as CSV');

    await driver.reloadAt('/settings?data=empty');
    await driver.tap('Import CSV');
    await driver.pickFile('Choose a file', 'export.csv', exported);
    await driver.tap(/^Import \d+ payments$/);
    await driver.tap('Done');

    const imported = await downloadFile(driver, 'Export as CSV');
    assert.deepEqual(listPayments(imported), listPayments(exported));
  }));

test('a backup restored after "Delete all data" gives the same records', () =>
  runInPreview(
    { data: 'sample', url: '/settings/delete-data' },
    async (page) => {
      const driver = createDriver(page);
      const backup = await downloadFile(driver, 'Back up first');
      await driver.tap('Delete all data');
      await driver.tap('Delete');
      await driver.waitForText('No bills yet');

      await driver.reloadAt('/settings/restore');
      await driver.pickFile('Choose a file', 'backup.jsonl', backup);
      await driver.tap('Restore this backup');
      await driver.tap('Restore');
      await driver.waitForText('Your data is back');

      await driver.reloadAt('/settings/backup');
      const restored = await downloadFile(driver, 'Back up now');
      assert.deepEqual(listEntries(restored), listEntries(backup));
    },
  ));
