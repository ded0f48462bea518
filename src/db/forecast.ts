import type { CurrencyCode } from '../lib/currencies';
import {
  type ForecastHighlight,
  listForecastHighlights,
} from '../lib/forecast/highlights';
import {
  buildMonthlyExpenses,
  type DatedAmount,
  getForecastRange,
  type MonthlyExpenses,
} from '../lib/forecast/monthly-expenses';
import type { LocalDate } from '../lib/local-date';
import type { Database } from './database';

export type Forecast = {
  currency: CurrencyCode;
  expenses: MonthlyExpenses;
  highlights: ForecastHighlight[];
};

export function readForecast(
  database: Database,
  currency: CurrencyCode,
  today: LocalDate,
): Promise<Forecast> {
  return database.read(async (session) => {
    const { from, to } = getForecastRange(today);
    const ledgers = await session.listLedgers();
    const paid = await session.selectAll<DatedAmount>(
      `SELECT date, sum(amountMinor) AS amountMinor FROM visible_transactions
       WHERE date BETWEEN ? AND ? AND kind = 'expense' AND currency = ? GROUP BY date`,
      [from, to, currency],
    );
    const expenses = buildMonthlyExpenses(ledgers, paid, currency, today);
    const highlights = listForecastHighlights(
      ledgers,
      expenses,
      currency,
      today,
    );
    return { currency, expenses, highlights };
  });
}
