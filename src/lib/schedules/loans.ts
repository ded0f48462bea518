import type { Cadence, Schedule } from '../records';

export type LoanTerms = {
  principalMinor: number;
  annualRateBasisPoints: number;
  paymentCount: number;
  cadence: Cadence;
};

export type LoanAmounts = {
  totalMinor: number;
  interestMinor: number;
};

const BASIS_POINTS_PER_UNIT = 10_000;
const UNITS_PER_YEAR = { day: 365, week: 52, month: 12, year: 1 };

function getPeriodicRate(
  annualRateBasisPoints: number,
  { intervalUnit, intervalCount, monthDays }: Cadence,
): number {
  const paymentsPerYear =
    (UNITS_PER_YEAR[intervalUnit] * (monthDays?.length ?? 1)) / intervalCount;
  return annualRateBasisPoints / BASIS_POINTS_PER_UNIT / paymentsPerYear;
}

/** The total is the rounded annuity payment times the count, and never less than the principal. */
export function calculateLoan(terms: LoanTerms): LoanAmounts {
  const { principalMinor, paymentCount } = terms;
  const rate = getPeriodicRate(terms.annualRateBasisPoints, terms.cadence);
  if (rate === 0) return { totalMinor: principalMinor, interestMinor: 0 };

  const paymentMinor = Math.round(
    (principalMinor * rate) / (1 - (1 + rate) ** -paymentCount),
  );
  const totalMinor = Math.max(paymentMinor * paymentCount, principalMinor);
  return { totalMinor, interestMinor: totalMinor - principalMinor };
}

/** The principal is not stored, so this discounts the payments. Null when the schedule has no rate. */
export function estimateTotalInterest(schedule: Schedule): number | null {
  const { annualRateBasisPoints, installmentAmountsMinor } = schedule;
  if (!annualRateBasisPoints || !installmentAmountsMinor) return null;

  const rate = getPeriodicRate(annualRateBasisPoints, schedule);
  return Math.round(
    installmentAmountsMinor.reduce(
      (interestMinor, amountMinor, index) =>
        interestMinor + amountMinor * (1 - (1 + rate) ** -(index + 1)),
      0,
    ),
  );
}

/** "6%", "4.25%". */
export function formatAnnualRate(
  annualRateBasisPoints: number,
  decimalSeparator: string,
): string {
  return `${annualRateBasisPoints / 100}%`.replace('.', decimalSeparator);
}
