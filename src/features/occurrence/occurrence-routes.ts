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

type OverrideEditorParameters = OccurrenceKey & {
  /** Carries over the text of the occurrence sheet's amount field. */
  amountText: string;
};

/** "Change this one". */
export function getOverrideEditorRoute(params: OverrideEditorParameters): {
  pathname: string;
  params: OverrideEditorParameters;
} {
  return { pathname: '/edit/occurrence', params };
}
