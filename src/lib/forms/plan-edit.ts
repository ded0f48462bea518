import { z } from 'zod';
import type { LocalDate } from '../local-date';
import { formatPlainDecimal } from '../money';
import { LIMITS, type Schedule, type Transaction } from '../records';
import { hasEnded, type Ledger } from '../schedules/ledger';
import {
  getDefaultEffectiveDate,
  reviseSchedule,
  type RevisionErrorReason,
  type ScheduleRevision,
} from '../schedules/revision';
import { hasOpenPause } from '../schedules/series';
import { cadenceSchema, toCadenceInput } from './cadence-input';
import { pickChangedFields } from './changed-fields';
import {
  createAmountSchema,
  createCountSchema,
  dateSchema,
} from './field-rules';
import {
  createPlanTermsInput,
  PAST_CALENDAR_MESSAGE,
  type PlanDetails,
  type PlanFormContext,
  type PlanInput,
  type PlanTermsInput,
  rejectField,
  toDetailFields,
} from './plan-input';
import { REVISION_ERROR_MESSAGES } from './revision-messages';
import {
  buildDateChange,
  getCurrentDueDates,
  hasDateChange,
} from './term-edit';

export type SavedPlan = { ledger: Ledger; payments: readonly Transaction[] };

/** `ledger` is the plan after `revision`. */
export type PlanEdit = { ledger: Ledger; revision: ScheduleRevision };

const FIELD_BY_REASON: Record<RevisionErrorReason, keyof PlanTermsInput> = {
  lockedByPayments: 'amountText',
  totalTooSmall: 'amountText',
  paymentCountTooSmall: 'paymentCount',
  endTooEarly: 'paymentCount',
  firstDateTooEarly: 'date',
  laterOccurrenceSettled: 'effectiveDate',
};

/** An archive or a payoff cancels the unpaid payments, which leaves nothing to split or move. */
export function canChangeTerms(ledger: Ledger): boolean {
  return !hasEnded(ledger);
}

export function toPlanInput(
  ledger: Ledger,
  { today, decimalSeparator }: PlanFormContext,
): PlanInput {
  const { schedule } = ledger;
  const { currency, name, kind, categoryId, note } = schedule;
  const { reminderEnabled, reminderDaysBefore, advanceNoticeDays } = schedule;
  const { date, cadence } = getCurrentDueDates(ledger, today);
  return {
    terms: createPlanTermsInput({
      amountText: formatPlainDecimal(
        schedule.totalMinor ?? 0,
        currency,
        decimalSeparator,
      ),
      currency,
      paymentCount: String(schedule.occurrenceCount),
      date,
      cadence: toCadenceInput(cadence),
    }),
    details: {
      name,
      kind,
      categoryId,
      note,
      reminder: { reminderEnabled, reminderDaysBefore, advanceNoticeDays },
      isAutopayOn: schedule.autopayStartDate !== null,
    },
  };
}

/** Paying more or less than scheduled can take the count outside a new plan's limits. It stays valid. */
function createEditedCountSchema(count: number): z.ZodType<number, string> {
  return createCountSchema(
    Math.min(count, LIMITS.minInstallmentCount),
    Math.max(count, LIMITS.maxInstallmentCount),
  );
}

function exceedsMaxDate({ schedule, series }: Ledger): boolean {
  return (
    !hasOpenPause(schedule) && series.length < (schedule.occurrenceCount ?? 0)
  );
}

/** `openedOn` is the `today` that `toPlanInput` had, so that a due date which has passed since does not read as an edit. */
export function createPlanEditSchema(
  { ledger, payments }: SavedPlan,
  input: PlanTermsInput,
  formContext: PlanFormContext,
  openedOn: LocalDate = formContext.today,
): z.ZodType<PlanEdit> {
  const { schedule } = ledger;
  const { currency } = input;
  const { today } = formContext;
  const fieldsSchema = z.object({
    amountText: createAmountSchema({ ...formContext, currency }),
    paymentCount: createEditedCountSchema(schedule.occurrenceCount ?? 0),
    date: dateSchema,
    cadence: cadenceSchema,
  });

  return fieldsSchema.transform((fields, context) => {
    const { amountText: totalMinor, paymentCount } = fields;
    const revision: ScheduleRevision = {};
    if (currency !== schedule.currency) {
      // The principal is in the previous currency's minor unit.
      revision.details = { currency, principalMinor: null };
    }
    if (
      currency !== schedule.currency ||
      totalMinor !== schedule.totalMinor ||
      paymentCount !== schedule.occurrenceCount
    ) {
      revision.installments = { totalMinor, paymentCount };
    }

    const dueDates = getCurrentDueDates(ledger, openedOn);
    if (hasDateChange(dueDates, fields)) {
      const effectiveDate =
        input.effectiveDate ?? getDefaultEffectiveDate(ledger, today, true);
      revision.terms = {
        effectiveDate,
        ...buildDateChange(ledger, dueDates, fields, effectiveDate, today),
      };
    }

    const result = reviseSchedule(ledger, payments, revision, today);
    if (!result.ok) {
      const message = REVISION_ERROR_MESSAGES[result.reason];
      return rejectField(context, FIELD_BY_REASON[result.reason], message);
    }
    return exceedsMaxDate(result.ledger)
      ? rejectField(context, 'paymentCount', PAST_CALENDAR_MESSAGE)
      : { ledger: result.ledger, revision };
  });
}

/** Adds only the details that differ, so that the edit keeps what another device changed meanwhile. */
export function addChangedDetails(
  revision: ScheduleRevision,
  schedule: Schedule,
  details: PlanDetails,
  today: LocalDate,
): ScheduleRevision {
  const fields = toDetailFields(details, schedule.autopayStartDate ?? today);
  return {
    ...revision,
    details: { ...revision.details, ...pickChangedFields(schedule, fields) },
  };
}
