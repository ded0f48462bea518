import type { Formatter } from './formatting';
import {
  addDays,
  countDaysBetween,
  getDayOfMonth,
  getWeekday,
  type LocalDate,
} from './local-date';
import type { Ledger } from './schedules/ledger';
import {
  type DayItems,
  DUE_SOON_DAY_COUNT,
  type DueItem,
  ITEM_COUNT,
  listDayItems,
} from './widget-items';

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

/** With no days, the widgets ask the user to open the app. */
export const EMPTY_WIDGET_SNAPSHOT: WidgetSnapshot = {
  version: WIDGET_SNAPSHOT_VERSION,
  days: [],
};

export type WidgetSnapshotOptions = {
  today: LocalDate;
  isPrivate: boolean;
  formatter: Formatter;
};

/** How long the widgets stay right without the app. */
const FUTURE_DAY_COUNT = 42;
/** Up to here a day and month cannot be mistaken for a recent date, so the year is omitted. */
const MAX_DAY_COUNT_WITHOUT_YEAR = 300;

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
  { date, overdueItemById, upcomingItems }: DayItems,
  formatter: Formatter,
): Pick<WidgetDay, 'dueCountText' | 'dueSummary'> {
  const lastDate = addDays(date, DUE_SOON_DAY_COUNT);
  const scheduleIds = new Set(overdueItemById.keys());
  for (const item of upcomingItems) {
    if (item.date <= lastDate) scheduleIds.add(item.schedule.id);
  }
  const billCount = scheduleIds.size;
  return {
    dueCountText: formatter.formatNumber(billCount),
    dueSummary:
      billCount === 0
        ? 'No bills due'
        : `${formatter.formatCount(billCount, 'bill')} due`,
  };
}

function describeNextDue(
  { date, overdueItemById, upcomingItems }: DayItems,
  formatter: Formatter,
): Pick<WidgetDay, 'nextDueText' | 'nextDueShortText'> {
  const nextDate = upcomingItems[0]?.date;
  if (nextDate === undefined) {
    return overdueItemById.size > 0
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
  dayItems: DayItems,
  options: WidgetSnapshotOptions,
): WidgetDay {
  const { date, overdueItemById, upcomingItems } = dayItems;
  return {
    date,
    items: [...overdueItemById.values(), ...upcomingItems]
      .slice(0, ITEM_COUNT)
      .map((item) => buildWidgetItem(item, date, options)),
    ...describeDueCount(dayItems, options.formatter),
    ...describeNextDue(dayItems, options.formatter),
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
  return {
    version: WIDGET_SNAPSHOT_VERSION,
    days: listDayItems(expenseLedgers, days, today).map((dayItems) =>
      buildWidgetDay(dayItems, options),
    ),
  };
}
