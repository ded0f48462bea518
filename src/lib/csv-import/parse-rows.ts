import { mapInSlices, scaleProgress, type SlicedTask } from '../sliced-task';
import { resolveAmount } from './amount-cells';
import { createCellReader, detectMapping, detectSource } from './columns';
import {
  type Conventions,
  detectConventions,
  resolveKind,
} from './conventions';
import { resolveDate } from './date-cells';
import {
  createKeySequencer,
  getContentKey,
  getSubscriptionKey,
} from './import-key';
import { endsWithTotal } from './row-filter';
import {
  getCell,
  type ScanContext,
  type ScannedRow,
  scanRows,
} from './scan-rows';
import { createScheduleReader } from './schedule-cells';
import { readRowText } from './text-cells';
import type {
  ImportOptions,
  ImportRow,
  ImportSchedule,
  ImportTable,
  ParsedImport,
  RowError,
  RowsFailure,
  SkippedRow,
} from './types';

function isSchedule(row: ImportRow): row is ImportSchedule {
  return 'intervalUnit' in row;
}

function createRowBuilder(
  { table, source, mapping }: ScanContext,
  conventions: Conventions,
): (row: ScannedRow) => ImportRow | ImportSchedule | RowError {
  const readId = createCellReader(table, 'id');
  const readSchedule = createScheduleReader(table, conventions.dateOrder);
  const addOrdinal = createKeySequencer();

  return (row) => {
    const { rowNumber, cells, currency } = row;
    const date = resolveDate(row.date, conventions.dateOrder);
    if (!date) return { reason: 'invalidDate', value: row.dateText };

    const amount = resolveAmount(
      row.amount,
      currency,
      conventions.decimalSeparator,
    );
    if (!amount.ok) return { reason: amount.reason, value: row.amountText };

    const kind = resolveKind(row, conventions);
    if (kind !== 'expense' && kind !== 'income') {
      const value =
        kind === 'unknownKind'
          ? getCell(cells, mapping, 'kind')
          : row.amountText;
      return { reason: kind, value };
    }

    const { amountMinor } = amount;
    const text = readRowText(cells, mapping, source);
    const sourceId = (source === 'dueline' && readId(cells)) || null;
    const key =
      source === 'wallos'
        ? getSubscriptionKey({ currency, name: text.name })
        : (sourceId ??
          getContentKey({
            date,
            kind,
            currency,
            amountMinor,
            name: text.name,
          }));
    const importRow = {
      rowNumber,
      date,
      kind,
      amountMinor,
      currency,
      sourceId,
      importKey: addOrdinal(key),
      ...text,
    };
    return source === 'wallos' ? readSchedule(importRow, cells) : importRow;
  };
}

/** Interprets a table as payments or subscriptions. Every row ends up in exactly one list of the result. */
export function* parseRows(
  table: ImportTable,
  options: ImportOptions,
): SlicedTask<ParsedImport | RowsFailure> {
  const mapping = options.mapping ?? detectMapping(table);
  if (mapping.date === undefined) {
    return { ok: false, reason: 'missingDateColumn' };
  }
  if ((mapping.amount ?? mapping.debit ?? mapping.credit) === undefined) {
    return { ok: false, reason: 'missingAmountColumn' };
  }

  const source = detectSource(table);
  const context = { table, source, mapping, defaultCurrency: options.currency };
  const scannedRows = yield* scaleProgress(scanRows(context), 0, 0.5);
  const conventions = detectConventions(
    scannedRows.filter((row): row is ScannedRow => !('reason' in row)),
    source,
    options,
  );
  if (!conventions.ok) return conventions;

  const rows: ImportRow[] = [];
  const schedules: ImportSchedule[] = [];
  const skippedRows: SkippedRow[] = [];
  const buildRow = createRowBuilder(context, conventions);
  const buildTask = mapInSlices(scannedRows, (row) => {
    const result = 'reason' in row ? row : buildRow(row);
    if ('reason' in result) {
      skippedRows.push({
        rowNumber: row.rowNumber,
        cells: row.cells,
        ...result,
      });
    } else if (isSchedule(result)) {
      schedules.push(result);
    } else {
      rows.push(result);
    }
  });
  yield* scaleProgress(buildTask, 0.5, 1);

  if (source === 'generic' && endsWithTotal(rows)) {
    const { rowNumber } = rows.pop()!;
    const row = table.rows.find((item) => item.rowNumber === rowNumber)!;
    skippedRows.push({ ...row, reason: 'totalRow' });
  }
  if (rows.length === 0 && schedules.length === 0) {
    return { ok: false, reason: 'noValidRows', skippedRows };
  }
  const { dateOrder, expenseSign } = conventions;
  return { ok: true, rows, schedules, skippedRows, dateOrder, expenseSign };
}
