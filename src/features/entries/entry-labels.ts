import type { Formatter } from '../../lib/formatting';
import { countDaysBetween, type LocalDate } from '../../lib/local-date';
import type { Kind, Schedule } from '../../lib/records';
import { isOneOff } from '../../lib/schedules/descriptions';
import {
  hasAutopay,
  isUnpaid,
  type Occurrence,
} from '../../lib/schedules/occurrences';

/** Income is expected and received, never due or paid. */
export const LABELS_BY_KIND = {
  expense: {
    name: 'Expense',
    total: 'Expenses',
    projected: 'Planned',
    unpaid: 'Due',
    paid: 'Paid',
    markPaid: 'Mark paid',
    markedPaid: 'marked paid',
    markUnpaid: 'Mark unpaid',
    markedUnpaid: 'marked unpaid',
    autopay: 'Autopay',
  },
  income: {
    name: 'Income',
    total: 'Income',
    projected: 'Expected',
    unpaid: 'Expected',
    paid: 'Received',
    markPaid: 'Mark received',
    markedPaid: 'marked received',
    markUnpaid: 'Mark not received',
    markedUnpaid: 'marked not received',
    autopay: 'Automatic',
  },
} as const satisfies Record<Kind, Record<string, string>>;

/** Beyond this, a date is easier to read than a number of days. */
const MAX_OVERDUE_DAY_COUNT = 30;

export function joinLabels(labels: readonly (string | null | false)[]): string {
  return labels.filter(Boolean).join(' · ');
}

/** What the person calls `schedule`. */
export function getScheduleNoun({ type, kind }: Schedule): string {
  if (type === 'installment') return 'plan';
  return kind === 'income' ? 'income' : 'bill';
}

/** Late income is not overdue: only an expense is shown in red. */
export function isOverdueExpense({ state, schedule }: Occurrence): boolean {
  return state === 'overdue' && schedule.kind === 'expense';
}

/** "4 of 8". Null for a one-off and for a schedule with no count. */
export function describePosition({
  schedule,
  index,
}: Occurrence): string | null {
  if (schedule.occurrenceCount === null || isOneOff(schedule)) return null;
  return `${index + 1} of ${schedule.occurrenceCount}`;
}

/** True when autopay will record `occurrence` on its date. */
export function isCoveredByAutopay(occurrence: Occurrence): boolean {
  return occurrence.state === 'due' && hasAutopay(occurrence);
}

type DescriptionOptions = {
  today: LocalDate;
  formatter: Formatter;
  showsDate: boolean;
};

function describeState(
  occurrence: Occurrence,
  { today, formatter, showsDate }: DescriptionOptions,
): string {
  const { date, state, schedule } = occurrence;
  const labels = LABELS_BY_KIND[schedule.kind];
  const dayLabel = showsDate && formatter.formatDayLabel(date, today);

  if (!isUnpaid(occurrence)) {
    return joinLabels([state === 'paid' ? labels.paid : 'Skipped', dayLabel]);
  }
  // "Automatic" follows for income that autopay records, and all three labels would not fit one line.
  if (schedule.kind === 'income' && !isCoveredByAutopay(occurrence))
    return joinLabels([dayLabel, labels.unpaid]);
  if (state === 'due') return dayLabel || labels.unpaid;
  if (countDaysBetween(date, today) <= MAX_OVERDUE_DAY_COUNT) {
    return formatter.formatDueStatus(date, today);
  }
  return showsDate
    ? `Overdue since ${formatter.formatDate(date, today)}`
    : 'Overdue';
}

/** A row's subtitle: "Wed, Jan 13 · 4 of 8", "Due · Autopay", "2 days overdue". */
export function describeOccurrence(
  occurrence: Occurrence,
  options: DescriptionOptions,
): string {
  return joinLabels([
    describeState(occurrence, options),
    describePosition(occurrence),
    isCoveredByAutopay(occurrence) &&
      LABELS_BY_KIND[occurrence.schedule.kind].autopay,
  ]);
}
