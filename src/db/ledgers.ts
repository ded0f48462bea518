import { groupByKey } from '../lib/arrays';
import type { OccurrenceOverride, Schedule } from '../lib/records';
import { buildLedger, type Ledger } from '../lib/schedules/ledger';
import {
  addPaymentsToSummary,
  EMPTY_PAYMENT_SUMMARY,
  type PaymentSummary,
} from '../lib/schedules/payment-summary';
import { JSON_LIST, type SqlExecutor } from './sql';
import { selectRecords, selectRecordsByIds } from './tables';

export type LedgerSource = {
  schedule: Schedule;
  overrides: OccurrenceOverride[];
  /** Null when a pull has deferred it. */
  summary: PaymentSummary | null;
};

export type LedgerCache = {
  readLedgers(): Promise<ReadonlyMap<string, Ledger>>;
  invalidateSchedules(scheduleIds: Iterable<string>): void;
  invalidateAll(): void;
};

/** Ids with no live schedule are absent from the result. */
export async function selectLedgerSources(
  sql: SqlExecutor,
  scheduleIds: readonly string[],
): Promise<LedgerSource[]> {
  const parameters = [JSON.stringify(scheduleIds)];
  const schedules = await selectRecordsByIds(sql, 'schedule', scheduleIds);
  const overrides = await selectRecords(
    sql,
    'occurrenceOverride',
    `occurrence_overrides WHERE scheduleId IN ${JSON_LIST}`,
    parameters,
  );
  const summaryRows = await sql.selectAll<{
    scheduleId: string;
    summary: string;
  }>(
    `SELECT scheduleId, summary FROM payment_summaries WHERE scheduleId IN ${JSON_LIST}`,
    parameters,
  );

  const overridesById = groupByKey(overrides, ({ scheduleId }) => scheduleId);
  const summaryById = new Map(
    summaryRows.map(({ scheduleId, summary }) => [
      scheduleId,
      JSON.parse(summary) as PaymentSummary,
    ]),
  );
  return schedules.map((schedule) => ({
    schedule,
    overrides: overridesById.get(schedule.id) ?? [],
    summary: summaryById.get(schedule.id) ?? null,
  }));
}

async function selectScheduleIds(sql: SqlExecutor): Promise<string[]> {
  const rows = await sql.selectAll<{ id: string }>('SELECT id FROM schedules');
  return rows.map(({ id }) => id);
}

async function loadLedger(
  sql: SqlExecutor,
  { schedule, overrides, summary }: LedgerSource,
): Promise<Ledger> {
  const payments =
    summary ??
    addPaymentsToSummary(
      EMPTY_PAYMENT_SUMMARY,
      schedule,
      await selectRecords(
        sql,
        'transaction',
        'visible_transactions WHERE scheduleId = ?',
        [schedule.id],
      ),
    );
  return buildLedger(schedule, overrides, payments);
}

/** Nearly every screen projects all schedules, so their ledgers stay in memory and only changed ones reload. */
export function createLedgerCache(sql: SqlExecutor): LedgerCache {
  const ledgerById = new Map<string, Ledger>();
  // Null means that every schedule is stale.
  let staleIds: Set<string> | null = null;

  return {
    async readLedgers() {
      const ids = staleIds ? [...staleIds] : await selectScheduleIds(sql);
      if (ids.length > 0) {
        const sources = await selectLedgerSources(sql, ids);
        for (const id of ids) ledgerById.delete(id);
        for (const source of sources) {
          ledgerById.set(source.schedule.id, await loadLedger(sql, source));
        }
      }
      staleIds = new Set();
      return ledgerById;
    },
    invalidateSchedules(scheduleIds) {
      for (const id of scheduleIds) staleIds?.add(id);
    },
    invalidateAll() {
      ledgerById.clear();
      staleIds = null;
    },
  };
}
