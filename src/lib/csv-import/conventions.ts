import { isAmbiguousNumber } from '../money';
import type { Kind } from '../records';
import { getProvenSeparator, isUsualReading } from './amount-cells';
import { detectDateOrder } from './date-cells';
import { isKind } from './kind-cells';
import type { ScannedRow } from './scan-rows';
import type {
  CellExample,
  DateOrder,
  DecimalSeparator,
  ExpenseSign,
  ImportOptions,
  ImportQuestion,
  ImportSource,
  SkipReason,
} from './types';

/** What holds for a whole file, and no single row can tell. */
export type Conventions = {
  ok: true;
  dateOrder: DateOrder | null;
  decimalSeparator: DecimalSeparator;
  /** Null when every row declares its kind. */
  expenseSign: ExpenseSign | null;
  hasNegativeAmounts: boolean;
  /** For each declared kind, its rows with a negative amount minus its other rows. */
  negativeMajority: Record<Kind, number>;
};

// A bank account has mostly payments. Beyond this ratio the positive rows may be a card's charges.
const MAX_POSITIVE_TO_NEGATIVE_RATIO = 3;

function getAmountExample(row: ScannedRow): CellExample {
  return { rowNumber: row.rowNumber, value: row.amountText };
}

function isNegative(row: ScannedRow): boolean {
  return row.amount.sign === '-';
}

function detectDecimalSeparator(
  rows: readonly ScannedRow[],
  source: ImportSource,
  regionSeparator: string,
): DecimalSeparator | ImportQuestion {
  const ambiguousRows = rows.filter((row) =>
    isAmbiguousNumber(row.amount.number),
  );
  if (ambiguousRows.length === 0) return '.';

  const provenSeparators = new Set(
    rows.map((row) => getProvenSeparator(row.amount.number)),
  );
  const hasPoint = provenSeparators.has('.');
  const hasComma = provenSeparators.has(',');
  if (hasPoint !== hasComma) return hasPoint ? '.' : ',';

  const separator = source === 'generic' && regionSeparator === ',' ? ',' : '.';
  const unsafeRow = ambiguousRows.find(
    ({ amount, currency }) =>
      hasPoint || !isUsualReading(amount.number, separator, currency),
  );
  if (!unsafeRow) return separator;
  return {
    ok: false,
    reason: 'ambiguousDecimalSeparator',
    example: getAmountExample(unsafeRow),
  };
}

function detectExpenseSign(
  rows: readonly ScannedRow[],
  source: ImportSource,
): ExpenseSign | ImportQuestion {
  if (source === 'actual' || source === 'cashew') return 'negative';

  const negativeRows = rows.filter(isNegative);
  if (negativeRows.length === 0) return 'positive';

  const unsignedRows = rows.filter(
    (row) => row.amount.sign === '' && !isKind(row.declaredKind),
  );
  // A card's statement has negative repayments, and more charges than other negative rows.
  const repaymentCount = negativeRows.filter(
    (row) => row.hasRepaymentName,
  ).length;
  if (
    repaymentCount > 0 &&
    unsignedRows.length > negativeRows.length - repaymentCount
  ) {
    return 'positive';
  }
  return unsignedRows.length >
    negativeRows.length * MAX_POSITIVE_TO_NEGATIVE_RATIO
    ? {
        ok: false,
        reason: 'ambiguousSign',
        example: getAmountExample(unsignedRows[0]!),
      }
    : 'negative';
}

export function detectConventions(
  rows: readonly ScannedRow[],
  source: ImportSource,
  options: ImportOptions,
): Conventions | ImportQuestion {
  const rowByDateText = new Map<string, ScannedRow>();
  const negativeMajority = { expense: 0, income: 0 };
  for (const row of rows) {
    if (!rowByDateText.has(row.dateText)) rowByDateText.set(row.dateText, row);
    if (isKind(row.declaredKind)) {
      negativeMajority[row.declaredKind] += isNegative(row) ? 1 : -1;
    }
  }

  const dateResult = options.dateOrder
    ? { ok: true as const, dateOrder: options.dateOrder }
    : detectDateOrder(
        [...rowByDateText].map(([value, { rowNumber, date }]) => ({
          rowNumber,
          value,
          cell: date,
        })),
      );
  if (!dateResult.ok) return dateResult;

  const decimalSeparator =
    options.fileDecimalSeparator ??
    detectDecimalSeparator(rows, source, options.decimalSeparator);
  if (typeof decimalSeparator !== 'string') return decimalSeparator;

  const expenseSign = rows.every((row) => isKind(row.declaredKind))
    ? null
    : (options.expenseSign ?? detectExpenseSign(rows, source));
  if (expenseSign !== null && typeof expenseSign !== 'string')
    return expenseSign;

  return {
    ...dateResult,
    decimalSeparator,
    expenseSign,
    hasNegativeAmounts: rows.some(isNegative),
    negativeMajority,
  };
}

function readKind(
  row: ScannedRow,
  { expenseSign, hasNegativeAmounts, negativeMajority }: Conventions,
): Kind | SkipReason {
  const { declaredKind, amount } = row;
  if (isKind(declaredKind)) {
    // Such a row may be a refund or a typing error.
    const majority = negativeMajority[declaredKind];
    const hasUnusualSign = isNegative(row) ? majority < 0 : majority > 0;
    return hasUnusualSign ? 'conflictingSign' : declaredKind;
  }
  // In a bank's signed file, "Transfer" is how a payment was made, and the sign gives its kind.
  if (!hasNegativeAmounts) {
    if (declaredKind === 'transfer') return 'transfer';
    if (amount.sign === '+') return 'income';
    if (declaredKind === 'unknown') return 'unknownKind';
  }
  return isNegative(row) === (expenseSign === 'negative')
    ? 'expense'
    : 'income';
}

export function resolveKind(
  row: ScannedRow,
  conventions: Conventions,
): Kind | SkipReason {
  const kind = readKind(row, conventions);
  return kind === 'income' && row.hasRepaymentName ? 'transfer' : kind;
}
