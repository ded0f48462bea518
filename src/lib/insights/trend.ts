import type { CurrencyCode } from '../currencies';
import type { DateRange, LocalDate } from '../local-date';
import type { KindMoney } from '../period-totals';
import type { Kind } from '../records';
import type { Ledger } from '../schedules/ledger';
import { listUnpaidOccurrences } from '../schedules/occurrences';
import { findProjectionEndDate } from '../timeline';
import { sortCurrencies } from '../totals';
import {
  createEmptyFigure,
  type Figure,
  getFigureTotal,
  sumFigures,
} from './figures';
import { splitIntoIntervals } from './intervals';

/** Income and expenses in a range of dates. */
export type TrendBar = Record<Kind, Figure> & { range: DateRange };

export type Trend = {
  range: DateRange;
  /** One bar per interval, for each currency that has an amount in `range`. */
  barsByCurrency: ReadonlyMap<CurrencyCode, TrendBar[]>;
  /** The currencies with an unpaid occurrence on any date. */
  scheduledCurrencies: CurrencyCode[];
  /** Set when `range` runs past the date to which an open-ended schedule is projected. */
  projectionEndDate: LocalDate | null;
};

/** `paidSums` are sums of the transactions in one interval of `range`, each with any date in it. */
export function buildTrend(
  ledgers: readonly Ledger[],
  paidSums: readonly (KindMoney & { date: LocalDate })[],
  range: DateRange,
  today: LocalDate,
): Trend {
  const { ranges, getIndex } = splitIntoIntervals(range);
  const barsByCurrency = new Map<CurrencyCode, TrendBar[]>();

  function getBars(currency: CurrencyCode): TrendBar[] {
    const bars =
      barsByCurrency.get(currency) ??
      ranges.map((barRange) => ({
        range: barRange,
        income: createEmptyFigure(),
        expense: createEmptyFigure(),
      }));
    barsByCurrency.set(currency, bars);
    return bars;
  }

  for (const { date, kind, currency, amountMinor } of paidSums) {
    getBars(currency)[getIndex(date)]![kind].paidMinor += amountMinor;
  }
  for (const ledger of ledgers) {
    const occurrences = listUnpaidOccurrences(ledger, range, today);
    if (occurrences.length === 0) continue;
    const { kind, currency } = ledger.schedule;
    const bars = getBars(currency);
    for (const { date, amountMinor } of occurrences) {
      bars[getIndex(date)]![kind].projectedMinor += amountMinor;
    }
  }

  return {
    range,
    barsByCurrency,
    scheduledCurrencies: sortCurrencies(
      ledgers
        .filter(({ unpaidIndexes }) => unpaidIndexes.length > 0)
        .map(({ schedule }) => schedule.currency),
    ),
    projectionEndDate: findProjectionEndDate(ledgers, range, today),
  };
}

/** `bars` as one bar for `range`. */
export function mergeBars(
  bars: readonly TrendBar[],
  range: DateRange,
): TrendBar {
  return {
    range,
    income: sumFigures(bars.map(({ income }) => income)),
    expense: sumFigures(bars.map(({ expense }) => expense)),
  };
}

export function isBarEmpty({ income, expense }: TrendBar): boolean {
  return getFigureTotal(income) === 0 && getFigureTotal(expense) === 0;
}

export type CurrencyChoice = {
  currency: CurrencyCode;
  options: CurrencyCode[];
};

/** With no `chosenCurrency`, picks one that has bars. A chosen one stays an option in every period. */
export function getCurrencyChoice(
  { barsByCurrency, scheduledCurrencies }: Trend,
  chosenCurrency: CurrencyCode | null,
  preferredCurrency: CurrencyCode,
): CurrencyChoice {
  const charted = sortCurrencies(barsByCurrency.keys(), preferredCurrency);
  const scheduled = sortCurrencies(scheduledCurrencies, preferredCurrency);
  const currency =
    chosenCurrency ?? charted[0] ?? scheduled[0] ?? preferredCurrency;
  return {
    currency,
    options: sortCurrencies(
      [currency, ...charted, ...scheduled],
      preferredCurrency,
    ),
  };
}

/** The first bar with an amount from today's on, or else the last one. `bars` has at least one with an amount. */
export function getDefaultBarIndex(
  bars: readonly TrendBar[],
  today: LocalDate,
): number {
  const filledBars = bars.filter((bar) => !isBarEmpty(bar));
  const bar =
    filledBars.find(({ range }) => range.to >= today) ??
    filledBars[filledBars.length - 1]!;
  return bars.indexOf(bar);
}
