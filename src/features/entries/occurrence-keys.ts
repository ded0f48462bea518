import type { OccurrenceKey } from '../../db/occurrences';
import type { Occurrence } from '../../lib/schedules/occurrences';

export function getOccurrenceKey({
  schedule,
  occurrenceDate,
}: Occurrence): OccurrenceKey {
  return { scheduleId: schedule.id, occurrenceDate };
}

/** Unique in a list, and unchanged when the occurrence is moved, skipped or repriced. */
export function getOccurrenceItemKey({
  schedule,
  occurrenceDate,
}: Occurrence): string {
  return `${schedule.id}/${occurrenceDate}`;
}
