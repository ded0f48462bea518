import type { DateRange, LocalDate } from '../lib/local-date';
import { buildTimeline, type Timeline } from '../lib/timeline';
import type { TransactionSummary } from '../lib/transaction-summary';
import type { Database } from './database';
import type { SqlExecutor } from './sql';

/** A year can hold thousands of rows, so they cross from native code as one JSON text. */
async function selectTransactionSummaries(
  sql: SqlExecutor,
  { from, to }: DateRange,
): Promise<TransactionSummary[]> {
  const [row] = await sql.selectAll<{ summaries: string }>(
    `SELECT json_group_array(json_object(
       'id', id, 'name', name, 'kind', kind, 'amountMinor', amountMinor,
       'currency', currency, 'categoryId', categoryId, 'date', date
     ) ORDER BY normalizedName, id) AS summaries
     FROM visible_transactions WHERE date BETWEEN ? AND ?`,
    [from, to],
  );
  return JSON.parse(row!.summaries) as TransactionSummary[];
}

export function readTimeline(
  database: Database,
  range: DateRange,
  today: LocalDate,
): Promise<Timeline> {
  return database.read(async (session) =>
    buildTimeline(
      await session.listLedgers(),
      await selectTransactionSummaries(session, range),
      range,
      today,
    ),
  );
}
