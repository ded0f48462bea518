import type { SyncRecord, SyncStore } from '../../src/services/sync-store';
import { createFakeCloud, type FakeCondition } from '../syncstore.fake';

/** The values of the preview's `sync` parameter. docs/sync.md describes them. */
export const SYNC_SCENARIOS = [
  'online',
  'slow',
  'offline',
  'signedOut',
  'accountUnavailable',
  'rateLimited',
  'quotaFull',
  'partialFailure',
  'responseLost',
  'pullHangs',
  'pushHangs',
  'laterVersion',
  'tokenExpired',
  'zoneRemoved',
  'accountChanged',
] as const;

const SNAPSHOT_KEY = 'cloud';
const DELAY_MILLISECONDS = 100;
const SLOW_DELAY_MILLISECONDS = 2000;

const LATER_VERSION_RECORD: SyncRecord = {
  recordType: 'transaction',
  id: 'later-version',
  updatedAt: '2027-01-01T00:00:00.000Z',
  payload: '{"fields":{},"version":2}',
};

/** The cloud is kept in the browser's storage and shared by the data sets, which makes them two devices. */
export function createPreviewSyncStore(
  scenario: (typeof SYNC_SCENARIOS)[number],
): SyncStore {
  const cloud = createFakeCloud({
    snapshot: localStorage.getItem(SNAPSHOT_KEY),
  });
  const device = cloud.connectDevice();
  device.delayMilliseconds = DELAY_MILLISECONDS;

  let condition: FakeCondition = 'online';
  if (scenario === 'slow') device.delayMilliseconds = SLOW_DELAY_MILLISECONDS;
  else if (scenario === 'tokenExpired') cloud.expireTokens();
  else if (scenario === 'zoneRemoved') cloud.removeZone();
  else if (scenario === 'accountChanged') device.accountId = 'account-2';
  else if (
    scenario !== 'pullHangs' &&
    scenario !== 'pushHangs' &&
    scenario !== 'laterVersion'
  )
    condition = scenario;
  let pushCount = 0;
  let pullCount = 0;

  async function sendRequest<Outcome>(
    request: () => Promise<Outcome>,
  ): Promise<Outcome> {
    device.condition = navigator.onLine ? condition : 'offline';
    const outcome = await request();
    localStorage.setItem(SNAPSHOT_KEY, cloud.createSnapshot());
    return outcome;
  }

  return {
    status: () => sendRequest(() => device.status()),
    push(records, options) {
      pushCount += 1;
      if (scenario === 'pushHangs' && pushCount > 1)
        return new Promise(() => {});
      return sendRequest(() => device.push(records, options));
    },
    async pullSince(token) {
      pullCount += 1;
      if (scenario === 'pullHangs' && pullCount > 1)
        return new Promise(() => {});
      const page = await sendRequest(() => device.pullSince(token));
      if (!page.ok) return page;
      if (scenario === 'laterVersion') page.records.push(LATER_VERSION_RECORD);
      return { ...page, hasMore: page.hasMore || scenario === 'pullHangs' };
    },
    deleteZone: () => sendRequest(() => device.deleteZone()),
  };
}
