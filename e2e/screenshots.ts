import path from 'node:path';
import { parseArgs } from 'node:util';
import { listScenes } from './scenes';
import type { Scene } from './scenes/scene';
import { createDriver } from './support/driver';
import { type OpenPreviewOptions, runInPreview } from './support/open-preview';
import { startPreviewServer } from './support/preview-server';

const OUTPUT_DIRECTORY = 'screenshots';

/** Sizes in points. `insets` are the top and bottom safe-area insets. */
const DEVICES: Record<string, OpenPreviewOptions> = {
  320: { width: 320, height: 568, insets: '20,0' },
  393: { width: 393, height: 852, insets: '59,34' },
  430: { width: 430, height: 932, insets: '59,34' },
  ipad: { width: 820, height: 1180, insets: '24,20' },
  'large-text': { width: 393, height: 852, insets: '59,34', fontScale: 2 },
};

function captureScene(
  scene: Scene,
  deviceName: string,
  options: OpenPreviewOptions,
): Promise<void> {
  return runInPreview(
    { ...scene.options, ...DEVICES[deviceName], ...options },
    (page) => {
      const driver = createDriver(page);
      return scene.run({
        ...driver,
        async capture(stateName) {
          for (const colorScheme of ['dark', 'light'] as const) {
            await driver.setColorScheme(colorScheme);
            const fileName = `${scene.name}.${stateName}.${colorScheme}.png`;
            await page.screenshot({
              path: path.join(OUTPUT_DIRECTORY, deviceName, fileName),
            });
          }
        },
      });
    },
  );
}

async function captureScreenshots(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      device: { type: 'string', multiple: true, default: Object.keys(DEVICES) },
      scale: { type: 'string', default: '1' },
    },
  });
  const unknownName = values.device.find((name) => !(name in DEVICES));
  if (unknownName)
    throw new Error(
      `--device "${unknownName}" is not one of: ${Object.keys(DEVICES).join(', ')}`,
    );

  const server = await startPreviewServer();
  const options = {
    serverUrl: server.url,
    deviceScaleFactor: Number(values.scale),
  };
  for (const scene of listScenes(positionals)) {
    // A scene mostly waits for the page, so its sizes run together.
    await Promise.all(
      values.device.map(async (deviceName) => {
        try {
          await captureScene(scene, deviceName, options);
          console.log(`Captured ${scene.name} at ${deviceName}`);
        } catch (error) {
          console.error(
            `Scene "${scene.name}" failed at ${deviceName}: ${error}`,
          );
          process.exitCode = 1;
        }
      }),
    );
  }
  server.stop();
}

void captureScreenshots();
