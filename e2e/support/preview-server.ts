import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MILLISECONDS = 180_000;

export type PreviewServer = { url: string; stop(): void };

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Waits until `url` answers, then requests its bundle so that no page load waits for the first build. */
async function waitForPreview(url: string): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MILLISECONDS;
  let page: Response | null;
  while (!(page = await fetch(url).catch(() => null))) {
    if (Date.now() > deadline) {
      throw new Error(
        `${url} did not answer within ${START_TIMEOUT_MILLISECONDS} ms`,
      );
    }
    await sleep(250);
  }

  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  if (!bundlePath) throw new Error(`${url} references no script`);
  const bundle = await fetch(new URL(bundlePath, url));
  const text = await bundle.text();
  if (!bundle.ok) throw new Error(`Bundling failed: ${text.slice(0, 2000)}`);
}

/** Uses the server at `PREVIEW_URL`, or else runs `npm run dev` on a free port. */
export async function startPreviewServer(
  expoArguments: string[] = [],
): Promise<PreviewServer> {
  if (process.env.PREVIEW_URL)
    return { url: process.env.PREVIEW_URL, stop() {} };

  const port = await findFreePort();
  const child = spawn(
    'npm',
    ['run', 'dev', '--', '--port', String(port), ...expoArguments],
    {
      // CI turns off file watching and prompts.
      env: { ...process.env, CI: '1', BROWSER: 'none' },
      stdio: ['ignore', 'ignore', 'inherit'],
      // A process group of its own lets `stop` end Metro together with npm.
      detached: true,
    },
  );

  function stop(): void {
    process.off('exit', stop);
    if (child.pid && child.exitCode === null) process.kill(-child.pid);
  }
  process.on('exit', stop);
  process.once('SIGINT', () => process.exit(130));

  const url = `http://localhost:${port}`;
  await waitForPreview(url);
  return { url, stop };
}
