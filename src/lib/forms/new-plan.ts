import { z } from 'zod';
import { sumNumbers } from '../arrays';
import { getEarlierDate, type LocalDate } from '../local-date';
import { getMaxAmountMinor, splitDecimalText } from '../money';
import { LIMITS } from '../records';
import { buildPlanDraft } from '../schedules/drafts';
import {
  buildDraftLedger,
  buildLedger,
  type Ledger,
} from '../schedules/ledger';
import {
  calculateLoan,
  findPlanStart,
  type LoanAmounts,
} from '../schedules/loans';
import { EMPTY_PAYMENT_SUMMARY } from '../schedules/payment-summary';
import { cadenceSchema } from './cadence-input';
import {
  type AmountRuleOptions,
  createAmountSchema,
  createCountSchema,
  dateSchema,
} from './field-rules';
import {
  PAST_CALENDAR_MESSAGE,
  type PlanAmountMode,
  type PlanFormContext,
  type PlanTermsInput,
  rejectField,
} from './plan-input';

export type NewPlan = {
  /** The plan as it will be once saved, without its id and details. */
  ledger: Ledger;
  paidCount: number;
  downPayment?: { amountMinor: number; date: LocalDate };
  interestMinor: number;
};

const MAX_RATE_BASIS_POINTS = 10_000;
const RATE_DECIMAL_COUNT = 2;

/** Gives basis points, or null for an empty field. */
function createRateSchema(
  decimalSeparator: string,
): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    if (text.trim() === '') return null;
    const parts = splitDecimalText(text.replace(/%\s*$/, ''), decimalSeparator);
    if (parts && parts.fraction.length <= RATE_DECIMAL_COUNT) {
      const fraction = parts.fraction.padEnd(RATE_DECIMAL_COUNT, '0');
      const basisPoints = Number(parts.whole + fraction);
      if (basisPoints <= MAX_RATE_BASIS_POINTS) return basisPoints;
    }
    context.addIssue('Enter a rate from 0 to 100, with at most 2 decimals');
    return z.NEVER;
  });
}

/** Gives 0 for an empty field and for a typed zero. */
function createDownPaymentSchema(
  options: AmountRuleOptions,
): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => (/^[\s0.,]*$/.test(text) ? null : text))
    .pipe(createAmountSchema(options).nullable())
    .transform((amountMinor) => amountMinor ?? 0);
}

/** A field that `amountMode` hides is ignored, whatever it still holds. */
function createFieldsSchema(mode: PlanAmountMode, options: AmountRuleOptions) {
  return z.object({
    amountText: createAmountSchema(options),
    paymentCount: createCountSchema(
      LIMITS.minInstallmentCount,
      LIMITS.maxInstallmentCount,
    ),
    paidCount: createCountSchema(0, LIMITS.maxInstallmentCount - 1),
    date: dateSchema,
    cadence: cadenceSchema,
    downPaymentText:
      mode === 'total'
        ? z.string().transform(() => 0)
        : createDownPaymentSchema(options),
    annualRateText:
      mode === 'price'
        ? createRateSchema(options.decimalSeparator)
        : z.string().transform(() => null),
  });
}

type ParsedFields = z.output<ReturnType<typeof createFieldsSchema>>;

function calculateAmounts(
  mode: PlanAmountMode,
  fields: ParsedFields,
): LoanAmounts {
  const { amountText: amountMinor, paymentCount, cadence } = fields;
  if (mode === 'payment') {
    return { totalMinor: amountMinor * paymentCount, interestMinor: 0 };
  }
  return calculateLoan({
    principalMinor: amountMinor - fields.downPaymentText,
    annualRateBasisPoints: fields.annualRateText ?? 0,
    paymentCount,
    cadence,
  });
}

/** Marks the earliest payments paid without building their transactions, whose ids are slow to derive. */
function markEarliestPaid({ schedule }: Ledger, paidCount: number): Ledger {
  const amounts = schedule.installmentAmountsMinor ?? [];
  return buildLedger(schedule, [], {
    ...EMPTY_PAYMENT_SUMMARY,
    paymentCount: paidCount,
    paidMinor: sumNumbers(amounts.slice(0, paidCount)),
    paidIndexes: paidCount > 0 ? [[0, paidCount]] : [],
  });
}

/** The schema depends on the currency and the mode of the `input` that it then parses. */
export function createNewPlanSchema(
  { amountMode, currency }: PlanTermsInput,
  formContext: PlanFormContext,
): z.ZodType<NewPlan> {
  const options = { ...formContext, currency };
  return createFieldsSchema(amountMode, options).transform(
    (fields, context) => {
      const { paymentCount, paidCount, date, cadence } = fields;
      const downPaymentMinor = fields.downPaymentText;
      if (paidCount >= paymentCount) {
        const message = `Enter at most ${paymentCount - 1}, so that one payment is left`;
        return rejectField(context, 'paidCount', message);
      }
      if (amountMode === 'price' && downPaymentMinor >= fields.amountText) {
        const message = 'Enter less than the price';
        return rejectField(context, 'downPaymentText', message);
      }

      const { totalMinor, interestMinor } = calculateAmounts(
        amountMode,
        fields,
      );
      if (totalMinor < paymentCount) {
        const message = `That’s too small to split into ${paymentCount} payments`;
        return rejectField(context, 'amountText', message);
      }
      if (totalMinor > getMaxAmountMinor(currency)) {
        const message = 'These payments add up to more than the largest total';
        return rejectField(context, 'amountText', message);
      }

      const start =
        amountMode === 'payment'
          ? findPlanStart(date, paidCount, cadence)
          : { startDate: date };
      if (!start) {
        const message = 'That many payments would begin before 1900';
        return rejectField(context, 'paidCount', message);
      }
      const ledger = buildDraftLedger(
        buildPlanDraft({
          id: '',
          name: '',
          ...cadence,
          ...start,
          currency,
          totalMinor,
          occurrenceCount: paymentCount,
          annualRateBasisPoints: fields.annualRateText,
          principalMinor: fields.annualRateText
            ? totalMinor - interestMinor
            : null,
        }),
      );
      if (ledger.series.length < paymentCount) {
        return rejectField(context, 'paymentCount', PAST_CALENDAR_MESSAGE);
      }

      const downPayment = {
        amountMinor: downPaymentMinor,
        date: getEarlierDate(start.startDate, formContext.today),
      };
      return {
        ledger: markEarliestPaid(ledger, paidCount),
        paidCount,
        downPayment: downPaymentMinor > 0 ? downPayment : undefined,
        interestMinor,
      };
    },
  );
}
