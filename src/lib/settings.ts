import { z } from 'zod';
import { type CurrencyCode, isCurrencyCode } from './currencies';
import { LIMITS } from './records';

export type ThemePreference = 'system' | 'light' | 'dark';

export type Settings = {
  currency: CurrencyCode;
  reminderDefaultDays: number;
  /** "Privacy mode". */
  quickEntryPrivate: boolean;
  /** Overview's eye. */
  isAmountMasked: boolean;
  isAppLockEnabled: boolean;
  syncEnabled: boolean;
  theme: ThemePreference;
};

/** Validates stored settings. An invalid or absent field takes its default and leaves the others intact. */
export function parseSettings(
  storedValue: unknown,
  regionCurrency: CurrencyCode,
): Settings {
  const schema = z.object({
    currency: z.string().refine(isCurrencyCode).catch(regionCurrency),
    reminderDefaultDays: z.int().min(0).max(LIMITS.reminderDaysBefore).catch(1),
    quickEntryPrivate: z.boolean().catch(false),
    isAmountMasked: z.boolean().catch(false),
    isAppLockEnabled: z.boolean().catch(false),
    syncEnabled: z.boolean().catch(false),
    theme: z.enum(['system', 'light', 'dark']).catch('system'),
  });
  return schema.safeParse(storedValue).data ?? schema.parse({});
}
