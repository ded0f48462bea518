import type { CurrencyCode } from '../currencies';
import { memoizeByText } from '../memoize';
import { mapInSlices, type SlicedTask } from '../sliced-task';
import { type AmountCell, isZeroAmount, parseAmountCell } from './amount-cells';
import { findColumnCurrencyMark, resolveCurrencyMark } from './currency-marks';
import {
  type DateCell,
  parseDateCell,
  parseSpreadsheetSerial,
} from './date-cells';
import { normalizeColumnName } from './header-names';
import { type KindCell, parseKindCell } from './kind-cells';
import { createRowFilter, hasTotalLabel } from './row-filter';
import type {
  ColumnMapping,
  ColumnRole,
  ImportSource,
  ImportTable,
  RowError,
  SkippedRow,
  TableRow,
} from './types';

/** A row whose cells are valid, before the file's date order, decimal separator and signs are known. */
export type ScannedRow = TableRow & {
  dateText: string;
  date: DateCell;
  amountText: string;
  amount: AmountCell;
  currency: CurrencyCode;
  /** From a kind column, a debit or credit column, or the amount's suffix. */
  declaredKind: KindCell | null;
  /** On a card's statement, such a row is a transfer from another account. */
  hasRepaymentName: boolean;
};

export type ScanContext = {
  table: ImportTable;
  source: ImportSource;
  mapping: ColumnMapping;
  defaultCurrency: CurrencyCode;
};

type AmountRole = 'amount' | 'debit' | 'credit';
type SelectedAmount = { role: AmountRole; text: string; amount: AmountCell };

const AMOUNT_ROLES: AmountRole[] = ['amount', 'debit', 'credit'];
const KIND_BY_ROLE = {
  amount: null,
  debit: 'expense',
  credit: 'income',
} as const;
// Accounting formats show zero as a dash.
const EMPTY_AMOUNT = /^[-–\s\p{Sc}]*$/u;
// How card issuers describe a repayment. The second form is Apple Card's.
const REPAYMENT_NAME =
  /payment\b.{0,20}thank ?you|^ach deposit internet transfer/i;

export function getCell(
  cells: readonly string[],
  mapping: ColumnMapping,
  role: ColumnRole,
): string {
  const index = mapping[role];
  return index === undefined ? '' : (cells[index]?.trim() ?? '');
}

function selectAmount(
  cells: readonly string[],
  mapping: ColumnMapping,
): SelectedAmount | RowError {
  let selection: SelectedAmount | RowError = { reason: 'missingAmount' };
  for (const role of AMOUNT_ROLES) {
    const text = getCell(cells, mapping, role);
    if (text === '' || EMPTY_AMOUNT.test(text)) continue;

    const amount = parseAmountCell(text);
    if (!amount) return { reason: 'invalidAmount', value: text };
    if (isZeroAmount(amount)) {
      if ('reason' in selection) selection = { reason: 'zeroAmount' };
    } else if ('reason' in selection) {
      selection = { role, text, amount };
    } else {
      return { reason: 'debitAndCredit' };
    }
  }
  return selection;
}

export function scanRows({
  table,
  source,
  mapping,
  defaultCurrency,
}: ScanContext): SlicedTask<(ScannedRow | SkippedRow)[]> {
  const getSkipReason = createRowFilter(table, source, mapping);
  const isIncomeFlag =
    normalizeColumnName(getCell(table.columnNames, mapping, 'kind')) ===
    'income';
  // These cells repeat down a column.
  const parseKind = memoizeByText((cell) => parseKindCell(cell, isIncomeFlag));
  const parseDate = memoizeByText(
    (cell) => parseDateCell(cell) ?? parseSpreadsheetSerial(cell),
  );
  const findColumnMark = memoizeByText(findColumnCurrencyMark);

  function scanRow({ rowNumber, cells }: TableRow): ScannedRow | RowError {
    const reason = getSkipReason(cells);
    if (reason) return { reason };

    const dateText = getCell(cells, mapping, 'date');
    const date = parseDate(dateText);
    if (date === null) {
      if (hasTotalLabel(cells)) return { reason: 'totalRow' };
      return dateText === ''
        ? { reason: 'missingDate' }
        : { reason: 'invalidDate', value: dateText };
    }

    const kindCell = parseKind(getCell(cells, mapping, 'kind'));
    if (kindCell === 'transfer' && source !== 'generic') {
      return { reason: 'transfer' };
    }
    const selection = selectAmount(cells, mapping);
    if ('reason' in selection) return selection;

    const { role, text: amountText, amount } = selection;
    const mark =
      getCell(cells, mapping, 'currency') ||
      amount.currencyMark ||
      findColumnMark(getCell(table.columnNames, mapping, role)) ||
      defaultCurrency;
    const currency = resolveCurrencyMark(mark, defaultCurrency);
    if (!currency) return { reason: 'unknownCurrency', value: mark };

    const declaredKind = KIND_BY_ROLE[role] ?? amount.kind ?? kindCell;
    return {
      rowNumber,
      cells,
      dateText,
      date,
      amountText,
      amount,
      currency,
      declaredKind,
      hasRepaymentName:
        source === 'generic' &&
        REPAYMENT_NAME.test(getCell(cells, mapping, 'name')),
    };
  }

  return mapInSlices(table.rows, (row) => {
    const result = scanRow(row);
    return 'reason' in result ? { ...row, ...result } : result;
  });
}
