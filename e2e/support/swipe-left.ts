import type { Locator } from 'playwright-core';
import { createDriver } from './driver';

const SWIPE_PAUSE_MILLISECONDS = 700;

/** Drags `row` to the left with a finger, far enough to reveal its actions. */
export async function swipeLeft(row: Locator): Promise<void> {
  const page = row.page();
  await row.waitFor();
  await createDriver(page).waitUntilIdle();
  const { x, y, width, height } = (await row.boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let distance = 0; distance <= 200; distance += 25) {
    await session.send('Input.dispatchTouchEvent', {
      type: distance === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width - 20 - distance, y: y + height / 2 }],
    });
  }
  // A finger that lifts while moving starts a fling, and Chromium discards the tap that stops one.
  await page.waitForTimeout(SWIPE_PAUSE_MILLISECONDS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await page.waitForTimeout(SWIPE_PAUSE_MILLISECONDS);
}
