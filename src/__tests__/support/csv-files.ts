import { parseImportFile } from '../../lib/csv-import';

export function encodeLines(lines) {
  return new TextEncoder().encode(lines.join('\n'));
}

export function parseBytes(bytes, options = {}) {
  return parseImportFile(bytes, {
    currency: 'USD',
    decimalSeparator: '.',
    ...options,
  });
}

export function parseLines(lines, options = {}) {
  return parseBytes(encodeLines(lines), options);
}

/** One string per payment, such as `2026-11-03 Rent expense 95000 USD`. */
export function summarizeRows(result) {
  return result.rows.map(
    (row) =>
      `${row.date} ${row.name} ${row.kind} ${row.amountMinor} ${row.currency}`,
  );
}

export function listSkipReasons(result) {
  return result.skippedRows.map((row) => row.reason);
}

export const WALLOS_HEADER =
  'Name,Payment Cycle,Next Payment,Renewal,Category,Payment Method,Paid By,Price,Notes,URL,State,Notifications,Cancellation Date,Active';
