import { z } from 'zod';
import { timestampSchema } from './record-schemas';
import type { RecordByType, RecordType, Timestamp } from './records';

// A backup is JSON Lines: a header, then one entry per line. docs/backup.md describes it.

export const BACKUP_FORMAT_NAME = 'dueline-backup';
export const BACKUP_FILE_EXTENSION = '.jsonl';

/** 500,000 transactions take about half of this. */
export const MAX_BACKUP_MEGABYTES = 400;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;

/** A `deletedTransaction` holds only an id, which keeps autopay from posting that payment again. */
export type BackupEntryByType = RecordByType & {
  deletedTransaction: { id: string };
};

export type BackupEntryType = keyof BackupEntryByType;

export type RecordCounts = Record<RecordType, number>;

const countSchema = z.int().nonnegative();

export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT_NAME),
  /** The schema version of the database that was backed up. */
  version: z.int().positive(),
  createdAt: timestampSchema,
  counts: z.object({
    category: countSchema,
    schedule: countSchema,
    transaction: countSchema,
    occurrenceOverride: countSchema,
    deletedTransaction: countSchema,
  }),
});

export type BackupHeader = z.infer<typeof backupHeaderSchema>;

export type Backup = {
  createdAt: Timestamp;
  counts: BackupHeader['counts'];
  entries: { [Type in BackupEntryType]: BackupEntryByType[Type][] };
};

export function formatBackupHeader(
  header: Omit<BackupHeader, 'format'>,
): string {
  return `${JSON.stringify({ format: BACKUP_FORMAT_NAME, ...header })}\n`;
}

export function formatBackupEntry(
  type: BackupEntryType,
  recordJson: string,
): string {
  return `{"type":"${type}","record":${recordJson}}\n`;
}
