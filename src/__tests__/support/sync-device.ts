import { createFakeClock } from '../../../dev/clock.fake';
import { createFakeKeyValueStorage } from '../../../dev/key-value-storage.fake';
import { openNodeSqlConnection } from '../../../dev/sql-connection.node';
import { createSqlFaults, injectSqlFaults } from '../../../dev/sql-faults';
import { createSyncEngine } from '../../sync/sync-engine';
import { openTestDatabase, readTransactions, TODAY } from './test-database';

/** A real database and engine that are connected to `cloud`. Sync is on, and has not run yet. */
export async function openSyncDevice(
  cloud,
  {
    isEnabled = true,
    localTime = `${TODAY}T08:00`,
    secureStorage = createFakeKeyValueStorage(),
    sqlConnection = openNodeSqlConnection(),
  } = {},
) {
  const clock = createFakeClock(localTime);
  const sqlFaults = createSqlFaults();
  const connection = injectSqlFaults(sqlConnection, sqlFaults);
  const database = await openTestDatabase({ connection, clock });
  const syncStore = cloud.connectDevice();
  const setting = {
    isEnabled: () => isEnabled,
    async setEnabled(value) {
      isEnabled = value;
      return true;
    },
  };
  const dependencies = { clock, database, secureStorage, setting, syncStore };
  const engine = createSyncEngine(dependencies);
  return { ...dependencies, engine, sqlFaults };
}

/** Syncs each device in turn. Rejects when a run fails. */
export async function syncDevices(...devices) {
  for (const { engine } of devices) {
    const result = await engine.sync();
    if (!result.ok) throw new Error(`sync failed: ${result.problem.reason}`);
  }
}

export async function readTransactionNames({ database }) {
  return (await readTransactions(database)).map(({ name }) => name).sort();
}

export async function readTombstoneIds({ database }) {
  const rows = await database.read((session) =>
    session.selectAll('SELECT id FROM tombstones ORDER BY id'),
  );
  return rows.map(({ id }) => id);
}

export function findCloudRecord(cloud, id) {
  return cloud.listRecords().find((record) => record.id === id);
}

/** Runs `task` once, after the device's next `method` request has reached the cloud and before it returns. */
export function interceptNextRequest({ syncStore }, method, task) {
  const sendRequest = syncStore[method];
  syncStore[method] = async (...parameters) => {
    syncStore[method] = sendRequest;
    const outcome = await sendRequest(...parameters);
    await task();
    return outcome;
  };
}
