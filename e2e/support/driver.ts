import type { Locator, Page } from 'playwright-core';

/** The steps that a person takes in the preview. Controls are found by their accessible name. */
export type Driver = {
  page: Page;
  tap(name: string | RegExp): Promise<void>;
  enterText(label: string | RegExp, text: string): Promise<void>;
  scrollBy(distance: number): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Taps `buttonName` and answers the file picker that it opens. */
  pickFile(
    buttonName: string,
    fileName: string,
    content: string | Buffer,
  ): Promise<void>;
  /** Reloads the app at `url`. Stored data stays. */
  reloadAt(url: string): Promise<void>;
  waitUntilIdle(): Promise<void>;
  setColorScheme(colorScheme: 'light' | 'dark'): Promise<void>;
};

const CONTROL_ROLES = [
  'button',
  'tab',
  'switch',
  'checkbox',
  'radio',
  'link',
] as const;

// Source text, because tsx adds helpers to a function that the page does not have.
const WAIT_FOR_STABLE_DOM = `new Promise((resolve) => {
  let timer;
  const finish = () => { observer.disconnect(); resolve(); };
  const restart = () => { clearTimeout(timer); timer = setTimeout(finish, 250); };
  const observer = new MutationObserver(restart);
  observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  // The page handles a media query change in the next frame.
  requestAnimationFrame(restart);
  setTimeout(finish, 5000);
})`;

/** A string matches a whole name, or a name's first part up to a comma. */
function toNamePattern(name: string | RegExp): RegExp {
  if (typeof name !== 'string') return name;
  return new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\/]/g, '\\$&')}(,|$)`);
}

function locateControls(scope: Page | Locator, name: string | RegExp): Locator {
  return CONTROL_ROLES.map((role) =>
    scope.getByRole(role, { name: toNamePattern(name) }),
  )
    .reduce((all, locator) => all.or(locator))
    .filter({ visible: true });
}

export function waitForFirstScreen(
  page: Page,
  timeout?: number,
): Promise<void> {
  return page
    .locator('#root')
    .getByText(/\S/)
    .filter({ visible: true })
    .first()
    .waitFor({ timeout });
}

export function createDriver(page: Page): Driver {
  const waitUntilIdle = (): Promise<void> => page.evaluate(WAIT_FOR_STABLE_DOM);

  /** Prefers a control of the topmost dialog, which covers the others. */
  async function tap(name: string | RegExp): Promise<void> {
    await locateControls(page, name).first().waitFor();
    await waitUntilIdle();
    const dialogControls = locateControls(
      page.getByRole('dialog').last(),
      name,
    );
    const controls =
      (await dialogControls.count()) > 0
        ? dialogControls
        : locateControls(page, name);
    await controls.first().click();
  }

  return {
    page,
    tap,
    waitUntilIdle,
    enterText: (label, text) => {
      const name = toNamePattern(label);
      return page
        .getByRole('textbox', { name })
        .or(page.getByRole('searchbox', { name }))
        .filter({ visible: true })
        .last()
        .fill(text);
    },
    async scrollBy(distance) {
      await waitUntilIdle();
      const { width, height } = page.viewportSize()!;
      await page.mouse.move(width / 2, height * 0.6);
      await page.mouse.wheel(0, distance);
    },
    waitForText: (text) =>
      page.getByText(text).filter({ visible: true }).first().waitFor(),
    async pickFile(buttonName, name, content) {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tap(buttonName),
      ]);
      await chooser.setFiles({
        name,
        mimeType: 'text/plain',
        buffer: Buffer.from(content),
      });
    },
    async setColorScheme(colorScheme) {
      // Chromium drops the change event when a render reads the media query before the next frame.
      await waitUntilIdle();
      await page.emulateMedia({ colorScheme });
      // The page learns of the change only at its next frame.
      await page.evaluate(
        'new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)))',
      );
      await waitUntilIdle();
    },
    async reloadAt(url) {
      await page.goto(url);
      await waitForFirstScreen(page);
    },
  };
}
