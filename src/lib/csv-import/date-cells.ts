import {
  addDays,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  isLocalDate,
  type LocalDate,
  toLocalDate,
} from '../local-date';
import { toAsciiDigits } from '../money';
import { normalizeSearchText } from '../search-text';
import type { CellExample, DateOrder, ImportQuestion } from './types';

/** A date that reads one way only, or the valid readings of one such as `04/03/2026`. */
export type DateCell = LocalDate | Partial<Record<DateOrder, LocalDate>>;

export type DateOrderResult =
  { ok: true; dateOrder: DateOrder | null } | ImportQuestion;

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst', 'yearFirst'];
// Month names and abbreviations in English, German, French, Spanish, Italian, Portuguese and Dutch.
const MONTH_PATTERNS = [
  /^(jan|ene|gen)/,
  /^fe[bv]/,
  /^(mar|mrz|maa|mrt)/,
  /^a[pbv]r/,
  /^(ma[yig]|mei)/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^se[pt]/,
  /^o[cktu]t/,
  /^nov/,
  /^d(e[cz]|ic)/,
];
const MAX_CELL_LENGTH = 60;
const TIME_OF_DAY = /(?:t|,? (?:at )?)\d{1,2}:\d{2}.*$/;
const UTC_INSTANT =
  /^(\d{4}-\d{2}-\d{2})[t ]([0-2]\d:[0-5]\d)[:.\d]* ?(?:z|utc|\+00(?::?00)?)$/;
const SPREADSHEET_EPOCH: LocalDate = '1899-12-30';

function buildDate(year = '', month = '', day = ''): LocalDate | undefined {
  // Two-digit years follow POSIX: 69 to 99 are in the 1900s.
  const century = year.length === 2 ? (year < '69' ? '20' : '19') : '';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isLocalDate(date) ? date : undefined;
}

function parseNumericDate(text: string): DateCell | undefined {
  const match =
    /^(\d{1,4}) ?[-/. 年] ?(\d{1,2}) ?[-/. 月] ?(\d{1,4})[.日]?$/.exec(text) ??
    /^((?:19|20)\d{2})(\d{2})(\d{2})$/.exec(text);
  if (!match) return undefined;

  const [, first = '', second, third] = match;
  if (first.length === 4) return buildDate(first, second, third);
  const readings = {
    dayFirst: buildDate(third, second, first),
    monthFirst: buildDate(third, first, second),
    yearFirst: buildDate(first, second, third),
  };
  return Object.values(readings).some(Boolean) ? readings : undefined;
}

function parseNamedMonthDate(text: string): LocalDate | undefined {
  const numbers = text.match(/\d+/g) ?? [];
  // The last match, because a weekday comes first and `mardi` would read as March.
  const monthIndex = (text.match(/[a-z]+/g) ?? [])
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)))
    .filter((index) => index !== -1)
    .pop();
  if (monthIndex === undefined || numbers.length !== 2) return undefined;

  const [first = '', second] = numbers;
  const month = String(monthIndex + 1);
  return first.length === 4
    ? buildDate(first, month, second)
    : buildDate(second, month, first);
}

/** Dime writes instants in UTC, where an evening in America is already the next day. */
function parseUtcInstant(text: string): LocalDate | undefined {
  const [, date = '', time = ''] = UTC_INSTANT.exec(text) ?? [];
  // Midnight UTC is how programs write a date that has no time.
  if (!isLocalDate(date) || time === '00:00' || time >= '24') return undefined;
  const localDate = toLocalDate(new Date(`${date}T${time}:00Z`));
  return isLocalDate(localDate) ? localDate : undefined;
}

/** Returns null when `cell` is not a calendar date. */
export function parseDateCell(cell: string): DateCell | null {
  if (isLocalDate(cell)) return cell;
  if (cell.length > MAX_CELL_LENGTH) return null;

  const text = normalizeSearchText(toAsciiDigits(cell));
  const dateText = text.replace(TIME_OF_DAY, '');
  return (
    parseUtcInstant(text) ??
    parseNamedMonthDate(dateText) ??
    parseNumericDate(dateText.replace(/^[a-z]+\.?,? /, '')) ??
    null
  );
}

/** The day number that a spreadsheet saves for a date cell that lost its format, from 1982 to 2064. */
export function parseSpreadsheetSerial(cell: string): LocalDate | null {
  const serial = /^\s*([3-5]\d{4})(?:[.,]\d+)?\s*$/.exec(cell)?.[1];
  return serial ? addDays(SPREADSHEET_EPOCH, Number(serial)) : null;
}

export function resolveDate(
  cell: DateCell | null,
  order: DateOrder | null,
): LocalDate | null {
  if (cell === null || typeof cell === 'string') return cell;
  return (order && cell[order]) ?? null;
}

type OrderedCell = CellExample & { readings: Exclude<DateCell, LocalDate> };

function getSpanInDays(cells: OrderedCell[], order: DateOrder): number {
  const dates = cells.flatMap(({ readings }) => readings[order] ?? []);
  if (dates.length === 0) return Infinity;
  return countDaysBetween(
    dates.reduce(getEarlierDate),
    dates.reduce(getLaterDate),
  );
}

/** Nearly every `19.01.27` is also a valid year-first date, so that order counts only where it puts the dates closest together. */
function listPlausibleOrders(cells: OrderedCell[]): DateOrder[] {
  const yearFirstSpan = getSpanInDays(cells, 'yearFirst');
  const isYearFirstPlausible =
    yearFirstSpan < getSpanInDays(cells, 'dayFirst') &&
    yearFirstSpan < getSpanInDays(cells, 'monthFirst');
  return DATE_ORDERS.filter(
    (order) => order !== 'yearFirst' || isYearFirstPlausible,
  );
}

/** Finds the one order that reads every cell of a column, or returns the question to ask. */
export function detectDateOrder(
  column: Iterable<CellExample & { cell: DateCell | null }>,
): DateOrderResult {
  const allCells = [...column].flatMap(({ rowNumber, value, cell }) =>
    cell && typeof cell !== 'string'
      ? { rowNumber, value, readings: cell }
      : [],
  );
  const plausibleOrders = listPlausibleOrders(allCells);
  const cells = allCells.filter(({ readings }) =>
    plausibleOrders.some((order) => readings[order]),
  );
  if (cells.length === 0) return { ok: true, dateOrder: null };

  const validOrders = plausibleOrders.filter((order) =>
    cells.every(({ readings }) => readings[order]),
  );
  const orders = validOrders.length > 0 ? validOrders : plausibleOrders;
  const disputedCells = cells.filter(({ readings }) =>
    orders.some((order) => readings[order] !== readings[orders[0]!]),
  );
  if (disputedCells.length === 0) return { ok: true, dateOrder: orders[0]! };

  const evidenceCells =
    validOrders.length > 0
      ? disputedCells
      : disputedCells.filter(({ readings }) =>
          orders.some((order) => !readings[order]),
        );
  const { rowNumber, value } = evidenceCells[0]!;
  return {
    ok: false,
    reason: validOrders.length > 0 ? 'ambiguousDateOrder' : 'mixedDateOrder',
    example: { rowNumber, value },
    candidates: orders.flatMap((order) => {
      const cell = evidenceCells.find(({ readings }) => readings[order]);
      return cell
        ? { order, value: cell.value, date: cell.readings[order]! }
        : [];
    }),
  };
}
