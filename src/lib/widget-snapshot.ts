import { groupByKey, sumNumbers } from './arrays';
import type { Formatter } from './formatting';
import {
  addDays,
  countDaysBetween,
  type DateRange,
  getDayOfMonth,
  getWeekday,
  type LocalDate,
  MAX_DATE,
  MIN_DATE,
} from './local-date';
import type { Ledger } from './schedules/ledger';
import {
  compareOccurrences,
  listUnpaidOccurrences,
  type Occurrence,
} from './schedules/occurrences';
import {
  listEarliestOccurrences,
  projectOccurrences,
} from './schedules/projection';
import { sumUnpaidBefore } from './schedules/unpaid-totals';

// targets/widgets/WidgetSnapshot.swift decodes these types. Change both together, with the version.
export const WIDGET_SNAPSHOT_VERSION = 1;

export type WidgetItem = {
  name: string;
  /** "2 overdue", "Overdue", "Today", "Tomorrow", "Wed 13" or "Jan 31". */
  dueText: string;
  /** "$96.00", or "~$96.00" for an estimate. Null in Privacy mode. */
  amountText: string | null;
  isOverdue: boolean;
  accessibilityLabel: string;
};

/** What the widgets show on one date. */
export type WidgetDay = {
  date: LocalDate;
  items: WidgetItem[];
  /** "3". */
  dueCountText: string;
  /** "3 bills due". */
  dueSummary: string;
  /** "Next: Mon, Jan 11". */
  nextDueText: string;
  /** "Jan 11". */
  nextDueShortText: string;
};

export type WidgetSnapshot = {
  version: typeof WIDGET_SNAPSHOT_VERSION;
  /** Consecutive dates, oldest first. */
  days: WidgetDay[];
};

export type WidgetSnapshotOptions = {
  today: LocalDate;
  isPrivate: boolean;
  formatter: Formatter;
};

/** One unpaid occurrence, or `count` overdue ones of a schedule with their total and earliest date. */
type DueItem = Occurrence & { count: number };

/** How long the widgets stay right without the app. */
const FUTURE_DAY_COUNT = 42;
const ITEM_COUNT = 3;
const DUE_SOON_DAY_COUNT = 7;
/** Up to here a day and month cannot be mistaken for a recent date, so the year is omitted. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 300;

/** One item per schedule for everything unpaid before `date`, summed without listing it. */
function listBacklogs(ledgers: readonly Ledger[], date: LocalDate): DueItem[] {
  const range = { from: MIN_DATE, to: addDays(date, -1) };
  return ledgers.flatMap((ledger) =>
    listUnpaidOccurrences(ledger, range, date, 1).map((oldest) => ({
      ...oldest,
      ...sumUnpaidBefore(ledger, date),
    })),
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
  const { autopayStartDate } = item.schedule;
  return (
    autopayStartDate !== null &&
    item.date >= autopayStartDate &&
    item.date > today &&
    item.date <= date
  );
}

function mergeItems(items: readonly DueItem[]): DueItem {
  return {
    ...items[0]!,
    count: sumNumbers(items.map(({ count }) => count)),
    amountMinor: sumNumbers(items.map(({ amountMinor }) => amountMinor)),
    // An item that is already a sum does not record which of its amounts are estimates.
    isEstimated: items.some((item) =>
      item.count > 1 ? item.schedule.isAmountEstimated : item.isEstimated,
    ),
  };
}

/** "Jan 31", or "Jan 2029" for a distant date. */
function formatShortDate(
  dueDate: LocalDate,
  date: LocalDate,
  formatter: Formatter,
): string {
  return countDaysBetween(date, dueDate) > MAX_DAY_COUNT_WITHOUT_YEAR
    ? formatter.formatShortMonthYear(dueDate)
    : formatter.formatDate(dueDate, dueDate);
}

function formatDueText(
  item: DueItem,
  date: LocalDate,
  formatter: Formatter,
): string {
  const dayCount = countDaysBetween(date, item.date);
  if (item.count > 1) return `${formatter.formatNumber(item.count)} overdue`;
  if (dayCount < 0) return 'Overdue';
  if (dayCount <= 1) return formatter.formatDayLabel(item.date, date);
  if (dayCount >= DUE_SOON_DAY_COUNT)
    return formatShortDate(item.date, date, formatter);

  const weekday = formatter.formatWeekday(getWeekday(item.date));
  return `${weekday.slice(0, 3)} ${getDayOfMonth(item.date)}`;
}

function buildWidgetItem(
  item: DueItem,
  date: LocalDate,
  { isPrivate, formatter }: WidgetSnapshotOptions,
): WidgetItem {
  const { name, currency } = item.schedule;
  const dueText = formatDueText(item, date, formatter);
  const privateItem = {
    name,
    dueText,
    amountText: null,
    isOverdue: item.date < date,
    accessibilityLabel: `${name}, ${dueText}`,
  };
  if (isPrivate) return privateItem;

  const money = formatter.formatMoney(item.amountMinor, currency);
  const spokenMoney = item.isEstimated ? `about ${money}` : money;
  return {
    ...privateItem,
    amountText: item.isEstimated ? `~${money}` : money,
    accessibilityLabel: `${privateItem.accessibilityLabel}, ${spokenMoney}`,
  };
}

/** A bill counts once, however many of its occurrences are overdue or due soon. */
function describeDueCount(
  unpaidItems: readonly DueItem[],
  date: LocalDate,
  formatter: Formatter,
): Pick<WidgetDay, 'dueCountText' | 'dueSummary'> {
  const lastDate = addDays(date, DUE_SOON_DAY_COUNT);
  const dueItems = unpaidItems.filter((item) => item.date <= lastDate);
  const billCount = new Set(dueItems.map(({ schedule }) => schedule.id)).size;
  return {
    dueCountText: formatter.formatNumber(billCount),
    dueSummary:
      billCount === 0
        ? 'No bills due'
        : `${formatter.formatCount(billCount, 'bill')} due`,
  };
}

function describeNextDue(
  unpaidItems: readonly DueItem[],
  date: LocalDate,
  formatter: Formatter,
): Pick<WidgetDay, 'nextDueText' | 'nextDueShortText'> {
  const nextDate = unpaidItems.find((item) => item.date >= date)?.date;
  if (nextDate === undefined) {
    return unpaidItems.length > 0
      ? { nextDueText: 'Overdue', nextDueShortText: 'Overdue' }
      : { nextDueText: 'Nothing planned', nextDueShortText: 'due' };
  }
  if (nextDate === date)
    return { nextDueText: 'Next: Today', nextDueShortText: 'Today' };
  return {
    nextDueText: `Next: ${formatter.formatWeekdayDate(nextDate, date)}`,
    nextDueShortText: formatShortDate(nextDate, date, formatter),
  };
}

function buildWidgetDay(
  dueItems: readonly DueItem[],
  date: LocalDate,
  options: WidgetSnapshotOptions,
): WidgetDay {
  const { today, formatter } = options;
  const unpaidItems = dueItems.filter(
    (item) => !isAutopaidBy(item, date, today),
  );
  const overdueItemsById = groupByKey(
    unpaidItems.filter((item) => item.date < date),
    ({ schedule }) => schedule.id,
  );
  const shownItems = [
    ...[...overdueItemsById.values()].slice(0, ITEM_COUNT).map(mergeItems),
    ...unpaidItems.filter((item) => item.date >= date),
  ].slice(0, ITEM_COUNT);

  return {
    date,
    items: shownItems.map((item) => buildWidgetItem(item, date, options)),
    ...describeDueCount(unpaidItems, date, formatter),
    ...describeNextDue(unpaidItems, date, formatter),
  };
}

/** Starts yesterday, because travel west can turn the device's date back. */
export function buildWidgetSnapshot(
  ledgers: readonly Ledger[],
  options: WidgetSnapshotOptions,
): WidgetSnapshot {
  const { today } = options;
  const days = {
    from: addDays(today, -1),
    to: addDays(today, FUTURE_DAY_COUNT),
  };
  const expenseLedgers = ledgers.filter(
    ({ schedule }) => schedule.kind === 'expense',
  );
  const dueItems = listDueItems(expenseLedgers, days, today);

  const widgetDays: WidgetDay[] = [];
  for (let date = days.from; date <= days.to; date = addDays(date, 1)) {
    widgetDays.push(buildWidgetDay(dueItems, date, options));
  }
  return { version: WIDGET_SNAPSHOT_VERSION, days: widgetDays };
}
