/** SQLite's message for `SQLITE_FULL`, and those of POSIX and Foundation for a full volume. */
const DISK_FULL_PATTERN =
  /disk is full|no space left|enough space|out of space/i;

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

/** `summary` says what failed, such as "Couldn’t save". */
export function describeWriteFailure(error: unknown, summary: string): string {
  return isDiskFullError(error)
    ? `${summary}. Your device’s storage is full. Free up some space and try again.`
    : `${summary}. Nothing was changed. Please try again.`;
}
