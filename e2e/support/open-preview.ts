import assert from 'node:assert/strict';
import type { Browser, Page } from 'playwright-core';
import type { PreviewOptions } from '../../dev/preview/preview-options';
import { launchChromium } from './chromium';
import { waitForFirstScreen } from './driver';

const TIMEOUT_MILLISECONDS = 30_000;
// The first load seeds the data set, which for `large` is 50,000 transactions.
const STARTUP_TIMEOUT_MILLISECONDS = 600_000;

/** The fields of `PreviewOptions` become query parameters, unless `url` already has them. */
export type OpenPreviewOptions = Partial<PreviewOptions> & {
  /** A path with its query, such as `/timeline`. */
  url?: string;
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
  /** Defaults to `PREVIEW_URL`. */
  serverUrl?: string;
  /** Shares a browser between previews. Each preview still has its own storage. */
  browser?: Browser;
};

export type Preview = {
  page: Page;
  /** Console errors, uncaught exceptions and requests to another host. */
  problems: string[];
  close(): Promise<void>;
};

/** Opens a fresh install at the size of an iPhone, and waits for its first screen. */
export async function openPreview({
  url = '/',
  colorScheme = 'light',
  width = 393,
  height = 852,
  deviceScaleFactor = 1,
  serverUrl = process.env.PREVIEW_URL,
  browser: sharedBrowser,
  ...previewOptions
}: OpenPreviewOptions = {}): Promise<Preview> {
  assert(serverUrl, 'Neither serverUrl nor PREVIEW_URL is set');
  const pageUrl = new URL(url, serverUrl);
  const parameters = {
    today: '2027-01-10',
    insets: '59,34',
    ...previewOptions,
  };
  for (const [name, value] of Object.entries(parameters)) {
    if (!pageUrl.searchParams.has(name))
      pageUrl.searchParams.set(name, String(value));
  }

  const browser = sharedBrowser ?? (await launchChromium());
  const context = await browser.newContext({
    baseURL: serverUrl,
    viewport: { width, height },
    deviceScaleFactor,
    colorScheme,
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(TIMEOUT_MILLISECONDS);
  const close = (): Promise<void> =>
    (sharedBrowser ? context : browser).close();

  const problems: string[] = [];
  context.on('console', (message) => {
    if (message.type() === 'error')
      problems.push(`Console error: ${message.text()}`);
  });
  context.on('weberror', (event) =>
    problems.push(
      `Uncaught exception: ${event.error().stack || event.error()}`,
    ),
  );
  context.on('request', (request) => {
    const { protocol, host } = new URL(request.url());
    if (protocol.startsWith('http') && host !== pageUrl.host) {
      problems.push(`Request to another host: ${request.url()}`);
    }
  });

  try {
    const page = await context.newPage();
    await page.goto(pageUrl.href);
    await waitForFirstScreen(page, STARTUP_TIMEOUT_MILLISECONDS);
    return { page, problems, close };
  } catch (error) {
    await close();
    throw new Error(`${pageUrl.href} did not render. ${problems.join('\n')}`, {
      cause: error,
    });
  }
}

/** Runs `runSteps` in a fresh preview, and fails when the preview reported a problem. */
export async function runInPreview(
  options: OpenPreviewOptions,
  runSteps: (page: Page) => Promise<void>,
): Promise<void> {
  const { page, problems, close } = await openPreview(options);
  try {
    await runSteps(page);
  } finally {
    await close();
    // A problem usually explains a failed step, so it takes precedence over the step's error.
    assert.deepEqual([...new Set(problems)], []);
  }
}
