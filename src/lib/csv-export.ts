import Papa from 'papaparse';
import { formatPlainDecimal } from './money';
import type { Transaction } from './records';

const EXPORT_COLUMNS = [
  'Date',
  'Name',
  'Amount',
  'Currency',
  'Kind',
  'Category',
  'Subcategory',
  'Note',
  'Schedule',
  'Due date',
  'ID',
];

export type ExportRow = Pick<
  Transaction,
  | 'id'
  | 'date'
  | 'name'
  | 'amountMinor'
  | 'currency'
  | 'kind'
  | 'note'
  | 'occurrenceDate'
> & { categoryName: string; subcategoryName: string; scheduleName: string };

const NEWLINE = '\r\n';
// Text that a spreadsheet would evaluate. Leading apostrophes match too, which makes the escape reversible.
const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@])/;

/** Removes the apostrophe that the export puts before a formula. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1)
    : text;
}

/** Starts with the BOM, without which Excel does not read the file as UTF-8. */
export function formatCsvHeader(): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse([EXPORT_COLUMNS]) + NEWLINE;
}

/** Each row ends with a newline, so chunks can be concatenated. */
export function formatCsvRows(rows: readonly ExportRow[]): string {
  if (rows.length === 0) return '';

  const cells = rows.map((row) => [
    row.date,
    row.name,
    formatPlainDecimal(row.amountMinor, row.currency),
    row.currency,
    row.kind,
    row.categoryName,
    row.subcategoryName,
    row.note,
    row.scheduleName,
    row.occurrenceDate,
    row.id,
  ]);
  return (
    Papa.unparse(cells, { escapeFormulae: FORMULA_PATTERN, newline: NEWLINE }) +
    NEWLINE
  );
}
