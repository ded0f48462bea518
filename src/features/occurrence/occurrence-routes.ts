import { z } from 'zod';
import type { OccurrenceKey } from '../../db/occurrences';
import { isLocalDate } from '../../lib/local-date';

const occurrenceKeySchema = z.object({
  scheduleId: z.string(),
  occurrenceDate: z.string().refine(isLocalDate),
});

/** Null when a parameter is absent or malformed. */
export function parseOccurrenceKey(parameters: unknown): OccurrenceKey | null {
  return occurrenceKeySchema.safeParse(parameters).data ?? null;
}

/** "Change this one". */
export function getOverrideEditorRoute(params: OccurrenceKey): {
  pathname: string;
  params: OccurrenceKey;
} {
  return { pathname: '/edit/occurrence', params };
}
