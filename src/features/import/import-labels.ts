import type { ImportPlan } from '../../db/import';
import {
  IMPORT_LIMITS,
  type ImportSource,
  type RowError,
  type SkipReason,
} from '../../lib/csv-import';
import type { Formatter } from '../../lib/formatting';
import type { ImportRefusal } from '../../queries/import-preview';

export type Explanation = { title: string; message: string };

export const MAX_MEGABYTES = IMPORT_LIMITS.byteCount / 1024 / 1024;

export const SOURCE_LABELS: Record<ImportSource, string> = {
  dueline: 'Dueline export',
  actual: 'Actual export',
  cashew: 'Cashew export',
  dime: 'Dime export',
  ivy: 'Ivy export',
  wallos: 'Wallos export',
  generic: 'CSV file',
};

export const DATE_ORDER_LABELS = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  yearFirst: 'Year first',
} as const;

const SKIP_LABELS: Record<SkipReason, string> = {
  extraCells: 'More cells than the file has columns',
  totalRow: 'A total, not a payment',
  balanceRow: 'A balance, not a payment',
  transfer: 'A transfer between your accounts',
  splitParent: 'A split, imported as its parts',
  unpaid: 'Not paid',
  inactive: 'No longer active',
  missingDate: 'No date',
  invalidDate: 'Not a valid date',
  missingAmount: 'No amount',
  invalidAmount: 'Not a valid amount',
  zeroAmount: 'The amount is zero',
  tooManyDecimals: 'Too many decimals',
  amountTooLarge: 'The amount is too large',
  debitAndCredit: 'Both money out and money in',
  conflictingSign: 'The sign doesn’t match the type',
  unknownKind: 'Neither expense nor income',
  unknownCurrency: 'Unknown currency',
  unknownCycle: 'No usable payment cycle',
};

export function describeSkip({ reason, value }: RowError): string {
  return value && reason !== 'transfer'
    ? `${SKIP_LABELS[reason]}: “${value.slice(0, 30)}”`
    : SKIP_LABELS[reason];
}

export function explainRefusal(
  refusal: ImportRefusal,
  { formatNumber }: Formatter,
): Explanation {
  switch (refusal.reason) {
    case 'fileTooLarge':
      return {
        title: 'This file is too large',
        message: `Dueline imports files of up to ${MAX_MEGABYTES} MB. Export a shorter period and import one part at a time.`,
      };
    case 'tooManyRows':
      return {
        title: 'This file has too many rows',
        message: `Dueline imports up to ${formatNumber(IMPORT_LIMITS.rowCount)} rows at once. Export a shorter period and import one part at a time.`,
      };
    case 'noRows':
      return {
        title: 'This file has no rows',
        message:
          'It is empty, or has only column names. Export it again with some payments in it.',
      };
    case 'invalidText':
      return {
        title: 'This file isn’t readable text',
        message:
          'Some of its characters are damaged, or it isn’t a CSV. Open it in Excel or Numbers and export it as CSV in UTF-8.',
      };
    case 'notCsv':
      return {
        title: 'This isn’t a CSV of payments',
        message:
          'No table with dates and amounts was found in it. If it’s an Excel or Numbers file, export it as CSV first.',
      };
    case 'malformedQuotes':
      return {
        title: `Row ${formatNumber(refusal.rowNumber)} has a stray quote`,
        message:
          'A quotation mark (") there isn’t closed, so the rows after it can’t be told apart. Remove it and choose the file again.',
      };
    case 'unreadable':
      return {
        title: 'Couldn’t read this file',
        message:
          'Nothing was changed. If the file is in iCloud Drive, let it finish downloading, then choose it again.',
      };
  }
}

export function countPlannedRecords({
  payments,
  schedules,
}: ImportPlan): number {
  return payments.length + schedules.length;
}

/** "12 payments" or "3 bills". A file holds one or the other. */
export function describePlannedRecords(
  plan: ImportPlan,
  { formatCount }: Formatter,
): string {
  return formatCount(
    countPlannedRecords(plan),
    plan.schedules.length > 0 ? 'bill' : 'payment',
  );
}
