import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Receipt from 'lucide-react-native/icons/receipt';
import Shapes from 'lucide-react-native/icons/shapes';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/list-row';
import { useFormatter } from '../../components/use-formatter';
import { useIsLargeText } from '../../components/use-is-large-text';
import type { RecordCounts } from '../../lib/backup-format';

const ROWS = [
  { recordType: 'schedule', label: 'Bills and plans', icon: CalendarSync },
  { recordType: 'transaction', label: 'Transactions', icon: Receipt },
  {
    recordType: 'occurrenceOverride',
    label: 'Skips and changes',
    icon: SkipForward,
  },
  { recordType: 'category', label: 'All categories', icon: Shapes },
] as const;

type RecordCountRowsProps = {
  counts: RecordCounts;
  /** Shown under each label, for comparison. */
  currentCounts?: RecordCounts;
};

/** A `ListGroup` row per record type. */
export function RecordCountRows({
  counts,
  currentCounts,
}: RecordCountRowsProps): ReactElement {
  const { formatNumber } = useFormatter();
  // With large text the two counts are stacked, so the second needs a name.
  const valueSuffix = useIsLargeText() && currentCounts ? ' in the backup' : '';
  return (
    <>
      {ROWS.map(({ recordType, label, icon }) => (
        <ListRow
          key={recordType}
          icon={icon}
          label={label}
          subtitle={
            currentCounts &&
            `You have ${formatNumber(currentCounts[recordType])} now`
          }
          value={formatNumber(counts[recordType]) + valueSuffix}
        />
      ))}
    </>
  );
}
