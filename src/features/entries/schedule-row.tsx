import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { EntryRow, type EntryRowVariant } from '../../components/entry-row';
import { useFormatter } from '../../components/use-formatter';
import type { Formatter } from '../../lib/formatting';
import type { LocalDate } from '../../lib/local-date';
import { getScheduleRoute } from '../../lib/routes';
import { describeFrequency, isOneOff } from '../../lib/schedules/descriptions';
import type { Ledger } from '../../lib/schedules/ledger';
import {
  type ScheduleSummary,
  summarizeSchedule,
} from '../../lib/schedules/schedule-summary';
import { getTermAt } from '../../lib/schedules/terms';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';
import {
  describePosition,
  isOverdueExpense,
  joinLabels,
  LABELS_BY_KIND,
} from './entry-labels';

type ScheduleRowProps = {
  ledger: Ledger;
  /** Replaces the name, such as with highlighted `Span`s. */
  title?: ReactNode;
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
  return next.state === 'overdue' || isOneOff(schedule)
    ? `${LABELS_BY_KIND[schedule.kind].unpaid} ${date}`
    : `Next ${date}`;
}

function getVariant({ status, next }: ScheduleSummary): EntryRowVariant {
  if (status === 'archived' || status === 'completed') return 'paid';
  return next && isOverdueExpense(next) ? 'overdue' : 'projected';
}

/** A bill or plan with its next payment. It opens Schedule Detail. */
export function ScheduleRow({ ledger, title }: ScheduleRowProps): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const { getCategory } = useCategoryIndex();
  const summary = summarizeSchedule(ledger, today);
  const { schedule } = ledger;
  const { next } = summary;
  const term = next ? getTermAt(schedule, next.occurrenceDate) : schedule;

  return (
    <EntryRow
      variant={getVariant(summary)}
      category={getCategory(schedule.categoryId)}
      title={title ?? schedule.name}
      subtitle={joinLabels([
        describeState(summary, today, formatter),
        isOneOff(schedule) ? 'Once' : describeFrequency(term),
        next && describePosition(next),
      ])}
      amount={{
        amountMinor: next?.amountMinor ?? schedule.amountMinor,
        currency: schedule.currency,
        kind: schedule.kind,
        isEstimate: next?.isEstimated ?? schedule.isAmountEstimated,
      }}
      onPress={() => router.push(getScheduleRoute(schedule.id))}
    />
  );
}
