import { joinChunks } from '../../../dev/files.fake';
import { readBackupFile } from '../../db/backup-restore';
import { readBackupChunks } from '../../db/backup-writer';
import { selectRecords, TABLES } from '../../db/tables';
import { RECORD_TYPES } from '../../lib/records';
import { TODAY } from './test-database';

export const NOW = new Date(`${TODAY}T08:00`);

export function createBackupText(database) {
  return joinChunks(readBackupChunks(database, NOW));
}

export function readBackupText(text) {
  const bytes = new TextEncoder().encode(text);
  return readBackupFile({
    byteCount: bytes.length,
    readBytes: async () => bytes,
  });
}

/** The parsed backup of `database`, by way of its file. */
export async function createBackup(database) {
  const result = await readBackupText(await createBackupText(database));
  if (!result.ok) throw new Error(`readBackupFile failed: ${result.reason}`);
  return result.backup;
}

/** Every record by type, in id order and without `updatedAt`. Includes ignored payments. */
export function readAllDrafts(database) {
  return database.read(async (session) => {
    const draftsByType = {};
    for (const recordType of RECORD_TYPES) {
      const source = `${TABLES[recordType].name} ORDER BY id`;
      const records = await selectRecords(session, recordType, source);
      draftsByType[recordType] = records.map(
        ({ updatedAt, ...draft }) => draft,
      );
    }
    return draftsByType;
  });
}
