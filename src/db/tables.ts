import { formatPlainDecimal } from '../lib/money';
import type { RecordByType, RecordType } from '../lib/records';
import { normalizeSearchText } from '../lib/search-text';
import type { SqlValue } from '../services/sql-connection';
import { JSON_LIST, replaceRows, type SqlExecutor } from './sql';

type ColumnType = 'value' | 'boolean' | 'json';

type TableDefinition<Row> = {
  name: string;
  fields: Record<keyof Row, ColumnType>;
  /** Stored for search and never read back into a record. */
  derivedColumns?: Record<string, (record: Row) => SqlValue>;
};

export const TABLES: {
  [Type in RecordType]: TableDefinition<RecordByType[Type]>;
} = {
  category: {
    name: 'categories',
    fields: {
      id: 'value',
      name: 'value',
      parentId: 'value',
      icon: 'value',
      color: 'value',
      kind: 'value',
      sortOrder: 'value',
      updatedAt: 'value',
    },
  },
  schedule: {
    name: 'schedules',
    fields: {
      id: 'value',
      type: 'value',
      name: 'value',
      kind: 'value',
      amountMinor: 'value',
      totalMinor: 'value',
      installmentAmountsMinor: 'json',
      currency: 'value',
      categoryId: 'value',
      startDate: 'value',
      intervalUnit: 'value',
      intervalCount: 'value',
      monthDays: 'json',
      monthWeekday: 'json',
      weekendAdjustment: 'value',
      endDate: 'value',
      occurrenceCount: 'value',
      reminderEnabled: 'boolean',
      reminderDaysBefore: 'value',
      advanceNoticeDays: 'value',
      note: 'value',
      status: 'value',
      previousTerms: 'json',
      pauses: 'json',
      autopayStartDate: 'value',
      isAmountEstimated: 'boolean',
      annualRateBasisPoints: 'value',
      principalMinor: 'value',
      importKey: 'value',
      updatedAt: 'value',
    },
  },
  transaction: {
    name: 'transactions',
    fields: {
      id: 'value',
      scheduleId: 'value',
      occurrenceDate: 'value',
      role: 'value',
      name: 'value',
      kind: 'value',
      amountMinor: 'value',
      currency: 'value',
      categoryId: 'value',
      date: 'value',
      note: 'value',
      createdVia: 'value',
      importKey: 'value',
      updatedAt: 'value',
    },
    derivedColumns: {
      normalizedName: ({ name }) => normalizeSearchText(name),
      normalizedNote: ({ note }) => normalizeSearchText(note),
      amountText: ({ amountMinor, currency }) =>
        formatPlainDecimal(amountMinor, currency),
    },
  },
  occurrenceOverride: {
    name: 'occurrence_overrides',
    fields: {
      id: 'value',
      scheduleId: 'value',
      occurrenceDate: 'value',
      action: 'value',
      amountMinor: 'value',
      movedToDate: 'value',
      updatedAt: 'value',
    },
  },
};

function buildFieldExpression(field: string, type: ColumnType): string {
  if (type === 'json') return `json(${field})`;
  if (type === 'boolean') return `json(iif(${field}, 'true', 'false'))`;
  return field;
}

/** The SQL expression that renders a row as its record's JSON. `columns` limits the fields, for an older schema. */
export function buildRecordExpression(
  recordType: RecordType,
  columns?: readonly string[],
): string {
  const pairs = Object.entries(TABLES[recordType].fields)
    .filter(([field]) => !columns || columns.includes(field))
    .map(([field, type]) => `'${field}', ${buildFieldExpression(field, type)}`);
  return `json_object(${pairs.join(', ')})`;
}

/**
 * `source` is the SQL after `FROM`, such as `visible_transactions WHERE date >= ? ORDER BY date`.
 * A row crosses from native code as one JSON text, which is much faster than a value per column.
 */
export async function selectRecords<Type extends RecordType>(
  sql: SqlExecutor,
  recordType: Type,
  source: string = TABLES[recordType].name,
  parameters: readonly SqlValue[] = [],
): Promise<RecordByType[Type][]> {
  const rows = await sql.selectAll<{ record: string }>(
    `SELECT ${buildRecordExpression(recordType)} AS record FROM ${source}`,
    parameters,
  );
  return rows.map(({ record }) => JSON.parse(record) as RecordByType[Type]);
}

/** Includes ignored transactions. Ids with no live record are absent from the result. */
export function selectRecordsByIds<Type extends RecordType>(
  sql: SqlExecutor,
  recordType: Type,
  ids: readonly string[],
): Promise<RecordByType[Type][]> {
  const source = `${TABLES[recordType].name} WHERE id IN ${JSON_LIST}`;
  return selectRecords(sql, recordType, source, [JSON.stringify(ids)]);
}

export function replaceRecords<Type extends RecordType>(
  sql: SqlExecutor,
  recordType: Type,
  records: readonly RecordByType[Type][],
): Promise<void> {
  type Row = RecordByType[Type];
  const { name, fields, derivedColumns = {} } = TABLES[recordType];
  const fieldNames = Object.keys(fields) as (keyof Row & string)[];
  const deriveFunctions = Object.values(derivedColumns);

  // SQLite's `->>` stores a boolean as 0 or 1, and an array or object as JSON text.
  const rows = records.map((record) =>
    fieldNames
      .map((field) => record[field] as SqlValue)
      .concat(deriveFunctions.map((deriveValue) => deriveValue(record))),
  );
  const columns = [...fieldNames, ...Object.keys(derivedColumns)];
  return replaceRows(sql, name, columns, rows);
}
