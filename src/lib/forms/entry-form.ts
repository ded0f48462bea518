import { z } from 'zod';
import type { CurrencyCode } from '../currencies';
import { UNCATEGORIZED_ID } from '../default-categories';
import type { LocalDate } from '../local-date';
import {
  type Cadence,
  type IntervalUnit,
  type Kind,
  LIMITS,
  type Schedule,
} from '../records';
import {
  type CadenceInput,
  cadenceSchema,
  createCadenceInput,
} from './cadence-input';
import {
  type AmountRuleOptions,
  createAmountSchema,
  createCountSchema,
  dateSchema,
  kindSchema,
  nameSchema,
  noteSchema,
} from './field-rules';

export type RepeatOption = 'none' | IntervalUnit | 'custom';

export type EndInput = {
  type: 'never' | 'date' | 'count';
  date: LocalDate | null;
  count: string;
};

export type End = Pick<Schedule, 'endDate' | 'occurrenceCount'>;

export type ReminderSettings = Pick<
  Schedule,
  'reminderEnabled' | 'reminderDaysBefore' | 'advanceNoticeDays'
>;

export type EntryFormValues = {
  amount: string;
  currency: CurrencyCode;
  kind: Kind;
  name: string;
  categoryId: string;
  /** While false, the category follows the suggestion for the name. */
  isCategoryChosen: boolean;
  date: LocalDate;
  note: string;
  repeat: RepeatOption;
  cadence: CadenceInput;
  end: EndInput;
  /** "Already paid". Null until the person sets it; see `isAlreadyPaid`. */
  isPaid: boolean | null;
  reminder: ReminderSettings;
  isAutopay: boolean;
  isAmountEstimated: boolean;
  /** "Applies from". Null selects the default. */
  effectiveDate: LocalDate | null;
  /** Applies the amount, even if unchanged, over a price change that is planned for later. */
  replacesLaterAmounts: boolean;
};

/** The form's values after validation. */
export type Entry = Omit<EntryFormValues, 'amount' | 'cadence' | 'end'> & {
  amountMinor: number;
  cadence: Cadence;
  end: End;
};

/** A problem that involves several fields, and the field that shows it. */
export type EntryIssue = {
  field: 'amount' | 'date' | 'end' | 'effectiveDate';
  message: string;
};

export const NO_END: EndInput = { type: 'never', date: null, count: '12' };

export const endSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('never') }),
    z.object({ type: z.literal('date'), date: dateSchema }),
    z.object({
      type: z.literal('count'),
      count: createCountSchema(1, LIMITS.occurrenceCount),
    }),
  ])
  .transform((end): End => ({
    endDate: end.type === 'date' ? end.date : null,
    occurrenceCount: end.type === 'count' ? end.count : null,
  }));

/** `findIssue` runs once every field is valid by itself. */
export function createEntrySchema(
  amountOptions: AmountRuleOptions,
  findIssue?: (entry: Entry) => EntryIssue | null,
): z.ZodType<Entry, EntryFormValues> {
  return z
    .object({
      amount: createAmountSchema(amountOptions),
      currency: z.string(),
      kind: kindSchema,
      name: nameSchema,
      categoryId: z.string(),
      isCategoryChosen: z.boolean(),
      date: dateSchema,
      note: noteSchema,
      repeat: z.custom<RepeatOption>(),
      cadence: cadenceSchema,
      // `preprocess` only widens the input type to `EndInput`.
      end: z.preprocess((end: EndInput) => end, endSchema),
      isPaid: z.boolean().nullable(),
      reminder: z.custom<ReminderSettings>(),
      isAutopay: z.boolean(),
      isAmountEstimated: z.boolean(),
      effectiveDate: dateSchema.nullable(),
      replacesLaterAmounts: z.boolean(),
    })
    .transform(({ amount, ...fields }, context) => {
      const entry = { ...fields, amountMinor: amount };
      const issue = findIssue?.(entry);
      if (issue) {
        const { field, message } = issue;
        context.addIssue({ code: 'custom', path: [field], message });
      }
      return entry;
    });
}

/** A blank one-off expense, with `values` applied. */
export function createEntryValues(
  values: Pick<EntryFormValues, 'currency' | 'date'> & Partial<EntryFormValues>,
  reminderDaysBefore: number,
): EntryFormValues {
  return {
    amount: '',
    kind: 'expense',
    name: '',
    categoryId: UNCATEGORIZED_ID,
    isCategoryChosen: false,
    note: '',
    repeat: 'none',
    cadence: createCadenceInput('month'),
    end: NO_END,
    isPaid: null,
    reminder: {
      reminderEnabled: false,
      reminderDaysBefore,
      advanceNoticeDays: null,
    },
    isAutopay: false,
    isAmountEstimated: false,
    effectiveDate: null,
    replacesLaterAmounts: false,
    ...values,
  };
}

/** True when the entry is saved as a transaction rather than as a schedule. */
export function isAlreadyPaid(
  { repeat, isPaid, date }: Pick<Entry, 'repeat' | 'isPaid' | 'date'>,
  today: LocalDate,
): boolean {
  return repeat === 'none' && (isPaid ?? date <= today);
}

/** The cadence after `repeat` is selected. Custom starts from the current one. */
export function getCadenceForRepeat(
  repeat: RepeatOption,
  cadence: CadenceInput,
): CadenceInput {
  if (repeat === 'custom') return cadence;
  return createCadenceInput(repeat === 'none' ? 'month' : repeat);
}

/** An extra notice weeks ahead suits a bill that is due at most every other month. */
export function canHaveAdvanceNotice(
  repeat: RepeatOption,
  { intervalUnit, intervalCount }: CadenceInput,
): boolean {
  return (
    repeat === 'none' ||
    intervalUnit === 'year' ||
    (intervalUnit === 'month' && Number(intervalCount) > 1)
  );
}
