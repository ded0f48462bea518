import { getMedian, sumNumbers } from '../arrays';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getDayOfMonth,
  type LocalDate,
} from '../local-date';
import {
  createDateSequence,
  type DateSequence,
  hasDistinctMonthDays,
  type RecurrencePattern,
} from '../recurrence';
import { FREQUENCIES, type Frequency } from './frequencies';

export type Match<Payment> = {
  payment: Payment;
  index: number;
  driftDays: number;
};

/** The latest unbroken run of payments that follow a pattern. */
export type DateFit<Payment> = {
  frequency: Frequency;
  pattern: RecurrencePattern;
  sequence: DateSequence;
  /** Earliest first, one per occurrence. `index` is the occurrence's in `sequence`. */
  matches: Match<Payment>[];
};

type Dated = { date: LocalDate };

const RECENT_PAYMENT_COUNT = 12;
/** Patterns compete on this many of the latest payments, and only the best is extended over the rest. */
const SAMPLE_PAYMENT_COUNT = 30;
const MAX_CONSECUTIVE_MISSES = 2;
/** Of a run's occurrences, and of the payee's recent payments, at least this share must match. */
const MIN_MATCH_RATIO = 0.75;
/** Random dates drift by half the tolerance on average, and a bill by less. */
const MAX_MEAN_DRIFT_RATIO = 0.5;
/** A run of this length is no coincidence, whatever its drift. */
const LONG_RUN_LENGTH = 12;
/** A short run fits by chance easily, so its total drift in days is limited to that of weekends and holidays. */
const MAX_DRIFT_BY_SHORT_RUN_LENGTH: Partial<Record<number, number>> = {
  2: 2,
  3: 3,
  4: 6,
};
/** Three payments a year apart are not a short run. */
const MAX_SHORT_RUN_DAYS = 540;
const MIN_WINDOW_PERIOD_COUNT = 6;
const MIN_WINDOW_DAYS = 180;

/** A pattern through each recent payment, starting before the first of `payments`. */
function listPatterns(
  payments: readonly Dated[],
  frequency: Frequency,
): RecurrencePattern[] {
  const { intervalUnit, intervalCount, isTwiceMonthly, periodDays } = frequency;
  const anchors = payments.slice(-RECENT_PAYMENT_COUNT).map(({ date }) => date);
  const spanDays = countDaysBetween(payments[0]!.date, anchors.at(-1)!);
  const stepCount = Math.ceil(spanDays / periodDays) + 2;
  if (intervalUnit === 'week') {
    return anchors.map((anchor) => ({
      intervalUnit,
      intervalCount,
      startDate: addDays(anchor, -stepCount * periodDays),
      monthDays: null,
    }));
  }

  const monthStep = intervalUnit === 'year' ? 12 : intervalCount;
  return anchors.flatMap((anchor, index) => {
    const dates = isTwiceMonthly ? [anchor, anchors.at(index - 1)!] : [anchor];
    const monthDays = dates
      .map(getDayOfMonth)
      .sort((left, right) => left - right);
    if (monthDays[0] === monthDays[1] || !hasDistinctMonthDays(monthDays))
      return [];
    const startDate = addMonths(anchor, -stepCount * monthStep);
    return { intervalUnit, intervalCount, startDate, monthDays };
  });
}

function matchNearestOccurrence<Payment extends Dated>(
  payment: Payment,
  sequence: DateSequence,
): Match<Payment> {
  const nextIndex = sequence.countDatesBefore(payment.date);
  const earlyDays = countDaysBetween(payment.date, sequence.getDate(nextIndex));
  const lateDays = countDaysBetween(
    sequence.getDate(nextIndex - 1),
    payment.date,
  );
  return lateDays <= earlyDays
    ? { payment, index: nextIndex - 1, driftDays: lateDays }
    : { payment, index: nextIndex, driftDays: earlyDays };
}

function matchLatestRun<Payment extends Dated>(
  payments: readonly Payment[],
  sequence: DateSequence,
  toleranceDays: number,
): Match<Payment>[] {
  let run: Match<Payment>[] = [];
  for (const payment of payments) {
    const match = matchNearestOccurrence(payment, sequence);
    if (match.driftDays > toleranceDays) continue;

    const previous = run.at(-1);
    if (
      !previous ||
      match.index - previous.index > MAX_CONSECUTIVE_MISSES + 1
    ) {
      run = [match];
    } else if (match.index > previous.index) {
      run.push(match);
    } else if (match.driftDays < previous.driftDays) {
      run[run.length - 1] = match;
    }
  }
  return run;
}

function sumDrift({ matches }: DateFit<unknown>): number {
  return sumNumbers(matches.map(({ driftDays }) => driftDays));
}

function isRegular(fit: DateFit<Dated>, payments: readonly Dated[]): boolean {
  const { matches, frequency } = fit;
  if (matches.length < frequency.minPaymentCount) return false;

  const first = matches[0]!;
  const last = matches.at(-1)!;
  const occurrenceCount = last.index - first.index + 1;
  const spanDays = countDaysBetween(first.payment.date, last.payment.date);
  // A few trips to a shop line up by chance, so the payments before a short run count against it.
  const windowDays = Math.max(
    spanDays,
    MIN_WINDOW_PERIOD_COUNT * frequency.periodDays,
    MIN_WINDOW_DAYS,
  );
  const windowStart = addDays(last.payment.date, -windowDays);
  const recentCount = payments.filter(({ date }) => date >= windowStart).length;
  const maxShortRunDrift = MAX_DRIFT_BY_SHORT_RUN_LENGTH[matches.length];
  if (
    maxShortRunDrift !== undefined &&
    spanDays <= MAX_SHORT_RUN_DAYS &&
    (recentCount > matches.length || sumDrift(fit) > maxShortRunDrift)
  ) {
    return false;
  }
  return (
    matches.length >= occurrenceCount * MIN_MATCH_RATIO &&
    matches.length >= recentCount * MIN_MATCH_RATIO &&
    (matches.length >= LONG_RUN_LENGTH ||
      sumDrift(fit) <=
        matches.length * frequency.toleranceDays * MAX_MEAN_DRIFT_RATIO)
  );
}

/** `payments` are one payee's, earliest first. Returns null when their dates are irregular. */
export function fitDates<Payment extends Dated>(
  payments: readonly Payment[],
): DateFit<Payment> | null {
  if (payments.length < 2) return null;

  const recentPayments = payments.slice(-RECENT_PAYMENT_COUNT);
  const medianGap = getMedian(
    recentPayments
      .slice(1)
      .map(({ date }, index) =>
        countDaysBetween(recentPayments[index]!.date, date),
      ),
  );
  const sample = payments.slice(-SAMPLE_PAYMENT_COUNT);
  const fits = FREQUENCIES.filter(
    ({ periodDays, toleranceDays }) =>
      Math.abs(medianGap - periodDays) <= toleranceDays + 1,
  ).flatMap((frequency) =>
    listPatterns(payments, frequency).map((pattern) => {
      const sequence = createDateSequence(pattern);
      const matches = matchLatestRun(sample, sequence, frequency.toleranceDays);
      return { frequency, pattern, sequence, matches };
    }),
  );
  const [bestFit] = fits
    .filter((fit) => isRegular(fit, sample))
    .sort(
      (left, right) =>
        right.matches.length - left.matches.length ||
        sumDrift(left) - sumDrift(right),
    );
  if (!bestFit) return null;

  const { sequence, frequency } = bestFit;
  const fullFit = {
    ...bestFit,
    matches: matchLatestRun(payments, sequence, frequency.toleranceDays),
  };
  return isRegular(fullFit, payments) ? fullFit : bestFit;
}
