import axe from 'axe-core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { Page } from 'playwright-core';
import { listScenes } from './scenes';
import { createDriver, type Driver } from './support/driver';
import { runInPreview } from './support/open-preview';

const AXE_OPTIONS: axe.RunOptions = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  resultTypes: ['violations'],
  rules: {
    // These judge the web page around the preview and keyboard scrolling, which the iPhone app does not have.
    'document-title': { enabled: false },
    'meta-viewport': { enabled: false },
    'scrollable-region-focusable': { enabled: false },
  },
};

/** axe compares a label with only the lines that are on screen, so it misjudges a row that the window's edge cuts. */
async function isClippedLabel(
  page: Page,
  ruleId: string,
  { target }: axe.NodeResult,
): Promise<boolean> {
  if (ruleId !== 'label-content-name-mismatch') return false;
  const box = await page.locator(String(target[0])).boundingBox();
  return box !== null && box.y + box.height > page.viewportSize()!.height;
}

async function listViolations(page: Page): Promise<string[]> {
  if (!(await page.evaluate("'axe' in window")))
    await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)})`,
  );
  const descriptions: string[] = [];
  for (const { id, nodes } of violations) {
    for (const node of nodes) {
      if (await isClippedLabel(page, id, node)) continue;
      descriptions.push(
        `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`,
      );
    }
  }
  return descriptions;
}

/** A page that rendered during the change of scheme can mix both, so a violation must survive a second change. */
async function listViolationsInScheme(
  { page, setColorScheme }: Driver,
  colorScheme: 'light' | 'dark',
): Promise<string[]> {
  await setColorScheme(colorScheme);
  if ((await listViolations(page)).length === 0) return [];
  await setColorScheme(colorScheme === 'dark' ? 'light' : 'dark');
  await setColorScheme(colorScheme);
  return listViolations(page);
}

for (const scene of listScenes(process.env.SCENES?.split(',') ?? [])) {
  test(`${scene.name} has no accessibility violation`, () =>
    runInPreview(scene.options ?? {}, async (page) => {
      const driver = createDriver(page);
      const violations: string[] = [];
      await scene.run({
        ...driver,
        async capture(stateName) {
          for (const colorScheme of ['dark', 'light'] as const) {
            const found = await listViolationsInScheme(driver, colorScheme);
            violations.push(
              ...found.map((text) => `${stateName}, ${colorScheme}: ${text}`),
            );
          }
        },
      });
      assert.deepEqual(violations, []);
    }));
}
