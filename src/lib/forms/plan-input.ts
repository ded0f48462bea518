import { z } from 'zod';
import { type CurrencyCode, isCurrencyCode } from '../currencies';
import { getDefaultCategoryId, UNCATEGORIZED_ID } from '../default-categories';
import type { LocalDate } from '../local-date';
import type { Kind, Schedule } from '../records';
import type { Settings } from '../settings';
import { type CadenceInput, createCadenceInput } from './cadence-input';
import {
  type AmountRuleOptions,
  dateSchema,
  kindSchema,
  nameSchema,
  noteSchema,
} from './field-rules';

/** What the large amount is: the plan's total, one payment on a statement, or a price before interest. */
export type PlanAmountMode = 'total' | 'payment' | 'price';

/** The fields that decide the dates and the amounts. */
export type PlanTermsInput = {
  amountMode: PlanAmountMode;
  amountText: string;
  currency: CurrencyCode;
  paymentCount: string;
  paidCount: string;
  /** The first due date. From a statement and in an edit, the next one. */
  date: LocalDate;
  cadence: CadenceInput;
  downPaymentText: string;
  annualRateText: string;
  /** "Applies from" of an edit. Null selects the default. */
  effectiveDate: LocalDate | null;
};

export const planDetailsSchema = z.object({
  name: nameSchema,
  kind: kindSchema,
  categoryId: z.string(),
  note: noteSchema,
  reminder: z.object({
    reminderEnabled: z.boolean(),
    reminderDaysBefore: z.number(),
    advanceNoticeDays: z.number().nullable(),
  }),
  isAutopayOn: z.boolean(),
});

export type PlanDetails = z.infer<typeof planDetailsSchema>;

export type PlanInput = { terms: PlanTermsInput; details: PlanDetails };

export type PlanFormContext = Omit<AmountRuleOptions, 'currency'> & {
  today: LocalDate;
};

export const PAST_CALENDAR_MESSAGE =
  'These payments would run past the end of the calendar. Use fewer, or a shorter interval';

const optionalTextSchema = z.string().optional().catch(undefined);

/** A link can hold anything, so an invalid parameter reads as absent. */
export const planParametersSchema = z.object({
  name: optionalTextSchema,
  amountText: optionalTextSchema,
  currency: z.string().refine(isCurrencyCode).optional().catch(undefined),
  kind: kindSchema.optional().catch(undefined),
  categoryId: optionalTextSchema,
  date: dateSchema.optional().catch(undefined),
  note: optionalTextSchema,
  draftId: z.uuid().optional().catch(undefined),
  convertedTransactionId: optionalTextSchema,
  scheduleId: optionalTextSchema,
});

export type PlanPrefill = Partial<
  Pick<PlanTermsInput, 'amountText' | 'currency' | 'date'> &
    Pick<PlanDetails, 'name' | 'kind' | 'categoryId' | 'note'>
>;

export function getInitialCategoryId(
  kind: Kind,
  amountMode: PlanAmountMode,
): string {
  if (kind === 'income') return UNCATEGORIZED_ID;
  return getDefaultCategoryId(amountMode === 'total' ? 'shopping' : 'loans');
}

export function createPlanTermsInput(
  terms: Pick<PlanTermsInput, 'amountText' | 'currency' | 'date'> &
    Partial<PlanTermsInput>,
): PlanTermsInput {
  return {
    amountMode: 'total',
    paymentCount: '3',
    paidCount: '0',
    cadence: createCadenceInput('month'),
    downPaymentText: '',
    annualRateText: '',
    effectiveDate: null,
    ...terms,
  };
}

export function createPlanInput(
  prefill: PlanPrefill,
  settings: Pick<Settings, 'currency' | 'reminderDefaultDays'>,
  today: LocalDate,
): PlanInput {
  const {
    amountText = '',
    currency = settings.currency,
    date = today,
    name = '',
    kind = 'expense',
    categoryId = getInitialCategoryId(kind, 'total'),
    note = '',
  } = prefill;
  const reminder = {
    reminderEnabled: false,
    reminderDaysBefore: settings.reminderDefaultDays,
    advanceNoticeDays: null,
  };
  return {
    terms: createPlanTermsInput({ amountText, currency, date }),
    details: { name, kind, categoryId, note, reminder, isAutopayOn: false },
  };
}

export type PlanDetailFields = Omit<PlanDetails, 'reminder' | 'isAutopayOn'> &
  PlanDetails['reminder'] &
  Pick<Schedule, 'autopayStartDate'>;

export function toDetailFields(
  { reminder, isAutopayOn, ...fields }: PlanDetails,
  autopayStartDate: LocalDate,
): PlanDetailFields {
  return {
    ...fields,
    ...reminder,
    autopayStartDate: isAutopayOn ? autopayStartDate : null,
  };
}

/** Reports `message` at `field`. The caller's transform must return the result. */
export function rejectField(
  context: z.RefinementCtx,
  field: keyof PlanTermsInput,
  message: string,
): never {
  context.addIssue({ code: 'custom', path: [field], message });
  return z.NEVER;
}
