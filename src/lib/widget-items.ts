import {
  addDays,
  type DateRange,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from './local-date';
import type { Ledger } from './schedules/ledger';
import {
  compareOccurrences,
  hasAutopay,
  listUnpaidOccurrences,
  type Occurrence,
} from './schedules/occurrences';
import {
  listEarliestOccurrences,
  projectOccurrences,
} from './schedules/projection';
import { sumUnpaidBefore } from './schedules/unpaid-totals';

export const ITEM_COUNT = 3;
export const DUE_SOON_DAY_COUNT = 7;

/** One unpaid occurrence, or `count` overdue ones of a schedule with their total and earliest date. */
export type DueItem = Occurrence & { count: number };

/** What will be unpaid on `date` if the app stays closed until then. */
export type DayItems = {
  date: LocalDate;
  /** By schedule id, the longest overdue first. */
  overdueItemById: ReadonlyMap<string, DueItem>;
  /** Earliest first: everything due within `DUE_SOON_DAY_COUNT` days, and `ITEM_COUNT` more. */
  upcomingItems: DueItem[];
};

/** One item per schedule for everything unpaid before `date`, summed without listing it. */
function listBacklogs(ledgers: readonly Ledger[], date: LocalDate): DueItem[] {
  const range = { from: MIN_DATE, to: addDays(date, -1) };
  return ledgers.flatMap((ledger) =>
    listUnpaidOccurrences(ledger, range, date, 1).map((oldest) => {
      const total = sumUnpaidBefore(ledger, date);
      const isEstimated =
        total.count > 1
          ? ledger.schedule.isAmountEstimated
          : oldest.isEstimated;
      return { ...oldest, ...total, isEstimated };
    }),
  );
}

/** Every item that a day within `days` can show or count, earliest first. */
function listDueItems(
  ledgers: readonly Ledger[],
  days: DateRange,
  today: LocalDate,
): DueItem[] {
  const countedRange = {
    from: days.from,
    to: addDays(days.to, DUE_SOON_DAY_COUNT),
  };
  const laterRange = { from: addDays(countedRange.to, 1), to: MAX_DATE };
  const items = [
    ...projectOccurrences(ledgers, countedRange, today),
    ...listEarliestOccurrences(ledgers, laterRange, today, ITEM_COUNT),
  ].map((occurrence) => ({ ...occurrence, count: 1 }));
  return [...listBacklogs(ledgers, days.from), ...items].sort(
    compareOccurrences,
  );
}

/** Whether the app would post this payment if it opened on `date`. Payments through `today` are already posted. */
function isAutopaidBy(
  item: DueItem,
  date: LocalDate,
  today: LocalDate,
): boolean {
  return hasAutopay(item) && item.date > today && item.date <= date;
}

function mergeItems(earlier: DueItem, later: DueItem): DueItem {
  return {
    ...earlier,
    count: earlier.count + later.count,
    amountMinor: earlier.amountMinor + later.amountMinor,
    isEstimated: earlier.isEstimated || later.isEstimated,
  };
}

/** One entry per date of `days`, from a single pass over the items. */
export function listDayItems(
  ledgers: readonly Ledger[],
  days: DateRange,
  today: LocalDate,
): DayItems[] {
  const items = listDueItems(ledgers, days, today);
  const overdueItemById = new Map<string, DueItem>();
  const dayItems: DayItems[] = [];
  let startIndex = 0;
  let endIndex = 0;

  for (let date = days.from; date <= days.to; date = addDays(date, 1)) {
    while (startIndex < items.length && items[startIndex]!.date < date) {
      const item = items[startIndex]!;
      startIndex += 1;
      if (isAutopaidBy(item, date, today)) continue;
      const earlier = overdueItemById.get(item.schedule.id);
      overdueItemById.set(
        item.schedule.id,
        earlier ? mergeItems(earlier, item) : item,
      );
    }

    const lastDate = addDays(date, DUE_SOON_DAY_COUNT);
    while (endIndex < items.length && items[endIndex]!.date <= lastDate) {
      endIndex += 1;
    }

    dayItems.push({
      date,
      overdueItemById: new Map(overdueItemById),
      upcomingItems: items
        .slice(startIndex, endIndex + ITEM_COUNT)
        .filter((item) => !isAutopaidBy(item, date, today)),
    });
  }
  return dayItems;
}
