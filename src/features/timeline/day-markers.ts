import type { DayDot, DayMarker } from '../../components/month-grid';
import type { LocalDate } from '../../lib/local-date';
import type { Kind } from '../../lib/records';
import type { OccurrenceState } from '../../lib/schedules/occurrences';
import type { TimelineDay } from '../../lib/timeline';

type DotRule = {
  dot: DayDot;
  label: string;
  countRows: (day: TimelineDay) => number;
};

function countOccurrences(
  { occurrences }: TimelineDay,
  kind: Kind,
  states: readonly OccurrenceState[],
): number {
  return occurrences.filter(
    ({ schedule, state }) => schedule.kind === kind && states.includes(state),
  ).length;
}

function countTransactions({ transactions }: TimelineDay, kind: Kind): number {
  return transactions.filter((transaction) => transaction.kind === kind).length;
}

/** A day shows its first three dots, so what needs attention comes first. */
const DOT_RULES: readonly DotRule[] = [
  {
    dot: { tone: 'overdue', isPaid: false },
    label: 'overdue',
    countRows: (day) => countOccurrences(day, 'expense', ['overdue']),
  },
  {
    dot: { tone: 'expense', isPaid: false },
    label: 'due',
    countRows: (day) => countOccurrences(day, 'expense', ['due']),
  },
  {
    dot: { tone: 'income', isPaid: false },
    label: 'expected',
    countRows: (day) => countOccurrences(day, 'income', ['due', 'overdue']),
  },
  {
    dot: { tone: 'income', isPaid: true },
    label: 'received',
    countRows: (day) => countTransactions(day, 'income'),
  },
  {
    dot: { tone: 'expense', isPaid: true },
    label: 'paid',
    countRows: (day) => countTransactions(day, 'expense'),
  },
];

function buildDayMarker(day: TimelineDay): DayMarker {
  const matches = DOT_RULES.map((rule) => ({
    ...rule,
    rowCount: rule.countRows(day),
  })).filter(({ rowCount }) => rowCount > 0);
  return {
    dots: matches.map(({ dot }) => dot),
    description: matches
      .map(({ rowCount, label }) => `${rowCount} ${label}`)
      .join(', '),
  };
}

/** One dot for each kind of row on a day. A skipped occurrence has none. */
export function buildDayMarkers(
  days: readonly TimelineDay[],
): Map<LocalDate, DayMarker> {
  return new Map(days.map((day) => [day.date, buildDayMarker(day)]));
}
