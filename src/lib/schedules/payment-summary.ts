import { compareDates, type LocalDate } from '../local-date';
import type {
  Draft,
  OccurrenceOverride,
  Schedule,
  Transaction,
} from '../records';
import { addIndexes, type IndexRanges } from './index-ranges';
import { buildSeries, findSeriesIndex, isDatePaused } from './series';

/** What projection needs of a schedule's payments. Its size does not grow with their number. */
export type PaymentSummary = {
  paymentCount: number;
  /** Includes a down payment and a payoff. */
  paidMinor: number;
  downPaymentMinor: number;
  isPaidOff: boolean;
  paidIndexes: IndexRanges;
  /** Each `occurrenceDate` that the schedule no longer generates, ascending. */
  orphanDates: LocalDate[];
  /** The latest three, newest first. */
  recentPayments: { occurrenceDate: LocalDate; amountMinor: number }[];
};

const RECENT_PAYMENT_COUNT = 3;

export const EMPTY_PAYMENT_SUMMARY: PaymentSummary = {
  paymentCount: 0,
  paidMinor: 0,
  downPaymentMinor: 0,
  isPaidOff: false,
  paidIndexes: [],
  orphanDates: [],
  recentPayments: [],
};

/** An unedited autopay payment loses to a skip or a pause, which another device may have made first. */
export function isPaymentIgnored(
  { createdVia, occurrenceDate }: Draft<Transaction>,
  schedule: Draft<Schedule>,
  overrides: readonly OccurrenceOverride[],
): boolean {
  if (createdVia !== 'autopay' || occurrenceDate === null) return false;
  return (
    isDatePaused(schedule.pauses, occurrenceDate) ||
    overrides.some(
      (override) =>
        override.action === 'skip' &&
        override.occurrenceDate === occurrenceDate,
    )
  );
}

/** The result does not depend on the order in which payments are added. */
export function addPaymentsToSummary(
  summary: PaymentSummary,
  schedule: Draft<Schedule>,
  payments: readonly Draft<Transaction>[],
): PaymentSummary {
  const series = buildSeries(schedule);
  const paidIndexes: number[] = [];
  const orphanDates = [...summary.orphanDates];
  const recentPayments = [...summary.recentPayments];
  let { paidMinor, downPaymentMinor, isPaidOff } = summary;

  for (const { occurrenceDate, role, amountMinor, currency } of payments) {
    if (role === 'payoff') isPaidOff = true;
    if (occurrenceDate !== null) {
      const index = findSeriesIndex(series, occurrenceDate);
      if (index === null) orphanDates.push(occurrenceDate);
      else paidIndexes.push(index);
    }

    // Another device can change the currency before it learns of this payment.
    if (currency !== schedule.currency) continue;
    paidMinor += amountMinor;
    if (role === 'downPayment') downPaymentMinor += amountMinor;
    if (occurrenceDate) recentPayments.push({ occurrenceDate, amountMinor });
  }

  recentPayments.sort((left, right) =>
    compareDates(right.occurrenceDate, left.occurrenceDate),
  );
  return {
    paymentCount: summary.paymentCount + payments.length,
    paidMinor,
    downPaymentMinor,
    isPaidOff,
    paidIndexes: addIndexes(summary.paidIndexes, paidIndexes),
    orphanDates: orphanDates.sort(),
    recentPayments: recentPayments.slice(0, RECENT_PAYMENT_COUNT),
  };
}
