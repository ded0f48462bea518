import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import { useContentInsets } from '../../components/content-insets';
import { GroupCaption } from '../../components/list-group';
import { useFormatter } from '../../components/use-formatter';
import { getYear, type LocalDate } from '../../lib/local-date';
import type { Timeline } from '../../lib/timeline';
import { useToday } from '../../stores/device-store';
import { sizes, spacing } from '../../theme';
import { OccurrenceRow } from '../entries/occurrence-row';
import { TransactionRow } from '../entries/transaction-row';
import { DayHeader, EmptyDayHeader } from './day-headers';
import { describeProjectionLimit } from './projection-limit';
import { TotalsPanel } from './totals-panel';
import {
  findDateIndex,
  getTimelineItemKey,
  isYearTimeline,
  listTimelineItems,
  type TimelineItem,
} from './timeline-items';
import type { DaySelection } from './use-timeline-period';

type TimelineListProps = {
  timeline: Timeline;
  /** The date at the top when the list mounts. */
  initialDate: LocalDate;
  selection: DaySelection | null;
  onOpenMonth: (date: LocalDate) => void;
};

function getItemStyle({ type }: TimelineItem): ViewStyle | null {
  if (type === 'month' || type === 'totals') return styles.panel;
  return type === 'transaction' || type === 'occurrence' ? styles.row : null;
}

export function TimelineList({
  timeline,
  initialDate,
  selection,
  onOpenMonth,
}: TimelineListProps): ReactElement {
  const today = useToday();
  const formatter = useFormatter();
  const contentInsets = useContentInsets('tab');
  const { height } = useWindowDimensions();
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const scrolledSelectionRef = useRef(selection);

  const selectedDate = selection?.date ?? today;
  const items = useMemo(
    () => listTimelineItems(timeline, selectedDate),
    [timeline, selectedDate],
  );
  const [initialIndex] = useState(() => findDateIndex(items, initialDate));

  function scrollToIndex(index: number): void {
    void listRef.current?.scrollToIndex({ index, animated: false });
  }

  useEffect(() => {
    if (!selection || selection === scrolledSelectionRef.current) return;
    scrolledSelectionRef.current = selection;
    scrollToIndex(findDateIndex(items, selection.date));
  }, [selection, items]);

  // FlashList draws around the requested index even when the list is too short to scroll there, which would leave its first rows blank.
  const isShort = items.length * (sizes.entryRow / 2) < height;

  function renderContent(item: TimelineItem): ReactElement {
    switch (item.type) {
      case 'month':
        return (
          <TotalsPanel
            title={formatter.formatMonth(item.date)}
            days={item.days}
            onPress={() => onOpenMonth(item.date)}
          />
        );
      case 'day':
        return <DayHeader day={item.day} />;
      case 'emptyDay':
        return <EmptyDayHeader date={item.date} />;
      case 'transaction':
        return (
          <TransactionRow transaction={item.transaction} showsDate={false} />
        );
      case 'occurrence':
        return <OccurrenceRow occurrence={item.occurrence} showsDate={false} />;
      case 'totals': {
        const period = isYearTimeline(timeline)
          ? getYear(item.date)
          : formatter.formatMonth(item.date);
        return <TotalsPanel title={`${period} in total`} days={item.days} />;
      }
      case 'projectionEnd':
        return (
          <GroupCaption>
            {describeProjectionLimit(item.date, formatter)}
          </GroupCaption>
        );
    }
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getTimelineItemKey}
      getItemType={({ type }) => type}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      // initialScrollIndex uses estimated heights, and can miss by several rows.
      onLoad={() => initialIndex > 0 && scrollToIndex(initialIndex)}
      drawDistance={isShort ? 2 * height : undefined}
      contentContainerStyle={contentInsets}
      renderItem={({ item }) => (
        <View style={getItemStyle(item)}>{renderContent(item)}</View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.row },
  panel: { paddingTop: spacing.card, paddingBottom: spacing.row },
});
