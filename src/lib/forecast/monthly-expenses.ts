import { sumNumbers } from '../arrays';
import type { CurrencyCode } from '../currencies';
import {
  addMonths,
  type DateRange,
  getMonthNumber,
  getMonthRange,
  type LocalDate,
} from '../local-date';
import type { Ledger } from '../schedules/ledger';
import { listUnpaidOccurrences } from '../schedules/occurrences';

const FORECAST_MONTH_COUNT = 12;

export type DatedAmount = { date: LocalDate; amountMinor: number };

/** One amount for each month of `getForecastRange`. */
export type MonthlyAmounts = number[];

/** One currency's expenses in the coming months. A month's total equals its bar in Insights. */
export type MonthlyExpenses = {
  /** Transactions dated in those months. */
  paid: MonthlyAmounts;
  schedules: { ledger: Ledger; amounts: MonthlyAmounts }[];
};

export type PeakMonth = { index: number; month: DateRange; totalMinor: number };

/** The 12 calendar months after today's. The current month is partly over, so it is not comparable. */
export function getForecastRange(today: LocalDate): DateRange {
  return {
    from: getMonthRange(addMonths(today, 1)).from,
    to: getMonthRange(addMonths(today, FORECAST_MONTH_COUNT)).to,
  };
}

function sumByMonth(
  datedAmounts: readonly DatedAmount[],
  today: LocalDate,
): MonthlyAmounts {
  const firstMonthNumber = getMonthNumber(today) + 1;
  const amounts = new Array<number>(FORECAST_MONTH_COUNT).fill(0);
  for (const { date, amountMinor } of datedAmounts) {
    amounts[getMonthNumber(date) - firstMonthNumber]! += amountMinor;
  }
  return amounts;
}

export function sumLedgerByMonth(
  ledger: Ledger,
  today: LocalDate,
): MonthlyAmounts {
  const range = getForecastRange(today);
  return sumByMonth(listUnpaidOccurrences(ledger, range, today), today);
}

/** `paidExpenses` are in `currency` and dated within `getForecastRange`. */
export function buildMonthlyExpenses(
  ledgers: readonly Ledger[],
  paidExpenses: readonly DatedAmount[],
  currency: CurrencyCode,
  today: LocalDate,
): MonthlyExpenses {
  return {
    paid: sumByMonth(paidExpenses, today),
    schedules: ledgers
      .filter(
        ({ schedule }) =>
          schedule.kind === 'expense' && schedule.currency === currency,
      )
      .map((ledger) => ({ ledger, amounts: sumLedgerByMonth(ledger, today) })),
  };
}

export function sumMonthlyExpenses({
  paid,
  schedules,
}: MonthlyExpenses): MonthlyAmounts {
  return paid.map(
    (paidMinor, index) =>
      paidMinor + sumNumbers(schedules.map(({ amounts }) => amounts[index]!)),
  );
}

/** A tie goes to the earliest month. */
export function getPeakMonth(
  totals: MonthlyAmounts,
  today: LocalDate,
): PeakMonth {
  const totalMinor = Math.max(...totals);
  const index = totals.indexOf(totalMinor);
  const month = getMonthRange(addMonths(today, index + 1));
  return { index, month, totalMinor };
}
