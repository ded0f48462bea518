import { FlashList } from '@shopify/flash-list';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import { type ReactElement, useState } from 'react';
import { useContentInsets } from '../../components/content-insets';
import { getGroupPosition, GroupedItem } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { PickerModal } from '../../components/picker-modal';
import { useFormatter } from '../../components/use-formatter';
import type { SkippedRow } from '../../lib/csv-import';
import { describeSkip } from './import-labels';
import { useMaskNumbers } from './use-mask-numbers';

const EXCERPT_LENGTH = 80;

function formatExcerpt(cells: readonly string[]): string {
  const text = cells
    .map((cell) => cell.replace(/\s+/g, ' ').trim())
    .filter((cell) => cell !== '')
    .join(' · ');
  return text.length > EXCERPT_LENGTH
    ? `${text.slice(0, EXCERPT_LENGTH)}…`
    : text;
}

/** A `ListGroup` row that opens the list of skipped rows. */
export function SkippedRowsField({
  rows,
}: {
  rows: readonly SkippedRow[];
}): ReactElement {
  const { formatCount, formatNumber } = useFormatter();
  const maskNumbers = useMaskNumbers();
  const contentInsets = useContentInsets('modal');
  const [isVisible, setIsVisible] = useState(false);
  const reasons = new Set(rows.map(({ reason }) => reason));

  return (
    <>
      <ListRow
        icon={CircleSlash}
        label={`${formatCount(rows.length, 'row')} skipped`}
        subtitle={
          reasons.size === 1
            ? describeSkip({ reason: rows[0]!.reason })
            : 'See the reason for each'
        }
        onPress={() => setIsVisible(true)}
      />
      <PickerModal
        title="Skipped rows"
        isVisible={isVisible}
        isScrollable={false}
        onClose={() => setIsVisible(false)}
      >
        <FlashList
          data={rows}
          contentContainerStyle={contentInsets}
          keyExtractor={({ rowNumber }) => String(rowNumber)}
          renderItem={({ item, index }) => (
            <GroupedItem position={getGroupPosition(index, rows.length)}>
              <ListRow
                label={maskNumbers(describeSkip(item))}
                subtitle={`Row ${formatNumber(item.rowNumber)}: ${maskNumbers(formatExcerpt(item.cells))}`}
              />
            </GroupedItem>
          )}
        />
      </PickerModal>
    </>
  );
}
