import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Locator, Page } from 'playwright-core';
import { createDriver } from './support/driver';
import { runInPreview } from './support/open-preview';
import { swipeLeft } from './support/swipe-left';

/** About three screens of rows. The year of the large data set has thousands. */
const MAX_MOUNTED_ROW_COUNT = 45;

function locateRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${name},`) }).first();
}

/** Swipe actions are hidden from the accessibility tree, so they are found by text beside their row. */
function locateSwipeAction(row: Locator, label: string): Locator {
  const page = row.page();
  const container = page.locator('div', { has: row, hasText: label }).last();
  return container.getByText(label, { exact: true });
}

async function assertFewRowsMounted(page: Page): Promise<void> {
  const rows = page.locator('[role="button"][aria-label*="$"]');
  await rows.nth(3).waitFor();
  await createDriver(page).waitUntilIdle();
  const rowCount = await rows.count();
  assert(rowCount <= MAX_MOUNTED_ROW_COUNT, `${rowCount} rows are mounted`);
}

for (const [label, expectedMessage] of [
  ['Mark paid', 'Electricity marked paid'],
  ['Skip', 'Electricity skipped'],
] as const) {
  test(`a swipe on a planned row offers ${label}`, () =>
    runInPreview({ data: 'sample' }, async (page) => {
      const row = locateRow(page, 'Electricity');
      await swipeLeft(row);
      await locateSwipeAction(row, label).tap();
      await page.getByText(expectedMessage).waitFor();
      await page.getByText('2 days overdue').waitFor({ state: 'hidden' });
    }));
}

test('a swipe on a second row closes the first', () =>
  runInPreview({ data: 'sample' }, async (page) => {
    const firstRow = locateRow(page, 'Electricity');
    await swipeLeft(firstRow);
    await swipeLeft(locateRow(page, 'Gym'));
    // A trial tap waits until the row is back under the pointer and takes touches again.
    await firstRow.tap({ trial: true, position: { x: 20, y: 20 } });
  }));

test('Timeline opens at today', () =>
  runInPreview({ data: 'sample', url: '/timeline' }, async (page) => {
    const todayHeader = page.getByText('Today · Nothing due');
    await todayHeader.waitFor();
    await createDriver(page).waitUntilIdle();
    const lastDay = page.getByRole('button', { name: /January 31/ });
    const calendarEnd = (await lastDay.boundingBox())!;
    const distance =
      (await todayHeader.boundingBox())!.y - calendarEnd.y - calendarEnd.height;
    assert(
      distance > 0 && distance < 44,
      `Today is ${distance} points below the calendar`,
    );
  }));

test('Overview and a year of Timeline mount only the rows near the screen', () =>
  runInPreview({ data: 'large' }, async (page) => {
    const { tap, scrollBy, reloadAt } = createDriver(page);
    await assertFewRowsMounted(page);

    await reloadAt('/timeline');
    await tap('Year');
    await assertFewRowsMounted(page);
    await scrollBy(20_000);
    await assertFewRowsMounted(page);
  }));
