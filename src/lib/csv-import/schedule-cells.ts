import { type IntervalUnit, LIMITS } from '../records';
import { createCellReader } from './columns';
import { parseDateCell, resolveDate } from './date-cells';
import { normalizeKeyword } from './header-names';
import type {
  DateOrder,
  ImportRow,
  ImportSchedule,
  ImportTable,
  RowError,
} from './types';

type Interval = Pick<ImportSchedule, 'intervalUnit' | 'intervalCount'>;

const UNIT_BY_CYCLE = new Map<string, IntervalUnit>([
  ['daily', 'day'],
  ['weekly', 'week'],
  ['monthly', 'month'],
  ['yearly', 'year'],
]);

/** Wallos writes `Monthly` or `Every 3 Months`. */
function parseCycle(cell: string): Interval | null {
  const cycle = normalizeKeyword(cell);
  const [, count = '1', unit] =
    /^every (?:(\d+) )?(day|week|month|year)s?$/.exec(cycle) ?? [];
  const intervalUnit =
    UNIT_BY_CYCLE.get(cycle) ?? (unit as IntervalUnit | undefined);
  const intervalCount = Number(count);
  return intervalUnit &&
    intervalCount >= 1 &&
    intervalCount <= LIMITS.intervalCount
    ? { intervalUnit, intervalCount }
    : null;
}

/** Returns a function that adds the subscription columns of a Wallos export to a row. */
export function createScheduleReader(
  table: ImportTable,
  dateOrder: DateOrder | null,
): (row: ImportRow, cells: readonly string[]) => ImportSchedule | RowError {
  const readCycle = createCellReader(table, 'payment cycle');
  const readRenewal = createCellReader(table, 'renewal');
  const readNotifications = createCellReader(table, 'notifications');
  const readCancellationDate = createCellReader(table, 'cancellation date');

  return (row, cells) => {
    const interval = parseCycle(readCycle(cells));
    if (!interval) return { reason: 'unknownCycle', value: readCycle(cells) };

    const endText = readCancellationDate(cells);
    const endDate = resolveDate(parseDateCell(endText), dateOrder);
    if (endText !== '' && endDate === null) {
      return { reason: 'invalidDate', value: endText };
    }
    if (endDate !== null && endDate < row.date) return { reason: 'inactive' };

    return {
      ...row,
      ...interval,
      endDate,
      isAutopay: normalizeKeyword(readRenewal(cells)) === 'automatic',
      reminderEnabled: normalizeKeyword(readNotifications(cells)) === 'enabled',
    };
  };
}
