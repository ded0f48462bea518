import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentInsets } from '../../components/content-insets';
import { EmptyState } from '../../components/empty-state';
import { SectionHeader } from '../../components/section-header';
import { SegmentedControl } from '../../components/segmented-control';
import { useFormatAmount } from '../../components/use-format-amount';
import { useFormatter } from '../../components/use-formatter';
import type { FigureRows } from '../../db/insights';
import type { FigureFilter } from '../../lib/insights/filter';
import type { Occurrence } from '../../lib/schedules/occurrences';
import type { TransactionSummary } from '../../lib/transaction-summary';
import { spacing } from '../../theme';
import { LABELS_BY_KIND } from '../entries/entry-labels';
import { getOccurrenceItemKey } from '../entries/occurrence-keys';
import { OccurrenceRow } from '../entries/occurrence-row';
import { TransactionRow } from '../entries/transaction-row';
import { FigureCard } from './figure-card';

const SEGMENTS = ['paid', 'projected'] as const;

type Segment = (typeof SEGMENTS)[number];
type ListItem = TransactionSummary | Occurrence;

type FigureRowListProps = {
  filter: FigureFilter;
  rows: FigureRows;
  initialSegment: Segment | undefined;
  onLoadMore: () => void;
};

function isOccurrence(item: ListItem): item is Occurrence {
  return 'schedule' in item;
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  return (
    <View style={styles.row}>
      {isOccurrence(item) ? (
        <OccurrenceRow occurrence={item} />
      ) : (
        <TransactionRow transaction={item} />
      )}
    </View>
  );
}

export function FigureRowList({
  filter,
  rows: { figure, transactions, transactionCount, occurrences },
  initialSegment,
  onLoadMore,
}: FigureRowListProps): ReactElement {
  const contentInsets = useContentInsets('stack');
  const formatAmount = useFormatAmount();
  const { formatCount } = useFormatter();
  const isOnlyProjected = transactionCount === 0 && occurrences.length > 0;
  const [segment, setSegment] = useState<Segment>(
    initialSegment ?? (isOnlyProjected ? 'projected' : 'paid'),
  );

  const labels = LABELS_BY_KIND[filter.kind];
  const isPaid = segment === 'paid';
  const rowCount = isPaid ? transactionCount : occurrences.length;
  const subtotalMinor = isPaid ? figure.paidMinor : figure.projectedMinor;
  const hasMore = isPaid && transactions.length < transactionCount;
  const otherLabel = isPaid ? labels.projected : labels.paid;
  const hasAnyRow = transactionCount + occurrences.length > 0;

  return (
    <FlashList<ListItem>
      data={isPaid ? transactions : occurrences}
      keyExtractor={(item) =>
        isOccurrence(item) ? getOccurrenceItemKey(item) : item.id
      }
      getItemType={(item) => (isOccurrence(item) ? 'projected' : 'paid')}
      renderItem={renderItem}
      onEndReached={hasMore ? onLoadMore : undefined}
      onEndReachedThreshold={2}
      contentContainerStyle={contentInsets}
      ListHeaderComponent={
        <View style={styles.header}>
          <FigureCard filter={filter} figure={figure} />
          <View>
            <SegmentedControl
              label="Show"
              options={SEGMENTS.map((value) => ({
                value,
                label: labels[value],
              }))}
              value={segment}
              onChange={setSegment}
            />
            {rowCount > 0 && (
              <SectionHeader
                variant="caption"
                title={formatCount(rowCount, 'payment')}
                detail={formatAmount(subtotalMinor, filter.currency)}
              />
            )}
          </View>
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          title={`Nothing ${labels[segment].toLowerCase()}`}
          message={
            hasAnyRow
              ? `Everything in this total is under ${otherLabel}.`
              : 'Go back and choose another period or category.'
          }
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  row: { paddingBottom: spacing.row },
});
