import { buildRecordExpression, TABLES } from '../../../db/tables';
import { LOWEST_TIMESTAMP, RECORD_TYPES } from '../../../lib/records';

function buildVersionSource(buildRecordJson) {
  const selects = RECORD_TYPES.map(
    (type) =>
      `SELECT '${type}/' || id AS key, updatedAt, ${buildRecordJson(type)} AS json FROM ${TABLES[type].name}`,
  ).concat("SELECT recordType || '/' || id, updatedAt, NULL FROM tombstones");
  return `(${selects.join(' UNION ALL ')})`;
}

const SELECT_TIMESTAMPS = `SELECT json_group_object(key, updatedAt) AS text FROM ${buildVersionSource(() => 'NULL')}`;
const SELECT_VERSIONS = `SELECT key, updatedAt, json FROM ${buildVersionSource(buildRecordExpression)}`;

/** Reading one text is much faster than reading a row per record. */
async function readTimestamps(connection) {
  const [{ text }] = await connection.selectAll(SELECT_TIMESTAMPS);
  return new Map(Object.entries(JSON.parse(text)));
}

/** Every version as `{ updatedAt, json }`, by key. A tombstone's `json` is null. */
export async function readVersions(connection) {
  const rows = await connection.selectAll(SELECT_VERSIONS);
  return new Map(rows.map(({ key, ...version }) => [key, version]));
}

/** Learns each edit from the tables themselves, and shares no code with the engine or its queue. */
export function createEditModel(initialVersions) {
  /** The versions with the greatest `updatedAt`, by key. */
  const latestByKey = new Map(
    [...initialVersions].map(([key, version]) => [key, [version]]),
  );
  /** For each device, the greatest `updatedAt` that it ever held, by key. It outlives a purge. */
  const seenByDevice = new Map();
  const violations = [];

  function addVersion(key, version) {
    const latest = latestByKey.get(key) ?? [];
    if (latest.length === 0 || version.updatedAt > latest[0].updatedAt) {
      latestByKey.set(key, [version]);
    } else if (version.updatedAt === latest[0].updatedAt) {
      latest.push(version);
    }
  }

  function findMismatch(key, actual) {
    const latest = latestByKey.get(key) ?? [];
    // A purged tombstone reads as a tombstone.
    const actualJson = actual?.json ?? null;
    const isDeleted = latest.some(({ json }) => json === null);
    const isExpected = isDeleted
      ? actualJson === null
      : latest.some(({ json }) => json === actualJson);
    return isExpected ? [] : [{ key, actual, latest }];
  }

  return {
    /** Records the versions that `edit` commits on `device`, even when it then crashes. */
    async observeEdit(device, edit) {
      if (!seenByDevice.has(device)) seenByDevice.set(device, new Map());
      const seenByKey = seenByDevice.get(device);
      const { connection } = device;
      const before = await readTimestamps(connection);
      for (const [key, updatedAt] of before) seenByKey.set(key, updatedAt);
      await edit();
      for (const [key, updatedAt] of await readTimestamps(connection)) {
        if (updatedAt === before.get(key)) continue;
        const [version] = await connection.selectAll(
          `${SELECT_VERSIONS} WHERE key = ?`,
          [key],
        );
        if (updatedAt !== LOWEST_TIMESTAMP && updatedAt <= seenByKey.get(key)) {
          violations.push({ key, version, seenAt: seenByKey.get(key) });
        }
        seenByKey.set(key, updatedAt);
        addVersion(key, version);
      }
    },

    /** Edits that are older than what their device had seen, and records whose last edit did not win. */
    listViolations(versionByKey) {
      const keys = new Set([...latestByKey.keys(), ...versionByKey.keys()]);
      return violations.concat(
        [...keys].flatMap((key) => findMismatch(key, versionByKey.get(key))),
      );
    },
  };
}
