import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';
import { CheckCircle } from '../../components/checkbox';
import { useContentInsets } from '../../components/content-insets';
import { EntryRow } from '../../components/entry-row';
import {
  getGroupPosition,
  GroupedItem,
  ListGroup,
} from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { PickerModal } from '../../components/picker-modal';
import { useFormatter } from '../../components/use-formatter';
import type { SavedPlan } from '../../lib/forms/plan-edit';
import { mapPaymentsByIndex } from '../../lib/schedules/ledger';
import {
  getOccurrenceAt,
  type Occurrence,
} from '../../lib/schedules/occurrences';
import { useToday } from '../../stores/device-store';

const MAX_INLINE_ROW_COUNT = 6;
const LEADING_ROW_COUNT = 3;
const CAPTION_BY_STATE = {
  due: undefined,
  overdue: 'Past due',
  paid: 'Paid',
  skipped: 'Skipped',
};

/** Every index of a short plan. Of a long one, the next few and the last. */
function listInlineIndexes({ ledger }: SavedPlan): number[] {
  const { length } = ledger.series;
  if (length <= MAX_INLINE_ROW_COUNT) return [...Array(length).keys()];

  const lastIndex = length - 1;
  const nextIndex = ledger.unpaidIndexes[0]?.[0] ?? lastIndex;
  const start = Math.min(nextIndex, lastIndex - LEADING_ROW_COUNT);
  return [
    ...Array.from({ length: LEADING_ROW_COUNT }, (_, offset) => start + offset),
    lastIndex,
  ];
}

/** Omits a payment that an overpayment cancelled. A paid one has the amount that was paid. */
function useOccurrences(
  { ledger, payments }: SavedPlan,
  indexes: readonly number[],
): Occurrence[] {
  const today = useToday();
  const paymentByIndex = mapPaymentsByIndex(ledger, payments);
  return indexes.flatMap((index) => {
    const occurrence = getOccurrenceAt(ledger, index, today);
    if (!occurrence) return [];
    const { amountMinor } = paymentByIndex.get(index) ?? occurrence;
    return { ...occurrence, amountMinor };
  });
}

function PreviewRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const today = useToday();
  const { formatWeekdayDate } = useFormatter();
  const { index, date, state, amountMinor, schedule } = occurrence;
  return (
    <EntryRow
      variant="grouped"
      leading={
        <CheckCircle isChecked={state === 'paid'} text={String(index + 1)} />
      }
      title={formatWeekdayDate(date, today)}
      subtitle={CAPTION_BY_STATE[state]}
      amount={{ amountMinor, currency: schedule.currency }}
    />
  );
}

function FullList(plan: SavedPlan): ReactElement {
  const contentInsets = useContentInsets('modal');
  const indexes = [...Array(plan.ledger.series.length).keys()];
  const occurrences = useOccurrences(plan, indexes);
  return (
    <FlashList
      data={occurrences}
      keyExtractor={({ occurrenceDate }) => occurrenceDate}
      contentContainerStyle={contentInsets}
      renderItem={({ item, index }) => (
        <GroupedItem position={getGroupPosition(index, occurrences.length)}>
          <PreviewRow occurrence={item} />
        </GroupedItem>
      )}
    />
  );
}

export function PreviewRows(plan: SavedPlan): ReactElement {
  const [isListVisible, setIsListVisible] = useState(false);
  const occurrences = useOccurrences(plan, listInlineIndexes(plan));
  const { length } = plan.ledger.series;

  function showFullList(): void {
    Keyboard.dismiss();
    setIsListVisible(true);
  }

  return (
    <>
      <ListGroup>
        {occurrences.map((occurrence) => (
          <PreviewRow key={occurrence.index} occurrence={occurrence} />
        ))}
        {length > MAX_INLINE_ROW_COUNT && (
          <ListRow label={`All ${length} payments`} onPress={showFullList} />
        )}
      </ListGroup>
      <PickerModal
        title="Payments"
        isVisible={isListVisible}
        isScrollable={false}
        onClose={() => setIsListVisible(false)}
      >
        <FullList {...plan} />
      </PickerModal>
    </>
  );
}
