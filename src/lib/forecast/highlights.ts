import { getMedian } from '../arrays';
import type { CurrencyCode } from '../currencies';
import {
  compareDates,
  type DateRange,
  isDateInRange,
  type LocalDate,
} from '../local-date';
import type { Schedule } from '../records';
import { isOneOff } from '../schedules/descriptions';
import type { Ledger } from '../schedules/ledger';
import { getScheduledValues, isOpenEnded } from '../schedules/occurrences';
import { listPrices } from '../schedules/price-history';
import {
  findNextUnpaidOccurrence,
  getScheduleProgress,
} from '../schedules/schedule-progress';
import { countSeriesDatesBefore, getSegment } from '../schedules/series';
import { getTermAt, hasSameFrequency } from '../schedules/terms';
import {
  getForecastRange,
  getPeakMonth,
  type MonthlyExpenses,
  sumMonthlyExpenses,
} from './monthly-expenses';

export type PeakMonthHighlight = {
  type: 'peakMonth';
  month: DateRange;
  totalMinor: number;
  /** True when a later month has the same total. */
  isTied: boolean;
  /** The schedule that most exceeds its own median month. Null when only transactions explain the peak. */
  cause: { schedule: Schedule; excessMinor: number } | null;
};

export type ScheduleEndHighlight = {
  type: 'scheduleEnd';
  schedule: Schedule;
  date: LocalDate;
  paymentMinor: number;
};

export type PriceChangeHighlight = {
  type: 'priceChange';
  schedule: Schedule;
  date: LocalDate;
  previousMinor: number;
  amountMinor: number;
};

export type ForecastHighlight =
  PeakMonthHighlight | ScheduleEndHighlight | PriceChangeHighlight;

/** A smaller peak, such as a plan's rounding remainder, is not worth a row. */
const MIN_PEAK_TO_MEDIAN_RATIO = 1.05;

function findPeakCause(
  { schedules }: MonthlyExpenses,
  monthIndex: number,
): PeakMonthHighlight['cause'] {
  let cause: PeakMonthHighlight['cause'] = null;
  for (const { ledger, amounts } of schedules) {
    const excessMinor = amounts[monthIndex]! - getMedian(amounts);
    if (excessMinor > (cause?.excessMinor ?? 0)) {
      cause = { schedule: ledger.schedule, excessMinor };
    }
  }
  return cause;
}

function listPeakMonth(
  expenses: MonthlyExpenses,
  today: LocalDate,
): PeakMonthHighlight[] {
  const totals = sumMonthlyExpenses(expenses);
  const { index, month, totalMinor } = getPeakMonth(totals, today);
  if (totalMinor <= getMedian(totals) * MIN_PEAK_TO_MEDIAN_RATIO) return [];

  const isTied = totals.lastIndexOf(totalMinor) !== index;
  const cause = findPeakCause(expenses, index);
  return [{ type: 'peakMonth', month, totalMinor, isTied, cause }];
}

function listScheduleEnd(
  ledger: Ledger,
  range: DateRange,
  today: LocalDate,
): ScheduleEndHighlight[] {
  const { schedule } = ledger;
  if (schedule.kind === 'income') return [];
  if (isOpenEnded(schedule) || isOneOff(schedule)) return [];

  const date = getScheduleProgress(ledger, today).lastDueDate;
  if (date === null || !isDateInRange(date, range)) return [];

  // The last payment can hold a remainder, so the next one stands for the regular amount.
  const { index } = findNextUnpaidOccurrence(ledger, today, today)!;
  const paymentMinor = getScheduledValues(ledger, index).amountMinor;
  return [{ type: 'scheduleEnd', schedule, date, paymentMinor }];
}

function listPriceChanges(
  ledger: Ledger,
  range: DateRange,
): PriceChangeHighlight[] {
  const { schedule, series, unpaidIndexes } = ledger;
  if (unpaidIndexes.length === 0) return [];

  return listPrices(ledger).flatMap(({ from, amountMinor, changeMinor }) => {
    if (changeMinor === null || !isDateInRange(from, range)) return [];

    // A switch from monthly to yearly billing changes the amount, not the price.
    const previousIndex = countSeriesDatesBefore(series, from) - 1;
    const previousTerm = getSegment(series, previousIndex).term;
    if (!hasSameFrequency(previousTerm, getTermAt(schedule, from))) return [];

    const previousMinor = previousTerm.amountMinor;
    return {
      type: 'priceChange',
      schedule,
      date: from,
      previousMinor,
      amountMinor,
    };
  });
}

/** The peak month first, then the schedules in `currency` that end or change price, by date. */
export function listForecastHighlights(
  ledgers: readonly Ledger[],
  expenses: MonthlyExpenses,
  currency: CurrencyCode,
  today: LocalDate,
): ForecastHighlight[] {
  const range = { from: today, to: getForecastRange(today).to };
  const scheduleHighlights = ledgers
    .filter(({ schedule }) => schedule.currency === currency)
    .flatMap((ledger) => [
      ...listScheduleEnd(ledger, range, today),
      ...listPriceChanges(ledger, range),
    ])
    .sort(
      (left, right) =>
        compareDates(left.date, right.date) ||
        left.schedule.name.localeCompare(right.schedule.name),
    );
  return [...listPeakMonth(expenses, today), ...scheduleHighlights];
}
