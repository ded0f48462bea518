import { z } from 'zod';
import { isLocalDate } from '../../src/lib/local-date';
import { FAKE_REGIONS } from '../locale.fake';
import { SYNC_SCENARIOS } from './preview-cloud';

const SESSION_KEY = 'previewOptions';

/** One URL query parameter per field. docs/development.md describes them. */
const optionsSchema = z.object({
  data: z
    .enum(['empty', 'sample', 'stress', 'large'])
    .default(process.env.EXPO_PUBLIC_DATA === 'sample' ? 'sample' : 'empty'),
  settings: z.enum(['stored', 'masked', 'private', 'locked']).default('stored'),
  today: z.string().refine(isLocalDate).optional(),
  time: z.iso.time().default('08:00'),
  region: z.enum(FAKE_REGIONS).default('US'),
  insets: z
    .string()
    .regex(/^\d+,\d+$/)
    .default('0,0'),
  fontScale: z.coerce.number().min(0.8).max(3.6).default(1),
  notifications: z.enum(['undetermined', 'granted', 'denied']).optional(),
  biometrics: z
    .enum(['faceId', 'touchId', 'passcode', 'none'])
    .default('faceId'),
  entitlements: z
    .enum([
      'succeed',
      'refuse',
      'fail',
      'slow',
      'restorable',
      'active',
      'absent',
    ])
    .default('succeed'),
  sync: z.enum(SYNC_SCENARIOS).default('online'),
  database: z.enum(['ok', 'unreadable', 'newer']).default('ok'),
  reads: z.enum(['ok', 'slow', 'hang', 'fail']).default('ok'),
  writes: z.enum(['ok', 'slow', 'hang', 'fail', 'full']).default('ok'),
});

export type PreviewOptions = z.infer<typeof optionsSchema>;

/** Moves the options from the URL to the tab's session, so that they survive navigation and reloads. */
function consumePreviewOptions(): PreviewOptions {
  const url = new URL(window.location.href);
  const values = new URLSearchParams(sessionStorage.getItem(SESSION_KEY) ?? '');

  for (const name of Object.keys(optionsSchema.shape)) {
    const value = url.searchParams.get(name);
    if (value === null) continue;
    url.searchParams.delete(name);
    if (value === '') values.delete(name);
    else values.set(name, value);
  }

  const result = optionsSchema.safeParse(Object.fromEntries(values));
  if (!result.success) {
    throw new Error(
      `Invalid preview option:\n${z.prettifyError(result.error)}`,
    );
  }
  sessionStorage.setItem(SESSION_KEY, values.toString());
  window.history.replaceState(null, '', url);
  return result.data;
}

export const previewOptions = consumePreviewOptions();
