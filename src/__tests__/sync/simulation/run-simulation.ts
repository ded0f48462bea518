import { createSeededRandom } from '../../../../dev/seeded-random';
import { createFakeCloud } from '../../../../dev/syncstore.fake';
import { addDays } from '../../../lib/local-date';
import { listOccurrences } from '../../../lib/schedules/occurrences';
import { syncDevices } from '../../support/sync-device';
import { readTransactions } from '../../support/test-database';
import { createEditModel, readVersions } from './edit-model';
import { makeRandomEdit } from './random-edits';
import { CRASH_ERROR, createSimulatedDevice } from './simulated-device';

const ACTION_COUNT = 45;
const START_TIME = Date.parse('2027-01-10T12:00:00Z');
const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

// Zeros make timestamps tie, and 100 days make tombstones expire.
const TIME_STEPS_MS = [0, 0, 1, MINUTE_MS, DAY_MS, 20 * DAY_MS, 100 * DAY_MS];
const CLOCK_OFFSETS_MS = [0, 0, 0, -1, 5 * MINUTE_MS, -3 * DAY_MS, 3 * DAY_MS];
const CONDITIONS = [
  ...Array(7).fill('online'),
  'offline',
  'offline',
  'signedOut',
  'rateLimited',
  'quotaFull',
  'partialFailure',
  'responseLost',
];

function ignoreCrash(error) {
  if (error !== CRASH_ERROR) throw error;
}

/** The live records, and what the screens derive from them. */
async function readDeviceState({ connection, database }, today) {
  const versions = await readVersions(connection);
  const range = { from: addDays(today, -400), to: addDays(today, 90) };
  const ledgers = await database.read((session) => session.listLedgers());
  return {
    records: Object.fromEntries(
      [...versions].filter(([, { json }]) => json !== null),
    ),
    visibleTransactionIds: (await readTransactions(database)).map(
      ({ id }) => id,
    ),
    ledgers: Object.fromEntries(
      ledgers.map((ledger) => [
        ledger.schedule.id,
        {
          payments: ledger.payments,
          occurrences: listOccurrences(ledger, range, today).map(
            ({ date, state, amountMinor }) => `${date} ${state} ${amountMinor}`,
          ),
        },
      ]),
    ),
  };
}

/**
 * Runs random actions on three devices, then lets them sync undisturbed.
 * `cloudState` is the state of a fourth device, which has only pulled.
 */
export async function runSimulation(seed) {
  const random = createSeededRandom(seed);
  const hasChance = (percent) => random.nextInteger(1, 100) <= percent;
  const cloud = createFakeCloud({ pageSize: random.pickItem([8, 200, 200]) });
  let time = START_TIME;
  const addDevice = (name) =>
    createSimulatedDevice({ name, cloud, getTime: () => time });
  const devices = await Promise.all(['a', 'b', 'c'].map(addDevice));
  const model = createEditModel(await readVersions(devices[0].connection));

  async function editDevice(device) {
    await model.observeEdit(device, async () => {
      await makeRandomEdit(device, random).catch(ignoreCrash);
      // The model must not see the rows of a transaction that the crash left open.
      device.connection.rollBack();
    });
  }

  async function syncDevice(device) {
    const errors = [];
    device.duringRequest = async () => {
      if (hasChance(5))
        await editDevice(device).catch((error) => errors.push(error));
      if (hasChance(2))
        await random
          .pickItem(devices.filter((other) => other !== device))
          .engine.sync();
      if (hasChance(2))
        device.syncStore.condition = random.pickItem(CONDITIONS);
      if (hasChance(1)) cloud.expireTokens();
    };
    const { engine } = device;
    const shouldEnable = !engine.isEnabled() && hasChance(50);
    const result = await (shouldEnable
      ? engine.enable().catch(ignoreCrash)
      : engine.sync());
    device.duringRequest = async () => {};

    if (errors.length > 0) throw errors[0];
    // The engine reports an exception as `storageFailed`, and only a crash may cause one here.
    if (!device.hasCrashed() && result.problem?.reason === 'storageFailed') {
      throw new Error('The engine threw without a crash');
    }
  }

  async function runAction(device) {
    if (hasChance(25)) time += random.pickItem(TIME_STEPS_MS);
    if (hasChance(20)) device.syncStore.condition = random.pickItem(CONDITIONS);
    if (hasChance(5)) device.clockOffsetMs = random.pickItem(CLOCK_OFFSETS_MS);
    if (hasChance(2)) device.secureStorage.items.clear();
    if (hasChance(2)) await device.engine.disable();

    const isEdit = hasChance(60);
    if (hasChance(15))
      device.crashAfterSteps(random.nextInteger(0, isEdit ? 20 : 90));
    await (isEdit ? editDevice(device) : syncDevice(device));
    if (device.hasCrashed()) await device.launch();
    device.crashAfterSteps(Infinity);
  }

  for (let index = 0; index < ACTION_COUNT; index += 1) {
    await runAction(random.pickItem(devices));
  }

  for (const { syncStore, engine } of devices) {
    syncStore.condition = 'online';
    await engine.enable();
  }
  await syncDevices(...devices);
  const reader = await addDevice('reader');
  await syncDevices(reader);

  const today = reader.getToday();
  const result = {
    deviceStates: await Promise.all(
      devices.map((device) => readDeviceState(device, today)),
    ),
    cloudState: await readDeviceState(reader, today),
    pendingCounts: devices.map(
      ({ engine }) => engine.statusStore.getState().pendingCount,
    ),
    violations: model.listViolations(await readVersions(reader.connection)),
  };
  for (const { connection } of [...devices, reader]) await connection.close();
  return result;
}
