import { groupByKey, splitIntoChunks } from '../lib/arrays';
import type { ImportRow, ImportSchedule } from '../lib/csv-import';
import {
  getContentKey,
  getSubscriptionKey,
  type PaymentContent,
} from '../lib/csv-import/import-key';
import { deriveScheduleId } from '../lib/record-ids';
import type { Schedule } from '../lib/records';
import type { ProgressListener } from '../lib/sliced-task';
import { BATCH_SIZE, JSON_LIST, type SqlExecutor } from './sql';

const DATES_PER_QUERY = 30;

/** Returns the id of the stored record of each row that was imported before, or that this app exported. */
async function matchRowsByKey(
  sql: SqlExecutor,
  rows: readonly ImportRow[],
  onProgress: ProgressListener,
): Promise<Map<ImportRow, string>> {
  const idByRow = new Map<ImportRow, string>();
  const matchedIds = new Set<string>();
  const batches = splitIntoChunks(rows, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    const records = await sql.selectAll<{
      id: string;
      importKey: string | null;
    }>(
      `SELECT id, importKey FROM transactions WHERE importKey IN ${JSON_LIST} OR id IN ${JSON_LIST}
       UNION ALL SELECT id, importKey FROM schedules WHERE importKey IS NOT NULL`,
      [
        JSON.stringify(batch.map(({ importKey }) => importKey)),
        JSON.stringify(batch.flatMap(({ sourceId }) => sourceId ?? [])),
      ],
    );
    const idByKey = new Map(
      records.map(({ id, importKey }) => [importKey, id]),
    );
    const storedIds = new Set<string | null>(records.map(({ id }) => id));
    for (const row of batch) {
      const id =
        idByKey.get(row.importKey) ??
        (storedIds.has(row.sourceId) ? row.sourceId : null);
      // A row that was copied in a spreadsheet repeats the original's id.
      if (id === null || matchedIds.has(id)) continue;
      matchedIds.add(id);
      idByRow.set(row, id);
    }
    onProgress((index + 1) / batches.length);
  }
  return idByRow;
}

/** Excludes each item for which `storedKeys` has an equal key. A stored key matches one item only. */
function excludeStoredItems<Item>(
  items: readonly Item[],
  storedKeys: readonly string[],
  getKey: (item: Item) => string,
): readonly Item[] {
  if (storedKeys.length === 0) return items;
  const unmatchedKeys = groupByKey(storedKeys, (key) => key);
  return items.filter((item) => !unmatchedKeys.get(getKey(item))?.pop());
}

/** The rows that are not stored yet, neither by their key nor as an equal payment that was entered by hand. */
export async function selectNewRows(
  sql: SqlExecutor,
  rows: readonly ImportRow[],
  onProgress: ProgressListener,
): Promise<ImportRow[]> {
  const idByRow = await matchRowsByKey(sql, rows, (progress) =>
    onProgress(progress / 2),
  );
  const matchedIds = new Set(idByRow.values());
  const rowsByDate = groupByKey(
    rows.filter((row) => !idByRow.has(row)),
    ({ date }) => date,
  );

  const newRows = new Set<ImportRow>();
  const batches = splitIntoChunks([...rowsByDate.keys()], DATES_PER_QUERY);
  for (const [index, dates] of batches.entries()) {
    const records = await sql.selectAll<PaymentContent & { id: string }>(
      `SELECT id, date, kind, currency, amountMinor, name FROM visible_transactions WHERE date IN ${JSON_LIST}`,
      [JSON.stringify(dates)],
    );
    const storedKeys = records
      .filter(({ id }) => !matchedIds.has(id))
      .map(getContentKey);
    const batchRows = dates.flatMap((date) => rowsByDate.get(date)!);
    for (const row of excludeStoredItems(
      batchRows,
      storedKeys,
      getContentKey,
    )) {
      newRows.add(row);
    }
    onProgress(0.5 + (index + 1) / batches.length / 2);
  }
  return rows.filter((row) => newRows.has(row));
}

/** Derived, so that a subscription is recognised after it was renamed. */
export function deriveImportedScheduleId(row: ImportSchedule): string {
  return deriveScheduleId(`import/${row.importKey}`);
}

/** The subscriptions that are not stored yet, neither by their id nor by their name. */
export function listNewSchedules(
  rows: readonly ImportSchedule[],
  storedSchedules: readonly Schedule[],
): readonly ImportSchedule[] {
  const rowById = new Map(
    rows.map((row) => [deriveImportedScheduleId(row), row]),
  );
  const otherSchedules = storedSchedules.filter(({ id }) => !rowById.has(id));
  for (const { id } of storedSchedules) rowById.delete(id);
  return excludeStoredItems(
    [...rowById.values()],
    otherSchedules.map(getSubscriptionKey),
    getSubscriptionKey,
  );
}
