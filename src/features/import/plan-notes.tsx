import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useMemo } from 'react';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { useFormatter } from '../../components/use-formatter';
import type { ImportPlan } from '../../db/import';
import type { SkippedRow } from '../../lib/csv-import';
import { useToday } from '../../stores/device-store';
import { SkippedRowsField } from './skipped-rows';

type PlanNotesProps = {
  plan?: ImportPlan;
  skippedRows?: readonly SkippedRow[];
};

const NAMED_CATEGORY_COUNT = 4;

/** What an import leaves out, and what it creates on the way. */
export function PlanNotes({
  plan,
  skippedRows = [],
}: PlanNotesProps): ReactElement | null {
  const { formatCount, formatNumber } = useFormatter();
  const { duplicateCount = 0, newCategories = [] } = plan ?? {};
  const today = useToday();
  const futureCount = useMemo(
    () => plan?.payments.filter(({ row }) => row.date > today).length ?? 0,
    [plan, today],
  );
  if (
    skippedRows.length + duplicateCount + futureCount + newCategories.length ===
    0
  ) {
    return null;
  }

  const categoryNames = newCategories
    .slice(0, NAMED_CATEGORY_COUNT)
    .map(({ name }) => name);
  const otherCount = newCategories.length - categoryNames.length;
  return (
    <ListGroup>
      {skippedRows.length > 0 && <SkippedRowsField rows={skippedRows} />}
      {duplicateCount > 0 && (
        <ListRow
          icon={CopyCheck}
          label={`${formatCount(duplicateCount, 'row')} already in Dueline`}
          subtitle="Not added again"
        />
      )}
      {futureCount > 0 && (
        <ListRow
          icon={CalendarClock}
          label={`${formatCount(futureCount, 'payment')} dated after today`}
          subtitle="Counted as paid"
        />
      )}
      {newCategories.length > 0 && (
        <ListRow
          icon={Tags}
          label={formatCount(
            newCategories.length,
            'new category',
            'new categories',
          )}
          subtitle={
            categoryNames.join(', ') +
            (otherCount > 0 ? ` and ${formatNumber(otherCount)} more` : '')
          }
        />
      )}
    </ListGroup>
  );
}
