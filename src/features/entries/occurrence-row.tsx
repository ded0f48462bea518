import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { EntryRow, type EntryRowVariant } from '../../components/entry-row';
import type { RowAction } from '../../components/swipeable-row';
import { useFormatter } from '../../components/use-formatter';
import { getOccurrenceRoute } from '../../lib/routes';
import type { Occurrence } from '../../lib/schedules/occurrences';
import { useCategoryIndex } from '../../queries/category-index';
import { useToday } from '../../stores/device-store';
import {
  describeOccurrence,
  isOverdueExpense,
  LABELS_BY_KIND,
} from './entry-labels';
import { getOccurrenceItemKey, getOccurrenceKey } from './occurrence-keys';
import { useOccurrenceActions } from './use-occurrence-actions';

type OccurrenceRowProps = {
  occurrence: Occurrence;
  /** Pass false under a day's header. */
  showsDate?: boolean;
};

function getVariant(occurrence: Occurrence): EntryRowVariant {
  const { state } = occurrence;
  if (state === 'paid' || state === 'skipped') return state;
  return isOverdueExpense(occurrence) ? 'overdue' : 'projected';
}

function useRowActions(occurrence: Occurrence): RowAction[] {
  const { markPaid, markSkipped, undoSkip } = useOccurrenceActions(occurrence);
  if (occurrence.state === 'paid') return [];
  if (occurrence.state === 'skipped') {
    return [{ label: 'Undo skip', icon: Undo2, onPress: undoSkip }];
  }
  return [
    { label: 'Skip', icon: SkipForward, onPress: markSkipped },
    {
      label: LABELS_BY_KIND[occurrence.schedule.kind].markPaid,
      icon: Check,
      tone: 'primary',
      onPress: () => markPaid(),
    },
  ];
}

/** A planned, overdue or skipped occurrence. It opens the occurrence sheet. */
export const OccurrenceRow = memo(function OccurrenceRow({
  occurrence,
  showsDate = true,
}: OccurrenceRowProps): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const { getCategory } = useCategoryIndex();
  const actions = useRowActions(occurrence);
  const { schedule, amountMinor, isEstimated } = occurrence;

  return (
    <EntryRow
      variant={getVariant(occurrence)}
      category={getCategory(schedule.categoryId)}
      title={schedule.name}
      subtitle={describeOccurrence(occurrence, { today, formatter, showsDate })}
      amount={{
        amountMinor,
        currency: schedule.currency,
        kind: schedule.kind,
        isEstimate: isEstimated,
      }}
      actions={actions}
      itemKey={getOccurrenceItemKey(occurrence)}
      onPress={() =>
        router.navigate(getOccurrenceRoute(getOccurrenceKey(occurrence)))
      }
    />
  );
});
