import { existsSync } from 'node:fs';
import path from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
    );
  const executablePath =
    process.env.CHROMIUM_PATH ??
    candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of: ${EXECUTABLE_NAMES.join(', ')}`,
    );
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  // Without a GPU, Chromium emulates one, which is slower than software rendering.
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu'],
  });
}
