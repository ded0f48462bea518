import { z } from 'zod';
import { getDayOfMonth, getWeekday, type LocalDate } from '../local-date';
import { type Cadence, type IntervalUnit, LIMITS } from '../records';
import { hasDistinctMonthDays } from '../recurrence';
import { createCountSchema } from './field-rules';

/** A cadence as a form holds it, with `intervalCount` as typed text. */
export type CadenceInput = Omit<Cadence, 'intervalCount'> & {
  intervalCount: string;
};

/** How a monthly cadence selects its days. `fixedDay` is a day that the start date does not show, such as the 30th in February. */
export type MonthPattern =
  'startDay' | 'fixedDay' | 'lastDay' | 'twiceMonthly' | 'weekday';

/** `monthDays` clamps, so day 31 is the last day of every month. */
export const LAST_MONTH_DAY = 31;
export const LAST_ORDINAL = -1;

const monthDaysSchema = z
  .array(z.number())
  .refine((days) => new Set(days).size === days.length, {
    error: 'Choose two different days',
    abort: true,
  })
  .refine(
    hasDistinctMonthDays,
    'These are the same day in February. Choose one before the 28th',
  )
  .transform((days) => [...days].sort((left, right) => left - right));

export const cadenceSchema: z.ZodType<Cadence, CadenceInput> = z.object({
  intervalUnit: z.enum(['day', 'week', 'month', 'year']),
  intervalCount: createCountSchema(1, LIMITS.intervalCount),
  monthDays: monthDaysSchema.nullable(),
  monthWeekday: z
    .object({ ordinal: z.number(), weekday: z.number() })
    .nullable(),
  weekendAdjustment: z.enum(['none', 'previousFriday', 'nextMonday']),
});

export function createCadenceInput(
  intervalUnit: IntervalUnit,
  intervalCount = 1,
): CadenceInput {
  return {
    intervalUnit,
    intervalCount: String(intervalCount),
    monthDays: null,
    monthWeekday: null,
    weekendAdjustment: 'none',
  };
}

export function toCadenceInput(cadence: Cadence): CadenceInput {
  return {
    intervalUnit: cadence.intervalUnit,
    intervalCount: String(cadence.intervalCount),
    monthDays: cadence.monthDays,
    monthWeekday: cadence.monthWeekday,
    weekendAdjustment: cadence.weekendAdjustment,
  };
}

/** Clears the days of the month, which belong to the previous unit. */
export function setIntervalUnit(
  input: CadenceInput,
  intervalUnit: IntervalUnit,
): CadenceInput {
  return { ...input, intervalUnit, monthDays: null, monthWeekday: null };
}

export function getMonthPattern({
  monthDays,
  monthWeekday,
}: Pick<Cadence, 'monthDays' | 'monthWeekday'>): MonthPattern {
  if (monthWeekday) return 'weekday';
  if (!monthDays) return 'startDay';
  if (monthDays.length > 1) return 'twiceMonthly';
  return monthDays[0] === LAST_MONTH_DAY ? 'lastDay' : 'fixedDay';
}

/** Two days half a month apart, one of which is `day` or, from the 28th, the last day. */
function suggestMonthDays(day: number): number[] {
  if (day === 15 || day >= 28) return [15, LAST_MONTH_DAY];
  return day < 15 ? [day, day + 14] : [day - 14, day];
}

/** Selects `pattern`, with initial values taken from `startDate`. */
export function setMonthPattern(
  input: CadenceInput,
  pattern: MonthPattern,
  startDate: LocalDate,
): CadenceInput {
  if (pattern === getMonthPattern(input)) return input;

  const day = getDayOfMonth(startDate);
  const cleared = { ...input, monthDays: null, monthWeekday: null };
  switch (pattern) {
    case 'startDay':
    case 'fixedDay':
      return cleared;
    case 'lastDay':
      return { ...cleared, monthDays: [LAST_MONTH_DAY] };
    case 'twiceMonthly':
      return {
        ...cleared,
        intervalCount: '1',
        monthDays: suggestMonthDays(day),
      };
    case 'weekday': {
      const ordinal = day > 28 ? LAST_ORDINAL : Math.ceil(day / 7);
      const monthWeekday = { ordinal, weekday: getWeekday(startDate) };
      return { ...cleared, monthWeekday };
    }
  }
}
