import type { ReactElement } from 'react';
import { EntryRow } from '../../components/entry-row';
import { Span } from '../../components/text';
import { useFormatter } from '../../components/use-formatter';
import type { Occurrence } from '../../lib/schedules/occurrences';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';
import {
  describePosition,
  isCoveredByAutopay,
  isOverdueExpense,
  joinLabels,
  LABELS_BY_KIND,
} from '../entries/entry-labels';

/** The schedule's name above the occurrence's date. */
export function OccurrenceHeading({
  occurrence,
}: {
  occurrence: Occurrence;
}): ReactElement {
  const today = useToday();
  const { formatWeekdayDate } = useFormatter();
  const { getCategory } = useCategoryIndex();
  const { schedule, date } = occurrence;
  const labels = LABELS_BY_KIND[schedule.kind];

  const status =
    date < today ? `Was ${labels.unpaid.toLowerCase()}` : labels.unpaid;
  const subtitle = joinLabels([
    `${status} ${date === today ? 'today' : formatWeekdayDate(date, today)}`,
    describePosition(occurrence),
    isCoveredByAutopay(occurrence) && labels.autopay,
  ]);

  return (
    <EntryRow
      variant="plain"
      category={getCategory(schedule.categoryId)}
      title={schedule.name}
      subtitle={
        <Span color={isOverdueExpense(occurrence) ? 'danger' : undefined}>
          {subtitle}
        </Span>
      }
    />
  );
}
