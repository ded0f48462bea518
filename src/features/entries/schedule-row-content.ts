import type { AmountValue } from '../../components/amount';
import type { EntryRowVariant } from '../../components/entry-row';
import type { Formatter } from '../../lib/formatting';
import type { LocalDate } from '../../lib/local-date';
import { describeFrequency, isOneOff } from '../../lib/schedules/descriptions';
import type { ScheduleSummary } from '../../lib/schedules/schedule-summary';
import { getTermAt } from '../../lib/schedules/terms';
import {
  describePosition,
  isOverdueExpense,
  joinLabels,
  LABELS_BY_KIND,
} from './entry-labels';

type ScheduleRowContent = {
  variant: EntryRowVariant;
  subtitle: string;
  amount: AmountValue;
};

function describeState(
  { ledger, status, next }: ScheduleSummary,
  today: LocalDate,
  { formatDate }: Formatter,
): string {
  const { schedule, payments } = ledger;
  if (status === 'archived') return 'Archived';
  if (status === 'completed')
    return payments.isPaidOff ? 'Paid off' : 'Finished';
  if (!next) return status === 'paused' ? 'Paused' : 'Nothing coming up';

  const date = formatDate(next.date, today);
  if (isOverdueExpense(next)) return `Overdue since ${date}`;
  if (status === 'paused') return `Paused, next ${date}`;
  const { unpaid } = LABELS_BY_KIND[schedule.kind];
  if (next.date === today) return `${unpaid} today`;
  return next.state === 'overdue' || isOneOff(schedule)
    ? `${unpaid} ${date}`
    : `Next ${date}`;
}

function getVariant({ status, next }: ScheduleSummary): EntryRowVariant {
  if (status === 'archived' || status === 'completed') return 'paid';
  return next && isOverdueExpense(next) ? 'overdue' : 'projected';
}

/** What a list shows for a bill or plan, apart from its name and category. */
export function getScheduleRowContent(
  summary: ScheduleSummary,
  today: LocalDate,
  formatter: Formatter,
): ScheduleRowContent {
  const {
    ledger: { schedule },
    next,
  } = summary;
  const term = next ? getTermAt(schedule, next.occurrenceDate) : schedule;
  return {
    variant: getVariant(summary),
    subtitle: joinLabels([
      describeState(summary, today, formatter),
      isOneOff(schedule) ? 'Once' : describeFrequency(term),
      next && describePosition(next),
    ]),
    amount: {
      amountMinor: next?.amountMinor ?? schedule.amountMinor,
      currency: schedule.currency,
      kind: schedule.kind,
      isEstimate: next?.isEstimated ?? schedule.isAmountEstimated,
    },
  };
}
