import { createFakeAppState } from '../../../dev/app-state.fake';
import {
  createFakeCloud,
  RETRY_AFTER_SECONDS,
} from '../../../dev/syncstore.fake';
import {
  getRetryDelay,
  startSyncScheduler,
  SYNC_DELAYS_MS,
} from '../../sync/sync-scheduler';
import { findCloudRecord, openSyncDevice } from '../support/sync-device';
import { addTransaction } from '../support/test-database';

const { launch, afterEdit, poll, firstRetry } = SYNC_DELAYS_MS;
const advanceTimers = (milliseconds) =>
  jest.advanceTimersByTimeAsync(milliseconds);

let cloud;
let device;
let appState;
let sync;
let stopScheduler;

beforeEach(async () => {
  jest.useFakeTimers();
  cloud = createFakeCloud();
  device = await openSyncDevice(cloud);
  appState = createFakeAppState();
  sync = jest.spyOn(device.engine, 'sync');
  stopScheduler = startSyncScheduler({ ...device, appState });
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

async function finishLaunch() {
  await advanceTimers(launch);
  sync.mockClear();
}

it('runs shortly after launch', async () => {
  expect(cloud.hasZone()).toBe(false);

  await advanceTimers(launch);

  expect(cloud.hasZone()).toBe(true);
});

it('runs once after a series of edits', async () => {
  await finishLaunch();
  await addTransaction(device.database);
  await advanceTimers(afterEdit - 1);
  const id = await addTransaction(device.database);

  await advanceTimers(afterEdit);

  expect(sync).toHaveBeenCalledTimes(1);
  expect(findCloudRecord(cloud, id)).toBeDefined();
});

it('pushes a waiting edit when the app leaves the foreground', async () => {
  await finishLaunch();
  const id = await addTransaction(device.database);

  appState.setStatus('background');
  await advanceTimers(0);

  expect(findCloudRecord(cloud, id)).toBeDefined();
});

it('polls in the foreground', async () => {
  await finishLaunch();

  await advanceTimers(2 * poll);

  expect(sync).toHaveBeenCalledTimes(2);
});

it('waits in the background, and runs on foreground', async () => {
  await finishLaunch();
  appState.setStatus('background');
  await advanceTimers(10 * poll);
  expect(sync).not.toHaveBeenCalled();

  appState.setStatus('active');

  expect(sync).toHaveBeenCalledTimes(1);
});

it('retries with a growing delay', async () => {
  device.syncStore.condition = 'offline';
  await finishLaunch();

  await advanceTimers(firstRetry * (1 + 2 + 4));

  expect(sync).toHaveBeenCalledTimes(3);
});

it('waits as long as a rate limit asks, whatever happens meanwhile', async () => {
  device.syncStore.condition = 'rateLimited';
  await finishLaunch();
  await addTransaction(device.database);
  appState.setStatus('active');
  await advanceTimers(RETRY_AFTER_SECONDS * 1000 - 1);
  expect(sync).not.toHaveBeenCalled();

  await advanceTimers(1);

  expect(sync).toHaveBeenCalledTimes(1);
});

it('does not retry while a question is open', async () => {
  await finishLaunch();
  cloud.removeZone();

  await advanceTimers(10 * poll);

  expect(sync).toHaveBeenCalledTimes(1);
});

it('makes no request while sync is off', async () => {
  await device.engine.disable();
  await addTransaction(device.database);
  appState.setStatus('active');

  await advanceTimers(10 * poll);

  expect(device.syncStore.requestCount).toBe(0);
});

it('leaves no timer once it is stopped', async () => {
  await finishLaunch();
  await addTransaction(device.database);

  stopScheduler();

  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  ['offline', 1, 2000],
  ['offline', 2000, 30_000],
  ['quotaFull', 5, 32_000],
  ['quotaFull', 20, 300_000],
])(
  'after %s, failure %i, waits %i ms',
  (reason, failureCount, expectedDelay) => {
    expect(getRetryDelay({ reason }, failureCount)).toBe(expectedDelay);
  },
);
