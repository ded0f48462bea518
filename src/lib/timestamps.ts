import type { Timestamp } from './records';

/** max(`now`, `previous` + 1 ms), so that a slow clock cannot lose a later edit. */
export function getNextTimestamp(
  now: Timestamp,
  previous: Timestamp | undefined,
): Timestamp {
  if (previous === undefined || now > previous) return now;
  return new Date(Date.parse(previous) + 1).toISOString();
}
