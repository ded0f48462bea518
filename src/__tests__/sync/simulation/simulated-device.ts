import { createFakeKeyValueStorage } from '../../../../dev/key-value-storage.fake';
import { openDatabase } from '../../../db/open-database';
import { toLocalDate } from '../../../lib/local-date';
import { createSyncEngine } from '../../../sync/sync-engine';
import { acquireConnection } from './connection-pool';

export const CRASH_ERROR = new Error('The process has crashed');

/**
 * One phone. Its SQLite connection, Keychain and setting survive a crash; its database object and
 * engine do not. A step is one SQL statement, one storage call, or either half of a cloud request.
 */
export async function createSimulatedDevice({ name, cloud, getTime }) {
  const connection = acquireConnection();
  const secureStorage = createFakeKeyValueStorage();
  const syncStore = cloud.connectDevice();
  const clock = { getNow: () => new Date(getTime() + device.clockOffsetMs) };
  let idCount = 0;
  let isEnabled = true;
  let remainingStepCount = Infinity;

  function takeStep() {
    remainingStepCount -= 1;
    if (device.hasCrashed()) throw CRASH_ERROR;
  }

  function wrapMethods(target, methodNames, afterCall = async () => {}) {
    const entries = methodNames.map((methodName) => [
      methodName,
      async (...parameters) => {
        takeStep();
        const result = await target[methodName](...parameters);
        await afterCall();
        return result;
      },
    ]);
    return Object.fromEntries(entries);
  }

  const device = {
    connection,
    secureStorage,
    syncStore,
    clockOffsetMs: 0,
    database: null,
    engine: null,
    /** Runs while a cloud request is in flight. */
    duringRequest: async () => {},
    lastChangeSet: null,
    getToday: () => toLocalDate(clock.getNow()),
    hasCrashed: () => remainingStepCount < 0,
    crashAfterSteps(stepCount) {
      remainingStepCount = stepCount;
    },
    async launch() {
      remainingStepCount = Infinity;
      device.lastChangeSet = null;
      connection.rollBack();
      const { database } = await openDatabase({
        connection: wrapMethods(connection, [
          'execute',
          'run',
          'selectAll',
          'close',
        ]),
        clock,
        createId: () => `${name}-${(idCount += 1)}`,
      });
      device.database = database;
      device.engine = createSyncEngine({
        clock,
        database,
        secureStorage: wrapMethods(secureStorage, [
          'getItem',
          'setItem',
          'removeItem',
        ]),
        syncStore: wrapMethods(
          syncStore,
          ['status', 'push', 'pullSince'],
          async () => {
            await device.duringRequest();
            takeStep();
          },
        ),
        setting: {
          isEnabled: () => isEnabled,
          async setEnabled(value) {
            if (!device.hasCrashed()) isEnabled = value;
            return !device.hasCrashed();
          },
        },
      });
    },
  };
  await device.launch();
  return device;
}
