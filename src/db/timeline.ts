import type { DateRange, LocalDate } from '../lib/local-date';
import type { Kind } from '../lib/records';
import { buildTimeline, type Timeline } from '../lib/timeline';
import type { TransactionSummary } from '../lib/transaction-summary';
import type { Database } from './database';
import type { SqlExecutor } from './sql';

type SummaryRow = [
  id: string,
  name: string,
  kind: Kind,
  amountMinor: number,
  currency: string,
  categoryId: string,
  date: LocalDate,
];

/** A year can hold thousands of rows, so they cross from native code as one JSON text with no keys. */
async function selectTransactionSummaries(
  sql: SqlExecutor,
  { from, to }: DateRange,
): Promise<TransactionSummary[]> {
  const [result] = await sql.selectAll<{ json: string }>(
    `SELECT json_group_array(
       json_array(id, name, kind, amountMinor, currency, categoryId, date) ORDER BY normalizedName, id
     ) AS json
     FROM visible_transactions WHERE date BETWEEN ? AND ?`,
    [from, to],
  );
  return (JSON.parse(result!.json) as SummaryRow[]).map(
    ([id, name, kind, amountMinor, currency, categoryId, date]) => ({
      id,
      name,
      kind,
      amountMinor,
      currency,
      categoryId,
      date,
    }),
  );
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
