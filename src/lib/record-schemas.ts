import { z } from 'zod';
import { isLocalDate } from './local-date';
import { LIMITS, type RecordByType, type RecordType } from './records';
import { hasDistinctMonthDays } from './recurrence';

// These validate records from a backup or from the cloud. Text lengths are an editor's limit, so they are not checked.

const idSchema = z.string().min(1).max(100);
const dateSchema = z.string().refine(isLocalDate);
const amountSchema = z.int().positive();
const kindSchema = z.enum(['expense', 'income']);
const currencySchema = z.string().regex(/^[A-Z]{3}$/);

export const timestampSchema = z.iso.datetime({ precision: 3 });

const termShape = {
  startDate: dateSchema,
  amountMinor: amountSchema,
  intervalUnit: z.enum(['day', 'week', 'month', 'year']),
  intervalCount: z.int().min(1).max(LIMITS.intervalCount),
  monthDays: z
    .array(z.int().min(1).max(31))
    .min(1)
    .refine(hasDistinctMonthDays)
    .nullable(),
  monthWeekday: z
    .object({
      ordinal: z.literal([1, 2, 3, 4, -1]),
      weekday: z.int().min(0).max(6),
    })
    .nullable(),
  weekendAdjustment: z.enum(['none', 'previousFriday', 'nextMonday']),
};

const categorySchema = z.object({
  id: idSchema,
  name: z.string(),
  parentId: idSchema.nullable(),
  icon: z.string(),
  color: z.string().regex(/^#[0-9a-f]{6}$/i),
  kind: kindSchema,
  sortOrder: z.int(),
  updatedAt: timestampSchema,
});

const scheduleSchema = z
  .object({
    ...termShape,
    id: idSchema,
    type: z.enum(['recurring', 'installment']),
    name: z.string(),
    kind: kindSchema,
    totalMinor: amountSchema.nullable(),
    installmentAmountsMinor: z.array(z.int().nonnegative()).nullable(),
    currency: currencySchema,
    categoryId: idSchema,
    endDate: dateSchema.nullable(),
    occurrenceCount: z.int().min(1).max(LIMITS.occurrenceCount).nullable(),
    reminderEnabled: z.boolean(),
    reminderDaysBefore: z.int().min(0).max(LIMITS.reminderDaysBefore),
    advanceNoticeDays: z.int().positive().max(366).nullable(),
    note: z.string(),
    status: z.enum(['active', 'archived']),
    previousTerms: z.array(z.object({ ...termShape, until: dateSchema })),
    pauses: z.array(
      z.object({ from: dateSchema, until: dateSchema.nullable() }),
    ),
    autopayStartDate: dateSchema.nullable(),
    isAmountEstimated: z.boolean(),
    annualRateBasisPoints: z.int().nonnegative().nullable(),
    principalMinor: z.int().positive().nullable(),
    importKey: z.string().nullable().default(null),
    updatedAt: timestampSchema,
  })
  .refine(
    ({ type, totalMinor, installmentAmountsMinor, occurrenceCount }) =>
      type === 'installment'
        ? totalMinor !== null &&
          installmentAmountsMinor?.length === occurrenceCount
        : installmentAmountsMinor === null,
    'installmentAmountsMinor must hold occurrenceCount amounts for type "installment" and be null otherwise',
  );

const transactionSchema = z.object({
  id: idSchema,
  scheduleId: idSchema.nullable(),
  occurrenceDate: dateSchema.nullable(),
  role: z.enum(['downPayment', 'payoff']).nullable(),
  name: z.string(),
  kind: kindSchema,
  amountMinor: amountSchema,
  currency: currencySchema,
  categoryId: idSchema,
  date: dateSchema,
  note: z.string(),
  createdVia: z.enum([
    'editor',
    'bulk',
    'quick',
    'markPaid',
    'autopay',
    'import',
  ]),
  importKey: z.string().nullable(),
  updatedAt: timestampSchema,
});

const occurrenceOverrideSchema = z.object({
  id: idSchema,
  scheduleId: idSchema,
  occurrenceDate: dateSchema,
  action: z.enum(['skip', 'amountChange', 'move']),
  amountMinor: amountSchema.nullable(),
  movedToDate: dateSchema.nullable(),
  updatedAt: timestampSchema,
});

/** Parsing drops unknown fields. */
export const RECORD_SCHEMAS: {
  [Type in RecordType]: z.ZodType<RecordByType[Type]>;
} = {
  category: categorySchema,
  schedule: scheduleSchema,
  transaction: transactionSchema,
  occurrenceOverride: occurrenceOverrideSchema,
};
