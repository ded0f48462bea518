import { type Backup, BACKUP_FILE_EXTENSION } from '../lib/backup-format';
import { toLocalDate } from '../lib/local-date';
import type { ProgressListener } from '../lib/sliced-task';
import type { FileDirectory, StoredFile, TextChunks } from '../services/files';
import { restoreBackup } from './backup-restore';
import { readBackupChunks, selectBackupChunks } from './backup-writer';
import type { Database } from './database';
import type { SqlExecutor } from './sql';

/** What the backup preceded. */
export type AutomaticBackupReason = 'restore' | 'migration';

export type AutomaticBackup = StoredFile & {
  sequenceNumber: number;
  reason: AutomaticBackupReason;
  createdAt: Date;
};

/** Per reason, so that a migration that keeps failing cannot evict the other backups. */
export const RETAINED_BACKUP_COUNT = 3;

const FILE_NAME_PATTERN = /^(\d+)-(restore|migration)-(\d+)\./;
/** The share of a restore's progress that its automatic backup takes. */
const BACKUP_PROGRESS_SHARE = 0.2;

/** Newest first. The order follows a sequence number, because the clock can be set back. */
export async function listAutomaticBackups(
  directory: FileDirectory,
): Promise<AutomaticBackup[]> {
  const files = await directory.listFiles();
  return files
    .flatMap((file) => {
      const match = FILE_NAME_PATTERN.exec(file.name);
      if (!match) return [];
      return {
        ...file,
        sequenceNumber: Number(match[1]),
        reason: match[2] as AutomaticBackupReason,
        createdAt: new Date(Number(match[3])),
      };
    })
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

/** Returns the file's name. */
async function writeAutomaticBackup(
  directory: FileDirectory,
  reason: AutomaticBackupReason,
  now: Date,
  chunks: TextChunks,
): Promise<string> {
  const [latest] = await listAutomaticBackups(directory);
  const sequenceNumber = (latest?.sequenceNumber ?? 0) + 1;
  const name = `${sequenceNumber}-${reason}-${now.getTime()}${BACKUP_FILE_EXTENSION}`;
  await directory.writeFile(name, chunks);
  return name;
}

/** Never rejects: a file that remains only takes space, and the next backup deletes it. */
async function deleteOldBackups(
  directory: FileDirectory,
  reason: AutomaticBackupReason,
): Promise<void> {
  const backups = await listAutomaticBackups(directory).catch(() => []);
  const oldBackups = backups
    .filter((backup) => backup.reason === reason)
    .slice(RETAINED_BACKUP_COUNT);
  await Promise.allSettled(
    oldBackups.map(({ name }) => directory.deleteFile(name)),
  );
}

/** For `openDatabase`'s `beforeMigration`. */
export async function backUpBeforeMigration(
  sql: SqlExecutor,
  directory: FileDirectory,
  now: Date,
): Promise<void> {
  const chunks = selectBackupChunks(sql, now);
  await writeAutomaticBackup(directory, 'migration', now, chunks);
  await deleteOldBackups(directory, 'migration');
}

type RestoreOptions = {
  directory: FileDirectory;
  now: Date;
  onProgress?: ProgressListener;
};

/** Backs up the current records, then restores `backup`. When it rejects, the records are unchanged. */
export async function backUpAndRestore(
  database: Database,
  backup: Backup,
  { directory, now, onProgress }: RestoreOptions,
): Promise<void> {
  const chunks = readBackupChunks(database, now, (progress) =>
    onProgress?.(progress * BACKUP_PROGRESS_SHARE),
  );
  const name = await writeAutomaticBackup(directory, 'restore', now, chunks);
  try {
    await restoreBackup(database, backup, toLocalDate(now), (progress) =>
      onProgress?.(
        BACKUP_PROGRESS_SHARE + progress * (1 - BACKUP_PROGRESS_SHARE),
      ),
    );
  } catch (error) {
    // The new file only repeats the unchanged records, and it takes space that a retry may need.
    await directory.deleteFile(name).catch(() => undefined);
    throw error;
  }
  await deleteOldBackups(directory, 'restore');
}

export async function deleteAllBackups(
  directory: FileDirectory,
): Promise<void> {
  for (const { name } of await directory.listFiles()) {
    await directory.deleteFile(name);
  }
}
