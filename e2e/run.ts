import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { startPreviewServer } from './support/preview-server';

/** Runs the test files whose names contain a command-line argument, or all of them, against one server. */
async function runTests(filters: string[]): Promise<void> {
  const testPaths = readdirSync(__dirname)
    .filter((name) => name.endsWith('.test.ts'))
    .filter(
      (name) =>
        filters.length === 0 || filters.some((filter) => name.includes(filter)),
    )
    .map((name) => path.join(__dirname, name));
  if (testPaths.length === 0)
    throw new Error(`No test file matches: ${filters.join(', ')}`);

  const server = await startPreviewServer();
  const runner = spawn(
    process.execPath,
    [
      '--import=tsx',
      '--test',
      '--test-reporter=spec',
      '--test-concurrency=2',
      ...testPaths,
    ],
    { env: { ...process.env, PREVIEW_URL: server.url }, stdio: 'inherit' },
  );
  const [exitCode] = await once(runner, 'exit');
  server.stop();
  process.exitCode = exitCode ?? 1;
}

void runTests(process.argv.slice(2));
