import type { CurrencyCode } from './currencies';
import type { LocalDate } from './local-date';

/** An ISO 8601 UTC datetime with milliseconds. String order is time order. */
export type Timestamp = string;

/** Loses to every edit. Default categories and autopay payments carry it. */
export const LOWEST_TIMESTAMP: Timestamp = '1970-01-01T00:00:00.000Z';

export const LIMITS = {
  nameLength: 60,
  categoryNameLength: 30,
  noteLength: 500,
  intervalCount: 99,
  occurrenceCount: 9999,
  minInstallmentCount: 2,
  maxInstallmentCount: 360,
  reminderDaysBefore: 7,
  bulkPaymentCount: 500,
} as const;

export type Kind = 'expense' | 'income';
export type IntervalUnit = 'day' | 'week' | 'month' | 'year';
export type WeekendAdjustment = 'none' | 'previousFriday' | 'nextMonday';

/** `ordinal` is 1 to 4, or -1 for the last. `weekday` 0 is Sunday. */
export type MonthWeekday = { ordinal: number; weekday: number };

export type Category = {
  id: string;
  name: string;
  parentId: string | null;
  icon: string;
  color: string;
  kind: Kind;
  sortOrder: number;
  updatedAt: Timestamp;
};

/** How often a schedule repeats. `monthDays` and `monthWeekday` apply to months and years only. */
export type Cadence = {
  intervalUnit: IntervalUnit;
  intervalCount: number;
  /** 1 to 31, clamped to the month's length. Null repeats the start date's day. */
  monthDays: number[] | null;
  monthWeekday: MonthWeekday | null;
  weekendAdjustment: WeekendAdjustment;
};

/** The dates and the amount of a schedule for some window of time. */
export type Term = Cadence & { startDate: LocalDate; amountMinor: number };

/** Applies from the preceding term's `until`, up to but excluding its own. */
export type PreviousTerm = Term & { until: LocalDate };

/** A gap in the terms: no dates in `[from, until)`. A null `until` has no resume date. */
export type Pause = { from: LocalDate; until: LocalDate | null };

/** Its own `Term` fields are its latest term. */
export type Schedule = Term & {
  id: string;
  type: 'recurring' | 'installment';
  name: string;
  kind: Kind;
  /** Installment plans only. Excludes a down payment. */
  totalMinor: number | null;
  /** Installment plans only: the amount of each payment, by index. 0 is a payment cancelled by an overpayment. */
  installmentAmountsMinor: number[] | null;
  currency: CurrencyCode;
  categoryId: string;
  endDate: LocalDate | null;
  occurrenceCount: number | null;
  reminderEnabled: boolean;
  reminderDaysBefore: number;
  /** An extra reminder, 14 or 30 days before the due date. */
  advanceNoticeDays: number | null;
  note: string;
  /** `paused` and `completed` are derived on read. */
  status: 'active' | 'archived';
  /** Oldest first. */
  previousTerms: PreviousTerm[];
  /** Oldest first, never overlapping. */
  pauses: Pause[];
  /** The date on which autopay was switched on; null when it is off. */
  autopayStartDate: LocalDate | null;
  isAmountEstimated: boolean;
  annualRateBasisPoints: number | null;
  /** The amount borrowed: the price minus the down payment. Null unless the plan was entered with a rate. */
  principalMinor: number | null;
  /** Set on a plan that replaced a transaction, so that an import does not add that transaction again. */
  importKey: string | null;
  updatedAt: Timestamp;
};

export type TransactionRole = 'downPayment' | 'payoff';

export type Transaction = {
  id: string;
  scheduleId: string | null;
  /** The occurrence that this payment settles. Null when `role` is set. */
  occurrenceDate: LocalDate | null;
  role: TransactionRole | null;
  name: string;
  kind: Kind;
  amountMinor: number;
  currency: CurrencyCode;
  categoryId: string;
  date: LocalDate;
  note: string;
  /** `autopay` marks an unedited automatic payment: an edit changes it to `editor`. */
  createdVia: 'editor' | 'bulk' | 'quick' | 'markPaid' | 'autopay' | 'import';
  importKey: string | null;
  updatedAt: Timestamp;
};

export type OverrideAction = 'skip' | 'amountChange' | 'move';

export type OccurrenceOverride = {
  id: string;
  scheduleId: string;
  occurrenceDate: LocalDate;
  action: OverrideAction;
  amountMinor: number | null;
  movedToDate: LocalDate | null;
  updatedAt: Timestamp;
};

export type RecordByType = {
  category: Category;
  schedule: Schedule;
  transaction: Transaction;
  occurrenceOverride: OccurrenceOverride;
};

export type RecordType = keyof RecordByType;

export const RECORD_TYPES: readonly RecordType[] = [
  'category',
  'schedule',
  'transaction',
  'occurrenceOverride',
];

/** All that remains of a deleted record. */
export type Tombstone = { id: string; updatedAt: Timestamp; deleted: true };

/** A record before the database stamps it. */
export type Draft<T> = Omit<T, 'updatedAt'>;
