import type { Scene } from './scene';

export const SYNC_SCENES: Scene[] = [
  {
    name: 'settings-sync',
    options: { data: 'sample', url: '/settings/sync', sync: 'signedOut' },
    async run({ capture, reloadAt, scrollBy, tap, waitForText }) {
      async function captureScenario(
        scenario: string,
        title: string | RegExp,
      ): Promise<void> {
        await reloadAt(`/settings/sync?sync=${scenario}`);
        await waitForText(title);
        await capture(scenario);
      }

      await capture('off');
      await tap('iCloud sync');
      await waitForText('Sign in to iCloud to sync');
      await capture('signedOut');

      await reloadAt('/settings?sync=quotaFull');
      await tap('iCloud sync');
      await waitForText('Sync needs your attention');
      await scrollBy(300);
      await capture('row');
      await tap('Sync needs your attention');
      await capture('quotaFull');

      await captureScenario('offline', 'Waiting for connection');
      await captureScenario('pushHangs', /^Uploaded/);
      await captureScenario('online', 'Up to date');
      await captureScenario('laterVersion', 'Update Dueline');
      await captureScenario('accountChanged', 'Paused');
      await captureScenario('zoneRemoved', 'Paused');
    },
  },
  {
    name: 'settings-second-device',
    options: { url: '/settings/sync', data: 'sample' },
    async run({ capture, reloadAt, tap, waitForText }) {
      await tap('iCloud sync');
      await waitForText('Up to date');
      await reloadAt('/settings/sync?data=empty&sync=pullHangs');
      await tap('iCloud sync');
      await waitForText(/^Downloaded/);
      await capture('downloading');
    },
  },
];
