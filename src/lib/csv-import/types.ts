import type { CurrencyCode } from '../currencies';
import type { LocalDate } from '../local-date';
import type { IntervalUnit, Kind } from '../records';

export const IMPORT_LIMITS = {
  byteCount: 20 * 1024 * 1024,
  rowCount: 100_000,
} as const;

export const COLUMN_ROLES = [
  'date',
  'name',
  'amount',
  'debit',
  'credit',
  'kind',
  'currency',
  'category',
  'subcategory',
  'note',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The column index of each role. An absent role has no column. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

/** The app that wrote the file, recognised by its header. */
export type ImportSource =
  'dueline' | 'actual' | 'cashew' | 'dime' | 'ivy' | 'wallos' | 'generic';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';
export type DecimalSeparator = '.' | ',';
export type ExpenseSign = 'negative' | 'positive';

/** `rowNumber` is the one that a spreadsheet shows: 1-based, counting empty rows. */
export type TableRow = { rowNumber: number; cells: string[] };

/** A code page, which can only be guessed. */
export type LegacyEncoding = {
  /** The WHATWG name. */
  name: string;
  /** For `decodeWords`. */
  sample: Uint8Array;
};

export type ImportTable = {
  /** Empty strings when the file has no header. */
  columnNames: string[];
  /** The rows below the header, without the empty ones. */
  rows: TableRow[];
  /** Null for ASCII and Unicode. */
  legacyEncoding: LegacyEncoding | null;
};

/** The user's answers. Each one replaces a detection. */
export type ImportChoices = {
  mapping?: ColumnMapping;
  dateOrder?: DateOrder;
  fileDecimalSeparator?: DecimalSeparator;
  expenseSign?: ExpenseSign;
};

export type ImportOptions = ImportChoices & {
  /** For rows that name no currency. */
  currency: CurrencyCode;
  /** The region's separator. */
  decimalSeparator: string;
};

/** A payment. */
export type ImportRow = {
  rowNumber: number;
  date: LocalDate;
  name: string;
  kind: Kind;
  amountMinor: number;
  currency: CurrencyCode;
  /** Empty when the row has none, like `subcategoryName`. */
  categoryName: string;
  subcategoryName: string;
  note: string;
  /** The record's id, in Dueline's own export. */
  sourceId: string | null;
  /** The same on every import of this row, and unique within its file. */
  importKey: string;
};

/** A subscription. Its `date` is the next due date. */
export type ImportSchedule = ImportRow & {
  intervalUnit: IntervalUnit;
  intervalCount: number;
  endDate: LocalDate | null;
  isAutopay: boolean;
  reminderEnabled: boolean;
};

export type SkipReason =
  | 'extraCells'
  | 'totalRow'
  | 'balanceRow'
  | 'transfer'
  | 'splitParent'
  | 'unpaid'
  | 'inactive'
  | 'missingDate'
  | 'invalidDate'
  | 'missingAmount'
  | 'invalidAmount'
  | 'zeroAmount'
  | 'tooManyDecimals'
  | 'amountTooLarge'
  | 'debitAndCredit'
  | 'conflictingSign'
  | 'unknownKind'
  | 'unknownCurrency'
  | 'unknownCycle';

/** `value` is the cell that caused the skip, where a single cell did. */
export type RowError = { reason: SkipReason; value?: string };

export type SkippedRow = TableRow & RowError;

export type TableFailure =
  | {
      ok: false;
      reason:
        'fileTooLarge' | 'tooManyRows' | 'noRows' | 'invalidText' | 'notCsv';
    }
  | { ok: false; reason: 'malformedQuotes'; rowNumber: number };

/** A cell that shows the user what a question is about. */
export type CellExample = { rowNumber: number; value: string };

export type ImportQuestion = { ok: false; example: CellExample } & (
  | {
      reason: 'ambiguousDateOrder' | 'mixedDateOrder';
      /** Each possible order, with the date that it gives a cell of the file. */
      candidates: { order: DateOrder; value: string; date: LocalDate }[];
    }
  | { reason: 'ambiguousDecimalSeparator' }
  | { reason: 'ambiguousSign' }
);

export type RowsFailure =
  | ImportQuestion
  | { ok: false; reason: 'missingDateColumn' | 'missingAmountColumn' }
  | { ok: false; reason: 'noValidRows'; skippedRows: SkippedRow[] };

export type ParsedImport = {
  ok: true;
  rows: ImportRow[];
  schedules: ImportSchedule[];
  skippedRows: SkippedRow[];
  /** Null when no date depends on an order. */
  dateOrder: DateOrder | null;
  /** Null when every row states its kind. */
  expenseSign: ExpenseSign | null;
};

export type ParseImportResult = ParsedImport | TableFailure | RowsFailure;
