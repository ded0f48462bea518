import { groupByKey } from '../../lib/arrays';
import {
  compareDates,
  getMonthNumber,
  getMonthRange,
  isDateInRange,
  type LocalDate,
} from '../../lib/local-date';
import type { Occurrence } from '../../lib/schedules/occurrences';
import type { Timeline, TimelineDay } from '../../lib/timeline';
import type { TransactionSummary } from '../../lib/transaction-summary';
import { getOccurrenceItemKey } from '../entries/occurrence-keys';

// Headers hold their days, not totals, so that only the headers on screen are summed.
export type TimelineItem = { date: LocalDate } & (
  | { type: 'month' | 'totals'; days: TimelineDay[] }
  | { type: 'day' | 'emptyDay'; day: TimelineDay }
  | { type: 'transaction'; transaction: TransactionSummary }
  | { type: 'occurrence'; occurrence: Occurrence }
  | { type: 'projectionEnd' }
);

export function getTimelineItemKey(item: TimelineItem): string {
  if (item.type === 'transaction') return item.transaction.id;
  if (item.type === 'occurrence') return getOccurrenceItemKey(item.occurrence);
  return `${item.type}/${item.date}`;
}

/** True when the range is longer than a month. */
export function isYearTimeline({ range }: Timeline): boolean {
  return getMonthNumber(range.from) !== getMonthNumber(range.to);
}

function insertEmptyDay(
  { days, range }: Timeline,
  date: LocalDate,
): TimelineDay[] {
  if (!isDateInRange(date, range) || days.some((day) => day.date === date)) {
    return days;
  }
  return [...days, { date, transactions: [], occurrences: [] }].sort(
    (left, right) => compareDates(left.date, right.date),
  );
}

function appendDayItems(items: TimelineItem[], day: TimelineDay): void {
  const { date, transactions, occurrences } = day;
  const isEmpty = transactions.length + occurrences.length === 0;
  items.push({ type: isEmpty ? 'emptyDay' : 'day', date, day });
  for (const transaction of transactions) {
    items.push({ type: 'transaction', date, transaction });
  }
  for (const occurrence of occurrences) {
    items.push({ type: 'occurrence', date, occurrence });
  }
}

/** `selectedDate` gets a header even when it has no rows, so the list can always scroll to it. */
export function listTimelineItems(
  timeline: Timeline,
  selectedDate: LocalDate,
): TimelineItem[] {
  const items: TimelineItem[] = [];
  const daysByMonth = groupByKey(
    insertEmptyDay(timeline, selectedDate),
    ({ date }) => getMonthRange(date).from,
  );
  for (const [date, days] of daysByMonth) {
    if (isYearTimeline(timeline)) items.push({ type: 'month', date, days });
    for (const day of days) appendDayItems(items, day);
  }

  items.push({ type: 'totals', date: timeline.range.to, days: timeline.days });
  if (timeline.projectionEndDate) {
    items.push({ type: 'projectionEnd', date: timeline.projectionEndDate });
  }
  return items;
}

/** The first item on or after `date`, which is its header. 0 when there is none. */
export function findDateIndex(
  items: readonly TimelineItem[],
  date: LocalDate,
): number {
  return Math.max(
    0,
    items.findIndex((item) => item.date >= date),
  );
}
