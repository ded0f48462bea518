import { getMedian, sumNumbers } from '../arrays';
import { createCellReader } from './columns';
import { normalizeKeyword } from './header-names';
import type {
  ColumnMapping,
  ImportRow,
  ImportSource,
  ImportTable,
  SkipReason,
} from './types';

const SAMPLE_ROW_COUNT = 200;
const TOTAL_LABEL =
  /^((grand |sub ?)?totals?|sum|summe|gesamt\w*|totale|totaal|suma|итого|合計|合计)( |$)/;
const BALANCE_LABEL =
  /^((opening|closing|starting|beginning|ending) balance|balance (brought|carried) forward|anfangssaldo|endsaldo)\b/i;
const UNPAID_STATUS =
  /^(pending|unpaid|not paid|due|overdue|planned|scheduled|declined|denied|failed|reverted|cancell?ed|void|vorgemerkt)$/i;
const PAID_MARK = /^(y|yes|true|x|paid|[✓✔☑✅]\ufe0f?)$/i;
const UNPAID_MARK = /^(n|no|false)$/i;
// YNAB's payee for a transfer. One that has a category, such as a mortgage payment, is an expense.
const TRANSFER_PAYEE = /^transfer : /i;

export function hasTotalLabel(cells: readonly string[]): boolean {
  return cells.some((cell) => TOTAL_LABEL.test(normalizeKeyword(cell)));
}

/** Total is also a chain of fuel stations, so a dated row is a total only when it is the sum of the rows above. */
export function endsWithTotal(rows: readonly ImportRow[]): boolean {
  const lastRow = rows.at(-1);
  if (!lastRow || !hasTotalLabel([lastRow.name])) return false;

  const signedAmounts = rows
    .slice(0, -1)
    .map(({ kind, amountMinor }) =>
      kind === 'income' ? amountMinor : -amountMinor,
    );
  return (
    rows.length > 2 &&
    Math.abs(sumNumbers(signedAmounts)) === lastRow.amountMinor
  );
}

/** Returns a function that gives the reason why a row is not a payment, or null when it may be one. */
export function createRowFilter(
  table: ImportTable,
  source: ImportSource,
  mapping: ColumnMapping,
): (cells: readonly string[]) => SkipReason | null {
  const columnCount = table.columnNames.length;
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const maxCellCount = Math.max(
    columnCount,
    getMedian(sampleRows.map(({ cells }) => cells.length)),
  );
  const readStatus = createCellReader(table, 'status', 'state');
  const readPaid = createCellReader(table, 'paid');
  const readActive = createCellReader(table, 'active');
  const readNotes = createCellReader(table, 'notes');
  const readDate = createCellReader(table, 'date');
  const readAccount = createCellReader(table, 'account');
  const readCategory = createCellReader(table, 'category', 'category name');
  // Where the paid rows are ticked, an empty cell means unpaid.
  const hasPaidMarks = sampleRows.some(({ cells }) =>
    PAID_MARK.test(readPaid(cells)),
  );
  // Actual writes a transfer as an uncategorised row whose payee is another account.
  const accountNames = new Set(
    source === 'actual'
      ? table.rows.map(({ cells }) => readAccount(cells))
      : [],
  );

  return (cells) => {
    // An unquoted separator, as in 1,200.00, shifts every later cell.
    const hasExtraCells =
      cells.length > maxCellCount ||
      cells.slice(columnCount).some((cell) => cell.trim() !== '');
    if (hasExtraCells) return 'extraCells';

    const name = cells[mapping.name ?? -1]?.trim() ?? '';
    switch (source) {
      case 'dueline':
        return null;
      case 'wallos':
        return /^no$/i.test(readActive(cells)) ? 'inactive' : null;
      case 'ivy':
        return readDate(cells) === '' && !hasTotalLabel(cells)
          ? 'unpaid'
          : null;
      case 'cashew':
        return readCategory(cells) === 'Balance Correction' ? 'transfer' : null;
      case 'actual':
        if (/^\(SPLIT\sINTO\s\d+\)/.test(readNotes(cells)))
          return 'splitParent';
        if (name && accountNames.has(name) && !readCategory(cells)) {
          return 'transfer';
        }
    }
    if (BALANCE_LABEL.test(name)) return 'balanceRow';
    if (TRANSFER_PAYEE.test(name) && !readCategory(cells)) return 'transfer';
    const isUnpaid =
      UNPAID_STATUS.test(readStatus(cells)) ||
      UNPAID_MARK.test(readPaid(cells)) ||
      (hasPaidMarks && readPaid(cells) === '' && !hasTotalLabel(cells));
    return isUnpaid ? 'unpaid' : null;
  };
}
