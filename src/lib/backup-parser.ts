import { z } from 'zod';
import {
  type Backup,
  BACKUP_FORMAT_NAME,
  type BackupEntryByType,
  type BackupEntryType,
  type BackupHeader,
  backupHeaderSchema,
} from './backup-format';
import { RECORD_SCHEMAS } from './record-schemas';
import type { SlicedTask } from './sliced-task';

export type BackupRefusal = {
  ok: false;
  reason: 'foreign' | 'newerVersion' | 'truncated' | 'damaged';
};

export type ParseBackupResult = { ok: true; backup: Backup } | BackupRefusal;

const LINE_FEED = 0x0a;
const MAX_HEADER_BYTE_COUNT = 1024;
const BYTES_PER_SLICE = 256 * 1024;
const HEADER_PREFIX = `{"format":"${BACKUP_FORMAT_NAME}"`;

const ENTRY_SCHEMAS: {
  [Type in BackupEntryType]: z.ZodType<BackupEntryByType[Type]>;
} = {
  ...RECORD_SCHEMAS,
  deletedTransaction: z.object({ id: z.string().min(1) }),
};
const ENTRY_TYPES = Object.keys(ENTRY_SCHEMAS) as BackupEntryType[];

const lineSchema = z.object({ type: z.enum(ENTRY_TYPES), record: z.unknown() });
const versionSchema = backupHeaderSchema.pick({ format: true, version: true });

function refuseBackup(reason: BackupRefusal['reason']): BackupRefusal {
  return { ok: false, reason };
}

/** Undefined when `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The index after the first line feed at or after `index`, or the length of `bytes`. */
function findLineEnd(bytes: Uint8Array, index: number): number {
  const lineFeedIndex = bytes.indexOf(LINE_FEED, index);
  return lineFeedIndex === -1 ? bytes.length : lineFeedIndex + 1;
}

function parseHeader(
  line: string,
  latestVersion: number,
): { ok: true; header: BackupHeader } | BackupRefusal {
  const value = parseJson(line);
  // The version comes first, because a newer header may have another shape.
  const version = versionSchema.safeParse(value).data?.version ?? 0;
  if (version > latestVersion) return refuseBackup('newerVersion');

  const header = backupHeaderSchema.safeParse(value).data;
  if (header) return { ok: true, header };
  if (!HEADER_PREFIX.startsWith(line.slice(0, HEADER_PREFIX.length))) {
    return refuseBackup('foreign');
  }
  return refuseBackup(line.endsWith('\n') ? 'damaged' : 'truncated');
}

/** Returns false when `record` is invalid. */
function appendEntry<Type extends BackupEntryType>(
  entries: Backup['entries'],
  type: Type,
  record: unknown,
): boolean {
  const result = ENTRY_SCHEMAS[type].safeParse(record);
  if (result.success) entries[type].push(result.data);
  return result.success;
}

function hasDuplicateIds(entries: readonly { id: string }[]): boolean {
  return new Set(entries.map(({ id }) => id)).size < entries.length;
}

function validateBackup(backup: Backup): ParseBackupResult {
  const { counts, entries } = backup;
  const isDamaged = (type: BackupEntryType): boolean =>
    entries[type].length > counts[type] || hasDuplicateIds(entries[type]);
  if (ENTRY_TYPES.some(isDamaged)) return refuseBackup('damaged');
  if (ENTRY_TYPES.some((type) => entries[type].length < counts[type])) {
    return refuseBackup('truncated');
  }
  return { ok: true, backup };
}

/** Validates every line of a backup file. It decodes one slice at a time, so the whole text is never in memory. */
export function* parseBackup(
  bytes: Uint8Array,
  latestVersion: number,
): SlicedTask<ParseBackupResult> {
  const decoder = new TextDecoder();
  let start = findLineEnd(bytes.subarray(0, MAX_HEADER_BYTE_COUNT), 0);
  const headerLine = decoder.decode(bytes.subarray(0, start));
  const headerResult = parseHeader(headerLine, latestVersion);
  if (!headerResult.ok) return headerResult;

  const entries: Backup['entries'] = {
    category: [],
    schedule: [],
    transaction: [],
    occurrenceOverride: [],
    deletedTransaction: [],
  };
  while (start < bytes.length) {
    yield start / bytes.length;
    const end = findLineEnd(bytes, start + BYTES_PER_SLICE);
    const lines = decoder.decode(bytes.subarray(start, end)).split('\n');
    for (const [lineIndex, line] of lines.entries()) {
      if (line.trim() === '') continue;
      const entry = lineSchema.safeParse(parseJson(line)).data;
      if (!entry || !appendEntry(entries, entry.type, entry.record)) {
        // Only the last line of the file can lack its line feed.
        const isUnterminated = lineIndex === lines.length - 1;
        return refuseBackup(isUnterminated ? 'truncated' : 'damaged');
      }
    }
    start = end;
  }

  const { createdAt, counts } = headerResult.header;
  return validateBackup({ createdAt, counts, entries });
}
