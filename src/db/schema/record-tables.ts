/** The four record types, and the tables that every write maintains. Columns are named as the records' fields. */
export const CREATE_RECORD_TABLES = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  parentId TEXT,
  icon TEXT NOT NULL,
  color TEXT NOT NULL,
  kind TEXT NOT NULL,
  sortOrder INTEGER NOT NULL,
  updatedAt TEXT NOT NULL
);

CREATE TABLE schedules (
  id TEXT PRIMARY KEY NOT NULL,
  type TEXT NOT NULL,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
  totalMinor INTEGER,
  installmentAmountsMinor TEXT,
  currency TEXT NOT NULL,
  categoryId TEXT NOT NULL,
  startDate TEXT NOT NULL,
  intervalUnit TEXT NOT NULL,
  intervalCount INTEGER NOT NULL CHECK (intervalCount > 0),
  monthDays TEXT,
  monthWeekday TEXT,
  weekendAdjustment TEXT NOT NULL,
  endDate TEXT,
  occurrenceCount INTEGER,
  reminderEnabled INTEGER NOT NULL,
  reminderDaysBefore INTEGER NOT NULL,
  advanceNoticeDays INTEGER,
  note TEXT NOT NULL,
  status TEXT NOT NULL,
  previousTerms TEXT NOT NULL,
  pauses TEXT NOT NULL,
  autopayStartDate TEXT,
  isAmountEstimated INTEGER NOT NULL,
  annualRateBasisPoints INTEGER,
  principalMinor INTEGER,
  updatedAt TEXT NOT NULL
);

CREATE TABLE transactions (
  id TEXT PRIMARY KEY NOT NULL,
  scheduleId TEXT,
  occurrenceDate TEXT,
  role TEXT,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  amountMinor INTEGER NOT NULL CHECK (amountMinor > 0),
  currency TEXT NOT NULL,
  categoryId TEXT NOT NULL,
  date TEXT NOT NULL,
  note TEXT NOT NULL,
  createdVia TEXT NOT NULL,
  importKey TEXT,
  updatedAt TEXT NOT NULL,
  normalizedName TEXT NOT NULL,
  normalizedNote TEXT NOT NULL,
  amountText TEXT NOT NULL,
  isIgnored INTEGER NOT NULL DEFAULT 0
);
-- Covers totals and search, which therefore never read the table.
CREATE INDEX transactions_by_date ON transactions (
  date, id, normalizedName, normalizedNote, amountText, kind, currency, categoryId, amountMinor, isIgnored
) WHERE isIgnored = 0;
CREATE INDEX transactions_by_schedule ON transactions (scheduleId, occurrenceDate) WHERE scheduleId IS NOT NULL;
CREATE INDEX transactions_by_name ON transactions (normalizedName, date);
CREATE INDEX transactions_by_import_key ON transactions (importKey) WHERE importKey IS NOT NULL;
CREATE VIEW visible_transactions AS SELECT * FROM transactions WHERE isIgnored = 0;

CREATE TABLE occurrence_overrides (
  id TEXT PRIMARY KEY NOT NULL,
  scheduleId TEXT NOT NULL,
  occurrenceDate TEXT NOT NULL,
  action TEXT NOT NULL,
  amountMinor INTEGER,
  movedToDate TEXT,
  updatedAt TEXT NOT NULL
);
CREATE INDEX occurrence_overrides_by_schedule ON occurrence_overrides (scheduleId);

CREATE TABLE tombstones (
  recordType TEXT NOT NULL,
  id TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  PRIMARY KEY (recordType, id)
) WITHOUT ROWID;

CREATE TABLE sync_queue (
  recordType TEXT NOT NULL,
  id TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  PRIMARY KEY (recordType, id)
) WITHOUT ROWID;

CREATE TABLE payment_summaries (
  scheduleId TEXT PRIMARY KEY NOT NULL,
  summary TEXT NOT NULL
);
`;
