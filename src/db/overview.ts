import type { CurrencyCode } from '../lib/currencies';
import {
  type DateRange,
  getMonthRange,
  type LocalDate,
} from '../lib/local-date';
import { buildOverview, type Overview } from '../lib/overview';
import type { KindMoney } from '../lib/period-totals';
import type { Database } from './database';
import type { SqlExecutor } from './sql';

function selectTransactionTotals(
  sql: SqlExecutor,
  { from, to }: DateRange,
): Promise<KindMoney[]> {
  return sql.selectAll<KindMoney>(
    `SELECT kind, currency, sum(amountMinor) AS amountMinor
     FROM visible_transactions WHERE date BETWEEN ? AND ? GROUP BY kind, currency`,
    [from, to],
  );
}

async function hasAnyTransaction(sql: SqlExecutor): Promise<boolean> {
  const rows = await sql.selectAll(
    'SELECT 1 FROM visible_transactions LIMIT 1',
  );
  return rows.length > 0;
}

/** Totals list `preferredCurrency` first. */
export function readOverview(
  database: Database,
  today: LocalDate,
  preferredCurrency: CurrencyCode,
): Promise<Overview> {
  return database.read(async (session) => {
    const ledgers = await session.listLedgers();
    const month = getMonthRange(today);
    const transactionTotals = await selectTransactionTotals(session, month);
    const hasTransactions =
      transactionTotals.length > 0 || (await hasAnyTransaction(session));
    return buildOverview(
      { ledgers, transactionTotals, hasTransactions },
      today,
      preferredCurrency,
    );
  });
}
