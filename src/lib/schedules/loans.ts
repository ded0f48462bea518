import {
  fromDayNumber,
  getDateInMonth,
  getDayOfMonth,
  getMonthNumber,
  type LocalDate,
  MIN_DATE,
  toDayNumber,
} from '../local-date';
import type { Cadence, Schedule } from '../records';
import {
  createDateSequence,
  getIntervalStep,
  isMonthBased,
} from '../recurrence';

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

/** What the scheduled payments add to the principal. Null without a principal, or when they add nothing. */
export function getTotalInterest({
  totalMinor,
  principalMinor,
}: Schedule): number | null {
  if (totalMinor === null || principalMinor === null) return null;
  return totalMinor > principalMinor ? totalMinor - principalMinor : null;
}

/** "6%", "4.25%". */
export function formatAnnualRate(
  annualRateBasisPoints: number,
  decimalSeparator: string,
): string {
  return `${annualRateBasisPoints / 100}%`.replace('.', decimalSeparator);
}

type PlanStart = Pick<Schedule, 'startDate' | 'monthDays'>;

/** The start of a plan whose payment number `paidCount + 1` is due on `nextDate`. Null when that is before `MIN_DATE`. */
export function findPlanStart(
  nextDate: LocalDate,
  paidCount: number,
  cadence: Cadence,
): PlanStart | null {
  const elapsedSteps = paidCount * getIntervalStep(cadence);
  if (!isMonthBased(cadence)) {
    const dayNumber = toDayNumber(nextDate) - elapsedSteps;
    if (dayNumber < toDayNumber(MIN_DATE)) return null;
    return { startDate: fromDayNumber(dayNumber), monthDays: null };
  }

  const earliestMonth = getMonthNumber(nextDate) - elapsedSteps;
  if (earliestMonth < getMonthNumber(MIN_DATE)) return null;

  const anchorDay = getDayOfMonth(nextDate);
  const monthDays = cadence.monthWeekday
    ? null
    : (cadence.monthDays ?? [anchorDay]);
  const sequence = createDateSequence({
    ...cadence,
    monthDays,
    startDate: getDateInMonth(earliestMonth, 1),
  });
  const startDate = sequence.getDate(
    sequence.countDatesBefore(nextDate) - paidCount,
  );
  // A start in a shorter month cannot carry a day such as the 31st, so `monthDays` does.
  const hasAnchorDay = getDayOfMonth(startDate) === anchorDay;
  return { startDate, monthDays: hasAnchorDay ? cadence.monthDays : monthDays };
}
