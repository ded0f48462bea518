import type { Transaction } from '../lib/records';
import {
  addPaymentsToSummary,
  EMPTY_PAYMENT_SUMMARY,
  isPaymentIgnored,
} from '../lib/schedules/payment-summary';
import { listAffectedScheduleIds, type RecordChange } from './changes';
import { selectLedgerSources } from './ledgers';
import { JSON_LIST, replaceRows, type SqlExecutor } from './sql';
import { selectRecords } from './tables';

type AffectedSchedules = {
  /** Their summary is rebuilt from all of their payments. */
  rebuiltIds: Set<string>;
  /** A new payment only extends a summary, so paying never reads the history. */
  addedPaymentsById: Map<string, Transaction[]>;
};

function classifyChanges(changes: readonly RecordChange[]): AffectedSchedules {
  const rebuiltIds = new Set<string>();
  const addedPaymentsById = new Map<string, Transaction[]>();
  for (const change of changes) {
    for (const id of listAffectedScheduleIds(change)) {
      if (change.recordType === 'transaction' && !change.previous) {
        if (!addedPaymentsById.has(id)) addedPaymentsById.set(id, []);
        addedPaymentsById.get(id)!.push(change.current!);
      } else {
        rebuiltIds.add(id);
      }
    }
  }
  return { rebuiltIds, addedPaymentsById };
}

/** Includes ignored payments. */
export function selectAllPayments(
  sql: SqlExecutor,
  scheduleId: string,
): Promise<Transaction[]> {
  return selectRecords(
    sql,
    'transaction',
    'transactions WHERE scheduleId = ? ORDER BY occurrenceDate',
    [scheduleId],
  );
}

function deleteSummaries(
  sql: SqlExecutor,
  scheduleIds: readonly string[],
): Promise<void> {
  return sql.run(
    `DELETE FROM payment_summaries WHERE scheduleId IN ${JSON_LIST}`,
    [JSON.stringify(scheduleIds)],
  );
}

async function selectDeferredScheduleIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.selectAll<{ id: string }>(
    'SELECT id FROM schedules WHERE id NOT IN (SELECT scheduleId FROM payment_summaries)',
  );
  return rows.map(({ id }) => id);
}

/**
 * Brings `payment_summaries` and `transactions.isIgnored` up to date, in the write that made `changes`.
 * `isDeferred` only deletes the affected summaries, and the next call without it rebuilds them. A pull
 * delivers payments in random order, so rewriting the fragmented ranges on every page would take quadratic time.
 */
export async function refreshPaymentSummaries(
  sql: SqlExecutor,
  changes: readonly RecordChange[],
  isDeferred: boolean,
): Promise<void> {
  const { rebuiltIds, addedPaymentsById } = classifyChanges(changes);
  if (!isDeferred) {
    for (const id of await selectDeferredScheduleIds(sql)) rebuiltIds.add(id);
  }
  const affectedIds = [
    ...new Set([...rebuiltIds, ...addedPaymentsById.keys()]),
  ];
  if (affectedIds.length === 0) return;

  await deleteSummaries(sql, isDeferred ? affectedIds : [...rebuiltIds]);
  await sql.run(
    `UPDATE transactions SET isIgnored = 0 WHERE isIgnored = 1 AND scheduleId IN ${JSON_LIST}`,
    [JSON.stringify([...rebuiltIds])],
  );

  const summaryRows: string[][] = [];
  const ignoredIds: string[] = [];
  for (const source of await selectLedgerSources(sql, affectedIds)) {
    const { schedule, overrides } = source;
    const payments = rebuiltIds.has(schedule.id)
      ? await selectAllPayments(sql, schedule.id)
      : addedPaymentsById.get(schedule.id)!;

    const countedPayments: Transaction[] = [];
    for (const payment of payments) {
      if (isPaymentIgnored(payment, schedule, overrides)) {
        ignoredIds.push(payment.id);
      } else {
        countedPayments.push(payment);
      }
    }
    if (isDeferred) continue;

    const summary = addPaymentsToSummary(
      source.summary ?? EMPTY_PAYMENT_SUMMARY,
      schedule,
      countedPayments,
    );
    summaryRows.push([schedule.id, JSON.stringify(summary)]);
  }

  await replaceRows(
    sql,
    'payment_summaries',
    ['scheduleId', 'summary'],
    summaryRows,
  );
  if (ignoredIds.length > 0) {
    await sql.run(
      `UPDATE transactions SET isIgnored = 1 WHERE id IN ${JSON_LIST}`,
      [JSON.stringify(ignoredIds)],
    );
  }
}
